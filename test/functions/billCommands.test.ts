import { buildBill, buildClaim, buildLine, DEFAULT_TIME } from '../support/builders';
import { listTripDocuments, readTripDocument, seedTripDocuments } from './support/documents';
import { callFunction, createServer, getErrorCode, mediaStore } from './support/server';
import { createTrip, manageTrip, sendCommand, uploadScan } from './support/trips';

const CLOSE = { type: 'closeBill', unclaimedSharedBy: [] };
const REOPEN = { type: 'reopenBill' };
const DELETE = { type: 'deleteBill' };
const REMOVE_CLAIM = { type: 'removeClaim', lineId: 'line-1', claimId: 'claim-1' };

let trip;

/** Seeds a bill that Mia created and paid, with a claim that she made for Jo. */
function seedBill(overrides = {}) {
  return seedTripDocuments(trip.tripId, {
    bills: [buildBill({ payerMemberId: trip.mia.memberId, ...overrides })],
    lines: [buildLine()],
    claims: [
      buildClaim({ id: 'claim-1', memberId: trip.jo.memberId, byMemberId: trip.mia.memberId }),
    ],
  });
}

function sendBillCommand(user, command, commandId?) {
  return sendCommand(user, { ...command, tripId: trip.tripId, billId: 'bill-1' }, commandId);
}

function readBill() {
  return readTripDocument(trip.tripId, 'bills', 'bill-1');
}

function readClaim() {
  return readTripDocument(trip.tripId, 'claims', 'claim-1');
}

beforeAll(async () => {
  trip = await createTrip('Mia', 'Jo');
});
beforeEach(() => seedBill());

test.each([CLOSE, REOPEN, DELETE])(
  '$type is refused to the trip’s creator on another member’s bill',
  async command => {
    expect(await getErrorCode(sendBillCommand(trip.alex, command))).toBe('notBillManager');
  },
);

describe('closing', () => {
  test('records who shares the unclaimed units', async () => {
    const unclaimedSharedBy = [trip.alex.memberId, trip.jo.memberId];
    await sendBillCommand(trip.mia, { ...CLOSE, unclaimedSharedBy });
    expect(await readBill()).toMatchObject({ status: 'closed', unclaimedSharedBy, revision: 1 });
  });

  test('refuses to share with someone outside the trip', async () => {
    const command = { ...CLOSE, unclaimedSharedBy: ['other-member'] };
    expect(await getErrorCode(sendBillCommand(trip.mia, command))).toBe('memberNotFound');
  });

  test('is undone by reopening', async () => {
    await sendBillCommand(trip.mia, { ...CLOSE, unclaimedSharedBy: [trip.jo.memberId] });
    await sendBillCommand(trip.mia, REOPEN);
    expect(await readBill()).toMatchObject({ status: 'open', unclaimedSharedBy: [] });
  });

  test('is not applied again by a late resend', async () => {
    await sendBillCommand(trip.mia, CLOSE, 'close-1');
    await sendBillCommand(trip.mia, REOPEN);
    await sendBillCommand(trip.mia, CLOSE, 'close-1');
    expect((await readBill()).status).toBe('open');
  });

  test('can be retried under the id of a refused attempt', async () => {
    await seedBill({ deleted: true });
    expect(await getErrorCode(sendBillCommand(trip.mia, CLOSE, 'close-2'))).toBe('billNotFound');
    await seedBill();
    await sendBillCommand(trip.mia, CLOSE, 'close-2');
    expect((await readBill()).status).toBe('closed');
  });

  test('is allowed to the trip’s creator once the bill’s owner has left', async () => {
    const { tripId, alex, mia } = await createTrip('Mia');
    await seedTripDocuments(tripId, { bills: [buildBill({ payerMemberId: mia.memberId })] });
    await manageTrip(mia, tripId, { type: 'leaveTrip' });
    expect(
      await getErrorCode(sendCommand(alex, { ...CLOSE, tripId, billId: 'bill-1' })),
    ).toBeNull();
  });
});

describe('deleting', () => {
  async function seedBillWithPicture() {
    const [{ key }] = (await uploadScan(trip.tripId)).pages;
    await seedBill({ imageKeys: [key] });
    return key;
  }

  test('leaves tombstones of a bill with 300 lines and 600 claims', async () => {
    const { tripId, alex } = await createTrip();
    const lines = Array.from({ length: 300 }, (_, position) =>
      buildLine({ id: `line-${position}`, position }),
    );
    const claims = [...lines, ...lines].map(line => buildClaim({ lineId: line.id }));
    await seedTripDocuments(tripId, {
      bills: [buildBill({ payerMemberId: alex.memberId })],
      lines,
      claims,
    });

    await sendCommand(alex, { ...DELETE, tripId, billId: 'bill-1' });

    const documents = await Promise.all(
      ['bills', 'lines', 'claims'].map(name => listTripDocuments(tripId, name)),
    );
    const tombstones = documents
      .flat()
      .filter(({ deleted, updatedAt }) => deleted && updatedAt > DEFAULT_TIME + 1000);
    expect(tombstones).toHaveLength(901);
  });

  test('succeeds on a bill that is already deleted', async () => {
    await sendBillCommand(trip.mia, DELETE);
    expect(await getErrorCode(sendBillCommand(trip.mia, DELETE))).toBeNull();
  });

  test('deletes the bill’s pictures', async () => {
    const key = await seedBillWithPicture();
    await sendBillCommand(trip.mia, DELETE);
    expect(await mediaStore.get(key)).toBeNull();
  });

  test('keeps a picture that another bill shows', async () => {
    const key = await seedBillWithPicture();
    await seedTripDocuments(trip.tripId, {
      bills: [buildBill({ id: 'bill-2', imageKeys: [key] })],
    });
    await sendBillCommand(trip.mia, DELETE);
    expect(await mediaStore.get(key)).not.toBeNull();
  });

  test('deletes the pictures on a resend after the store failed', async () => {
    const key = await seedBillWithPicture();
    const server = createServer({
      mediaStore: { delete: () => Promise.reject(new Error('store is down')) },
    });
    const request = {
      commandId: 'delete-1',
      command: { ...DELETE, tripId: trip.tripId, billId: 'bill-1' },
    };
    await expect(server.callFunction(trip.mia, 'applyCommand', request)).rejects.toMatchObject({
      code: 'unknown',
    });
    await callFunction(trip.mia, 'applyCommand', request);
    expect(await mediaStore.get(key)).toBeNull();
  });
});

describe('removeClaim', () => {
  test('lets a member remove a claim made for them', async () => {
    await sendBillCommand(trip.jo, REMOVE_CLAIM);
    const claim = await readClaim();
    expect(claim).toMatchObject({ removedAt: claim.updatedAt, deleted: false });
  });

  test('keeps the time of the first removal', async () => {
    await sendBillCommand(trip.jo, REMOVE_CLAIM);
    const claim = await readClaim();
    await sendBillCommand(trip.mia, REMOVE_CLAIM);
    expect(await readClaim()).toEqual(claim);
  });

  test('is refused to an unrelated member', async () => {
    expect(await getErrorCode(sendBillCommand(trip.alex, REMOVE_CLAIM))).toBe('permissionDenied');
  });

  test('is refused on a closed bill', async () => {
    await sendBillCommand(trip.mia, CLOSE);
    expect(await getErrorCode(sendBillCommand(trip.jo, REMOVE_CLAIM))).toBe('billClosed');
  });
});
