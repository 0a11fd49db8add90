import { fromByteArray } from 'base64-js';
import type { CallableRequest, CallableResponse } from '../../../domain/protocol/callables';
import {
  AppError,
  type ErrorCode,
  type ErrorInfo,
  toErrorInfo,
} from '../../../domain/protocol/errors';
import type { ScanInput, ScanProgress } from '../../types/scan';
import { scansApi } from '../api/scansApi';
import type { AppThunk } from '../createStore';
import { selectTranslationLanguage } from '../selectors/sessionSelectors';
import { scanDraftAdded } from '../slices/userDataSlice';
import { listKeyedFiles, uploadPages } from './uploadPages';
import { removeUpload, updateUpload } from './uploadRecords';

/** These refuse a scan before it starts, and are no failure of it. */
const UNREPORTED_CODES: ErrorCode[] = ['offline', 'noScansLeft'];

type RequestPages = CallableRequest<'readReceipt'>['pages'];

interface ScanObserver {
  /** Aborting stops a scan before its request. A request that was sent runs to its end. */
  signal: AbortSignal;
  onProgress(progress: ScanProgress): void;
}

export type ScanOutcome = { status: 'done' | 'cancelled' } | { status: 'failed'; error: ErrorInfo };

class ScanCancelledError extends Error {}

function preparePages(
  input: ScanInput,
  beforePage: (pageIndex: number) => void,
): AppThunk<Promise<RequestPages>> {
  return async (dispatch, _getState, { services: { mediaStore } }) => {
    const keyedFiles = listKeyedFiles(input);
    if (mediaStore) {
      await dispatch(uploadPages(mediaStore, input, beforePage));
      return keyedFiles.map(({ key }) => ({ key }));
    }
    const inlinePages: RequestPages = [];
    for (const [pageIndex, { key, file }] of keyedFiles.entries()) {
      beforePage(pageIndex);
      inlinePages.push({ key, base64: fromByteArray(await file.readBytes()) });
    }
    return inlinePages;
  };
}

function addScanDraft(
  { scanId, tripId }: ScanInput,
  response: CallableResponse<'readReceipt'>,
  startTime: number,
): AppThunk {
  return (dispatch, getState) => {
    const { account } = getState().session;
    if (account) {
      dispatch(
        scanDraftAdded({
          ...response,
          id: scanId,
          userId: account.userId,
          tripId,
          status: 'done',
          isDraft: true,
          ms: Date.now() - startTime,
          createdAt: startTime,
        }),
      );
    }
  };
}

/** The report holds codes and counts only: a file name or an error's message can name a merchant. */
function reportFailure({ scanId, pages }: ScanInput, code: ErrorCode, startTime: number): AppThunk {
  return (_dispatch, _getState, { services }) =>
    services.crashReporter.reportError(new Error(`Scan failed with code ${code}`), {
      code,
      scanId,
      origin: pages[0]?.origin ?? '',
      pageCount: pages.length,
      byteCount: pages.reduce((sum, page) => sum + page.file.byteCount, 0),
      elapsedMs: Date.now() - startTime,
    });
}

/** Runs one attempt of a scan. On success, its reading is among the scan drafts. */
export function runScan(
  input: ScanInput,
  { signal, onProgress }: ScanObserver,
): AppThunk<Promise<ScanOutcome>> {
  return async (dispatch, getState) => {
    const { scanId, tripId } = input;
    const startTime = Date.now();

    function startStep(progress: ScanProgress): void {
      if (signal.aborted) {
        throw new ScanCancelledError();
      }
      if (!getState().session.isOnline) {
        throw new AppError('offline', `step ${progress.step} needs a connection`);
      }
      onProgress(progress);
    }

    try {
      const pages = await dispatch(
        preparePages(input, pageIndex => startStep({ step: 'preparing', pageIndex })),
      );
      startStep({ step: 'reading' });
      const targetLanguage = selectTranslationLanguage(getState());
      const request = { scanId, tripId, targetLanguage, pages };
      const response = await dispatch(
        scansApi.endpoints.readReceipt.initiate(request, { track: false }),
      ).unwrap();
      // After an abort the listener delivers the draft, which the user may have resolved by now.
      if (!signal.aborted) {
        dispatch(addScanDraft(input, response, startTime));
      }
      await dispatch(removeUpload(scanId));
      return { status: 'done' };
    } catch (cause) {
      if (cause instanceof ScanCancelledError) {
        return { status: 'cancelled' };
      }
      const error = toErrorInfo(cause);
      if (error.code === 'pageNotFound') {
        await dispatch(updateUpload(scanId, { uploadedKeys: [] }));
      }
      if (!UNREPORTED_CODES.includes(error.code)) {
        dispatch(reportFailure(input, error.code, startTime));
      }
      return { status: 'failed', error };
    }
  };
}
