import { computeMedian, computeSum } from '../statistics';
import { detectTextMask } from './detectTextMask';
import { joinGlyphs } from './glyph';
import type { RecognitionModels } from './recognitionModels';
import { recognizeSpans } from './recognizeGlyphs';
import type { RecognizedPage, TextSpan } from './recognizePage';
import { isNarrowRegion, removeShowThrough } from './refineRegions';
import { getCenterY, toTextRegion, type TextRegion } from './textRegion';

/** In the detector's pixels. At its usual scale, it skips some blocks of Hangul and large type. */
const COARSE_LINE_HEIGHT = 20;
/** A region below this share of a line's height is a fragment of that line. */
const MIN_HEIGHT_SHARE = 0.7;
const MIN_COVERED_SHARE = 0.6;

/** Returns the width that `other` covers of the line of `region`. */
function measureOverlap(region: TextRegion, other: TextRegion): number {
  const left = Math.max(region.left, other.left);
  const right = Math.min(region.right, other.right);
  const x = (left + right) / 2;
  const distance = Math.abs(getCenterY(region, x) - getCenterY(other, x));
  return distance < Math.max(region.height, other.height) / 2 ? Math.max(right - left, 0) : 0;
}

function isMissed(region: TextRegion, spans: TextSpan[]): boolean {
  const overlaps = spans
    .filter(span => span.region.height >= MIN_HEIGHT_SHARE * region.height)
    .map(span => measureOverlap(region, span.region));
  return computeSum(overlaps) < MIN_COVERED_SHARE * (region.right - region.left);
}

/** The letter model reads a letter for any speck on the table or on the edge of the paper. */
function removeSpecks(spans: TextSpan[]): TextSpan[] {
  const lines = spans.map(span => span.region).filter(region => !isNarrowRegion(region));
  const textLeft = Math.min(...lines.map(region => region.left));
  return spans.filter(
    ({ region, glyphs }) => region.right > textLeft || /\d/.test(joinGlyphs(glyphs)),
  );
}

/** Adds the missed lines of a page in another script, and removes its specks. */
export async function reviseSpans(
  models: RecognitionModels,
  { image, spans }: RecognizedPage,
): Promise<RecognizedPage> {
  const lineHeight = computeMedian(spans.map(span => span.region.height));
  const scale = Math.min(COARSE_LINE_HEIGHT / lineHeight, 1);
  const regions = (await detectTextMask(models, image, scale)).map(toTextRegion);
  const missedRegions = removeShowThrough(image, regions).filter(
    region =>
      region.height > MIN_HEIGHT_SHARE * lineHeight &&
      !isNarrowRegion(region) &&
      isMissed(region, spans),
  );
  const keptSpans = spans.filter(span =>
    missedRegions.every(
      region => measureOverlap(region, span.region) < (span.region.right - span.region.left) / 2,
    ),
  );
  const missedSpans = await recognizeSpans(models, image, missedRegions);
  return { image, spans: removeSpecks([...keptSpans, ...missedSpans]) };
}
