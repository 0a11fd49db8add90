import type { GrayImage } from '../pages/grayImage';
import { clampValue, computeMean, computeQuantile } from '../statistics';
import { findInkRuns } from './findInkRuns';
import { createSpace, type Glyph } from './glyph';

export interface DecodedGlyph extends Glyph {
  /** The model's probability of a space before the glyph. */
  spaceProbability: number;
}

/** These leave a gap in monospaced type even without a space. */
const NARROW_CHARACTERS = /[.,:;'!|()iljft1I\p{Lo}]/gu;
/** The letter model may remove a space that scores less. */
const CERTAIN_SPACE_SCORE = 3;

/** Returns the usual distance between two characters of a word. */
function estimatePitch(glyphs: Glyph[], height: number): number {
  const advances = glyphs.slice(1).map((glyph, index) => glyph.x - glyphs[index]!.x);
  const maxAdvance = computeQuantile(advances, 0.7);
  return clampValue(
    computeMean(advances.filter(advance => advance <= maxAdvance)),
    0.3 * height,
    height,
  );
}

/**
 * Returns the log-odds of a space between two glyphs. The weights are a logistic regression on
 * 12,000 character pairs of real receipts. `gap` is in strip heights, and `advance` in pitches.
 */
function scoreSpace(previous: Glyph, glyph: DecodedGlyph, gap: number, advance: number): number {
  const pair = previous.character + glyph.character;
  return (
    -9.8 +
    9.3 * Math.min(gap, 1) +
    7.7 * Math.min(advance, 2.5) +
    1.1 * Math.log(Math.max(glyph.spaceProbability, 0.0001)) -
    2.1 * (pair.match(NARROW_CHARACTERS)?.length ?? 0) -
    (/[.,](?:\d|$)/.test(pair) ? 3.6 : 0) +
    (/\p{Ll}\p{Lu}/u.test(pair) ? 3 : 0)
  );
}

/**
 * The recognizer, trained mostly on Chinese, drops spaces and invents some. The gap in the ink and
 * the distance between the characters say more than its own probability of a space.
 */
export function insertSpaces(glyphs: DecodedGlyph[], strip: GrayImage): Glyph[] {
  const pitch = estimatePitch(glyphs, strip.height);
  const inkRuns = findInkRuns(strip, 1);
  const gaps = inkRuns.slice(1).map(({ start }, index) => {
    const width = start - inkRuns[index]!.end;
    return { x: start - width / 2, width };
  });
  return glyphs.flatMap((glyph, index) => {
    const previous = glyphs[index - 1];
    if (!previous) {
      return [glyph];
    }
    const gapWidths = gaps.filter(({ x }) => x > previous.x && x <= glyph.x).map(gap => gap.width);
    const gap = Math.max(0, ...gapWidths) / strip.height;
    const score = scoreSpace(previous, glyph, gap, (glyph.x - previous.x) / pitch);
    const confidence = score > CERTAIN_SPACE_SCORE ? 1 : 0.5;
    return gap > 0 && score > 0
      ? [{ ...createSpace((previous.x + glyph.x) / 2), confidence }, glyph]
      : [glyph];
  });
}
