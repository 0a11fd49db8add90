import { useTranslation } from 'react-i18next';
import { useOpenBill } from '../home/useOpenBill';
import { useConfirm } from '../useConfirm';
import { useSubmitCommand } from '../useOutbox';
import { useToast } from '../useToast';
import { useTripNavigation } from '../useTripNavigation';
import { useBillScope } from './useBillScope';

/** Returns the actions of a member who can manage the bill. */
export function useBillActions() {
  const { t } = useTranslation('claim');
  const { bill, billKey, title } = useBillScope();
  const { openBillEditor } = useOpenBill(billKey.tripId);
  const { openTripHome } = useTripNavigation();
  const submitCommand = useSubmitCommand();
  const confirm = useConfirm();
  const { showToast, showError } = useToast();

  function editBill(): void {
    openBillEditor(bill);
  }

  /** An empty `unclaimedSharedBy` leaves the unclaimed units with the payer. */
  function closeBill(unclaimedSharedBy: string[]): void {
    submitCommand({ type: 'closeBill', ...billKey, unclaimedSharedBy }).catch(showError);
  }

  function reopenBill(): void {
    submitCommand({ type: 'reopenBill', ...billKey }).catch(showError);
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
      submitCommand({ type: 'deleteBill', ...billKey })
        .then(() => showToast({ message: t('delete.deleted') }))
        .catch(showError);
    }
  }

  return { editBill, closeBill, reopenBill, deleteBill };
}
