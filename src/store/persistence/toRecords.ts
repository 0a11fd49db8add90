import { weakMapMemoize } from '@reduxjs/toolkit';
import { TRIP_COLLECTIONS } from '../../../domain/documents/tripData';
import type { TripChanges } from '../../types/tripChanges';
import type { PersistedState } from '../session/sessionActions';
import type { SyncedTrip } from '../slices/syncedTripsSlice';
import type { BillDocuments, TripDocuments } from '../trips/tripDocuments';
import {
  getTripChunksPrefix,
  getTripManifestKey,
  LOCAL_RECORDS_PREFIX,
  OUTBOX_PREFIX,
  RATES_KEY,
  USER_DATA_KEY,
} from './storageKeys';

/** JSON values by storage key. An unchanged value keeps its identity. */
export type Records = Map<string, unknown>;

/** Android cannot read a value above 2 MB. 100 full lines in every language take 1.4 MB. */
const CHUNK_SIZE = 100;

function splitIntoChunks(documents: TripChanges): TripChanges[] {
  const longestLength = Math.max(...Object.values(documents).map(list => list.length));
  return Array.from({ length: Math.ceil(longestLength / CHUNK_SIZE) }, (_, index) => {
    const start = index * CHUNK_SIZE;
    return Object.fromEntries(
      TRIP_COLLECTIONS.map(name => [name, documents[name]?.slice(start, start + CHUNK_SIZE) ?? []]),
    );
  });
}

const getBillChunks = weakMapMemoize(({ bill, lines, shares, claims }: BillDocuments) =>
  splitIntoChunks({ bills: bill ? [bill] : [], lines, shares, claims }),
);

const getTripLevelChunks = weakMapMemoize(
  (members: TripDocuments['members'], settlements: TripDocuments['settlements']) =>
    splitIntoChunks({ members, settlements }),
);

const getTripRecords = weakMapMemoize(({ documents, cursor }: SyncedTrip, tripId: string) => {
  const records: Records = new Map();
  function addChunks(name: string, chunks: TripChanges[]): void {
    chunks.forEach((chunk, index) =>
      records.set(`${getTripChunksPrefix(tripId)}${name}/${index}`, chunk),
    );
  }
  addChunks('trip', getTripLevelChunks(documents.members, documents.settlements));
  for (const [billId, billDocuments] of Object.entries(documents.billsById)) {
    addChunks(`bills/${billId}`, getBillChunks(billDocuments));
  }
  return records.set(getTripManifestKey(tripId), { cursor, chunkCount: records.size });
});

/** Returns the records that the server can rebuild. */
export function toCacheRecords({ userData, rates, syncedTrips }: PersistedState): Records {
  return new Map([
    [USER_DATA_KEY, userData],
    [RATES_KEY, rates],
    ...Object.entries(syncedTrips).flatMap(([tripId, trip]) => [...getTripRecords(trip, tripId)]),
  ]);
}

/** Returns the records that exist on this phone only. */
export function toUnsyncedRecords({ outbox, localRecords }: PersistedState): Records {
  const records: Records = new Map(outbox.map(entry => [OUTBOX_PREFIX + entry.id, entry]));
  for (const [key, value] of Object.entries(localRecords)) {
    records.set(LOCAL_RECORDS_PREFIX + key, value);
  }
  return records;
}
