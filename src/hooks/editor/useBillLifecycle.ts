import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { BillContent } from '../../../domain/documents/bill';
import { MAX_BILLS_PER_TRIP } from '../../../domain/limits';
import type { Command } from '../../../domain/protocol/commands';
import { type BillValues, isScanDraft } from '../../forms/billDraft';
import { findSaveError, listSelectableMembers, planSave } from '../../forms/saveCommands';
import { createId } from '../../services/createId';
import { useConfirm } from '../useConfirm';
import { useConfirmDiscard } from '../useDiscardGuard';
import { useSubmitCommand } from '../useOutbox';
import { useToast } from '../useToast';
import { useBillData } from '../useTripData';
import { useTripNavigation } from '../useTripNavigation';
import { useDraftAutosave } from './useDraftAutosave';
import type { OpenedBill } from './useOpenedBill';
import { useSaveConfirmation } from './useSaveConfirmation';

export type BillNotice = 'changed' | 'deleted' | 'billLimitReached';
export type BillLifecycle = ReturnType<typeof useBillLifecycle>;

/** Saving, discarding and deleting, for both kinds of bill. */
export function useBillLifecycle(bill: OpenedBill, values: BillValues) {
  const { tripId, billId, baseRevision, tripData } = bill;
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const { openTripHome } = useTripNavigation();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const confirmSave = useSaveConfirmation(bill);
  const { showToast, showError } = useToast();
  const submitCommand = useSubmitCommand();
  const stored = useBillData(tripId, billId);
  const { hasChanges, closeDraft } = useDraftAutosave(bill, values);
  const isSaving = useRef(false);
  const [isFinished, setIsFinished] = useState(false);

  function getNotice(): BillNotice | null {
    if (stored) {
      return stored.bill.revision === baseRevision ? null : 'changed';
    }
    if (baseRevision !== null) {
      return 'deleted';
    }
    return tripData.bills.length >= MAX_BILLS_PER_TRIP ? 'billLimitReached' : null;
  }

  /** The outbox holds `commands` before the draft is removed, so a crash in between loses neither. */
  function finishEditing(commands: readonly Command[]) {
    Promise.all(commands.map(command => submitCommand(command))).catch(showError);
    closeDraft();
    setIsFinished(true);
    Keyboard.dismiss();
  }

  function showSavedBill(savedBillId: string) {
    if (values.kind === 'amount') {
      showToast({ message: t('saved') });
      return stored ? navigation.goBack() : openTripHome(tripId);
    }
    if (stored) {
      return navigation.dispatch(StackActions.popTo('BillClaim', { tripId, billId }));
    }
    openTripHome(tripId);
    navigation.navigate('BillClaim', { tripId, billId: savedBillId });
  }

  async function saveContent(content: BillContent) {
    if (isSaving.current) {
      return;
    }
    const request = { ...bill, stored, content };
    const code = findSaveError(request);
    if (code) {
      showError({ code });
      return;
    }
    isSaving.current = true;
    if (stored && !hasChanges) {
      // A new revision would conflict with another member's edit for no reason.
      showSavedBill(billId);
      return;
    }
    if (!(await confirmSave(stored, content))) {
      isSaving.current = false;
      return;
    }
    const plan = planSave(request, createId);
    finishEditing(plan.commands);
    showSavedBill(plan.billId);
  }

  async function discardDraft() {
    const isScan = isScanDraft(bill);
    const isConfirmed = await confirm({
      title: t('drafts.discardTitle'),
      message: t(isScan ? 'drafts.discardScanMessage' : 'drafts.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      cancelLabel: t('common:discardChanges.keepEditing'),
      destructive: true,
    });
    if (isConfirmed) {
      finishEditing(
        isScan ? [{ type: 'resolveScanDraft', scanId: billId, resolution: 'discarded' }] : [],
      );
      openTripHome(tripId);
    }
  }

  async function deleteBill() {
    const isConfirmed = await confirm({
      title: t('deleteBill.title'),
      message: t('deleteBill.message'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      finishEditing([{ type: 'deleteBill', tripId, billId }]);
      showToast({ message: t('deleteBill.done') });
      openTripHome(tripId);
    }
  }

  async function loadLatestRevision() {
    if (!hasChanges || (await confirmDiscard())) {
      closeDraft();
      bill.reloadBill();
    }
  }

  return {
    stored,
    members: listSelectableMembers(tripData.members, stored),
    // Hides the form's own save or deletion while the screen animates out.
    notice: isFinished ? null : getNotice(),
    canDiscard: !stored && (hasChanges || isScanDraft(bill)),
    saveContent,
    discardDraft,
    deleteBill,
    loadLatestRevision,
  };
}
