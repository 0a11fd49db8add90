import type { PersistedState } from '../session/sessionActions';
import type { AccountStorage } from './accountStorage';
import { type Records, toCacheRecords, toUnsyncedRecords } from './toRecords';

function listRemovedKeys(previous: Records, next: Records): string[] {
  return [...previous.keys()].filter(key => !next.has(key));
}

function isSameCache(left: PersistedState, right: PersistedState): boolean {
  return (
    left.userData === right.userData &&
    left.syncedTrips === right.syncedTrips &&
    left.rates === right.rates
  );
}

/**
 * Returns a function that writes what changed since `storedState`. Calls must not overlap.
 * It rejects when the outbox or a local record cannot be written; a cache failure only goes to
 * `onCacheError`.
 */
export function createStateWriter(
  storage: AccountStorage,
  storedState: PersistedState,
  onCacheError: (error: Error) => void,
): (state: PersistedState) => Promise<void> {
  let cachedState = storedState;
  let cacheRecords = toCacheRecords(storedState);
  let unsyncedRecords = toUnsyncedRecords(storedState);

  async function writeCache(state: PersistedState): Promise<void> {
    if (isSameCache(state, cachedState)) {
      return;
    }
    const nextRecords = toCacheRecords(state);
    await storage.writeChangedRecords(cacheRecords, nextRecords);
    await storage.removeKeys(listRemovedKeys(cacheRecords, nextRecords));
    cacheRecords = nextRecords;
    cachedState = state;
  }

  return async function writeState(state) {
    const nextRecords = toUnsyncedRecords(state);
    await storage.writeChangedRecords(unsyncedRecords, nextRecords);
    await writeCache(state).catch(onCacheError);
    // Last, so that a sent command leaves storage only after its documents have entered it.
    await storage.removeKeys(listRemovedKeys(unsyncedRecords, nextRecords));
    unsyncedRecords = nextRecords;
  };
}
