import { getTestAddress } from '../stack/addresses';
import { getStackPaths } from '../stack/paths';
import { startStack } from '../stack/stack';
import { runCommand, waitForStopSignal } from './runCommand';

runCommand(async () => {
  const address = getTestAddress();
  console.log('Starting the emulators…');
  const stack = await startStack({ address, watch: true });
  console.log(`The test stack is ready. Log: ${getStackPaths(address.portBase).logFile}`);
  await Promise.race([waitForStopSignal(), stack.exited]);
  await stack.stop();
});
