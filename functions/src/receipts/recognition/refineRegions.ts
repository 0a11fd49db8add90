import { findGrayLevels, stretchLevels, type GrayImage } from '../pages/grayImage';
import { computeQuantile, findMaxBy } from '../statistics';
import { removeShading, sampleRegion } from './cropRegion';
import { findInkRuns, INK_LEVEL, type ColumnRun } from './findInkRuns';
import { getCenterY, getRelativeWidth, type TextRegion } from './textRegion';

/** In line heights. */
const SEARCH_DISTANCE = 6;
const SEARCH_STRIP_HEIGHT = 24;
/** A share of the page's usual contrast. Faded print keeps more. */
const MAX_SHOW_THROUGH_CONTRAST = 0.25;

export function isNarrowRegion({ left, right, height }: TextRegion): boolean {
  return right - left < 1.3 * height;
}

function areOnOneLine(first: TextRegion, second: TextRegion, tolerance: number): boolean {
  const x = (first.right + second.left) / 2;
  const height = Math.max(first.height, second.height);
  return Math.abs(getCenterY(first, x) - getCenterY(second, x)) < tolerance * height;
}

/** Returns the contrast of `region` relative to its paper, which a shadow does not change. */
function measureContrast(image: GrayImage, region: TextRegion): number {
  const strip = sampleRegion(image, region, Math.ceil(16 * getRelativeWidth(region)), 12);
  const [darkLevel = 0, lightLevel = 255] = findGrayLevels(strip, [0.03, 0.9]);
  return 1 - darkLevel / Math.max(lightLevel, 1);
}

/** Removes the print on the back of the paper that shows through it. */
export function removeShowThrough(image: GrayImage, regions: TextRegion[]): TextRegion[] {
  const contrasts = regions.map(region => measureContrast(image, region));
  const minContrast = MAX_SHOW_THROUGH_CONTRAST * computeQuantile(contrasts, 0.6);
  return regions.filter((_, index) => contrasts[index]! >= minContrast);
}

/** Joins regions whose margins overlap, which would both read the character between them. */
export function joinTouchingRegions(regions: TextRegion[]): TextRegion[] {
  const joined: TextRegion[] = [];
  for (const region of regions.toSorted((a, b) => a.left - b.left)) {
    const previous = joined.find(
      other =>
        other.right > region.left &&
        other.centerLine.at(-1)!.x < region.centerLine[0]!.x &&
        Math.abs(Math.log(other.height / region.height)) < 0.45 &&
        areOnOneLine(other, region, 0.25),
    );
    if (!previous) {
      joined.push({ ...region });
      continue;
    }
    const wideRegions = [previous, region].filter(part => !isNarrowRegion(part));
    const guides = wideRegions.length > 0 ? wideRegions : [previous];
    previous.centerLine = guides.flatMap(part => part.centerLine);
    previous.height = Math.max(previous.height, region.height);
    previous.right = Math.max(previous.right, region.right);
  }
  return joined;
}

/** Returns the first and last row with ink in the columns of `run`, as shares of the height. */
function measureInkRows({ pixels, width, height }: GrayImage, run: ColumnRun) {
  const hasInk = Array.from({ length: height }, (_, row) =>
    pixels
      .subarray(row * width + run.start, row * width + run.end)
      .some(level => level < INK_LEVEL),
  );
  return { top: hasInk.indexOf(true) / height, bottom: (hasInk.lastIndexOf(true) + 1) / height };
}

function measurePaperLevel(image: GrayImage, region: TextRegion): number {
  return findGrayLevels(sampleRegion(image, region, 8, 8), [0.7])[0]!;
}

/** Looks for ink in the shape of one or two digits on the line of `region`, from `minX` to it. */
function findDigitBefore(image: GrayImage, region: TextRegion, minX: number): TextRegion | null {
  const { height } = region;
  const searchRegion = {
    ...region,
    left: minX,
    right: region.left + 1.3 * height,
    height: 1.15 * height,
  };
  const scale = searchRegion.height / SEARCH_STRIP_HEIGHT;
  const width = Math.round((searchRegion.right - minX) / scale);
  // The strip includes the start of the region, whose ink sets the contrast.
  const flatStrip = removeShading(sampleRegion(image, searchRegion, width, SEARCH_STRIP_HEIGHT));
  const [darkLevel = 0, lightLevel = 255] = findGrayLevels(flatStrip, [0.005, 0.7]);
  const strip = stretchLevels(flatStrip, darkLevel, lightLevel);
  for (const run of findInkRuns(strip, 0.3 * SEARCH_STRIP_HEIGHT).reverse()) {
    const [left, right] = [minX + run.start * scale, minX + run.end * scale];
    const { top, bottom } = measureInkRows(strip, run);
    const isIsolated = run.start > 0 && right < region.left && top > 0 && bottom < 1;
    if (isIsolated && right - left < height && bottom - top > 0.35) {
      const x = (left + right) / 2;
      const y = getCenterY(region, x) + ((top + bottom - 1) / 2) * searchRegion.height;
      const digitRegion = {
        left: left - 0.3 * height,
        right: right + 0.3 * height,
        height,
        centerLine: [{ x, y }],
      };
      const isOnPaper =
        measurePaperLevel(image, digitRegion) >
        0.7 * measurePaperLevel(image, { ...region, right: region.left + height });
      return isOnPaper ? digitRegion : null;
    }
  }
  return null;
}

/**
 * The detector often misses a lone digit, such as a quantity, or boxes it too tightly. This finds
 * such digits by their ink, in the blank to the left of each run of text.
 */
export function addLoneDigits(image: GrayImage, regions: TextRegion[]): TextRegion[] {
  const wideRegions = regions.filter(region => !isNarrowRegion(region));
  const digitRegions = wideRegions.flatMap(region => {
    const neighbors = wideRegions.filter(
      other => other.left < region.left && areOnOneLine(other, region, 0.6),
    );
    const neighborRight = findMaxBy(neighbors, other => other.right)?.right ?? 0;
    const minX = Math.max(neighborRight, region.left - SEARCH_DISTANCE * region.height);
    return region.left - minX > 0.5 * region.height
      ? (findDigitBefore(image, region, minX) ?? [])
      : [];
  });
  const containsCenter = (outer: TextRegion, { centerLine: [center] }: TextRegion) =>
    center!.x > outer.left &&
    center!.x < outer.right &&
    Math.abs(center!.y - getCenterY(outer, center!.x)) < outer.height / 2;
  const refined = [...wideRegions];
  for (const region of [...digitRegions, ...regions.filter(isNarrowRegion)]) {
    if (!refined.some(other => containsCenter(other, region))) {
      refined.push(region);
    }
  }
  return refined;
}
