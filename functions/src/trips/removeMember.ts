import type { WhereFilterOp } from 'firebase-admin/firestore';
import type { Member } from '../../../domain/documents/trip';
import type { TripCollection } from '../../../domain/documents/tripData';
import { canRemoveMember, isPlaceholder } from '../../../domain/permissions';
import { AppError } from '../../../domain/protocol/errors';
import { getTripCollection } from '../common/collections';
import { runReadOnlyTransaction, runTransaction, SERVER_TIME } from '../common/documents';
import type { RateFeed } from '../rates/rateFeed';
import { assertSettled } from './assertSettled';
import { loadTripData } from './loadTripData';
import { getActiveMember, markMemberLeft, updateMember } from './roster';
import { loadTripContext, type TripContext } from './tripContext';

interface Removal {
  tripId: string;
  userId: string;
  /** Null removes the caller's own member. */
  memberId: string | null;
}

const MEMBER_REFERENCES: [TripCollection, string, WhereFilterOp][] = [
  ['bills', 'payerMemberId', '=='],
  ['bills', 'createdBy', '=='],
  ['bills', 'unclaimedSharedBy', 'array-contains'],
  ['shares', 'memberId', '=='],
  ['claims', 'memberId', '=='],
  ['claims', 'byMemberId', '=='],
  ['settlements', 'fromMemberId', '=='],
  ['settlements', 'toMemberId', '=='],
  ['settlements', 'byMemberId', '=='],
];

function getRemovableMember(context: TripContext, memberId: string | null): Member {
  const member = getActiveMember(context, memberId ?? context.memberId);
  if (!canRemoveMember(context, context.memberId, member)) {
    throw new AppError('notTripCreator', `member ${context.memberId} cannot remove ${member.id}`);
  }
  return member;
}

async function isReferenced(
  { transaction, trip }: TripContext,
  memberId: string,
): Promise<boolean> {
  const snapshots = await Promise.all(
    MEMBER_REFERENCES.map(([collection, field, operator]) =>
      transaction.get(
        getTripCollection(trip.id, collection).where(field, operator, memberId).limit(1),
      ),
    ),
  );
  return snapshots.some(snapshot => !snapshot.empty);
}

export async function removeMember(
  { tripId, userId, memberId }: Removal,
  rateFeeds: readonly RateFeed[],
): Promise<void> {
  // The balance is read without locks, which would stall every claim of the trip. A debt that
  // arrives meanwhile stays visible and is settled as for any member who left.
  const { removedId, tripData } = await runReadOnlyTransaction(async transaction => {
    const context = await loadTripContext(transaction, tripId, userId);
    const { id } = getRemovableMember(context, memberId);
    return { removedId: id, tripData: await loadTripData(context) };
  });
  await assertSettled(tripData, removedId, rateFeeds);

  await runTransaction(async transaction => {
    const context = await loadTripContext(transaction, tripId, userId);
    const member = getRemovableMember(context, removedId);
    if (isPlaceholder(member) && !(await isReferenced(context, member.id))) {
      updateMember(transaction, context, member.id, {
        userId: null,
        leftAt: SERVER_TIME,
        deleted: true,
      });
    } else {
      markMemberLeft(transaction, context, member);
    }
  });
}
