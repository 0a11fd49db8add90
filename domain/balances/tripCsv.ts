import Papa from 'papaparse';
import { toLocalCalendarDay } from '../calendarDay';
import type { Bill } from '../documents/bill';
import type { Settlement } from '../documents/settlement';
import type { TripData } from '../documents/tripData';
import { toDecimalString } from '../money/decimalString';
import { toRateString } from '../rates/conversion';
import type { TripBalances } from './balances';
import type { ConvertedBill } from './convertBill';
import { convertBillTotal } from './tripSummary';

const COLUMNS = ['date', 'type', 'description', 'member', 'amount', 'currency', 'rate'] as const;

/** Matches on the first character alone, so text with a line break is escaped too. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export type CsvRowType =
  'bill' | 'share' | 'unassigned' | 'rounding' | 'billMissingRate' | 'payment' | 'balance';

export interface CsvLabels {
  columns: Record<(typeof COLUMNS)[number], string>;
  rowTypes: Record<CsvRowType, string>;
}

interface CsvRow {
  type: CsvRowType;
  date?: string;
  description?: string;
  memberId?: string;
  /** In `currency`. */
  amount?: number;
  currency: string;
  rate?: string;
  /** The members' columns, in the home currency. */
  amountsByMemberId?: ReadonlyMap<string, number>;
}

function toBillRow(type: CsvRowType, bill: Bill): CsvRow {
  const { date, merchant, payerMemberId, total, currency } = bill;
  return { type, date, description: merchant, memberId: payerMemberId, amount: total, currency };
}

function listBillRows(convertedBill: ConvertedBill): CsvRow[] {
  const { billData, conversion, parts } = convertedBill;
  const { bill } = billData;
  const { total, unassigned, originalUnassigned, rounding } = convertBillTotal(convertedBill);
  const rate = conversion.source === 'sameCurrency' ? undefined : toRateString(conversion);

  function createRow(type: CsvRowType, memberId: string, credit: number, amount?: number): CsvRow {
    const amountsByMemberId = new Map([[memberId, credit]]);
    return { ...toBillRow(type, bill), memberId, amount, rate, amountsByMemberId };
  }

  const rows = [
    createRow('bill', bill.payerMemberId, total, bill.total),
    ...parts.map(part => createRow('share', part.memberId, -part.amount, part.originalAmount)),
  ];
  if (originalUnassigned !== 0) {
    rows.push(createRow('unassigned', bill.payerMemberId, -unassigned, originalUnassigned));
  }
  if (rounding !== 0) {
    rows.push(createRow('rounding', bill.payerMemberId, -rounding));
  }
  return rows;
}

function toPaymentRow(
  payment: Settlement,
  currency: string,
  namesById: ReadonlyMap<string, string>,
): CsvRow {
  const { fromMemberId, toMemberId, amount, at } = payment;
  return {
    type: 'payment',
    date: toLocalCalendarDay(at),
    description: `${namesById.get(fromMemberId)} → ${namesById.get(toMemberId)}`,
    memberId: fromMemberId,
    amount,
    currency,
    amountsByMemberId: new Map([
      [fromMemberId, amount],
      [toMemberId, -amount],
    ]),
  };
}

/** Papa Parse would escape the string "-12.50". A number of up to 15 digits prints exactly. */
function toAmountCell(amount: number | undefined, currency: string): number | undefined {
  return amount === undefined ? undefined : Number(toDecimalString(amount, currency));
}

/**
 * Writes bills, shares and payments with one column for each member, in the home currency. Each
 * such column adds up to the member's balance, which is the last row.
 */
export function createTripCsv(
  { trip, members }: Pick<TripData, 'trip' | 'members'>,
  tripBalances: TripBalances,
  labels: CsvLabels,
): string {
  const { homeCurrency } = trip;
  const namesById = new Map(members.map(member => [member.id, member.name]));
  const rows: CsvRow[] = [
    ...tripBalances.bills.flatMap(listBillRows),
    ...tripBalances.billsMissingRate.map(bill => toBillRow('billMissingRate', bill)),
    ...tripBalances.payments.map(payment => toPaymentRow(payment, homeCurrency, namesById)),
    { type: 'balance', currency: homeCurrency, amountsByMemberId: tripBalances.balancesByMemberId },
  ];
  const header = [
    ...COLUMNS.map(column => labels.columns[column]),
    ...members.map(member => `${member.name} (${homeCurrency})`),
  ];
  const records = rows.map(row => [
    row.date,
    labels.rowTypes[row.type],
    row.description,
    row.memberId && namesById.get(row.memberId),
    toAmountCell(row.amount, row.currency),
    row.currency,
    row.rate,
    ...members.map(member => toAmountCell(row.amountsByMemberId?.get(member.id), homeCurrency)),
  ]);
  // Excel reads a file as UTF-8 only if it starts with a byte order mark.
  return (
    Papa.BYTE_ORDER_MARK + Papa.unparse([header, ...records], { escapeFormulae: FORMULA_PATTERN })
  );
}
