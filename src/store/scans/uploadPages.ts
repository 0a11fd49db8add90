import { formatPageKey, type MediaStore } from '../../../domain/media';
import { AppError, type ErrorCode, toErrorInfo } from '../../../domain/protocol/errors';
import { MEDIA_TIMEOUT_MS, withTimeout } from '../../services/withTimeout';
import type { PickedFile } from '../../types/device';
import type { ScanInput } from '../../types/scan';
import type { AppThunk } from '../createStore';
import { getBackoffDelayMs } from '../sync/backoff';
import { saveUpload, selectScanUploads, UPLOAD_LIFETIME_MS } from './uploadRecords';

const MAX_UPLOAD_ATTEMPTS = 3;
const RETRYABLE_CODES: ErrorCode[] = ['offline', 'unavailable', 'unknown'];

export interface KeyedFile {
  key: string;
  file: PickedFile;
}

export function listKeyedFiles({ tripId, scanId, pages }: ScanInput): KeyedFile[] {
  return pages.map(({ id, file }) => ({
    key: formatPageKey({ tripId, scanId, pageId: id }),
    file,
  }));
}

async function uploadFile(mediaStore: MediaStore, { key, file }: KeyedFile): Promise<void> {
  const bytes = await file.readBytes();
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await withTimeout(mediaStore.put(key, bytes, file.mime), MEDIA_TIMEOUT_MS);
    } catch (error) {
      if (!RETRYABLE_CODES.includes(toErrorInfo(error).code)) {
        throw error;
      }
      if (attempt === MAX_UPLOAD_ATTEMPTS) {
        throw new AppError('uploadFailed', `MediaStore.put failed ${attempt} times: ${error}`);
      }
    }
    await new Promise<void>(resolve => setTimeout(resolve, getBackoffDelayMs(attempt)));
  }
}

/**
 * Uploads the pages that an earlier attempt has not. They go one at a time: on a weak connection,
 * parallel uploads would all time out. `beforePage` may throw to stop the upload.
 */
export function uploadPages(
  mediaStore: MediaStore,
  input: ScanInput,
  beforePage: (pageIndex: number) => void,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { scanId } = input;
    const keyedFiles = listKeyedFiles(input);
    const keys = keyedFiles.map(({ key }) => key);
    const earlierUpload = selectScanUploads(getState()).find(upload => upload.scanId === scanId);
    let uploadedKeys = earlierUpload?.uploadedKeys ?? [];

    function recordUpload(): Promise<void> {
      const expiresAt = Date.now() + UPLOAD_LIFETIME_MS;
      return dispatch(saveUpload({ scanId, keys, uploadedKeys, expiresAt }));
    }

    await recordUpload();
    for (const [pageIndex, keyedFile] of keyedFiles.entries()) {
      if (!uploadedKeys.includes(keyedFile.key)) {
        beforePage(pageIndex);
        await uploadFile(mediaStore, keyedFile);
        uploadedKeys = [...uploadedKeys, keyedFile.key];
        await recordUpload();
      }
    }
  };
}
