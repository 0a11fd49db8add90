import { loadImage, PDFDocument, type SKRSContext2D } from '@napi-rs/canvas';
import { measureReceipt, paintReceipt } from './drawReceipt';
import { layOutReceipt } from './receiptLayout';

/** A5, in points. */
const PAGE_WIDTH = 420;
const PAGE_HEIGHT = 595;

/** Creates a PDF. A page given as markup is digital text; one given as an image is a scan. */
export async function createPdf(pages: (string | Buffer)[]): Promise<Buffer> {
  const document = new PDFDocument();
  for (const page of pages) {
    const content = typeof page === 'string' ? layOutReceipt(page) : await loadImage(page);
    const { width, height } = 'rows' in content ? measureReceipt(content) : content;
    const scale = Math.min(PAGE_WIDTH / width, PAGE_HEIGHT / height);
    const context = document.beginPage(PAGE_WIDTH, PAGE_HEIGHT) as SKRSContext2D;
    context.scale(scale, scale);
    if ('rows' in content) {
      paintReceipt(context, content, 'mono');
    } else {
      context.drawImage(content, 0, 0);
    }
    document.endPage();
  }
  return document.close();
}

/** Declares `pdf` as encrypted with a password that nobody has, so that no reader opens it. */
export function lockPdf(pdf: Buffer): Buffer {
  const hash = `<${'ab'.repeat(32)}>`;
  const encryption = `/Encrypt <</Filter /Standard /V 1 /R 2 /P -4 /O ${hash} /U ${hash}>>`;
  return Buffer.from(pdf.toString('latin1').replace(/trailer\s*<</, `$& ${encryption}`), 'latin1');
}
