import { type ClaimPlan, planShareLostUnit } from './planClaims';
import type { LineClaims, RefusedClaim } from './replayClaims';

/** Lists the refused claims that `memberId` tapped, or that were made for `memberId`. */
export function listLostClaims({ refusedClaims }: LineClaims, memberId: string): RefusedClaim[] {
  return refusedClaims.filter(
    ({ claim }) => claim.byMemberId === memberId || claim.memberId === memberId,
  );
}

export function planDismissLostClaims(lostClaims: readonly RefusedClaim[]): ClaimPlan {
  return { claimsToAdd: [], claimsToRemove: lostClaims.map(({ claim }) => claim) };
}

/** Shares the lost unit once for each member, however many of their claims were refused. */
export function planShareLostClaims(
  lostClaims: readonly RefusedClaim[],
  activeMemberIds: readonly string[],
): ClaimPlan | null {
  const candidates = lostClaims.flatMap(lost => planShareLostUnit(lost)?.claimsToAdd ?? []);
  const claimsToAdd = activeMemberIds.flatMap(
    memberId => candidates.find(claim => claim.memberId === memberId) ?? [],
  );
  return claimsToAdd.length > 0 ? { ...planDismissLostClaims(lostClaims), claimsToAdd } : null;
}
