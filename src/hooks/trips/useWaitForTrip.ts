import { selectTrip } from '../../store/selectors/tripSelectors';
import { waitForState } from '../../store/waitForState';
import { useAppStore } from '../useAppStore';

/** Returns a function that resolves when a trip that was just created or joined is in the store. */
export function useWaitForTrip(): (tripId: string) => Promise<void> {
  const store = useAppStore();
  return tripId => waitForState(store, state => selectTrip(state, tripId) !== undefined);
}
