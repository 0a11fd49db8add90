import { findGrayLevels, samplePixel, stretchLevels, type GrayImage } from '../pages/grayImage';
import { getCenterY, type TextRegion } from './textRegion';

/** Stops the contrast stretch from amplifying the noise of an empty crop. */
const MIN_CONTRAST = 24;

/** Resamples `region` along its center line into a straight strip of `width` × `height`. */
export function sampleRegion(
  image: GrayImage,
  region: TextRegion,
  width: number,
  height: number,
): GrayImage {
  const stepX = (region.right - region.left) / width;
  const stepY = region.height / height;
  // Two diagonal samples a pixel keep thin strokes when the strip is smaller than the region.
  const offsetX = stepX > 1 ? stepX / 4 : 0;
  const offsetY = stepY > 1 ? stepY / 4 : 0;
  const pixels = new Uint8Array(width * height);
  for (let column = 0; column < width; column++) {
    const x = region.left + (column + 0.5) * stepX - 0.5;
    const top = getCenterY(region, x) - region.height / 2 - 0.5;
    for (let row = 0; row < height; row++) {
      const y = top + (row + 0.5) * stepY;
      const first = samplePixel(image, x - offsetX, y - offsetY);
      const second = offsetX + offsetY > 0 ? samplePixel(image, x + offsetX, y + offsetY) : first;
      pixels[row * width + column] = (first + second) / 2;
    }
  }
  return { pixels, width, height };
}

/** Applies `select` to each window of `radius` elements on both sides. */
function filterWindows(
  levels: number[],
  radius: number,
  select: (a: number, b: number) => number,
): number[] {
  return levels.map((level, index) => {
    let selected = level;
    for (
      let other = Math.max(index - radius, 0);
      other <= index + radius && other < levels.length;
      other++
    ) {
      selected = select(selected, levels[other]!);
    }
    return selected;
  });
}

/** Divides each column by the brightness of its paper, which removes shadows across the strip. */
export function removeShading(strip: GrayImage): GrayImage {
  const { pixels, width, height } = strip;
  const columnMaxima = new Array<number>(width).fill(1);
  for (let rowStart = 0; rowStart < pixels.length; rowStart += width) {
    for (let column = 0; column < width; column++) {
      columnMaxima[column] = Math.max(columnMaxima[column]!, pixels[rowStart + column]!);
    }
  }
  const radius = Math.ceil(height / 6);
  const paperLevels = filterWindows(
    filterWindows(columnMaxima, radius, Math.max),
    radius,
    Math.min,
  );
  const flatPixels = new Uint8Array(pixels.length);
  for (let rowStart = 0; rowStart < pixels.length; rowStart += width) {
    for (let column = 0; column < width; column++) {
      flatPixels[rowStart + column] = (255 * pixels[rowStart + column]!) / paperLevels[column]!;
    }
  }
  return { ...strip, pixels: flatPixels };
}

/** Returns `region` as a straight, evenly lit strip with full contrast. */
export function cropRegion(
  image: GrayImage,
  region: TextRegion,
  width: number,
  height: number,
): GrayImage {
  const strip = removeShading(sampleRegion(image, region, width, height));
  const [darkLevel = 0, lightLevel = 255] = findGrayLevels(strip, [0.01, 0.85]);
  return stretchLevels(strip, Math.min(darkLevel, lightLevel - MIN_CONTRAST), lightLevel);
}
