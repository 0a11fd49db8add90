import type { TripChanges } from '../../types/tripChanges';

/** A write can commit after a write with a later `updatedAt`. This bounds the difference. */
export const SYNC_OVERLAP_MS = 30_000;

export interface SyncCursor {
  /** The newest `updatedAt` received, by the server's clock. */
  newestUpdatedAt: number;
  /** When it was received, by the phone's clock. */
  receivedAt: number;
  /** True once a sync has read the overlap again after every write in it had committed. */
  isOverlapComplete: boolean;
}

/** Reads every document of a trip. */
export const INITIAL_CURSOR: SyncCursor = {
  newestUpdatedAt: 0,
  receivedAt: 0,
  isOverlapComplete: true,
};

export function advanceCursor(
  cursor: SyncCursor | undefined,
  changes: TripChanges,
  receivedAt: number,
): SyncCursor {
  const newestUpdatedAt = Object.values(changes)
    .flat()
    .reduce((newest, document) => Math.max(newest, document.updatedAt), 0);
  if (!cursor || newestUpdatedAt > cursor.newestUpdatedAt) {
    return { newestUpdatedAt, receivedAt, isOverlapComplete: false };
  }
  return { ...cursor, isOverlapComplete: receivedAt - cursor.receivedAt > SYNC_OVERLAP_MS };
}

/** Returns the `updatedAt` after which the next sync must read. */
export function getSyncStart(cursor: SyncCursor | undefined): number {
  if (!cursor) {
    return 0;
  }
  return cursor.newestUpdatedAt - (cursor.isOverlapComplete ? 0 : SYNC_OVERLAP_MS);
}
