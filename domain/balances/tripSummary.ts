import type { CalendarDay } from '../calendarDay';
import type { BillData } from '../documents/tripData';
import { sumAmounts, sumBy } from '../money/arithmetic';
import { convertAmount } from '../rates/conversion';
import type { TripBalances } from './balances';
import type { ConvertedBill } from './convertBill';

export interface TripDates {
  firstDay: CalendarDay;
  lastDay: CalendarDay;
}

/** `balance` = `paid` − `used` − `unassigned` + `sent` − `received`, in the home currency. */
export interface MemberSummary {
  memberId: string;
  /** The totals of the bills that the member paid. */
  paid: number;
  /** The member's parts of all bills, with the rounding that they bear as a payer. */
  used: number;
  /** Unclaimed units and mismatches on the bills that the member paid. */
  unassigned: number;
  sent: number;
  received: number;
  balance: number;
}

/** Leaves out the bills that have no rate. */
export interface TripSummary {
  total: number;
  /** The part of `total` that nobody used. */
  unassigned: number;
  billCount: number;
  /** In member order. */
  members: MemberSummary[];
}

/** `total` = the bill's converted parts + `unassigned` + `rounding`, in the home currency. */
export interface ConvertedTotal {
  total: number;
  unassigned: number;
  /** `unassigned` in the bill's currency. */
  originalUnassigned: number;
  /** The difference that converting each part separately makes. */
  rounding: number;
}

/** Returns the days of the first and last bill, or null for a trip without bills. */
export function getTripDates(bills: readonly BillData[]): TripDates | null {
  const days = bills.map(({ bill }) => bill.date).sort();
  const [firstDay] = days;
  const lastDay = days.at(-1);
  return firstDay && lastDay ? { firstDay, lastDay } : null;
}

export function convertBillTotal({ billData, conversion, parts }: ConvertedBill): ConvertedTotal {
  const originalUnassigned = billData.bill.total - sumBy(parts, part => part.originalAmount);
  const total = convertAmount(billData.bill.total, conversion);
  const unassigned = convertAmount(originalUnassigned, conversion);
  return {
    total,
    unassigned,
    originalUnassigned,
    rounding: total - unassigned - sumAmounts(parts),
  };
}

export function computeTripSummary(tripBalances: TripBalances): TripSummary {
  const members = [...tripBalances.balancesByMemberId].map(([memberId, balance]) => ({
    memberId,
    paid: 0,
    used: 0,
    unassigned: 0,
    sent: 0,
    received: 0,
    balance,
  }));
  const membersById = new Map(members.map(member => [member.memberId, member]));

  function addAmount(
    memberId: string,
    field: Exclude<keyof MemberSummary, 'memberId'>,
    amount: number,
  ) {
    const member = membersById.get(memberId);
    if (member) {
      member[field] += amount;
    }
  }

  for (const convertedBill of tripBalances.bills) {
    const { payerMemberId } = convertedBill.billData.bill;
    const { total, unassigned, rounding } = convertBillTotal(convertedBill);
    addAmount(payerMemberId, 'paid', total);
    addAmount(payerMemberId, 'unassigned', unassigned);
    addAmount(payerMemberId, 'used', rounding);
    for (const part of convertedBill.parts) {
      addAmount(part.memberId, 'used', part.amount);
    }
  }
  for (const payment of tripBalances.payments) {
    addAmount(payment.fromMemberId, 'sent', payment.amount);
    addAmount(payment.toMemberId, 'received', payment.amount);
  }
  return {
    total: sumBy(members, member => member.paid),
    unassigned: sumBy(members, member => member.unassigned),
    billCount: tripBalances.bills.length,
    members,
  };
}
