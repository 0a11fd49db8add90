import { useTranslation } from 'react-i18next';
import { findClaimsDroppedByEdit } from '../../../domain/claims/editClaims';
import type { BillContent } from '../../../domain/documents/bill';
import type { BillData } from '../../../domain/documents/tripData';
import { groupBy } from '../../../domain/groupBy';
import { findDuplicateBill } from '../../forms/existingBills';
import { type ConfirmOptions, useConfirm } from '../useConfirm';
import { useFormat } from '../useFormat';
import { useTranslationLanguage } from '../useSession';
import { useClaimerNames } from './useClaimerNames';
import type { OpenedBill } from './useOpenedBill';

/** Returns a function that asks each question that a save raises, and resolves to true to save. */
export function useSaveConfirmation(bill: OpenedBill) {
  const { t } = useTranslation(['editor', 'common']);
  const confirm = useConfirm();
  const { formatDay, formatMoney } = useFormat();
  const formatClaimerNames = useClaimerNames(bill);
  const userLanguage = useTranslationLanguage();

  function getConflictQuestion(stored: BillData | undefined): ConfirmOptions | null {
    if (!stored || stored.bill.revision === bill.baseRevision) {
      return null;
    }
    return {
      title: t('conflict.replaceTitle'),
      message: t('conflict.replaceMessage'),
      confirmLabel: t('conflict.replace'),
      destructive: true,
    };
  }

  function getClaimsQuestion(
    stored: BillData | undefined,
    content: BillContent,
  ): ConfirmOptions | null {
    const droppedClaims = stored ? findClaimsDroppedByEdit(stored, content.lines) : [];
    if (!stored || droppedClaims.length === 0) {
      return null;
    }
    const claimsByLineId = groupBy(droppedClaims, claim => claim.lineId);
    const descriptions = stored.lines.flatMap(line => {
      const claims = claimsByLineId.get(line.id);
      const lineName = line.translations[userLanguage] || line.textOriginal;
      return claims
        ? t('droppedClaims.entry', { lineName, names: formatClaimerNames(claims) })
        : [];
    });
    const count = droppedClaims.length;
    return {
      title: t('droppedClaims.title', { count }),
      message: [t('droppedClaims.message', { count }), ...descriptions].join('\n'),
      confirmLabel: t('droppedClaims.confirm'),
      destructive: true,
    };
  }

  function getDuplicateQuestion(content: BillContent): ConfirmOptions | null {
    const bills = bill.tripData.bills.map(billData => billData.bill);
    const duplicate = findDuplicateBill(bills, bill.billId, content.bill);
    if (!duplicate) {
      return null;
    }
    return {
      title: t('duplicate.title'),
      message: t('duplicate.message', {
        merchant: duplicate.merchant,
        date: formatDay(duplicate.date),
        total: formatMoney(duplicate.total, duplicate.currency),
      }),
      confirmLabel: t('duplicate.confirm'),
    };
  }

  return async function confirmSave(stored: BillData | undefined, content: BillContent) {
    const questions = [
      getConflictQuestion(stored),
      getClaimsQuestion(stored, content),
      getDuplicateQuestion(content),
    ];
    const cancelLabel = t('common:discardChanges.keepEditing');
    for (const question of questions) {
      if (question && !(await confirm({ ...question, cancelLabel }))) {
        return false;
      }
    }
    return true;
  };
}
