import type { Transaction } from 'firebase-admin/firestore';
import type { Purchase } from '../../../domain/documents/purchase';
import { PACK_SCAN_COUNT } from '../../../domain/limits';
import { findUser } from '../accounts/loadUser';
import { getTripRef } from '../common/collections';
import { runTransaction, updateSynced } from '../common/documents';
import { findTrip } from '../trips/membership';
import { addToCounter, grantPass, listPaidPurchases } from './entitlements';
import { formatProviderRef, loadPurchaseRecords } from './purchaseRecords';

async function revokePass(transaction: Transaction, { userId, tripId }: Purchase): Promise<void> {
  if (tripId === null) {
    const user = await findUser(transaction, userId);
    if (user) {
      addToCounter(transaction, user, 'passCreditsLeft', -1);
    }
  } else if (await findTrip(transaction, tripId)) {
    updateSynced(transaction, getTripRef(tripId), { passActive: false, passBuyerId: null });
  }
}

/** Takes back the unused scans of `pack` and returns their count. Packs are used oldest first. */
async function revokePack(transaction: Transaction, pack: Purchase): Promise<number> {
  const user = await findUser(transaction, pack.userId);
  if (!user) {
    return 0;
  }
  const packs = await listPaidPurchases(transaction, user.id, 'scans10');
  const newerPackCount = packs.filter(({ createdAt }) => createdAt > pack.createdAt).length;
  const olderScanCount = Math.max(0, user.packScansLeft - newerPackCount * PACK_SCAN_COUNT);
  const unusedScanCount = Math.min(olderScanCount, PACK_SCAN_COUNT);
  addToCounter(transaction, user, 'packScansLeft', -unusedScanCount);
  return unusedScanCount;
}

/** Idempotent, and valid before the transaction is redeemed or after its buyer's account is gone. */
export function applyRefund(store: string, transactionId: string): Promise<void> {
  const providerRef = formatProviderRef(store, transactionId);
  return runTransaction(async transaction => {
    const { purchaseRef, purchase, refundRef, refund } = await loadPurchaseRecords(
      transaction,
      providerRef,
    );
    if (refund) {
      return;
    }
    let revokedScanCount = 0;
    if (purchase?.status === 'paid') {
      if (purchase.product === 'tripPass') {
        await revokePass(transaction, purchase);
      } else {
        revokedScanCount = await revokePack(transaction, purchase);
      }
      transaction.update(purchaseRef, { status: 'refunded' });
    } else if (purchase?.status === 'pending') {
      transaction.update(purchaseRef, { status: 'failed' });
    }
    transaction.set(refundRef, { isReversed: false, revokedScanCount });
  });
}

/** Returns what the refund took. A reversal is final, so the two may arrive in either order. */
export function reverseRefund(store: string, transactionId: string): Promise<void> {
  const providerRef = formatProviderRef(store, transactionId);
  return runTransaction(async transaction => {
    const { purchaseRef, purchase, refundRef, refund } = await loadPurchaseRecords(
      transaction,
      providerRef,
    );
    const user = purchase && (await findUser(transaction, purchase.userId));
    if (user && refund && purchase.status === 'refunded') {
      if (purchase.product === 'tripPass') {
        const tripId = await grantPass(transaction, user, purchase.tripId);
        transaction.update(purchaseRef, { status: 'paid', tripId });
      } else {
        addToCounter(transaction, user, 'packScansLeft', refund.revokedScanCount);
        transaction.update(purchaseRef, { status: 'paid' });
      }
    }
    transaction.set(refundRef, { isReversed: true, revokedScanCount: 0 });
  });
}
