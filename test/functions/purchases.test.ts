import { randomUUID } from 'node:crypto';
import { applyRefund, reverseRefund } from '../../functions/src/purchases/refunds';
import { listPurchases, readScan, readTrip, readUser, updateUser } from './support/documents';
import { callFunction, getErrorCode } from './support/server';
import {
  addPlaceholder,
  createTrip,
  createUser,
  joinTrip,
  manageTrip,
  scanReceipt,
} from './support/trips';

let tripId, joinCode, alex, mia;

beforeEach(async () => {
  ({ tripId, joinCode, alex, mia } = await createTrip('Mia'));
});

async function createStoreTransaction(user, product, state = 'purchased') {
  const { storeAccountToken } = await readUser(user);
  return { transactionId: randomUUID(), product, storeAccountToken, state };
}

async function verifyTransaction(user, transaction, intendedTripId = tripId) {
  const receipt = {
    store: 'local',
    product: transaction.product,
    token: JSON.stringify(transaction),
  };
  return (await callFunction(user, 'verifyPurchase', { receipt, tripId: intendedTripId })).outcome;
}

async function buyProduct(user, product, intendedTripId = tripId) {
  const transaction = await createStoreTransaction(user, product);
  return { ...transaction, outcome: await verifyTransaction(user, transaction, intendedTripId) };
}

function refundTransaction({ transactionId }) {
  return applyRefund('local', transactionId);
}

async function joinOtherTrip(user) {
  const otherTrip = await createTrip();
  await joinTrip(user, otherTrip.joinCode);
  return otherTrip.tripId;
}

describe('a Trip Pass', () => {
  test('is activated under its buyer’s member id', async () => {
    expect((await buyProduct(mia, 'tripPass')).outcome).toBe('passActivated');
    expect(await readTrip(tripId)).toMatchObject({ passActive: true, passBuyerId: mia.memberId });
    expect(await listPurchases(mia)).toMatchObject([
      { product: 'tripPass', status: 'paid', tripId },
    ]);
  });

  test('covers another member and leaves their counters unchanged', async () => {
    await updateUser(mia, { freeScansLeft: 0, packScansLeft: 2 });
    await buyProduct(alex, 'tripPass');
    expect((await scanReceipt(mia, tripId)).source).toBe('pass');
    expect(await readUser(mia)).toMatchObject({ freeScansLeft: 0, packScansLeft: 2 });
  });

  test.each([null, 'sam'])('covers a late joiner with placeholderId %p', async placeholderId => {
    await addPlaceholder(alex, tripId);
    await buyProduct(alex, 'tripPass');
    const joiner = await joinTrip(await createUser(), joinCode, placeholderId);
    expect((await scanReceipt(joiner, tripId)).source).toBe('pass');
  });

  test('does not cover the buyer’s other trips', async () => {
    await buyProduct(alex, 'tripPass');
    expect((await scanReceipt(alex, await joinOtherTrip(alex))).source).toBe('free');
  });

  test('stays with the trip when its buyer leaves', async () => {
    await buyProduct(mia, 'tripPass');
    await manageTrip(mia, tripId, { type: 'leaveTrip' });
    expect((await scanReceipt(alex, tripId)).source).toBe('pass');
    expect(await getErrorCode(scanReceipt(mia, tripId))).toBe('notMember');
  });

  test('becomes a credit for the second of two concurrent buyers', async () => {
    const buyers = [alex, mia];
    const purchases = await Promise.all(buyers.map(buyer => buyProduct(buyer, 'tripPass')));
    const outcomes = purchases.map(purchase => purchase.outcome);
    expect(outcomes).toEqual(expect.arrayContaining(['passActivated', 'passCredited']));
    expect((await readTrip(tripId)).passBuyerId).toBe(
      buyers[outcomes.indexOf('passActivated')].memberId,
    );
    expect((await readUser(buyers[outcomes.indexOf('passCredited')])).passCreditsLeft).toBe(1);
  });

  test('becomes a credit for a non-member, and the trip gets no pass', async () => {
    expect((await buyProduct(await createUser(), 'tripPass')).outcome).toBe('passCredited');
    expect((await readTrip(tripId)).passActive).toBe(false);
  });
});

describe('a pass credit', () => {
  test('activates a pass on another trip', async () => {
    await buyProduct(mia, 'tripPass', null);
    await callFunction(mia, 'redeemPassCredit', { tripId });
    expect(await readTrip(tripId)).toMatchObject({ passActive: true, passBuyerId: mia.memberId });
    expect((await readUser(mia)).passCreditsLeft).toBe(0);
  });

  test('is kept when the trip has a pass', async () => {
    await buyProduct(alex, 'tripPass');
    await buyProduct(mia, 'tripPass');
    expect(await getErrorCode(callFunction(mia, 'redeemPassCredit', { tripId }))).toBe(
      'passAlreadyActive',
    );
    expect((await readUser(mia)).passCreditsLeft).toBe(1);
  });

  test('is required', async () => {
    expect(await getErrorCode(callFunction(mia, 'redeemPassCredit', { tripId }))).toBe(
      'noPassCredit',
    );
  });
});

describe('a store transaction', () => {
  test('adds ten scans once when it is sent twice at once', async () => {
    const transaction = await createStoreTransaction(mia, 'scans10');
    const outcomes = await Promise.all([
      verifyTransaction(mia, transaction),
      verifyTransaction(mia, transaction),
    ]);
    expect(outcomes.sort()).toEqual(['alreadyRedeemed', 'scansAdded']);
    expect((await readUser(mia)).packScansLeft).toBe(10);
  });

  test('cannot be replayed for another trip', async () => {
    const transaction = await buyProduct(mia, 'tripPass');
    const otherTripId = await joinOtherTrip(mia);
    expect(await verifyTransaction(mia, transaction, otherTripId)).toBe('alreadyRedeemed');
    expect((await readTrip(otherTripId)).passActive).toBe(false);
  });

  test('is refused to another account, and stays valid for its buyer', async () => {
    const transaction = await createStoreTransaction(mia, 'scans10');
    expect(await getErrorCode(verifyTransaction(alex, transaction))).toBe('storeAccountMismatch');
    expect(await verifyTransaction(mia, transaction)).toBe('scansAdded');
  });

  test('grants nothing while it is pending', async () => {
    expect(
      await verifyTransaction(mia, await createStoreTransaction(mia, 'tripPass', 'pending')),
    ).toBe('pending');
    expect((await readTrip(tripId)).passActive).toBe(false);
    expect(await listPurchases(mia)).toMatchObject([{ status: 'pending' }]);
  });

  test('completes for the trip that it was pending for', async () => {
    const transaction = await createStoreTransaction(mia, 'tripPass', 'pending');
    await verifyTransaction(mia, transaction);
    expect(await verifyTransaction(mia, { ...transaction, state: 'purchased' }, null)).toBe(
      'passActivated',
    );
    expect((await readTrip(tripId)).passActive).toBe(true);
  });
});

describe('a refund', () => {
  test('ends the pass and keeps what was read', async () => {
    const transaction = await buyProduct(alex, 'tripPass');
    const { scanId } = await scanReceipt(mia, tripId);
    await refundTransaction(transaction);
    expect(await readTrip(tripId)).toMatchObject({ passActive: false, passBuyerId: null });
    expect(await listPurchases(alex)).toMatchObject([{ status: 'refunded' }]);
    expect((await readScan(scanId)).status).toBe('done');
  });

  test('of a credit leaves the other buyer’s pass', async () => {
    await buyProduct(alex, 'tripPass');
    await refundTransaction(await buyProduct(mia, 'tripPass'));
    expect((await readTrip(tripId)).passActive).toBe(true);
    expect((await readUser(mia)).passCreditsLeft).toBe(0);
  });

  test('of a redeemed credit ends the pass that it activated', async () => {
    const transaction = await buyProduct(mia, 'tripPass', null);
    await callFunction(mia, 'redeemPassCredit', { tripId });
    await refundTransaction(transaction);
    expect((await readTrip(tripId)).passActive).toBe(false);
  });

  test('that is repeated leaves a later pass', async () => {
    const transaction = await buyProduct(alex, 'tripPass');
    await refundTransaction(transaction);
    await buyProduct(mia, 'tripPass');
    await refundTransaction(transaction);
    expect((await readTrip(tripId)).passActive).toBe(true);
  });

  test.each([
    { packIndex: 0, scansBefore: 17, scansAfter: 10 },
    { packIndex: 0, scansBefore: 8, scansAfter: 8 },
    { packIndex: 1, scansBefore: 17, scansAfter: 7 },
    { packIndex: 1, scansBefore: 8, scansAfter: 0 },
  ])(
    'of pack $packIndex of two leaves $scansAfter of $scansBefore scans',
    async ({ packIndex, scansBefore, scansAfter }) => {
      const packs = [await buyProduct(mia, 'scans10'), await buyProduct(mia, 'scans10')];
      await updateUser(mia, { packScansLeft: scansBefore });
      await refundTransaction(packs[packIndex]);
      expect(await readUser(mia)).toMatchObject({ packScansLeft: scansAfter, freeScansLeft: 3 });
    },
  );

  test('before the redemption voids the receipt', async () => {
    const transaction = await createStoreTransaction(mia, 'scans10');
    await refundTransaction(transaction);
    expect(await verifyTransaction(mia, transaction)).toBe('refunded');
    expect((await readUser(mia)).packScansLeft).toBe(0);
  });

  test('ends the pass of a deleted account', async () => {
    const transaction = await buyProduct(mia, 'tripPass');
    await callFunction(mia, 'deleteAccount', {});
    await refundTransaction(transaction);
    expect((await readTrip(tripId)).passActive).toBe(false);
  });
});

describe('a reversed refund', () => {
  test('returns the scans that were taken, once', async () => {
    const transaction = await buyProduct(mia, 'scans10');
    await updateUser(mia, { packScansLeft: 7 });
    await refundTransaction(transaction);
    await reverseRefund('local', transaction.transactionId);
    await reverseRefund('local', transaction.transactionId);
    expect((await readUser(mia)).packScansLeft).toBe(7);
  });

  test('holds when the refund’s notification arrives after it', async () => {
    const transaction = await buyProduct(mia, 'tripPass');
    await reverseRefund('local', transaction.transactionId);
    await refundTransaction(transaction);
    expect((await readTrip(tripId)).passActive).toBe(true);
  });
});
