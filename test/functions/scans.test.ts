import { MAX_BILLS_PER_TRIP, MAX_FAILED_SCANS_PER_HOUR, MAX_FILE_BYTES } from '../../domain/limits';
import { AppError } from '../../domain/protocol/errors';
import { buildBill } from '../support/builders';
import { readScan, readUser, seedTripDocuments, updateUser } from './support/documents';
import {
  callFunction,
  createServer,
  firestore,
  getErrorCode,
  mediaStore,
  READING,
} from './support/server';
import {
  createTrip,
  createUser,
  joinTrip,
  scanReceipt,
  sendCommand,
  uploadScan,
} from './support/trips';

jest.mock('firebase-functions/logger');

let tripId, joinCode, alex;
let request;

beforeEach(async () => {
  ({ tripId, joinCode, alex } = await createTrip());
  request = await uploadScan(tripId);
});

/** Calls `readReceipt` as Alex on a server whose reader is `read`. */
function scanWithReader(read, scanRequest = request, services = {}) {
  const server = createServer({ loadReceiptReader: async () => ({ read }), ...services });
  return server.callFunction(alex, 'readReceipt', scanRequest);
}

/** Returns a reader that answers once `scanCount` scans are in progress. */
function createBarrierReader(scanCount) {
  const resolvers = [];
  return () =>
    new Promise(resolve => {
      if (resolvers.push(resolve) === scanCount) {
        resolvers.forEach(resolveScan => resolveScan(READING));
      }
    });
}

function activatePass() {
  return firestore.doc(`trips/${tripId}`).update({ passActive: true });
}

async function readFreeScanCount() {
  return (await readUser(alex)).freeScansLeft;
}

describe('a successful scan', () => {
  test('returns the reading and stores it as a draft', async () => {
    const result = { reading: READING, source: 'free', imageKeys: [request.pages[0].key] };
    expect(await callFunction(alex, 'readReceipt', request)).toEqual(result);
    expect(await readScan(request.scanId)).toMatchObject({
      ...result,
      status: 'done',
      isDraft: true,
      userId: alex.userId,
    });
  });

  test('gives the reader the stored bytes and the trip’s currencies', async () => {
    await seedTripDocuments(tripId, { bills: [buildBill({ currency: 'CHF' })] });
    const read = jest.fn().mockResolvedValue(READING);
    await scanWithReader(read);
    expect(read).toHaveBeenCalledWith({
      files: [Buffer.from('stored page')],
      targetLanguage: 'en',
      tripCurrencies: ['CHF', 'EUR'],
    });
  });

  test('reads inline bytes and keeps no picture without a MediaStore', async () => {
    const read = jest.fn().mockResolvedValue(READING);
    const pages = [{ ...request.pages[0], base64: btoa('inline page') }];
    const { imageKeys } = await scanWithReader(read, { ...request, pages }, { mediaStore: null });
    expect(read.mock.calls[0][0].files).toEqual([Buffer.from('inline page')]);
    expect(imageKeys).toEqual([]);
  });
});

describe('the allowance', () => {
  test('uses free scans, then pack scans, and then refuses', async () => {
    await updateUser(alex, { freeScansLeft: 1, packScansLeft: 1 });
    expect((await scanReceipt(alex, tripId)).source).toBe('free');
    expect((await scanReceipt(alex, tripId)).source).toBe('pack');
    expect(await getErrorCode(scanReceipt(alex, tripId))).toBe('noScansLeft');
  });

  test('is checked before the reader runs', async () => {
    await updateUser(alex, { freeScansLeft: 0 });
    const read = jest.fn();
    expect(await getErrorCode(scanWithReader(read))).toBe('noScansLeft');
    expect(read).not.toHaveBeenCalled();
  });

  test('uses a pass that was bought during the reading', async () => {
    const { source } = await scanWithReader(() => activatePass().then(() => READING));
    expect(source).toBe('pass');
    expect(await readFreeScanCount()).toBe(3);
  });

  test('lets one of 20 concurrent scans use the last credit', async () => {
    await updateUser(alex, { freeScansLeft: 1 });
    const requests = await Promise.all(Array.from({ length: 20 }, () => uploadScan(tripId)));
    const read = createBarrierReader(requests.length);
    const errorCodes = await Promise.all(
      requests.map(scanRequest => getErrorCode(scanWithReader(read, scanRequest))),
    );
    expect(errorCodes.filter(code => code === null)).toHaveLength(1);
    expect(errorCodes.filter(code => code === 'noScansLeft')).toHaveLength(19);
    expect(await readFreeScanCount()).toBe(0);
  });
});

describe('a repeated scan id', () => {
  test('returns the stored reading, even after it used the last credit', async () => {
    await updateUser(alex, { freeScansLeft: 1 });
    const result = await callFunction(alex, 'readReceipt', request);
    const read = jest.fn();
    expect(await scanWithReader(read)).toEqual(result);
    expect(read).not.toHaveBeenCalled();
  });

  test('is charged once when two attempts overlap', async () => {
    const read = createBarrierReader(2);
    const [first, second] = await Promise.all([scanWithReader(read), scanWithReader(read)]);
    expect(second).toEqual(first);
    expect(await readFreeScanCount()).toBe(2);
  });

  test('stays done when an overlapping attempt fails later', async () => {
    await getErrorCode(
      scanWithReader(async () => {
        await callFunction(alex, 'readReceipt', request);
        throw new Error('reader crashed');
      }),
    );
    expect(await readScan(request.scanId)).toMatchObject({ status: 'done', reading: READING });
  });

  test('uses the last credit after a function died half-way', async () => {
    await updateUser(alex, { freeScansLeft: 1 });
    await new Promise(onReadingStarted => {
      scanWithReader(() => new Promise(() => onReadingStarted()));
    });
    expect((await readScan(request.scanId)).status).toBe('pending');
    expect(await readFreeScanCount()).toBe(1);
    expect((await callFunction(alex, 'readReceipt', request)).source).toBe('free');
  });

  test('does not give the reading to another member', async () => {
    await callFunction(alex, 'readReceipt', request);
    const mia = await joinTrip(await createUser('Mia'), joinCode);
    expect(await getErrorCode(callFunction(mia, 'readReceipt', request))).toBe('permissionDenied');
  });
});

describe('a failed scan', () => {
  const rejectPage = () => Promise.reject(new AppError('notAReceipt', 'no prices'));

  test.each([
    ['an expected failure', rejectPage, 'notAReceipt'],
    ['a crash', () => Promise.reject(new Error('reader crashed')), 'readingFailed'],
    ['a malformed reading', async () => ({ ...READING, total: 9.5 }), 'readingFailed'],
  ])('is not charged after %s', async (_name, read, errorCode) => {
    expect(await getErrorCode(scanWithReader(read))).toBe(errorCode);
    expect(await readScan(request.scanId)).toMatchObject({ status: 'failed', isDraft: false });
    expect(await readFreeScanCount()).toBe(3);
  });

  test('can be retried under its id', async () => {
    await getErrorCode(scanWithReader(rejectPage));
    await callFunction(alex, 'readReceipt', request);
    expect(await readFreeScanCount()).toBe(2);
  });

  test('is limited to 30 an hour, and a success does not count', async () => {
    await scanReceipt(alex, tripId);
    for (let index = 0; index < MAX_FAILED_SCANS_PER_HOUR; index++) {
      expect(await getErrorCode(scanWithReader(rejectPage))).toBe('notAReceipt');
    }
    expect(await getErrorCode(scanWithReader(rejectPage))).toBe('tooManyFailedScans');
  });
});

describe('a request is refused', () => {
  test.each([
    [
      'a key of another trip',
      ({ key }) => [{ key: key.replace(tripId, 'other') }],
      'pageKeyForbidden',
    ],
    [
      'a key of another scan',
      ({ key }) => [{ key: key.replace(request.scanId, 'other') }],
      'pageKeyForbidden',
    ],
    ['a relative key', ({ key }) => [{ key: `${key}/../page-1` }], 'pageKeyForbidden'],
    ['a page that was not uploaded', ({ key }) => [{ key: `${key}-missing` }], 'pageNotFound'],
    ['eleven pages', page => Array(11).fill(page), 'tooManyPages'],
    [
      'an oversized page',
      ({ key }) => [{ key, base64: Buffer.alloc(MAX_FILE_BYTES + 1).toString('base64') }],
      'fileTooLarge',
    ],
  ])('with %s', async (_name, buildPages, errorCode) => {
    const pages = buildPages(request.pages[0]);
    expect(await getErrorCode(callFunction(alex, 'readReceipt', { ...request, pages }))).toBe(
      errorCode,
    );
  });

  test('on a trip with 2,000 bills', async () => {
    const bills = Array.from({ length: MAX_BILLS_PER_TRIP }, (_, index) => ({
      id: `bill-${index}`,
      deleted: false,
    }));
    await seedTripDocuments(tripId, { bills });
    expect(await getErrorCode(callFunction(alex, 'readReceipt', request))).toBe('billLimitReached');
  });
});

describe('resolveScanDraft', () => {
  beforeEach(() => callFunction(alex, 'readReceipt', request));

  function resolveDraft(user, resolution) {
    return sendCommand(user, { type: 'resolveScanDraft', scanId: request.scanId, resolution });
  }

  test('keeps the pictures of a saved draft', async () => {
    await resolveDraft(alex, 'saved');
    expect((await readScan(request.scanId)).isDraft).toBe(false);
    expect(await mediaStore.get(request.pages[0].key)).not.toBeNull();
  });

  test('deletes the pictures of a discarded draft', async () => {
    await resolveDraft(alex, 'discarded');
    expect((await readScan(request.scanId)).isDraft).toBe(false);
    expect(await mediaStore.get(request.pages[0].key)).toBeNull();
  });

  test('is refused to another user', async () => {
    expect(await getErrorCode(resolveDraft(await createUser(), 'discarded'))).toBe(
      'permissionDenied',
    );
  });
});
