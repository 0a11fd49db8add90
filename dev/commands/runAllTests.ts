import { findChromium } from '../stack/prerequisites';
import { acquireTestStack } from '../stack/stack';
import { runCommand } from './runCommand';
import { runTool } from './runTool';

runCommand(async () => {
  // Reports a missing browser now rather than after the Jest projects.
  findChromium();
  console.log('Starting the emulators…');
  const releaseStack = await acquireTestStack();
  try {
    const jestExitCode = await runTool('jest', ['--maxWorkers=2']);
    const playwrightExitCode = await runTool('playwright', ['test', '--project=e2e']);
    return jestExitCode || playwrightExitCode;
  } finally {
    await releaseStack();
  }
});
