import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import * as v from 'valibot';
import {
  type BillDraft,
  billDraftSchema,
  getBillDraftKey,
  isBillDraftKey,
  isScanDraft,
} from '../../forms/billDraft';
import { parseLocalRecord, saveLocalRecord } from '../../store/localRecords';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useToast } from '../useToast';

const parseDraft = weakMapMemoize((record: unknown) => parseLocalRecord(billDraftSchema, record));

/** Returns the trip's drafts, newest first, without those of scans, which have their own list. */
export function useTypedBillDrafts(tripId: string): BillDraft[] {
  const localRecords = useAppSelector(state => state.localRecords);
  return Object.entries(localRecords)
    .filter(([key]) => isBillDraftKey(key))
    .flatMap(([, record]) => parseDraft(record) ?? [])
    .filter(draft => draft.tripId === tripId && !isScanDraft(draft))
    .sort((left, right) => right.updatedAt - left.updatedAt);
}

/** Both functions show a storage failure as a toast. */
export function useBillDraftActions() {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  return useMemo(
    () => ({
      storeDraft(draft: BillDraft) {
        // Parsing copies `draft`: the store freezes its state, and the form mutates its values.
        const record = v.parse(billDraftSchema, draft);
        dispatch(saveLocalRecord(getBillDraftKey(draft.billId), record)).catch(showError);
      },
      removeDraft(billId: string) {
        dispatch(saveLocalRecord(getBillDraftKey(billId), null)).catch(showError);
      },
    }),
    [dispatch, showError],
  );
}
