import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { seedSampleData } from '../seed/sampleData';
import { assertPortsFree, getDevAddress } from '../stack/addresses';
import { getStackPaths, resolveFromRoot } from '../stack/paths';
import { assertEmulatorPrerequisites } from '../stack/prerequisites';
import { getPreviewOrigin, startDevPreview } from '../stack/previewServer';
import { restoreSessions } from '../stack/restoreSessions';
import { SetupError } from '../stack/setupError';
import { saveSnapshot, saveSnapshotsPeriodically } from '../stack/snapshots';
import { startStack } from '../stack/stack';
import { warmFunctions } from '../stack/warmFunctions';
import type { EmulatorAddress } from '../standIns/emulatorAddress';
import { getPorts } from '../standIns/ports';
import { runCommand, waitForStopSignal } from './runCommand';

const DATA_DIRECTORY = resolveFromRoot('.dev-data');
const SEEDED_MARKER_FILE = path.join(DATA_DIRECTORY, 'seeded');

async function seedOnFirstStart(address: EmulatorAddress): Promise<void> {
  if (!existsSync(SEEDED_MARKER_FILE)) {
    console.log('Creating the test logins and the sample trips…');
    await seedSampleData(address);
    await saveSnapshot(address, DATA_DIRECTORY);
    writeFileSync(SEEDED_MARKER_FILE, '');
  }
}

runCommand(async () => {
  const address = getDevAddress();
  assertEmulatorPrerequisites();
  await assertPortsFree([getPorts(address.portBase).preview]);

  console.log('Starting the Firebase emulators…');
  const stack = await startStack({ address, dataDirectory: DATA_DIRECTORY, watch: true });
  // Registered before seeding, so that Ctrl-C cannot leave half of the sample data.
  const stopRequest = waitForStopSignal();
  await seedOnFirstStart(address);
  await restoreSessions(address);
  // Started last: once its port answers, the app works. It ends with this process.
  await startDevPreview(address);
  console.log(`\nTabaway is running at ${getPreviewOrigin(address)}/\nPress Ctrl-C to stop.`);

  const abortController = new AbortController();
  const backgroundTasks = Promise.allSettled([
    warmFunctions(address, abortController.signal),
    saveSnapshotsPeriodically(address, DATA_DIRECTORY, abortController.signal),
  ]);
  const hasCrashed = await Promise.race([
    stopRequest.then(() => false),
    stack.exited.then(() => true),
  ]);

  console.log('\nStopping…');
  abortController.abort();
  await backgroundTasks;
  await stack.stop();
  if (hasCrashed) {
    throw new SetupError(`The emulators exited. See ${getStackPaths(address.portBase).logFile}`);
  }
});
