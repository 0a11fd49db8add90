import type { FieldValue, Transaction } from 'firebase-admin/firestore';
import { type Member, memberSchema, type Trip } from '../../../domain/documents/trip';
import { MAX_MEMBERS_PER_TRIP } from '../../../domain/limits';
import { isActiveMember } from '../../../domain/permissions';
import { AppError } from '../../../domain/protocol/errors';
import { getTripCollection, getTripRef, getUserCollection } from '../common/collections';
import { decodeAll, SERVER_TIME, setSynced, updateSynced } from '../common/documents';

/** A trip with all its member documents, tombstones included. */
export interface Roster {
  trip: Trip;
  members: Member[];
}

type NewMember = Pick<Member, 'id' | 'name' | 'userId'>;

interface MemberChanges extends Partial<Pick<Member, 'name' | 'placeholderName' | 'deleted'>> {
  userId: string | null;
  leftAt: FieldValue | null;
  joinedAt?: FieldValue;
}

export async function loadRoster(transaction: Transaction, trip: Trip): Promise<Roster> {
  const members = await transaction.get(getTripCollection(trip.id, 'members'));
  return { trip, members: decodeAll(memberSchema, members) };
}

/** Returns the members who have not left, the longest-standing first. */
export function listActiveMembers({ members }: Roster): Member[] {
  return members.filter(isActiveMember).sort((a, b) => a.joinedAt - b.joinedAt);
}

export function getActiveMember(roster: Roster, memberId: string): Member {
  const member = listActiveMembers(roster).find(({ id }) => id === memberId);
  if (!member) {
    throw new AppError('memberNotFound', `trip ${roster.trip.id} has no active member ${memberId}`);
  }
  return member;
}

/** Returns the trip's fields that index `activeMembers` for the security rules. */
export function indexMembers(activeMembers: Pick<Member, 'id' | 'userId'>[]) {
  const accounts = activeMembers.flatMap(({ id, userId }) => (userId ? [{ id, userId }] : []));
  return {
    activeMemberIds: activeMembers.map(({ id }) => id),
    memberUserIds: accounts.map(({ userId }) => userId),
    memberIdsByUserId: Object.fromEntries(accounts.map(({ id, userId }) => [userId, id])),
  };
}

/** `activeMembers` is ordered by seniority, which decides who succeeds a creator who is gone. */
function updateMemberIndex(
  transaction: Transaction,
  trip: Trip,
  activeMembers: Pick<Member, 'id' | 'userId'>[],
): void {
  if (activeMembers.length > MAX_MEMBERS_PER_TRIP) {
    throw new AppError('memberLimitReached', `trip ${trip.id} has ${MAX_MEMBERS_PER_TRIP} members`);
  }
  const index = indexMembers(activeMembers);
  const successorId = index.memberUserIds[0] ?? trip.creatorId;
  const creatorId = index.memberUserIds.includes(trip.creatorId) ? trip.creatorId : successorId;
  updateSynced(transaction, getTripRef(trip.id), { ...index, creatorId });
}

export function generateMemberId(tripId: string): string {
  return getTripCollection(tripId, 'members').doc().id;
}

export function createMemberDocument(
  transaction: Transaction,
  tripId: string,
  { id, ...fields }: NewMember & Pick<Member, 'colorIndex'>,
): void {
  setSynced(transaction, getTripCollection(tripId, 'members').doc(id), {
    ...fields,
    placeholderName: null,
    joinedAt: SERVER_TIME,
    leftAt: null,
  });
}

export function addMember(transaction: Transaction, roster: Roster, member: NewMember): void {
  createMemberDocument(transaction, roster.trip.id, {
    ...member,
    colorIndex: roster.members.length,
  });
  updateMemberIndex(transaction, roster.trip, [...listActiveMembers(roster), member]);
}

/** Changes a member's account or presence, and the trip's index and creator with it. */
export function updateMember(
  transaction: Transaction,
  roster: Roster,
  memberId: string,
  changes: MemberChanges,
): void {
  updateSynced(transaction, getTripCollection(roster.trip.id, 'members').doc(memberId), changes);
  const otherMembers = listActiveMembers(roster).filter(({ id }) => id !== memberId);
  const changedMembers = changes.leftAt === null ? [{ id: memberId, userId: changes.userId }] : [];
  updateMemberIndex(transaction, roster.trip, [...otherMembers, ...changedMembers]);
}

export function markMemberLeft(transaction: Transaction, roster: Roster, member: Member): void {
  updateMember(transaction, roster, member.id, { userId: null, leftAt: SERVER_TIME });
  if (member.userId !== null) {
    const formerMemberships = getUserCollection(member.userId, 'formerMemberships');
    transaction.set(formerMemberships.doc(roster.trip.id), { memberId: member.id });
  }
}
