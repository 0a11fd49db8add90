import { randomUUID } from 'node:crypto';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import type {
  CallableName,
  CallableRequest,
  CallableResponse,
} from '../../domain/protocol/callables';
import { AppError, isErrorInfo } from '../../domain/protocol/errors';
import type { FirebaseClients } from '../../src/services/services';
import { connectEmulators } from '../standIns/connectEmulators';
import {
  EMULATOR_FIREBASE_OPTIONS,
  type EmulatorAddress,
  FUNCTIONS_REGION,
} from '../standIns/emulatorAddress';
import { signInThroughInbox, type TestLogin } from '../standIns/testLogins';

const CALL_TIMEOUT_MS = 180_000;

export interface SignedInClient extends FirebaseClients {
  userId: string;
  email: string;
}

export type Account = SignedInClient & TestLogin;

/** Creates a signed-out Firebase app in Node. Its requests pass through the security rules. */
export function connectClient(address: EmulatorAddress): FirebaseClients {
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, randomUUID());
  const clients = {
    auth: initializeAuth(app, { persistence: inMemoryPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
  connectEmulators(clients, address);
  return clients;
}

export async function signInClient(
  address: EmulatorAddress,
  email: string,
): Promise<SignedInClient> {
  const clients = connectClient(address);
  const userId = await signInThroughInbox(clients.auth, address, email);
  return { ...clients, userId, email };
}

/** Signs in as `login` and creates its profile. */
export async function createAccount(address: EmulatorAddress, login: TestLogin): Promise<Account> {
  const { email, ...profile } = login;
  const client = await signInClient(address, email);
  await callFunction(client, 'createProfile', profile);
  return { ...client, ...login };
}

/** Calls a callable function. An expected failure rejects with the server's AppError. */
export async function callFunction<Name extends CallableName>(
  { functions }: Pick<FirebaseClients, 'functions'>,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  const callable = httpsCallable<CallableRequest<Name>, CallableResponse<Name>>(functions, name, {
    timeout: CALL_TIMEOUT_MS,
  });
  try {
    return (await callable(request)).data;
  } catch (error) {
    if (error instanceof Error && 'details' in error && isErrorInfo(error.details)) {
      throw new AppError(error.details.code, `${name}: ${error.message}`, error.details.params);
    }
    throw error;
  }
}

/** Closes the connections of every client in this process. */
export async function closeClients(): Promise<void> {
  await Promise.all(getApps().map(deleteApp));
}
