import type { GrayImage } from '../pages/grayImage';
import { computeMean, computeSum } from '../statistics';
import { detectTextMask } from './detectTextMask';
import { computeConfidence, joinGlyphs, omitSpaces, type Glyph } from './glyph';
import type { PaddleModels } from './paddleModels';
import { recognizeGlyphs } from './recognizeGlyphs';
import { addLoneDigits, isNarrowRegion, joinTouchingRegions } from './refineRegions';
import type { StraightPage } from './straightenPage';
import { flipRegion, getRelativeWidth, toTextRegion, type TextRegion } from './textRegion';

export interface TextSpan {
  region: TextRegion;
  glyphs: Glyph[];
}

/** An upright page with its text. */
export interface RecognizedPage {
  image: GrayImage;
  spans: TextSpan[];
}

interface DetectedPage {
  image: GrayImage;
  regions: TextRegion[];
}

/** The detector separates tight lines and finds single digits at this mask thickness. */
const DETECTION_MASK_THICKNESS = 9;
const MAX_DETECTION_PIXELS = 1_600_000;
const ORIENTATION_SAMPLE_COUNT = 8;
/** A mean confidence that upside-down text does not reach. */
const UPRIGHT_CONFIDENCE = 0.95;

async function recognizeSample(models: PaddleModels, { image, regions }: DetectedPage) {
  const spans: TextSpan[] = [];
  for (const region of regions.slice(0, ORIENTATION_SAMPLE_COUNT)) {
    spans.push({ region, glyphs: await recognizeGlyphs(models, image, region) });
  }
  return spans;
}

function flipPage({ image, regions }: DetectedPage): DetectedPage {
  return {
    image: { ...image, pixels: image.pixels.toReversed() },
    regions: regions.map(region => flipRegion(region, image.width, image.height)),
  };
}

function listConfidences(spans: TextSpan[]): number[] {
  return spans.flatMap(span => omitSpaces(span.glyphs)).map(glyph => glyph.confidence);
}

function scoreLegibility(spans: TextSpan[]): number {
  return computeSum(listConfidences(spans).map(confidence => confidence ** 4));
}

/** Sorts first the regions of about eight characters: cheap to read, and often amounts. */
function sortBySampleValue(regions: TextRegion[]): TextRegion[] {
  const getDeviation = (region: TextRegion) => Math.abs(Math.log(getRelativeWidth(region) / 3.5));
  return regions.toSorted((a, b) => getDeviation(a) - getDeviation(b));
}

async function orientPage(models: PaddleModels, page: DetectedPage) {
  const sampleSpans = await recognizeSample(models, page);
  if (computeMean(listConfidences(sampleSpans)) >= UPRIGHT_CONFIDENCE) {
    return { page, sampleSpans };
  }
  const flippedPage = flipPage(page);
  const flippedSpans = await recognizeSample(models, flippedPage);
  return scoreLegibility(flippedSpans) > scoreLegibility(sampleSpans)
    ? { page: flippedPage, sampleSpans: flippedSpans }
    : { page, sampleSpans };
}

/** A lone character needs padding to be read reliably. Padding is slow, so it is added on doubt. */
async function recognizeRegion(
  models: PaddleModels,
  image: GrayImage,
  region: TextRegion,
): Promise<TextSpan> {
  const glyphs = await recognizeGlyphs(models, image, region);
  const isDoubtful = joinGlyphs(glyphs) === '7' || computeConfidence(glyphs) < 0.9;
  return isNarrowRegion(region) && isDoubtful
    ? { region, glyphs: await recognizeGlyphs(models, image, region, { minWidth: 160 }) }
    : { region, glyphs };
}

/** Detects and reads the text of `page`, turning the page over if it reads better that way. */
export async function recognizePage(
  models: PaddleModels,
  { image, maskThickness }: StraightPage,
): Promise<RecognizedPage> {
  const scale = Math.min(
    DETECTION_MASK_THICKNESS / maskThickness,
    Math.sqrt(MAX_DETECTION_PIXELS / image.pixels.length),
  );
  const components = await detectTextMask(models, image, scale);
  const regions = sortBySampleValue(joinTouchingRegions(components.map(toTextRegion)));
  const { page, sampleSpans } = await orientPage(models, { image, regions });
  const spans: TextSpan[] = [];
  for (const region of addLoneDigits(page.image, page.regions)) {
    const sampleSpan = sampleSpans.find(span => span.region === region);
    spans.push(sampleSpan ?? (await recognizeRegion(models, page.image, region)));
  }
  return { image: page.image, spans };
}
