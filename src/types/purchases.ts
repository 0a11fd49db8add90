import type { Product } from '../../domain/documents/purchase';
import type { PurchaseOutcome } from '../../domain/protocol/callables';

export interface Order {
  product: Product;
  /** The trip of a pass; null for a pack. */
  tripId: string | null;
}

/** `unverified` means that the store took the payment and the server has yet to confirm it. */
export type BuyOutcome = PurchaseOutcome | 'cancelled' | 'unverified';

/** Whether a purchase waits for the store's approval (`pending`) or for the server (`paid`). */
export type UnfinishedStatus = 'pending' | 'paid';
