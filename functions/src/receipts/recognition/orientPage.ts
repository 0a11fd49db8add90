import type { GrayImage } from '../pages/grayImage';
import { computeMean, computeSum } from '../statistics';
import { joinGlyphs, omitSpaces } from './glyph';
import type { RecognitionModels } from './recognitionModels';
import { recognizeSpans } from './recognizeGlyphs';
import type { TextSpan } from './recognizePage';
import { flipRegion, type TextRegion } from './textRegion';

export interface DetectedPage {
  image: GrayImage;
  regions: TextRegion[];
}

/** A page with the readings of its first regions. */
interface SampledPage {
  page: DetectedPage;
  sampleSpans: TextSpan[];
}

const SAMPLE_STEP = 8;
const MAX_SAMPLE_COUNT = 24;
/** A mean confidence that upside-down words do not reach. */
const UPRIGHT_CONFIDENCE = 0.95;
const AMOUNT_PATTERN = /(?<!\d)(?:0|[1-9]\d*) ?[.,] ?\d{2,3}(?!\d)/;
/** As much as this many certain characters. */
const AMOUNT_SCORE = 4;
/** A ratio of legibility that more samples would not reverse. */
const DECISIVE_RATIO = 1.3;
/** A region in a script that PaddleOCR lacks scores up to this much, either way up. */
const NOISE_SCORE = 1.2;

async function extendSample(
  models: RecognitionModels,
  { page, sampleSpans }: SampledPage,
  sampleCount: number,
): Promise<SampledPage> {
  const regions = page.regions.slice(sampleSpans.length, sampleCount);
  const newSpans = await recognizeSpans(models, page.image, regions);
  return { page, sampleSpans: [...sampleSpans, ...newSpans] };
}

function flipPage({ image, regions }: DetectedPage): DetectedPage {
  return {
    image: { ...image, pixels: image.pixels.toReversed() },
    regions: regions.map(region => flipRegion(region, image.width, image.height)),
  };
}

/** Upside-down digits are read with confidence too, but seldom in the spelling of an amount. */
function hasAmount({ glyphs }: TextSpan): boolean {
  return AMOUNT_PATTERN.test(joinGlyphs(glyphs));
}

function listConfidences(spans: TextSpan[]): number[] {
  return spans.flatMap(span => omitSpaces(span.glyphs)).map(glyph => glyph.confidence);
}

function isClearlyUpright({ sampleSpans }: SampledPage): boolean {
  return (
    sampleSpans.some(span => hasAmount(span) || /\p{L}{3}/u.test(joinGlyphs(span.glyphs))) &&
    computeMean(listConfidences(sampleSpans)) >= UPRIGHT_CONFIDENCE
  );
}

function scoreLegibility({ sampleSpans }: SampledPage): number {
  return (
    AMOUNT_SCORE * sampleSpans.filter(hasAmount).length +
    computeSum(listConfidences(sampleSpans).map(confidence => confidence ** 4))
  );
}

/** Reads samples of `page` both ways up until one way is clearly more legible, and returns it. */
export async function orientPage(
  models: RecognitionModels,
  page: DetectedPage,
  wasSideways: boolean,
): Promise<SampledPage> {
  let original = await extendSample(models, { page, sampleSpans: [] }, SAMPLE_STEP);
  if (isClearlyUpright(original)) {
    return original;
  }
  let flipped: SampledPage = { page: flipPage(page), sampleSpans: [] };
  for (let sampleCount = SAMPLE_STEP; sampleCount <= MAX_SAMPLE_COUNT; sampleCount += SAMPLE_STEP) {
    original = await extendSample(models, original, sampleCount);
    flipped = await extendSample(models, flipped, sampleCount);
    const scores = [original, flipped].map(scoreLegibility);
    if (Math.max(...scores) > DECISIVE_RATIO * Math.min(...scores) + NOISE_SCORE * sampleCount) {
      break;
    }
  }
  // People seldom photograph a receipt upside down, but sideways in either direction.
  const minRatio = wasSideways ? 1 : DECISIVE_RATIO;
  return scoreLegibility(flipped) > minRatio * scoreLegibility(original) ? flipped : original;
}
