import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { TripChanges } from '../../types/tripChanges';
import { sessionClosed, sessionOpened } from '../session/sessionActions';
import { advanceCursor, INITIAL_CURSOR, type SyncCursor } from '../trips/syncCursor';
import { EMPTY_TRIP_DOCUMENTS, mergeChanges, type TripDocuments } from '../trips/tripDocuments';
import { tripsReceived } from './userDataSlice';

export interface SyncedTrip {
  documents: TripDocuments;
  cursor: SyncCursor;
}

/** The server's documents by trip id. A trip has no entry until its first sync completes. */
export type SyncedTripsState = Record<string, SyncedTrip>;

interface ReceivedChanges {
  tripId: string;
  changes: TripChanges;
  receivedAt: number;
  /** True if `changes` may lack a changed document. The cursor then stays where it is. */
  isPartial?: boolean;
}

export const syncedTripsSlice = createSlice({
  name: 'syncedTrips',
  initialState: {} as SyncedTripsState,
  reducers: {
    tripChangesReceived(draft, action: PayloadAction<ReceivedChanges>) {
      const { tripId, changes, receivedAt, isPartial } = action.payload;
      // Reading through the draft would create a proxy for every bill of the trip.
      const state = original(draft) ?? draft;
      const previous = state[tripId];
      return {
        ...state,
        [tripId]: {
          documents: mergeChanges(previous?.documents ?? EMPTY_TRIP_DOCUMENTS, changes),
          cursor: isPartial
            ? (previous?.cursor ?? INITIAL_CURSOR)
            : advanceCursor(previous?.cursor, changes, receivedAt),
        },
      };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionOpened, (_state, action) => action.payload.stored.syncedTrips)
      .addCase(sessionClosed, () => ({}))
      .addCase(tripsReceived, (state, { payload: trips }) => {
        for (const tripId of Object.keys(state)) {
          if (!trips.some(trip => trip.id === tripId)) {
            delete state[tripId];
          }
        }
      }),
});

export const { tripChangesReceived } = syncedTripsSlice.actions;
