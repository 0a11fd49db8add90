import { createTaskQueue } from '../../../domain/taskQueue';
import { subscribeToAccount } from '../../services/firebase/authentication';
import { setNetworkEnabled } from '../../services/firebase/listeners';
import type { Unsubscribe } from '../../types/device';
import type { Account } from '../../types/session';
import { baseApi } from '../api/baseApi';
import type { AppStore } from '../createStore';
import { getDeviceKey } from '../persistence/storageKeys';
import { accountSchema, parseStoredJson } from '../persistence/storedSchemas';
import { sessionClosed, sessionOpened } from './sessionActions';
import { connectivityChanged, foregroundChanged } from '../slices/sessionSlice';
import { startSync } from '../sync/startSync';
import { combineUnsubscribes, observeState } from '../sync/syncContext';

const LAST_ACCOUNT_KEY = getDeviceKey('lastAccount');

/**
 * Connects `store` to the phone and the server until the returned function is called.
 *
 * Firebase Auth asks the server before it reports a stored session, which takes up to a minute on
 * a connection that answers nothing. So the last account's data opens at once, and only the sync
 * waits for Auth. `onError` receives a storage failure that prevents opening an account.
 */
export function startSession(store: AppStore, onError: (error: Error) => void): Unsubscribe {
  const { services, persistence } = store.dispatch((_dispatch, _getState, context) => context);
  const { firebase, storage } = services;
  let stopSync: Unsubscribe | undefined;
  let isStopped = false;
  const enqueueTask = createTaskQueue();

  function enqueueTransition(transition: () => Promise<void>): void {
    enqueueTask(async () => (isStopped ? undefined : transition())).catch(onError);
  }

  async function openAccount(account: Account): Promise<void> {
    const stored = await persistence.loadState(account.userId);
    if (!isStopped) {
      store.dispatch(sessionOpened({ account, stored }));
      persistence.startWriting(account.userId, store);
    }
  }

  async function closeAccount(): Promise<void> {
    const { account } = store.getState().session;
    persistence.stopWriting();
    store.dispatch(sessionClosed());
    if (account) {
      store.dispatch(baseApi.util.resetApiState());
      await persistence.clearCache(account.userId);
      await storage.removeItem(LAST_ACCOUNT_KEY);
    }
  }

  async function restoreLastAccount(): Promise<void> {
    const account = parseStoredJson(accountSchema, await storage.getItem(LAST_ACCOUNT_KEY));
    if (account) {
      await openAccount(account);
    }
  }

  async function switchAccount(account: Account | null): Promise<void> {
    stopSync?.();
    const openUserId = store.getState().session.account?.userId;
    if (!account || (openUserId && openUserId !== account.userId)) {
      await closeAccount();
    }
    if (account && openUserId !== account.userId) {
      await storage.setItem(LAST_ACCOUNT_KEY, JSON.stringify(account));
      await openAccount(account);
    }
    if (account && !isStopped) {
      stopSync = startSync({ store, services, userId: account.userId });
    }
  }

  enqueueTransition(restoreLastAccount);
  const unsubscribe = combineUnsubscribes(
    services.connectivity.subscribe(isOnline => store.dispatch(connectivityChanged(isOnline))),
    services.operatingSystem.subscribeToForeground(isForeground =>
      store.dispatch(foregroundChanged(isForeground)),
    ),
    observeState(
      store,
      state => state.session.isOnline,
      isOnline => setNetworkEnabled(firebase.firestore, isOnline),
    ),
    subscribeToAccount(firebase.auth, account => enqueueTransition(() => switchAccount(account))),
  );

  return () => {
    isStopped = true;
    unsubscribe();
    stopSync?.();
    persistence.stopWriting();
  };
}
