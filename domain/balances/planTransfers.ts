import type { Transfer } from '../documents/settlement';
import { findZeroSumGroups, type MemberBalance } from './zeroSumGroups';

function listNonZeroBalances(balancesByMemberId: ReadonlyMap<string, number>): MemberBalance[] {
  return [...balancesByMemberId]
    .map(([memberId, amount]) => ({ memberId, amount }))
    .filter(balance => balance.amount !== 0);
}

function matchGreedily(balances: readonly MemberBalance[]): Transfer[] {
  const remaining = balances.map(({ memberId, amount }) => ({ memberId, amount }));
  const transfers: Transfer[] = [];
  while (remaining.some(({ amount }) => amount < 0) && remaining.some(({ amount }) => amount > 0)) {
    const debtor = remaining.reduce((min, next) => (next.amount < min.amount ? next : min));
    const creditor = remaining.reduce((max, next) => (next.amount > max.amount ? next : max));
    const amount = Math.min(-debtor.amount, creditor.amount);
    transfers.push({ fromMemberId: debtor.memberId, toMemberId: creditor.memberId, amount });
    debtor.amount += amount;
    creditor.amount -= amount;
  }
  return transfers;
}

/** Repeatedly matches the largest debtor with the largest creditor. Ties follow the map's order. */
export function planGreedyTransfers(balancesByMemberId: ReadonlyMap<string, number>): Transfer[] {
  return matchGreedily(listNonZeroBalances(balancesByMemberId));
}

/** Returns the greedy plan, unless settling zero-sum groups apart takes fewer transfers. */
export function planFewestTransfers(balancesByMemberId: ReadonlyMap<string, number>): Transfer[] {
  const greedyPlan = planGreedyTransfers(balancesByMemberId);
  const groups = findZeroSumGroups(listNonZeroBalances(balancesByMemberId));
  const groupedPlan = groups.flatMap(matchGreedily);
  return groupedPlan.length < greedyPlan.length ? groupedPlan : greedyPlan;
}
