import type { DebtEntry } from '../../../domain/balances/directDebts';
import type { Settlement } from '../../../domain/documents/settlement';
import type { TripLedger } from '../../types/tripLedger';
import { type Debt, type DebtView, getPartiesKey, listDebts } from './debts';

export type BalanceListItem =
  | { type: 'debt'; key: string; debt: Debt; isExpanded: boolean }
  | { type: 'entry'; key: string; entry: DebtEntry; isExpanded: boolean; isLast: boolean }
  | { type: 'paidTitle'; key: string }
  | { type: 'payment'; key: string; payment: Settlement };

export interface BalanceListState {
  view: DebtView;
  /** The trip as it was when `view` was opened. It fixes the order of the rows. */
  initialLedger: TripLedger;
  /** The keys of the expanded debts and entries. */
  expandedKeys: readonly string[];
}

function toPaymentItem(payment: Settlement): BalanceListItem {
  return { type: 'payment', key: payment.id, payment };
}

function listDebtItems(debt: Debt, expandedKeys: readonly string[]): BalanceListItem[] {
  const debtKey = getPartiesKey(debt);
  const isExpanded = expandedKeys.includes(debtKey);
  const entries = isExpanded ? (debt.entries ?? []) : [];
  const entryItems = entries.map((entry, index): BalanceListItem => {
    const { cause } = entry;
    const key = `${debtKey}/${cause.type === 'bill' ? cause.convertedBill.billData.bill.id : index}`;
    const isLast = index === entries.length - 1;
    return { type: 'entry', key, entry, isExpanded: expandedKeys.includes(key), isLast };
  });
  return [{ type: 'debt', key: debtKey, debt, isExpanded }, ...entryItems];
}

/** Maps each pair of parties to its latest payment that `initialLedger` did not have. */
function indexNewPayments(ledger: TripLedger, initialLedger: TripLedger): Map<string, Settlement> {
  const initialIds = new Set(initialLedger.balances.payments.map(payment => payment.id));
  const newPayments = ledger.balances.payments.filter(payment => !initialIds.has(payment.id));
  return new Map(newPayments.map(payment => [getPartiesKey(payment), payment]));
}

/**
 * Lists the open rows, then the payments, newest first. A row that is settled while the view is
 * open keeps its position as a payment, so that no other row moves under the user's finger.
 */
export function listBalanceItems(
  ledger: TripLedger,
  { view, initialLedger, expandedKeys }: BalanceListState,
): BalanceListItem[] {
  const debtsByKey = new Map(listDebts(ledger, view).map(debt => [getPartiesKey(debt), debt]));
  const newPaymentsByKey = indexNewPayments(ledger, initialLedger);
  const initialKeys = listDebts(initialLedger, view).map(getPartiesKey);

  const rowItems = [...new Set([...initialKeys, ...debtsByKey.keys()])].flatMap(key => {
    const debt = debtsByKey.get(key);
    if (debt) {
      return listDebtItems(debt, expandedKeys);
    }
    const payment = newPaymentsByKey.get(key);
    return payment ? [toPaymentItem(payment)] : [];
  });

  const listedKeys = new Set(rowItems.map(item => item.key));
  const paidItems = ledger.balances.payments
    .map(toPaymentItem)
    .filter(item => !listedKeys.has(item.key))
    .reverse();
  return paidItems.length === 0
    ? rowItems
    : [...rowItems, { type: 'paidTitle', key: 'paidTitle' }, ...paidItems];
}
