import { assertForSeeds } from '../../test/support/assertProperty';
import { buildBillData, buildEqualBillData } from '../../test/support/builders';
import { buildRandomTrip } from '../../test/support/randomTrip';
import { computeDefaultBalances } from '../../test/support/tripBalances';
import { createRateTable } from '../rates/rateTable';
import { computeBalances } from './balances';
import { computeTripSummary, getTripDates } from './tripSummary';

test("a trip's dates are those of its first and last bill", () => {
  const bills = ['2027-01-05', '2027-01-09', '2026-12-31'].map(date =>
    buildBillData({ bill: { date } }),
  );
  expect(getTripDates(bills)).toEqual({ firstDay: '2026-12-31', lastDay: '2027-01-09' });
});

test('a trip without bills has no dates', () => {
  expect(getTripDates([])).toBeNull();
});

test('the payer bears the rounding of a conversion', () => {
  const bills = [buildEqualBillData({ total: 10000, currency: 'CHF' }, ['alex', 'mia'])];
  expect(computeTripSummary(computeDefaultBalances({ bills }))).toMatchObject({
    total: 10961,
    unassigned: 0,
    members: [{ paid: 10961, used: 5480 }, { paid: 0, used: 5481 }, { used: 0 }, { used: 0 }],
  });
});

test("each member's figures add up to their balance", () => {
  assertForSeeds(seed => {
    const { tripData, rates } = buildRandomTrip({ seed, paymentCount: 3 });
    const { members } = computeTripSummary(computeBalances(tripData, createRateTable(rates)));
    for (const { paid, used, unassigned, sent, received, balance } of members) {
      expect(paid - used - unassigned + sent - received).toBe(balance);
    }
  }, 40);
});
