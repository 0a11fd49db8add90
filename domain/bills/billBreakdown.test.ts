import { assertForSeeds } from '../../test/support/assertProperty';
import {
  buildBillData,
  buildClaim,
  buildClaims,
  buildEqualBillData,
} from '../../test/support/builders';
import { buildRandomTrip, createRandom } from '../../test/support/randomTrip';
import { findClaimIdsToDeleteOnEdit } from '../claims/editClaims';
import { getSplitGroupId } from '../claims/splitGroupId';
import { sumAmounts, sumBy } from '../money/arithmetic';
import { getBillBreakdown } from './billBreakdown';
import { getMemberTotal } from './billTotals';
import { getSplitCost } from './lineBreakdown';
import { listNotPickedBills } from './notPicked';

function listCosts(billData) {
  return [...getBillBreakdown(billData).costsByMemberId.values()];
}

function getTotals(billData) {
  return Object.fromEntries(listCosts(billData).map(cost => [cost.memberId, cost.total]));
}

describe.each([
  ['an equal split', buildEqualBillData],
  [
    'a shared line',
    (bill, memberIds) =>
      buildBillData({ bill, lines: [{ amount: bill.total }], claims: buildClaims(memberIds) }),
  ],
])('rounding in %s', (_, buildSharedBill) => {
  test.each([
    [1000, 'EUR', { mia: 333, sam: 333, alex: 334 }],
    [1000, 'JPY', { mia: 333, sam: 333, alex: 334 }],
    [10000, 'EUR', { a: 1667, b: 1667, c: 1667, d: 1667, e: 1667, alex: 1665 }],
  ])('%d %s gives %j', (total, currency, expected) => {
    expect(getTotals(buildSharedBill({ total, currency }, Object.keys(expected)))).toEqual(
      expected,
    );
  });

  test('20.00 among three who did not pay leaves the payer −0.01 of rounding', () => {
    expect(listCosts(buildSharedBill({ total: 2000 }, ['mia', 'sam', 'jo']))).toMatchObject([
      { total: 667 },
      { total: 667 },
      { total: 667 },
      { memberId: 'alex', subtotal: 0, rounding: -1, total: -1 },
    ]);
  });
});

describe('lines', () => {
  test.each([
    [['mia', 'mia', 'mia'], { mia: 1000 }],
    [['mia', 'mia', 'sam'], { mia: 667, sam: 333 }],
  ])('"3 for 10.00" claimed by %j costs %j', (memberIds, expected) => {
    const billData = buildBillData({
      lines: [{ qty: 3, amount: 1000 }],
      claims: buildClaims(memberIds),
    });
    expect(getTotals(billData)).toEqual(expected);
  });

  test("a line's discount goes to its claimers", () => {
    const billData = buildBillData({
      lines: [{ amount: 1000, discount: 300 }, { amount: 1000 }],
      claims: [{ memberId: 'mia' }, { memberId: 'sam', lineId: 'line-2' }],
    });
    expect(getTotals(billData)).toEqual({ mia: 700, sam: 1000 });
  });
});

describe('two members splitting one of three coffees at 3.00', () => {
  const billData = buildBillData({
    lines: [{ qty: 3, amount: 900 }],
    claims: buildClaims(['mia', 'sam'], { splitGroupId: getSplitGroupId('unit', 'line-1', 1) }),
  });

  test('are charged 1.50 each', () => {
    expect(getTotals(billData)).toEqual({ mia: 150, sam: 150 });
  });

  test('see 1.50 on the split', () => {
    const [{ line, lineClaims }] = getBillBreakdown(billData).lines;
    expect(getSplitCost(line, lineClaims.splitGroups[0])).toBe(150);
  });

  test('leave two units not picked', () => {
    expect(listNotPickedBills([billData])).toMatchObject([{ unitCount: 2, amount: 600 }]);
  });

  test('make a third of the progress', () => {
    expect(getBillBreakdown(billData).progress).toBeCloseTo(1 / 3);
  });
});

describe('adjustments', () => {
  function buildAdjustedBill(kind, amount, lineAmounts) {
    return buildBillData({
      bill: { adjustments: [{ kind, amount }] },
      lines: lineAmounts.map(lineAmount => ({ amount: lineAmount })),
      claims: [{ memberId: 'mia' }, { memberId: 'sam', lineId: 'line-2' }],
    });
  }

  test.each([
    ['tax', 909, [8591, 500], [859, 50]],
    ['discount', -400, [3000, 1000], [-300, -100]],
    ['tip', 100, [1000, -999], [100, 0]],
    ['tip', 100, [1000, -1000], [100, 0]],
  ])('%s of %d over lines of %j is spread as %j', (kind, amount, lineAmounts, expected) => {
    const costs = listCosts(buildAdjustedBill(kind, amount, lineAmounts));
    expect(costs.map(cost => cost.adjustments)).toEqual(
      expected.map(part => [{ kind, amount: part }]),
    );
  });

  test('unclaimed units carry their part', () => {
    const billData = buildAdjustedBill('tip', 1000, [3000, 3000, 4000]);
    expect(getBillBreakdown(billData).unclaimedAmount).toBe(4400);
  });

  test('stay with the payer when no line has a positive value', () => {
    expect(getBillBreakdown(buildAdjustedBill('service', 500, [0, -100])).unassignedAmount).toBe(
      500,
    );
  });
});

describe('a closed bill with unclaimed units', () => {
  function buildClosedBill(bill) {
    return buildBillData({
      bill: { status: 'closed', ...bill },
      lines: [{ qty: 2, amount: 2000 }],
      claims: [{ memberId: 'mia' }],
    });
  }

  test('leaves them with the payer', () => {
    expect(getBillBreakdown(buildClosedBill({})).unclaimedAmount).toBe(1000);
  });

  test('is not listed as not picked', () => {
    expect(listNotPickedBills([buildClosedBill({})])).toEqual([]);
  });

  test('shares them equally among unclaimedSharedBy', () => {
    const billData = buildClosedBill({ unclaimedSharedBy: ['alex', 'mia', 'sam'] });
    expect(getTotals(billData)).toEqual({ alex: 334, mia: 1333, sam: 333 });
  });

  test('stops sharing them when it is reopened', () => {
    const billData = buildClosedBill({ status: 'open', unclaimedSharedBy: ['sam'] });
    expect(getTotals(billData)).toEqual({ mia: 1000 });
  });
});

describe('inconsistent documents', () => {
  test.each([
    ['lines that are short', { bill: { total: 5000 }, lines: [{ amount: 4800 }] }, 200],
    ['shares that are short', { bill: { splitMode: 'custom' }, shares: [{ amount: 900 }] }, 100],
    ['shares in excess', { bill: { splitMode: 'custom' }, shares: [{ amount: 1001 }] }, -1],
    ['no participants', { bill: { splitMode: 'equal' } }, 1000],
  ])('%s mark the bill and leave the difference with the payer', (_, options, unassignedAmount) => {
    expect(getBillBreakdown(buildBillData(options))).toMatchObject({
      unassignedAmount,
      totalCheck: { hasMismatch: true },
    });
  });

  test('a claim on an unknown line costs nothing', () => {
    expect(getTotals(buildBillData({ lines: [{}], claims: [{ lineId: 'unknown' }] }))).toEqual({});
  });
});

describe('memoization', () => {
  const billData = buildBillData({ lines: [{}, {}], claims: buildClaims(['mia', 'sam']) });

  test('returns the same breakdown for the same BillData', () => {
    expect(getBillBreakdown(billData)).toBe(getBillBreakdown(billData));
  });

  test('replaces only the line that got a claim', () => {
    const before = getBillBreakdown(billData);
    const claims = [...billData.claims, buildClaim({ lineId: 'line-2' })].reverse();
    const after = getBillBreakdown({ ...billData, claims });
    expect(after.lines.map((line, index) => line === before.lines[index])).toEqual([true, false]);
  });
});

describe('random bills, before and after a random edit', () => {
  function buildRandomBills(seed) {
    const random = createRandom(seed);
    return buildRandomTrip({ seed, billCount: 4 }).tripData.bills.flatMap(billData => {
      const lines = billData.lines
        .filter(() => random.nextBoolean(0.9))
        .map(line => ({ ...line, qty: random.nextInteger(1, 4) }));
      const deletedIds = findClaimIdsToDeleteOnEdit(billData, lines);
      const claims = billData.claims.filter(claim => !deletedIds.includes(claim.id));
      return [billData, { ...billData, lines, claims }];
    });
  }

  function assertForBills(check) {
    assertForSeeds(seed => buildRandomBills(seed).forEach(check), 50);
  }

  test('costs plus the rest equal the total', () => {
    assertForBills(billData => {
      const { unclaimedAmount, unassignedAmount } = getBillBreakdown(billData);
      const costSum = sumBy(listCosts(billData), cost => cost.total);
      expect(costSum + unclaimedAmount + unassignedAmount).toBe(billData.bill.total);
    });
  });

  test("a member's components add up to their total", () => {
    assertForBills(billData => {
      const costs = listCosts(billData);
      const sums = costs.map(
        cost => cost.subtotal + sumAmounts(cost.adjustments) + cost.unclaimedShare + cost.rounding,
      );
      expect(sums).toEqual(costs.map(cost => cost.total));
    });
  });

  test('getMemberTotal agrees with the breakdown', () => {
    assertForBills(billData => {
      const costs = listCosts(billData);
      expect(costs.map(cost => getMemberTotal(billData, cost.memberId))).toEqual(
        costs.map(cost => cost.total),
      );
    });
  });

  test('rounding is at most one minor unit for each rounded amount', () => {
    assertForBills(billData => {
      const costs = listCosts(billData);
      const roundedCount =
        billData.lines.length +
        sumBy(costs, cost => cost.lineCosts.length + cost.adjustments.length + 1);
      expect(Math.abs(sumBy(costs, cost => cost.rounding))).toBeLessThanOrEqual(roundedCount);
    });
  });

  test('the order in which documents arrive changes nothing', () => {
    assertForBills(billData => {
      const reordered = {
        bill: billData.bill,
        // Copies of the lines bypass the memo.
        lines: billData.lines.map(line => ({ ...line })),
        claims: [...billData.claims].reverse(),
        shares: [...billData.shares].reverse(),
      };
      expect(getTotals(reordered)).toEqual(getTotals(billData));
    });
  });
});
