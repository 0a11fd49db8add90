import type { ReceiptLanguage } from '../languages/receiptLanguage';
import { RECEIPT_LANGUAGES } from '../languages/receiptLanguages';
import { computeSum, findMaxBy } from '../statistics';
import type { RecognizedPage, TextSpan } from './recognizePage';
import { computeConfidence, recognizeWithTesseract } from './rereadSpan';
import { measureUnreadWidth } from './splitSpan';
import type { TesseractPool } from './tesseractPool';

const SCRIPT_LANGUAGES = RECEIPT_LANGUAGES.filter(language => language.script);
const SAMPLE_COUNT = 4;
/** In line heights. */
const MIN_SAMPLE_WIDTH = 2;
const MAX_SAMPLE_WIDTH = 7;
const LEGIBLE_CONFIDENCE = 0.9;
/** A model that is given another script stays below this confidence on most characters. */
const CHANCE_CONFIDENCE = 0.72;
const MIN_SCRIPT_SCORE = 0.8;

function getRelativeWidth({ region }: TextSpan): number {
  return (region.right - region.left) / region.height;
}

/** Returns the spans of a few words that PaddleOCR read badly, the worst first. */
function listIllegibleSpans(spans: TextSpan[]): TextSpan[] {
  const getUnreadShare = (span: TextSpan) => measureUnreadWidth(span) / getRelativeWidth(span);
  const getIllegibility = (span: TextSpan) =>
    Math.min(getRelativeWidth(span), MAX_SAMPLE_WIDTH) *
    Math.min(getUnreadShare(span) + 1 - computeConfidence(span.glyphs), 0.5);
  return spans
    .filter(span => getRelativeWidth(span) >= MIN_SAMPLE_WIDTH)
    .filter(
      span => computeConfidence(span.glyphs) < LEGIBLE_CONFIDENCE || getUnreadShare(span) > 0.3,
    )
    .sort((a, b) => getIllegibility(b) - getIllegibility(a));
}

/**
 * Finds the script of the text that PaddleOCR could not read, by giving a few samples to the
 * Tesseract model of each script. Resolves to null if none of them reads the samples.
 */
export async function detectScript(
  tesseract: TesseractPool,
  { image, spans }: RecognizedPage,
): Promise<ReceiptLanguage | null> {
  const samples = listIllegibleSpans(spans)
    .slice(0, SAMPLE_COUNT)
    .map(({ region }) => ({
      ...region,
      right: Math.min(region.right, region.left + MAX_SAMPLE_WIDTH * region.height),
    }));
  if (samples.length < 2) {
    return null;
  }
  const results = await Promise.all(
    SCRIPT_LANGUAGES.map(async language => {
      const readings = await Promise.all(
        samples.map(region =>
          recognizeWithTesseract(tesseract, language.tesseractModel!, image, region),
        ),
      );
      const sampleScores = readings.map(glyphs => {
        const letterCount = glyphs.filter(glyph => language.script!.test(glyph.character)).length;
        return (
          Math.min(letterCount, 6) * Math.max(computeConfidence(glyphs) - CHANCE_CONFIDENCE, 0)
        );
      });
      return { language, score: computeSum(sampleScores) };
    }),
  );
  const best = findMaxBy(results, result => result.score)!;
  return best.score >= MIN_SCRIPT_SCORE ? best.language : null;
}
