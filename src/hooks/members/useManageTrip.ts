import type { TripAction } from '../../../domain/protocol/callables';
import { useManageTripMutation } from '../../store/api/tripsApi';

/** `applyAction` needs a connection, and rejects with an ErrorInfo. */
export function useManageTrip(tripId: string) {
  const [manageTrip, { isLoading, originalArgs }] = useManageTripMutation();
  return {
    applyAction: (action: TripAction) => manageTrip({ tripId, action }).unwrap(),
    pendingAction: isLoading ? originalArgs?.action : undefined,
  };
}
