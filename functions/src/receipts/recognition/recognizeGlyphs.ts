import { padImage, type GrayImage } from '../pages/grayImage';
import { clampValue } from '../statistics';
import { cropRegion } from './cropRegion';
import type { Glyph } from './glyph';
import type { RecognitionModels } from './recognitionModels';
import { insertSpaces, type DecodedGlyph } from './insertSpaces';
import type { TextSpan } from './recognizePage';
import { collapseFrames, UNKNOWN_CHARACTER, type Slot } from './slots';
import type { RecognizerOutput } from './stripRecognizer';
import { getRelativeWidth, type TextRegion } from './textRegion';

/** What the two models read in one view of a region. */
export interface StripReading {
  paddleGlyphs: Glyph[];
  letterSlots: Slot[];
}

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
const MIN_LETTER_PROBABILITY = 0.0005;

/** Greedy CTC decoding. Each `x` is in strip pixels. */
function decodePaddleFrames(
  probabilities: Float32Array,
  models: RecognitionModels,
): DecodedGlyph[] {
  const { paddleAlphabet: alphabet, widthVariants } = models;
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

/** Returns one slot for each frame. Each `x` is in strip pixels. */
function listLetterFrames(
  { letterClasses, letterProbabilities }: RecognizerOutput,
  frameCount: number,
  alphabet: string[],
): Slot[] {
  const candidateCount = letterClasses.length / frameCount;
  return Array.from({ length: frameCount }, (_, frameIndex) => {
    const probabilities = new Map<string, number>();
    let remainder = 1;
    for (let rank = 0; rank < candidateCount && remainder > MIN_LETTER_PROBABILITY; rank++) {
      const index = frameIndex * candidateCount + rank;
      probabilities.set(alphabet[letterClasses[index]!]!, letterProbabilities[index]!);
      remainder -= letterProbabilities[index]!;
    }
    probabilities.delete('');
    if (remainder > MIN_LETTER_PROBABILITY) {
      probabilities.set(UNKNOWN_CHARACTER, remainder);
    }
    return { x: (frameIndex + 0.5) * FRAME_WIDTH, probabilities };
  });
}

/** Returns `region` as the recognizer's input. `stretch` scales its width. */
export function cropStrip(image: GrayImage, region: TextRegion, stretch: number): GrayImage {
  const frameCount = Math.round((stretch * getRelativeWidth(region) * INPUT_HEIGHT) / FRAME_WIDTH);
  const width = clampValue(frameCount * FRAME_WIDTH, 2 * FRAME_WIDTH, MAX_INPUT_WIDTH);
  return cropRegion(image, region, width, INPUT_HEIGHT);
}

export async function readRegion(
  models: RecognitionModels,
  image: GrayImage,
  region: TextRegion,
  { stretch = 1, minWidth = 0 }: StripOptions = {},
): Promise<StripReading> {
  const strip = cropStrip(image, region, stretch);
  const { width } = strip;
  const input = padImage(
    strip,
    { left: 0, right: Math.max(minWidth - width, 0), vertical: 0 },
    PADDING_LEVEL,
  );
  const output = await models.recognizeStrip(input);
  const glyphs = insertSpaces(decodePaddleFrames(output.paddleProbabilities, models), strip);
  const frames = listLetterFrames(output, input.width / FRAME_WIDTH, models.letterAlphabet);
  const slots = collapseFrames(frames.filter(frame => frame.x < width));
  const toPageX = (x: number) =>
    region.left + (Math.min(x, width) * (region.right - region.left)) / width;
  return {
    paddleGlyphs: glyphs.map(glyph => ({ ...glyph, x: toPageX(glyph.x) })),
    letterSlots: slots.map(slot => ({ ...slot, x: toPageX(slot.x) })),
  };
}

export function toTextSpan(region: TextRegion, reading: StripReading): TextSpan {
  return { region, reading, glyphs: reading.paddleGlyphs };
}

export function recognizeSpans(
  models: RecognitionModels,
  image: GrayImage,
  regions: TextRegion[],
): Promise<TextSpan[]> {
  return Promise.all(
    regions.map(async region => toTextSpan(region, await readRegion(models, image, region))),
  );
}
