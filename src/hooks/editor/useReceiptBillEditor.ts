import { useTranslation } from 'react-i18next';
import { findClaimsDroppedByEdit } from '../../../domain/claims/editClaims';
import { MAX_AMOUNT } from '../../../domain/limits';
import { isBlankText } from '../../forms/amountText';
import { isScanDraft } from '../../forms/billDraft';
import { isBlankLine, type LineValues, readLineAmounts } from '../../forms/lineForm';
import {
  changeReceiptBillCurrency,
  computeReceiptTotals,
  findReceiptBillError,
  type ReceiptBillError,
  type ReceiptBillValues,
  toReceiptBillContent,
} from '../../forms/receiptBillForm';
import { selectScanDrafts } from '../../store/selectors/sessionSelectors';
import { useAppSelector } from '../useAppStore';
import { useFormat } from '../useFormat';
import { useToast } from '../useToast';
import { useAdjustmentEditing } from './useAdjustmentEditing';
import { useBillDetails } from './useBillDetails';
import { useBillForm } from './useBillForm';
import { useBillLifecycle } from './useBillLifecycle';
import { useClaimerNames } from './useClaimerNames';
import { useLineEditing } from './useLineEditing';
import type { OpenedBill } from './useOpenedBill';

export type ReceiptBillEditor = ReturnType<typeof useReceiptBillEditor>;

export function useReceiptBillEditor(bill: OpenedBill<ReceiptBillValues>) {
  const { t } = useTranslation('editor');
  const formatter = useFormat();
  const formatClaimerNames = useClaimerNames(bill);
  const { showToast } = useToast();
  const { form, values } = useBillForm<ReceiptBillValues>(bill.values);
  const totals = computeReceiptTotals(values);
  const lifecycle = useBillLifecycle(bill, values);
  const lineEditing = useLineEditing(form);
  const adjustmentEditing = useAdjustmentEditing(form);
  const details = useBillDetails({
    bill,
    lifecycle,
    values,
    total: totals.total,
    updateValues: form.setValues,
    changeCurrency: currency =>
      form.setValues(changeReceiptBillCurrency(form.getValues(), currency, formatter)),
  });
  const isScanWithoutTotal = useAppSelector(state =>
    selectScanDrafts(state).some(scan => scan.id === bill.billId && scan.reading?.total === null),
  );

  function showFormError(error: ReceiptBillError) {
    const maxAmount = formatter.formatMoney(MAX_AMOUNT, values.currency);
    switch (error.reason) {
      case 'invalidLine':
        return lineEditing.openLine(error.lineId, error.field);
      case 'invalidAdjustment':
        return adjustmentEditing.editAdjustment(error.adjustmentId);
      default:
        return showToast({
          message: t(`saveErrors.${error.reason}`, { maxAmount }),
          tone: 'error',
        });
    }
  }

  const saveBill = form.handleSubmit(async submittedValues => {
    const error = findReceiptBillError(submittedValues);
    if (error) {
      showFormError(error);
      return;
    }
    const options = { homeCurrency: details.homeCurrency, defaultMerchant: t('defaultMerchant') };
    await lifecycle.saveContent(toReceiptBillContent(submittedValues, options));
  });

  /** Names the members whose claims would not fit the quantity that `line` has now. */
  function getDroppedClaimsWarning(line: LineValues): string | undefined {
    const { stored } = lifecycle;
    if (!stored || isBlankText(line.quantityText)) {
      return undefined;
    }
    const claims = findClaimsDroppedByEdit(
      { lines: stored.lines.filter(({ id }) => id === line.id), claims: stored.claims },
      [{ id: line.id, qty: readLineAmounts(line, values.currency).qty }],
    );
    return claims.length > 0
      ? t('droppedClaims.lineWarning', { count: claims.length, names: formatClaimerNames(claims) })
      : undefined;
  }

  return {
    form,
    values,
    totals,
    details,
    lifecycle,
    lineEditing,
    adjustmentEditing,
    hasLines: !values.lines.every(isBlankLine),
    isScanDraft: isScanDraft(bill),
    isTotalMissing: isScanWithoutTotal && isBlankText(values.totalText),
    getDroppedClaimsWarning,
    saveBill,
  };
}
