import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type BillValues, isScanDraft } from '../../forms/billDraft';
import { removeBlankLines } from '../../forms/receiptBillForm';
import { useDiscardGuard } from '../useDiscardGuard';
import { useToast } from '../useToast';
import { useBillDraftActions } from './useBillDrafts';
import type { OpenedBill } from './useOpenedBill';

const AUTOSAVE_DELAY_MS = 250;

function normalizeValues(values: BillValues): BillValues {
  return values.kind === 'receipt' ? removeBlankLines(values) : values;
}

/**
 * Stores `values` on the phone while they are unsaved. Leaving the screen keeps a new bill as a
 * draft, and asks before it drops the changes to an existing bill.
 */
export function useDraftAutosave(bill: OpenedBill, values: BillValues) {
  const { tripId, billId, baseRevision } = bill;
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { storeDraft, removeDraft } = useBillDraftActions();
  const isClosed = useRef(false);

  const [initialJson] = useState(() => JSON.stringify(normalizeValues(bill.values)));
  const currentValues = normalizeValues(values);
  const currentJson = JSON.stringify(currentValues);
  const hasChanges = bill.isResumed || currentJson !== initialJson;
  const isNewBill = baseRevision === null;
  const { allowLeaving } = useDiscardGuard(hasChanges && !isNewBill, closeDraft);

  /** Removes the stored draft and stops storing it. Call it before leaving the screen. */
  function closeDraft() {
    isClosed.current = true;
    removeDraft(billId);
    allowLeaving();
  }

  const flushDraft = useEffectEvent(() => {
    if (isClosed.current) {
      return;
    }
    if (hasChanges) {
      storeDraft({ tripId, billId, baseRevision, updatedAt: Date.now(), values: currentValues });
    } else {
      removeDraft(billId);
    }
  });

  const announceDraft = useEffectEvent(() => {
    if (!isClosed.current && isNewBill && (hasChanges || isScanDraft(bill))) {
      showToast({ message: t('drafts.kept'), tone: 'info' });
    }
  });

  useEffect(() => {
    const timer = setTimeout(() => flushDraft(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [currentJson]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        flushDraft();
        announceDraft();
      }),
    [navigation],
  );

  return { hasChanges, closeDraft };
}
