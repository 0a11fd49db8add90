import type { GrayImage } from '../pages/grayImage';
import { clampValue, computeMedian } from '../statistics';
import { cropRegion } from './cropRegion';
import { findInkRuns } from './findInkRuns';
import { runModel, type PaddleModels } from './paddleModels';
import type { TextRegion } from './textRegion';

export interface Glyph {
  character: string;
  /** From 0 to 1. */
  confidence: number;
  /** The horizontal center, in page pixels. */
  x: number;
}

const INPUT_HEIGHT = 48;
const MAX_INPUT_WIDTH = 1600;
/** The recognizer emits one class distribution for this many input columns. */
const FRAME_WIDTH = 8;

export function joinGlyphs(glyphs: Glyph[]): string {
  return glyphs.map(glyph => glyph.character).join('');
}

/** Greedy CTC decoding. Each `x` is in strip pixels. */
function decodeFrames(
  probabilities: Float32Array,
  { alphabet, widthVariants }: PaddleModels,
): Glyph[] {
  const glyphs: Glyph[] = [];
  let previousClass = 0;
  for (let offset = 0; offset < probabilities.length; offset += alphabet.length) {
    for (const [variantClass, plainClass] of widthVariants) {
      probabilities[offset + plainClass]! += probabilities[offset + variantClass]!;
      probabilities[offset + variantClass] = 0;
    }
    let bestClass = 0;
    let confidence = probabilities[offset]!;
    for (let classIndex = 1; classIndex < alphabet.length && confidence < 0.5; classIndex++) {
      if (probabilities[offset + classIndex]! > confidence) {
        bestClass = classIndex;
        confidence = probabilities[offset + classIndex]!;
      }
    }
    const lastGlyph = glyphs.at(-1);
    if (bestClass !== 0 && bestClass === previousClass && lastGlyph) {
      lastGlyph.confidence = Math.max(lastGlyph.confidence, confidence);
      lastGlyph.x += FRAME_WIDTH / 2;
    } else if (bestClass !== 0) {
      const x = (offset / alphabet.length + 0.5) * FRAME_WIDTH;
      glyphs.push({ character: alphabet[bestClass]!, confidence, x });
    }
    previousClass = bestClass;
  }
  return glyphs;
}

/** The recognizer, trained mostly on Chinese, drops spaces. Wide gaps in the ink restore them. */
function restoreSpaces(glyphs: Glyph[], strip: GrayImage): Glyph[] {
  const advances = glyphs.slice(1).map((glyph, index) => glyph.x - glyphs[index]!.x);
  const pitch = clampValue(computeMedian(advances), 0.3 * strip.height, 0.7 * strip.height);
  const inkRuns = findInkRuns(strip, 0.75 * pitch);
  const gaps = inkRuns.slice(1).map(({ start }, index) => {
    const width = start - inkRuns[index]!.end;
    return { x: start - width / 2, width };
  });
  return glyphs.flatMap((glyph, index) => {
    const previous = glyphs[index - 1];
    if (!previous || previous.character === ' ' || glyph.character === ' ') {
      return [glyph];
    }
    const isNarrow = /[.,:;'!|il1I]/.test(previous.character + glyph.character);
    const hasGap = gaps.some(
      ({ x, width }) => x > previous.x && x < glyph.x && (!isNarrow || width > 1.1 * pitch),
    );
    return hasGap
      ? [{ character: ' ', confidence: 1, x: (previous.x + glyph.x) / 2 }, glyph]
      : [glyph];
  });
}

/** Reads `region` with PaddleOCR. `stretch` scales the strip's width. */
export async function recognizeGlyphs(
  models: PaddleModels,
  image: GrayImage,
  region: TextRegion,
  stretch = 1,
): Promise<Glyph[]> {
  const regionWidth = region.right - region.left;
  const frameCount = Math.round(
    (stretch * regionWidth * INPUT_HEIGHT) / region.height / FRAME_WIDTH,
  );
  const width = clampValue(frameCount * FRAME_WIDTH, 2 * FRAME_WIDTH, MAX_INPUT_WIDTH);
  const strip = cropRegion(image, region, width, INPUT_HEIGHT);
  const glyphs = decodeFrames(await runModel(models.recognizer, strip), models);
  return restoreSpaces(glyphs, strip).map(glyph => ({
    ...glyph,
    x: region.left + (glyph.x * regionWidth) / width,
  }));
}
