import type { Product, StoreReceipt } from '../../domain/documents/purchase';

export interface StoreProduct {
  product: Product;
  /** The price as the store formats it. */
  displayPrice: string;
}

export type BuyResult =
  { status: 'purchased'; receipt: StoreReceipt } | { status: 'pending' | 'cancelled' | 'failed' };

/** The app stores' billing, for one account. */
export interface Billing {
  getProducts(): Promise<StoreProduct[]>;
  buy(product: Product, tripId?: string): Promise<BuyResult>;
  /** Returns the receipts that were paid for and not finished. */
  restore(): Promise<StoreReceipt[]>;
  /** Tells the store that the server has redeemed `receipt`. */
  finish(receipt: StoreReceipt): Promise<void>;
}

/** `storeAccountToken` must be attached to every transaction: the server checks it. */
export type BillingFactory = (storeAccountToken: string) => Billing;
