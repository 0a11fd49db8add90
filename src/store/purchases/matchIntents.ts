import { PRODUCTS, type StoreReceipt } from '../../../domain/documents/purchase';
import type { PurchaseIntent } from './purchaseIntents';

export interface MatchedReceipt {
  receipt: StoreReceipt;
  /** A pass without an intent becomes a credit, which its buyer can use on any trip. */
  intent: PurchaseIntent | undefined;
}

/** Returns the intents of one product that `receiptCount` receipts certainly belong to. */
function listCertainIntents(intents: PurchaseIntent[], receiptCount: number): PurchaseIntent[] {
  const paidIntents = intents.filter(intent => intent.status === 'paid');
  const openIntents = intents.filter(intent => intent.status !== 'paid');
  const hasReceiptForEach = receiptCount >= intents.length;
  const haveSameTrip = new Set(openIntents.map(intent => intent.tripId)).size === 1;
  return hasReceiptForEach || haveSameTrip
    ? [...paidIntents, ...openIntents.reverse()]
    : paidIntents;
}

/**
 * Pairs receipts with intents by product. Tokens cannot pair them: a pending purchase has none
 * yet, and the App Store signs a transaction anew for each delivery.
 */
export function matchIntents(
  receipts: readonly StoreReceipt[],
  intents: readonly PurchaseIntent[],
): MatchedReceipt[] {
  return PRODUCTS.flatMap(product => {
    const productReceipts = receipts.filter(receipt => receipt.product === product);
    const productIntents = intents.filter(intent => intent.product === product);
    const certainIntents = listCertainIntents(productIntents, productReceipts.length);
    return productReceipts.map((receipt, index) => ({ receipt, intent: certainIntents[index] }));
  });
}
