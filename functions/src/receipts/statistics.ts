export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for empty `values`. */
export function computeMean(values: readonly number[]): number {
  return computeSum(values) / Math.max(values.length, 1);
}

/** Returns the value at `fraction` (0 to 1) of the sorted `values`, or 0 if there are none. */
export function computeQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = values.toSorted((a, b) => a - b);
  return sortedValues[Math.min(Math.floor(values.length * fraction), values.length - 1)] ?? 0;
}

export function computeMedian(values: readonly number[]): number {
  return computeQuantile(values, 0.5);
}

/** Returns the share of `elements` that satisfy `predicate`, or 0 if there are none. */
export function computeShare<T>(elements: T[], predicate: (element: T) => boolean): number {
  return elements.filter(predicate).length / Math.max(elements.length, 1);
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns the first element with the highest score. */
export function findMaxBy<T>(
  elements: Iterable<T>,
  getScore: (element: T) => number,
): T | undefined {
  let bestElement: T | undefined;
  let bestScore = -Infinity;
  for (const element of elements) {
    const score = getScore(element);
    if (score > bestScore) {
      bestElement = element;
      bestScore = score;
    }
  }
  return bestElement;
}
