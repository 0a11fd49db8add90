import { androidpublisher, type androidpublisher_v3, auth } from '@googleapis/androidpublisher';
import { AppError, type ErrorCode } from '../../../domain/protocol/errors';
import { STORE_PRODUCT_IDS, type StoreTransaction, type StoreVerifier } from './storeVerifier';

type PlayClient = androidpublisher_v3.Androidpublisher;

const REQUEST_TIMEOUT_MS = 15_000;
const TEST_PURCHASE_TYPE = 0;
const ACKNOWLEDGED_STATE = 1;

const STATES_BY_PURCHASE_STATE = new Map<unknown, StoreTransaction['state']>([
  [0, 'purchased'],
  [1, 'revoked'],
  [2, 'pending'],
]);

/** Any other failure is `unavailable`, so that the app keeps the receipt and retries. */
const ERROR_CODES_BY_HTTP_STATUS = new Map<unknown, ErrorCode>([
  [400, 'storeReceiptInvalid'],
  [404, 'storeReceiptInvalid'],
  [410, 'storeReceiptInvalid'],
  [401, 'purchasesUnavailable'],
  [403, 'purchasesUnavailable'],
]);

function rethrowAsAppError(error: { status?: number; message: string }): never {
  const code = ERROR_CODES_BY_HTTP_STATUS.get(error.status) ?? 'unavailable';
  throw new AppError(code, `the Google Play request failed with status ${error.status}`);
}

/** Authenticates as the function's service account. */
export function createPlayClient(): PlayClient {
  return androidpublisher({
    version: 'v3',
    auth: new auth.GoogleAuth({ scopes: ['https://www.googleapis.com/auth/androidpublisher'] }),
    timeout: REQUEST_TIMEOUT_MS,
  });
}

export function createPlayStoreVerifier(
  packageName: string,
  { purchases }: PlayClient,
): StoreVerifier {
  return {
    async verifyReceipt({ product, token }) {
      const productId = STORE_PRODUCT_IDS[product];
      const params = { packageName, productId, token };
      const { data } = await purchases.products.get(params).catch(rethrowAsAppError);

      if (data.purchaseType === TEST_PURCHASE_TYPE) {
        throw new AppError('storeReceiptInvalid', 'purchaseType marks a test purchase');
      }
      // Google may omit both fields.
      if ((data.productId ?? productId) !== productId || (data.quantity ?? 1) !== 1) {
        throw new AppError(
          'storeReceiptInvalid',
          `expected one ${product}, got ${data.quantity} of ${data.productId}`,
        );
      }
      const state = STATES_BY_PURCHASE_STATE.get(data.purchaseState);
      if (!state) {
        throw new AppError('unavailable', `purchaseState ${data.purchaseState} is unknown`);
      }
      const acknowledge = () => purchases.products.acknowledge({ ...params, requestBody: {} });
      return {
        // `orderId` is missing from pending and promotional purchases.
        transactionId: data.purchaseToken ?? token,
        storeAccountToken: data.obfuscatedExternalAccountId ?? null,
        state,
        acknowledge: data.acknowledgementState === ACKNOWLEDGED_STATE ? undefined : acknowledge,
      };
    },

    /** Covers the last 30 days, which is all that Google keeps. */
    async listRefundedTransactionIds() {
      const transactionIds: string[] = [];
      let pageToken: string | undefined;
      do {
        const { data } = await purchases.voidedpurchases
          .list({ packageName, token: pageToken })
          .catch(rethrowAsAppError);
        const voidedPurchases = data.voidedPurchases ?? [];
        transactionIds.push(...voidedPurchases.flatMap(({ purchaseToken }) => purchaseToken ?? []));
        pageToken = data.tokenPagination?.nextPageToken ?? undefined;
      } while (pageToken);
      return transactionIds;
    },
  };
}
