const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure. The jitter keeps a table of phones from retrying in step. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.75 + Math.random() / 4);
}
