import { layOutReceipt } from '../../dev/receipts/receiptLayout';
import { detectLanguage } from '../../functions/src/receipts/parsing/detectLanguage';
import { AMOUNT_SCALE } from '../../functions/src/receipts/parsing/parseNumber';
import { parseReceipt } from '../../functions/src/receipts/parsing/parseReceipt';
import { getRowText, type Row } from '../../functions/src/receipts/parsing/row';

/** In line heights, as on a thermal printer. */
const COLUMN_WIDTH = 0.42;

/** Returns the rows that a flawless recognition of `markup` would give. */
export function toRows(markup: string): Row[] {
  return layOutReceipt(markup)
    .rows.map(({ cells }, rowIndex) => ({
      y: rowIndex * 1.1,
      height: 1,
      cells: cells.map(({ text, startColumn, endColumn }) => ({
        text,
        left: startColumn * COLUMN_WIDTH,
        right: endColumn * COLUMN_WIDTH,
        confidence: 1,
      })),
    }))
    .filter(row => row.cells.length > 0);
}

export function parseRows(rows: Row[], tripCurrencies: string[] = []) {
  const { language } = detectLanguage(rows.map(getRowText));
  const receipt = parseReceipt(rows, { language, tripCurrencies, today: '2027-01-08' });
  return { ...receipt, language: language.code };
}

/** Parses `markup` into major units. A line is `[quantity, name, amount]`, then any discount. */
export function parseMarkup(markup: string, tripCurrencies?: string[]) {
  const receipt = parseRows(toRows(markup), tripCurrencies);
  return {
    ...receipt,
    merchant: receipt.merchant?.name ?? null,
    total: receipt.total === null ? null : receipt.total / AMOUNT_SCALE,
    lines: receipt.lines.map(({ quantity, name, amount, discount }) => [
      quantity,
      name,
      amount / AMOUNT_SCALE,
      ...(discount > 0 ? [discount / AMOUNT_SCALE] : []),
    ]),
    adjustments: receipt.adjustments.map(({ kind, amount }) => [kind, amount / AMOUNT_SCALE]),
  };
}
