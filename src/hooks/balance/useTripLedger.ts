import { selectTripLedger } from '../../store/selectors/ledgerSelectors';
import type { TripLedger } from '../../types/tripLedger';
import { useFocusedSelector } from '../useFocusedSelector';

/** Returns undefined until the trip's first sync, and after the user has left the trip. */
export function useTripLedger(tripId: string): TripLedger | undefined {
  return useFocusedSelector(state => selectTripLedger(state, tripId));
}
