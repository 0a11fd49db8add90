import { toCells, type PageRow } from './layout/layOutPage';
import type { ParsedReceipt } from './parsing/parseReceipt';
import { getRowText } from './parsing/row';
import type { SpanRereader } from './recognition/createSpanRereader';
import { joinGlyphs, omitSpaces } from './recognition/glyph';
import type { PaddleModels } from './recognition/paddleModels';
import { recognizeGlyphs } from './recognition/recognizeGlyphs';
import { RAW_VIEW, type StripView } from './recognition/recognizeWithTesseract';

const MERCHANT_ROW_COUNT = 3;
const MAX_REREAD_FIGURE_COUNT = 12;
/** In line heights. */
const MAX_FIGURE_WIDTH = 7;
const FIGURE_VIEWS = [
  { heightFactor: 0.85, stretch: 1.25 },
  { heightFactor: 1.15, stretch: 0.9 },
];

async function rereadRow(
  rereadSpan: SpanRereader,
  row: PageRow,
  views: StripView[],
): Promise<PageRow> {
  const spans = await Promise.all(row.spans.map(span => rereadSpan(row.frame.image, span, views)));
  return { ...row, cells: toCells(spans, row.frame) };
}

function endsWithFigure(row: PageRow | undefined): boolean {
  return (
    row !== undefined && /(?:^|[^\d:-])\d{1,6}(?:[.,] ?\d{2,3})*\D{0,3}$/.test(getRowText(row))
  );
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

/** Reads the least certain figures again from other crops, as alternatives for the arithmetic. */
export async function rereadFigures(models: PaddleModels, rows: PageRow[]): Promise<PageRow[]> {
  const figures = rows
    .filter(endsWithFigure)
    .flatMap(row => {
      const span = row.spans.findLast(({ glyphs }) => /\d.*\d/.test(joinGlyphs(glyphs)));
      const confidences = omitSpaces(span?.glyphs ?? [])
        .slice(-8)
        .map(glyph => glyph.confidence);
      return span ? [{ row, region: span.region, confidence: Math.min(...confidences) }] : [];
    })
    .sort((a, b) => a.confidence - b.confidence)
    .slice(0, MAX_REREAD_FIGURE_COUNT);
  const textsByRow = new Map<PageRow, string[]>();
  for (const { row, region } of figures) {
    const texts: string[] = [];
    const margin = 0.2 * region.height;
    const left = Math.max(region.left - margin, region.right - MAX_FIGURE_WIDTH * region.height);
    for (const { heightFactor, stretch } of FIGURE_VIEWS) {
      const crop = {
        ...region,
        left,
        right: region.right + margin,
        height: region.height * heightFactor,
      };
      texts.push(
        joinGlyphs(
          await recognizeGlyphs(models, row.frame.image, crop, { stretch, minWidth: 192 }),
        ),
      );
    }
    textsByRow.set(row, texts);
  }
  return rows.map(row => ({ ...row, alternativeTexts: textsByRow.get(row) }));
}
