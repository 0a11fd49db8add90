import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { ErrorInfo } from '../../../domain/protocol/errors';
import { createId } from '../../services/createId';
import { runScan, type ScanOutcome } from '../../store/scans/runScan';
import { abandonUpload } from '../../store/scans/uploadRecords';
import { selectScanDrafts } from '../../store/selectors/sessionSelectors';
import type { ScanInput, ScanPage, ScanProgress } from '../../types/scan';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useToast } from '../useToast';

/** Sends `currentPages` to the reader. A retry keeps the scan id, so it is never charged twice. */
export function useScanAttempt(tripId: string, currentPages: readonly ScanPage[]) {
  const { t } = useTranslation('scan');
  const dispatch = useAppDispatch();
  const { showToast, showError } = useToast();
  const [input, setInput] = useState<ScanInput | null>(null);
  const [progress, setProgress] = useState<ScanProgress | null>(null);
  const [error, setError] = useState<ErrorInfo | null>(null);
  const runningAttempt = useRef<{ controller: AbortController; outcome: Promise<ScanOutcome> }>(
    null,
  );
  // The draft also arrives through the listener, when the response was lost on the way.
  const isDone = useAppSelector(state =>
    selectScanDrafts(state).some(scan => scan.id === input?.scanId),
  );

  async function readPages(pages: readonly ScanPage[]): Promise<void> {
    if (runningAttempt.current) {
      return;
    }
    const nextInput =
      input && shallowEqual(input.pages, pages) ? input : { tripId, scanId: createId(), pages };
    if (input && input !== nextInput) {
      dispatch(abandonUpload(input.scanId));
    }
    setInput(nextInput);
    setError(null);
    setProgress({ step: 'preparing', pageIndex: 0 });

    const controller = new AbortController();
    const observer = { signal: controller.signal, onProgress: setProgress };
    runningAttempt.current = { controller, outcome: dispatch(runScan(nextInput, observer)) };
    const outcome = await runningAttempt.current.outcome;
    runningAttempt.current = null;
    if (outcome.status === 'failed') {
      setProgress(null);
      setError(outcome.error);
    }
  }

  const releaseScan = useEffectEvent(async () => {
    runningAttempt.current?.controller.abort();
    if (!input || isDone) {
      return;
    }
    const isReading = progress?.step === 'reading';
    if (isReading) {
      showToast({ message: t('progress.continuing'), tone: 'info' });
    }
    const outcome = await runningAttempt.current?.outcome;
    if (isReading && outcome?.status === 'failed') {
      showError(outcome.error);
    }
    dispatch(abandonUpload(input.scanId));
  });

  useEffect(
    () => () => {
      releaseScan();
    },
    [],
  );

  return {
    progress,
    /** The failure of the last attempt, until the pages change. */
    error: shallowEqual(input?.pages, currentPages) ? error : null,
    doneScanId: isDone ? input?.scanId : undefined,
    readPages,
    clearError: () => setError(null),
  };
}
