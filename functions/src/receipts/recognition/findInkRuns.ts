import type { GrayImage } from '../pages/grayImage';

/** Consecutive columns of a strip, `end` excluded. */
export interface ColumnRun {
  start: number;
  end: number;
}

/** A gray level in a strip whose contrast is stretched. */
export const INK_LEVEL = 150;

/** Returns the columns with ink in the middle rows of `strip`, bridging gaps below `minGap`. */
export function findInkRuns({ pixels, width, height }: GrayImage, minGap: number): ColumnRun[] {
  const runs: ColumnRun[] = [];
  for (let column = 0; column < width; column++) {
    let hasInk = false;
    for (let row = Math.round(height * 0.2); row < height * 0.85 && !hasInk; row++) {
      hasInk = pixels[row * width + column]! < INK_LEVEL;
    }
    const lastRun = runs.at(-1);
    if (hasInk && lastRun && column - lastRun.end < minGap) {
      lastRun.end = column + 1;
    } else if (hasInk) {
      runs.push({ start: column, end: column + 1 });
    }
  }
  return runs;
}
