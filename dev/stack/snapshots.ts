import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { type EmulatorAddress, getEmulatorOrigin } from '../standIns/emulatorAddress';

const SNAPSHOT_INTERVAL_MS = 5000;

function getSnapshotDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, 'emulators');
}

/** Returns the CLI arguments that load the snapshot at the start and save it at the end. */
export function getSnapshotArguments(dataDirectory: string): string[] {
  const snapshotDirectory = getSnapshotDirectory(dataDirectory);
  const hasSnapshot = existsSync(path.join(snapshotDirectory, 'firebase-export-metadata.json'));
  const importArguments = hasSnapshot ? ['--import', snapshotDirectory] : [];
  return [...importArguments, '--export-on-exit', snapshotDirectory];
}

export async function saveSnapshot(address: EmulatorAddress, dataDirectory: string): Promise<void> {
  const response = await fetch(`${getEmulatorOrigin(address, 'hub')}/_admin/export`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ path: getSnapshotDirectory(dataDirectory) }),
  });
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`The emulators' export returned status ${response.status}: ${body}`);
  }
}

/**
 * Limits the loss when the emulators themselves are killed. After `signal` aborts, it rejects as
 * soon as no export is running.
 */
export async function saveSnapshotsPeriodically(
  address: EmulatorAddress,
  dataDirectory: string,
  signal: AbortSignal,
): Promise<never> {
  while (true) {
    await sleep(SNAPSHOT_INTERVAL_MS, undefined, { signal });
    await saveSnapshot(address, dataDirectory).catch(console.error);
  }
}
