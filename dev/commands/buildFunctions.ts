import { buildDeployedFunctions } from '../stack/functionsBundle';
import { ROOT_DIRECTORY } from '../stack/paths';
import { assertReleaseSources } from '../stack/releaseSources';
import { runCommand } from './runCommand';

runCommand(async () => {
  const sources = Object.keys((await buildDeployedFunctions()).inputs);
  assertReleaseSources('functions', sources, ROOT_DIRECTORY);
  console.log(`functions: ${sources.length} modules, none from dev/ or test/`);
});
