import { hasScript } from './languages/receiptLanguage';
import { toCells, type PageRow } from './layout/layOutPage';
import { parseReceipt, type ParsingContext } from './parsing/parseReceipt';
import { endsWithFigure, getRowText } from './parsing/row';
import { createLatinRereader } from './recognition/createLatinRereader';
import { createScriptRereaders } from './recognition/createScriptRereaders';
import type { Engines } from './recognition/engines';
import { rereadSpan, type Rereader } from './recognition/rereadSpan';

const MERCHANT_ROW_COUNT = 3;

async function rereadRow(rereader: Rereader, row: PageRow): Promise<PageRow> {
  const spans = await Promise.all(
    row.spans.map(span => rereadSpan(rereader, row.frame.image, span)),
  );
  return { ...row, cells: toCells(spans, row.frame) };
}

/** Reads the rows that may hold a keyword, a name, the merchant or the date. */
function rereadLabels(rereader: Rereader, rows: PageRow[]): Promise<PageRow[]> {
  const isRelevant = (row: PageRow, index: number) =>
    index < MERCHANT_ROW_COUNT ||
    endsWithFigure(row) ||
    endsWithFigure(rows[index + 1]) ||
    /\b2[05]\d\d\b/.test(getRowText(row));
  return Promise.all(
    rows.map((row, index) => (isRelevant(row, index) ? rereadRow(rereader, row) : row)),
  );
}

/** Reads the rows that the parser takes for the merchant and the lines. */
function rereadNames(
  rereader: Rereader,
  rows: PageRow[],
  context: ParsingContext,
): Promise<PageRow[]> {
  const { merchant, lines } = parseReceipt(rows, context);
  const rowIndexes = new Set([merchant?.rowIndex, ...lines.flatMap(line => line.rowIndexes)]);
  return Promise.all(
    rows.map((row, index) => (rowIndexes.has(index) ? rereadRow(rereader, row) : row)),
  );
}

/** Adds to `rows` the letters of the receipt's language that PaddleOCR lacks. */
export async function rereadRows(
  engines: Engines,
  rows: PageRow[],
  context: ParsingContext,
): Promise<PageRow[]> {
  const { language } = context;
  if (hasScript(language)) {
    const { labelRereader, nameRereader } = createScriptRereaders(engines, language);
    return rereadNames(nameRereader, await rereadLabels(labelRereader, rows), context);
  }
  const model = language.tesseractModel;
  return model ? rereadNames(createLatinRereader(engines.tesseract, model), rows, context) : rows;
}
