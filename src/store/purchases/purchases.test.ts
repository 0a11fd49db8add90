import { AppError } from '../../../domain/protocol/errors';
import { createSignedInStore } from '../../../test/support/createSignedInStore';
import { callFunction } from '../../services/firebase/callFunction';
import { connectivityChanged } from '../slices/sessionSlice';
import { buyProduct } from './buyProduct';
import { INTENT_LIFETIME_MS, selectPurchaseIntents } from './purchaseIntents';
import { restorePurchases } from './restorePurchases';
import { POLL_INTERVAL_MS, startPurchaseRecovery } from './startPurchaseRecovery';

jest.mock('../../services/firebase/callFunction', () => ({ callFunction: jest.fn() }));
jest.useFakeTimers();

const ORDER = { product: 'tripPass', tripId: 'trip-1' };
const RECEIPT = { store: 'local', product: 'tripPass', token: 'token-1' };

function setUpStore() {
  const unfinishedReceipts = new Set();
  const billing = {
    buy: jest.fn(async () => {
      unfinishedReceipts.add(RECEIPT);
      return { status: 'purchased', receipt: RECEIPT };
    }),
    restore: jest.fn(async () => [...unfinishedReceipts]),
    finish: jest.fn(async receipt => unfinishedReceipts.delete(receipt)),
  };
  callFunction.mockReset().mockResolvedValue({ outcome: 'passActivated' });
  const context = createSignedInStore({ createBilling: () => billing });
  const listIntents = () => selectPurchaseIntents(context.store.getState());
  return { context, dispatch: context.store.dispatch, billing, unfinishedReceipts, listIntents };
}

function listVerifiedTripIds() {
  return callFunction.mock.calls.map(([, , request]) => request.tripId);
}

test('the trip is recorded before the store is asked', async () => {
  const { dispatch, billing, listIntents } = setUpStore();
  let intentsDuringPayment;
  billing.buy.mockImplementation(async () => {
    intentsDuringPayment = listIntents();
    return { status: 'cancelled' };
  });

  await dispatch(buyProduct(ORDER));

  expect(intentsDuringPayment).toMatchObject([ORDER]);
  expect(listIntents()).toEqual([]);
});

test('a receipt stays unfinished while the server has not verified it', async () => {
  const { dispatch, billing } = setUpStore();
  callFunction.mockRejectedValue(new AppError('unavailable', 'timeout'));

  expect(await dispatch(buyProduct(ORDER))).toBe('unverified');
  expect(billing.finish).not.toHaveBeenCalled();
});

test('a receipt that the server reports as pending stays unfinished', async () => {
  const { dispatch, billing } = setUpStore();
  callFunction.mockResolvedValue({ outcome: 'pending' });

  expect(await dispatch(buyProduct(ORDER))).toBe('pending');
  expect(billing.finish).not.toHaveBeenCalled();
});

test('buying again delivers the unverified payment instead of taking a second', async () => {
  const { dispatch, billing } = setUpStore();
  callFunction.mockRejectedValueOnce(new AppError('unavailable', 'timeout'));
  await dispatch(buyProduct(ORDER));

  expect(await dispatch(buyProduct(ORDER))).toBe('passActivated');
  expect(billing.buy).toHaveBeenCalledTimes(1);
});

test('no payment is taken while an earlier one cannot be verified', async () => {
  const { dispatch, billing } = setUpStore();
  callFunction.mockRejectedValue(new AppError('unavailable', 'timeout'));
  await dispatch(buyProduct(ORDER));

  await expect(dispatch(buyProduct(ORDER))).rejects.toMatchObject({ code: 'unavailable' });
  expect(billing.buy).toHaveBeenCalledTimes(1);
});

test("another account's receipt does not block a purchase", async () => {
  const { dispatch, unfinishedReceipts } = setUpStore();
  const foreignReceipt = { ...RECEIPT, token: 'foreign' };
  unfinishedReceipts.add(foreignReceipt);
  callFunction.mockRejectedValueOnce(new AppError('storeAccountMismatch', 'foreign'));

  expect(await dispatch(buyProduct(ORDER))).toBe('passActivated');
  expect([...unfinishedReceipts]).toEqual([foreignReceipt]);
});

test('a pass cannot be bought twice, even before the listener reports the first', async () => {
  const { dispatch } = setUpStore();
  await dispatch(buyProduct(ORDER));

  await expect(dispatch(buyProduct(ORDER))).rejects.toMatchObject({ code: 'passAlreadyActive' });
});

test('no payment is taken offline', async () => {
  const { dispatch, billing } = setUpStore();
  dispatch(connectivityChanged(false));

  await expect(dispatch(buyProduct(ORDER))).rejects.toMatchObject({ code: 'offline' });
  expect(billing.buy).not.toHaveBeenCalled();
});

test('a restore during a purchase does not verify its receipt again', async () => {
  const { dispatch } = setUpStore();
  let restoration;
  callFunction.mockImplementationOnce(async () => {
    restoration = dispatch(restorePurchases());
    return { outcome: 'passActivated' };
  });

  await dispatch(buyProduct(ORDER));
  await restoration;

  expect(listVerifiedTripIds()).toEqual(['trip-1']);
});

test('a failure to finish does not fail a delivered purchase', async () => {
  const { dispatch, billing } = setUpStore();
  billing.finish.mockRejectedValue(new Error('store disconnected'));

  expect(await dispatch(buyProduct(ORDER))).toBe('passActivated');
});

test('a payment whose answer was lost keeps its trip, however late it is restored', async () => {
  const { dispatch, billing, unfinishedReceipts } = setUpStore();
  billing.buy.mockRejectedValue(new Error('store disconnected'));
  await expect(dispatch(buyProduct(ORDER))).rejects.toThrow();
  unfinishedReceipts.add(RECEIPT);

  jest.advanceTimersByTime(INTENT_LIFETIME_MS + 1);
  await dispatch(restorePurchases());

  expect(listVerifiedTripIds()).toEqual(['trip-1']);
});

test('an approval is noticed while the app stays open', async () => {
  const { context, dispatch, billing, unfinishedReceipts } = setUpStore();
  const stopRecovery = startPurchaseRecovery(context);
  billing.buy.mockResolvedValue({ status: 'pending' });
  await dispatch(buyProduct({ ...ORDER, tripId: 'trip-2' }));

  unfinishedReceipts.add(RECEIPT);
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  stopRecovery();

  expect(listVerifiedTripIds()).toEqual(['trip-2']);
});

test('a pending purchase that is never approved expires', async () => {
  const { dispatch, billing, listIntents } = setUpStore();
  billing.buy.mockResolvedValue({ status: 'pending' });
  await dispatch(buyProduct(ORDER));

  jest.advanceTimersByTime(INTENT_LIFETIME_MS + 1);
  await dispatch(restorePurchases());

  expect(listIntents()).toEqual([]);
});
