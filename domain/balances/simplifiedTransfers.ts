import type { Transfer } from '../documents/settlement';
import { applyTransfer, reverseTransfer, type TripBalances } from './balances';
import type { ConvertedBill } from './convertBill';
import { hasSameParties } from './payments';
import { planFewestTransfers } from './planTransfers';

/** Skips `updatedAt` of bills and lines, which pinning a rate or adding a translation changes. */
function findLastBillChangeTime(bills: readonly ConvertedBill[]): number {
  let lastTime = -Infinity;
  for (const { billData } of bills) {
    lastTime = Math.max(lastTime, billData.bill.createdAt);
    for (const claim of billData.claims) {
      lastTime = Math.max(lastTime, claim.removedAt ?? claim.at);
    }
    for (const share of billData.shares) {
      lastTime = Math.max(lastTime, share.updatedAt);
    }
  }
  return lastTime;
}

/** Returns `plan` with `payment` taken off its row, or null if it fits no row. */
function deductPayment(plan: readonly Transfer[], payment: Transfer): Transfer[] | null {
  const paidRow = plan.find(row => hasSameParties(row, payment) && row.amount >= payment.amount);
  if (!paidRow) {
    return null;
  }
  return plan
    .map(row => (row === paidRow ? { ...row, amount: row.amount - payment.amount } : row))
    .filter(row => row.amount > 0);
}

/**
 * Returns the fewest transfers that settle the trip. Paying one, whole or in part, leaves the other
 * rows as they were. It runs the exact search, so call it only where its result is shown.
 */
export function computeSimplifiedTransfers(tripBalances: TripBalances): Transfer[] {
  const { bills, payments } = tripBalances;
  const balances = new Map(tripBalances.balancesByMemberId);
  for (const payment of payments) {
    applyTransfer(balances, reverseTransfer(payment));
  }

  const lastBillChangeTime = findLastBillChangeTime(bills);
  const lastPaymentBeforeChange = payments.filter(({ at }) => at < lastBillChangeTime).at(-1);
  let plan = planFewestTransfers(balances);
  for (const payment of payments) {
    applyTransfer(balances, payment);
    plan = deductPayment(plan, payment) ?? planFewestTransfers(balances);
    if (payment === lastPaymentBeforeChange) {
      // Payments made under an earlier plan fit this one only by chance, and can leave extra rows.
      const newPlan = planFewestTransfers(balances);
      plan = newPlan.length < plan.length ? newPlan : plan;
    }
  }
  return plan;
}
