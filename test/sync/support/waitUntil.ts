import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
/** The SDK backs off for up to 90 s each time the emulator corrupts its stream. */
const TIMEOUT_MS = 200_000;

export async function waitUntil(
  description: string,
  isDone: () => unknown | Promise<unknown>,
): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
