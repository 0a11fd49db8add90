import type { MediaStore } from '../../../domain/media';
import { toErrorInfo } from '../../../domain/protocol/errors';
import { findScanByPageKeys } from '../../services/firebase/findScan';
import { withTimeout } from '../../services/withTimeout';
import type { Unsubscribe } from '../../types/device';
import { startWorker } from '../sync/startWorker';
import type { SyncContext } from '../sync/syncContext';
import {
  removeUpload,
  type ScanUpload,
  selectScanUploads,
  updateUpload,
  UPLOAD_LIFETIME_MS,
} from './uploadRecords';

async function deletePage(mediaStore: MediaStore, key: string): Promise<void> {
  try {
    await withTimeout(mediaStore.delete(key));
  } catch (error) {
    // A user who left the trip can never delete its pages, so retrying would block the cleanup.
    if (toErrorInfo(error).code !== 'permissionDenied') {
      throw error;
    }
  }
}

/** Deletes the pages of abandoned scans. It asks the server first: a scan may have succeeded unseen. */
export function startUploadCleanup({ store, services, userId }: SyncContext): Unsubscribe {
  const { mediaStore, firebase } = services;
  if (!mediaStore) {
    return () => {};
  }

  return startWorker<ScanUpload, 'finished' | 'postponed'>(store, {
    findTask: state => selectScanUploads(state).find(upload => upload.expiresAt <= Date.now()),

    async runTask({ keys }) {
      const scan = await findScanByPageKeys(firebase.firestore, userId, keys);
      if (scan?.status === 'pending' && Date.now() < scan.createdAt + UPLOAD_LIFETIME_MS) {
        return 'postponed';
      }
      if (scan?.status !== 'done') {
        await Promise.all(keys.map(key => deletePage(mediaStore, key)));
      }
      return 'finished';
    },

    onResult(result, { scanId }) {
      store.dispatch(
        result === 'finished'
          ? removeUpload(scanId)
          : updateUpload(scanId, { expiresAt: Date.now() + UPLOAD_LIFETIME_MS }),
      );
    },
  });
}
