import type { Bill } from './documents/bill';
import type { Claim } from './documents/claim';
import type { Transfer } from './documents/settlement';
import type { Member, Trip } from './documents/trip';

/** The part of a TripData that permissions depend on. */
export interface Membership {
  trip: Pick<Trip, 'creatorId'>;
  members: readonly Member[];
}

type BillOwners = Pick<Bill, 'createdBy' | 'payerMemberId'>;

/** True for a member who has not left, placeholders included. */
export function isActiveMember(member: Pick<Member, 'leftAt'>): boolean {
  return member.leftAt === null;
}

export function isPlaceholder(member: Pick<Member, 'userId' | 'leftAt'>): boolean {
  return member.userId === null && isActiveMember(member);
}

function findActiveMember({ members }: Membership, memberId: string): Member | undefined {
  return members.find(member => member.id === memberId && isActiveMember(member));
}

/** Returns null for a placeholder, a member who left and an unknown `memberId`. */
function findUserId(membership: Membership, memberId: string): string | null {
  return findActiveMember(membership, memberId)?.userId ?? null;
}

function hasAccount(membership: Membership, memberId: string): boolean {
  return findUserId(membership, memberId) !== null;
}

export function isTripCreator(membership: Membership, memberId: string): boolean {
  return findUserId(membership, memberId) === membership.trip.creatorId;
}

/** Anyone may remove themselves or a placeholder; only the creator may remove another account. */
export function canRemoveMember(
  membership: Membership,
  actorMemberId: string,
  member: Member,
): boolean {
  return (
    hasAccount(membership, actorMemberId) &&
    isActiveMember(member) &&
    (member.id === actorMemberId ||
      isPlaceholder(member) ||
      isTripCreator(membership, actorMemberId))
  );
}

/** The creator may not undo their own pick: that would leave the trip without a balance check. */
export function canUndoPick(
  membership: Membership,
  actorMemberId: string,
  member: Member,
): boolean {
  return (
    isActiveMember(member) &&
    member.placeholderName !== null &&
    member.id !== actorMemberId &&
    isTripCreator(membership, actorMemberId)
  );
}

/** Whether the actor may edit, close, reopen or delete `bill`. */
export function canManageBill(
  membership: Membership,
  actorMemberId: string,
  bill: BillOwners,
): boolean {
  if (actorMemberId === bill.createdBy || actorMemberId === bill.payerMemberId) {
    return hasAccount(membership, actorMemberId);
  }
  const hasOwnerLeft =
    !hasAccount(membership, bill.createdBy) || !findActiveMember(membership, bill.payerMemberId);
  return hasOwnerLeft && isTripCreator(membership, actorMemberId);
}

/** Whether the actor may remove `claim`. The caller checks that `bill` is open. */
export function canRemoveClaim(
  membership: Membership,
  actorMemberId: string,
  bill: BillOwners,
  claim: Pick<Claim, 'memberId' | 'byMemberId'>,
): boolean {
  return (
    hasAccount(membership, actorMemberId) &&
    (actorMemberId === claim.byMemberId ||
      actorMemberId === claim.memberId ||
      !hasAccount(membership, claim.memberId) ||
      canManageBill(membership, actorMemberId, bill))
  );
}

/** Whether the actor may record or undo a payment between the parties of `transfer`. */
export function canManagePayment(
  membership: Membership,
  actorMemberId: string,
  transfer: Pick<Transfer, 'fromMemberId' | 'toMemberId'>,
): boolean {
  return (
    hasAccount(membership, actorMemberId) &&
    [transfer.fromMemberId, transfer.toMemberId].some(
      partyId => partyId === actorMemberId || !hasAccount(membership, partyId),
    )
  );
}
