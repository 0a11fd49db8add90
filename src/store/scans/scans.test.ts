import { AppError } from '../../../domain/protocol/errors';
import { createSignedInStore } from '../../../test/support/createSignedInStore';
import { callFunction } from '../../services/firebase/callFunction';
import { findScanByPageKeys } from '../../services/firebase/findScan';
import { foregroundChanged } from '../slices/sessionSlice';
import { runScan } from './runScan';
import { startUploadCleanup } from './startUploadCleanup';
import { abandonUpload, UPLOAD_LIFETIME_MS } from './uploadRecords';

jest.mock('../../services/firebase/callFunction', () => ({ callFunction: jest.fn() }));
jest.mock('../../services/firebase/findScan', () => ({ findScanByPageKeys: jest.fn() }));
jest.useFakeTimers();

const FILE = {
  name: 'Berghaus.jpg',
  mime: 'image/jpeg',
  byteCount: 3,
  readBytes: async () => Uint8Array.of(1, 2, 3),
};
const INPUT = {
  tripId: 'trip-1',
  scanId: 'scan-1',
  pages: ['a', 'b'].map(id => ({ id, origin: 'camera', file: FILE })),
};
const FIRST_KEY = 'trips/trip-1/scans/scan-1/a';
const SECOND_KEY = 'trips/trip-1/scans/scan-1/b';

function setUpStore({ hasMediaStore = true } = {}) {
  const mediaStore = { put: jest.fn(async () => {}), delete: jest.fn(async () => {}) };
  const context = createSignedInStore({ mediaStore: hasMediaStore ? mediaStore : null });
  const controller = new AbortController();
  callFunction.mockReset().mockResolvedValue({ reading: {}, source: 'free', imageKeys: [] });

  async function runAttempt() {
    const observer = { signal: controller.signal, onProgress: () => {} };
    const outcome = context.store.dispatch(runScan(INPUT, observer));
    await jest.runAllTimersAsync();
    return outcome;
  }
  return { ...context, mediaStore, controller, runAttempt };
}

function listKeys(mediaStoreMethod) {
  return mediaStoreMethod.mock.calls.map(([key]) => key);
}

describe('runScan', () => {
  test('retries a failed upload', async () => {
    const { mediaStore, runAttempt } = setUpStore();
    mediaStore.put.mockRejectedValueOnce(new TypeError('Network request failed'));

    expect(await runAttempt()).toEqual({ status: 'done' });
    expect(listKeys(mediaStore.put)).toEqual([FIRST_KEY, FIRST_KEY, SECOND_KEY]);
  });

  test('does not read while an upload keeps failing', async () => {
    const { mediaStore, runAttempt } = setUpStore();
    mediaStore.put.mockRejectedValue(new TypeError('Network request failed'));

    expect(await runAttempt()).toEqual({ status: 'failed', error: { code: 'uploadFailed' } });
    expect(callFunction).not.toHaveBeenCalled();
  });

  test.each([
    ['readingFailed', 2],
    ['pageNotFound', 4],
  ])('after %s and a retry, has made %i uploads', async (code, expectedUploadCount) => {
    const { mediaStore, runAttempt } = setUpStore();
    callFunction.mockRejectedValueOnce(new AppError(code, 'failed'));

    await runAttempt();
    await runAttempt();

    expect(mediaStore.put).toHaveBeenCalledTimes(expectedUploadCount);
  });

  test('sends no request after an abort during the upload', async () => {
    const { mediaStore, controller, runAttempt } = setUpStore();
    mediaStore.put.mockImplementation(async () => controller.abort());

    expect(await runAttempt()).toEqual({ status: 'cancelled' });
    expect(callFunction).not.toHaveBeenCalled();
  });

  test('sends the bytes with the request when there is no media store', async () => {
    await setUpStore({ hasMediaStore: false }).runAttempt();

    expect(callFunction.mock.calls[0][2].pages).toEqual([
      { key: FIRST_KEY, base64: 'AQID' },
      { key: SECOND_KEY, base64: 'AQID' },
    ]);
  });

  test("reports a failure without the receipt's content", async () => {
    const { services, runAttempt } = setUpStore();
    callFunction.mockRejectedValue(new AppError('notAReceipt', 'no price beside "Berghaus"'));

    await runAttempt();

    const [[error, metadata]] = services.crashReporter.reportError.mock.calls;
    expect(metadata).toMatchObject({ code: 'notAReceipt', pageCount: 2 });
    expect(error.message + JSON.stringify(metadata)).not.toContain('Berghaus');
  });
});

describe('startUploadCleanup', () => {
  async function failScan(serverStatus) {
    const context = setUpStore();
    callFunction.mockRejectedValue(new AppError('unavailable', 'timeout'));
    await context.runAttempt();
    findScanByPageKeys.mockResolvedValue(
      serverStatus && { status: serverStatus, createdAt: Date.now() },
    );
    startUploadCleanup(context);
    return context;
  }

  test.each([
    [null, [FIRST_KEY, SECOND_KEY]],
    ['failed', [FIRST_KEY, SECOND_KEY]],
    ['pending', []],
    ['done', []],
  ])(
    'for an abandoned scan with the server status %s, deletes %j',
    async (status, expectedKeys) => {
      const { store, mediaStore } = await failScan(status);

      store.dispatch(abandonUpload(INPUT.scanId));
      await jest.runAllTimersAsync();

      expect(listKeys(mediaStore.delete)).toEqual(expectedKeys);
    },
  );

  test('deletes the pages of a killed app only after their lifetime', async () => {
    const { store, mediaStore } = await failScan('failed');
    await jest.runAllTimersAsync();
    expect(mediaStore.delete).not.toHaveBeenCalled();

    jest.advanceTimersByTime(UPLOAD_LIFETIME_MS);
    store.dispatch(foregroundChanged(true));
    await jest.runAllTimersAsync();

    expect(listKeys(mediaStore.delete)).toEqual([FIRST_KEY, SECOND_KEY]);
  });
});
