import type { PageRow } from './layout/layOutPage';
import type { GrayImage } from './pages/grayImage';
import { endsWithFigure } from './parsing/row';
import { joinGlyphs, omitSpaces } from './recognition/glyph';
import type { RecognitionModels } from './recognition/recognitionModels';
import { readRegion } from './recognition/recognizeGlyphs';
import type { TextRegion } from './recognition/textRegion';

const MAX_REREAD_FIGURE_COUNT = 12;
/** In line heights. */
const MAX_FIGURE_WIDTH = 7;
const FIGURE_VIEWS = [
  { heightFactor: 0.85, stretch: 1.25 },
  { heightFactor: 1.15, stretch: 0.9 },
];

/** Reads the right end of `region` once for each of FIGURE_VIEWS. */
function readFigureViews(
  models: RecognitionModels,
  image: GrayImage,
  region: TextRegion,
): Promise<string[]> {
  const margin = 0.2 * region.height;
  const left = Math.max(region.left - margin, region.right - MAX_FIGURE_WIDTH * region.height);
  const right = region.right + margin;
  return Promise.all(
    FIGURE_VIEWS.map(async ({ heightFactor, stretch }) => {
      const crop = { ...region, left, right, height: region.height * heightFactor };
      const reading = await readRegion(models, image, crop, { stretch, minWidth: 192 });
      return joinGlyphs(reading.paddleGlyphs);
    }),
  );
}

/** Reads the least certain figures again from other crops, as alternatives for the arithmetic. */
export async function rereadFigures(
  models: RecognitionModels,
  rows: PageRow[],
): Promise<PageRow[]> {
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
  const texts = await Promise.all(
    figures.map(({ row, region }) => readFigureViews(models, row.frame.image, region)),
  );
  const textsByRow = new Map(figures.map(({ row }, index) => [row, texts[index]]));
  return rows.map(row => ({ ...row, alternativeTexts: textsByRow.get(row) }));
}
