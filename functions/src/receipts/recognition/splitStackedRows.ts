import type { GrayImage } from '../pages/grayImage';
import { findMaxBy } from '../statistics';
import { computeConfidence, joinGlyphs } from './glyph';
import type { RecognitionModels } from './recognitionModels';
import { recognizeSpans } from './recognizeGlyphs';
import type { TextSpan } from './recognizePage';
import type { TextRegion } from './textRegion';

const ROW_COUNTS = [2, 3, 4];
/** In line heights. */
const MIN_ROW_PITCH = 0.65;
const MAX_ROW_PITCH = 1.25;
/** Rows that are read as one are never read with this confidence. */
const LEGIBLE_CONFIDENCE = 0.9;
/** The share of a region's height that its ink fills. */
const INK_SHARE = 0.88;
const ROW_HEIGHT_FACTOR = 1.2;

function hasFigure({ glyphs }: TextSpan): boolean {
  return /\d\d/.test(joinGlyphs(glyphs));
}

function measureConfidence(spans: TextSpan[]): number {
  return computeConfidence(spans.flatMap(span => span.glyphs));
}

function divideRegion(region: TextRegion, rowCount: number): TextRegion[] {
  const rowPitch = (INK_SHARE * region.height) / rowCount;
  return Array.from({ length: rowCount }, (_, index) => {
    const offset = (index - (rowCount - 1) / 2) * rowPitch;
    const centerLine = region.centerLine.map(({ x, y }) => ({ x, y: y + offset }));
    return { ...region, height: ROW_HEIGHT_FACTOR * rowPitch, centerLine };
  });
}

/** The detector takes amounts whose rows touch for one tall line. This reads them row by row. */
export async function splitStackedRows(
  models: RecognitionModels,
  image: GrayImage,
  span: TextSpan,
  lineHeight: number,
): Promise<TextSpan[]> {
  if (!hasFigure(span) || measureConfidence([span]) >= LEGIBLE_CONFIDENCE) {
    return [span];
  }
  const rowCounts = ROW_COUNTS.filter(rowCount => {
    const rowPitch = (INK_SHARE * span.region.height) / rowCount / lineHeight;
    return rowPitch > MIN_ROW_PITCH && rowPitch < MAX_ROW_PITCH;
  });
  const divisions = await Promise.all(
    rowCounts.map(rowCount => recognizeSpans(models, image, divideRegion(span.region, rowCount))),
  );
  const legibleDivisions = divisions.filter(
    rows => rows.every(hasFigure) && measureConfidence(rows) >= LEGIBLE_CONFIDENCE,
  );
  return findMaxBy(legibleDivisions, measureConfidence) ?? [span];
}
