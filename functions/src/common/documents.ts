import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  getFirestore,
  type QuerySnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import { decodeDocument, toPlainDocument } from '../../../domain/documents/decodeDocument';

export const SERVER_TIME = FieldValue.serverTimestamp();

type TransactionBody<Result> = (transaction: Transaction) => Promise<Result>;

export function runTransaction<Result>(body: TransactionBody<Result>): Promise<Result> {
  return getFirestore().runTransaction(body);
}

/** Reads one consistent snapshot and takes no locks. */
export function runReadOnlyTransaction<Result>(body: TransactionBody<Result>): Promise<Result> {
  return getFirestore().runTransaction(body, { readOnly: true });
}

export function decodeIfExists<Schema extends v.GenericSchema>(
  schema: Schema,
  snapshot: DocumentSnapshot,
): v.InferOutput<Schema> | null {
  return snapshot.exists ? decodeDocument(schema, snapshot) : null;
}

/**
 * Skips a document that the rules accept and `schema` does not, such as a bill dated 30 February,
 * so that one member's bad write cannot block the others.
 */
export function decodeAll<Schema extends v.GenericSchema>(
  schema: Schema,
  querySnapshot: QuerySnapshot,
): v.InferOutput<Schema>[] {
  return querySnapshot.docs.flatMap(snapshot => {
    const result = v.safeParse(schema, toPlainDocument(snapshot));
    if (!result.success) {
      logger.warn(`Skipped ${snapshot.ref.path}: ${v.summarize(result.issues)}`);
      return [];
    }
    return [result.output];
  });
}

export function isLive(document: { deleted: boolean }): boolean {
  return !document.deleted;
}

// Listeners query by `updatedAt`, so a trip's documents are written only through these functions.

export function setSynced(transaction: Transaction, ref: DocumentReference, fields: object): void {
  transaction.set(ref, { ...fields, deleted: false, updatedAt: SERVER_TIME });
}

export function updateSynced(
  transaction: Transaction,
  ref: DocumentReference,
  fields: object,
): void {
  transaction.update(ref, { ...fields, updatedAt: SERVER_TIME });
}

export function deleteSynced(transaction: Transaction, ref: DocumentReference): void {
  updateSynced(transaction, ref, { deleted: true });
}
