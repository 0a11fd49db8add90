import { Timestamp } from 'firebase-admin/firestore';
import { seedBill } from '../../dev/seed/seedBill';
import { sendCommand } from '../../dev/seed/sendCommand';
import { DEFAULT_DAY, DEFAULT_TIME } from '../support/builders';
import { adminFirestore } from '../support/admin';
import { callFunction } from '../support/clients';
import { toTripChanges } from '../support/offlineStore';
import { buildRandomTrip } from '../support/randomTrip';
import { writeTripDocuments } from '../support/writeTripDocuments';
import { openSyncedTrip } from './support/syncedTrip';
import { waitUntil } from './support/waitUntil';

function listDocuments(client, tripId: string) {
  return Object.values(toTripChanges(client.getTripData(tripId))).flat();
}

/** Adds `billCount` bills with their documents, written some time ago. */
async function addEarlierBills(tripId: string, billCount: number) {
  const { tripData } = buildRandomTrip({ seed: 1, billCount });
  const { bills, lines, shares, claims } = toTripChanges(tripData);
  const updatedAt = Timestamp.fromMillis(DEFAULT_TIME);
  const toStored = documents => documents.map(document => ({ ...document, updatedAt }));
  await writeTripDocuments(adminFirestore, tripId, {
    bills: toStored(bills.map(bill => ({ ...bill, language: 'en', currency: 'EUR' }))),
    lines: toStored(lines),
    shares: toStored(shares),
    claims: toStored(claims),
  });
}

test('starts offline with the translations and the rates that it fetched', async () => {
  const { trip, client, getBill } = await openSyncedTrip();
  await seedBill(trip, { total: 10_000, currency: 'CHF', date: DEFAULT_DAY });
  const getRate = () => client.store.getState().rates.ratesById[`CHF_${DEFAULT_DAY}`];
  await waitUntil('both have arrived', () => getRate() && getBill().lines[0].translations.en);

  client.setOnline(false);
  await client.restart();

  expect(getRate().value).toBe('0.9123');
  expect(getBill().lines[0].translations.en).toBe('Coffee');
});

test('fetches the translations again after a change of language', async () => {
  const { client, getBill } = await openSyncedTrip();

  await client.submitCommand({ type: 'updateProfile', changes: { language: 'it' } });
  await waitUntil('the translation has arrived', () => getBill().lines[0].translations.it);

  expect(getBill().lines[0].translations.it).toBe('Caffè');
});

test('drops a bill that was deleted while the phone was offline', async () => {
  const { alex, trip, client, billKey, getBill } = await openSyncedTrip();
  client.setOnline(false);
  await sendCommand(alex, { type: 'deleteBill', ...billKey });

  client.setOnline(true);
  await waitUntil('the deletion has arrived', () => !getBill());

  expect(client.store.getState().syncedTrips[trip.id].documents.billsById).toEqual({});
});

test('rebuilds a damaged cache from the server', async () => {
  const { trip, client, getBill } = await openSyncedTrip();
  await client.kill();
  const billKey = [...client.storage.values.keys()].find(key => key.includes('/bills/'));
  client.storage.values.set(billKey, '{');

  await client.start();
  await client.waitForTrip(trip.id);

  expect(getBill().lines[0].textOriginal).toBe('Kaffee');
});

test('tells a removed member and drops the trip', async () => {
  const { alex, trip, client, memberId } = await openSyncedTrip();

  const action = { type: 'removeMember', memberId } as const;
  await callFunction(alex, 'manageTrip', { tripId: trip.id, action });
  await waitUntil('the removal has arrived', () => !client.getTripData(trip.id));

  const { userData, syncedTrips } = client.store.getState();
  expect(userData.removedTrips).toEqual([{ id: trip.id, name: trip.name }]);
  expect(syncedTrips).toEqual({});
});

test('reopening an unchanged trip of 200 bills reads at most 2% of its documents', async () => {
  const { trip, client } = await openSyncedTrip();
  await client.kill();
  client.storage.values.clear();
  await addEarlierBills(trip.id, 199);
  await client.start();
  await client.waitForTrip(trip.id);
  client.setOnline(false);
  await client.restart();
  const storedTrip = client.store.getState().syncedTrips[trip.id];
  const storedDocuments = new Set(listDocuments(client, trip.id));

  client.setOnline(true);
  await waitUntil('the trip has synced', () => {
    return client.store.getState().syncedTrips[trip.id] !== storedTrip;
  });

  // Each document that a listener delivers replaces the stored object.
  const readDocuments = listDocuments(client, trip.id).filter(item => !storedDocuments.has(item));
  expect(client.getTripData(trip.id).bills).toHaveLength(200);
  expect(readDocuments.length / storedDocuments.size).toBeLessThanOrEqual(0.02);
});
