/** 'unit' shares one unit ("Split one"); 'line' shares all the units that were free. */
export type SplitKind = 'unit' | 'line';

/** Two phones that start the same split at once derive the same id, and so share its units. */
export function getSplitGroupId(kind: SplitKind, lineId: string, splitNumber: number): string {
  return `${kind}_${lineId}_${splitNumber}`;
}

/**
 * Returns the id of the group that shares the unit of the plain claim `claimId`. Joining it needs
 * no write to that claim, which belongs to another member.
 */
export function getClaimSplitGroupId(claimId: string): string {
  return `claim_${claimId}`;
}

export function getSplitKind(splitGroupId: string): SplitKind {
  return splitGroupId.startsWith('line_') ? 'line' : 'unit';
}
