import { randomUUID } from 'node:crypto';
import { ADJUSTMENT_KINDS } from '../../domain/documents/bill';
import * as limits from '../../domain/limits';
import {
  buildAmountBillFields,
  buildBillFields,
  buildLineFields,
  buildShareFields,
  isAllowed,
  setUpRules,
  writeDocuments,
} from './rulesFixture';

const { MAX_AMOUNT } = limits;
const PAST = new Date('2026-01-01');
const TIP = { kind: 'tip', amount: 100 };

const { clients, seedTrip } = setUpRules();
let tripPath;

beforeAll(async () => {
  tripPath = await seedTrip();
});

function canWrite(documentsByPath, path = tripPath) {
  return isAllowed(writeDocuments(clients.owner, path, documentsByPath));
}

function canCreateBill(overrides) {
  return canWrite({ [`bills/${randomUUID()}`]: buildBillFields(overrides) });
}

function buildPageKeys(count) {
  return Array.from({ length: count }, (_, index) => `${tripPath}/scans/scan-1/page-${index}`);
}

describe('a new bill', () => {
  test.each([
    ['its default fields', {}],
    ['a placeholder as its payer', { payerMemberId: 'sam' }],
    ['each adjustment kind', { adjustments: ADJUSTMENT_KINDS.map(kind => ({ kind, amount: -1 })) }],
    ['a custom split', { kind: 'amount', splitMode: 'custom' }],
  ])('is allowed with %s', async (_name, overrides) => {
    expect(await canCreateBill(overrides)).toBe(true);
  });

  test.each([
    ['a forged creator', { createdBy: 'mia' }],
    ['a forged createdAt', { createdAt: PAST }],
    ['a forged updatedAt', { updatedAt: PAST }],
    ['an extra field', { note: 'x' }],
    ['a missing field', { scanId: undefined }],
    ['a payer who left', { payerMemberId: 'jo' }],
    ['a payer from another trip', { payerMemberId: 'other-member' }],
    ['a picture from another trip', { imageKeys: ['trips/other/scans/scan-1/page-1'] }],
    ['imageKeys that is not a list', { imageKeys: 'key' }],
    ['a numeric image key', { imageKeys: [1] }],
    ['the status closed', { status: 'closed' }],
    ['unclaimedSharedBy set', { unclaimedSharedBy: ['mia'] }],
    ['pinned rates', { pinnedRateDates: { CHF: '2008-01-02' } }],
    ['a later revision', { revision: 2 }],
    ['deleted set', { deleted: true }],
    ['an unknown kind', { kind: 'loan' }],
    ['a splitMode of the other kind', { splitMode: 'equal' }],
    ['a numeric merchant', { merchant: 7 }],
    ['an oversized merchant', { merchant: 'x'.repeat(limits.MAX_MERCHANT_LENGTH + 1) }],
    ['a malformed date', { date: '2026-13-01' }],
    ['a timestamp as its date', { date: PAST }],
    ['a malformed currency', { currency: 'euro' }],
    ['a negative total', { total: -1 }],
    ['a fractional total', { total: 10.5 }],
    ['a string total', { total: '10' }],
    ['an oversized total', { total: MAX_AMOUNT + 1 }],
    ['a chargedAmount of zero', { chargedAmount: 0 }],
    ['a malformed language', { language: 'German' }],
    ['a path as its scanId', { scanId: '../scan' }],
    ['adjustments that is not a list', { adjustments: {} }],
    ['too many adjustments', { adjustments: Array(limits.MAX_ADJUSTMENTS_PER_BILL + 1).fill(TIP) }],
    ['an unknown adjustment kind', { adjustments: [{ ...TIP, kind: 'fee' }] }],
    ['an extra adjustment field', { adjustments: [{ ...TIP, note: 'x' }] }],
  ])('is refused with %s', async (_name, overrides) => {
    expect(await canCreateBill(overrides)).toBe(false);
  });

  test.each([...Array(limits.MAX_ADJUSTMENTS_PER_BILL).keys()])(
    'is refused with a fractional adjustment at index %i',
    async index => {
      const adjustments = [...Array(index).fill(TIP), { ...TIP, amount: 0.5 }];
      expect(await canCreateBill({ adjustments })).toBe(false);
    },
  );

  test('is refused with an oversized image key', async () => {
    expect(await canCreateBill({ imageKeys: [`${tripPath}/scans/s/${'x'.repeat(300)}`] })).toBe(
      false,
    );
  });

  test('cannot overwrite an existing bill', async () => {
    expect(await canWrite({ 'bills/bill-1': buildBillFields() })).toBe(false);
  });

  test('is allowed with 300 lines and every field at its limit', async () => {
    const text = 'x'.repeat(limits.MAX_LINE_TEXT_LENGTH);
    const bill = buildBillFields({
      merchant: 'x'.repeat(limits.MAX_MERCHANT_LENGTH),
      total: MAX_AMOUNT,
      chargedAmount: MAX_AMOUNT,
      adjustments: Array(limits.MAX_ADJUSTMENTS_PER_BILL).fill(TIP),
      language: 'de',
      imageKeys: buildPageKeys(limits.MAX_PAGES_PER_SCAN),
      scanId: 'scan-1',
    });
    const lines = Array.from({ length: limits.MAX_LINES_PER_BILL }, (_, position) => [
      `lines/large-${position}`,
      buildLineFields({
        billId: 'large',
        position,
        textOriginal: text,
        translations: { en: text },
        qty: limits.MAX_QUANTITY,
        amount: -MAX_AMOUNT,
        discount: MAX_AMOUNT,
      }),
    ]);
    expect(await canWrite({ 'bills/large': bill, ...Object.fromEntries(lines) })).toBe(true);
  });
});

describe('a new line', () => {
  function canCreateLine(overrides, bill = buildBillFields()) {
    const billId = randomUUID();
    return canWrite({
      [`bills/${billId}`]: bill,
      [`lines/${billId}`]: buildLineFields({ billId, ...overrides }),
    });
  }

  test('is allowed in the batch that creates its bill', async () => {
    expect(await canCreateLine({})).toBe(true);
  });

  test.each([
    ['an existing bill', { billId: 'bill-1' }],
    ['a missing bill', { billId: 'missing' }],
    ['a forged updatedAt', { updatedAt: PAST }],
    ['an extra field', { unitPrice: 1 }],
    ['deleted set', { deleted: true }],
    ['oversized text', { textOriginal: 'x'.repeat(limits.MAX_LINE_TEXT_LENGTH + 1) }],
    [
      'an oversized translation',
      { translations: { en: 'x'.repeat(limits.MAX_LINE_TEXT_LENGTH + 1) } },
    ],
    ['two translations', { translations: { en: 'Coffee', fr: 'Café' } }],
    ['a malformed translation language', { translations: { English: 'Coffee' } }],
    ['translations as a list', { translations: ['Coffee'] }],
    ['a quantity of zero', { qty: 0 }],
    ['an oversized quantity', { qty: limits.MAX_QUANTITY + 1 }],
    ['a fractional amount', { amount: 4.5 }],
    ['an oversized negative amount', { amount: -MAX_AMOUNT - 1 }],
    ['a negative discount', { discount: -1 }],
    ['a negative position', { position: -1 }],
  ])('is refused with %s', async (_name, overrides) => {
    expect(await canCreateLine(overrides)).toBe(false);
  });

  test('is refused on an amount bill', async () => {
    expect(await canCreateLine({}, buildAmountBillFields())).toBe(false);
  });
});

describe('a new share', () => {
  function canCreateShare(overrides, idSuffix = overrides.memberId ?? 'alex') {
    const billId = randomUUID();
    return canWrite({
      [`bills/${billId}`]: buildAmountBillFields(),
      [`shares/${billId}_${idSuffix}`]: buildShareFields({ billId, ...overrides }),
    });
  }

  test('is allowed for a placeholder', async () => {
    expect(await canCreateShare({ memberId: 'sam' })).toBe(true);
  });

  test.each([
    ['a member who left', { memberId: 'jo' }],
    ['a member of another trip', { memberId: 'other-member' }],
    ['a negative amount', { amount: -1 }],
    ['a forged updatedAt', { updatedAt: PAST }],
    ['an extra field', { weight: 2 }],
  ])('is refused with %s', async (_name, overrides) => {
    expect(await canCreateShare(overrides)).toBe(false);
  });

  test('is refused under the id of another member', async () => {
    expect(await canCreateShare({ memberId: 'mia' }, 'sam')).toBe(false);
  });

  test('is refused on an existing bill', async () => {
    const path = await seedTrip({ bill: { kind: 'amount', splitMode: 'equal' } });
    expect(
      await canWrite({ 'shares/bill-1_mia': buildShareFields({ memberId: 'mia' }) }, path),
    ).toBe(false);
  });

  test('is allowed for 50 members in one batch', async () => {
    const activeMemberIds = [
      'alex',
      ...Array.from({ length: limits.MAX_MEMBERS_PER_TRIP - 1 }, () => randomUUID()),
    ];
    const path = await seedTrip({ trip: { activeMemberIds } });
    const shares = activeMemberIds.map(memberId => [
      `shares/rent_${memberId}`,
      buildShareFields({ billId: 'rent', memberId }),
    ]);
    expect(
      await canWrite(
        { 'bills/rent': buildAmountBillFields(), ...Object.fromEntries(shares) },
        path,
      ),
    ).toBe(true);
  });
});
