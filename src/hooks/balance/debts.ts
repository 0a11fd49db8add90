import { weakMapMemoize } from '@reduxjs/toolkit';
import { computeDirectDebts, type DebtEntry } from '../../../domain/balances/directDebts';
import { computeSimplifiedTransfers } from '../../../domain/balances/simplifiedTransfers';
import type { Bill } from '../../../domain/documents/bill';
import type { Settlement, Transfer } from '../../../domain/documents/settlement';
import type { TripLedger } from '../../types/tripLedger';
import { moveToFront } from './ledgerQueries';

export type DebtView = 'direct' | 'simplified';

/** A row of either view. Only the Direct view has `entries`. */
export interface Debt extends Transfer {
  entries?: readonly DebtEntry[];
}

/** Identifies a row: a view has at most one for a sender and a recipient. */
export function getPartiesKey({ fromMemberId, toMemberId }: Transfer): string {
  return `${fromMemberId}>${toMemberId}`;
}

/** Lists the open rows of `view`, the user's own first. Memoized by `ledger` identity. */
export const listDebts = weakMapMemoize((ledger: TripLedger, view: DebtView): readonly Debt[] => {
  const { balances, ownMemberId } = ledger;
  const debts =
    view === 'direct' ? computeDirectDebts(balances) : computeSimplifiedTransfers(balances);
  return moveToFront(
    debts,
    debt => debt.fromMemberId === ownMemberId || debt.toMemberId === ownMemberId,
  );
});

export function listEntryBills(entries: readonly DebtEntry[]): Bill[] {
  return entries.flatMap(({ cause }) =>
    cause.type === 'bill' ? [cause.convertedBill.billData.bill] : [],
  );
}

/** Lists each payment that changed a debt, directly or through a circle, once. */
export function listEntryPayments(entries: readonly DebtEntry[]): Settlement[] {
  const payments = entries.flatMap(({ cause }) => {
    if (cause.type === 'bill') {
      return [];
    }
    return cause.type === 'payment' ? [cause.payment] : cause.payments;
  });
  return [...new Set(payments)];
}
