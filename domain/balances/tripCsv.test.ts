import Papa from 'papaparse';
import { assertForSeeds } from '../../test/support/assertProperty';
import {
  buildEqualBillData,
  buildMember,
  buildMembers,
  buildRate,
  buildSettlement,
  buildTripData,
} from '../../test/support/builders';
import { buildRandomTrip } from '../../test/support/randomTrip';
import { sumBy } from '../money/arithmetic';
import { fromDecimalString } from '../money/decimalString';
import { createRateTable } from '../rates/rateTable';
import { computeBalances } from './balances';
import { createTripCsv } from './tripCsv';

const LABELS = {
  columns: {
    date: 'Date',
    type: 'Type',
    description: 'For',
    member: 'Who',
    amount: 'Amount',
    currency: 'Currency',
    rate: 'Rate',
  },
  rowTypes: {
    bill: 'Bill',
    share: 'Share',
    unassigned: 'Not picked',
    rounding: 'Rounding',
    billMissingRate: 'No rate',
    payment: 'Payment',
    balance: 'Balance',
  },
};

function exportTrip(tripData, rates = [buildRate()]) {
  const tripBalances = computeBalances(tripData, createRateTable(rates));
  const csv = createTripCsv(tripData, tripBalances, LABELS);
  return { csv, tripBalances, records: Papa.parse(csv, { header: true }).data };
}

test('writes bills, shares, payments and balances', () => {
  const tripData = buildTripData({
    members: buildMembers(['alex', 'mia']),
    bills: [
      buildEqualBillData({ total: 10000, currency: 'CHF' }, ['alex', 'mia']),
      buildEqualBillData({ id: 'bill-2', total: 1500, currency: 'JPY' }, ['mia']),
    ],
    settlements: [buildSettlement({ at: new Date(2026, 1, 11, 12).getTime() })],
  });
  expect(exportTrip(tripData).csv.split('\r\n')).toEqual([
    '\ufeffDate,Type,For,Who,Amount,Currency,Rate,Alex (EUR),Mia (EUR)',
    '2026-02-10,Bill,Taxi,Alex,100,CHF,1.0961,109.61,',
    '2026-02-10,Share,Taxi,Alex,50,CHF,1.0961,-54.81,',
    '2026-02-10,Share,Taxi,Mia,50,CHF,1.0961,,-54.81',
    '2026-02-10,Rounding,Taxi,Alex,,CHF,1.0961,0.01,',
    '2026-02-10,No rate,Taxi,Alex,1500,JPY,,,',
    '2026-02-11,Payment,Mia → Alex,Mia,10,EUR,,-10,10',
    ',Balance,,,,EUR,,44.81,-44.81',
  ]);
});

test.each(['=1+1', '+1', '-5', '@A1', '=1+1\n2'])('the name %j stays text', name => {
  const tripData = buildTripData({
    members: [buildMember({ name })],
    bills: [buildEqualBillData({ merchant: name }, ['alex'])],
  });
  expect(exportTrip(tripData).records[0]).toMatchObject({
    For: `'${name}`,
    Who: `'${name}`,
    [`'${name} (EUR)`]: '10',
  });
});

test("each member's column adds up to their balance", () => {
  assertForSeeds(seed => {
    const { tripData, rates } = buildRandomTrip({ seed, paymentCount: 3 });
    const { records, tripBalances } = exportTrip(tripData, rates);
    const { homeCurrency } = tripData.trip;
    const columnSums = tripData.members.map(({ name }) =>
      sumBy(records.slice(0, -1), record =>
        fromDecimalString(record[`${name} (${homeCurrency})`] || '0', homeCurrency),
      ),
    );
    expect(columnSums).toEqual([...tripBalances.balancesByMemberId.values()]);
  }, 40);
});
