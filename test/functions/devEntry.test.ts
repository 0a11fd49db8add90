// Calls the bundled dev entry over HTTP. The other files here run the same handlers in-process.
import { randomUUID } from 'node:crypto';
import { doc, onSnapshot, updateDoc } from 'firebase/firestore';
import { createLocalMediaStore } from '../../dev/standIns/localMediaStore';
import { formatPageKey } from '../../domain/media';
import { describeMediaStoreContract } from '../contracts/mediaStoreContract';
import { adminFirestore, getUserCounters } from '../support/admin';
import { callFunction, createSignedOutClient, createUser } from '../support/clients';
import { emulatorAddress, getTestFunctionUrl } from '../support/emulators';

const PAGE_BYTES = new Uint8Array([0xff, 0xd8, 0x00, 0x80]);

const tripId = randomUUID();
let alex;

beforeAll(async () => {
  alex = await createUser();
  await callFunction(alex, 'createTrip', { tripId, name: 'Swiss Alps', homeCurrency: 'EUR' });
});

async function requestMedia(account, method, key, body?) {
  const headers = { 'Content-Type': 'image/jpeg' };
  if (account) {
    headers.Authorization = `Bearer ${await account.auth.currentUser.getIdToken()}`;
  }
  return fetch(`${getTestFunctionUrl('devMedia')}/${key}`, { method, headers, body });
}

function createPageKey(scanId = randomUUID()) {
  return formatPageKey({ tripId, scanId, pageId: 'page-1' });
}

test('an error reaches the client with its code', async () => {
  const request = { tripId, name: 'Swiss Alps', homeCurrency: 'EUR' };
  await expect(callFunction(createSignedOutClient(), 'createTrip', request)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('a changed display name reaches the member of a trip', async () => {
  const trip = await adminFirestore.doc(`trips/${tripId}`).get();
  const memberRef = doc(alex.firestore, trip.ref.path, 'members', trip.get('activeMemberIds')[0]);
  await updateDoc(doc(alex.firestore, 'users', alex.userId), { displayName: 'Alexandra' });

  const changedName = await new Promise(resolve => {
    const unsubscribe = onSnapshot(memberRef, member => {
      if (member.get('name') !== alex.displayName) {
        unsubscribe();
        resolve(member.get('name'));
      }
    });
  });
  expect(changedName).toBe('Alexandra');
});

test('the local feed serves CHF at 0.9123 on 2026-02-10', async () => {
  const response = await callFunction(alex, 'getRates', {
    queries: [{ currency: 'CHF', date: '2026-02-10' }],
  });
  expect(response.rates).toEqual([
    { date: '2026-02-10', base: 'EUR', quote: 'CHF', value: '0.9123', source: 'ecb' },
  ]);
});

test('devRefund takes back a local purchase', async () => {
  const user = await adminFirestore.doc(`users/${alex.userId}`).get();
  const transaction = {
    transactionId: randomUUID(),
    product: 'scans10',
    storeAccountToken: user.get('storeAccountToken'),
    state: 'purchased',
  };
  const receipt = { store: 'local', product: 'scans10', token: JSON.stringify(transaction) };
  expect(await callFunction(alex, 'verifyPurchase', { receipt, tripId: null })).toEqual({
    outcome: 'scansAdded',
  });

  await fetch(getTestFunctionUrl('devRefund'), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ transactionId: transaction.transactionId }),
  });
  expect(await getUserCounters(alex)).toMatchObject({ packScansLeft: 0 });
});

test('a reader fault fails the scan and charges nothing', async () => {
  const scanId = randomUUID();
  const key = createPageKey(scanId);
  await requestMedia(alex, 'PUT', key, PAGE_BYTES);
  await adminFirestore.doc(`devReaderFaults/${tripId}`).set({});

  const request = { scanId, tripId, targetLanguage: 'en', pages: [{ key }] };
  await expect(callFunction(alex, 'readReceipt', request)).rejects.toMatchObject({
    code: 'readingFailed',
  });
  expect(await getUserCounters(alex)).toMatchObject({ freeScansLeft: 3 });
});

describeMediaStoreContract('the client of devMedia', async () => ({
  mediaStore: createLocalMediaStore(alex.auth, emulatorAddress),
  tripId,
}));

describe('devMedia', () => {
  test.each(['GET', 'PUT', 'DELETE'])('refuses %s to an outsider', async method => {
    expect((await requestMedia(await createUser(), method, createPageKey())).status).toBe(403);
  });

  test('refuses a request without a token', async () => {
    expect((await requestMedia(null, 'GET', createPageKey())).status).toBe(401);
  });
});
