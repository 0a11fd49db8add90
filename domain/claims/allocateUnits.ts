import type { Claim } from '../documents/claim';
import { compareByTime } from '../ordering';
import { getClaimSplitGroupId } from './splitGroupId';

/** Units that one plain claim or one split group holds. */
export interface Allocation {
  /** The claim that took the units. It may have been removed since. */
  firstClaim: Claim;
  units: number;
  /** Oldest first. Empty once the units have been freed. */
  claims: Claim[];
}

export interface Refusal {
  claim: Claim;
  /** The newest allocation at the time when `claim` arrived. */
  winner: Allocation;
}

export interface AllocationState {
  /** Oldest first. */
  allocations: Allocation[];
  /** The claims of all `allocations`, oldest first. */
  countedClaims: Claim[];
  refusals: Refusal[];
  freeUnits: number;
}

interface ClaimEvent {
  id: string;
  at: number;
  claim: Claim;
  isRemoval: boolean;
}

/** Returns the `splitGroupId` with which a claim joins `allocation`. */
export function getAllocationGroupId({ firstClaim }: Allocation): string {
  return firstClaim.splitGroupId ?? getClaimSplitGroupId(firstClaim.id);
}

function compareEvents(left: ClaimEvent, right: ClaimEvent): number {
  return compareByTime(left, right) || Number(left.isRemoval) - Number(right.isRemoval);
}

function listEvents(claims: readonly Claim[]): ClaimEvent[] {
  const events = claims.map(claim => ({ id: claim.id, at: claim.at, claim, isRemoval: false }));
  for (const claim of claims) {
    if (claim.removedAt !== null) {
      // A pending removal carries the phone's time, which can be behind the server's.
      const at = Math.max(claim.at, claim.removedAt);
      events.push({ id: claim.id, at, claim, isRemoval: true });
    }
  }
  return events.sort(compareEvents);
}

function applyClaim(state: AllocationState, claim: Claim): void {
  const { splitGroupId } = claim;
  const group =
    splitGroupId &&
    state.allocations.find(allocation => getAllocationGroupId(allocation) === splitGroupId);
  if (group) {
    group.claims.push(claim);
    state.countedClaims.push(claim);
    return;
  }
  const winner = state.freeUnits === 0 && state.allocations.at(-1);
  if (winner) {
    state.refusals.push({ claim, winner });
    return;
  }
  const units = splitGroupId === null ? 1 : Math.min(claim.units, state.freeUnits);
  state.allocations.push({ firstClaim: claim, units, claims: [claim] });
  state.countedClaims.push(claim);
  state.freeUnits -= units;
}

function applyRemoval(state: AllocationState, claim: Claim): void {
  const allocation = state.allocations.find(({ claims }) => claims.includes(claim));
  if (!allocation) {
    state.refusals = state.refusals.filter(refusal => refusal.claim !== claim);
    return;
  }
  state.countedClaims = state.countedClaims.filter(other => other !== claim);
  allocation.claims = allocation.claims.filter(other => other !== claim);
  if (allocation.claims.length === 0) {
    state.allocations = state.allocations.filter(other => other !== allocation);
    state.freeUnits += allocation.units;
  }
}

/** Replays `claims` and their removals by server time over `qty` units, first come first served. */
export function allocateUnits(qty: number, claims: readonly Claim[]): AllocationState {
  const state: AllocationState = {
    allocations: [],
    countedClaims: [],
    refusals: [],
    freeUnits: qty,
  };
  for (const { claim, isRemoval } of listEvents(claims)) {
    if (isRemoval) {
      applyRemoval(state, claim);
    } else {
      applyClaim(state, claim);
    }
  }
  return state;
}
