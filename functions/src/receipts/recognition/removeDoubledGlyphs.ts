import { computeQuantile, findMaxBy } from '../statistics';
import type { Glyph } from './glyph';

/** A share of the usual distance between characters. */
const MAX_DOUBLE_ADVANCE = 0.7;
const RANK_WEIGHT = 0.05;

function getRank({ character }: Glyph, group: string): number {
  return group.indexOf(character.normalize('NFD').charAt(0));
}

/**
 * Tesseract sometimes emits both of its candidates for one character. Of two `confusables` that
 * share one character's width, this keeps the likelier.
 */
export function removeDoubledGlyphs(glyphs: Glyph[], confusables: string[]): Glyph[] {
  const pitch = computeQuantile(
    glyphs.slice(1).map((glyph, index) => glyph.x - glyphs[index]!.x),
    0.6,
  );
  const kept: Glyph[] = [];
  for (const glyph of glyphs) {
    const previous = kept.at(-1);
    const isClose = previous && glyph.x - previous.x < MAX_DOUBLE_ADVANCE * pitch;
    const group =
      isClose &&
      confusables.find(
        characters => getRank(previous, characters) >= 0 && getRank(glyph, characters) >= 0,
      );
    if (group) {
      const winner = findMaxBy(
        [previous, glyph],
        candidate => candidate.confidence - RANK_WEIGHT * getRank(candidate, group),
      );
      kept[kept.length - 1] = { ...winner!, x: previous.x };
    } else {
      kept.push(glyph);
    }
  }
  return kept;
}
