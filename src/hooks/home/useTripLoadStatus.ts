import { useEffect, useState } from 'react';
import { useRemovedTrips } from '../sync/useSyncSummary';
import { useIsOnline } from '../useSession';
import { useTrips } from '../useTripData';

/** A trip that was just created or joined reaches the list a moment after its screen opens. */
const TRIP_ARRIVAL_TIMEOUT_MS = 10_000;

/** Returns the reason why the phone has no data for `tripId`. */
export function useTripLoadStatus(tripId: string): 'loading' | 'offline' | 'notMember' {
  const isOnline = useIsOnline();
  const isUnlisted = useTrips()?.every(trip => trip.id !== tripId) ?? false;
  const isRemoved = useRemovedTrips().removedTrips.some(trip => trip.id === tripId);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), TRIP_ARRIVAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isUnlisted && (isRemoved || hasTimedOut)) {
    return 'notMember';
  }
  return isOnline ? 'loading' : 'offline';
}
