import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { createTripCsv } from '../../../domain/balances/tripCsv';
import type { TripLedger } from '../../types/tripLedger';
import { useFormat } from '../useFormat';
import { useServices } from '../useServices';
import { useToast } from '../useToast';
import { createSummaryText } from './summaryText';

// Hermes implements TextEncoder, but React Native's types do not declare it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export function useTripExport(ledger: TripLedger) {
  const { t } = useTranslation('balance');
  const formatters = useFormat();
  const { shareSheet } = useServices();
  const { showToast } = useToast();
  const isSharing = useRef(false);

  /** Ignores a second tap while the share sheet is opening. */
  async function runShare(share: () => Promise<void>) {
    if (isSharing.current) {
      return;
    }
    isSharing.current = true;
    try {
      await share();
    } catch {
      showToast({ message: t('summary.shareFailed'), tone: 'error' });
    } finally {
      isSharing.current = false;
    }
  }

  function shareText() {
    return shareSheet.shareText(createSummaryText(ledger, t, formatters));
  }

  function shareCsv() {
    const csv = createTripCsv(ledger, ledger.balances, t('csv', { returnObjects: true }));
    return shareSheet.shareFile({
      name: `${ledger.trip.name}.csv`,
      mime: 'text/csv',
      bytes: new TextEncoder().encode(csv),
    });
  }

  return { shareSummary: () => runShare(shareText), exportCsv: () => runShare(shareCsv) };
}
