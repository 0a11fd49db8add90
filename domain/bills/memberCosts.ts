import type { Adjustment } from '../documents/bill';
import { apportionAmount, sumAmounts } from '../money/arithmetic';
import { getLineValue } from './checkTotal';
import type { LineBreakdown, LineCost } from './lineBreakdown';

/** One member's part of a bill, in the bill's currency. */
export interface MemberCost {
  memberId: string;
  /** In line order. Empty on an amount bill. */
  lineCosts: LineCost[];
  /** The sum of `lineCosts`, or the member's share of an amount bill. */
  subtotal: number;
  /** The member's part of each adjustment of the bill. Empty without `lineCosts`. */
  adjustments: Adjustment[];
  /** An equal share of a closed bill's unclaimed units, their adjustments included. */
  unclaimedShare: number;
  /** Of either sign, and 0 for everyone but the payer. */
  rounding: number;
  /** `subtotal` + `adjustments` + `unclaimedShare` + `rounding`. */
  total: number;
}

export type CostsByMemberId = Map<string, MemberCost>;

/** Adds `amount` to one component of a member's cost and to its total. Returns that cost. */
export function addCost(
  costs: CostsByMemberId,
  memberId: string,
  component: 'subtotal' | 'unclaimedShare' | 'rounding',
  amount: number,
): MemberCost {
  let cost = costs.get(memberId);
  if (!cost) {
    cost = {
      memberId,
      lineCosts: [],
      subtotal: 0,
      adjustments: [],
      unclaimedShare: 0,
      rounding: 0,
      total: 0,
    };
    costs.set(memberId, cost);
  }
  cost[component] += amount;
  cost.total += amount;
  return cost;
}

export function addLineCosts(costs: CostsByMemberId, lines: readonly LineBreakdown[]): void {
  for (const line of lines) {
    for (const lineCost of line.costs) {
      addCost(costs, lineCost.memberId, 'subtotal', lineCost.amount).lineCosts.push(lineCost);
    }
  }
}

/**
 * A negative line carries no adjustments. As a negative weight, a refund that nearly cancels the
 * other lines would give their claimers many times the tip.
 */
function sumWeights<Item>(items: readonly Item[], getAmount: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + Math.max(0, getAmount(item)), 0);
}

/** Spreads `adjustments` over `costs` by line value, and returns the parts that no member bears. */
export function addAdjustments(
  costs: CostsByMemberId,
  lines: readonly LineBreakdown[],
  adjustments: readonly Adjustment[],
): { unclaimedPart: number; unassignedPart: number } {
  const totalWeight = sumWeights(lines, ({ line }) => getLineValue(line));
  if (totalWeight === 0 || adjustments.length === 0) {
    return { unclaimedPart: 0, unassignedPart: sumAmounts(adjustments) };
  }
  const memberCosts = [...costs.values()];
  const weights = memberCosts.map(cost => sumWeights(cost.lineCosts, ({ amount }) => amount));
  weights.push(sumWeights(lines, line => line.unclaimedAmount));

  let unclaimedPart = 0;
  for (const { kind, amount } of adjustments) {
    apportionAmount(amount, weights, totalWeight).parts.forEach((part, index) => {
      const cost = memberCosts[index];
      if (cost) {
        cost.adjustments.push({ kind, amount: part });
        cost.total += part;
      } else {
        unclaimedPart += part;
      }
    });
  }
  return { unclaimedPart, unassignedPart: 0 };
}
