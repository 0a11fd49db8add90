import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export function resolveFromRoot(...segments: string[]): string {
  return path.join(ROOT_DIRECTORY, ...segments);
}

/** Returns the generated files of the stack on `portBase`. */
export function getStackPaths(portBase: number) {
  const runtimeDirectory = resolveFromRoot('.cache/emulators', String(portBase));
  return {
    runtimeDirectory,
    configFile: path.join(runtimeDirectory, 'firebase.json'),
    logFile: path.join(runtimeDirectory, 'emulators.log'),
    ownerPidFile: path.join(runtimeDirectory, 'owner.pid'),
    readyFile: path.join(runtimeDirectory, 'ready'),
    temporaryDataDirectory: path.join(runtimeDirectory, 'data'),
    // Not under .cache: the Functions emulator watches no path that contains a dot directory, and
    // the bundle must resolve packages from functions/node_modules first.
    functionsDirectory: resolveFromRoot('functions/build', String(portBase)),
  };
}
