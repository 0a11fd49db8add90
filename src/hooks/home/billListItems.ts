import { compareBills } from '../../../domain/balances/balances';
import type { CalendarDay } from '../../../domain/calendarDay';
import type { BillData } from '../../../domain/documents/tripData';
import { groupBy } from '../../../domain/groupBy';
import type { TranslationLanguage } from '../../../domain/languages';
import { toDecimalString } from '../../../domain/money/decimalString';
import { parseAmount } from '../../../domain/money/parseAmount';
import type { TripLedger } from '../../types/tripLedger';
import { createSearchMatcher } from '../../utils/searchText';
import { getMemberName } from '../balance/ledgerQueries';

export type BillListItem =
  | { type: 'day'; key: string; day: CalendarDay }
  | { type: 'bill'; key: string; billData: BillData };

/** Lists `bills` newest first, with an item before each day's bills. */
export function listBillItems(bills: readonly BillData[]): BillListItem[] {
  const newestFirst = [...bills].sort(compareBills).reverse();
  const items: BillListItem[] = [];
  for (const [day, dayBills] of groupBy(newestFirst, ({ bill }) => bill.date)) {
    items.push({ type: 'day', key: day, day });
    for (const billData of dayBills) {
      items.push({ type: 'bill', key: billData.bill.id, billData });
    }
  }
  return items;
}

/** Matches `query` against the merchant, payer, total, and each line's original and translation. */
export function searchBills(
  ledger: TripLedger,
  query: string,
  language: TranslationLanguage,
): readonly BillData[] {
  if (query.trim() === '') {
    return ledger.bills;
  }
  const matchesQuery = createSearchMatcher(query);

  function matchesText({ bill, lines }: BillData): boolean {
    const texts = [
      bill.merchant,
      getMemberName(ledger, bill.payerMemberId),
      toDecimalString(bill.total, bill.currency),
      bill.currency,
      ...lines.flatMap(line => [line.textOriginal, line.translations[language] ?? '']),
    ];
    return matchesQuery(texts.join('\n'));
  }

  function matchesTotal({ bill }: BillData): boolean {
    const parsedQuery = parseAmount(query, bill.currency);
    return parsedQuery.ok && parsedQuery.amount === bill.total;
  }

  return ledger.bills.filter(billData => matchesText(billData) || matchesTotal(billData));
}
