import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Command } from '../../../domain/protocol/commands';
import { useConfirm } from '../useConfirm';
import { useSubmitCommand } from '../useOutbox';
import { useToast } from '../useToast';
import { useTripNavigation } from '../useTripNavigation';
import { useBillScope } from './useBillScope';

/** Returns the actions of a member who can manage the bill. */
export function useBillActions() {
  const { t } = useTranslation('claim');
  const { bill, billKey, title } = useBillScope();
  const navigation = useNavigation();
  const { openTripHome } = useTripNavigation();
  const submitCommand = useSubmitCommand();
  const confirm = useConfirm();
  const { showToast, showError } = useToast();

  function submitAndReport(command: Command, successMessage: string): void {
    submitCommand(command).then(() => showToast({ message: successMessage }), showError);
  }

  function editBill(): void {
    navigation.navigate(bill.kind === 'amount' ? 'AmountBill' : 'BillEditor', billKey);
  }

  /** An empty `unclaimedSharedBy` leaves the unclaimed units with the payer. */
  function closeBill(unclaimedSharedBy: string[]): void {
    submitAndReport({ type: 'closeBill', ...billKey, unclaimedSharedBy }, t('close.closed'));
  }

  function reopenBill(): void {
    submitAndReport({ type: 'reopenBill', ...billKey }, t('close.reopened'));
  }

  async function deleteBill(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('delete.title', { merchant: title }),
      message: t(`delete.${bill.kind}Message`),
      confirmLabel: t('menu.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      openTripHome(billKey.tripId);
      submitAndReport({ type: 'deleteBill', ...billKey }, t('delete.deleted'));
    }
  }

  return { editBill, closeBill, reopenBill, deleteBill };
}
