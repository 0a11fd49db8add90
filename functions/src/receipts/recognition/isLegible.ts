import { clampValue, computeMedian } from '../statistics';
import { computeConfidence, joinGlyphs, omitSpaces } from './glyph';
import type { TextSpan } from './recognizePage';
import { getRelativeWidth } from './textRegion';

const MIN_LETTER_CONFIDENCE = 0.8;
const MIN_FIGURE_CONFIDENCE = 0.7;
/** In line heights: about one letter. */
const MAX_UNREAD_WIDTH = 0.4;
/** The margin of a region, and about a narrow space. */
const BLANK_WIDTH = 0.2;
const MAX_DIGIT_WIDTH = 0.75;

/** Returns the widest stretch of `span` without a glyph, in line heights. */
function measureWidestGap({ region, glyphs }: TextSpan): number {
  const xs = omitSpaces(glyphs).map(glyph => glyph.x / region.height);
  const advances = xs.slice(1).map((x, index) => x - xs[index]!);
  const pitch = clampValue(computeMedian(advances), 0.45, 0.9);
  const endGaps = [xs[0]! - region.left / region.height, region.right / region.height - xs.at(-1)!];
  return Math.max(
    ...advances.map(advance => advance - pitch - BLANK_WIDTH),
    ...endGaps.map(gap => gap - pitch / 2 - BLANK_WIDTH),
  );
}

/** True if PaddleOCR has read all of `word`, and with confidence. */
export function isLegible(word: TextSpan): boolean {
  const glyphs = omitSpaces(word.glyphs);
  if (glyphs.length === 0) {
    return false;
  }
  const isComplete = measureWidestGap(word) < MAX_UNREAD_WIDTH;
  const isFigure = /^\P{L}*\d\P{L}*$|^\D?\d[\d,.]*[.,]\d{2,3}\D?$/u.test(joinGlyphs(glyphs));
  if (isFigure) {
    const hasRoomForWords = getRelativeWidth(word.region) > 1 + MAX_DIGIT_WIDTH * glyphs.length;
    return computeConfidence(glyphs) >= MIN_FIGURE_CONFIDENCE && (isComplete || !hasRoomForWords);
  }
  return isComplete && glyphs.every(glyph => glyph.confidence >= MIN_LETTER_CONFIDENCE);
}
