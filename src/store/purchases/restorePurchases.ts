import type { Product } from '../../../domain/documents/purchase';
import type { PurchaseOutcome } from '../../../domain/protocol/callables';
import { type ErrorInfo, toErrorInfo } from '../../../domain/protocol/errors';
import { withTimeout } from '../../services/withTimeout';
import type { Billing } from '../../types/billing';
import type { AppThunk } from '../createStore';
import { matchIntents } from './matchIntents';
import { openBilling } from './openBilling';
import {
  INTENT_LIFETIME_MS,
  removeIntent,
  selectPurchaseIntents,
  setIntentStatus,
} from './purchaseIntents';
import { isReceiptRefused, redeemReceipt } from './redeem';

/** Has either `outcome` or `error`. */
export interface RestoreResult {
  product: Product;
  outcome?: PurchaseOutcome;
  error?: ErrorInfo;
}

/** Updates the intents that have no redeemable receipt. `retainedIds` are those that have one. */
function expireIntents(retainedIds: readonly string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const intents = selectPurchaseIntents(getState()).filter(({ id }) => !retainedIds.includes(id));
    for (const { id, status, createdAt } of intents) {
      if (Date.now() > createdAt + INTENT_LIFETIME_MS) {
        await dispatch(removeIntent(id));
      } else if (status === 'paid') {
        await dispatch(setIntentStatus(id, 'started'));
      }
    }
  };
}

/** Redeems every unfinished receipt. The caller must hold the billing queue. */
export function redeemUnfinishedReceipts(billing: Billing): AppThunk<Promise<RestoreResult[]>> {
  return async (dispatch, getState) => {
    const receipts = await withTimeout(billing.restore());
    const results: RestoreResult[] = [];
    const retainedIds: string[] = [];

    for (const match of matchIntents(receipts, selectPurchaseIntents(getState()))) {
      const { product } = match.receipt;
      const result: RestoreResult = await dispatch(redeemReceipt(billing, match)).then(
        outcome => ({ product, outcome }),
        error => ({ product, error: toErrorInfo(error) }),
      );
      results.push(result);
      if (match.intent && !isReceiptRefused(result.error)) {
        retainedIds.push(match.intent.id);
      }
    }
    await dispatch(expireIntents(retainedIds));
    return results;
  };
}

/** Completes the purchases that were paid for and not delivered. Rejects if the store fails. */
export function restorePurchases(): AppThunk<Promise<RestoreResult[]>> {
  return (dispatch, getState, { services, enqueueBillingTask }) =>
    enqueueBillingTask(() => {
      const billing = openBilling(services, getState().userData.user?.storeAccountToken);
      return dispatch(redeemUnfinishedReceipts(billing));
    });
}
