import { assertForSeeds } from '../../test/support/assertProperty';
import { buildEqualBillData, buildSettlement } from '../../test/support/builders';
import { buildRandomTrip, createRandom } from '../../test/support/randomTrip';
import {
  buildDebtBill,
  computeDefaultBalances,
  formatTransfer,
} from '../../test/support/tripBalances';
import { sumAmounts, sumBy } from '../money/arithmetic';
import { createRateTable } from '../rates/rateTable';
import { computeBalances } from './balances';
import { computeDirectDebts } from './directDebts';
import { computeSimplifiedTransfers } from './simplifiedTransfers';

function formatViews(tripBalances) {
  return {
    direct: computeDirectDebts(tripBalances).map(formatTransfer),
    simplified: computeSimplifiedTransfers(tripBalances).map(formatTransfer),
  };
}

function toPayment({ fromMemberId, toMemberId, amount }) {
  return buildSettlement({ fromMemberId, toMemberId, amount });
}

test('two members who owe 5.00 each make exactly two transfers', () => {
  const bills = [buildEqualBillData({ total: 1000 }, ['mia', 'sam'])];
  expect(formatViews(computeDefaultBalances({ bills })).simplified).toEqual([
    'mia → alex 500',
    'sam → alex 500',
  ]);
});

test("Direct nets a pair's bills and payments", () => {
  const bills = [buildDebtBill('alex', 'mia', 300), buildDebtBill('mia', 'alex', 1000)];
  const settlements = [buildSettlement({ amount: 200 })];
  expect(computeDirectDebts(computeDefaultBalances({ bills, settlements }))).toMatchObject([
    {
      fromMemberId: 'mia',
      amount: 500,
      entries: [
        { amount: -300, cause: { type: 'bill' } },
        { amount: 1000, cause: { type: 'bill' } },
        { amount: -200, cause: { type: 'payment' } },
      ],
    },
  ]);
});

describe('sam owes mia 10.00 and mia owes alex 10.00', () => {
  const bills = [buildDebtBill('sam', 'mia', 1000), buildDebtBill('mia', 'alex', 1000)];

  test('sam paying alex 10.00 clears both views', () => {
    const settlements = [buildSettlement({ fromMemberId: 'sam', amount: 1000 })];
    expect(formatViews(computeDefaultBalances({ bills, settlements }))).toEqual({
      direct: [],
      simplified: [],
    });
  });

  describe('sam paying alex 4.00', () => {
    const settlements = [buildSettlement({ fromMemberId: 'sam', amount: 400 })];
    const tripBalances = computeDefaultBalances({ bills, settlements });

    test('leaves 6.00 on each debt', () => {
      expect(formatViews(tripBalances)).toEqual({
        direct: ['mia → alex 600', 'sam → mia 600'],
        simplified: ['sam → alex 600'],
      });
    });

    test('is named on both debts', () => {
      const entry = { amount: -400, cause: { type: 'circle', payments: settlements } };
      expect(computeDirectDebts(tripBalances).map(debt => debt.entries[1])).toMatchObject([
        entry,
        entry,
      ]);
    });
  });

  test('a bill that closes the circle is cancelled and names its members', () => {
    const tripBalances = computeDefaultBalances({
      bills: [...bills, buildDebtBill('alex', 'sam', 300)],
    });
    expect(computeDirectDebts(tripBalances)[0].entries[1]).toEqual({
      amount: -300,
      cause: { type: 'circle', memberIds: ['alex', 'sam', 'mia'], payments: [] },
    });
  });
});

test('a bill added after a payment still gives the fewest transfers', () => {
  const payment = buildSettlement({ amount: 1000 });
  const bills = [
    buildEqualBillData({ total: 3000 }, ['alex', 'mia', 'sam']),
    buildEqualBillData(
      { id: 'later', total: 1500, payerMemberId: 'jo', createdAt: payment.at + 1 },
      ['mia'],
    ),
  ];
  const { simplified } = formatViews(computeDefaultBalances({ bills, settlements: [payment] }));
  expect(simplified).toEqual(['mia → jo 1500', 'sam → alex 1000']);
});

describe('random trips in mixed currencies', () => {
  /** Passes `check` a function that computes the trip's balances with additional settlements. */
  function assertForTrips(check) {
    assertForSeeds(seed => {
      const { tripData, rates } = buildRandomTrip({ seed, memberCount: 6, paymentCount: seed % 4 });
      const computeWith = (settlements = []) =>
        computeBalances(
          { ...tripData, settlements: [...settlements, ...tripData.settlements] },
          createRateTable(rates),
        );
      check(computeWith, createRandom(seed));
    }, 60);
  }

  test('balances sum to zero', () => {
    assertForTrips(computeWith => {
      expect(sumBy([...computeWith().balancesByMemberId.values()], amount => amount)).toBe(0);
    });
  });

  test("a direct debt's entries add up to it", () => {
    assertForTrips(computeWith => {
      const debts = computeDirectDebts(computeWith());
      expect(debts.map(debt => sumAmounts(debt.entries))).toEqual(debts.map(debt => debt.amount));
    });
  });

  test('the order of bills, settlements and rates changes neither view', () => {
    assertForSeeds(seed => {
      const { tripData, rates } = buildRandomTrip({ seed, paymentCount: 4 });
      const expected = formatViews(computeBalances(tripData, createRateTable(rates)));
      [tripData.bills, tripData.settlements, rates].forEach(documents => documents.reverse());
      expect(formatViews(computeBalances(tripData, createRateTable(rates)))).toEqual(expected);
    }, 30);
  });

  describe.each([
    ['Direct', computeDirectDebts],
    ['Simplified', computeSimplifiedTransfers],
  ])('%s', (_, computeRows) => {
    test('paying every row clears both views', () => {
      assertForTrips(computeWith => {
        const payments = computeRows(computeWith()).map(toPayment);
        expect(formatViews(computeWith(payments))).toEqual({ direct: [], simplified: [] });
      });
    });

    test('undoing the payments restores both views', () => {
      assertForTrips(computeWith => {
        const undone = computeRows(computeWith()).map(row => ({
          ...toPayment(row),
          status: 'undone',
        }));
        expect(formatViews(computeWith(undone))).toEqual(formatViews(computeWith()));
      });
    });

    test('paying a row, whole or in part, leaves every other row as it was', () => {
      assertForTrips((computeWith, random) => {
        const payments = [];
        let expectedRows = computeRows(computeWith());
        while (expectedRows.length > 0) {
          const row = random.pickItem(expectedRows);
          const amount = random.nextBoolean(0.7) ? row.amount : random.nextInteger(1, row.amount);
          payments.push(toPayment({ ...row, amount }));
          row.amount -= amount;
          expectedRows = expectedRows.filter(other => other.amount > 0);
          expect(computeRows(computeWith(payments)).map(formatTransfer)).toEqual(
            expectedRows.map(formatTransfer),
          );
        }
      });
    });
  });
});
