import { selectTripLedger } from '../../store/selectors/ledgerSelectors';
import type { TripLedger } from '../../types/tripLedger';
import { useAppSelector } from '../useAppStore';

/** Returns undefined until the trip's first sync, and after the user has left the trip. */
export function useTripLedger(tripId: string): TripLedger | undefined {
  return useAppSelector(state => selectTripLedger(state, tripId));
}
