import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  type Firestore,
  onSnapshot,
  onSnapshotsInSync,
  type Query,
  query,
  type SnapshotMetadata,
  Timestamp,
  where,
} from 'firebase/firestore';
import * as v from 'valibot';
import { type SnapshotLike, toPlainDocument } from '../../../domain/documents/decodeDocument';
import { type Purchase, purchaseSchema } from '../../../domain/documents/purchase';
import { type Scan, scanSchema } from '../../../domain/documents/scan';
import { type Trip, tripSchema } from '../../../domain/documents/trip';
import { TRIP_COLLECTIONS, tripCollectionSchemas } from '../../../domain/documents/tripData';
import { type User, userSchema } from '../../../domain/documents/user';
import type { AppError } from '../../../domain/protocol/errors';
import type { Unsubscribe } from '../../types/device';
import type { TripChanges } from '../../types/tripChanges';
import { toAppError } from './toAppError';

export interface Observer<Value> {
  /** Receives server-confirmed data only: never cached results or the SDK's pending writes. */
  onValue(value: Value): void;
  /** The document is skipped and the listener continues. */
  onInvalidDocument(error: Error): void;
  /** The listener has ended. */
  onError(error: AppError): void;
}

const WITH_METADATA = { includeMetadataChanges: true };

function isConfirmed({ fromCache, hasPendingWrites }: SnapshotMetadata): boolean {
  return !fromCache && !hasPendingWrites;
}

function decodeSnapshots<Schema extends v.GenericSchema>(
  schema: Schema,
  snapshots: SnapshotLike[],
  onInvalidDocument: (error: Error) => void,
): v.InferOutput<Schema>[] {
  return snapshots.flatMap(snapshot => {
    const result = v.safeParse(schema, toPlainDocument(snapshot));
    if (result.success) {
      return [result.output];
    }
    const field = v.getDotPath(result.issues[0]);
    onInvalidDocument(new Error(`document "${snapshot.id}" has an invalid field "${field}"`));
    return [];
  });
}

function subscribeToQuery<Schema extends v.GenericSchema>(
  documentQuery: Query,
  schema: Schema,
  observer: Observer<v.InferOutput<Schema>[]>,
): Unsubscribe {
  return onSnapshot(documentQuery, WITH_METADATA, {
    next: snapshot => {
      if (isConfirmed(snapshot.metadata)) {
        observer.onValue(decodeSnapshots(schema, snapshot.docs, observer.onInvalidDocument));
      }
    },
    error: error => observer.onError(toAppError(error)),
  });
}

/** Emits null when the user has no profile yet. */
export function subscribeToUser(
  firestore: Firestore,
  userId: string,
  observer: Observer<User | null>,
): Unsubscribe {
  return onSnapshot(doc(firestore, 'users', userId), WITH_METADATA, {
    next: snapshot => {
      if (isConfirmed(snapshot.metadata)) {
        const snapshots = snapshot.exists() ? [snapshot] : [];
        const [user = null] = decodeSnapshots(userSchema, snapshots, observer.onInvalidDocument);
        observer.onValue(user);
      }
    },
    error: error => observer.onError(toAppError(error)),
  });
}

export function subscribeToTrips(
  firestore: Firestore,
  userId: string,
  observer: Observer<Trip[]>,
): Unsubscribe {
  const isMember = where('memberUserIds', 'array-contains', userId);
  return subscribeToQuery(query(collection(firestore, 'trips'), isMember), tripSchema, observer);
}

export function subscribeToScanDrafts(
  firestore: Firestore,
  userId: string,
  observer: Observer<Scan[]>,
): Unsubscribe {
  const filters = [where('userId', '==', userId), where('isDraft', '==', true)];
  return subscribeToQuery(query(collection(firestore, 'scans'), ...filters), scanSchema, observer);
}

export function subscribeToPurchases(
  firestore: Firestore,
  userId: string,
  observer: Observer<Purchase[]>,
): Unsubscribe {
  const ownPurchases = query(collection(firestore, 'purchases'), where('userId', '==', userId));
  return subscribeToQuery(ownPurchases, purchaseSchema, observer);
}

/**
 * Emits the documents with `updatedAt` after `updatedAfter` (epoch ms), then each later change.
 * All collections are emitted together, so a bill never appears without its lines.
 */
export function subscribeToTripChanges(
  firestore: Firestore,
  tripId: string,
  updatedAfter: number,
  observer: Observer<TripChanges>,
): Unsubscribe {
  const isChanged = where('updatedAt', '>', Timestamp.fromMillis(updatedAfter));
  const buffers = TRIP_COLLECTIONS.map(name => ({
    name,
    isCurrent: false,
    snapshots: [] as SnapshotLike[],
  }));
  let hasEmitted = false;

  function emitBuffers(): void {
    const hasChanges = buffers.some(buffer => buffer.snapshots.length > 0);
    if (!buffers.every(buffer => buffer.isCurrent) || (hasEmitted && !hasChanges)) {
      return;
    }
    hasEmitted = true;
    const entries = buffers.map(({ name, snapshots }) => [
      name,
      decodeSnapshots(tripCollectionSchemas[name], snapshots.splice(0), observer.onInvalidDocument),
    ]);
    observer.onValue(Object.fromEntries(entries));
  }

  const unsubscribes = buffers.map(buffer => {
    const changedDocuments = query(collection(firestore, 'trips', tripId, buffer.name), isChanged);
    return onSnapshot(changedDocuments, WITH_METADATA, {
      next: snapshot => {
        buffer.isCurrent = !snapshot.metadata.fromCache;
        for (const change of snapshot.docChanges(WITH_METADATA)) {
          // 'removed' only ever reverts a refused local write, since deletions are tombstones.
          if (change.type !== 'removed' && !change.doc.metadata.hasPendingWrites) {
            buffer.snapshots.push(change.doc);
          }
        }
      },
      error: error => observer.onError(toAppError(error)),
    });
  });
  unsubscribes.push(onSnapshotsInSync(firestore, emitBuffers));
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}

/** Enabling the network also resets the SDK's reconnection backoff, which reaches 60 s. */
export function setNetworkEnabled(firestore: Firestore, isEnabled: boolean): Promise<void> {
  return isEnabled ? enableNetwork(firestore) : disableNetwork(firestore);
}
