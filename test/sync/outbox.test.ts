import { signOut } from 'firebase/auth';
import { sendCommand } from '../../dev/seed/sendCommand';
import { retryCommand } from '../../src/store/outbox/outboxThunks';
import { callFunction } from '../support/clients';
import {
  buildClaimCommand,
  buildCreateBillCommand,
  buildRenameBillCommand,
} from '../support/commands';
import { fetchServerDocuments } from './support/serverTrip';
import { openSyncedTrip } from './support/syncedTrip';
import { waitUntil } from './support/waitUntil';

async function reconnect(client) {
  client.setOnline(true);
  await client.waitForOutbox();
}

function listRejectionCodes(client) {
  return client.getOutbox().map(entry => entry.error.code);
}

async function rejectClaimOnClosedBill() {
  const context = await openSyncedTrip();
  const { alex, client, billKey, lineKey, memberId } = context;
  client.setOnline(false);
  await client.submitCommand(buildClaimCommand(lineKey, memberId));
  await sendCommand(alex, { type: 'closeBill', ...billKey, unclaimedSharedBy: [] });
  await reconnect(client);
  return context;
}

test('replays a bill, its claim and its closing in order after the app was killed', async () => {
  const { trip, client, memberId } = await openSyncedTrip();
  const creation = buildCreateBillCommand(trip.id, memberId);
  const billKey = { tripId: trip.id, billId: creation.billId };
  const lineKey = { ...billKey, lineId: creation.content.lines[0].id };
  client.setOnline(false);
  await client.submitCommand(creation);
  await client.submitCommand(buildClaimCommand(lineKey, memberId));
  await client.submitCommand({ type: 'closeBill', ...billKey, unclaimedSharedBy: [] });

  await client.restart();
  await reconnect(client);

  const { bills, claims } = await fetchServerDocuments(trip.id);
  expect(bills.find(({ id }) => id === creation.billId).status).toBe('closed');
  expect(claims).toHaveLength(1);
  expect(client.getOutbox()).toEqual([]);
});

test('counts a claim whose reply was lost as sent', async () => {
  const { trip, client, lineKey, memberId } = await openSyncedTrip();
  await client.submitCommand(buildClaimCommand(lineKey, memberId));
  await client.waitForOutbox();
  client.dropReplies();
  await client.submitCommand(buildClaimCommand(lineKey, memberId));
  await waitUntil('the claim is stored', async () => {
    return (await fetchServerDocuments(trip.id)).claims.length === 2;
  });

  await client.restart();
  await client.waitForOutbox();

  expect(client.getOutbox()).toEqual([]);
  expect((await fetchServerDocuments(trip.id)).claims).toHaveLength(2);
});

test('keeps a claim that arrives after the closing, with that reason', async () => {
  const { client, getBill } = await rejectClaimOnClosedBill();

  expect(listRejectionCodes(client)).toEqual(['billClosed']);
  expect(getBill().claims).toEqual([]);
});

test('sends the commands that follow a rejected one', async () => {
  const { trip, client, memberId } = await rejectClaimOnClosedBill();

  await client.submitCommand(buildCreateBillCommand(trip.id, memberId));
  await client.waitForOutbox();

  expect((await fetchServerDocuments(trip.id)).bills).toHaveLength(2);
});

test('sends a rejected command again on Retry', async () => {
  const { alex, trip, client, billKey } = await rejectClaimOnClosedBill();
  await sendCommand(alex, { type: 'reopenBill', ...billKey });

  client.store.dispatch(retryCommand(client.getOutbox()[0].id));
  await client.waitForOutbox();

  expect((await fetchServerDocuments(trip.id)).claims).toHaveLength(1);
});

test("two offline edits do not overwrite another member's edit", async () => {
  const { alex, trip, client, getBill } = await openSyncedTrip();
  client.setOnline(false);
  await sendCommand(alex, buildRenameBillCommand(trip.id, getBill(), 'By Alex'));
  await client.submitCommand(buildRenameBillCommand(trip.id, getBill(), 'First by Mia'));
  await client.submitCommand(buildRenameBillCommand(trip.id, getBill(), 'Second by Mia'));

  await reconnect(client);

  expect(listRejectionCodes(client)).toEqual(['revisionConflict', 'revisionConflict']);
  expect((await fetchServerDocuments(trip.id)).bills[0].merchant).toBe('By Alex');
});

test('rejects the claim of a member who was removed while offline', async () => {
  const { alex, trip, client, lineKey, memberId } = await openSyncedTrip();
  client.setOnline(false);
  await client.submitCommand(buildClaimCommand(lineKey, memberId));
  const action = { type: 'removeMember', memberId } as const;
  await callFunction(alex, 'manageTrip', { tripId: trip.id, action });

  await reconnect(client);

  expect(listRejectionCodes(client)).toEqual(['notMember']);
});

test('sends the commands of an expired session after the next sign-in', async () => {
  const { trip, client, lineKey, memberId } = await openSyncedTrip();
  client.setOnline(false);
  await client.submitCommand(buildClaimCommand(lineKey, memberId));
  await signOut(client.firebase.auth);
  await waitUntil('the session is closed', () => !client.store.getState().session.account);

  await client.restart();
  await reconnect(client);

  expect((await fetchServerDocuments(trip.id)).claims).toHaveLength(1);
});
