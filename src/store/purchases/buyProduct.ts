import type { StoreReceipt } from '../../../domain/documents/purchase';
import { AppError } from '../../../domain/protocol/errors';
import { createId } from '../../services/createId';
import type { Billing } from '../../types/billing';
import type { BuyOutcome, Order } from '../../types/purchases';
import type { AppThunk } from '../createStore';
import { selectTrip } from '../selectors/tripSelectors';
import { openBilling } from './openBilling';
import { addIntent, type PurchaseIntent, removeIntent, setIntentStatus } from './purchaseIntents';
import { isReceiptRefused, redeemReceipt } from './redeem';
import { redeemUnfinishedReceipts } from './restorePurchases';

function deliverPurchase(
  billing: Billing,
  intent: PurchaseIntent,
  receipt: StoreReceipt,
): AppThunk<Promise<BuyOutcome>> {
  return async dispatch => {
    await dispatch(setIntentStatus(intent.id, 'paid'));
    try {
      return await dispatch(redeemReceipt(billing, { receipt, intent }));
    } catch (error) {
      if (!isReceiptRefused(error)) {
        return 'unverified';
      }
      await dispatch(setIntentStatus(intent.id, 'started'));
      throw error;
    }
  };
}

function requestPayment(billing: Billing, order: Order): AppThunk<Promise<BuyOutcome>> {
  return async dispatch => {
    const intent: PurchaseIntent = {
      ...order,
      id: createId(),
      status: 'started',
      createdAt: Date.now(),
    };
    // Stored first: the system may kill the app while the store's sheet is open.
    await dispatch(addIntent(intent));
    const result = await billing.buy(order.product, order.tripId ?? undefined);

    switch (result.status) {
      case 'purchased':
        return dispatch(deliverPurchase(billing, intent, result.receipt));
      case 'pending':
        await dispatch(setIntentStatus(intent.id, 'pending'));
        return 'pending';
      case 'cancelled':
        await dispatch(removeIntent(intent.id));
        return 'cancelled';
      case 'failed':
        await dispatch(removeIntent(intent.id));
        throw new AppError('purchaseFailed', `Billing.buy failed for ${order.product}`);
    }
  };
}

/** Buys `order`, unless an earlier payment for the same product is still undelivered. */
export function buyProduct(order: Order): AppThunk<Promise<BuyOutcome>> {
  return (dispatch, getState, { services, enqueueBillingTask }) =>
    enqueueBillingTask(async () => {
      if (!getState().session.isOnline) {
        throw new AppError('offline', `buying ${order.product} needs a connection`);
      }
      const billing = openBilling(services, getState().userData.user?.storeAccountToken);
      const results = await dispatch(redeemUnfinishedReceipts(billing));
      const earlierResults = results.filter(({ product }) => product === order.product);
      const earlierOutcomes = earlierResults.map(({ outcome }) => outcome);

      if (earlierOutcomes.includes('scansAdded')) {
        return 'scansAdded';
      }
      if (order.tripId && selectTrip(getState(), order.tripId)?.passActive) {
        if (earlierOutcomes.includes('passActivated')) {
          return 'passActivated';
        }
        throw new AppError('passAlreadyActive', `trip ${order.tripId} already has a pass`);
      }
      if (earlierOutcomes.includes('passCredited')) {
        return 'passCredited';
      }
      const undelivered = earlierResults.find(({ error }) => error && !isReceiptRefused(error));
      if (undelivered?.error) {
        throw new AppError(undelivered.error.code, `an earlier ${order.product} is undelivered`);
      }
      return dispatch(requestPayment(billing, order));
    });
}
