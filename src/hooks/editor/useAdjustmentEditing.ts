import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Adjustment } from '../../../domain/documents/bill';
import { MAX_ADJUSTMENTS_PER_BILL } from '../../../domain/limits';
import { type AdjustmentValues, toAdjustmentValues } from '../../forms/adjustmentForm';
import type { ReceiptBillValues } from '../../forms/receiptBillForm';
import { createId } from '../../services/createId';
import { useFormat } from '../useFormat';
import { useToast } from '../useToast';

interface AdjustmentSheetState {
  /** New for each opening, so that the sheet's form starts from `adjustment`. */
  key: string;
  adjustment: AdjustmentValues;
  isNew: boolean;
  visible: boolean;
}

export function useAdjustmentEditing({ getValues, setValues }: UseFormReturn<ReceiptBillValues>) {
  const { t } = useTranslation('editor');
  const { showToast } = useToast();
  const formatter = useFormat();
  const [sheet, setSheet] = useState<AdjustmentSheetState | null>(null);

  /** Returns false, and names the limit, if the bill can hold no further adjustment. */
  function checkCapacity(): boolean {
    const hasCapacity = getValues('adjustments').length < MAX_ADJUSTMENTS_PER_BILL;
    if (!hasCapacity) {
      const message = t('limits.adjustments', { maxAdjustments: MAX_ADJUSTMENTS_PER_BILL });
      showToast({ message, tone: 'error' });
    }
    return hasCapacity;
  }

  function editAdjustment(adjustmentId: string) {
    const adjustment = getValues('adjustments').find(({ id }) => id === adjustmentId);
    if (adjustment) {
      setSheet({ key: createId(), adjustment, isNew: false, visible: true });
    }
  }

  function editNewAdjustment() {
    if (checkCapacity()) {
      const id = createId();
      setSheet({
        key: id,
        adjustment: { id, kind: 'tip', basis: 'amount', valueText: '', isNegative: false },
        isNew: true,
        visible: true,
      });
    }
  }

  function saveAdjustment(adjustment: AdjustmentValues) {
    const { adjustments } = getValues();
    setValues({
      adjustments: adjustments.some(({ id }) => id === adjustment.id)
        ? adjustments.map(other => (other.id === adjustment.id ? adjustment : other))
        : [...adjustments, adjustment],
    });
  }

  function addAdjustment(adjustment: Adjustment) {
    if (checkCapacity()) {
      saveAdjustment(toAdjustmentValues(createId(), adjustment, getValues('currency'), formatter));
    }
  }

  function removeAdjustment(adjustmentId: string) {
    setValues({ adjustments: getValues('adjustments').filter(({ id }) => id !== adjustmentId) });
  }

  return {
    sheet,
    closeSheet: () => setSheet(current => current && { ...current, visible: false }),
    editAdjustment,
    editNewAdjustment,
    saveAdjustment,
    addAdjustment,
    removeAdjustment,
  };
}
