import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../types/device';
import type { AppStore, RootState } from '../createStore';

export interface SyncContext {
  store: AppStore;
  services: Services;
  userId: string;
}

/** Calls `onChange` with the current value of `select`, then with each different one. */
export function observeState<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  onChange: (value: Value) => void,
): Unsubscribe {
  let currentValue = select(store.getState());
  // Redux still calls a listener that was unsubscribed during the current dispatch.
  let isSubscribed = true;
  const unsubscribe = store.subscribe(() => {
    const nextValue = select(store.getState());
    if (isSubscribed && nextValue !== currentValue) {
      currentValue = nextValue;
      onChange(nextValue);
    }
  });
  onChange(currentValue);
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}

/** Calls `start` with each value of `select`, after stopping what the previous call started. */
export function restartOnChange<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  start: (value: Value) => Unsubscribe | undefined,
): Unsubscribe {
  let stop: Unsubscribe | undefined;
  const unsubscribe = observeState(store, select, value => {
    stop?.();
    stop = start(value);
  });
  return () => {
    unsubscribe();
    stop?.();
  };
}

/** Calls `start` each time `selectCondition` becomes true, and stops it when it becomes false. */
export function runWhile(
  store: AppStore,
  selectCondition: (state: RootState) => boolean,
  start: () => Unsubscribe,
): Unsubscribe {
  return restartOnChange(store, selectCondition, shouldRun => (shouldRun ? start() : undefined));
}

export function combineUnsubscribes(...unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}
