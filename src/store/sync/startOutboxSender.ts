import { type ErrorInfo, toErrorInfo } from '../../../domain/protocol/errors';
import { sendCommand } from '../../services/firebase/sendCommand';
import type { Unsubscribe } from '../../types/device';
import type { OutboxEntry } from '../../types/outbox';
import { commandRejected, commandSent } from '../slices/outboxSlice';
import { startWorker } from './startWorker';
import type { SyncContext } from './syncContext';

/** After this many retries, a command that crashes the server stops blocking the queue. */
const MAX_RETRIES_AFTER_UNKNOWN_ERROR = 4;

function shouldRetry({ code }: ErrorInfo, unknownErrorCount: number): boolean {
  if (code === 'unknown') {
    return unknownErrorCount <= MAX_RETRIES_AFTER_UNKNOWN_ERROR;
  }
  // A call goes out unauthenticated when the ID token could not be refreshed.
  return code === 'unavailable' || code === 'unauthenticated';
}

/** Sends the pending commands in order, each after the previous one was answered. */
export function startOutboxSender({ store, services, userId }: SyncContext): Unsubscribe {
  let unknownErrorCount = 0;

  /** Resolves to the reason of a final refusal, or to null on success. */
  async function sendEntry(entry: OutboxEntry): Promise<ErrorInfo | null> {
    try {
      await sendCommand(services.firebase, userId, entry.id, entry.command);
      return null;
    } catch (error) {
      const errorInfo = toErrorInfo(error);
      if (errorInfo.code === 'unknown') {
        unknownErrorCount += 1;
      }
      if (shouldRetry(errorInfo, unknownErrorCount)) {
        throw error;
      }
      return errorInfo;
    }
  }

  return startWorker(store, {
    findTask: state => state.outbox.find(entry => entry.status === 'pending'),
    runTask: sendEntry,
    onResult(error, entry) {
      unknownErrorCount = 0;
      store.dispatch(error ? commandRejected({ entry, error }) : commandSent(entry));
    },
  });
}
