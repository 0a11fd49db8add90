import { buildBill, buildClaims, buildLine, DEFAULT_TIME } from '../support/builders';
import { listTripDocuments, readTripDocument, seedTripDocuments } from './support/documents';
import { getErrorCode } from './support/server';
import { createTrip, manageTrip, seedDebt, sendCommand } from './support/trips';

const PINNED_RATE_DATES = { CHF: '2026-02-09' };
const COFFEE = buildLine({ id: 'coffee', textOriginal: 'Kaffee', qty: 3, amount: 900 });
const CAKE = buildLine({ id: 'cake', textOriginal: 'Kuchen', position: 1 });

let trip;
let bill;
let claims;

beforeAll(async () => {
  trip = await createTrip('Mia', 'Jo');
  await manageTrip(trip.jo, trip.tripId, { type: 'leaveTrip' });
  bill = buildBill({
    payerMemberId: trip.alex.memberId,
    currency: 'CHF',
    pinnedRateDates: PINNED_RATE_DATES,
  });
  claims = buildClaims([trip.alex.memberId, trip.mia.memberId, trip.mia.memberId], {
    lineId: 'coffee',
  });
});

beforeEach(() =>
  seedTripDocuments(trip.tripId, {
    bills: [bill],
    lines: [
      { ...COFFEE, translations: { en: 'Coffee', fr: 'Café' } },
      CAKE,
      buildLine({ id: 'foreign', billId: 'bill-2' }),
    ],
    claims,
  }),
);

function buildEdit({
  billChanges = {},
  lines = [COFFEE, CAKE],
  shares = [],
  baseRevision = 1,
} = {}) {
  const content = { bill: { ...bill, ...billChanges }, lines, shares };
  return { type: 'editBill', tripId: trip.tripId, billId: bill.id, baseRevision, content };
}

function editBill(edit) {
  return sendCommand(trip.alex, buildEdit(edit));
}

function readBill() {
  return readTripDocument(trip.tripId, 'bills', bill.id);
}

function readLine(lineId) {
  return readTripDocument(trip.tripId, 'lines', lineId);
}

async function listDeletedClaimIds() {
  const storedClaims = await listTripDocuments(trip.tripId, 'claims');
  return storedClaims.filter(claim => claim.deleted).map(claim => claim.id);
}

test('saves the bill as its next revision', async () => {
  await editBill({ billChanges: { merchant: 'Hütte' } });
  expect(await readBill()).toMatchObject({
    merchant: 'Hütte',
    revision: 2,
    createdAt: bill.createdAt,
    pinnedRateDates: PINNED_RATE_DATES,
  });
});

test('applies a resent edit once', async () => {
  await sendCommand(trip.alex, buildEdit(), 'edit-1');
  await sendCommand(trip.alex, buildEdit(), 'edit-1');
  expect((await readBill()).revision).toBe(2);
});

test('refuses an edit of an older revision', async () => {
  await editBill({});
  expect(await getErrorCode(editBill({ baseRevision: 1 }))).toBe('revisionConflict');
});

test('refuses a member who neither created nor paid the bill', async () => {
  expect(await getErrorCode(sendCommand(trip.mia, buildEdit()))).toBe('notBillManager');
});

test.each([{ date: '2026-02-11' }, { currency: 'USD' }])(
  'frees the pinned rate on the change %j',
  async billChanges => {
    await editBill({ billChanges });
    expect((await readBill()).pinnedRateDates).toBeNull();
  },
);

test('writes only the lines that changed', async () => {
  await editBill({ lines: [COFFEE, { ...CAKE, amount: 650 }] });
  expect((await readLine('coffee')).updatedAt).toBe(DEFAULT_TIME);
  expect((await readLine('cake')).updatedAt).toBeGreaterThan(DEFAULT_TIME);
});

test('adds a line', async () => {
  await editBill({ lines: [COFFEE, CAKE, buildLine({ id: 'tea', position: 2 })] });
  expect(await readLine('tea')).toMatchObject({ billId: bill.id, position: 2, deleted: false });
});

describe('translations', () => {
  test('keep the other languages beside a correction', async () => {
    await editBill({ lines: [{ ...COFFEE, translations: { en: 'Filter coffee' } }, CAKE] });
    expect((await readLine('coffee')).translations).toEqual({ en: 'Filter coffee', fr: 'Café' });
  });

  test('are dropped when the original text changes', async () => {
    await editBill({
      lines: [{ ...COFFEE, textOriginal: 'Tee', translations: { en: 'Tea' } }, CAKE],
    });
    expect((await readLine('coffee')).translations).toEqual({ en: 'Tea' });
  });
});

describe('claims', () => {
  test('stay when the price changes', async () => {
    await editBill({ lines: [{ ...COFFEE, amount: 1200 }, CAKE] });
    expect(await listDeletedClaimIds()).toEqual([]);
  });

  test('lose the newest when the quantity is lowered', async () => {
    await editBill({ lines: [{ ...COFFEE, qty: 2 }, CAKE] });
    expect(await listDeletedClaimIds()).toEqual([claims[2].id]);
  });

  test('are deleted with their line', async () => {
    await editBill({ lines: [CAKE] });
    expect((await readLine('coffee')).deleted).toBe(true);
    expect(await listDeletedClaimIds()).toHaveLength(3);
  });
});

describe('an amount bill', () => {
  function editShares(shares) {
    return editBill({ billChanges: { kind: 'amount', splitMode: 'custom' }, lines: [], shares });
  }

  function readShare(memberId) {
    return readTripDocument(trip.tripId, 'shares', `${bill.id}_${memberId}`);
  }

  test('replaces a participant', async () => {
    await seedDebt(trip.tripId, trip.mia.memberId, trip.alex.memberId);
    await editShares([{ memberId: trip.alex.memberId, amount: 1000 }]);
    expect(await readShare(trip.mia.memberId)).toMatchObject({ deleted: true });
    expect(await readShare(trip.alex.memberId)).toMatchObject({ deleted: false, amount: 1000 });
  });

  test('may keep a participant who left', async () => {
    await seedDebt(trip.tripId, trip.jo.memberId, trip.alex.memberId);
    await editShares([{ memberId: trip.jo.memberId, amount: 800 }]);
    expect(await readShare(trip.jo.memberId)).toMatchObject({ amount: 800 });
  });

  test('refuses a participant who is not in the trip', async () => {
    expect(await getErrorCode(editShares([{ memberId: 'other-member', amount: 1000 }]))).toBe(
      'memberNotFound',
    );
  });
});

test.each([
  ['the line of another bill', { lines: [buildLine({ id: 'foreign' })] }],
  ['a repeated line', { lines: [CAKE, CAKE] }],
  [
    'two translations of a line',
    { lines: [{ ...CAKE, translations: { en: 'Cake', fr: 'Gâteau' } }] },
  ],
  [
    'a picture of another trip',
    { billChanges: { imageKeys: ['trips/other/scans/scan-1/page-1'] } },
  ],
  ['lines on an amount bill', { billChanges: { kind: 'amount', splitMode: 'equal' } }],
])('refuses %s', async (_name, edit) => {
  expect(await getErrorCode(editBill(edit))).toBe('invalidRequest');
});
