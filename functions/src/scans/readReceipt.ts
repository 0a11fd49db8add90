import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import { billSchema } from '../../../domain/documents/bill';
import { type ReceiptReading, receiptReadingSchema } from '../../../domain/documents/scan';
import type { Trip } from '../../../domain/documents/trip';
import { MAX_BILLS_PER_TRIP, MAX_FAILED_SCANS_PER_HOUR } from '../../../domain/limits';
import type { MediaStore } from '../../../domain/media';
import type { CallableRequest } from '../../../domain/protocol/callables';
import { AppError } from '../../../domain/protocol/errors';
import { getTripCollection } from '../common/collections';
import type { Caller } from '../common/defineCallable';
import { decodeAll, isLive, runReadOnlyTransaction } from '../common/documents';
import { HOUR_MS } from '../common/durations';
import { type FailureLimit, limitFailures } from '../common/limitFailures';
import type { ReceiptReader } from '../receipts/receiptReader';
import { loadMembership } from '../trips/membership';
import { assertValidPages, listStoredPageKeys, loadPageBytes } from './pages';
import {
  completeScan,
  findScanResult,
  loadScanSource,
  markScanFailed,
  markScanPending,
  type ScanResult,
} from './scanRecords';

export interface ScanServices {
  /** When null, page bytes travel with the request and no picture is kept. */
  mediaStore: MediaStore | null;
  /** Called for each scan, with the trip that it is for. */
  loadReceiptReader(tripId: string): Promise<ReceiptReader>;
}

const RECENT_BILL_COUNT = 10;

const FAILED_SCAN_LIMIT: FailureLimit = {
  collection: 'scanAttempts',
  maxFailureCount: MAX_FAILED_SCANS_PER_HOUR,
  windowMs: HOUR_MS,
  errorCode: 'tooManyFailedScans',
};

/** A reading that could not be saved as a bill must not be charged. */
async function assertBelowBillLimit(tripId: string): Promise<void> {
  const bills = await getTripCollection(tripId, 'bills')
    .where('deleted', '==', false)
    .count()
    .get();
  if (bills.data().count >= MAX_BILLS_PER_TRIP) {
    throw new AppError('billLimitReached', `trip ${tripId} has ${MAX_BILLS_PER_TRIP} bills`);
  }
}

/** Returns the currencies of the latest bills, the newest first, and then the home currency. */
async function listTripCurrencies(trip: Trip): Promise<string[]> {
  const recentBills = await getTripCollection(trip.id, 'bills')
    .orderBy('createdAt', 'desc')
    .limit(RECENT_BILL_COUNT)
    .get();
  const currencies = decodeAll(billSchema, recentBills)
    .filter(isLive)
    .map(bill => bill.currency);
  return [...new Set([...currencies, trip.homeCurrency])];
}

async function readPages(
  trip: Trip,
  { scanId, pages, targetLanguage }: CallableRequest<'readReceipt'>,
  { mediaStore, loadReceiptReader }: ScanServices,
): Promise<ReceiptReading> {
  try {
    const [reader, files, tripCurrencies] = await Promise.all([
      loadReceiptReader(trip.id),
      Promise.all(pages.map(page => loadPageBytes(mediaStore, page))),
      listTripCurrencies(trip),
    ]);
    // A reading that the app could not decode is a failure, and so is not charged.
    return v.parse(
      receiptReadingSchema,
      await reader.read({ files, targetLanguage, tripCurrencies }),
    );
  } catch (error) {
    if (error instanceof AppError) {
      throw error;
    }
    logger.error(`Scan ${scanId} failed`, error);
    throw new AppError('readingFailed', `the reader failed on scan ${scanId}`);
  }
}

/**
 * Nothing is reserved before the reading: the allowance is checked again when it is charged.
 * A process that dies half-way therefore costs nothing, and its scan can be retried at once.
 */
export async function readReceipt(
  { userId }: Caller,
  request: CallableRequest<'readReceipt'>,
  services: ScanServices,
): Promise<ScanResult> {
  const { scanId, tripId, pages } = request;
  assertValidPages(request);
  const attempt = {
    scanId,
    tripId,
    userId,
    imageKeys: listStoredPageKeys(pages),
    startTime: performance.now(),
  };

  const { trip, earlierResult, source } = await runReadOnlyTransaction(async transaction => {
    const membership = await loadMembership(transaction, tripId, userId);
    const result = await findScanResult(transaction, attempt);
    return {
      trip: membership.trip,
      earlierResult: result,
      source: result?.source ?? (await loadScanSource(transaction, membership)),
    };
  });
  if (earlierResult) {
    return earlierResult;
  }
  await assertBelowBillLimit(tripId);

  return limitFailures(userId, FAILED_SCAN_LIMIT, async () => {
    await markScanPending(attempt, source);
    try {
      return await completeScan(attempt, await readPages(trip, request, services));
    } catch (error) {
      await markScanFailed(attempt);
      throw error;
    }
  });
}
