import {
  type CollectionReference,
  type DocumentReference,
  getFirestore,
} from 'firebase-admin/firestore';
import type { TripCollection } from '../../../domain/documents/tripData';

type ClientCollection = 'users' | 'trips' | 'scans' | 'purchases' | 'rates';
type ServerCollection = 'joinCodes' | 'freeScanGrants' | 'refunds' | 'rateDays' | 'rateFeeds';
/** Server-only records that are deleted with the account. */
export type UserCollection =
  'commandReceipts' | 'formerMemberships' | 'joinAttempts' | 'scanAttempts';

export function getCollection(name: ClientCollection | ServerCollection): CollectionReference {
  return getFirestore().collection(name);
}

export function getUserRef(userId: string): DocumentReference {
  return getCollection('users').doc(userId);
}

export function getUserCollection(userId: string, name: UserCollection): CollectionReference {
  return getUserRef(userId).collection(name);
}

export function getTripRef(tripId: string): DocumentReference {
  return getCollection('trips').doc(tripId);
}

export function getTripCollection(tripId: string, name: TripCollection): CollectionReference {
  return getTripRef(tripId).collection(name);
}
