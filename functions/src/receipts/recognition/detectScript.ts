import type { ReceiptLanguage } from '../languages/receiptLanguage';
import { RECEIPT_LANGUAGES } from '../languages/receiptLanguages';
import { computeSum, findMaxBy } from '../statistics';
import { computeConfidence, omitSpaces, type Glyph } from './glyph';
import type { RecognizedPage, TextSpan } from './recognizePage';
import { recognizeWithTesseract } from './recognizeWithTesseract';
import { measureUnreadWidth } from './splitSpan';
import type { TesseractPool } from './tesseractPool';
import { getRelativeWidth } from './textRegion';

const SCRIPT_LANGUAGES = RECEIPT_LANGUAGES.filter(language => language.script);
const SAMPLE_COUNT = 5;
/** In line heights. */
const MIN_SAMPLE_WIDTH = 1.8;
const MAX_SAMPLE_WIDTH = 6;
const LEGIBLE_CONFIDENCE = 0.88;
/** Logos and stains leave a smaller share of any receipt illegible. */
const MIN_ILLEGIBLE_SHARE = 0.12;
/** A model that is given another script stays below this confidence. */
const CHANCE_CONFIDENCE = 0.72;
const MIN_SCRIPT_SCORE = 1;

function isIllegible(span: TextSpan): boolean {
  const width = getRelativeWidth(span.region);
  const letterCount = omitSpaces(span.glyphs).length;
  // Double-width type fills its region with few characters, all of them confident.
  const isWideType =
    letterCount >= 0.8 * width && span.glyphs.every(({ character }) => character <= '~');
  return (
    computeConfidence(span.glyphs) < LEGIBLE_CONFIDENCE ||
    (measureUnreadWidth(span) > 0.3 * width && !isWideType)
  );
}

function scoreReading(reading: Glyph[], script: RegExp): number {
  const glyphs = omitSpaces(reading);
  const letters = glyphs.filter(
    ({ character }) => script.test(character) && /[\p{L}\p{M}]/u.test(character),
  );
  const ideographCount = glyphs.filter(({ character }) => /\p{sc=Han}/u.test(character)).length;
  // A rule reads as one letter repeated, such as "ー".
  const distinctCount = Math.max(new Set(letters.map(glyph => glyph.character)).size - 0.5, 0);
  const purity = (letters.length + ideographCount) / Math.max(glyphs.length, 1);
  return (
    purity * Math.min(distinctCount, 6) * Math.max(computeConfidence(glyphs) - CHANCE_CONFIDENCE, 0)
  );
}

/**
 * Finds the script of the text that PaddleOCR could not read, by giving a few samples to the
 * Tesseract model of each script. Resolves to null if none of them reads the samples.
 */
export async function detectScript(
  tesseract: TesseractPool,
  { image, spans }: RecognizedPage,
): Promise<ReceiptLanguage | null> {
  const sumWidths = (selection: TextSpan[]) =>
    computeSum(selection.map(span => getRelativeWidth(span.region)));
  const illegibleSpans = spans.filter(
    span => getRelativeWidth(span.region) >= MIN_SAMPLE_WIDTH && isIllegible(span),
  );

  if (sumWidths(illegibleSpans) < MIN_ILLEGIBLE_SHARE * sumWidths(spans)) {
    return null;
  }
  // Long illegible spans are often rules and barcodes; short ones say little.
  const getDeviation = ({ region }: TextSpan) =>
    Math.abs(Math.log(getRelativeWidth(region) / MAX_SAMPLE_WIDTH));
  const samples = illegibleSpans
    .sort((a, b) => getDeviation(a) - getDeviation(b))
    .slice(0, SAMPLE_COUNT)
    .map(({ region }) => ({
      ...region,
      right: Math.min(region.right, region.left + MAX_SAMPLE_WIDTH * region.height),
    }));
  const results = await Promise.all(
    SCRIPT_LANGUAGES.map(async language => {
      const worker = { model: language.tesseractModel!, workerIndex: 0 };
      const readings = await Promise.all(
        samples.map(region => recognizeWithTesseract(tesseract, worker, image, region)),
      );
      return {
        language,
        score: computeSum(readings.map(reading => scoreReading(reading, language.script!))),
      };
    }),
  );

  const best = findMaxBy(results, result => result.score)!;
  return best.score >= MIN_SCRIPT_SCORE ? best.language : null;
}
