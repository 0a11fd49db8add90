import { useEffect } from 'react';
import type { Member, Trip } from '../../domain/documents/trip';
import type { BillData, TripData } from '../../domain/documents/tripData';
import {
  selectBillData,
  selectOwnMemberId,
  selectTrip,
  selectTripData,
  selectTripDocuments,
  selectTrips,
} from '../store/selectors/tripSelectors';
import { tripViewed } from '../store/slices/sessionSlice';
import { EMPTY_TRIP_DOCUMENTS } from '../store/trips/tripDocuments';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useFocusedSelector } from './useFocusedSelector';

// Each hook returns the server's state with the outbox laid over it. A result is undefined until
// the trip's first sync, and after the user has left the trip.

export function useTrips(): readonly Trip[] | undefined {
  return useAppSelector(state => (state.userData.hasLoadedTrips ? selectTrips(state) : undefined));
}

export function useTrip(tripId: string): Trip | undefined {
  return useAppSelector(state => selectTrip(state, tripId));
}

/** Changes with every claim on the trip, so it pauses while another screen covers the caller's. */
export function useTripData(tripId: string): TripData | undefined {
  return useFocusedSelector(state => selectTripData(state, tripId));
}

export function useBillData(tripId: string, billId: string): BillData | undefined {
  return useAppSelector(state => selectBillData(state, tripId, billId));
}

/** Members who left are included. */
export function useMembers(tripId: string): readonly Member[] {
  return useAppSelector(
    state => (selectTripDocuments(state, tripId) ?? EMPTY_TRIP_DOCUMENTS).members,
  );
}

export function useOwnMemberId(tripId: string): string | undefined {
  return useAppSelector(state => selectOwnMemberId(state, tripId));
}

/** Keeps `tripId` live even if it is archived. */
export function useLiveTrip(tripId: string): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(tripViewed(tripId));
  }, [dispatch, tripId]);
}
