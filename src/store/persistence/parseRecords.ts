import * as v from 'valibot';
import type { OutboxEntry } from '../../types/outbox';
import type { PersistedState } from '../session/sessionActions';
import type { LocalRecordsState } from '../slices/localRecordsSlice';
import { EMPTY_RATES } from '../slices/ratesSlice';
import type { SyncedTrip, SyncedTripsState } from '../slices/syncedTripsSlice';
import { EMPTY_USER_DATA } from '../slices/userDataSlice';
import { EMPTY_TRIP_DOCUMENTS, mergeChanges } from '../trips/tripDocuments';
import {
  getTripChunksPrefix,
  getTripManifestKey,
  LOCAL_RECORDS_PREFIX,
  OUTBOX_PREFIX,
  RATES_KEY,
  USER_DATA_KEY,
} from './storageKeys';
import {
  outboxEntrySchema,
  parseStoredJson,
  ratesSchema,
  tripChunkSchema,
  tripManifestSchema,
  userDataSchema,
} from './storedSchemas';

/** JSON texts by storage key. */
export type StoredTexts = Map<string, string | null>;

function listKeys(texts: StoredTexts, prefix: string): string[] {
  return [...texts.keys()].filter(key => key.startsWith(prefix));
}

/** Returns null when any part of the trip is missing or damaged, so that it syncs from the start. */
function parseTrip(texts: StoredTexts, tripId: string): SyncedTrip | null {
  const manifest = parseStoredJson(tripManifestSchema, texts.get(getTripManifestKey(tripId)));
  const chunks = listKeys(texts, getTripChunksPrefix(tripId))
    .map(key => parseStoredJson(tripChunkSchema, texts.get(key)))
    .filter(chunk => chunk !== null);
  if (manifest?.chunkCount !== chunks.length) {
    return null;
  }
  const documents = mergeChanges(EMPTY_TRIP_DOCUMENTS, {
    members: chunks.flatMap(chunk => chunk.members),
    bills: chunks.flatMap(chunk => chunk.bills),
    lines: chunks.flatMap(chunk => chunk.lines),
    shares: chunks.flatMap(chunk => chunk.shares),
    claims: chunks.flatMap(chunk => chunk.claims),
    settlements: chunks.flatMap(chunk => chunk.settlements),
  });
  return { documents, cursor: manifest.cursor };
}

function parseOutbox(texts: StoredTexts): OutboxEntry[] {
  return listKeys(texts, OUTBOX_PREFIX)
    .map(key => parseStoredJson(outboxEntrySchema, texts.get(key)))
    .filter(entry => entry !== null)
    .sort((left, right) => left.sequence - right.sequence);
}

function parseLocalRecords(texts: StoredTexts): LocalRecordsState {
  return Object.fromEntries(
    listKeys(texts, LOCAL_RECORDS_PREFIX).map(key => [
      key.slice(LOCAL_RECORDS_PREFIX.length),
      parseStoredJson(v.unknown(), texts.get(key)),
    ]),
  );
}

/** Each record is parsed alone, so a damaged one does not affect the others. */
export function parseRecords(texts: StoredTexts): PersistedState {
  const userData = parseStoredJson(userDataSchema, texts.get(USER_DATA_KEY)) ?? EMPTY_USER_DATA;
  const syncedTrips: SyncedTripsState = {};
  for (const trip of userData.trips) {
    const syncedTrip = parseTrip(texts, trip.id);
    if (syncedTrip) {
      syncedTrips[trip.id] = syncedTrip;
    }
  }
  return {
    userData,
    syncedTrips,
    rates: parseStoredJson(ratesSchema, texts.get(RATES_KEY)) ?? EMPTY_RATES,
    outbox: parseOutbox(texts),
    localRecords: parseLocalRecords(texts),
  };
}
