import { withTimeout } from '../services/withTimeout';
import type { Unsubscribe } from '../types/device';
import type { AppStore, RootState } from './createStore';
import { observeState } from './sync/syncContext';

/**
 * Resolves when `predicate` holds: for a callable's result that arrives through a listener.
 * Rejects with the code `unavailable` after the request timeout.
 */
export async function waitForState(
  store: AppStore,
  predicate: (state: RootState) => boolean,
): Promise<void> {
  let unsubscribe: Unsubscribe | undefined;
  const match = new Promise<void>(resolve => {
    unsubscribe = observeState(store, predicate, isMatch => isMatch && resolve());
  });
  await withTimeout(match).finally(unsubscribe);
}
