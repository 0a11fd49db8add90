import { type ErrorInfo, toErrorInfo } from '../../../domain/protocol/errors';
import { sendCommand } from '../../services/firebase/sendCommand';
import type { Unsubscribe } from '../../types/device';
import type { OutboxEntry } from '../../types/outbox';
import { commandRejected, commandSent } from '../slices/outboxSlice';
import { startWorker } from './startWorker';
import type { SyncContext } from './syncContext';

/** After this many retries, a command that crashes the server stops blocking the queue. */
const MAX_RETRIES_AFTER_UNKNOWN_ERROR = 4;

function shouldRetry({ code }: ErrorInfo, failureCount: number): boolean {
  if (code === 'unknown') {
    return failureCount < MAX_RETRIES_AFTER_UNKNOWN_ERROR;
  }
  // A call goes out unauthenticated when the ID token could not be refreshed.
  return code === 'unavailable' || code === 'unauthenticated';
}

/** Sends the pending commands in order, each after the previous one was answered. */
export function startOutboxSender({ store, services, userId }: SyncContext): Unsubscribe {
  /** Resolves to the reason of a final refusal, or to null on success. */
  async function sendEntry(entry: OutboxEntry, failureCount: number): Promise<ErrorInfo | null> {
    try {
      await sendCommand(services.firebase, userId, entry.id, entry.command);
      return null;
    } catch (error) {
      if (shouldRetry(toErrorInfo(error), failureCount)) {
        throw error;
      }
      return toErrorInfo(error);
    }
  }

  return startWorker(store, {
    findTask: state => state.outbox.find(entry => entry.status === 'pending'),
    runTask: sendEntry,
    onResult(error, entry) {
      store.dispatch(error ? commandRejected({ entry, error }) : commandSent(entry));
    },
  });
}
