import type { TripData } from '../../domain/documents/tripData';
import { createStore } from '../../src/store/createStore';
import { sessionOpened } from '../../src/store/session/sessionActions';
import { tripChangesReceived } from '../../src/store/slices/syncedTripsSlice';
import { tripsReceived } from '../../src/store/slices/userDataSlice';
import type { TripChanges } from '../../src/types/tripChanges';
import { DEFAULT_TIME } from './builders';
import { createMemoryStorage } from './memoryStorage';

export function toTripChanges({ members, bills, settlements }: TripData): TripChanges {
  return {
    members,
    settlements,
    bills: bills.map(({ bill }) => bill),
    lines: bills.flatMap(({ lines }) => lines),
    shares: bills.flatMap(({ shares }) => shares),
    claims: bills.flatMap(({ claims }) => claims),
  };
}

/** Opens an account from `storage` and keeps it stored there, without any connection. */
export async function openOfflineStore(storage = createMemoryStorage(), userId = 'user-alex') {
  const crashReporter = { reportError: jest.fn() };
  const store = createStore({ storage, crashReporter } as never);
  const { persistence } = store.dispatch((_dispatch, _getState, context) => context);
  const stored = await persistence.loadState(userId);
  store.dispatch(sessionOpened({ account: { userId, email: 'alex@example.com' }, stored }));
  persistence.startWriting(userId, store);

  function receiveChanges(changes: TripChanges, tripId = 'trip-1') {
    store.dispatch(tripChangesReceived({ tripId, changes, receivedAt: DEFAULT_TIME }));
    return persistence.flush();
  }

  function receiveTrip(tripData: TripData) {
    store.dispatch(tripsReceived([tripData.trip]));
    return receiveChanges(toTripChanges(tripData), tripData.trip.id);
  }

  return { store, storage, persistence, receiveChanges, receiveTrip };
}
