import sharp from 'sharp';
import { MAX_IMAGE_PIXELS } from '../../../../domain/limits';
import { AppError } from '../../../../domain/protocol/errors';
import { toGrayImage } from './grayImage';
import { MAX_PAGE_EDGE, MAX_PAGE_PIXELS, type PageSource } from './pageSource';

// Each page is decoded once, so the operation cache would only retain memory.
sharp.cache(false);

export async function openImage(bytes: Uint8Array): Promise<PageSource> {
  const pipeline = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { autoOrient, format } = await pipeline.metadata();
  const { width, height } = autoOrient;
  if (format === 'svg') {
    throw new AppError('fileCorrupt', 'format "svg" is not a raster image');
  }
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new AppError('imageTooLarge', `${width}×${height} exceeds ${MAX_IMAGE_PIXELS} pixels`);
  }
  const scale = Math.min(1, Math.sqrt(MAX_PAGE_PIXELS / (width * height)));
  const longEdge = Math.min(Math.round(Math.max(width, height) * scale), MAX_PAGE_EDGE);
  return {
    pageCount: 1,
    decodePage: () =>
      toGrayImage(
        pipeline.flatten({ background: 'white' }).resize(longEdge, longEdge, { fit: 'inside' }),
      ),
    close: () => pipeline.destroy(),
  };
}
