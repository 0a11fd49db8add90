import type { ShareInput } from '../documents/bill';
import { apportionAmount } from '../money/arithmetic';

export interface EqualSplit {
  /** One for each distinct member, all of the same amount. */
  shares: ShareInput[];
  remainder: number;
}

export function splitEqually(amount: number, memberIds: readonly string[]): EqualSplit {
  const distinctIds = [...new Set(memberIds)];
  const { parts, remainder } = apportionAmount(
    amount,
    distinctIds.map(() => 1),
  );
  const shares = distinctIds.map((memberId, index) => ({ memberId, amount: parts[index] ?? 0 }));
  return { shares, remainder };
}

/**
 * Returns the shares to show and save for an equal split. The payer's share bears the rounding;
 * if the payer takes no part, the shares can differ from `total` by that rounding.
 */
export function computeEqualShares(
  total: number,
  memberIds: readonly string[],
  payerMemberId: string,
): ShareInput[] {
  const { shares, remainder } = splitEqually(total, memberIds);
  return shares.map(({ memberId, amount }) => ({
    memberId,
    // A stored share cannot be negative (0.03 among six). The breakdown derives its own amounts.
    amount: memberId === payerMemberId ? Math.max(0, amount + remainder) : amount,
  }));
}
