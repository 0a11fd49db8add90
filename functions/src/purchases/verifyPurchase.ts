import type { Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { PACK_SCAN_COUNT } from '../../../domain/limits';
import type { CallableRequest, PurchaseOutcome } from '../../../domain/protocol/callables';
import { AppError } from '../../../domain/protocol/errors';
import { loadUser } from '../accounts/loadUser';
import type { Caller } from '../common/defineCallable';
import { runReadOnlyTransaction, runTransaction, SERVER_TIME } from '../common/documents';
import { addToCounter, grantPass } from './entitlements';
import { formatProviderRef, loadPurchaseRecords } from './purchaseRecords';
import { applyRefund } from './refunds';
import type { StoreTransaction, StoreVerifiers } from './storeVerifier';

async function redeemTransaction(
  transaction: Transaction,
  userId: string,
  { receipt, tripId: requestedTripId }: CallableRequest<'verifyPurchase'>,
  { transactionId, state }: StoreTransaction,
): Promise<PurchaseOutcome> {
  const { store, product } = receipt;
  const providerRef = formatProviderRef(store, transactionId);
  const { purchaseRef, purchase, refund } = await loadPurchaseRecords(transaction, providerRef);
  if (refund && !refund.isReversed) {
    return 'refunded';
  }
  if (purchase?.status === 'paid') {
    return 'alreadyRedeemed';
  }

  // A pending purchase keeps its trip, even if it completes after a reinstall.
  const tripId = product === 'tripPass' ? (purchase?.tripId ?? requestedTripId) : null;
  const fields = { userId, product, tripId, providerRef, createdAt: SERVER_TIME };
  if (state === 'pending') {
    transaction.set(purchaseRef, { ...fields, status: 'pending' });
    return 'pending';
  }

  const user = await loadUser(transaction, userId);
  if (product === 'scans10') {
    addToCounter(transaction, user, 'packScansLeft', PACK_SCAN_COUNT);
    transaction.set(purchaseRef, { ...fields, status: 'paid' });
    return 'scansAdded';
  }
  const coveredTripId = await grantPass(transaction, user, tripId);
  transaction.set(purchaseRef, { ...fields, status: 'paid', tripId: coveredTripId });
  return coveredTripId === null ? 'passCredited' : 'passActivated';
}

export async function verifyPurchase(
  { userId }: Caller,
  request: CallableRequest<'verifyPurchase'>,
  storeVerifiers: StoreVerifiers,
): Promise<{ outcome: PurchaseOutcome }> {
  const { store } = request.receipt;
  const verifier = await storeVerifiers.get(store)?.();
  if (!verifier) {
    throw new AppError('purchasesUnavailable', `store "${store}" is not configured`);
  }
  const user = await runReadOnlyTransaction(transaction => loadUser(transaction, userId));
  const storeTransaction = await verifier.verifyReceipt(request.receipt);
  if (storeTransaction.storeAccountToken !== user.storeAccountToken) {
    throw new AppError('storeAccountMismatch', `storeAccountToken is not that of user ${userId}`);
  }
  if (storeTransaction.state === 'revoked') {
    await applyRefund(store, storeTransaction.transactionId);
    return { outcome: 'refunded' };
  }

  const outcome = await runTransaction(transaction =>
    redeemTransaction(transaction, userId, request, storeTransaction),
  );
  if (outcome !== 'pending' && outcome !== 'refunded') {
    // The app's Billing.finish() acknowledges too, so a failure here must not fail the purchase.
    await storeTransaction.acknowledge?.().catch((error: Error) => {
      logger.warn(`Acknowledging a purchase to ${store} failed: ${error.message}`);
    });
  }
  return { outcome };
}
