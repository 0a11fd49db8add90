import type { Transaction } from 'firebase-admin/firestore';
import { type Product, type Purchase, purchaseSchema } from '../../../domain/documents/purchase';
import type { User } from '../../../domain/documents/user';
import { getCollection, getTripRef, getUserRef } from '../common/collections';
import { decodeAll, updateSynced } from '../common/documents';
import { findMembership, type Membership } from '../trips/membership';

export function addToCounter(
  transaction: Transaction,
  user: User,
  counter: 'packScansLeft' | 'passCreditsLeft',
  delta: number,
): void {
  transaction.update(getUserRef(user.id), counter, Math.max(0, user[counter] + delta));
}

export function activatePass(transaction: Transaction, { trip, memberId }: Membership): void {
  updateSynced(transaction, getTripRef(trip.id), { passActive: true, passBuyerId: memberId });
}

/**
 * Activates a pass and returns `tripId`. If that trip has a pass or `user` is not its member,
 * adds a credit instead and returns null. Reads and then writes.
 */
export async function grantPass(
  transaction: Transaction,
  user: User,
  tripId: string | null,
): Promise<string | null> {
  const membership = tripId === null ? null : await findMembership(transaction, tripId, user.id);
  if (!membership || membership.trip.passActive) {
    addToCounter(transaction, user, 'passCreditsLeft', 1);
    return null;
  }
  activatePass(transaction, membership);
  return tripId;
}

/** Returns the user's paid purchases of `product`, the oldest first. */
export async function listPaidPurchases(
  transaction: Transaction,
  userId: string,
  product: Product,
): Promise<Purchase[]> {
  const purchases = await transaction.get(getCollection('purchases').where('userId', '==', userId));
  return decodeAll(purchaseSchema, purchases)
    .filter(purchase => purchase.product === product && purchase.status === 'paid')
    .sort((a, b) => a.createdAt - b.createdAt);
}
