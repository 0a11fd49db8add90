import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { getFontFamilies, type FontName } from './fonts';
import { layOutReceipt, type ReceiptLayout } from './receiptLayout';

const COLUMN_WIDTH = 17;
const DEFAULT_ROW_HEIGHT = 44;
const MARGIN = 56;
const PAPER_COLOR = '#fdfcf7';
const INK_COLOR = '#26262b';
const FONT_SIZES: Record<FontName, number> = {
  mono: 28,
  sans: 30,
  japanese: 34,
  korean: 34,
  thai: 30,
  chinese: 33,
};

function getX(column: number): number {
  return MARGIN + column * COLUMN_WIDTH;
}

export function measureReceipt(
  { rows, columnCount }: ReceiptLayout,
  rowHeight = DEFAULT_ROW_HEIGHT,
) {
  return { width: getX(columnCount) + MARGIN, height: rows.length * rowHeight + 2 * MARGIN };
}

export function paintReceipt(
  context: SKRSContext2D,
  { rows, columnCount }: ReceiptLayout,
  fontName: FontName,
  rowHeight = DEFAULT_ROW_HEIGHT,
): void {
  context.fillStyle = INK_COLOR;
  context.strokeStyle = INK_COLOR;
  context.font = `${FONT_SIZES[fontName]}px ${getFontFamilies(fontName)}`;

  rows.forEach(({ cells, isBold, isRule }, rowIndex) => {
    const top = MARGIN + rowIndex * rowHeight;
    for (let column = 0; isRule && column < columnCount; column++) {
      context.fillRect(getX(column) + 3, top + rowHeight / 2, COLUMN_WIDTH - 6, 2);
    }
    for (const { text, startColumn, endColumn, alignment } of cells) {
      const columns = {
        left: startColumn,
        center: (startColumn + endColumn) / 2,
        right: endColumn,
      };
      const x = getX(columns[alignment]);
      const baseline = top + 0.75 * rowHeight;
      const maxWidth = (endColumn - startColumn) * COLUMN_WIDTH;
      context.textAlign = alignment;
      context.fillText(text, x, baseline, maxWidth);
      if (isBold) {
        context.strokeText(text, x, baseline, maxWidth);
      }
    }
  });
}

/** Draws `markup` (see `layOutReceipt`) as a flat till receipt, and returns a PNG. */
export function drawReceipt(
  markup: string,
  fontName: FontName = 'mono',
  rowHeight = DEFAULT_ROW_HEIGHT,
): Promise<Buffer> {
  const layout = layOutReceipt(markup);
  const { width, height } = measureReceipt(layout, rowHeight);
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = PAPER_COLOR;
  context.fillRect(0, 0, width, height);
  paintReceipt(context, layout, fontName, rowHeight);
  return canvas.encode('png');
}
