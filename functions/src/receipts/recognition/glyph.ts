import { computeMean } from '../statistics';

export interface Glyph {
  character: string;
  /** From 0 to 1. */
  confidence: number;
  /** The horizontal position, in pixels. */
  x: number;
}

export function createSpace(x: number): Glyph {
  return { character: ' ', confidence: 1, x };
}

export function omitSpaces(glyphs: Glyph[]): Glyph[] {
  return glyphs.filter(glyph => glyph.character !== ' ');
}

export function joinGlyphs(glyphs: Glyph[]): string {
  return glyphs.map(glyph => glyph.character).join('');
}

export function computeConfidence(glyphs: Glyph[]): number {
  return computeMean(omitSpaces(glyphs).map(glyph => glyph.confidence));
}
