import {
  findGrayLevels,
  stretchLevels,
  toGrayImage,
  toSharp,
  type GrayImage,
} from '../pages/grayImage';
import { clampValue, computeMean, computeMedian, computeSum, findMaxBy } from '../statistics';
import { detectTextMask, type MaskComponent } from './detectTextMask';
import type { RecognitionModels } from './recognitionModels';

/** A page cropped to its text, with horizontal lines that may still be upside down. */
export interface StraightPage {
  image: GrayImage;
  /** The median thickness of the text mask, in pixels: about 40% of the text height. */
  maskThickness: number;
  /** True if the lines were closer to vertical than to horizontal. */
  wasSideways: boolean;
}

/** The principal axis of a mask component. */
interface TextAxis {
  component: MaskComponent;
  angle: number;
  length: number;
  thickness: number;
}

/** The detector's input sizes. The second is for text that is too small for the first. */
const OVERVIEW_PIXEL_COUNTS = [400_000, 1_500_000];
const MIN_LINE_COUNT = 6;
/** In mask pixels. The detector misses many lines that are thinner. */
const MIN_MASK_THICKNESS = 3.5;

const MIN_ELONGATION = 3;
const ANGLE_TOLERANCE = 0.25;
/** Below this angle in radians, following the center lines costs less detail than resampling. */
const MIN_ROTATION = 0.02;

function measureAxis(component: MaskComponent): TextAxis {
  const { xs, ys, pixelSize } = component;
  const meanX = computeMean(xs);
  const meanY = computeMean(ys);
  const varianceX = computeMean(xs.map(x => (x - meanX) ** 2));
  const varianceY = computeMean(ys.map(y => (y - meanY) ** 2));
  const covariance = computeMean(xs.map((x, index) => (x - meanX) * (ys[index]! - meanY)));
  const majorVariance =
    (varianceX + varianceY + Math.hypot(varianceX - varianceY, 2 * covariance)) / 2;
  const length = Math.sqrt(12 * majorVariance);
  return {
    component,
    angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
    length,
    thickness: (xs.length * pixelSize ** 2) / length,
  };
}

async function detectTextAxes(models: RecognitionModels, image: GrayImage): Promise<TextAxis[]> {
  let axes: TextAxis[] = [];
  for (const pixelCount of OVERVIEW_PIXEL_COUNTS) {
    const scale = Math.min(Math.sqrt(pixelCount / image.pixels.length), 3);
    const components = await detectTextMask(models, image, scale);
    axes = components.map(measureAxis);
    const thicknesses = axes.filter(isElongated).map(axis => axis.thickness * scale);
    if (thicknesses.length >= MIN_LINE_COUNT && computeMedian(thicknesses) >= MIN_MASK_THICKNESS) {
      break;
    }
  }
  return axes;
}

function isElongated({ length, thickness }: TextAxis): boolean {
  return length > MIN_ELONGATION * thickness;
}

function selectParallelAxes(axes: TextAxis[], angle: number): TextAxis[] {
  return axes.filter(axis => Math.abs(Math.sin(axis.angle - angle)) < ANGLE_TOLERANCE);
}

/** Returns the length-weighted mean direction. Doubling the angles makes 0 and π equal. */
function computeMeanAngle(axes: TextAxis[]): number {
  const sine = computeSum(axes.map(({ angle, length }) => length * Math.sin(2 * angle)));
  const cosine = computeSum(axes.map(({ angle, length }) => length * Math.cos(2 * angle)));
  return Math.atan2(sine, cosine) / 2;
}

/** Returns the padded range of `coordinates`, given relative to the middle of `size`. */
function findPaddedRange(coordinates: number[], size: number, minPadding: number) {
  const min = coordinates.reduce((a, b) => Math.min(a, b));
  const max = coordinates.reduce((a, b) => Math.max(a, b));
  const padding = minPadding + 0.08 * (max - min);
  const start = Math.round(clampValue(size / 2 + min - padding, 0, size - 1));
  const end = Math.round(clampValue(size / 2 + max + padding, start + 1, size));
  return { start, length: end - start };
}

/** Rotates `page` so that its lines are horizontal. Resolves to null if it has no text. */
export async function straightenPage(
  models: RecognitionModels,
  page: GrayImage,
): Promise<StraightPage | null> {
  const axes = await detectTextAxes(models, page);
  const elongatedAxes = axes.filter(isElongated);
  const lineAxes = findMaxBy(
    elongatedAxes.map(({ angle }) => selectParallelAxes(elongatedAxes, angle)),
    parallelAxes => computeSum(parallelAxes.map(axis => axis.length)),
  );
  if (!lineAxes) {
    return null;
  }
  const meanAngle = computeMeanAngle(lineAxes);
  const angle = Math.abs(meanAngle) < MIN_ROTATION ? 0 : meanAngle;
  const [level = 255] = findGrayLevels(page, [0.5]);
  const background = { r: level, g: level, b: level };
  const rotated = await toGrayImage(toSharp(page).rotate((-angle * 180) / Math.PI, { background }));

  const rotatedXs: number[] = [];
  const rotatedYs: number[] = [];
  for (const { xs, ys } of axes.map(axis => axis.component)) {
    xs.forEach((x, index) => {
      const offsetX = x - page.width / 2;
      const offsetY = ys[index]! - page.height / 2;
      rotatedXs.push(offsetX * Math.cos(angle) + offsetY * Math.sin(angle));
      rotatedYs.push(offsetY * Math.cos(angle) - offsetX * Math.sin(angle));
    });
  }
  const maskThickness = computeMedian(lineAxes.map(axis => axis.thickness));
  const columns = findPaddedRange(rotatedXs, rotated.width, 5 * maskThickness);
  const rows = findPaddedRange(rotatedYs, rotated.height, 3 * maskThickness);
  const cropped = await toGrayImage(
    toSharp(rotated).extract({
      left: columns.start,
      top: rows.start,
      width: columns.length,
      height: rows.length,
    }),
  );
  const [blackLevel = 0, whiteLevel = 255] = findGrayLevels(cropped, [0.001, 0.99]);
  return {
    image: stretchLevels(cropped, blackLevel, whiteLevel),
    maskThickness,
    wasSideways: Math.abs(angle) > Math.PI / 4,
  };
}
