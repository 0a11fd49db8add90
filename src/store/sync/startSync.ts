import type { Unsubscribe } from '../../types/device';
import { startPurchaseRecovery } from '../purchases/startPurchaseRecovery';
import { startUploadCleanup } from '../scans/startUploadCleanup';
import { selectIsLive } from '../selectors/sessionSelectors';
import { startAllTripsSync } from './startAllTripsSync';
import { startOutboxSender } from './startOutboxSender';
import { startRatesSync } from './startRatesSync';
import { startTranslationSync } from './startTranslationSync';
import { startUserDataSync } from './startUserDataSync';
import { combineUnsubscribes, runWhile, type SyncContext } from './syncContext';

/** Starts all traffic of one signed-in account. Reconnecting restarts it, which resets backoff. */
export function startSync(context: SyncContext): Unsubscribe {
  const startSending = () => startOutboxSender(context);
  const startReceiving = () =>
    combineUnsubscribes(
      startUserDataSync(context),
      startAllTripsSync(context),
      startRatesSync(context),
      startTranslationSync(context),
      startPurchaseRecovery(context),
      startUploadCleanup(context),
    );

  return combineUnsubscribes(
    runWhile(context.store, state => state.session.isOnline, startSending),
    runWhile(context.store, selectIsLive, startReceiving),
  );
}
