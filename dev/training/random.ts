export function drawNumber(min: number, max: number): number {
  return min + Math.random() * (max - min);
}

/** Both bounds are inclusive. */
export function drawInteger(min: number, max: number): number {
  return Math.floor(drawNumber(min, max + 1));
}

export function drawBoolean(probability: number): boolean {
  return Math.random() < probability;
}

export function drawElement<T>(elements: ArrayLike<T>): T {
  return elements[drawInteger(0, elements.length - 1)]!;
}

/** Returns `length` values from -1 to 1 that vary smoothly over about `period` elements. */
export function drawSmoothNoise(length: number, period: number): Float32Array {
  const knots = Array.from({ length: Math.ceil(length / period) + 2 }, () => drawNumber(-1, 1));
  const phase = Math.random();
  return new Float32Array(length).map((_, index) => {
    const position = index / period + phase;
    const knotIndex = Math.floor(position);
    return knots[knotIndex]! + (knots[knotIndex + 1]! - knots[knotIndex]!) * (position % 1);
  });
}
