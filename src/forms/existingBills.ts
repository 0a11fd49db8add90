import type { Bill, BillInput } from '../../domain/documents/bill';
import { isSameText } from '../utils/isSameText';

type BillIdentity = Pick<BillInput, 'merchant' | 'date' | 'currency' | 'total'>;

function isSamePurchase(left: BillIdentity, right: BillIdentity): boolean {
  return (
    left.total === right.total &&
    left.currency === right.currency &&
    left.date === right.date &&
    isSameText(left.merchant, right.merchant)
  );
}

/**
 * Returns a bill with the merchant, date and total that bill `billId` is about to be saved with.
 * An edit that changes none of them creates no new duplicate, so it returns undefined.
 */
export function findDuplicateBill(
  bills: readonly Bill[],
  billId: string,
  input: BillIdentity,
): Bill | undefined {
  const matches = bills.filter(bill => isSamePurchase(bill, input));
  return matches.some(bill => bill.id === billId) ? undefined : matches[0];
}

/** Returns the trip's currencies, starting with that of the bill that was added last. */
export function listRecentCurrencies(bills: readonly Bill[], homeCurrency: string): string[] {
  const newestFirst = [...bills].sort((left, right) => right.createdAt - left.createdAt);
  return [...new Set([...newestFirst.map(bill => bill.currency), homeCurrency])];
}
