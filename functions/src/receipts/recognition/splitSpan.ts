import type { GrayImage } from '../pages/grayImage';
import { findMaxBy } from '../statistics';
import { cropRegion } from './cropRegion';
import { findInkRuns } from './findInkRuns';
import { createSpace } from './glyph';
import type { TextSpan } from './recognizePage';

const STRIP_HEIGHT = 32;
/** In line heights. */
const MIN_GAP = 0.42;
const MARGIN = 0.2;

/** Splits `span` at the gaps in its ink. A part may have no glyphs: text that was not recognized. */
export function splitSpan(image: GrayImage, { region, glyphs }: TextSpan): TextSpan[] {
  const scale = region.height / STRIP_HEIGHT;
  const width = Math.ceil((region.right - region.left) / scale);
  const runs = findInkRuns(cropRegion(image, region, width, STRIP_HEIGHT), MIN_GAP * STRIP_HEIGHT);
  const parts = runs.map(({ start, end }): TextSpan => ({
    region: {
      ...region,
      left: region.left + start * scale - MARGIN * region.height,
      right: region.left + end * scale + MARGIN * region.height,
    },
    glyphs: [],
  }));
  for (const glyph of glyphs) {
    const getProximity = ({ region: { left, right } }: TextSpan) =>
      Math.min(glyph.x - left, right - glyph.x);
    findMaxBy(parts, getProximity)?.glyphs.push(glyph);
  }
  return parts.length > 0 ? parts : [{ region, glyphs }];
}

/** Joins neighboring parts of one span, with one space between them. */
export function joinSpans(parts: TextSpan[]): TextSpan {
  const glyphs = parts.flatMap(part => [createSpace(part.region.left), ...part.glyphs]);
  const isRedundantSpace = (index: number) =>
    glyphs[index]!.character === ' ' && (glyphs[index + 1]?.character ?? ' ') === ' ';
  return {
    region: { ...parts[0]!.region, right: parts.at(-1)!.region.right },
    glyphs: glyphs.filter((_, index) => !isRedundantSpace(index)).slice(1),
  };
}
