import type { BillData } from '../documents/tripData';
import { groupBy } from '../groupBy';
import { sumBy } from '../money/arithmetic';
import { checkLineTotal, checkShareTotal, getLineValue, type TotalCheck } from './checkTotal';
import { splitEqually } from './equalShares';
import { getLineBreakdown, type LineBreakdown } from './lineBreakdown';
import {
  addAdjustments,
  addCost,
  addLineCosts,
  type CostsByMemberId,
  type MemberCost,
} from './memberCosts';

/** The members' totals + `unclaimedAmount` + `unassignedAmount` equal the bill's total exactly. */
export interface BillBreakdown {
  /** In line order. An unchanged line keeps its identity. Empty on an amount bill. */
  lines: readonly LineBreakdown[];
  /** Members with a part in the bill, and the payer if there is rounding to bear. */
  costsByMemberId: ReadonlyMap<string, MemberCost>;
  totalCheck: TotalCheck;
  /** Units that nobody claimed, also after the bill is closed. */
  unclaimedUnitCount: number;
  /** Unclaimed units with their adjustments, left with the payer. 0 once they are shared. */
  unclaimedAmount: number;
  /** The mismatch, and adjustments with no line to carry them. Left with the payer. */
  unassignedAmount: number;
  /** The claimed part of the lines' value, from 0 to 1, for a progress bar. */
  progress: number;
}

type LineSplitter = typeof getLineBreakdown;
type UnroundedBreakdown = BillBreakdown & { costsByMemberId: CostsByMemberId };

const billCache = new WeakMap<BillData, BillBreakdown>();

function computeProgress(lines: readonly LineBreakdown[], unclaimedUnitCount: number): number {
  if (unclaimedUnitCount === 0) {
    return 1;
  }
  const value = sumBy(lines, ({ line }) => Math.abs(getLineValue(line)));
  const unclaimedValue = sumBy(lines, line => Math.abs(line.unclaimedAmount));
  return value === 0 ? 0 : (value - unclaimedValue) / value;
}

function splitItemisedBill(billData: BillData, splitLine: LineSplitter): UnroundedBreakdown {
  const { bill } = billData;
  const claimsByLineId = groupBy(billData.claims, claim => claim.lineId);
  const lines = billData.lines.map(line => splitLine(line, claimsByLineId.get(line.id) ?? []));
  const costs: CostsByMemberId = new Map();
  addLineCosts(costs, lines);
  const { unclaimedPart, unassignedPart } = addAdjustments(costs, lines, bill.adjustments);

  const unclaimedUnitCount = sumBy(lines, line => line.lineClaims.freeUnits);
  const unclaimedAmount = sumBy(lines, line => line.unclaimedAmount) + unclaimedPart;
  const isUnclaimedShared =
    bill.status === 'closed' && bill.unclaimedSharedBy.length > 0 && unclaimedUnitCount > 0;
  if (isUnclaimedShared) {
    for (const share of splitEqually(unclaimedAmount, bill.unclaimedSharedBy).shares) {
      addCost(costs, share.memberId, 'unclaimedShare', share.amount);
    }
  }

  const totalCheck = checkLineTotal(bill, billData.lines);
  return {
    lines,
    costsByMemberId: costs,
    totalCheck,
    unclaimedUnitCount,
    unclaimedAmount: isUnclaimedShared ? 0 : unclaimedAmount,
    unassignedAmount: totalCheck.difference + unassignedPart,
    progress: isUnclaimedShared ? 1 : computeProgress(lines, unclaimedUnitCount),
  };
}

function splitAmountBill({ bill, shares: storedShares }: BillData): UnroundedBreakdown {
  const memberIds = storedShares.map(share => share.memberId);
  const isEqualSplit = bill.splitMode === 'equal' && memberIds.length > 0;
  const shares = isEqualSplit ? splitEqually(bill.total, memberIds).shares : storedShares;
  const costs: CostsByMemberId = new Map();
  for (const share of shares) {
    addCost(costs, share.memberId, 'subtotal', share.amount);
  }
  // What an equal split leaves over is rounding, never a mismatch.
  const totalCheck = isEqualSplit
    ? { sum: bill.total, difference: 0, hasMismatch: false }
    : checkShareTotal(bill.total, shares);
  return {
    lines: [],
    costsByMemberId: costs,
    totalCheck,
    unclaimedUnitCount: 0,
    unclaimedAmount: 0,
    unassignedAmount: totalCheck.difference,
    progress: 1,
  };
}

/** Not memoized: callers use `getBillBreakdown` or `getBillTotals`. */
export function computeBillBreakdown(billData: BillData, splitLine: LineSplitter): BillBreakdown {
  const { bill } = billData;
  const breakdown =
    bill.splitMode === 'items' ? splitItemisedBill(billData, splitLine) : splitAmountBill(billData);
  const costSum = sumBy([...breakdown.costsByMemberId.values()], cost => cost.total);
  const rounding = bill.total - costSum - breakdown.unclaimedAmount - breakdown.unassignedAmount;
  if (rounding !== 0) {
    addCost(breakdown.costsByMemberId, bill.payerMemberId, 'rounding', rounding);
  }
  return breakdown;
}

/** Splits a bill among its members, in the bill's currency. Memoized by `billData` identity. */
export function getBillBreakdown(billData: BillData): BillBreakdown {
  let breakdown = billCache.get(billData);
  if (!breakdown) {
    breakdown = computeBillBreakdown(billData, getLineBreakdown);
    billCache.set(billData, breakdown);
  }
  return breakdown;
}
