import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import type { EmulatorAddress } from '../standIns/emulatorAddress';
import { getPorts } from '../standIns/ports';
import { assertPortsFree, findBusyPort, getTestAddress } from './addresses';
import { spawnEmulators } from './emulatorProcess';
import { buildDevFunctions } from './functionsBundle';
import { getStackPaths } from './paths';
import { assertEmulatorPrerequisites } from './prerequisites';
import { SetupError } from './setupError';
import { waitUntil } from './waitUntil';

const START_TIMEOUT_MS = 300_000;
const ORPHAN_EXIT_TIMEOUT_MS = 20_000;

export interface StackOptions {
  address: EmulatorAddress;
  /** Keeps accounts, documents and media between runs. Without it, the stack starts empty. */
  dataDirectory?: string;
  /** Rebuilds the functions when their source changes. */
  watch?: boolean;
}

export interface Stack {
  /** Resolves when the Firebase CLI has exited, for any reason. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

function listEmulatorPorts(portBase: number): number[] {
  const ports = getPorts(portBase);
  return Object.values(ports).filter(port => port !== ports.preview);
}

/** Returns whether the process that started this checkout's stack on `portBase` still runs. */
function isOwnerRunning(portBase: number): boolean {
  try {
    // Signal 0 only tests that the process exists.
    return process.kill(Number(readFileSync(getStackPaths(portBase).ownerPidFile, 'utf8')), 0);
  } catch {
    return false;
  }
}

/** The emulators of a killed owner need a few seconds to export their data and stop. */
async function waitForOrphanedStack(portBase: number): Promise<void> {
  if (existsSync(getStackPaths(portBase).ownerPidFile) && !isOwnerRunning(portBase)) {
    const ports = listEmulatorPorts(portBase);
    await waitUntil(async () => (await findBusyPort(ports)) === null, ORPHAN_EXIT_TIMEOUT_MS);
  }
}

/** Starts the Auth, Firestore and Functions emulators, and resolves when they accept requests. */
export async function startStack({
  address,
  dataDirectory,
  watch = false,
}: StackOptions): Promise<Stack> {
  const paths = getStackPaths(address.portBase);
  assertEmulatorPrerequisites();
  await waitForOrphanedStack(address.portBase);
  await assertPortsFree(listEmulatorPorts(address.portBase));

  rmSync(paths.runtimeDirectory, { recursive: true, force: true });
  mkdirSync(paths.runtimeDirectory, { recursive: true });
  mkdirSync(dataDirectory ?? paths.temporaryDataDirectory, { recursive: true });
  writeFileSync(paths.ownerPidFile, String(process.pid));

  const stopBuild = await buildDevFunctions({
    outputDirectory: paths.functionsDirectory,
    dataDirectory: dataDirectory ?? paths.temporaryDataDirectory,
    watch,
  });
  const cliProcess = spawnEmulators(address, dataDirectory);
  const exited = once(cliProcess, 'exit');

  async function stop(): Promise<void> {
    cliProcess.stdin?.end();
    await exited;
    rmSync(paths.ownerPidFile, { force: true });
    await stopBuild();
  }

  const hasExited = () => cliProcess.exitCode !== null || cliProcess.signalCode !== null;
  await waitUntil(() => existsSync(paths.readyFile) || hasExited(), START_TIMEOUT_MS);
  if (!existsSync(paths.readyFile)) {
    cliProcess.kill();
    await stop();
    throw new SetupError(`The emulators did not start. See ${paths.logFile}`);
  }
  // The CLI keeps running when the functions' entry throws.
  if (readFileSync(paths.logFile, 'utf8').includes('Failed to load function definition')) {
    await stop();
    throw new SetupError(`The functions did not load. See ${paths.logFile}`);
  }
  return { exited, stop };
}

/**
 * Reuses this checkout's stack on the test ports, or starts one. The returned function stops only
 * a stack that this call started.
 */
export async function acquireTestStack(): Promise<() => Promise<void>> {
  const address = getTestAddress();
  const { portBase } = address;
  const isReady = () => existsSync(getStackPaths(portBase).readyFile);
  await waitUntil(() => isReady() || !isOwnerRunning(portBase), START_TIMEOUT_MS);

  const isListening = (await findBusyPort([getPorts(portBase).hub])) !== null;
  if (isOwnerRunning(portBase) && isListening) {
    return async () => {};
  }
  const stack = await startStack({ address });
  return stack.stop;
}
