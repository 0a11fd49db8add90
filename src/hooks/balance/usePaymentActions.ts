import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { createPaymentCommand } from '../../../domain/balances/payments';
import type { Settlement, Transfer } from '../../../domain/documents/settlement';
import type { TripLedger } from '../../types/tripLedger';
import { useSubmitCommand } from '../useOutbox';
import { useRateTable } from '../useRates';
import { useToast } from '../useToast';

export function usePaymentActions(ledger: TripLedger) {
  const { t } = useTranslation('balance');
  const submitCommand = useSubmitCommand();
  const rateTable = useRateTable();
  const { showError } = useToast();

  // Built from the rendered `ledger`, so two taps before the next render derive one payment id.
  function recordPayment(transfer: Transfer) {
    submitCommand(createPaymentCommand(ledger, rateTable, transfer)).catch(showError);
    AccessibilityInfo.announceForAccessibility(t('announcements.paid'));
  }

  function undoPayment({ id: settlementId }: Settlement) {
    submitCommand({ type: 'undoPayment', tripId: ledger.trip.id, settlementId }).catch(showError);
    AccessibilityInfo.announceForAccessibility(t('announcements.undone'));
  }

  return { recordPayment, undoPayment };
}
