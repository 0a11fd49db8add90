import type { CallableRequest } from '../../../domain/protocol/callables';
import { AppError } from '../../../domain/protocol/errors';
import { loadUser } from '../accounts/loadUser';
import { getTripRef } from '../common/collections';
import type { Caller } from '../common/defineCallable';
import { runTransaction, SERVER_TIME } from '../common/documents';
import { reserveJoinCode } from './joinCodes';
import { findTrip } from './membership';
import { createMemberDocument, generateMemberId, indexMembers } from './roster';

export async function createTrip(
  { userId }: Caller,
  { tripId, name, homeCurrency }: CallableRequest<'createTrip'>,
): Promise<null> {
  await runTransaction(async transaction => {
    const user = await loadUser(transaction, userId);
    const existingTrip = await findTrip(transaction, tripId);
    if (existingTrip?.memberUserIds.includes(userId)) {
      return;
    }
    if (existingTrip) {
      throw new AppError('permissionDenied', `tripId ${tripId} is taken`);
    }

    const joinCode = await reserveJoinCode(transaction, tripId);
    const creator = { id: generateMemberId(tripId), name: user.displayName, userId, colorIndex: 0 };
    createMemberDocument(transaction, tripId, creator);
    transaction.create(getTripRef(tripId), {
      name,
      homeCurrency,
      joinCode,
      creatorId: userId,
      passActive: false,
      passBuyerId: null,
      status: 'open',
      ...indexMembers([creator]),
      createdAt: SERVER_TIME,
      updatedAt: SERVER_TIME,
    });
  });
  return null;
}
