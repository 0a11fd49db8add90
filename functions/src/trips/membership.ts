import type { Transaction } from 'firebase-admin/firestore';
import { type Trip, tripSchema } from '../../../domain/documents/trip';
import { AppError } from '../../../domain/protocol/errors';
import { getCollection, getTripRef } from '../common/collections';
import { decodeIfExists } from '../common/documents';

/** A user as a member of one trip. */
export interface Membership {
  trip: Trip;
  userId: string;
  memberId: string;
}

export async function findTrip(transaction: Transaction, tripId: string): Promise<Trip | null> {
  return decodeIfExists(tripSchema, await transaction.get(getTripRef(tripId)));
}

export async function findMembership(
  transaction: Transaction,
  tripId: string,
  userId: string,
): Promise<Membership | null> {
  const trip = await findTrip(transaction, tripId);
  const memberId = trip?.memberIdsByUserId[userId];
  return trip && memberId ? { trip, userId, memberId } : null;
}

/** A missing trip is also `notMember`, so that an outsider cannot probe for trip ids. */
export async function loadMembership(
  transaction: Transaction,
  tripId: string,
  userId: string,
): Promise<Membership> {
  const membership = await findMembership(transaction, tripId, userId);
  if (!membership) {
    throw new AppError('notMember', `user ${userId} is not a member of trip ${tripId}`);
  }
  return membership;
}

export async function listTripIds(userId: string): Promise<string[]> {
  const trips = await getCollection('trips')
    .where('memberUserIds', 'array-contains', userId)
    .select()
    .get();
  return trips.docs.map(({ id }) => id);
}
