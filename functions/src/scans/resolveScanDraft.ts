import type { Transaction } from 'firebase-admin/firestore';
import type { CommandOfType } from '../../../domain/protocol/commands';
import { getCollection } from '../common/collections';
import type { TripPages } from './pages';
import { findOwnScan } from './scanRecords';

/** Returns the pages of a discarded scan. A scan that is missing or still pending has no draft. */
export async function resolveScanDraft(
  transaction: Transaction,
  userId: string,
  { scanId, resolution }: CommandOfType<'resolveScanDraft'>,
): Promise<TripPages | undefined> {
  const scan = await findOwnScan(transaction, scanId, userId);
  if (!scan || scan.status === 'pending') {
    return undefined;
  }
  const scanRef = getCollection('scans').doc(scanId);
  if (resolution === 'saved') {
    transaction.update(scanRef, { isDraft: false });
    return undefined;
  }
  transaction.update(scanRef, { isDraft: false, imageKeys: [] });
  return { tripId: scan.tripId, keys: scan.imageKeys };
}
