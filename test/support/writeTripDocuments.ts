import type { Firestore } from 'firebase-admin/firestore';
import type { TripCollection } from '../../domain/documents/tripData';

/** Writes built documents under a trip in one batch, bypassing the security rules. */
export function writeTripDocuments(
  firestore: Firestore,
  tripId: string,
  documentsByCollection: Partial<Record<TripCollection, readonly { id: string }[]>>,
) {
  const batch = firestore.batch();
  for (const [collection, documents] of Object.entries(documentsByCollection)) {
    for (const { id, ...fields } of documents) {
      batch.set(firestore.doc(`trips/${tripId}/${collection}/${id}`), fields);
    }
  }
  return batch.commit();
}
