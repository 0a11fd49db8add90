import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { MediaStore } from '../../../domain/media';
import { getCollection, getUserRef } from '../common/collections';
import type { Caller } from '../common/defineCallable';
import { runTransaction } from '../common/documents';
import { deleteUnusedPages } from '../scans/pages';
import { deleteAbandonedTrip } from '../trips/deleteAbandonedTrip';
import { findMembership, listTripIds } from '../trips/membership';
import { getActiveMember, loadRoster, markMemberLeft } from '../trips/roster';

/** Leaves whatever the balance: the member stays on the bills and is settled as a placeholder is. */
async function leaveAllTrips(userId: string): Promise<void> {
  for (const tripId of await listTripIds(userId)) {
    await runTransaction(async transaction => {
      const membership = await findMembership(transaction, tripId, userId);
      if (membership) {
        const roster = await loadRoster(transaction, membership.trip);
        markMemberLeft(transaction, roster, getActiveMember(roster, membership.memberId));
      }
    });
  }
}

async function deleteAbandonedTrips(userId: string, mediaStore: MediaStore | null): Promise<void> {
  // After leaving, a user is still the creator only where no other account could take the role.
  const trips = await getCollection('trips').where('creatorId', '==', userId).select().get();
  for (const { id } of trips.docs) {
    await deleteAbandonedTrip(id, mediaStore);
  }
}

async function deleteScans(userId: string, mediaStore: MediaStore | null): Promise<void> {
  const scans = await getCollection('scans')
    .where('userId', '==', userId)
    .select('tripId', 'imageKeys')
    .get();
  for (const scan of scans.docs) {
    await deleteUnusedPages(mediaStore, {
      tripId: scan.get('tripId'),
      keys: scan.get('imageKeys'),
    });
    await scan.ref.delete();
  }
}

async function deleteAuthUser(userId: string): Promise<void> {
  try {
    await getAuth().deleteUser(userId);
  } catch (error) {
    const isAlreadyDeleted =
      error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isAlreadyDeleted) {
      throw error;
    }
  }
}

/**
 * Each step can be repeated and the Auth user is deleted last, so an interrupted deletion can be
 * retried. Purchases are kept: they stop a store transaction from being redeemed again.
 */
export async function deleteAccount(
  { userId }: Caller,
  mediaStore: MediaStore | null,
): Promise<null> {
  await leaveAllTrips(userId);
  await deleteAbandonedTrips(userId, mediaStore);
  await deleteScans(userId, mediaStore);
  await getFirestore().recursiveDelete(getUserRef(userId));
  await deleteAuthUser(userId);
  return null;
}
