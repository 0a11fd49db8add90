import fc from 'fast-check';

/** Runs `check` on a fixed sequence of seeds. A failure reports its seed. */
export function assertForSeeds(check: (seed: number) => void, runCount = 100): void {
  fc.assert(fc.property(fc.noBias(fc.nat()), check), { seed: 1, numRuns: runCount });
}
