import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, updateCurrentUser } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import {
  EMULATOR_FIREBASE_OPTIONS,
  FUNCTIONS_REGION,
  getEmulatorOrigin,
} from '../../../dev/standIns/emulatorAddress';
import type { Command } from '../../../domain/protocol/commands';
import type { FirebaseClients } from '../../../src/services/services';
import { type AppStore, createStore } from '../../../src/store/createStore';
import { submitCommand } from '../../../src/store/outbox/outboxThunks';
import { selectTripData } from '../../../src/store/selectors/tripSelectors';
import { startSession } from '../../../src/store/session/startSession';
import type { Account } from '../../support/clients';
import { emulatorAddress, emulatorPorts } from '../../support/emulators';
import { createMemoryStorage } from '../../support/memoryStorage';
import { startFaultyProxy } from './faultyProxy';
import { waitUntil } from './waitUntil';

// The SDK logs every broken connection as an error.
setLogLevel('silent');

/** The app's real store, session and outbox in Node, behind a connection that can fail. */
export class SyncClient {
  readonly account: Account;
  readonly reportedErrors: Error[] = [];
  store: AppStore;
  storage = createMemoryStorage();
  firebase: FirebaseClients;
  isOnline = true;
  private proxies: Awaited<ReturnType<typeof startFaultyProxy>>[] = [];
  private connectivityListener: (isOnline: boolean) => void;
  private foregroundListener: (isForeground: boolean) => void;
  private stopSession: () => void;

  constructor(account: Account) {
    this.account = account;
  }

  async start() {
    this.firebase = await this.connectFirebase();
    const reportError = (error: Error) => this.reportedErrors.push(error);
    const subscribeToConnectivity = listener => {
      this.connectivityListener = listener;
      listener(this.isOnline);
      return () => {};
    };
    const subscribeToForeground = listener => {
      this.foregroundListener = listener;
      return () => {};
    };
    this.store = createStore({
      firebase: this.firebase,
      storage: this.storage,
      connectivity: { subscribe: subscribeToConnectivity },
      operatingSystem: { subscribeToForeground },
      crashReporter: { reportError },
    } as never);
    this.stopSession = startSession(this.store, reportError);
    await waitUntil('the session is open', () => this.store.getState().session.account);
  }

  /** Ends the app as a killed process would: writes that have not happened yet are lost. */
  async kill() {
    this.storage = createMemoryStorage(new Map(this.storage.values));
    this.stopSession();
    this.proxies.forEach(proxy => proxy.close());
    await deleteApp(this.firebase.auth.app);
  }

  async restart() {
    await this.kill();
    await this.start();
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.connectivityListener(isOnline);
  }

  /** Moves the app to the background, where it only sends, until no command is pending. */
  async sendInBackground() {
    this.foregroundListener(false);
    await waitUntil(`${this.account.displayName} has no pending command`, () =>
      this.getOutbox().every(entry => entry.status !== 'pending'),
    );
    this.foregroundListener(true);
  }

  dropReplies() {
    this.proxies.forEach(proxy => proxy.dropReplies());
  }

  resetConnections() {
    this.proxies.forEach(proxy => proxy.resetConnections());
  }

  submitCommand(command: Command) {
    return this.store.dispatch(submitCommand(command));
  }

  getTripData(tripId: string) {
    return selectTripData(this.store.getState(), tripId);
  }

  getOutbox() {
    return this.store.getState().outbox;
  }

  waitForTrip(tripId: string) {
    return waitUntil('the trip has synced', () => this.getTripData(tripId));
  }

  waitForOutbox() {
    return waitUntil(`${this.account.displayName}'s outbox holds only rejected commands`, () =>
      this.getOutbox().every(entry => entry.status === 'rejected'),
    );
  }

  private async connectFirebase(): Promise<FirebaseClients> {
    const firestoreProxy = await startFaultyProxy(emulatorPorts.firestore);
    const functionsProxy = await startFaultyProxy(emulatorPorts.functions);
    this.proxies = [firestoreProxy, functionsProxy];

    const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, randomUUID());
    const auth = initializeAuth(app);
    const firestore = getFirestore(app);
    const functions = getFunctions(app, FUNCTIONS_REGION);
    connectAuthEmulator(auth, getEmulatorOrigin(emulatorAddress, 'auth'), {
      disableWarnings: true,
    });
    connectFirestoreEmulator(firestore, emulatorAddress.host, firestoreProxy.port);
    connectFunctionsEmulator(functions, emulatorAddress.host, functionsProxy.port);
    await updateCurrentUser(auth, this.account.auth.currentUser);
    return { auth, firestore, functions };
  }
}

export async function startSyncClient(account: Account, tripId: string): Promise<SyncClient> {
  const client = new SyncClient(account);
  await client.start();
  await client.waitForTrip(tripId);
  return client;
}
