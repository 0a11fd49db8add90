import { computeBalances } from '../../domain/balances/balances';
import type { Transfer } from '../../domain/documents/settlement';
import type { TripData } from '../../domain/documents/tripData';
import { createRateTable } from '../../domain/rates/rateTable';
import { buildEqualBillData, buildRate, buildTripData } from './builders';

/** Builds a bill that `creditorId` paid for `debtorId` alone. */
export function buildDebtBill(debtorId: string, creditorId: string, total: number) {
  return buildEqualBillData({ id: `${debtorId}-${creditorId}`, payerMemberId: creditorId, total }, [
    debtorId,
  ]);
}

/** Computes the balances of the default EUR trip, with CHF at 0.9123. */
export function computeDefaultBalances(documents: Partial<TripData>) {
  return computeBalances(buildTripData(documents), createRateTable([buildRate()]));
}

export function formatTransfer({ fromMemberId, toMemberId, amount }: Transfer): string {
  return `${fromMemberId} → ${toMemberId} ${amount}`;
}
