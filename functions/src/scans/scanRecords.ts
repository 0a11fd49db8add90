import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import {
  type ReceiptReading,
  type Scan,
  scanSchema,
  type ScanSource,
} from '../../../domain/documents/scan';
import type { CallableResponse } from '../../../domain/protocol/callables';
import { AppError } from '../../../domain/protocol/errors';
import { getNextScanSource } from '../../../domain/scans/allowance';
import { loadUser } from '../accounts/loadUser';
import { getCollection, getUserRef } from '../common/collections';
import { decodeIfExists, runTransaction, SERVER_TIME } from '../common/documents';
import { loadMembership, type Membership } from '../trips/membership';

export type ScanResult = CallableResponse<'readReceipt'>;

/** One run of the reader. A retry is another attempt with the same `scanId`. */
export interface ScanAttempt {
  scanId: string;
  tripId: string;
  userId: string;
  imageKeys: string[];
  startTime: number;
}

const COUNTERS_BY_SOURCE = { free: 'freeScansLeft', pack: 'packScansLeft' } as const;

function getElapsedMs({ startTime }: ScanAttempt): number {
  return Math.round(performance.now() - startTime);
}

export async function findOwnScan(
  transaction: Transaction,
  scanId: string,
  userId: string,
): Promise<Scan | null> {
  const scan = decodeIfExists(
    scanSchema,
    await transaction.get(getCollection('scans').doc(scanId)),
  );
  if (scan && scan.userId !== userId) {
    throw new AppError('permissionDenied', `scan ${scanId} belongs to another user`);
  }
  return scan;
}

/** Returns the result of the attempt that completed this scan, if one has. */
export async function findScanResult(
  transaction: Transaction,
  { scanId, tripId, userId }: ScanAttempt,
): Promise<ScanResult | null> {
  const scan = await findOwnScan(transaction, scanId, userId);
  if (scan && scan.tripId !== tripId) {
    throw new AppError('permissionDenied', `scan ${scanId} belongs to another trip`);
  }
  return scan?.reading
    ? { reading: scan.reading, source: scan.source, imageKeys: scan.imageKeys }
    : null;
}

export async function loadScanSource(
  transaction: Transaction,
  { trip, userId }: Membership,
): Promise<ScanSource> {
  const source = getNextScanSource(trip, await loadUser(transaction, userId));
  if (source === null) {
    throw new AppError('noScansLeft', `user ${userId} has no scans left for trip ${trip.id}`);
  }
  return source;
}

export function markScanPending(attempt: ScanAttempt, source: ScanSource): Promise<void> {
  const { scanId, tripId, userId, imageKeys } = attempt;
  return runTransaction(async transaction => {
    if (await findScanResult(transaction, attempt)) {
      return;
    }
    transaction.set(getCollection('scans').doc(scanId), {
      userId,
      tripId,
      source,
      status: 'pending',
      ms: 0,
      isDraft: false,
      reading: null,
      imageKeys,
      createdAt: SERVER_TIME,
    });
  });
}

export function markScanFailed(attempt: ScanAttempt): Promise<void> {
  return runTransaction(async transaction => {
    const scan = await findOwnScan(transaction, attempt.scanId, attempt.userId);
    if (scan?.status === 'pending') {
      transaction.update(getCollection('scans').doc(scan.id), {
        status: 'failed',
        ms: getElapsedMs(attempt),
      });
    }
  });
}

/** Stores `reading` and charges for it in one transaction, unless another attempt already has. */
export function completeScan(attempt: ScanAttempt, reading: ReceiptReading): Promise<ScanResult> {
  const { scanId, tripId, userId, imageKeys } = attempt;
  return runTransaction(async transaction => {
    const earlierResult = await findScanResult(transaction, attempt);
    if (earlierResult) {
      return earlierResult;
    }
    const membership = await loadMembership(transaction, tripId, userId);
    const source = await loadScanSource(transaction, membership);
    if (source !== 'pass') {
      transaction.update(getUserRef(userId), COUNTERS_BY_SOURCE[source], FieldValue.increment(-1));
    }
    const result = { reading, source, imageKeys };
    transaction.update(getCollection('scans').doc(scanId), {
      ...result,
      status: 'done',
      isDraft: true,
      ms: getElapsedMs(attempt),
    });
    return result;
  });
}
