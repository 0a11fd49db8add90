import { getFirestore } from 'firebase-admin/firestore';
import type { MediaStore } from '../../../domain/media';
import { getTripCollection, getTripRef } from '../common/collections';
import { runTransaction, updateSynced } from '../common/documents';
import { releaseJoinCode } from './joinCodes';
import { findTrip } from './membership';

/** Deletes a trip and its pictures, unless one of its members has an account. */
export async function deleteAbandonedTrip(
  tripId: string,
  mediaStore: MediaStore | null,
): Promise<void> {
  const isAbandoned = await runTransaction(async transaction => {
    const trip = await findTrip(transaction, tripId);
    if (!trip || trip.memberUserIds.length > 0) {
      return false;
    }
    // Without a code, nobody can join while the documents are being deleted.
    if (trip.joinCode !== '') {
      releaseJoinCode(transaction, trip.joinCode);
      updateSynced(transaction, getTripRef(tripId), { joinCode: '' });
    }
    return true;
  });
  if (!isAbandoned) {
    return;
  }

  const bills = await getTripCollection(tripId, 'bills').select('imageKeys').get();
  const imageKeys: string[] = bills.docs.flatMap(bill => bill.get('imageKeys'));
  await Promise.all(imageKeys.map(key => mediaStore?.delete(key)));
  await getFirestore().recursiveDelete(getTripRef(tripId));
}
