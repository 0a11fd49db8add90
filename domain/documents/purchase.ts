import * as v from 'valibot';
import { idSchema, timestampSchema } from './fields';

export const PRODUCTS = ['tripPass', 'scans10'] as const;
export const productSchema = v.picklist(PRODUCTS);

/** The proof of one store transaction. */
export const storeReceiptSchema = v.object({
  /** Selects the server's verifier: 'appStore' or 'playStore' in a deployment. */
  store: v.pipe(v.string(), v.maxLength(32)),
  product: productSchema,
  /** The App Store's signed transaction, or Google Play's purchase token. */
  token: v.pipe(v.string(), v.minLength(1), v.maxLength(20_000)),
});

/** purchases/{purchaseId} */
export const purchaseSchema = v.object({
  id: idSchema,
  userId: v.string(),
  product: productSchema,
  /** The trip that a pass covers; null for a pack and for a pass kept as a credit. */
  tripId: v.nullable(idSchema),
  status: v.picklist(['pending', 'paid', 'failed', 'refunded']),
  providerRef: v.string(),
  createdAt: timestampSchema,
});

export type Product = v.InferOutput<typeof productSchema>;
export type StoreReceipt = v.InferOutput<typeof storeReceiptSchema>;
export type Purchase = v.InferOutput<typeof purchaseSchema>;
