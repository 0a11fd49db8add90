import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReceiptReading, Scan } from '../../../domain/documents/scan';
import { selectScanDrafts } from '../../store/selectors/sessionSelectors';
import { useBillDraftActions } from '../editor/useBillDrafts';
import { useAppSelector } from '../useAppStore';
import { useConfirm } from '../useConfirm';
import { useSubmitCommand } from '../useOutbox';
import { useToast } from '../useToast';

export type ScanDraft = Scan & { reading: ReceiptReading };

/** Returns the user's unsaved readings on `tripId`, the newest first. */
export function useScanDrafts(tripId: string): ScanDraft[] {
  const scans = useAppSelector(selectScanDrafts);
  return useMemo(
    () =>
      scans
        .filter((scan): scan is ScanDraft => scan.tripId === tripId && scan.reading !== null)
        .sort((left, right) => right.createdAt - left.createdAt),
    [scans, tripId],
  );
}

/** Returns a function that discards a draft after a confirmation. */
export function useDiscardScanDraft(): (draft: ScanDraft) => Promise<void> {
  const { t } = useTranslation(['scan', 'common']);
  const confirm = useConfirm();
  const submitCommand = useSubmitCommand();
  const { showError } = useToast();
  const { removeDraft: removeEdits } = useBillDraftActions();

  return async ({ id: scanId, source }) => {
    const isConfirmed = await confirm({
      title: t('drafts.discardTitle'),
      message: t(source === 'pass' ? 'drafts.discardMessage' : 'drafts.discardChargedMessage'),
      confirmLabel: t('common:actions.discard'),
      destructive: true,
    });
    if (isConfirmed) {
      removeEdits(scanId);
      await submitCommand({ type: 'resolveScanDraft', scanId, resolution: 'discarded' }).catch(
        showError,
      );
    }
  };
}
