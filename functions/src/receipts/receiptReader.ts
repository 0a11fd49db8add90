import type { ReceiptReading } from '../../../domain/documents/scan';

export interface ReadingRequest {
  /** Images or PDFs, in page order. */
  files: Uint8Array[];
  targetLanguage: string;
  /** The trip's currencies, most likely first. They only break ties that the receipt leaves. */
  tripCurrencies: string[];
}

export interface ReceiptReader {
  /**
   * Rejects with an AppError: tooManyPages, fileTooLarge, imageTooLarge, fileCorrupt,
   * pdfEncrypted, blankPage, notAReceipt or refundReceipt.
   */
  read(request: ReadingRequest): Promise<ReceiptReading>;
}
