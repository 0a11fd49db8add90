import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import { AppError } from '../../../../domain/protocol/errors';
import type { GrayImage } from './grayImage';
import { MAX_PAGE_EDGE, MAX_PAGE_PIXELS, type PageSource } from './pageSource';

/** 360 dpi, in pixels a PDF point. */
const MAX_RENDER_SCALE = 5;

let libraryPromise: Promise<PDFiumLibrary> | undefined;

async function loadDocument(bytes: Uint8Array): Promise<PDFiumDocument> {
  libraryPromise ??= PDFiumLibrary.init();
  const library = await libraryPromise;
  try {
    return await library.loadDocument(bytes);
  } catch (error) {
    const isEncrypted = /password|security/i.test(String(error));
    throw new AppError(isEncrypted ? 'pdfEncrypted' : 'fileCorrupt', `cannot load PDF: ${error}`);
  }
}

async function renderPage(document: PDFiumDocument, pageIndex: number): Promise<GrayImage> {
  const page = document.getPage(pageIndex);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = Math.min(
    MAX_RENDER_SCALE,
    Math.sqrt(MAX_PAGE_PIXELS / (originalWidth * originalHeight)),
    MAX_PAGE_EDGE / Math.max(originalWidth, originalHeight),
  );
  const { data, width, height } = await page.render({ scale, colorSpace: 'Gray' });
  return { pixels: data, width, height };
}

/** Pages are always rendered: the text layer of a scanned PDF is often garbled. */
export async function openPdf(bytes: Uint8Array): Promise<PageSource> {
  const document = await loadDocument(bytes);
  return {
    pageCount: document.getPageCount(),
    decodePage: pageIndex => renderPage(document, pageIndex),
    close: () => document.destroy(),
  };
}
