import type { Claim } from '../../domain/documents/claim';
import type { BillData } from '../../domain/documents/tripData';
import { createStore } from '../../src/store/createStore';
import { sessionOpened } from '../../src/store/session/sessionActions';
import { tripChangesReceived } from '../../src/store/slices/syncedTripsSlice';
import { tripsReceived } from '../../src/store/slices/userDataSlice';
import { buildMembers, buildTrip, DEFAULT_TIME } from './builders';

export const BILL_KEY = { tripId: 'trip-1', billId: 'bill-1' };

/** Creates a store, without sync or storage, in which `ownMemberId` is on a trip with `billData`. */
export function createClaimStore({ bill, ...documents }: BillData, ownMemberId = 'alex') {
  const store = createStore({} as never);
  const account = { userId: `user-${ownMemberId}`, email: `${ownMemberId}@example.com` };

  function receiveChanges(changes) {
    const { tripId } = BILL_KEY;
    store.dispatch(tripChangesReceived({ tripId, changes, receivedAt: DEFAULT_TIME }));
  }

  store.dispatch(sessionOpened({ account, stored: store.getState() }));
  store.dispatch(tripsReceived([buildTrip()]));
  receiveChanges({ members: buildMembers(), bills: [bill], ...documents });
  return { store, receiveClaims: (claims: Claim[]) => receiveChanges({ claims }) };
}
