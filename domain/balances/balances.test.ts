import {
  buildBillData,
  buildEqualBillData,
  buildRate,
  buildSettlement,
  buildTripData,
} from '../../test/support/builders';
import { buildDebtBill, computeDefaultBalances } from '../../test/support/tripBalances';
import { createRateTable } from '../rates/rateTable';
import { computeBalances, getMemberBalance } from './balances';
import { createPaymentCommand } from './payments';

function getNonZeroBalances(documents) {
  const { balancesByMemberId } = computeDefaultBalances(documents);
  return Object.fromEntries([...balancesByMemberId].filter(([, amount]) => amount !== 0));
}

const francBill = buildEqualBillData({ total: 10000, currency: 'CHF' }, ['alex', 'mia']);

test('the payer of 30.00 among three is owed 20.00', () => {
  const bills = [buildEqualBillData({ total: 3000 }, ['alex', 'mia', 'sam'])];
  expect(getNonZeroBalances({ bills })).toEqual({ alex: 2000, mia: -1000, sam: -1000 });
});

describe('paying 100.00 while others claim 60.00', () => {
  const bills = [
    buildBillData({ lines: [{ amount: 6000 }, { amount: 4000 }], claims: [{ memberId: 'mia' }] }),
  ];

  test('is owed 60.00', () => {
    expect(getNonZeroBalances({ bills })).toEqual({ alex: 6000, mia: -6000 });
  });

  test('leaves 40.00 not picked', () => {
    expect(computeDefaultBalances({ bills })).toMatchObject({
      notPickedAmount: 4000,
      notPickedUnitCount: 1,
    });
  });
});

test('half of 100.00 CHF at 0.9123 is 54.81 EUR', () => {
  expect(getNonZeroBalances({ bills: [francBill] })).toEqual({ alex: 5481, mia: -5481 });
});

test('a bill without a rate is left out and listed', () => {
  const billData = buildEqualBillData({ currency: 'USD' }, ['mia']);
  expect(computeDefaultBalances({ bills: [billData] })).toMatchObject({
    bills: [],
    billsMissingRate: [billData.bill],
  });
});

test("an unknown member's share stays with the payer", () => {
  const bills = [buildEqualBillData({ total: 2000 }, ['mia', 'unknown'])];
  expect(getNonZeroBalances({ bills })).toEqual({ alex: 1000, mia: -1000 });
});

test('nobody owes an unknown payer', () => {
  expect(getNonZeroBalances({ bills: [buildDebtBill('mia', 'unknown', 1000)] })).toEqual({});
});

test('a payment survives the deletion of its bill', () => {
  expect(getNonZeroBalances({ settlements: [buildSettlement()] })).toEqual({
    mia: 1000,
    alex: -1000,
  });
});

test('a rate published after a payment does not reopen the debt', () => {
  const mondayRate = buildRate({ date: '2026-02-09', value: '0.8' });
  const payment = buildSettlement({ amount: 6250 });
  const command = createPaymentCommand(
    buildTripData({ bills: [francBill] }),
    createRateTable([mondayRate]),
    payment,
  );
  const bill = { ...francBill.bill, pinnedRateDates: command.rateDatesByBillId['bill-1'] };
  const tripData = buildTripData({ bills: [{ ...francBill, bill }], settlements: [payment] });

  const tripBalances = computeBalances(tripData, createRateTable([mondayRate, buildRate()]));
  expect(getMemberBalance(tripBalances, 'mia')).toBe(0);
});

test('a payment command counts earlier payments in its direction, undone ones included', () => {
  const settlements = [
    buildSettlement(),
    buildSettlement({ status: 'undone' }),
    buildSettlement({ fromMemberId: 'alex', toMemberId: 'mia' }),
  ];
  const command = createPaymentCommand(
    buildTripData({ settlements }),
    createRateTable([]),
    settlements[0],
  );
  expect(command.priorPaymentCount).toBe(2);
});
