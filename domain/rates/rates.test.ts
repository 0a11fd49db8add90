import { buildBill, buildBillData, buildRate, buildTripData } from '../../test/support/builders';
import { convertAmount, findConversion, toRateString } from './conversion';
import { areRatesStale, createRateTable } from './rateTable';
import { getRateDatesToPin, listRateQueries } from './tripRates';

const FRIDAY = '2026-02-06';
const SUNDAY = '2026-02-08';
const TUESDAY = '2026-02-10';

const rateTable = createRateTable([
  buildRate({ date: FRIDAY, value: '0.8' }),
  buildRate({ date: TUESDAY, value: '0.9123' }),
  buildRate({ date: FRIDAY, quote: 'JPY', value: '184.5' }),
  buildRate({ date: TUESDAY, quote: 'KWD', value: '0.3636' }),
]);

function findBillConversion(overrides, homeCurrency = 'EUR') {
  const bill = buildBill({ currency: 'CHF', date: TUESDAY, total: 10000, ...overrides });
  return findConversion(bill, homeCurrency, rateTable);
}

function buildTripWithBills(homeCurrency, bills) {
  return buildTripData({
    trip: { homeCurrency },
    bills: bills.map(bill => buildBillData({ bill })),
  });
}

test.each([
  ["the rate of the bill's date", {}, 'EUR', 10961],
  ["Friday's rate on a weekend", { date: SUNDAY }, 'EUR', 12500],
  ['a rate that is 31 days old', { date: '2026-03-13' }, 'EUR', 10961],
  ['a pinned rate', { pinnedRateDates: { CHF: FRIDAY } }, 'EUR', 12500],
  ['no pin after the bill', { date: SUNDAY, pinnedRateDates: { CHF: TUESDAY } }, 'EUR', 12500],
  ['the charged amount', { chargedAmount: 11200 }, 'EUR', 11200],
  ['the charged amount without a rate', { currency: 'USD', chargedAmount: 8500 }, 'EUR', 8500],
  ['no charged amount in the home currency', { chargedAmount: 11200 }, 'CHF', 10000],
  ['the euro to another home currency', { currency: 'EUR' }, 'CHF', 9123],
  ['a cross rate through the euro', {}, 'JPY', 20224],
  ['no decimals to three', { currency: 'JPY' }, 'KWD', 19707],
])('converts with %s', (_, bill, homeCurrency, expected) => {
  expect(convertAmount(10000, findBillConversion(bill, homeCurrency))).toBe(expected);
});

test.each([
  ["the bill's currency has no rate", { currency: 'USD' }, 'EUR'],
  ['the home currency has no rate', {}, 'USD'],
  ['the latest rate is 32 days old', { date: '2026-03-14' }, 'EUR'],
  ['every rate is later than the bill', { date: '2026-02-05' }, 'EUR'],
])('finds no conversion when %s', (_, bill, homeCurrency) => {
  expect(findBillConversion(bill, homeCurrency)).toBeNull();
});

test.each([
  ['CHF', 'EUR', '1.0961'],
  ['JPY', 'EUR', '0.0054201'],
  ['CHF', 'JPY', '202.24'],
])('writes the rate of %s in %s as %s', (currency, homeCurrency, expected) => {
  expect(toRateString(findBillConversion({ currency }, homeCurrency))).toBe(expected);
});

test('lists each rate that a trip needs once', () => {
  const tripData = buildTripWithBills('JPY', [
    { currency: 'EUR' },
    { currency: 'CHF' },
    { currency: 'CHF', pinnedRateDates: { CHF: FRIDAY, JPY: TUESDAY } },
    { currency: 'JPY', date: SUNDAY },
    { currency: 'USD', chargedAmount: 1500 },
  ]);
  expect(listRateQueries(tripData)).toEqual([
    { currency: 'CHF', date: FRIDAY },
    { currency: 'CHF', date: TUESDAY },
    { currency: 'JPY', date: TUESDAY },
  ]);
});

test('a payment pins only the unpinned bills that use a bank rate', () => {
  const tripData = buildTripWithBills('JPY', [
    { id: 'unpinned', currency: 'CHF' },
    { id: 'pinned', currency: 'CHF', pinnedRateDates: { CHF: FRIDAY, JPY: FRIDAY } },
    { id: 'home', currency: 'JPY' },
    { id: 'charged', currency: 'CHF', chargedAmount: 2000 },
    { id: 'missing', currency: 'USD' },
  ]);
  expect(getRateDatesToPin(tripData, rateTable)).toEqual({
    unpinned: { CHF: TUESDAY, JPY: FRIDAY },
  });
});

test.each([
  [Date.UTC(2026, 1, 7), false],
  [Date.UTC(2026, 1, 7) - 1, true],
  [null, false],
])('rates refreshed at %p are stale on 10 February: %p', (refreshedAt, expected) => {
  expect(areRatesStale(refreshedAt, Date.UTC(2026, 1, 10))).toBe(expected);
});
