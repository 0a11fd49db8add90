import {
  doc,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  runTransaction,
  serverTimestamp,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import {
  buildBill,
  buildClaims,
  buildLines,
  buildShares,
} from '../../../domain/documents/newDocuments';
import type { TripCollection } from '../../../domain/documents/tripData';
import type { CommandOfType, DirectCommand } from '../../../domain/protocol/commands';
import { removeStaleCharge } from '../../../domain/trips/homeCurrency';

type NewDocuments = Partial<Record<TripCollection, { id: string }[]>>;

interface DocumentWrite {
  ref: DocumentReference;
  fields: DocumentData;
}

function listWrites(
  firestore: Firestore,
  tripId: string,
  newDocuments: NewDocuments,
): DocumentWrite[] {
  return Object.entries(newDocuments).flatMap(([collectionName, documents]) =>
    documents.map(({ id, ...fields }) => ({
      ref: doc(firestore, 'trips', tripId, collectionName, id),
      fields,
    })),
  );
}

function createTripDocuments(
  firestore: Firestore,
  tripId: string,
  newDocuments: NewDocuments,
): Promise<void> {
  const batch = writeBatch(firestore);
  for (const { ref, fields } of listWrites(firestore, tripId, newDocuments)) {
    batch.set(ref, fields);
  }
  return batch.commit();
}

function buildBillDocuments(command: CommandOfType<'createBill'>): NewDocuments {
  const time = serverTimestamp();
  return {
    bills: [buildBill(command, time)],
    lines: buildLines(command.billId, command.content, time),
    shares: buildShares(command.billId, command.content, time),
  };
}

function createBill(firestore: Firestore, command: CommandOfType<'createBill'>): Promise<void> {
  const { tripId } = command;
  if (command.content.bill.chargedAmount === null) {
    return createTripDocuments(firestore, tripId, buildBillDocuments(command));
  }
  // The home currency can change until the trip's first bill is stored.
  return runTransaction(firestore, async transaction => {
    const trip = await transaction.get(doc(firestore, 'trips', tripId));
    const documents = buildBillDocuments(removeStaleCharge(command, trip.get('homeCurrency')));
    for (const { ref, fields } of listWrites(firestore, tripId, documents)) {
      transaction.set(ref, fields);
    }
  });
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
      return createBill(firestore, command);
    case 'addClaims':
      return createTripDocuments(firestore, command.tripId, { claims: buildClaims(command, time) });
    case 'removeOwnClaim':
      return updateDoc(doc(firestore, 'trips', command.tripId, 'claims', command.claimId), {
        removedAt: time,
        updatedAt: time,
      });
  }
}
