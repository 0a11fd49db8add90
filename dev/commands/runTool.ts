import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolveFromRoot, ROOT_DIRECTORY } from '../stack/paths';

/** Runs an executable from node_modules/.bin in the project's root, and returns its exit code. */
export async function runTool(name: string, toolArguments: string[]): Promise<number> {
  const toolProcess = spawn(resolveFromRoot('node_modules/.bin', name), toolArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
  await once(toolProcess, 'exit');
  return toolProcess.exitCode ?? 1;
}
