import { createHash } from 'node:crypto';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { type Purchase, purchaseSchema } from '../../../domain/documents/purchase';
import * as v from 'valibot';
import { getCollection } from '../common/collections';
import { decodeIfExists } from '../common/documents';

/** refunds/{purchaseId}. It can precede its purchase, whose receipt then grants nothing. */
const refundSchema = v.object({
  isReversed: v.boolean(),
  /** The pack scans that were taken back, and that a reversal returns. */
  revokedScanCount: v.number(),
});

/** All that is stored about one store transaction. */
export interface PurchaseRecords {
  purchaseRef: DocumentReference;
  purchase: Purchase | null;
  refundRef: DocumentReference;
  refund: v.InferOutput<typeof refundSchema> | null;
}

export function formatProviderRef(store: string, transactionId: string): string {
  return `${store}:${transactionId}`;
}

export async function loadPurchaseRecords(
  transaction: Transaction,
  providerRef: string,
): Promise<PurchaseRecords> {
  // Hashed, because a Google Play token can exceed the length of a document id.
  const purchaseId = createHash('sha256').update(providerRef).digest('hex');
  const purchaseRef = getCollection('purchases').doc(purchaseId);
  const refundRef = getCollection('refunds').doc(purchaseId);
  return {
    purchaseRef,
    purchase: decodeIfExists(purchaseSchema, await transaction.get(purchaseRef)),
    refundRef,
    refund: decodeIfExists(refundSchema, await transaction.get(refundRef)),
  };
}
