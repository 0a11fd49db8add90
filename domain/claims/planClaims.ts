import type { Claim, ClaimInput } from '../documents/claim';
import type { LineClaims, RefusedClaim, SplitGroup } from './replayClaims';
import { getSplitGroupId, type SplitKind } from './splitGroupId';

export type NewClaim = Omit<ClaimInput, 'id'>;

/** The writes of one tap. A planner returns null when the tap is refused: disable its control. */
export interface ClaimPlan {
  claimsToAdd: NewClaim[];
  /** More than one only when a member was added twice to the same split or single item. */
  claimsToRemove: Claim[];
}

function planAddition(
  memberIds: readonly string[],
  splitGroupId: string | null,
  units: number,
): ClaimPlan | null {
  const claimsToAdd = [...new Set(memberIds)].map(memberId => ({ memberId, splitGroupId, units }));
  return claimsToAdd.length > 0 ? { claimsToAdd, claimsToRemove: [] } : null;
}

function planRemoval(claims: readonly Claim[], memberId: string): ClaimPlan | null {
  const claimsToRemove = claims.filter(claim => claim.memberId === memberId);
  return claimsToRemove.length > 0 ? { claimsToAdd: [], claimsToRemove } : null;
}

function planGroupJoin(group: SplitGroup, memberIds: readonly string[]): ClaimPlan | null {
  const newMemberIds = memberIds.filter(memberId => !group.memberIds.includes(memberId));
  return planAddition(newMemberIds, group.id, group.units);
}

function isClaimer(lineClaims: LineClaims, memberId: string): boolean {
  return lineClaims.claimers.some(claimer => claimer.memberId === memberId);
}

function findGroup(lineClaims: LineClaims, splitGroupId: string): SplitGroup | undefined {
  return lineClaims.splitGroups.find(group => group.id === splitGroupId);
}

/** Uses the lowest free number, on which phones agree even if they saw different removed claims. */
function getNextGroupId(lineClaims: LineClaims, kind: SplitKind): string {
  let splitNumber = 1;
  while (findGroup(lineClaims, getSplitGroupId(kind, lineClaims.lineId, splitNumber))) {
    splitNumber += 1;
  }
  return getSplitGroupId(kind, lineClaims.lineId, splitNumber);
}

/** +: takes a free unit, or joins those who share a single item. */
export function planPlus(lineClaims: LineClaims, memberId: string): ClaimPlan | null {
  const isRefused =
    lineClaims.qty === 1 ? isClaimer(lineClaims, memberId) : lineClaims.freeUnits === 0;
  return isRefused ? null : planAddition([memberId], null, 1);
}

/** −: removes the member's most recent counted claim. */
export function planMinus(lineClaims: LineClaims, memberId: string): ClaimPlan | null {
  if (lineClaims.qty === 1) {
    return planRemoval(lineClaims.countedClaims, memberId);
  }
  const newestClaim = lineClaims.countedClaims.filter(claim => claim.memberId === memberId).at(-1);
  if (!newestClaim) {
    return null;
  }
  const group = lineClaims.splitGroups.find(({ claims }) => claims.includes(newestClaim));
  return planRemoval(group?.claims ?? [newestClaim], memberId);
}

/** "Split one": joins the oldest split of one unit, or starts one. Refused if already in one. */
export function planSplitOne(lineClaims: LineClaims, memberId: string): ClaimPlan | null {
  const groups = lineClaims.splitGroups.filter(group => group.kind === 'unit');
  if (groups.some(group => group.memberIds.includes(memberId))) {
    return null;
  }
  const [oldestGroup] = groups;
  return oldestGroup
    ? planGroupJoin(oldestGroup, [memberId])
    : planSplitAnother(lineClaims, memberId);
}

/** "Split another": starts a new split with a free unit of a multi-unit line. */
export function planSplitAnother(lineClaims: LineClaims, memberId: string): ClaimPlan | null {
  if (lineClaims.qty === 1 || lineClaims.freeUnits === 0) {
    return null;
  }
  return planAddition([memberId], getNextGroupId(lineClaims, 'unit'), 1);
}

export function planJoinSplit(
  lineClaims: LineClaims,
  memberId: string,
  splitGroupId: string,
): ClaimPlan | null {
  const group = findGroup(lineClaims, splitGroupId);
  return group ? planGroupJoin(group, [memberId]) : null;
}

export function planLeaveSplit(
  lineClaims: LineClaims,
  memberId: string,
  splitGroupId: string,
): ClaimPlan | null {
  const group = findGroup(lineClaims, splitGroupId);
  return group ? planRemoval(group.claims, memberId) : null;
}

/**
 * Shares all free units among `memberIds`. With none free, adds the members to those who already
 * share the line. It removes nobody's claim.
 */
export function planShareLine(
  lineClaims: LineClaims,
  memberIds: readonly string[],
): ClaimPlan | null {
  const nextGroupId = getNextGroupId(lineClaims, 'line');
  if (lineClaims.qty === 1) {
    // The group id keeps these members together if an edit raises the quantity.
    const newMemberIds = memberIds.filter(memberId => !isClaimer(lineClaims, memberId));
    return planAddition(newMemberIds, nextGroupId, 1);
  }
  if (lineClaims.freeUnits > 0) {
    return planAddition(memberIds, nextGroupId, lineClaims.freeUnits);
  }
  const group = lineClaims.splitGroups.find(({ kind }) => kind === 'line');
  return group ? planGroupJoin(group, memberIds) : null;
}

/** "Share it", after losing the last unit: joins its winners and removes the refused claim. */
export function planShareLostUnit(refusedClaim: RefusedClaim): ClaimPlan | null {
  const { claim, winnerMemberIds, shareableGroup } = refusedClaim;
  if (!shareableGroup || winnerMemberIds.includes(claim.memberId)) {
    return null;
  }
  const { id: splitGroupId, units } = shareableGroup;
  return {
    claimsToAdd: [{ memberId: claim.memberId, splitGroupId, units }],
    claimsToRemove: [claim],
  };
}
