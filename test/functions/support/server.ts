// Runs the functions in the test's process, so that a test can hand in its own services. Each test
// file gets a project of its own in the Firestore and Auth emulators.
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createFileMediaStore } from '../../../dev/functions/fileMediaStore';
import { LOCAL_RATE_FEEDS } from '../../../dev/functions/localRateFeeds';
import { LOCAL_STORE, localStoreVerifier } from '../../../dev/functions/localStore';
import { createFunctions } from '../../../functions/src/createFunctions';
import { dataDirectory } from '../../support/emulators';

export const READING = {
  merchant: 'Berghaus Alpenblick',
  date: '2026-02-10',
  currency: 'CHF',
  total: 900,
  language: 'de',
  targetLanguage: 'en',
  lines: [
    {
      textOriginal: 'Kaffee',
      textTranslated: 'Coffee',
      qty: 2,
      unitPrice: 450,
      amount: 900,
      discount: 0,
      needsReview: false,
    },
  ],
  adjustments: [],
};

const app = initializeApp({ projectId: `demo-functions-${randomUUID().slice(0, 8)}` });
afterAll(() => deleteApp(app));

export const firestore = getFirestore(app);
export const mediaStore = createFileMediaStore(path.join(dataDirectory, 'media'));

export function createServer(services = {}) {
  const functions = createFunctions({
    mediaStore,
    loadReceiptReader: async () => ({ read: async () => READING }),
    storeVerifiers: new Map([[LOCAL_STORE, async () => localStoreVerifier]]),
    rateFeeds: LOCAL_RATE_FEEDS,
    emailHashKey: { getValue: () => 'test-key', secrets: [] },
    ...services,
  });

  /** A null `user` is signed out. An expected failure rejects with its ErrorInfo. */
  async function runCallable(user, name, data) {
    const token = { email: user?.email, email_verified: user?.isEmailVerified ?? true };
    try {
      return await functions[name].run({
        auth: user ? { uid: user.userId, token } : undefined,
        data,
      });
    } catch (error) {
      throw error.details?.code ? error.details : error;
    }
  }

  return { functions, callFunction: runCallable };
}

export const { callFunction } = createServer();

/** Resolves to the code that `request` rejects with, or to null if it succeeds. */
export async function getErrorCode(request) {
  try {
    await request;
    return null;
  } catch (error) {
    if (typeof error.code !== 'string') {
      throw error;
    }
    return error.code;
  }
}
