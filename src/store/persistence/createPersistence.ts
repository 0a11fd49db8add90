import { AppError } from '../../../domain/protocol/errors';
import { createTaskQueue } from '../../../domain/taskQueue';
import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../types/device';
import type { PersistedState } from '../session/sessionActions';
import { createAccountStorage } from './accountStorage';
import { parseRecords } from './parseRecords';
import { createStateWriter } from './stateWriter';
import { CACHE_PREFIX } from './storageKeys';
import { toCacheRecords } from './toRecords';

interface StateSource {
  getState(): PersistedState;
  subscribe(listener: () => void): Unsubscribe;
}

export interface Persistence {
  loadState(userId: string): Promise<PersistedState>;
  /** Writes each later change of `source`, which must hold the result of `loadState` now. */
  startWriting(userId: string, source: StateSource): void;
  stopWriting(): void;
  /** Resolves when the current state is in storage. Rejects with the code `storageFailed`. */
  flush(): Promise<void>;
  /** Stops writing and removes the account's cache. It keeps the outbox and the local records. */
  clearCache(userId: string): Promise<void>;
  /** Stops writing and removes everything. */
  clearAccount(userId: string): Promise<void>;
}

function isCacheKey(key: string): boolean {
  return key.startsWith(CACHE_PREFIX);
}

export function createPersistence({
  storage,
  crashReporter,
}: Pick<Services, 'storage' | 'crashReporter'>): Persistence {
  const enqueueTask = createTaskQueue();
  let lastWrite: Promise<void> = Promise.resolve();
  let unsubscribe: Unsubscribe | undefined;

  function reportError(error: Error): void {
    crashReporter.reportError(error, { component: 'persistence' });
  }

  /** Runs storage operations one at a time, in order. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = enqueueTask(operation);
    result.catch(reportError);
    return result;
  }

  async function readState(userId: string): Promise<PersistedState> {
    const accountStorage = createAccountStorage(storage, userId);
    const keys = await accountStorage.listKeys();
    const cacheKeys = keys.filter(isCacheKey);
    // Two reads, so that an unreadable cache does not take the outbox with it.
    const unsyncedTexts = await accountStorage.readTexts(keys.filter(key => !isCacheKey(key)));
    const cacheTexts = await accountStorage.readTexts(cacheKeys).catch(reportError);
    const state = parseRecords(new Map([...unsyncedTexts, ...(cacheTexts ?? [])]));

    const intactRecords = toCacheRecords(state);
    const damagedKeys = cacheKeys.filter(key => !intactRecords.has(key));
    await accountStorage.removeKeys(damagedKeys).catch(reportError);
    return state;
  }

  function stopWriting(): void {
    unsubscribe?.();
  }

  function clearKeys(userId: string, shouldRemove: (key: string) => boolean): Promise<void> {
    stopWriting();
    return enqueueOperation(async () => {
      const accountStorage = createAccountStorage(storage, userId);
      const keys = await accountStorage.listKeys();
      await accountStorage.removeKeys(keys.filter(shouldRemove));
    });
  }

  return {
    loadState: userId => enqueueOperation(() => readState(userId)),

    startWriting(userId, source) {
      const accountStorage = createAccountStorage(storage, userId);
      let latestState = source.getState();
      const writeState = createStateWriter(accountStorage, latestState, reportError);
      unsubscribe = source.subscribe(() => {
        latestState = source.getState();
        // Writes that queue up behind a slow one find nothing left to write.
        lastWrite = enqueueOperation(() => writeState(latestState));
      });
    },

    flush: () =>
      lastWrite.catch((error: Error) => {
        throw new AppError('storageFailed', error.message);
      }),

    stopWriting,
    clearCache: userId => clearKeys(userId, isCacheKey),
    clearAccount: userId => clearKeys(userId, () => true),
  };
}
