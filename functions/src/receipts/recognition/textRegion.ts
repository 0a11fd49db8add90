import { clampValue, computeMean, computeMedian, computeQuantile } from '../statistics';
import type { MaskComponent } from './detectTextMask';

export interface Point {
  x: number;
  y: number;
}

/** A run of roughly horizontal text, which may be tilted or curved. */
export interface TextRegion {
  left: number;
  right: number;
  /** The height of the text with a small margin. */
  height: number;
  /** One point or more, from left to right. */
  centerLine: Point[];
}

/** The detector shrinks each text box; this ratio of area to perimeter restores it. */
const UNCLIP_RATIO = 1.6;
/** In multiples of the mask's thickness. */
const SEGMENT_LENGTH = 5;

/** Returns the width in line heights. */
export function getRelativeWidth({ left, right, height }: TextRegion): number {
  return (right - left) / height;
}

/** Returns the y of the center line at `x`, extrapolating beyond its ends. */
export function getCenterY({ centerLine }: TextRegion, x: number): number {
  if (centerLine.length === 1) {
    return centerLine[0]!.y;
  }
  const nextIndex = centerLine.findIndex(point => point.x > x);
  const endIndex = nextIndex < 0 ? centerLine.length - 1 : Math.max(nextIndex, 1);
  const start = centerLine[endIndex - 1]!;
  const end = centerLine[endIndex]!;
  return start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x);
}

/** Returns the center and the thickness of each pixel column of `component`, left to right. */
function measureColumns({ xs, ys, pixelSize }: MaskComponent) {
  const ysByX = new Map<number, number[]>();
  xs.forEach((x, index) => {
    const columnYs = ysByX.get(x) ?? [];
    columnYs.push(ys[index]!);
    ysByX.set(x, columnYs);
  });
  return [...ysByX]
    .map(([x, columnYs]) => ({
      x,
      y: computeMean(columnYs),
      thickness: columnYs.length * pixelSize,
    }))
    .sort((a, b) => a.x - b.x);
}

/** True if a part of `component` is much thicker than the rest: two lines that touch. */
export function spansTwoLines(component: MaskComponent): boolean {
  const thicknesses = measureColumns(component).map(column => column.thickness);
  const [thin = 0, thick = 0] = [0.25, 0.9].map(fraction => computeQuantile(thicknesses, fraction));
  return thick > 1.9 * thin && thicknesses.length * component.pixelSize > 8 * thin;
}

export function toTextRegion(component: MaskComponent): TextRegion {
  const columns = measureColumns(component);
  const length = columns.length * component.pixelSize;
  const thickness = computeMedian(columns.map(column => column.thickness));
  const margin = (UNCLIP_RATIO * length * thickness) / (2 * (length + thickness));
  const segmentCount = clampValue(Math.round(length / thickness / SEGMENT_LENGTH), 1, 8);
  const centerLine = Array.from({ length: segmentCount }, (_, index) => {
    const segment = columns.slice(
      Math.floor((columns.length * index) / segmentCount),
      Math.floor((columns.length * (index + 1)) / segmentCount),
    );
    return {
      x: computeMean(segment.map(column => column.x)),
      y: computeMean(segment.map(column => column.y)),
    };
  });
  return {
    left: columns[0]!.x - margin,
    right: columns.at(-1)!.x + margin,
    height: thickness + 2 * margin,
    centerLine,
  };
}

/** Returns where `region` lies after its image of `width` × `height` is rotated by 180°. */
export function flipRegion(region: TextRegion, width: number, height: number): TextRegion {
  return {
    left: width - region.right,
    right: width - region.left,
    height: region.height,
    centerLine: region.centerLine.map(({ x, y }) => ({ x: width - x, y: height - y })).reverse(),
  };
}
