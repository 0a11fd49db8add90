import { hasScript } from './languages/receiptLanguage';
import { toCells, type PageRow } from './layout/layOutPage';
import { parseReceipt, type ParsedReceipt, type ParsingContext } from './parsing/parseReceipt';
import { endsWithFigure, getRowText } from './parsing/row';
import { createLatinRereader } from './recognition/createLatinRereader';
import { createScriptRereaders, type ScriptRereaders } from './recognition/createScriptRereaders';
import type { Engines } from './recognition/engines';
import { rereadSpan, type Rereader } from './recognition/rereadSpan';

const MERCHANT_ROW_COUNT = 3;

async function rereadRow(rereader: Rereader, row: PageRow): Promise<PageRow> {
  const spans = await Promise.all(
    row.spans.map(span => rereadSpan(rereader, row.frame.image, span)),
  );
  return { ...row, cells: toCells(spans, row.frame) };
}

function rereadSelectedRows(
  rereader: Rereader,
  rows: PageRow[],
  isSelected: (index: number) => boolean,
): Promise<PageRow[]> {
  return Promise.all(
    rows.map((row, index) => (isSelected(index) ? rereadRow(rereader, row) : row)),
  );
}

/** True for a row that may hold a keyword, a name, the merchant or the date. */
function mayHaveLabel(rows: PageRow[], index: number): boolean {
  return (
    index < MERCHANT_ROW_COUNT ||
    endsWithFigure(rows[index]) ||
    endsWithFigure(rows[index + 1]) ||
    /\b2[05]\d\d\b/.test(getRowText(rows[index]!))
  );
}

/** True for a row among the lines of `draft`, or near the first or the last. A barcode may intervene. */
function isNearLines({ lines }: ParsedReceipt, index: number): boolean {
  const rowIndexes = lines.flatMap(line => line.rowIndexes);
  return index >= Math.min(...rowIndexes) - 2 && index <= Math.max(...rowIndexes) + 1;
}

function hasName({ merchant, lines }: ParsedReceipt, index: number): boolean {
  return merchant?.rowIndex === index || lines.some(line => line.rowIndexes.includes(index));
}

async function rereadScriptRows(
  { labelRereader, nameRereader }: ScriptRereaders,
  rows: PageRow[],
  context: ParsingContext,
): Promise<PageRow[]> {
  const labelledRows = await rereadSelectedRows(labelRereader, rows, index =>
    mayHaveLabel(rows, index),
  );
  const draft = parseReceipt(labelledRows, context);
  const namedRows = await rereadSelectedRows(nameRereader, labelledRows, index =>
    hasName(draft, index),
  );
  // The rest of a wrapped name looks empty until Tesseract has read it.
  return rereadSelectedRows(
    labelRereader,
    namedRows,
    index => isNearLines(draft, index) && namedRows[index] === rows[index],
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
    return rereadScriptRows(createScriptRereaders(engines, language), rows, context);
  }
  if (language.tesseractModel === null) {
    return rows;
  }
  const draft = parseReceipt(rows, context);
  const rereader = createLatinRereader(engines.tesseract, language.tesseractModel);
  return rereadSelectedRows(rereader, rows, index => hasName(draft, index));
}
