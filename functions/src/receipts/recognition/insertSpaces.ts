import type { GrayImage } from '../pages/grayImage';
import { clampValue, computeMean, computeQuantile } from '../statistics';
import { findInkRuns } from './findInkRuns';
import { createSpace, type Glyph } from './glyph';

export interface DecodedGlyph extends Glyph {
  /** The model's probability of a space before the glyph. */
  spaceProbability: number;
}

/** These leave a gap in monospaced type even without a space. */
const NARROW_CHARACTER = /[.,:;'!|()iljft1I\p{Lo}]/u;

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
 * The recognizer, trained mostly on Chinese, drops spaces and invents some. A space needs a gap in
 * the ink, and the less the model believes in the space, the wider the gap must be.
 */
export function insertSpaces(glyphs: DecodedGlyph[], strip: GrayImage): Glyph[] {
  const pitch = estimatePitch(glyphs, strip.height);
  const inkRuns = findInkRuns(strip, 1);
  const gaps = inkRuns.slice(1).map(({ start }, index) => {
    const width = start - inkRuns[index]!.end;
    return { x: start - width / 2, width };
  });
  return glyphs.flatMap(({ spaceProbability, ...glyph }, index) => {
    const previous = glyphs[index - 1];
    if (!previous) {
      return [glyph];
    }
    const gapWidths = gaps.filter(({ x }) => x > previous.x && x <= glyph.x).map(gap => gap.width);
    const narrowCount = [previous, glyph].filter(({ character }) =>
      NARROW_CHARACTER.test(character),
    ).length;
    const advance = clampValue((glyph.x - previous.x) / pitch, 1, 2);
    const belief = Math.sqrt(spaceProbability) * (0.4 * advance + 0.15);
    const minGap = (0.72 + 0.28 * narrowCount - belief) * pitch;
    const isInsideWord =
      narrowCount > 0 &&
      advance < 1.4 &&
      /^\p{Ll}+$/u.test(previous.character + glyph.character) &&
      spaceProbability < 0.9;
    return !isInsideWord && Math.max(0, ...gapWidths) > minGap
      ? [
          { ...createSpace((previous.x + glyph.x) / 2), confidence: narrowCount > 0 ? 0.5 : 1 },
          glyph,
        ]
      : [glyph];
  });
}
