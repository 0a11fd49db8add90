import { alignSequences, type AlignedPair } from './alignSequences';
import type { Glyph } from './glyph';

/** PaddleOCR's glyph, then Tesseract's. */
type GlyphPair = AlignedPair<Glyph, Glyph>;

const GAP_COST = 0.7;
/** What PaddleOCR reads for the characters that have no base letter in Unicode. */
// prettier-ignore
const LATIN_LOOK_ALIKES: Record<string, string> = {
  ł: 'lt1ife', ß: 'b38β', ø: 'o0@ga', æ: 'ae', œ: 'oec', đ: 'd', ı: 'il1', '€': 'e6c', '£': 'fel',
};

function getBaseLetter(character: string): string {
  return /\p{sc=Hangul}/u.test(character)
    ? character
    : character.normalize('NFKD').charAt(0).toLowerCase();
}

function isAccented({ character }: Glyph): boolean {
  return /[^ -~]/.test(character) && /[\p{sc=Latin}€£]/u.test(character);
}

function areAlike(paddle: Glyph, tesseract: Glyph): boolean {
  const paddleLetter = getBaseLetter(paddle.character);
  const tesseractLetter = getBaseLetter(tesseract.character);
  return (
    paddleLetter === tesseractLetter ||
    (LATIN_LOOK_ALIKES[tesseractLetter] ?? '').includes(paddleLetter)
  );
}

function getPairCost({ first, second }: GlyphPair): number {
  if (!first || !second) {
    // Of two candidates for a gap, the less confident glyph gets it.
    return GAP_COST + 0.1 * (first ?? second)!.confidence;
  }
  if (areAlike(first, second)) {
    return 0;
  }
  return first.character === ' ' || second.character === ' ' ? 2 : 1;
}

/** PaddleOCR leads. Tesseract adds accents, and replaces letters that PaddleOCR doubts. */
function chooseGlyph({ first: paddle, second: tesseract }: GlyphPair): Glyph | undefined {
  if (!tesseract) {
    const isDoubtfulSpace = paddle?.character === ' ' && paddle.confidence < 1;
    return isDoubtfulSpace ? undefined : paddle;
  }
  if (!paddle) {
    return isAccented(tesseract) && tesseract.confidence > 0.7 ? tesseract : undefined;
  }
  if (areAlike(paddle, tesseract)) {
    const confidence = Math.max(paddle.confidence, tesseract.confidence);
    const minConfidence = isAccented(tesseract) ? 0.4 : isAccented(paddle) ? 1 : paddle.confidence;
    return { ...(tesseract.confidence > minConfidence ? tesseract : paddle), confidence };
  }
  const margin = isAccented(tesseract) ? -0.1 : 0.05;
  const isBetter =
    /\p{L}/u.test(tesseract.character) && tesseract.confidence > paddle.confidence + margin;
  return isBetter ? tesseract : paddle;
}

/** Combines the two engines' readings of one strip of Latin text, character by character. */
export function mergeGlyphs(paddleGlyphs: Glyph[], tesseractGlyphs: Glyph[]): Glyph[] {
  return alignSequences(paddleGlyphs, tesseractGlyphs, getPairCost).flatMap(
    pair => chooseGlyph(pair) ?? [],
  );
}
