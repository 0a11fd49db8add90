import { doc, type Firestore, serverTimestamp, updateDoc, writeBatch } from 'firebase/firestore';
import {
  buildBill,
  buildClaims,
  buildLines,
  buildShares,
} from '../../../domain/documents/newDocuments';
import type { TripCollection } from '../../../domain/documents/tripData';
import type { DirectCommand } from '../../../domain/protocol/commands';

function createTripDocuments(
  firestore: Firestore,
  tripId: string,
  documentsByCollection: Partial<Record<TripCollection, { id: string }[]>>,
): Promise<void> {
  const batch = writeBatch(firestore);
  for (const [collectionName, documents] of Object.entries(documentsByCollection)) {
    for (const { id, ...fields } of documents) {
      batch.set(doc(firestore, 'trips', tripId, collectionName, id), fields);
    }
  }
  return batch.commit();
}

/** Settles when the server answers. The SDK itself resends the write after a lost connection. */
export async function writeCommand(
  firestore: Firestore,
  userId: string,
  command: DirectCommand,
): Promise<void> {
  const time = serverTimestamp();
  switch (command.type) {
    case 'updateProfile':
      return updateDoc(doc(firestore, 'users', userId), command.changes);
    case 'updateTrip':
      return updateDoc(doc(firestore, 'trips', command.tripId), {
        ...command.changes,
        updatedAt: time,
      });
    case 'createBill':
      return createTripDocuments(firestore, command.tripId, {
        bills: [buildBill(command, time)],
        lines: buildLines(command.billId, command.content, time),
        shares: buildShares(command.billId, command.content, time),
      });
    case 'addClaims':
      return createTripDocuments(firestore, command.tripId, { claims: buildClaims(command, time) });
    case 'removeOwnClaim':
      return updateDoc(doc(firestore, 'trips', command.tripId, 'claims', command.claimId), {
        removedAt: time,
        updatedAt: time,
      });
  }
}
