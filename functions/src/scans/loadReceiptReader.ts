import type { ReceiptReader } from '../receipts/receiptReader';

export async function loadReceiptReader(): Promise<ReceiptReader> {
  throw new Error('this build has no receipt reader');
}
