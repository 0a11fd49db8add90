import { createSelector } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { AppThunk, RootState } from '../createStore';
import { parseLocalRecord, saveLocalRecord } from '../localRecords';

const RECORD_KEY = 'scanUploads';

/** Far longer than an attempt can run, on the phone or on the server. */
export const UPLOAD_LIFETIME_MS = 60 * 60 * 1000;

/** The MediaStore objects of a scan that is not known to have succeeded. */
const scanUploadSchema = v.object({
  scanId: v.string(),
  /** Recorded before the upload, since a `put` that fails on the phone may have been stored. */
  keys: v.array(v.string()),
  uploadedKeys: v.array(v.string()),
  /** The time from which the upload counts as abandoned, in epoch ms. */
  expiresAt: v.number(),
});

export type ScanUpload = v.InferOutput<typeof scanUploadSchema>;

export const selectScanUploads = createSelector(
  (state: RootState) => state.localRecords[RECORD_KEY],
  record => parseLocalRecord(v.array(scanUploadSchema), record) ?? [],
);

function changeUploads(change: (uploads: ScanUpload[]) => ScanUpload[]): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    // Full storage must not block a scan. The persistence layer reports the error.
    dispatch(saveLocalRecord(RECORD_KEY, change(selectScanUploads(getState())))).catch(() => {});
}

export function saveUpload(upload: ScanUpload): AppThunk<Promise<void>> {
  return changeUploads(uploads => [
    ...uploads.filter(({ scanId }) => scanId !== upload.scanId),
    upload,
  ]);
}

/** Does nothing when `scanId` has no upload. */
export function updateUpload(
  scanId: string,
  changes: Partial<ScanUpload>,
): AppThunk<Promise<void>> {
  return changeUploads(uploads =>
    uploads.map(upload => (upload.scanId === scanId ? { ...upload, ...changes } : upload)),
  );
}

export function removeUpload(scanId: string): AppThunk<Promise<void>> {
  return changeUploads(uploads => uploads.filter(upload => upload.scanId !== scanId));
}

/** Hands the pages of `scanId` to the cleanup, which keeps them if the scan succeeded. */
export function abandonUpload(scanId: string): AppThunk<Promise<void>> {
  return updateUpload(scanId, { expiresAt: 0 });
}
