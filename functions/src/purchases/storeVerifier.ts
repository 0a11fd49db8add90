import type { Product, StoreReceipt } from '../../../domain/documents/purchase';

/** The consumable product ids to create in both stores. */
export const STORE_PRODUCT_IDS: Record<Product, string> = {
  tripPass: 'trip_pass',
  scans10: 'scans_10',
};

/** One unit of the receipt's product, as the store reports it. */
export interface StoreTransaction {
  /** Unique within the store. */
  transactionId: string;
  storeAccountToken: string | null;
  state: 'purchased' | 'pending' | 'revoked';
  /** Tells the store that the product was delivered, if the store needs that from the server. */
  acknowledge?(): Promise<unknown>;
}

export interface RefundEvent {
  transactionId: string;
  type: 'refunded' | 'reversed';
}

/** Each method rejects with `storeReceiptInvalid`, `purchasesUnavailable` or `unavailable`. */
export interface StoreVerifier {
  /** Checks the receipt's authenticity, app, product, quantity and environment. */
  verifyReceipt(receipt: StoreReceipt): Promise<StoreTransaction>;
  /** For a store that pushes refunds. Resolves to null for any other authentic notification. */
  verifyNotification?(signedPayload: string): Promise<RefundEvent | null>;
  /** For a store that is polled for refunds. */
  listRefundedTransactionIds?(): Promise<string[]>;
}

/** Loaders by `StoreReceipt.store`. A loader resolves to null if its store is not configured. */
export type StoreVerifiers = ReadonlyMap<string, () => Promise<StoreVerifier | null>>;
