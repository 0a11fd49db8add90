import type { Transaction } from 'firebase-admin/firestore';
import { isTripCreator } from '../../../domain/permissions';
import { AppError } from '../../../domain/protocol/errors';
import { loadMembership, type Membership } from './membership';
import { loadRoster, type Roster } from './roster';

/** A transaction that has read a trip, its members, and which of them the caller is. */
export interface TripContext extends Membership, Roster {
  transaction: Transaction;
}

export async function loadTripContext(
  transaction: Transaction,
  tripId: string,
  userId: string,
): Promise<TripContext> {
  const membership = await loadMembership(transaction, tripId, userId);
  return { transaction, ...membership, ...(await loadRoster(transaction, membership.trip)) };
}

export function assertTripCreator(context: TripContext): void {
  if (!isTripCreator(context, context.memberId)) {
    throw new AppError(
      'notTripCreator',
      `user ${context.userId} is not the creator of trip ${context.trip.id}`,
    );
  }
}

export function assertMemberIds(memberIds: readonly string[], allowedIds: readonly string[]): void {
  const unknownId = memberIds.find(memberId => !allowedIds.includes(memberId));
  if (unknownId !== undefined) {
    throw new AppError('memberNotFound', `member ${unknownId} is not in the trip`);
  }
}
