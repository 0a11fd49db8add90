import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import { AppError } from '../../../domain/protocol/errors';
import { applyRefund, reverseRefund } from './refunds';
import type { StoreVerifiers } from './storeVerifier';

const APP_STORE = 'appStore';
const notificationSchema = v.object({ signedPayload: v.string() });

/** Returns the HTTP status for the App Store, which resends a notification until it gets 200. */
export async function handleAppStoreNotification(
  body: unknown,
  storeVerifiers: StoreVerifiers,
): Promise<number> {
  if (!v.is(notificationSchema, body)) {
    return 400;
  }
  const verifier = await storeVerifiers.get(APP_STORE)?.();
  if (!verifier?.verifyNotification) {
    return 503;
  }
  try {
    const event = await verifier.verifyNotification(body.signedPayload);
    if (event?.type === 'refunded') {
      await applyRefund(APP_STORE, event.transactionId);
    } else if (event?.type === 'reversed') {
      await reverseRefund(APP_STORE, event.transactionId);
    }
    return 200;
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    logger.warn(`Rejected an App Store notification: ${error.message}`);
    return error.code === 'storeReceiptInvalid' ? 400 : 503;
  }
}

export async function pollRefunds(storeVerifiers: StoreVerifiers): Promise<void> {
  for (const [store, loadVerifier] of storeVerifiers) {
    const verifier = await loadVerifier();
    const transactionIds = (await verifier?.listRefundedTransactionIds?.()) ?? [];
    for (const transactionId of transactionIds) {
      await applyRefund(store, transactionId);
    }
  }
}
