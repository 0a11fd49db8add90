import { useCallback } from 'react';
import type { OutboxEntry } from '../../types/outbox';
import { tripRemovalAcknowledged } from '../../store/slices/userDataSlice';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useIsOnline } from '../useSession';

/** Narrows the summary to one trip or one bill. */
export interface SyncScope {
  tripId?: string;
  billId?: string;
}

function countEntries(outbox: OutboxEntry[], status: OutboxEntry['status'], scope: SyncScope) {
  return outbox.filter(
    ({ command, status: entryStatus }) =>
      entryStatus === status &&
      (!scope.tripId || ('tripId' in command && command.tripId === scope.tripId)) &&
      (!scope.billId || ('billId' in command && command.billId === scope.billId)),
  ).length;
}

export function useSyncSummary(scope: SyncScope) {
  const isOnline = useIsOnline();
  const rejectedCount = useAppSelector(state => countEntries(state.outbox, 'rejected', scope));
  // Online, this count would change twice with every tap.
  const offlineChangeCount = useAppSelector(state =>
    isOnline ? 0 : countEntries(state.outbox, 'pending', scope),
  );
  return { isOnline, rejectedCount, offlineChangeCount };
}

export function useRemovedTrips() {
  const dispatch = useAppDispatch();
  const removedTrips = useAppSelector(state => state.userData.removedTrips);
  const acknowledgeRemoval = useCallback(
    (tripId: string) => dispatch(tripRemovalAcknowledged(tripId)),
    [dispatch],
  );
  return { removedTrips, acknowledgeRemoval };
}
