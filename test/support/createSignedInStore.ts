import type { Services } from '../../src/services/services';
import { createStore } from '../../src/store/createStore';
import { sessionOpened } from '../../src/store/session/sessionActions';
import { tripsReceived, userReceived } from '../../src/store/slices/userDataSlice';
import { buildTrip } from './builders';

const USER_ID = 'user-alex';

/** Creates the store of a member of "trip-1" and "trip-2". It starts no sync and writes no storage. */
export function createSignedInStore(serviceOverrides: Partial<Services>) {
  const services = {
    firebase: {},
    crashReporter: { reportError: jest.fn() },
    ...serviceOverrides,
  } as Services;
  const store = createStore(services);
  const account = { userId: USER_ID, email: 'alex@example.com' };
  store.dispatch(sessionOpened({ account, stored: store.getState() }));
  store.dispatch(tripsReceived([buildTrip({ id: 'trip-1' }), buildTrip({ id: 'trip-2' })]));
  store.dispatch(
    userReceived({
      id: USER_ID,
      displayName: 'Alex',
      language: 'en',
      freeScansLeft: 3,
      packScansLeft: 0,
      passCreditsLeft: 0,
      storeAccountToken: 'account-token',
      createdAt: 0,
    }),
  );
  return { store, services, userId: USER_ID };
}
