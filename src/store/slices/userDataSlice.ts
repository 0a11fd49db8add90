import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Purchase } from '../../../domain/documents/purchase';
import type { Scan } from '../../../domain/documents/scan';
import type { Trip } from '../../../domain/documents/trip';
import type { User } from '../../../domain/documents/user';
import { sessionClosed, sessionOpened } from '../session/sessionActions';
import { applyToScanDrafts, applyToTrips, applyToUser } from '../outbox/userDataOverlay';
import { commandSent } from './outboxSlice';

/** The server's documents that are queried by user and not by trip. */
export interface UserDataState {
  user: User | null;
  /** True when the server has confirmed that there is no user document. */
  isProfileMissing: boolean;
  trips: Trip[];
  /** False until the first list of trips arrives, so that "no trips" is never a guess. */
  hasLoadedTrips: boolean;
  scanDrafts: Scan[];
  purchases: Purchase[];
  /** Trips that the user is no longer a member of, until the user has been told. */
  removedTrips: Pick<Trip, 'id' | 'name'>[];
}

export const EMPTY_USER_DATA: UserDataState = {
  user: null,
  isProfileMissing: false,
  trips: [],
  hasLoadedTrips: false,
  scanDrafts: [],
  purchases: [],
  removedTrips: [],
};

export const userDataSlice = createSlice({
  name: 'userData',
  initialState: EMPTY_USER_DATA,
  reducers: {
    userReceived(state, action: PayloadAction<User | null>) {
      state.user = action.payload;
      state.isProfileMissing = action.payload === null;
    },
    tripsReceived(state, action: PayloadAction<Trip[]>) {
      const tripIds = new Set(action.payload.map(trip => trip.id));
      state.removedTrips = [...state.removedTrips, ...state.trips]
        .filter(trip => !tripIds.has(trip.id))
        .map(({ id, name }) => ({ id, name }));
      state.trips = action.payload;
      state.hasLoadedTrips = true;
    },
    scanDraftsReceived(state, action: PayloadAction<Scan[]>) {
      state.scanDrafts = action.payload;
    },
    /** Adds the result of `readReceipt`, which can precede the listener's copy. */
    scanDraftAdded(state, action: PayloadAction<Scan>) {
      if (!state.scanDrafts.some(scan => scan.id === action.payload.id)) {
        state.scanDrafts.push(action.payload);
      }
    },
    purchasesReceived(state, action: PayloadAction<Purchase[]>) {
      state.purchases = action.payload;
    },
    tripRemovalAcknowledged(state, action: PayloadAction<string>) {
      state.removedTrips = state.removedTrips.filter(trip => trip.id !== action.payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionOpened, (_state, action) => action.payload.stored.userData)
      .addCase(sessionClosed, () => EMPTY_USER_DATA)
      // These listeners deliver whole results, so the next one replaces this prediction.
      .addCase(commandSent, (state, { payload: { command } }) => {
        state.user = applyToUser(state.user, command);
        state.trips = applyToTrips(state.trips, command);
        state.scanDrafts = applyToScanDrafts(state.scanDrafts, command);
      }),
});

export const {
  userReceived,
  tripsReceived,
  scanDraftsReceived,
  scanDraftAdded,
  purchasesReceived,
  tripRemovalAcknowledged,
} = userDataSlice.actions;
