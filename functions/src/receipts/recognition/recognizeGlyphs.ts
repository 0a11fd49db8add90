import { padImage, type GrayImage } from '../pages/grayImage';
import { clampValue } from '../statistics';
import { cropRegion } from './cropRegion';
import type { Glyph } from './glyph';
import type { PaddleModels } from './paddleModels';
import { insertSpaces, type DecodedGlyph } from './insertSpaces';
import type { TextSpan } from './recognizePage';
import { getRelativeWidth, type TextRegion } from './textRegion';

export interface StripOptions {
  /** Scales the strip's width. */
  stretch?: number;
  /** Pads the strip to this width with gray, as the model's training samples were padded. */
  minWidth?: number;
}

const INPUT_HEIGHT = 48;
const MAX_INPUT_WIDTH = 1600;
/** The recognizer emits one class distribution for this many input columns. */
const FRAME_WIDTH = 8;
const PADDING_LEVEL = 128;

/** Greedy CTC decoding. Each `x` is in strip pixels. */
function decodeFrames(probabilities: Float32Array, models: PaddleModels): DecodedGlyph[] {
  const { alphabet, widthVariants } = models;
  const spaceClass = alphabet.length - 1;
  const glyphs: DecodedGlyph[] = [];
  let previousClass = 0;
  let spaceProbability = 0;
  for (let offset = 0; offset < probabilities.length; offset += alphabet.length) {
    const frame = probabilities.subarray(offset, offset + alphabet.length);
    for (const [variantClass, plainClass] of widthVariants) {
      frame[plainClass]! += frame[variantClass]!;
      frame[variantClass] = 0;
    }
    let bestClass = 0;
    for (let classIndex = 1; classIndex < frame.length && frame[bestClass]! < 0.5; classIndex++) {
      bestClass = frame[classIndex]! > frame[bestClass]! ? classIndex : bestClass;
    }
    const confidence = frame[bestClass]!;
    const isCharacter = bestClass !== 0 && bestClass !== spaceClass;
    const lastGlyph = glyphs.at(-1);
    if (isCharacter && bestClass === previousClass && lastGlyph) {
      lastGlyph.confidence = Math.max(lastGlyph.confidence, confidence);
      lastGlyph.x += FRAME_WIDTH / 2;
    } else if (isCharacter) {
      const x = (offset / alphabet.length + 0.5) * FRAME_WIDTH;
      glyphs.push({ character: alphabet[bestClass]!, confidence, x, spaceProbability });
    }
    spaceProbability = isCharacter ? 0 : Math.max(spaceProbability, frame[spaceClass]!);
    previousClass = bestClass;
  }
  return glyphs;
}

/** Reads `region` with PaddleOCR. */
export async function recognizeGlyphs(
  models: PaddleModels,
  image: GrayImage,
  region: TextRegion,
  { stretch = 1, minWidth = 0 }: StripOptions = {},
): Promise<Glyph[]> {
  const frameCount = Math.round((stretch * getRelativeWidth(region) * INPUT_HEIGHT) / FRAME_WIDTH);
  const width = clampValue(frameCount * FRAME_WIDTH, 2 * FRAME_WIDTH, MAX_INPUT_WIDTH);
  const strip = cropRegion(image, region, width, INPUT_HEIGHT);
  const input = padImage(
    strip,
    { left: 0, right: Math.max(minWidth - width, 0), vertical: 0 },
    PADDING_LEVEL,
  );
  const glyphs = decodeFrames(await models.runRecognizer(input), models);
  return insertSpaces(glyphs, strip).map(glyph => ({
    ...glyph,
    x: region.left + (Math.min(glyph.x, width) * (region.right - region.left)) / width,
  }));
}

export function recognizeSpans(
  models: PaddleModels,
  image: GrayImage,
  regions: TextRegion[],
): Promise<TextSpan[]> {
  return Promise.all(
    regions.map(async region => ({ region, glyphs: await recognizeGlyphs(models, image, region) })),
  );
}
