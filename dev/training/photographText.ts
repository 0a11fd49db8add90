import { samplePixel, type GrayImage } from '../../functions/src/receipts/pages/grayImage';
import { cropStrip } from '../../functions/src/receipts/recognition/recognizeGlyphs';
import { clampValue } from '../../functions/src/receipts/statistics';
import type { PrintedText } from './printText';
import { drawBoolean, drawInteger, drawNumber, drawSmoothNoise } from './random';

/** Photo pixels for each dot of the printer. */
const SCALE = 1.5;

/** Distorts the letters, as another font would draw them, and spreads, fades or drops their ink. */
function transferToPaper(dots: GrayImage): GrayImage {
  const [width, height] = [Math.floor(dots.width * SCALE), Math.floor(dots.height * SCALE)];
  const distortion = drawNumber(0, 1.1);
  const columnShifts = drawSmoothNoise(width, 10);
  const rowShifts = drawSmoothNoise(height, 10);
  const waves = drawSmoothNoise(width, 50);
  const slant = drawNumber(-1, 1) * (drawBoolean(0.15) ? 0.2 : 0.04);
  const inkThreshold = drawNumber(0.18, 0.58);
  const stripes = drawSmoothNoise(width, drawBoolean(0.5) ? 2 : 30);
  const fading = drawBoolean(0.25) ? drawNumber(0.3, 1) : 0;
  const graininess = drawBoolean(0.25) ? drawNumber(0.3, 1) : 0.15;
  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const x = (column + slant * (row - height / 2)) / SCALE + distortion * columnShifts[column]!;
      const y = row / SCALE + distortion * (rowShifts[row]! + waves[column]!);
      const coverage = 1 - samplePixel(dots, x, y) / 255;
      const grain = coverage > 0 ? 1 - graininess * Math.random() * Math.random() : 0;
      const ink = clampValue(0.5 + 3 * (coverage * grain - inkThreshold), 0, 1);
      pixels[row * width + column] = 220 - 180 * ink * (1 - fading * Math.max(stripes[column]!, 0));
    }
  }
  return { pixels, width, height };
}

/** Blurs `image` in place. On images this small, a call to sharp takes ten times as long. */
function blurImage({ pixels, width }: GrayImage, passCount: number): void {
  for (let pass = 0; pass < 2 * passCount; pass++) {
    const step = pass % 2 === 0 ? 1 : width;
    const source = pixels.slice();
    for (let index = step; index < pixels.length - step; index++) {
      pixels[index] = (source[index - step]! + 2 * source[index]! + source[index + step]! + 2) / 4;
    }
  }
}

/** Adds sensor noise and the shading of creases to `image`, in place. */
function addNoise({ pixels, width, height }: GrayImage): void {
  const noiseLevel = 25 * Math.random() ** 2;
  const shading = drawSmoothNoise(width + 2 * height, drawNumber(4, 40));
  const shadingDepth = 0.15 * Math.random() ** 2;
  const slope = drawNumber(-1, 1);
  for (let index = 0; index < pixels.length; index++) {
    const position = Math.floor((index % width) + height + (slope * index) / width);
    const level = pixels[index]! * (1 + shadingDepth * shading[position]!);
    pixels[index] = clampValue(level + noiseLevel * (Math.random() - 0.5), 0, 255);
  }
}

/** Totals are printed at double width or double height. */
function drawWidthScale(): number {
  if (drawBoolean(0.07)) {
    return drawNumber(1.6, 2.2);
  }
  return 2 ** (drawBoolean(0.15) ? drawNumber(-0.9, 0.9) : drawNumber(-0.3, 0.25));
}

/** Returns the strip that the reader would crop from a random photo of the text. */
export function photographText(
  { image, left, right, top, bottom }: PrintedText,
  stretch: number,
): GrayImage {
  const photo = transferToPaper(image);
  blurImage(photo, drawBoolean(0.25) ? drawInteger(2, 6) : drawInteger(0, 2));
  addNoise(photo);
  const drawMargin = (min: number, max: number) =>
    ((bottom - top) * (drawNumber(min, max) + drawNumber(min, max))) / 2;
  const [cropTop, cropBottom] = [top - drawMargin(-0.1, 0.34), bottom + drawMargin(-0.1, 0.34)];
  const [cropLeft, cropRight] = [left - drawMargin(-0.1, 0.4), right + drawMargin(-0.1, 0.4)];
  const region = {
    left: SCALE * cropLeft,
    right: SCALE * cropRight,
    height: SCALE * (cropBottom - cropTop),
    centerLine: [cropLeft, cropRight].map(x => ({
      x: SCALE * x,
      y: SCALE * ((cropTop + cropBottom) / 2 + drawMargin(-0.07, 0.07)),
    })),
  };
  return cropStrip(photo, region, stretch * drawWidthScale());
}
