/** An observation, and what it adds to a score if it applies. */
export type Signal = [applies: boolean, weight: number];

export function sumWeights(signals: Signal[]): number {
  return signals.reduce((sum, [applies, weight]) => sum + (applies ? weight : 0), 0);
}
