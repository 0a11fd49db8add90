import { createAction } from '@reduxjs/toolkit';
import type { OutboxEntry } from '../../types/outbox';
import type { Account } from '../../types/session';
import type { LocalRecordsState } from '../slices/localRecordsSlice';
import type { RatesState } from '../slices/ratesSlice';
import type { SyncedTripsState } from '../slices/syncedTripsSlice';
import type { UserDataState } from '../slices/userDataSlice';

/** The slices that are stored on the phone for each account. */
export interface PersistedState {
  userData: UserDataState;
  syncedTrips: SyncedTripsState;
  rates: RatesState;
  outbox: OutboxEntry[];
  localRecords: LocalRecordsState;
}

/** Replaces every persisted slice with the stored state of `account`. */
export const sessionOpened = createAction<{ account: Account; stored: PersistedState }>(
  'session/opened',
);

/** Resets every persisted slice. */
export const sessionClosed = createAction('session/closed');
