import type { ReceiptLanguage } from '../languages/receiptLanguage';
import { alignSequences, type AlignedPair } from './alignSequences';
import type { Glyph } from './glyph';

/** PaddleOCR's glyph, then Tesseract's. */
type GlyphPair = AlignedPair<Glyph, Glyph>;

const GAP_COST = 0.7;
const HIGH_CONFIDENCE = 0.85;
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

function areAlike(paddle: Glyph, tesseract: Glyph, { lookAlikes }: ReceiptLanguage): boolean {
  const paddleLetter = getBaseLetter(paddle.character);
  const tesseractLetter = getBaseLetter(tesseract.character);
  return (
    paddleLetter === tesseractLetter ||
    (LATIN_LOOK_ALIKES[tesseractLetter] ?? '').includes(paddleLetter) ||
    (lookAlikes?.[paddle.character] ?? '').includes(tesseract.character)
  );
}

function getPairCost({ first, second }: GlyphPair, language: ReceiptLanguage): number {
  if (!first || !second) {
    // Of two candidates for a gap, the less confident glyph gets it.
    return GAP_COST + 0.1 * (first ?? second)!.confidence;
  }
  if (areAlike(first, second, language)) {
    return 0;
  }
  return first.character === ' ' || second.character === ' ' ? 2 : 1;
}

/** PaddleOCR leads. Tesseract adds accents, and replaces letters that PaddleOCR doubts. */
function chooseLatinGlyph(
  { first: paddle, second: tesseract }: GlyphPair,
  language: ReceiptLanguage,
): Glyph | undefined {
  if (!tesseract) {
    const isDoubtfulSpace = paddle?.character === ' ' && paddle.confidence < 1;
    return isDoubtfulSpace ? undefined : paddle;
  }
  if (!paddle) {
    return isAccented(tesseract) && tesseract.confidence > 0.7 ? tesseract : undefined;
  }
  if (areAlike(paddle, tesseract, language)) {
    const confidence = Math.max(paddle.confidence, tesseract.confidence);
    const minConfidence = isAccented(tesseract) ? 0.4 : isAccented(paddle) ? 1 : paddle.confidence;
    return { ...(tesseract.confidence > minConfidence ? tesseract : paddle), confidence };
  }
  const margin = isAccented(tesseract) ? -0.1 : 0.05;
  const isBetter =
    /\p{L}/u.test(tesseract.character) && tesseract.confidence > paddle.confidence + margin;
  return isBetter ? tesseract : paddle;
}

/** Tesseract leads. PaddleOCR keeps the digits, letters and ideographs that it is sure of. */
function chooseScriptGlyph(
  { first: paddle, second: tesseract }: GlyphPair,
  language: ReceiptLanguage,
): Glyph | undefined {
  if (!paddle) {
    // PaddleOCR reads something for each letter that resembles Latin, so an extra one is noise.
    return language.resemblesLatin && tesseract!.confidence < HIGH_CONFIDENCE
      ? undefined
      : tesseract;
  }
  const nativeCharacter = language.lookAlikes?.[paddle.character]?.[0];
  const transliterated = { ...paddle, character: nativeCharacter ?? paddle.character };
  if (!tesseract) {
    return paddle.confidence > HIGH_CONFIDENCE || nativeCharacter ? transliterated : undefined;
  }
  if (areAlike(paddle, tesseract, language)) {
    const isPaddleSure = nativeCharacter && paddle.confidence > Math.max(tesseract.confidence, 0.9);
    return isPaddleSure && tesseract.confidence < HIGH_CONFIDENCE
      ? transliterated
      : { ...tesseract, confidence: Math.max(paddle.confidence, tesseract.confidence) };
  }
  const isInScript = language.script!.test(tesseract.character);
  // These Tesseract models hardly know Latin letters, and read digits for them.
  const latinBonus =
    !isInScript && /[a-z%]/i.test(paddle.character) && !/\p{Lo}/u.test(tesseract.character)
      ? 0.3
      : 0;
  const scriptBonus =
    isInScript && !nativeCharacter && !/[\da-z#]/i.test(paddle.character) ? 0.35 : 0;
  return paddle.confidence + latinBonus > tesseract.confidence + scriptBonus
    ? transliterated
    : tesseract;
}

/** Combines the two engines' readings of one strip, character by character. */
export function mergeGlyphs(
  paddleGlyphs: Glyph[],
  tesseractGlyphs: Glyph[],
  language: ReceiptLanguage,
): Glyph[] {
  const chooseGlyph = language.script ? chooseScriptGlyph : chooseLatinGlyph;
  return alignSequences(paddleGlyphs, tesseractGlyphs, pair => getPairCost(pair, language)).flatMap(
    pair => chooseGlyph(pair, language) ?? [],
  );
}
