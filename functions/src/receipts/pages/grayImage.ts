import sharp, { type Sharp } from 'sharp';

/** One byte a pixel, in row-major order. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export function toSharp({ pixels, width, height }: GrayImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export async function toGrayImage(pipeline: Sharp): Promise<GrayImage> {
  const { data, info } = await pipeline.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function resizeImage(image: GrayImage, width: number, height: number): Promise<GrayImage> {
  return toGrayImage(toSharp(image).resize(width, height, { fit: 'fill' }));
}

/** Surrounds `image` with margins of the gray `level`. */
export function padImage(
  image: GrayImage,
  { left, right, vertical }: { left: number; right: number; vertical: number },
  level: number,
): GrayImage {
  const width = left + image.width + right;
  const height = image.height + 2 * vertical;
  const pixels = new Uint8Array(width * height).fill(level);
  for (let row = 0; row < image.height; row++) {
    const rowPixels = image.pixels.subarray(row * image.width, (row + 1) * image.width);
    pixels.set(rowPixels, (row + vertical) * width + left);
  }
  return { pixels, width, height };
}

/** Returns the bilinear interpolation at (`x`, `y`). Outside the image the border repeats. */
export function samplePixel({ pixels, width, height }: GrayImage, x: number, y: number): number {
  const clampedX = Math.min(Math.max(x, 0), width - 1.001);
  const clampedY = Math.min(Math.max(y, 0), height - 1.001);
  const column = Math.floor(clampedX);
  const row = Math.floor(clampedY);
  const weightX = clampedX - column;
  const index = row * width + column;
  const top = pixels[index]! * (1 - weightX) + pixels[index + 1]! * weightX;
  const bottom = pixels[index + width]! * (1 - weightX) + pixels[index + width + 1]! * weightX;
  return top + (bottom - top) * (clampedY - row);
}

/** Returns the gray level at each of `fractions` (0 to 1) of the image's histogram. */
export function findGrayLevels({ pixels }: GrayImage, fractions: number[]): number[] {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < pixels.length; index++) {
    histogram[pixels[index]!]!++;
  }
  return fractions.map(fraction => {
    let pixelCount = 0;
    return histogram.findIndex(count => (pixelCount += count) >= pixels.length * fraction);
  });
}

/** Maps `blackLevel` to 0 and `whiteLevel` to 255. A `blackLevel` above `whiteLevel` inverts. */
export function stretchLevels(image: GrayImage, blackLevel: number, whiteLevel: number): GrayImage {
  const gain = 255 / (whiteLevel - blackLevel || 1);
  const levels = Uint8ClampedArray.from({ length: 256 }, (_, level) => (level - blackLevel) * gain);
  const pixels = new Uint8Array(image.pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = levels[image.pixels[index]!]!;
  }
  return { ...image, pixels };
}
