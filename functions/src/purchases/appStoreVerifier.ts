import {
  Environment,
  NotificationTypeV2,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { AppError } from '../../../domain/protocol/errors';
import { type RefundEvent, STORE_PRODUCT_IDS, type StoreVerifier } from './storeVerifier';

export interface AppStoreSettings {
  bundleId: string;
  appAppleId: number;
  /** DER-encoded. */
  rootCertificates: Buffer[];
  /** Checks the certificates for revocation, over OCSP. */
  enableOnlineChecks: boolean;
}

const REFUND_TYPES_BY_NOTIFICATION = new Map<string | undefined, RefundEvent['type']>([
  [NotificationTypeV2.REFUND, 'refunded'],
  [NotificationTypeV2.REFUND_REVERSED, 'reversed'],
]);

function rethrowAsAppError(error: unknown): never {
  if (!(error instanceof VerificationException)) {
    throw error;
  }
  const isRetryable = error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  throw new AppError(
    isRetryable ? 'unavailable' : 'storeReceiptInvalid',
    `App Store verification ended with ${VerificationStatus[error.status]}`,
  );
}

export function createAppStoreVerifier(settings: AppStoreSettings): StoreVerifier {
  // The environment is not a setting: the library skips signature checks in two of the others.
  const verifier = new SignedDataVerifier(
    settings.rootCertificates,
    settings.enableOnlineChecks,
    Environment.PRODUCTION,
    settings.bundleId,
    settings.appAppleId,
  );

  async function decodeTransaction(signedTransaction: string) {
    const transaction = await verifier
      .verifyAndDecodeTransaction(signedTransaction)
      .catch(rethrowAsAppError);
    if (!transaction.transactionId) {
      throw new AppError('storeReceiptInvalid', 'the signed data has no transactionId');
    }
    return { ...transaction, transactionId: transaction.transactionId };
  }

  return {
    async verifyReceipt({ product, token }) {
      const { transactionId, productId, quantity, appAccountToken, revocationDate } =
        await decodeTransaction(token);
      if (productId !== STORE_PRODUCT_IDS[product] || quantity !== 1) {
        throw new AppError(
          'storeReceiptInvalid',
          `expected one ${product}, got ${quantity} of ${productId}`,
        );
      }
      return {
        transactionId,
        storeAccountToken: appAccountToken?.toLowerCase() ?? null,
        state: revocationDate === undefined ? 'purchased' : 'revoked',
      };
    },

    async verifyNotification(signedPayload) {
      const { notificationType, data } = await verifier
        .verifyAndDecodeNotification(signedPayload)
        .catch(rethrowAsAppError);
      const type = REFUND_TYPES_BY_NOTIFICATION.get(notificationType);
      if (!type || !data?.signedTransactionInfo) {
        return null;
      }
      const { transactionId } = await decodeTransaction(data.signedTransactionInfo);
      return { transactionId, type };
    },
  };
}
