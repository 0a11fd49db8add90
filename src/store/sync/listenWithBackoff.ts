import type { Observer } from '../../services/firebase/listeners';
import type { CrashReporter, Unsubscribe } from '../../types/device';
import { getBackoffDelayMs } from './backoff';

/** Calls `subscribe`, and calls it again with backoff each time its listener ends in an error. */
export function listenWithBackoff<Value>(
  crashReporter: CrashReporter,
  subscribe: (observer: Observer<Value>) => Unsubscribe,
  onValue: (value: Value) => void,
  onError?: Observer<Value>['onError'],
): Unsubscribe {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: Unsubscribe | undefined;

  function stopListener(): void {
    clearTimeout(retryTimer);
    unsubscribe?.();
    unsubscribe = undefined;
  }

  function startListener(): void {
    unsubscribe = subscribe({
      onValue(value) {
        failureCount = 0;
        onValue(value);
      },
      onInvalidDocument: error => crashReporter.reportError(error),
      onError(error) {
        stopListener();
        failureCount += 1;
        retryTimer = setTimeout(startListener, getBackoffDelayMs(failureCount));
        onError?.(error);
      },
    });
  }

  startListener();
  return stopListener;
}
