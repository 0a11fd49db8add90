import type { Script, ScriptLanguage } from '../languages/receiptLanguage';
import { computeMedian, computeSum, findMaxBy } from '../statistics';
import { computeConfidence, omitSpaces, type Glyph } from './glyph';
import { isLegible } from './isLegible';
import type { RecognizedPage, TextSpan } from './recognizePage';
import { recognizeWithTesseract } from './recognizeWithTesseract';
import { listSegments } from './rereadSpan';
import type { TesseractPool } from './tesseractPool';
import { getRelativeWidth, type TextRegion } from './textRegion';

export interface ScriptCandidates {
  /** Tried first, which saves starting the workers of the other models. */
  likelyLanguages: ScriptLanguage[];
  otherLanguages: ScriptLanguage[];
}

interface Thresholds {
  /** The share of the text's width that PaddleOCR did not read. */
  minUnreadShare: number;
  /** The score of the samples times that share: the more is unread, the likelier a script. */
  minWeightedScore: number;
}

const SAMPLE_COUNT = 5;
/** In line heights. */
const MIN_SAMPLE_HEIGHT = 0.85;
const MIN_SAMPLE_WIDTH = 1.8;
const MAX_SAMPLE_WIDTH = 7;
const CHARACTER_WIDTH = 0.55;
const IDEOGRAPH_WIDTH = 0.9;
/** A model that is given another script stays below this confidence. */
const CHANCE_CONFIDENCE = 0.72;
/** No model reaches this score on another script. */
const CERTAIN_SCORE = 1.7;
const LIKELY_THRESHOLDS: Thresholds = { minUnreadShare: 0.04, minWeightedScore: 0.05 };
/** Logos and stains leave a little of any receipt unread. */
const OTHER_THRESHOLDS: Thresholds = { minUnreadShare: 0.08, minWeightedScore: 0.4 };

/** Returns the width, in line heights, that the confident glyphs of `span` do not explain. */
function measureUnreadWidth({ region, glyphs }: TextSpan): number {
  const readWidths = omitSpaces(glyphs)
    .filter(glyph => glyph.confidence > 0.85)
    .map(({ character }) => (/\p{Lo}/u.test(character) ? IDEOGRAPH_WIDTH : CHARACTER_WIDTH));
  return Math.max(getRelativeWidth(region) - computeSum(readWidths), 0);
}

function chooseSamples(segments: TextSpan[], lineHeight: number): TextRegion[] {
  // Long illegible segments are often rules and barcodes; short ones say little.
  const getValue = (segment: TextSpan) => {
    const width = getRelativeWidth(segment.region);
    return measureUnreadWidth(segment) / width - 0.5 * Math.abs(Math.log(width / MAX_SAMPLE_WIDTH));
  };
  return segments
    .filter(({ region }) => region.height >= MIN_SAMPLE_HEIGHT * lineHeight)
    .toSorted((a, b) => getValue(b) - getValue(a))
    .slice(0, SAMPLE_COUNT)
    .map(({ region }) => ({
      ...region,
      right: Math.min(region.right, region.left + MAX_SAMPLE_WIDTH * region.height),
    }));
}

function scoreReading(reading: Glyph[], { letterPattern }: Script): number {
  const glyphs = omitSpaces(reading);
  const letters = glyphs.map(glyph => glyph.character).filter(text => letterPattern.test(text));
  // Ideographs may be Chinese, and a rule reads as one letter repeated, such as "ー".
  const distinctLetters = new Set(letters.filter(letter => !/\p{sc=Han}/u.test(letter)));
  const variety = Math.min(Math.max(distinctLetters.size - 1, 0), 5);
  const purity = letters.length / Math.max(glyphs.length, 1);
  return purity ** 2 * variety * Math.max(computeConfidence(glyphs) - CHANCE_CONFIDENCE, 0);
}

/**
 * Finds the script of the words that PaddleOCR could not read, by giving a few samples to the
 * Tesseract model of each script. Resolves to null if none of them reads the samples.
 */
export async function detectScript(
  tesseract: TesseractPool,
  { image, spans }: RecognizedPage,
  { likelyLanguages, otherLanguages }: ScriptCandidates,
): Promise<ScriptLanguage | null> {
  const lineHeight = computeMedian(spans.map(span => span.region.height));
  const segments = spans
    .flatMap(span => listSegments(image, span, word => !isLegible(word)))
    .filter(({ isSelected, region }) => isSelected && getRelativeWidth(region) >= MIN_SAMPLE_WIDTH);
  const unreadShare =
    computeSum(segments.map(measureUnreadWidth)) /
    Math.max(computeSum(spans.map(span => getRelativeWidth(span.region))), 1);
  const samples = chooseSamples(segments, lineHeight);
  const scoreLanguage = async (language: ScriptLanguage) => {
    const readings = await Promise.all(
      samples.map(region =>
        recognizeWithTesseract(tesseract, language.tesseractModel, image, region),
      ),
    );
    const scores = readings.map(reading => scoreReading(reading, language.script));
    return { language, score: computeSum(scores) };
  };
  const findBestLanguage = async (languages: ScriptLanguage[], thresholds: Thresholds) => {
    if (unreadShare < thresholds.minUnreadShare) {
      return null;
    }
    const best = findMaxBy(await Promise.all(languages.map(scoreLanguage)), ({ score }) => score);
    const minScore = Math.min(thresholds.minWeightedScore / unreadShare, CERTAIN_SCORE);
    return best && best.score >= minScore ? best.language : null;
  };
  return (
    (await findBestLanguage(likelyLanguages, LIKELY_THRESHOLDS)) ??
    findBestLanguage(otherLanguages, OTHER_THRESHOLDS)
  );
}
