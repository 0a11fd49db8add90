import { planShareLine } from './planClaims';
import type { LineClaims } from './replayClaims';

export interface SharePreview {
  /** The units that would be shared. */
  units: number;
  /** The members who already share those units, and stay. */
  currentMemberIds: readonly string[];
  /** The members who can be added. */
  candidateIds: readonly string[];
}

/** Describes what `planShareLine` would do for any subset of `memberIds`. */
export function previewShare(lineClaims: LineClaims, memberIds: readonly string[]): SharePreview {
  const newClaims = planShareLine(lineClaims, memberIds)?.claimsToAdd ?? [];
  const [firstClaim] = newClaims;
  const group = lineClaims.splitGroups.find(({ id }) => id === firstClaim?.splitGroupId);
  return {
    units: firstClaim?.units ?? 0,
    currentMemberIds:
      lineClaims.qty === 1
        ? lineClaims.claimers.map(claimer => claimer.memberId)
        : (group?.memberIds ?? []),
    candidateIds: newClaims.map(claim => claim.memberId),
  };
}
