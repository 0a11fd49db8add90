import { buildFormContext, CONTENT_OPTIONS } from '../../test/support/billForms';
import { buildBillData, buildEqualBillData } from '../../test/support/builders';
import {
  changeAmountBillCurrency,
  computeAmountSplit,
  computeRemainderShares,
  createAmountBillValues,
  toAmountBillContent,
} from './amountBillForm';

const MEMBER_IDS = ['alex', 'mia', 'sam'];
const context = buildFormContext({ activeMemberIds: MEMBER_IDS });

function buildValues(overrides = {}) {
  return { ...createAmountBillValues({}, context), totalText: '10', ...overrides };
}

const buildCustomValues = shareTexts => buildValues({ splitMode: 'custom', shareTexts });
const listAmounts = shares => shares.map(share => share.amount);

describe('an equal split', () => {
  test('gives the payer the rounding', () => {
    const { shares } = computeAmountSplit(buildValues({ payerMemberId: 'mia' }), MEMBER_IDS);
    expect(listAmounts(shares)).toEqual([333, 334, 333]);
  });

  test('omits a participant who has left since the form was opened', () => {
    const { shares } = computeAmountSplit(buildValues(), ['alex', 'mia']);
    expect(listAmounts(shares)).toEqual([500, 500]);
  });

  test('of a saved bill does not take in a late joiner', () => {
    const billData = buildEqualBillData({ total: 1000 }, ['alex', 'mia']);
    const { shares } = computeAmountSplit(
      createAmountBillValues({ billData }, context),
      MEMBER_IDS,
    );
    expect(listAmounts(shares)).toEqual([500, 500]);
  });

  test.each([
    ['noTotal', { totalText: '' }],
    ['noTotal', { totalText: '1,500' }],
    ['noParticipants', { participantIds: [] }],
  ])('has the status %s for %j', (expected, overrides) => {
    expect(computeAmountSplit(buildValues(overrides), MEMBER_IDS).status).toBe(expected);
  });
});

describe('a custom split', () => {
  test.each([
    [{ alex: '4', mia: '6,00' }, 'exact', 0],
    [{ alex: '4', mia: '5.99' }, 'underTotal', 1],
    [{ alex: '4', mia: '6.01' }, 'overTotal', -1],
    [{ alex: '10', mia: 'x' }, 'invalidShare', 0],
  ])('of %j is %s', (shareTexts, status, unassignedAmount) => {
    const split = computeAmountSplit(buildCustomValues(shareTexts), MEMBER_IDS);
    expect(split).toMatchObject({ status, unassignedAmount });
  });

  test('is unchanged by opening and saving it', () => {
    const shares = [
      { memberId: 'alex', amount: 250 },
      { memberId: 'sam', amount: 750 },
    ];
    const billData = buildBillData({ bill: { kind: 'amount', splitMode: 'custom' }, shares });
    const values = createAmountBillValues({ billData }, context);
    const split = computeAmountSplit(values, MEMBER_IDS);
    expect(billData).toMatchObject(toAmountBillContent(values, split, CONTENT_OPTIONS));
  });

  test('divides its remainder exactly among the blank shares', () => {
    expect(computeRemainderShares(buildCustomValues({ alex: '2.99' }), MEMBER_IDS)).toEqual([
      { memberId: 'mia', amount: 350 },
      { memberId: 'sam', amount: 351 },
    ]);
  });

  test('keeps its figures in another currency', () => {
    const values = { ...buildCustomValues({ mia: '1,500' }), currency: 'JPY', totalText: '1,500' };
    const changedValues = changeAmountBillCurrency(values, 'EUR', context.formatter);
    expect(computeAmountSplit(changedValues, MEMBER_IDS)).toMatchObject({
      status: 'exact',
      total: 150000,
    });
  });
});
