import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type AmountBillValues,
  changeAmountBillCurrency,
  computeAmountSplit,
  computeRemainderShares,
  toAmountBillContent,
} from '../../forms/amountBillForm';
import { selectTripDocuments } from '../../store/selectors/tripSelectors';
import { useAppStore } from '../useAppStore';
import { useFormat } from '../useFormat';
import { useBillDetails } from './useBillDetails';
import { useBillForm } from './useBillForm';
import { useBillLifecycle } from './useBillLifecycle';
import type { OpenedBill } from './useOpenedBill';

export type AmountBillEditor = ReturnType<typeof useAmountBillEditor>;

export function useAmountBillEditor(bill: OpenedBill<AmountBillValues>) {
  const { t } = useTranslation('editor');
  const store = useAppStore();
  const formatter = useFormat();
  const { form, values } = useBillForm<AmountBillValues>(bill.values);
  const lifecycle = useBillLifecycle(bill, values);
  const memberIds = lifecycle.members.map(member => member.id);
  const split = computeAmountSplit(values, memberIds);
  const remainderShares = computeRemainderShares(values, memberIds);
  const details = useBillDetails({
    bill,
    lifecycle,
    values,
    total: split.total,
    updateValues: form.setValues,
    changeCurrency: currency =>
      form.setValues(changeAmountBillCurrency(form.getValues(), currency, formatter)),
  });
  /** The members at the time "Add by name" was opened; null while it is closed. */
  const [previousMemberIds, setPreviousMemberIds] = useState<string[] | null>(null);

  function setParticipation(changedIds: readonly string[], isParticipant: boolean) {
    const otherIds = form.getValues('participantIds').filter(id => !changedIds.includes(id));
    form.setValues({ participantIds: isParticipant ? [...otherIds, ...changedIds] : otherIds });
  }

  function closeAddByName() {
    // The sheet adds its last name in the same event, so only the store has that member yet.
    const members = selectTripDocuments(store.getState(), bill.tripId)?.members ?? [];
    const addedIds = members.map(({ id }) => id).filter(id => !previousMemberIds?.includes(id));
    if (previousMemberIds) {
      setParticipation(addedIds, true);
    }
    setPreviousMemberIds(null);
  }

  function assignRemainder() {
    for (const { memberId, amount } of remainderShares) {
      form.setValue(`shareTexts.${memberId}`, formatter.formatAmountInput(amount, values.currency));
    }
  }

  const saveBill = form.handleSubmit(submittedValues => {
    const options = { homeCurrency: details.homeCurrency, defaultMerchant: t('defaultMerchant') };
    return lifecycle.saveContent(toAmountBillContent(submittedValues, split, options));
  });

  return {
    form,
    values,
    split,
    remainderShares,
    details,
    lifecycle,
    isAddByNameVisible: previousMemberIds !== null,
    openAddByName: () => setPreviousMemberIds(bill.tripData.members.map(member => member.id)),
    closeAddByName,
    setParticipation,
    assignRemainder,
    saveBill,
  };
}
