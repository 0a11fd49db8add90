import { getFirestore } from 'firebase-admin/firestore';
import type { ReceiptReader } from '../../functions/src/receipts/receiptReader';
import { loadReceiptReader } from '../../functions/src/scans/loadReceiptReader';

/** Loads the real reader, but fails while the document devReaderFaults/{tripId} exists. */
export async function loadReaderUnlessFaulted(tripId: string): Promise<ReceiptReader> {
  const fault = await getFirestore().collection('devReaderFaults').doc(tripId).get();
  if (fault.exists) {
    throw new Error(`${fault.ref.path} exists`);
  }
  return loadReceiptReader();
}
