import type { Member } from '../../../domain/documents/trip';
import {
  isActiveMember,
  isPlaceholder,
  isTripCreator,
  type Membership,
} from '../../../domain/permissions';

export type MemberAction = 'rename' | 'undoPick' | 'remove';

/** Returns what to offer the actor for `member`. Users leave by "Leave trip", not by their row. */
export function listMemberActions(
  membership: Membership,
  actorMemberId: string,
  member: Member,
): MemberAction[] {
  if (isPlaceholder(member)) {
    return ['rename', 'remove'];
  }
  const isOtherAccount = isActiveMember(member) && member.id !== actorMemberId;
  if (!isOtherAccount || !isTripCreator(membership, actorMemberId)) {
    return [];
  }
  return member.placeholderName === null ? ['remove'] : ['undoPick', 'remove'];
}
