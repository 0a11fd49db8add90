import type { ReceiptLanguage } from '../languages/receiptLanguage';
import type { Glyph } from './recognizeGlyphs';

/** One position of an alignment. One side is missing where only one engine read a character. */
interface GlyphPair {
  paddle?: Glyph;
  tesseract?: Glyph;
}

const GAP_COST = 0.7;
/** What PaddleOCR reads for the Latin letters that have no base letter in Unicode. */
// prettier-ignore
const LATIN_LOOK_ALIKES: Record<string, string> = {
  ł: 'lt1ife', ß: 'b38β', ø: 'o0@ga', æ: 'ae', œ: 'oec', đ: 'd', ı: 'il1', '€': 'e6c', '£': 'fel',
};

function getBaseLetter(character: string): string {
  return character.normalize('NFKD').charAt(0).toLowerCase();
}

function isAccented({ character }: Glyph): boolean {
  return /[^\0-~]/.test(character) && /[\p{sc=Latin}€£]/u.test(character);
}

function areAlike(paddle: Glyph, tesseract: Glyph, { lookAlikes }: ReceiptLanguage): boolean {
  const paddleLetter = getBaseLetter(paddle.character);
  const tesseractLetter = getBaseLetter(tesseract.character);
  return (
    paddleLetter === tesseractLetter ||
    (LATIN_LOOK_ALIKES[tesseractLetter] ?? '').includes(paddleLetter) ||
    (lookAlikes?.[paddle.character] ?? '').toLowerCase().includes(tesseractLetter)
  );
}

/** Needleman-Wunsch alignment. Of two candidates for a gap, the less confident glyph gets it. */
function alignGlyphs(
  paddleGlyphs: Glyph[],
  tesseractGlyphs: Glyph[],
  language: ReceiptLanguage,
): GlyphPair[] {
  type Path = { cost: number; pair?: GlyphPair; previous?: Path };
  const extendPath = (previous: Path | undefined, pair: GlyphPair): Path => {
    const { paddle, tesseract } = pair;
    const hasOneSpace = (paddle?.character === ' ') !== (tesseract?.character === ' ');
    const mismatchCost = hasOneSpace ? 2 : 1;
    const cost =
      paddle && tesseract
        ? areAlike(paddle, tesseract, language)
          ? 0
          : mismatchCost
        : GAP_COST + 0.1 * ((paddle ?? tesseract)?.confidence ?? 0);
    return { cost: (previous?.cost ?? Infinity) + cost, pair, previous };
  };
  let paths: Path[] = [];
  for (const paddle of [undefined, ...paddleGlyphs]) {
    const row = [paddle ? extendPath(paths[0], { paddle }) : { cost: 0 }];
    for (const [index, tesseract] of tesseractGlyphs.entries()) {
      const candidates = [
        extendPath(paths[index], { paddle, tesseract }),
        extendPath(paths[index + 1], { paddle }),
        extendPath(row[index], { tesseract }),
      ];
      row.push(candidates.reduce((a, b) => (b.cost < a.cost ? b : a)));
    }
    paths = row;
  }
  const pairs: GlyphPair[] = [];
  for (let path = paths.at(-1); path?.pair; path = path.previous) {
    pairs.unshift(path.pair);
  }
  return pairs;
}

/** PaddleOCR leads. Tesseract adds accents and spaces, and replaces letters that PaddleOCR doubts. */
function chooseLatinGlyph(
  { paddle, tesseract }: GlyphPair,
  language: ReceiptLanguage,
): Glyph | undefined {
  if (!tesseract) {
    return paddle;
  }
  if (!paddle) {
    return isAccented(tesseract) && tesseract.confidence > 0.85 ? tesseract : undefined;
  }
  if (areAlike(paddle, tesseract, language)) {
    const confidence = Math.max(paddle.confidence, tesseract.confidence);
    return {
      ...(isAccented(tesseract) && tesseract.confidence > 0.4 ? tesseract : paddle),
      confidence,
    };
  }
  const margin = isAccented(tesseract) ? -0.1 : 0.12;
  const isBetter =
    /\p{L}/u.test(tesseract.character) && tesseract.confidence > paddle.confidence + margin;
  return isBetter ? tesseract : paddle;
}

/** Tesseract leads. PaddleOCR keeps the digits, letters and ideographs that it is sure of. */
function chooseScriptGlyph(
  { paddle, tesseract }: GlyphPair,
  language: ReceiptLanguage,
): Glyph | undefined {
  const { script, lookAlikes } = language;
  if (!paddle) {
    // With look-alikes, PaddleOCR reads something for every letter, so Tesseract's extra is noise.
    return lookAlikes && tesseract!.confidence < 0.85 ? undefined : tesseract;
  }
  const transliterated = {
    ...paddle,
    character: lookAlikes?.[paddle.character]?.[0] ?? paddle.character,
  };
  if (!tesseract) {
    return paddle.confidence > 0.85 || transliterated.character !== paddle.character
      ? transliterated
      : undefined;
  }
  if (areAlike(paddle, tesseract, language)) {
    return { ...tesseract, confidence: Math.max(paddle.confidence, tesseract.confidence) };
  }
  const isBeyondPaddle =
    script?.test(tesseract.character) && transliterated.character === paddle.character;
  const margin = isBeyondPaddle && !/\d/.test(paddle.character) ? 0.35 : 0;
  return paddle.confidence > tesseract.confidence + margin ? transliterated : tesseract;
}

/** Combines the two engines' readings of one strip, character by character. */
export function mergeGlyphs(
  paddleGlyphs: Glyph[],
  tesseractGlyphs: Glyph[],
  language: ReceiptLanguage,
): Glyph[] {
  const chooseGlyph = language.script ? chooseScriptGlyph : chooseLatinGlyph;
  return alignGlyphs(paddleGlyphs, tesseractGlyphs, language).flatMap(
    pair => chooseGlyph(pair, language) ?? [],
  );
}
