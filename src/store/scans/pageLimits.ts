import { MAX_FILE_BYTES, MAX_INLINE_SCAN_BYTES, MAX_PAGES_PER_SCAN } from '../../../domain/limits';
import { AppError } from '../../../domain/protocol/errors';
import type { ScanPage } from '../../types/scan';

/** `isInline` is true when the bytes of `pages` travel with the `readReceipt` request. */
export function assertWithinPageLimits(
  pages: readonly ScanPage[],
  { isInline }: { isInline: boolean },
): void {
  if (pages.length > MAX_PAGES_PER_SCAN) {
    throw new AppError('tooManyPages', `pages has ${pages.length} entries`);
  }
  let totalByteCount = 0;
  for (const { file } of pages) {
    if (file.byteCount === 0) {
      throw new AppError('fileCorrupt', 'byteCount is 0');
    }
    if (file.byteCount > MAX_FILE_BYTES) {
      throw new AppError('fileTooLarge', `byteCount ${file.byteCount} exceeds ${MAX_FILE_BYTES}`);
    }
    totalByteCount += file.byteCount;
  }
  if (isInline && totalByteCount > MAX_INLINE_SCAN_BYTES) {
    throw new AppError('scanTooLarge', `the inline pages have ${totalByteCount} bytes`);
  }
}
