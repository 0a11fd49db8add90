import { findGrayLevels, stretchLevels, type GrayImage } from '../pages/grayImage';
import { computeMedian } from '../statistics';
import { sampleRegion } from './cropRegion';
import { detectTextMask } from './detectTextMask';
import { computeConfidence, joinGlyphs, type Glyph } from './glyph';
import { orientPage, type DetectedPage } from './orientPage';
import type { RecognitionModels } from './recognitionModels';
import { readRegion, toTextSpan, type StripReading } from './recognizeGlyphs';
import {
  addLoneDigits,
  isNarrowRegion,
  joinTouchingRegions,
  removeShowThrough,
} from './refineRegions';
import { splitStackedRows } from './splitStackedRows';
import type { StraightPage } from './straightenPage';
import { getRelativeWidth, spansTwoLines, toTextRegion, type TextRegion } from './textRegion';

export interface TextSpan {
  region: TextRegion;
  reading: StripReading;
  /** Those of PaddleOCR, until the page's language is known. */
  glyphs: Glyph[];
}

/** An upright page with its text. */
export interface RecognizedPage {
  image: GrayImage;
  spans: TextSpan[];
}

/** The detector separates tight lines and finds single digits at this mask thickness. */
const DETECTION_MASK_THICKNESS = 9;
const MAX_DETECTION_PIXELS = 1_600_000;
/** In line heights: about 90 characters. Longer lines are prose, which is slow to read. */
const MAX_LINE_WIDTH = 36;
const POLARITY_SAMPLE_COUNT = 8;

/** Sorts first the regions of about eight characters: cheap to read, and often amounts. */
function sortBySampleValue(regions: TextRegion[]): TextRegion[] {
  const getDeviation = (region: TextRegion) => Math.abs(Math.log(getRelativeWidth(region) / 3.5));
  return regions.toSorted((a, b) => getDeviation(a) - getDeviation(b));
}

/** Inverts a page of light text on a dark ground, such as a screenshot in dark mode. */
function ensureDarkText({ image, regions }: DetectedPage): GrayImage {
  const sample = regions.slice(0, POLARITY_SAMPLE_COUNT);
  const lightRegions = sample.filter(region => {
    const strip = sampleRegion(image, region, 96, 24);
    const [dark = 0, ground = 0, light = 0] = findGrayLevels(strip, [0.03, 0.5, 0.97]);
    return light - ground > 2 * (ground - dark);
  });
  return lightRegions.length > sample.length / 2 ? stretchLevels(image, 255, 0) : image;
}

/** A lone character needs padding to be read reliably. Padding is slow, so it is added on doubt. */
async function recognizeRegion(
  models: RecognitionModels,
  image: GrayImage,
  region: TextRegion,
): Promise<TextSpan> {
  const reading = await readRegion(models, image, region);
  const isDoubtful =
    joinGlyphs(reading.paddleGlyphs) === '7' || computeConfidence(reading.paddleGlyphs) < 0.9;
  const { paddleGlyphs } =
    isNarrowRegion(region) && isDoubtful
      ? await readRegion(models, image, region, { minWidth: 160 })
      : reading;
  return toTextSpan(region, { ...reading, paddleGlyphs });
}

/** Detects at a scale that suits the text, and again at a larger one if tight lines merged. */
async function detectLines(models: RecognitionModels, { image, maskThickness }: StraightPage) {
  const maxScale = Math.sqrt(MAX_DETECTION_PIXELS / image.pixels.length);
  const scale = Math.min(DETECTION_MASK_THICKNESS / maskThickness, maxScale);
  const components = await detectTextMask(models, image, scale);
  return maxScale > 1.25 * scale && components.some(spansTwoLines)
    ? detectTextMask(models, image, Math.min(1.6 * scale, maxScale))
    : components;
}

/** Detects and reads the text of `page`, turning the page over if it reads better that way. */
export async function recognizePage(
  models: RecognitionModels,
  straightPage: StraightPage,
): Promise<RecognizedPage> {
  const { image, wasSideways } = straightPage;
  const components = await detectLines(models, straightPage);
  const regions = sortBySampleValue(
    joinTouchingRegions(removeShowThrough(image, components.map(toTextRegion))).filter(
      region => getRelativeWidth(region) < MAX_LINE_WIDTH,
    ),
  );
  const darkTextPage = { image: ensureDarkText({ image, regions }), regions };
  const { page, sampleSpans } = await orientPage(models, darkTextPage, wasSideways);
  const spans = await Promise.all(
    addLoneDigits(page.image, page.regions).map(
      region =>
        sampleSpans.find(span => span.region === region) ??
        recognizeRegion(models, page.image, region),
    ),
  );
  const lineHeight = computeMedian(spans.map(span => span.region.height));
  const splitSpans = await Promise.all(
    spans.map(span => splitStackedRows(models, page.image, span, lineHeight)),
  );
  return { image: page.image, spans: splitSpans.flat() };
}
