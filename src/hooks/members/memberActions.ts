import type { Member } from '../../../domain/documents/trip';
import {
  canRemoveMember,
  canUndoPick,
  isPlaceholder,
  type Membership,
} from '../../../domain/permissions';

export type MemberAction = 'rename' | 'undoPick' | 'remove';

/** Returns what to offer the actor for `member`. Users leave by "Leave trip", not by their row. */
export function listMemberActions(
  membership: Membership,
  actorMemberId: string,
  member: Member,
): MemberAction[] {
  const actions: MemberAction[] = [];
  if (isPlaceholder(member)) {
    actions.push('rename');
  }
  if (canUndoPick(membership, actorMemberId, member)) {
    actions.push('undoPick');
  }
  if (member.id !== actorMemberId && canRemoveMember(membership, actorMemberId, member)) {
    actions.push('remove');
  }
  return actions;
}
