import { createSelector } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { productSchema } from '../../../domain/documents/purchase';
import type { AppThunk, RootState } from '../createStore';
import { parseLocalRecord, saveLocalRecord } from '../localRecords';

const RECORD_KEY = 'purchaseIntents';

/** The stores never report a declined approval, so an intent without a receipt has to expire. */
export const INTENT_LIFETIME_MS = 3 * 24 * 60 * 60 * 1000;

/** What the user set out to buy. A store receipt does not name the trip of a pass. */
const purchaseIntentSchema = v.object({
  id: v.string(),
  product: productSchema,
  tripId: v.nullable(v.string()),
  /** `started` means that the store's answer is unknown. */
  status: v.picklist(['started', 'pending', 'paid']),
  createdAt: v.number(),
});

export type PurchaseIntent = v.InferOutput<typeof purchaseIntentSchema>;

/** Oldest first. */
export const selectPurchaseIntents = createSelector(
  (state: RootState) => state.localRecords[RECORD_KEY],
  record => parseLocalRecord(v.array(purchaseIntentSchema), record) ?? [],
);

function changeIntents(
  change: (intents: PurchaseIntent[]) => PurchaseIntent[],
): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(saveLocalRecord(RECORD_KEY, change(selectPurchaseIntents(getState()))));
}

/** A storage failure must not stop the delivery of a paid purchase. Persistence reports it. */
function ignoreStorageFailure(thunk: AppThunk<Promise<void>>): AppThunk<Promise<void>> {
  return dispatch => dispatch(thunk).catch(() => {});
}

/** Rejects with the code `storageFailed`. */
export function addIntent(intent: PurchaseIntent): AppThunk<Promise<void>> {
  return changeIntents(intents => [...intents, intent]);
}

export function setIntentStatus(
  id: string,
  status: PurchaseIntent['status'],
): AppThunk<Promise<void>> {
  return ignoreStorageFailure(
    changeIntents(intents =>
      intents.map(intent => (intent.id === id ? { ...intent, status } : intent)),
    ),
  );
}

export function removeIntent(id: string): AppThunk<Promise<void>> {
  return ignoreStorageFailure(changeIntents(intents => intents.filter(intent => intent.id !== id)));
}
