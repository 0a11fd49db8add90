import { type LineClaims, replayClaims, type SplitGroup } from '../claims/replayClaims';
import type { Line } from '../documents/bill';
import type { Claim } from '../documents/claim';
import { scaleAmount } from '../money/arithmetic';
import type { Fraction } from '../money/fraction';
import { getLineValue } from './checkTotal';

/** One member's cost of one line, before adjustments. */
export interface LineCost {
  line: Line;
  memberId: string;
  units: Fraction;
  amount: number;
}

export interface LineBreakdown {
  line: Line;
  /** The input of the claim planners. */
  lineClaims: LineClaims;
  /** In the order of `lineClaims.claimers`. */
  costs: readonly LineCost[];
  /** The value of the free units, before adjustments. */
  unclaimedAmount: number;
}

const lineCache = new WeakMap<Line, { claims: readonly Claim[]; breakdown: LineBreakdown }>();

export function computeLineBreakdown(line: Line, claims: readonly Claim[]): LineBreakdown {
  const lineClaims = replayClaims(line, claims);
  const value = getLineValue(line);
  const qty = BigInt(line.qty);
  const costs = lineClaims.claimers.map(({ memberId, units }) => ({
    line,
    memberId,
    units,
    amount: scaleAmount(value, units.numerator, units.denominator * qty),
  }));
  const unclaimedAmount = scaleAmount(value, lineClaims.freeUnits, line.qty);
  return { line, lineClaims, costs, unclaimedAmount };
}

function hasSameClaims(left: readonly Claim[], right: readonly Claim[]): boolean {
  return left.length === right.length && left.every(claim => right.includes(claim));
}

/** Returns the same object while `line` and each of its `claims` keep their identity. */
export function getLineBreakdown(line: Line, claims: readonly Claim[]): LineBreakdown {
  const cached = lineCache.get(line);
  if (cached && hasSameClaims(cached.claims, claims)) {
    return cached.breakdown;
  }
  const breakdown = computeLineBreakdown(line, claims);
  lineCache.set(line, { claims, breakdown });
  return breakdown;
}

/** For display: what `group` costs each of its members, as in "share one · 2.40 each". */
export function getSplitCost(line: Line, group: Pick<SplitGroup, 'units' | 'memberIds'>): number {
  return scaleAmount(getLineValue(line), group.units, line.qty * group.memberIds.length);
}
