import { randomUUID } from 'node:crypto';
import { formatPageKey } from '../../../domain/media';
import { buildBill, buildShare } from '../../support/builders';
import { readTrip, seedTripDocuments } from './documents';
import { callFunction, mediaStore } from './server';

export function createIdentity(email = `${randomUUID()}@example.com`) {
  return { userId: randomUUID(), email };
}

export async function createUser(displayName = 'Kim', identity = createIdentity()) {
  await callFunction(identity, 'createProfile', { displayName, language: 'en' });
  return identity;
}

/** Returns `user` with their `memberId`. */
export async function joinTrip(user, joinCode, placeholderId = null) {
  const { tripId } = await callFunction(user, 'joinTrip', { joinCode, placeholderId });
  return { ...user, memberId: (await readTrip(tripId)).memberIdsByUserId[user.userId] };
}

/** Creates a EUR trip for Alex. Each of `otherNames` joins, and is returned under its name in lower case. */
export async function createTrip(...otherNames) {
  const tripId = randomUUID();
  const alex = await createUser('Alex');
  await callFunction(alex, 'createTrip', { tripId, name: 'Swiss Alps', homeCurrency: 'EUR' });
  const { joinCode, activeMemberIds } = await readTrip(tripId);
  const trip = { tripId, joinCode, alex: { ...alex, memberId: activeMemberIds[0] } };
  for (const name of otherNames) {
    trip[name.toLowerCase()] = await joinTrip(await createUser(name), joinCode);
  }
  return trip;
}

export function sendCommand(user, command, commandId = randomUUID()) {
  return callFunction(user, 'applyCommand', { commandId, command });
}

export function manageTrip(user, tripId, action) {
  return callFunction(user, 'manageTrip', { tripId, action });
}

/** Adds the placeholder Sam, whose member id is "sam". */
export function addPlaceholder(user, tripId) {
  return sendCommand(user, { type: 'addPlaceholder', tripId, memberId: 'sam', name: 'Sam' });
}

/** Seeds "bill-1": 10.00 that `payerMemberId` paid for `debtorId`. */
export function seedDebt(tripId, debtorId, payerMemberId, billOverrides = {}) {
  return seedTripDocuments(tripId, {
    bills: [buildBill({ kind: 'amount', splitMode: 'custom', payerMemberId, ...billOverrides })],
    shares: [buildShare({ memberId: debtorId })],
  });
}

export function buildPayment(tripId, fromMemberId, toMemberId, amount = 1000) {
  const transfer = { fromMemberId, toMemberId, amount };
  return { type: 'recordPayment', tripId, transfer, priorPaymentCount: 0, rateDatesByBillId: {} };
}

/** Stores one page and returns the `readReceipt` request for it. */
export async function uploadScan(tripId) {
  const scanId = randomUUID();
  const key = formatPageKey({ tripId, scanId, pageId: 'page-1' });
  await mediaStore.put(key, Buffer.from('stored page'), 'image/jpeg');
  return { scanId, tripId, targetLanguage: 'en', pages: [{ key }] };
}

export async function scanReceipt(user, tripId) {
  const request = await uploadScan(tripId);
  return { scanId: request.scanId, ...(await callFunction(user, 'readReceipt', request)) };
}
