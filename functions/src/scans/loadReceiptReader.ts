import { memoizeLoader } from '../common/memoizeLoader';

/** Imports the reader's native libraries only in the function that reads receipts. */
export const loadReceiptReader = memoizeLoader(async () => {
  const { createReceiptReader } = await import('../receipts/createReceiptReader');
  return createReceiptReader();
});
