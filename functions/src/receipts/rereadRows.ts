import { toCells, type PageRow } from './layout/layOutPage';
import type { ParsedReceipt } from './parsing/parseReceipt';
import { endsWithFigure, getRowText } from './parsing/row';
import type { SpanRereader } from './recognition/createSpanRereader';
import { RAW_VIEW, type StripView } from './recognition/recognizeWithTesseract';

const MERCHANT_ROW_COUNT = 3;

async function rereadRow(
  rereadSpan: SpanRereader,
  row: PageRow,
  views: StripView[],
): Promise<PageRow> {
  const spans = await Promise.all(row.spans.map(span => rereadSpan(row.frame.image, span, views)));
  return { ...row, cells: toCells(spans, row.frame) };
}

/** Reads, in another script, the rows that may hold a keyword, a name, the merchant or the date. */
export function rereadLabels(rereadSpan: SpanRereader, rows: PageRow[]): Promise<PageRow[]> {
  const isRelevant = (row: PageRow, index: number) =>
    index < MERCHANT_ROW_COUNT ||
    endsWithFigure(row) ||
    endsWithFigure(rows[index + 1]) ||
    /\b2[05]\d\d\b/.test(getRowText(row));
  return Promise.all(
    rows.map((row, index) =>
      isRelevant(row, index) ? rereadRow(rereadSpan, row, [RAW_VIEW]) : row,
    ),
  );
}

/** Reads the rows of the merchant and of the lines of `draft` once for each of `views`. */
export function rereadNames(
  rereadSpan: SpanRereader,
  rows: PageRow[],
  draft: ParsedReceipt,
  views: StripView[],
): Promise<PageRow[]> {
  const rowIndexes = new Set([
    draft.merchant?.rowIndex,
    ...draft.lines.flatMap(line => line.rowIndexes),
  ]);
  return Promise.all(
    rows.map((row, index) => (rowIndexes.has(index) ? rereadRow(rereadSpan, row, views) : row)),
  );
}
