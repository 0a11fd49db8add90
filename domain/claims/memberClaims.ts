import type { ClaimPlan } from './planClaims';
import type { LineClaims } from './replayClaims';
import type { Claim } from '../documents/claim';

export function listMemberClaims({ countedClaims }: LineClaims, memberId: string): Claim[] {
  return countedClaims.filter(claim => claim.memberId === memberId);
}

/** A proxy claim is one that another member tapped for `memberId`. */
function listProxyClaims(lineClaims: LineClaims, memberId: string): Claim[] {
  return listMemberClaims(lineClaims, memberId).filter(claim => claim.byMemberId !== memberId);
}

/** Lists the distinct members who claimed the line for `memberId`. */
export function listProxyMemberIds(lineClaims: LineClaims, memberId: string): string[] {
  return [...new Set(listProxyClaims(lineClaims, memberId).map(claim => claim.byMemberId))];
}

/** Removes what others claimed for `memberId`, and keeps what that member tapped. */
export function planRemoveProxyClaims(lineClaims: LineClaims, memberId: string): ClaimPlan {
  return { claimsToAdd: [], claimsToRemove: listProxyClaims(lineClaims, memberId) };
}

export function planRemoveMemberClaims(lineClaims: LineClaims, memberId: string): ClaimPlan {
  return { claimsToAdd: [], claimsToRemove: listMemberClaims(lineClaims, memberId) };
}
