import type { Point, TextRegion } from '../recognition/textRegion';

/** Follows the direction of the text from `start` to `targetX`, and returns the y reached. */
export type FlowTracer = (start: Point, targetX: number) => number;

interface SlopeSample extends Point {
  slope: number;
  weight: number;
}

/** In line heights. */
const STEP_LENGTH = 2;
const KERNEL_WIDTH = 2.5;
const KERNEL_HEIGHT = 3.5;

function listSlopeSamples({ centerLine }: TextRegion): SlopeSample[] {
  return centerLine.slice(1).map((end, index) => {
    const start = centerLine[index]!;
    return {
      x: (start.x + end.x) / 2,
      y: (start.y + end.y) / 2,
      slope: (end.y - start.y) / (end.x - start.x),
      weight: end.x - start.x,
    };
  });
}

/**
 * Interpolates the slopes of the text on a curved or creased page, so that a row can be followed
 * across the blank between a name and its amount.
 */
export function createFlowTracer(regions: TextRegion[], lineHeight: number): FlowTracer {
  const samples = regions.flatMap(listSlopeSamples);

  function estimateSlope(x: number, y: number): number {
    let weightedSlopeSum = 0;
    let weightSum = Number.EPSILON;
    for (const sample of samples) {
      const distanceX = (sample.x - x) / (KERNEL_WIDTH * lineHeight);
      const distanceY = (sample.y - y) / (KERNEL_HEIGHT * lineHeight);
      const weight = sample.weight / (1 + distanceX ** 2 + distanceY ** 2) ** 2;
      weightedSlopeSum += weight * sample.slope;
      weightSum += weight;
    }
    return weightedSlopeSum / weightSum;
  }

  return (start, targetX) => {
    const stepCount = Math.ceil(Math.abs(targetX - start.x) / (STEP_LENGTH * lineHeight));
    const stepX = (targetX - start.x) / stepCount;
    let y = start.y;
    for (let step = 0; step < stepCount; step++) {
      y += stepX * estimateSlope(start.x + (step + 0.5) * stepX, y);
    }
    return y;
  };
}
