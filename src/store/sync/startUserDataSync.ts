import type { UnknownAction } from '@reduxjs/toolkit';
import {
  type Observer,
  subscribeToPurchases,
  subscribeToScanDrafts,
  subscribeToTrips,
  subscribeToUser,
} from '../../services/firebase/listeners';
import type { FirebaseClients } from '../../services/services';
import type { Unsubscribe } from '../../types/device';
import {
  purchasesReceived,
  scanDraftsReceived,
  tripsReceived,
  userReceived,
} from '../slices/userDataSlice';
import { listenWithBackoff } from './listenWithBackoff';
import { combineUnsubscribes, restartOnChange, type SyncContext } from './syncContext';

type SubscribeByUser<Value> = (
  firestore: FirebaseClients['firestore'],
  userId: string,
  observer: Observer<Value>,
) => Unsubscribe;

export function startUserDataSync({ store, services, userId }: SyncContext): Unsubscribe {
  function startListener<Value>(
    subscribe: SubscribeByUser<Value>,
    createAction: (value: Value) => UnknownAction,
  ): Unsubscribe {
    return listenWithBackoff<Value>(
      services.crashReporter,
      observer => subscribe(services.firebase.firestore, userId, observer),
      value => store.dispatch(createAction(value)),
    );
  }

  return combineUnsubscribes(
    startListener(subscribeToUser, userReceived),
    // A refused listener suggests a removal, and can keep the running query from reporting it.
    restartOnChange(
      store,
      state => state.session.accessDenialCount,
      () => startListener(subscribeToTrips, tripsReceived),
    ),
    startListener(subscribeToScanDrafts, scanDraftsReceived),
    startListener(subscribeToPurchases, purchasesReceived),
  );
}
