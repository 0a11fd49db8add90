import { padImage, type GrayImage } from '../pages/grayImage';
import { cropRegion } from './cropRegion';
import type { Glyph } from './glyph';
import type { TesseractJob, TesseractPool } from './tesseractPool';
import type { TextRegion } from './textRegion';

/** One way to present a region. Tesseract's errors differ between views, so that they can vote. */
export interface StripView {
  heightFactor: number;
  stretch: number;
  padding: number;
  isRawLine: boolean;
}

export const RAW_VIEW: StripView = { heightFactor: 1.12, stretch: 1, padding: 0, isRawLine: true };
export const VOTING_VIEWS: StripView[] = [
  RAW_VIEW,
  { heightFactor: 1.04, stretch: 1, padding: 12, isRawLine: false },
  // Tills print condensed type.
  { heightFactor: 1, stretch: 1.3, padding: 10, isRawLine: true },
];

const STRIP_HEIGHT = 48;

export function recognizeWithTesseract(
  tesseract: TesseractPool,
  worker: Pick<TesseractJob, 'model' | 'workerIndex'>,
  image: GrayImage,
  region: TextRegion,
  { heightFactor, stretch, padding, isRawLine } = RAW_VIEW,
): Promise<Glyph[]> {
  const height = region.height * heightFactor;
  const width = Math.ceil((stretch * (region.right - region.left) * STRIP_HEIGHT) / height);
  const crop = cropRegion(image, { ...region, height }, width, STRIP_HEIGHT);
  const strip = padImage(crop, { left: padding, right: padding, vertical: padding }, 255);
  return tesseract.recognize({ ...worker, strip, isRawLine });
}
