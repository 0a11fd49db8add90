import type { PageRow } from './layout/layOutPage';
import { endsWithFigure } from './parsing/row';
import { joinGlyphs, omitSpaces } from './recognition/glyph';
import type { PaddleModels } from './recognition/paddleModels';
import { recognizeGlyphs } from './recognition/recognizeGlyphs';

const MAX_REREAD_FIGURE_COUNT = 12;
/** In line heights. */
const MAX_FIGURE_WIDTH = 7;
const FIGURE_VIEWS = [
  { heightFactor: 0.85, stretch: 1.25 },
  { heightFactor: 1.15, stretch: 0.9 },
];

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
