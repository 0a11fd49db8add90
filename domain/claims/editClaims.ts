import type { Line } from '../documents/bill';
import type { Claim } from '../documents/claim';
import type { BillData } from '../documents/tripData';
import { groupBy } from '../groupBy';
import { allocateUnits } from './allocateUnits';
import { replayClaims } from './replayClaims';

type LineQuantity = Pick<Line, 'id' | 'qty'>;
type ClaimedLines = Pick<BillData, 'lines' | 'claims'>;

interface LineEdit {
  /** Every claim of the line, removed and refused ones included. */
  claims: readonly Claim[];
  keptClaims: readonly Claim[];
  droppedClaims: readonly Claim[];
}

/** Omits a member's repeated claims on a single item: a higher quantity would charge each one. */
function listEffectiveClaims(line: LineQuantity, claims: readonly Claim[]): readonly Claim[] {
  const { countedClaims } = replayClaims(line, claims);
  if (line.qty > 1) {
    return countedClaims;
  }
  return countedClaims.filter(
    claim => claim === countedClaims.find(other => other.memberId === claim.memberId),
  );
}

/** `newQty` is undefined for a deleted line. */
function computeLineEdit(
  line: LineQuantity,
  claims: readonly Claim[],
  newQty: number | undefined,
): LineEdit {
  const effectiveClaims = listEffectiveClaims(line, claims);
  // Allocating also for a `newQty` of 1 keeps members who each had a unit from sharing one.
  const droppedClaims =
    newQty === undefined
      ? effectiveClaims
      : allocateUnits(newQty, effectiveClaims).refusals.map(refusal => refusal.claim);
  const keptClaims = effectiveClaims.filter(claim => !droppedClaims.includes(claim));
  return { claims, keptClaims, droppedClaims };
}

function listLineEdits(billData: ClaimedLines, newLines: readonly LineQuantity[]): LineEdit[] {
  const newQuantities = new Map(newLines.map(line => [line.id, line.qty]));
  const claimsByLineId = groupBy(billData.claims, claim => claim.lineId);
  return billData.lines
    .filter(line => newQuantities.get(line.id) !== line.qty)
    .map(line =>
      computeLineEdit(line, claimsByLineId.get(line.id) ?? [], newQuantities.get(line.id)),
    );
}

/** Returns the counted claims that no longer fit once `newLines` is saved: the newest ones. */
export function findClaimsDroppedByEdit(
  billData: ClaimedLines,
  newLines: readonly LineQuantity[],
): Claim[] {
  return listLineEdits(billData, newLines).flatMap(edit => edit.droppedClaims);
}

/**
 * Returns the ids to tombstone when `newLines` is saved. On a line that is deleted or changes its
 * quantity these are the dropped claims and also the removed, refused and repeated ones, which a
 * replay under the new quantity could otherwise count.
 */
export function findClaimIdsToDeleteOnEdit(
  billData: ClaimedLines,
  newLines: readonly LineQuantity[],
): string[] {
  return listLineEdits(billData, newLines).flatMap(({ claims, keptClaims }) =>
    claims.filter(claim => !keptClaims.includes(claim)).map(claim => claim.id),
  );
}
