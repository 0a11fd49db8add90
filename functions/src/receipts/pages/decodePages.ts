import { MAX_FILE_BYTES, MAX_PAGES_PER_SCAN } from '../../../../domain/limits';
import { AppError } from '../../../../domain/protocol/errors';
import { computeSum } from '../statistics';
import type { GrayImage } from './grayImage';
import { openImage } from './openImage';
import { openPdf } from './openPdf';
import type { PageSource } from './pageSource';

/** PDF viewers accept the header anywhere in the first 1024 bytes. */
function isPdf(bytes: Uint8Array): boolean {
  return Buffer.from(bytes.subarray(0, 1024)).includes('%PDF-');
}

function checkPageCount(pageCount: number): void {
  if (pageCount > MAX_PAGES_PER_SCAN) {
    throw new AppError('tooManyPages', `page count ${pageCount} exceeds ${MAX_PAGES_PER_SCAN}`);
  }
}

function checkFileSize(bytes: Uint8Array): void {
  if (bytes.length > MAX_FILE_BYTES) {
    throw new AppError('fileTooLarge', `file size ${bytes.length} exceeds ${MAX_FILE_BYTES} bytes`);
  }
}

/** Decodes images and PDFs into pages. Every limit is checked before a pixel is decoded. */
export async function decodePages(files: Uint8Array[]): Promise<GrayImage[]> {
  checkPageCount(files.length);
  files.forEach(checkFileSize);
  const sources: PageSource[] = [];
  try {
    for (const bytes of files) {
      sources.push(await (isPdf(bytes) ? openPdf(bytes) : openImage(bytes)));
    }
    checkPageCount(computeSum(sources.map(source => source.pageCount)));
    const pages: GrayImage[] = [];
    for (const source of sources) {
      for (let pageIndex = 0; pageIndex < source.pageCount; pageIndex++) {
        pages.push(await source.decodePage(pageIndex));
      }
    }
    return pages;
  } catch (error) {
    throw error instanceof AppError
      ? error
      : new AppError('fileCorrupt', `cannot decode file: ${error}`);
  } finally {
    sources.forEach(source => source.close());
  }
}
