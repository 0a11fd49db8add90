import { getBillTotals } from '../bills/billTotals';
import { countNotPickedUnits } from '../bills/notPicked';
import type { Bill } from '../documents/bill';
import type { Settlement, Transfer } from '../documents/settlement';
import type { BillData, TripData } from '../documents/tripData';
import { sumAmounts, sumBy } from '../money/arithmetic';
import { compareByTime, compareStrings } from '../ordering';
import { convertAmount } from '../rates/conversion';
import type { RateTable } from '../rates/rateTable';
import { convertBill, type ConvertedBill } from './convertBill';

/** Amounts are in the home currency. */
export interface TripBalances {
  /** Every member, in member order. Positive when the member is owed. They sum to zero. */
  balancesByMemberId: ReadonlyMap<string, number>;
  /** The bills that count, oldest first. */
  bills: readonly ConvertedBill[];
  /** The payments that count, oldest first. */
  payments: readonly Settlement[];
  /** Bills that are left out until they have a rate or a `chargedAmount`. */
  billsMissingRate: readonly Bill[];
  /** Unclaimed units of all open bills. */
  notPickedUnitCount: number;
  /** The value of those units, without `billsMissingRate`. */
  notPickedAmount: number;
}

/** Orders bills by date, then by creation. */
export function compareBills({ bill: left }: BillData, { bill: right }: BillData): number {
  return (
    compareStrings(left.date, right.date) ||
    left.createdAt - right.createdAt ||
    compareStrings(left.id, right.id)
  );
}

function addToBalance(balances: Map<string, number>, memberId: string, amount: number): void {
  balances.set(memberId, (balances.get(memberId) ?? 0) + amount);
}

/** Credits the sender of `transfer` and debits its recipient. */
export function applyTransfer(balances: Map<string, number>, transfer: Transfer): void {
  addToBalance(balances, transfer.fromMemberId, transfer.amount);
  addToBalance(balances, transfer.toMemberId, -transfer.amount);
}

export function reverseTransfer({ fromMemberId, toMemberId, amount }: Transfer): Transfer {
  return { fromMemberId: toMemberId, toMemberId: fromMemberId, amount };
}

function isCountedPayment(settlement: Settlement, memberIds: ReadonlySet<string>): boolean {
  const { status, fromMemberId, toMemberId } = settlement;
  return (
    status === 'paid' &&
    fromMemberId !== toMemberId &&
    memberIds.has(fromMemberId) &&
    memberIds.has(toMemberId)
  );
}

function getNotPickedAmount({ billData, conversion }: ConvertedBill): number {
  return billData.bill.status === 'open'
    ? convertAmount(getBillTotals(billData).unclaimedAmount, conversion)
    : 0;
}

/** Runs no transfer search. The Direct and Simplified views and the summary take its result. */
export function computeBalances(tripData: TripData, rateTable: RateTable): TripBalances {
  const memberIds = new Set(tripData.members.map(member => member.id));
  const bills: ConvertedBill[] = [];
  const billsMissingRate: Bill[] = [];
  const billsWithPayer = tripData.bills.filter(({ bill }) => memberIds.has(bill.payerMemberId));
  for (const billData of billsWithPayer.sort(compareBills)) {
    const convertedBill = convertBill(billData, tripData.trip.homeCurrency, rateTable, memberIds);
    if (convertedBill) {
      bills.push(convertedBill);
    } else {
      billsMissingRate.push(billData.bill);
    }
  }
  const payments = tripData.settlements
    .filter(settlement => isCountedPayment(settlement, memberIds))
    .sort(compareByTime);

  const balancesByMemberId = new Map(tripData.members.map(member => [member.id, 0]));
  for (const { billData, parts } of bills) {
    addToBalance(balancesByMemberId, billData.bill.payerMemberId, sumAmounts(parts));
    for (const { memberId, amount } of parts) {
      addToBalance(balancesByMemberId, memberId, -amount);
    }
  }
  for (const payment of payments) {
    applyTransfer(balancesByMemberId, payment);
  }

  return {
    balancesByMemberId,
    bills,
    payments,
    billsMissingRate,
    notPickedUnitCount: sumBy(tripData.bills, countNotPickedUnits),
    notPickedAmount: sumBy(bills, getNotPickedAmount),
  };
}

export function getMemberBalance(tripBalances: TripBalances, memberId: string): number {
  return tripBalances.balancesByMemberId.get(memberId) ?? 0;
}
