import type { PurchaseOutcome } from '../../../domain/protocol/callables';
import { toErrorInfo } from '../../../domain/protocol/errors';
import { withTimeout } from '../../services/withTimeout';
import type { Billing } from '../../types/billing';
import { purchasesApi } from '../api/purchasesApi';
import type { AppThunk } from '../createStore';
import { selectOwnMemberId } from '../selectors/tripSelectors';
import { tripsReceived } from '../slices/userDataSlice';
import type { MatchedReceipt } from './matchIntents';
import { removeIntent, setIntentStatus } from './purchaseIntents';

/** True when the server will refuse the receipt however often it is sent. */
export function isReceiptRefused(error: unknown): boolean {
  const { code } = toErrorInfo(error);
  return code === 'storeReceiptInvalid' || code === 'storeAccountMismatch';
}

/** Shows the pass before the listener does, so that it cannot be bought again meanwhile. */
function predictActivePass(tripId: string): AppThunk {
  return (dispatch, getState) => {
    const { trips } = getState().userData;
    const passBuyerId = selectOwnMemberId(getState(), tripId);
    if (passBuyerId) {
      const pass = { passActive: true, passBuyerId };
      dispatch(
        tripsReceived(trips.map(trip => (trip.id === tripId ? { ...trip, ...pass } : trip))),
      );
    }
  };
}

/** Has the server redeem a receipt, and only then finishes it in the store. */
export function redeemReceipt(
  billing: Billing,
  { receipt, intent }: MatchedReceipt,
): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { services }) => {
    const tripId = intent?.tripId ?? null;
    const { outcome } = await dispatch(
      purchasesApi.endpoints.verifyPurchase.initiate({ receipt, tripId }, { track: false }),
    ).unwrap();

    if (outcome === 'passActivated' && tripId) {
      dispatch(predictActivePass(tripId));
    }
    if (outcome !== 'pending') {
      // The purchase is delivered. The store offers an unfinished receipt again at the next launch.
      await withTimeout(billing.finish(receipt)).catch((error: Error) =>
        services.crashReporter.reportError(error, { operation: 'Billing.finish' }),
      );
    }
    if (intent) {
      await dispatch(
        outcome === 'pending' ? setIntentStatus(intent.id, 'pending') : removeIntent(intent.id),
      );
    }
    return outcome;
  };
}

export function redeemPassCredit(tripId: string): AppThunk<Promise<'passActivated'>> {
  return async dispatch => {
    await dispatch(
      purchasesApi.endpoints.redeemPassCredit.initiate({ tripId }, { track: false }),
    ).unwrap();
    dispatch(predictActivePass(tripId));
    return 'passActivated';
  };
}
