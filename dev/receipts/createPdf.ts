import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { resolveFontFile } from './fonts';
import { layOutReceipt } from './receiptLayout';

const FONT_SIZE = 12;
const COLUMN_WIDTH = 0.602 * FONT_SIZE;
const ROW_HEIGHT = 19;
const MARGIN = 48;

function writeMarkup(document: PDFKit.PDFDocument, markup: string): void {
  const { rows, columnCount } = layOutReceipt(markup);
  const getX = (column: number) =>
    document.page.width / 2 + (column - columnCount / 2) * COLUMN_WIDTH;
  document.fontSize(FONT_SIZE).lineWidth(0.4);
  rows.forEach(({ cells, isBold, isRule }, rowIndex) => {
    const top = MARGIN + rowIndex * ROW_HEIGHT;
    if (isRule) {
      const y = top + FONT_SIZE / 2;
      document.moveTo(getX(0), y).lineTo(getX(columnCount), y).stroke();
    }
    for (const { text, startColumn } of cells) {
      document.text(text, getX(startColumn), top, { lineBreak: false, fill: true, stroke: isBold });
    }
  });
}

/** Creates an A5 PDF. A page given as markup is digital text; one given as an image is a scan. */
export function createPdf(pages: (string | Buffer)[], userPassword?: string): Promise<Buffer> {
  const font = resolveFontFile('mono');
  const document = new PDFDocument({ autoFirstPage: false, font, userPassword });
  for (const page of pages) {
    document.addPage({ size: 'A5', margin: 0 });
    if (typeof page === 'string') {
      writeMarkup(document, page);
    } else {
      const { width, height } = document.page;
      document.image(page, 0, 0, { fit: [width, height], align: 'center' });
    }
  }
  document.end();
  return buffer(document);
}
