import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseClients } from '../services';
import { keychainStorage } from './keychainStorage';

// The React Native build of firebase/auth exports this function; its typings omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function createFirebaseClients(options: FirebaseOptions): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(keychainStorage) }),
    // React Native has no fetch streams, and its XMLHttpRequest can stall a streamed response.
    firestore: initializeFirestore(app, { experimentalForceLongPolling: true }),
    functions: getFunctions(app),
  };
}
