import type { Member } from '../../../domain/documents/trip';
import { canUndoPick, isPlaceholder } from '../../../domain/permissions';
import type { CommandOfType } from '../../../domain/protocol/commands';
import { AppError } from '../../../domain/protocol/errors';
import { getTripCollection, getTripRef } from '../common/collections';
import { updateSynced } from '../common/documents';
import { addMember, getActiveMember, type Roster, updateMember } from './roster';
import { assertTripCreator, type TripContext } from './tripContext';

export function getPlaceholder(roster: Roster, memberId: string): Member {
  const member = getActiveMember(roster, memberId);
  if (!isPlaceholder(member)) {
    throw new AppError('placeholderTaken', `member ${memberId} has an account`, {
      name: member.placeholderName ?? member.name,
    });
  }
  return member;
}

export function addPlaceholder(
  context: TripContext,
  { memberId, name }: CommandOfType<'addPlaceholder'>,
): void {
  if (!context.members.some(member => member.id === memberId)) {
    addMember(context.transaction, context, { id: memberId, name, userId: null });
  }
}

export function renamePlaceholder(context: TripContext, memberId: string, name: string): void {
  const { id } = getPlaceholder(context, memberId);
  updateSynced(context.transaction, getTripCollection(context.trip.id, 'members').doc(id), {
    name,
  });
}

/** The member keeps its claims, bills and payments; its user loses access and can join again. */
export function undoPlaceholderPick(context: TripContext, memberId: string): void {
  const { transaction, trip } = context;
  assertTripCreator(context);
  const member = getActiveMember(context, memberId);
  if (member.placeholderName === null) {
    throw new AppError('memberNotFound', `member ${memberId} is not a picked placeholder`);
  }
  if (!canUndoPick(context, context.memberId, member)) {
    throw new AppError('permissionDenied', `member ${memberId} cannot undo their own pick`);
  }
  updateMember(transaction, context, memberId, {
    name: member.placeholderName,
    placeholderName: null,
    userId: null,
    leftAt: null,
  });
  // The pass stays, but the placeholder did not buy it.
  if (trip.passBuyerId === memberId) {
    updateSynced(transaction, getTripRef(trip.id), { passBuyerId: null });
  }
}
