// Every read decodes with the app's schema, so a test also fails on a malformed server write.
import { decodeDocument } from '../../../domain/documents/decodeDocument';
import { purchaseSchema } from '../../../domain/documents/purchase';
import { scanSchema } from '../../../domain/documents/scan';
import { tripSchema } from '../../../domain/documents/trip';
import { tripCollectionSchemas } from '../../../domain/documents/tripData';
import { userSchema } from '../../../domain/documents/user';
import { writeTripDocuments } from '../../support/writeTripDocuments';
import { firestore } from './server';

async function readDocument(schema, path) {
  return decodeDocument(schema, await firestore.doc(path).get());
}

export async function hasDocument(path) {
  return (await firestore.doc(path).get()).exists;
}

export function readUser({ userId }) {
  return readDocument(userSchema, `users/${userId}`);
}

export function updateUser({ userId }, changes) {
  return firestore.doc(`users/${userId}`).update(changes);
}

export function readTrip(tripId) {
  return readDocument(tripSchema, `trips/${tripId}`);
}

export function readScan(scanId) {
  return readDocument(scanSchema, `scans/${scanId}`);
}

export function readTripDocument(tripId, collection, id) {
  return readDocument(tripCollectionSchemas[collection], `trips/${tripId}/${collection}/${id}`);
}

export async function listTripDocuments(tripId, collection) {
  const { docs } = await firestore.collection(`trips/${tripId}/${collection}`).get();
  return docs.map(snapshot => decodeDocument(tripCollectionSchemas[collection], snapshot));
}

export async function listPurchases({ userId }) {
  const { docs } = await firestore.collection('purchases').where('userId', '==', userId).get();
  return docs.map(snapshot => decodeDocument(purchaseSchema, snapshot));
}

export function seedTripDocuments(tripId, documentsByCollection) {
  return writeTripDocuments(firestore, tripId, documentsByCollection);
}
