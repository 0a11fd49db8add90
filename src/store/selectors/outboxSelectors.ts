import { createSelector } from '@reduxjs/toolkit';
import type { OutboxEntry, SyncStatus } from '../../types/outbox';
import type { RootState } from '../createStore';

const selectOutbox = (state: RootState) => state.outbox;

export function isTripEntry({ command }: OutboxEntry, tripId: string): boolean {
  return 'tripId' in command && command.tripId === tripId;
}

/** The entries that are laid over the server's documents. */
export const selectOverlayEntries = createSelector(selectOutbox, outbox =>
  outbox.filter(entry => entry.status !== 'rejected'),
);

export const selectUnsyncedEntries = createSelector(selectOutbox, outbox =>
  outbox.filter(entry => entry.status !== 'sent'),
);

export function getSyncStatus(entries: readonly OutboxEntry[]): SyncStatus {
  if (entries.some(entry => entry.status === 'rejected')) {
    return 'rejected';
  }
  return entries.some(entry => entry.status === 'pending') ? 'pending' : 'synced';
}
