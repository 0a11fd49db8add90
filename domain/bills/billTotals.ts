import type { ShareInput } from '../documents/bill';
import type { BillData } from '../documents/tripData';
import { type BillBreakdown, computeBillBreakdown } from './billBreakdown';
import { computeLineBreakdown } from './lineBreakdown';

/** What balances and a list of bills need from a breakdown. */
export interface BillTotals extends Pick<
  BillBreakdown,
  'unclaimedUnitCount' | 'unclaimedAmount' | 'progress'
> {
  /** Each member's total, in the bill's currency. */
  shares: readonly ShareInput[];
  hasMismatch: boolean;
}

// Retaining the line detail of every bill in a trip would make garbage collection the main cost.
const totalsCache = new WeakMap<BillData, BillTotals>();

function computeBillTotals(billData: BillData): BillTotals {
  const { costsByMemberId, totalCheck, unclaimedUnitCount, unclaimedAmount, progress } =
    computeBillBreakdown(billData, computeLineBreakdown);
  return {
    shares: [...costsByMemberId.values()].map(({ memberId, total }) => ({
      memberId,
      amount: total,
    })),
    hasMismatch: totalCheck.hasMismatch,
    unclaimedUnitCount,
    unclaimedAmount,
    progress,
  };
}

/** Memoized by `billData` identity. */
export function getBillTotals(billData: BillData): BillTotals {
  let totals = totalsCache.get(billData);
  if (!totals) {
    totals = computeBillTotals(billData);
    totalsCache.set(billData, totals);
  }
  return totals;
}

/** Returns "your part" of a bill, in the bill's currency. */
export function getMemberTotal(billData: BillData, memberId: string): number {
  return getBillTotals(billData).shares.find(share => share.memberId === memberId)?.amount ?? 0;
}
