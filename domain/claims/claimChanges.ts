import type { LineBreakdown } from '../bills/lineBreakdown';
import type { Claim } from '../documents/claim';

export interface ClaimChange {
  lineBreakdown: LineBreakdown;
  kind: 'picked' | 'removed';
  /** The members whose claims started or stopped counting. */
  memberIds: string[];
}

/** Returns the distinct members of the `claims` that are not among `otherClaims`. */
function listMemberIdsOnlyIn(claims: readonly Claim[], otherClaims: readonly Claim[]): string[] {
  const otherClaimIds = new Set(otherClaims.map(claim => claim.id));
  const distinctClaims = claims.filter(claim => !otherClaimIds.has(claim.id));
  return [...new Set(distinctClaims.map(claim => claim.memberId))];
}

/** Lists at most one change a line. The server's copy of a pending claim is not a change. */
export function listClaimChanges(
  previousLines: readonly LineBreakdown[],
  lines: readonly LineBreakdown[],
): ClaimChange[] {
  const previousLinesById = new Map(previousLines.map(previous => [previous.line.id, previous]));
  return lines.flatMap((lineBreakdown): ClaimChange[] => {
    const previous = previousLinesById.get(lineBreakdown.line.id);
    if (!previous || previous === lineBreakdown) {
      return [];
    }
    const previousClaims = previous.lineClaims.countedClaims;
    const claims = lineBreakdown.lineClaims.countedClaims;
    const addedIds = listMemberIdsOnlyIn(claims, previousClaims);
    if (addedIds.length > 0) {
      return [{ lineBreakdown, kind: 'picked', memberIds: addedIds }];
    }
    const removedIds = listMemberIdsOnlyIn(previousClaims, claims);
    return removedIds.length > 0 ? [{ lineBreakdown, kind: 'removed', memberIds: removedIds }] : [];
  });
}
