import { decodeDocument } from '../../../domain/documents/decodeDocument';
import { tripSchema } from '../../../domain/documents/trip';
import {
  TRIP_COLLECTIONS,
  tripCollectionSchemas,
  type TripData,
} from '../../../domain/documents/tripData';
import type { TripChanges } from '../../../src/types/tripChanges';
import { adminFirestore } from '../../support/admin';

/** Reads every document below a trip, tombstones included. */
export async function fetchServerDocuments(tripId: string): Promise<Required<TripChanges>> {
  const entries = await Promise.all(
    TRIP_COLLECTIONS.map(async name => {
      const { docs } = await adminFirestore.collection(`trips/${tripId}/${name}`).get();
      return [name, docs.map(snapshot => decodeDocument(tripCollectionSchemas[name], snapshot))];
    }),
  );
  return Object.fromEntries(entries);
}

/** Assembles the server's trip without the app's merge code. */
export async function fetchServerTripData(tripId: string): Promise<TripData> {
  const documents = await fetchServerDocuments(tripId);
  const listLive = name => documents[name].filter(document => !document.deleted);
  const listOfBill = (name, billId) => listLive(name).filter(child => child.billId === billId);
  return {
    trip: decodeDocument(tripSchema, await adminFirestore.doc(`trips/${tripId}`).get()),
    members: listLive('members'),
    settlements: listLive('settlements'),
    bills: listLive('bills').map(bill => ({
      bill,
      lines: listOfBill('lines', bill.id).sort((left, right) => left.position - right.position),
      shares: listOfBill('shares', bill.id),
      claims: listOfBill('claims', bill.id),
    })),
  };
}
