import { padImage, type GrayImage } from '../pages/grayImage';
import { cropRegion } from './cropRegion';
import type { Glyph } from './glyph';
import type { TesseractPool } from './tesseractPool';
import type { TextRegion } from './textRegion';

/** One way to present a region. Tesseract's errors differ between views, so that they can vote. */
export interface StripView {
  heightFactor: number;
  stretch: number;
  padding: number;
  isRawLine: boolean;
}

export const RAW_VIEW: StripView = { heightFactor: 1.12, stretch: 1, padding: 0, isRawLine: true };

const STRIP_HEIGHT = 48;
/** In line heights, from the left edge of a glyph, which Tesseract reports, to its center. */
const GLYPH_CENTER_OFFSET = 0.3;

/** Reads `region` with one of Tesseract's models. Each `x` is in the pixels of `image`. */
export async function recognizeWithTesseract(
  tesseract: TesseractPool,
  model: string,
  image: GrayImage,
  region: TextRegion,
  { heightFactor, stretch, padding, isRawLine } = RAW_VIEW,
): Promise<Glyph[]> {
  const height = region.height * heightFactor;
  const scaleX = (stretch * STRIP_HEIGHT) / height;
  const width = Math.ceil((region.right - region.left) * scaleX);
  const crop = cropRegion(image, { ...region, height }, width, STRIP_HEIGHT);
  // In a raw line, Tesseract reads a blank start as punctuation.
  const margin = isRawLine ? 0 : padding;
  const strip = padImage(crop, { left: margin, right: margin, vertical: padding }, 255);
  const glyphs = await tesseract.recognize({ model, strip, isRawLine });
  const startX = region.left + GLYPH_CENTER_OFFSET * region.height;
  return glyphs.map(glyph => ({ ...glyph, x: startX + (glyph.x - margin) / scaleX }));
}
