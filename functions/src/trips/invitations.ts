import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../domain/documents/user';
import { isPlaceholder } from '../../../domain/permissions';
import type { CallableRequest, InvitationPreview } from '../../../domain/protocol/callables';
import { extractJoinCode } from '../../../domain/trips/joinCode';
import { loadUser } from '../accounts/loadUser';
import { getUserCollection } from '../common/collections';
import type { Caller } from '../common/defineCallable';
import { runReadOnlyTransaction, runTransaction, SERVER_TIME } from '../common/documents';
import { createJoinCodeError, resolveJoinCode } from './joinCodes';
import { findTrip } from './membership';
import { getPlaceholder } from './placeholders';
import {
  addMember,
  generateMemberId,
  listActiveMembers,
  loadRoster,
  type Roster,
  updateMember,
} from './roster';

/** Checks the code again, since it may have been replaced after it was resolved. */
async function loadInvitedRoster(
  transaction: Transaction,
  tripId: string,
  joinCode: string,
): Promise<Roster> {
  const trip = await findTrip(transaction, tripId);
  if (!trip || trip.joinCode !== extractJoinCode(joinCode)) {
    throw createJoinCodeError();
  }
  return loadRoster(transaction, trip);
}

export async function previewInvitation(
  { userId }: Caller,
  { joinCode }: CallableRequest<'previewInvitation'>,
): Promise<InvitationPreview> {
  const tripId = await resolveJoinCode(userId, joinCode);
  const roster = await runReadOnlyTransaction(transaction =>
    loadInvitedRoster(transaction, tripId, joinCode),
  );
  return {
    tripId,
    tripName: roster.trip.name,
    isAlreadyMember: roster.trip.memberUserIds.includes(userId),
    members: listActiveMembers(roster)
      .sort((a, b) => a.colorIndex - b.colorIndex)
      .map(member => ({
        id: member.id,
        name: member.name,
        colorIndex: member.colorIndex,
        isPlaceholder: isPlaceholder(member),
      })),
  };
}

function getAccountFields(user: User) {
  return { userId: user.id, name: user.displayName, joinedAt: SERVER_TIME, leftAt: null };
}

/** Claims, bills and payments refer to the member, so they all carry over with this one write. */
function pickPlaceholder(
  transaction: Transaction,
  roster: Roster,
  user: User,
  placeholderId: string,
): void {
  const placeholder = getPlaceholder(roster, placeholderId);
  updateMember(transaction, roster, placeholderId, {
    ...getAccountFields(user),
    placeholderName: placeholder.name,
  });
}

/** Without a `placeholderId`, a user who left gets their former member back. */
export async function joinTrip(
  { userId }: Caller,
  { joinCode, placeholderId }: CallableRequest<'joinTrip'>,
): Promise<{ tripId: string }> {
  const tripId = await resolveJoinCode(userId, joinCode);
  const formerMembershipRef = getUserCollection(userId, 'formerMemberships').doc(tripId);

  await runTransaction(async transaction => {
    const user = await loadUser(transaction, userId);
    const formerMembership = await transaction.get(formerMembershipRef);
    const roster = await loadInvitedRoster(transaction, tripId, joinCode);
    if (roster.trip.memberUserIds.includes(userId)) {
      return;
    }

    if (placeholderId !== null) {
      pickPlaceholder(transaction, roster, user, placeholderId);
    } else if (formerMembership.exists) {
      updateMember(transaction, roster, formerMembership.get('memberId'), getAccountFields(user));
      transaction.delete(formerMembershipRef);
    } else {
      addMember(transaction, roster, {
        id: generateMemberId(tripId),
        name: user.displayName,
        userId,
      });
    }
  });
  return { tripId };
}
