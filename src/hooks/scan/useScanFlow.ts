import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorInfo } from '../../../domain/protocol/errors';
import type { CaptureSource } from '../../types/navigation';
import type { PageOrigin, ScanPage } from '../../types/scan';
import { useDiscardGuard } from '../useDiscardGuard';
import { useReportUnexpectedError } from '../useReportUnexpectedError';
import { useServices } from '../useServices';
import { useToast } from '../useToast';
import { useOpenEditor } from './useOpenEditor';
import { useScanAttempt } from './useScanAttempt';
import { useScanPages } from './useScanPages';

export type ScanFlow = ReturnType<typeof useScanFlow>;

/** Drives the Scan screen, from the first capture to the editor. */
export function useScanFlow(tripId: string, source: CaptureSource) {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { operatingSystem } = useServices();
  const reportUnexpectedError = useReportUnexpectedError('capture');
  const { showError } = useToast();
  const openEditor = useOpenEditor();
  const scanPages = useScanPages();
  const { pages } = scanPages;
  const attempt = useScanAttempt(tripId, pages);
  const [captureError, setCaptureError] = useState<ErrorInfo | null>(null);

  // The camera's photos are not in the user's library, so leaving loses them.
  const hasUnreadPhotos =
    pages.some(page => page.origin === 'camera') && attempt.progress?.step !== 'reading';
  const { allowLeaving } = useDiscardGuard(hasUnreadPhotos, undefined, {
    title: t('discard.title', { count: pages.length }),
    message: t('discard.message'),
    cancelLabel: t('discard.keep'),
  });

  function leaveForEditor(scanId?: string): void {
    allowLeaving();
    openEditor({ tripId, scanId });
  }

  /** A lone page needs no review, unless the user asked for several. */
  function readIfSinglePage(capturedPages: readonly ScanPage[] | null): void {
    const expectsMorePages = source === 'pages' && capturedPages?.[0]?.origin !== 'pdf';
    if (capturedPages?.length === 1 && !expectsMorePages) {
      attempt.readPages(capturedPages);
    }
  }

  function showCaptureError(cause: unknown): void {
    const error = reportUnexpectedError(cause);
    if (pages.length === 0) {
      setCaptureError(error);
    } else {
      showError(error);
    }
  }

  const captureFirstPages = useEffectEvent(() => {
    scanPages
      .addPages(source === 'pages' ? 'camera' : source)
      .then(firstPages => (firstPages ? readIfSinglePage(firstPages) : navigation.goBack()))
      .catch(showCaptureError);
  });
  useEffect(() => captureFirstPages(), []);

  const openDraft = useEffectEvent(leaveForEditor);
  useEffect(() => {
    if (attempt.doneScanId && isFocused) {
      openDraft(attempt.doneScanId);
    }
  }, [attempt.doneScanId, isFocused]);

  return {
    tripId,
    pages,
    selectedIndex: scanPages.selectedIndex,
    progress: attempt.progress,
    error: attempt.error,
    /** Why there are no pages. */
    captureError,
    selectPage: scanPages.selectPage,
    movePage: scanPages.movePage,
    addPages: (origin: PageOrigin) =>
      scanPages.addPages(origin).then(readIfSinglePage, showCaptureError),
    retakePage: () => scanPages.retakePage().then(readIfSinglePage, showCaptureError),
    removePage() {
      setCaptureError(null);
      scanPages.removePage();
    },
    readPages: () => attempt.readPages(pages),
    typeLines: () => leaveForEditor(),
    openPurchases() {
      attempt.clearError();
      navigation.navigate('Purchases', { tripId, resumeScanSource: source });
    },
    openAppSettings: () => operatingSystem.openAppSettings().catch(showError),
  };
}
