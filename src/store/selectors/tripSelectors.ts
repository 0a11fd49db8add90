import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { Trip } from '../../../domain/documents/trip';
import type { BillData, TripData } from '../../../domain/documents/tripData';
import type { Command } from '../../../domain/protocol/commands';
import type { RootState } from '../createStore';
import { predictChanges } from '../outbox/predictChanges';
import { applyToTrips } from '../outbox/userDataOverlay';
import { isBillData, mergeChanges, type TripDocuments } from '../trips/tripDocuments';
import { isTripEntry, selectOverlayEntries } from './outboxSelectors';
import { selectPendingCommands } from './sessionSelectors';

export const selectTrips = createSelector(
  [(state: RootState) => state.userData.trips, selectPendingCommands],
  (trips, commands) => commands.reduce(applyToTrips, trips),
);

export function selectTrip(state: RootState, tripId: string): Trip | undefined {
  return selectTrips(state).find(trip => trip.id === tripId);
}

export function selectOwnMemberId(state: RootState, tripId: string): string | undefined {
  const userId = state.session.account?.userId;
  return userId && selectTrip(state, tripId)?.memberIdsByUserId[userId];
}

// Memoized per step, so that one more command leaves the earlier predictions' identities intact.
const overlayCommand = weakMapMemoize(
  (documents: TripDocuments, command: Command, memberId: string, queuedAt: number) =>
    mergeChanges(documents, predictChanges(documents, command, memberId, queuedAt)),
);

/** The server's documents with the outbox laid over them; undefined before the first sync. */
export const selectTripDocuments = createSelector(
  [
    (state: RootState, tripId: string) => state.syncedTrips[tripId]?.documents,
    selectOverlayEntries,
    selectOwnMemberId,
    (_state: RootState, tripId: string) => tripId,
  ],
  (serverDocuments, entries, memberId, tripId) => {
    if (!serverDocuments || !memberId) {
      return undefined;
    }
    return entries
      .filter(entry => isTripEntry(entry, tripId))
      .reduce(
        (documents, entry) => overlayCommand(documents, entry.command, memberId, entry.createdAt),
        serverDocuments,
      );
  },
);

export const listBills = weakMapMemoize((billsById: TripDocuments['billsById']) =>
  Object.values(billsById).filter(isBillData),
);

export const selectTripData = createSelector(
  [selectTripDocuments, selectTrip],
  (documents, trip): TripData | undefined =>
    documents &&
    trip && {
      trip,
      members: documents.members,
      bills: listBills(documents.billsById),
      settlements: documents.settlements,
    },
);

export function selectBillData(
  state: RootState,
  tripId: string,
  billId: string,
): BillData | undefined {
  const billDocuments = selectTripDocuments(state, tripId)?.billsById[billId];
  return isBillData(billDocuments) ? billDocuments : undefined;
}
