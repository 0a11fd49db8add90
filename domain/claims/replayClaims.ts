import type { Line } from '../documents/bill';
import type { Claim } from '../documents/claim';
import { addFractions, createFraction, type Fraction, ZERO } from '../money/fraction';
import { compareByTime } from '../ordering';
import {
  type Allocation,
  allocateUnits,
  getAllocationGroupId,
  type Refusal,
} from './allocateUnits';
import { getSplitKind, type SplitKind } from './splitGroupId';

export interface Claimer {
  memberId: string;
  /** Plain units plus the fractions from splits. */
  units: Fraction;
  /** Units held outside any split. 0 on a line of quantity 1, which its claimers share. */
  plainUnits: number;
}

export interface SplitGroup {
  id: string;
  kind: SplitKind;
  /** The units that the group holds, which can be fewer than it asked for. */
  units: number;
  /** Distinct, in order of joining. */
  memberIds: readonly string[];
  claims: readonly Claim[];
}

/** A claim that arrived at a full line. Removing it dismisses it. */
export interface RefusedClaim {
  claim: Claim;
  /** Who got the last unit. */
  winnerMemberIds: readonly string[];
  /** The group to join to share that unit; null once the winners have freed it. */
  shareableGroup: Pick<SplitGroup, 'id' | 'units'> | null;
}

export interface LineClaims {
  lineId: string;
  qty: number;
  freeUnits: number;
  /** Oldest first. */
  countedClaims: readonly Claim[];
  /** One for each member with a counted claim. */
  claimers: readonly Claimer[];
  /** Oldest first. Empty on a line of quantity 1. */
  splitGroups: readonly SplitGroup[];
  refusedClaims: readonly RefusedClaim[];
}

function listMemberIds(claims: readonly Claim[]): string[] {
  const memberIds = claims.map(claim => claim.memberId);
  return memberIds.length < 2
    ? memberIds
    : memberIds.filter((memberId, index) => memberIds.indexOf(memberId) === index);
}

function isSplit({ claims }: Allocation): boolean {
  return claims.some(claim => claim.splitGroupId !== null);
}

function toSplitGroup(allocation: Allocation): SplitGroup {
  const { units, claims } = allocation;
  const id = getAllocationGroupId(allocation);
  return { id, kind: getSplitKind(id), units, memberIds: listMemberIds(claims), claims };
}

function toRefusedClaim({ claim, winner }: Refusal): RefusedClaim {
  if (winner.claims.length === 0) {
    return { claim, winnerMemberIds: [winner.firstClaim.memberId], shareableGroup: null };
  }
  const { id, units, memberIds } = toSplitGroup(winner);
  return { claim, winnerMemberIds: memberIds, shareableGroup: { id, units } };
}

function listClaimers(allocations: readonly Allocation[]): Claimer[] {
  const claimers: Claimer[] = [];
  for (const allocation of allocations) {
    const memberIds = listMemberIds(allocation.claims);
    const units = createFraction(allocation.units, memberIds.length);
    const plainUnits = isSplit(allocation) ? 0 : 1;
    for (const memberId of memberIds) {
      const claimer = claimers.find(other => other.memberId === memberId);
      if (claimer) {
        claimer.units = addFractions(claimer.units, units);
        claimer.plainUnits += plainUnits;
      } else {
        claimers.push({ memberId, units, plainUnits });
      }
    }
  }
  return claimers;
}

/** A line of quantity 1 is never full: all its distinct claimers share it. */
function replaySingleItem(lineId: string, claims: readonly Claim[]): LineClaims {
  const countedClaims = claims.filter(claim => claim.removedAt === null).sort(compareByTime);
  const memberIds = listMemberIds(countedClaims);
  const units = memberIds.length === 0 ? ZERO : createFraction(1, memberIds.length);
  return {
    lineId,
    qty: 1,
    freeUnits: memberIds.length === 0 ? 1 : 0,
    countedClaims,
    claimers: memberIds.map(memberId => ({ memberId, units, plainUnits: 0 })),
    splitGroups: [],
    refusedClaims: [],
  };
}

/** Derives who holds the units of `line` from its `claims`, in any order, removed ones included. */
export function replayClaims(line: Pick<Line, 'id' | 'qty'>, claims: readonly Claim[]): LineClaims {
  if (line.qty === 1) {
    return replaySingleItem(line.id, claims);
  }
  const { allocations, countedClaims, refusals, freeUnits } = allocateUnits(line.qty, claims);
  return {
    lineId: line.id,
    qty: line.qty,
    freeUnits,
    countedClaims,
    claimers: listClaimers(allocations),
    splitGroups: allocations.filter(isSplit).map(toSplitGroup),
    refusedClaims: refusals.map(toRefusedClaim),
  };
}

export function getMemberUnits({ claimers }: LineClaims, memberId: string): Fraction {
  return claimers.find(claimer => claimer.memberId === memberId)?.units ?? ZERO;
}
