import { useState } from 'react';
import * as v from 'valibot';
import { toLocalCalendarDay } from '../../../domain/calendarDay';
import type { TripData } from '../../../domain/documents/tripData';
import { canManageBill, isActiveMember } from '../../../domain/permissions';
import type { ErrorCode } from '../../../domain/protocol/errors';
import type { BillFormContext } from '../../forms/billDetailsForm';
import {
  type BillDraft,
  billDraftSchema,
  type BillSource,
  type BillValues,
  getBillDraftKey,
} from '../../forms/billDraft';
import { listRecentCurrencies } from '../../forms/existingBills';
import { createId } from '../../services/createId';
import { parseLocalRecord } from '../../store/localRecords';
import { selectScanDrafts } from '../../store/selectors/sessionSelectors';
import type { RootStackParamList } from '../../types/navigation';
import { useAppSelector, useAppStore } from '../useAppStore';
import { useFormat } from '../useFormat';
import { useIsOnline, useTranslationLanguage } from '../useSession';
import { useBillData, useLiveTrip, useOwnMemberId, useTripData, useTrips } from '../useTripData';

interface InitialDraft<Values> extends Omit<BillDraft, 'values' | 'updatedAt'> {
  values: Values;
  /** True when `values` come from a stored draft, and so are unsaved from the start. */
  isResumed: boolean;
}

export interface OpenedBill<Values extends BillValues = BillValues> extends InitialDraft<Values> {
  tripData: TripData;
  ownMemberId: string;
  /** Opens the bill again, at its current revision. */
  reloadBill(): void;
}

export type OpenedBillResult<Values extends BillValues> =
  /** `formKey` changes when the form has to start again from `bill.values`. */
  | { status: 'ready'; formKey: string; bill: OpenedBill<Values> }
  | { status: 'loading' }
  | { status: 'failed'; code: ErrorCode };

/**
 * Resolves a route to the initial values of its form: from the stored draft, else from the bill,
 * else from the scan. They are resolved once, so later changes to the bill leave the form intact.
 */
export function useOpenedBill<Values extends BillValues>(
  params: RootStackParamList['BillEditor'],
  valuesSchema: v.GenericSchema<Values>,
  createValues: (source: BillSource, context: BillFormContext) => Values,
): OpenedBillResult<Values> {
  const { tripId, scanId } = params;
  const [newBillId] = useState(createId);
  const billId = params.billId ?? scanId ?? newBillId;
  const [draft, setDraft] = useState<InitialDraft<Values> | null>(null);

  useLiveTrip(tripId);
  const store = useAppStore();
  const formatter = useFormat();
  const userLanguage = useTranslationLanguage();
  const isOnline = useIsOnline();
  const hasLoadedTrips = useTrips() !== undefined;
  const tripData = useTripData(tripId);
  const ownMemberId = useOwnMemberId(tripId);
  const billData = useBillData(tripId, billId);
  const scan = useAppSelector(state => selectScanDrafts(state).find(({ id }) => id === scanId));

  const pendingResult: OpenedBillResult<Values> = isOnline
    ? { status: 'loading' }
    : { status: 'failed', code: 'offline' };
  if (!tripData || !ownMemberId) {
    return hasLoadedTrips && !ownMemberId ? { status: 'failed', code: 'notMember' } : pendingResult;
  }
  if (draft?.billId === billId) {
    const reloadBill = () => setDraft(null);
    const formKey = `${billId}/${draft.baseRevision}`;
    return { status: 'ready', formKey, bill: { ...draft, tripData, ownMemberId, reloadBill } };
  }

  const { localRecords } = store.getState();
  const storedDraft = parseLocalRecord(billDraftSchema, localRecords[getBillDraftKey(billId)]);
  if (storedDraft && v.is(valuesSchema, storedDraft.values)) {
    // React renders again at once after a state change during render, so 'loading' never shows.
    setDraft({ ...storedDraft, values: storedDraft.values, isResumed: true });
    return { status: 'loading' };
  }
  if (params.billId && !billData) {
    return { status: 'failed', code: 'billNotFound' };
  }
  if (billData && !canManageBill(tripData, ownMemberId, billData.bill)) {
    return { status: 'failed', code: 'notBillManager' };
  }
  if (scanId && !scan && !billData) {
    return pendingResult;
  }

  const { homeCurrency } = tripData.trip;
  const bills = tripData.bills.map(({ bill }) => bill);
  const context: BillFormContext = {
    today: toLocalCalendarDay(Date.now()),
    defaultCurrency: listRecentCurrencies(bills, homeCurrency)[0] ?? homeCurrency,
    homeCurrency,
    ownMemberId,
    activeMemberIds: tripData.members.filter(isActiveMember).map(member => member.id),
    userLanguage,
    formatter,
    createId,
  };
  setDraft({
    tripId,
    billId,
    baseRevision: billData?.bill.revision ?? null,
    values: createValues({ billData, scan }, context),
    isResumed: false,
  });
  return { status: 'loading' };
}
