import { type ChildProcess, spawn } from 'node:child_process';
import { closeSync, mkdirSync, openSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import firebaseConfig from '../../firebase.json';
import { type EmulatorAddress, PROJECT_ID } from '../standIns/emulatorAddress';
import { getPorts } from '../standIns/ports';
import { getStackPaths, resolveFromRoot } from './paths';
import { getSnapshotArguments } from './snapshots';

/**
 * `emulators:exec` runs this script once the emulators are up, and stops them when it ends. It ends
 * when its stdin closes, so the emulators also stop, and export their data, if the owner is killed.
 */
const KEEP_ALIVE_SCRIPT = `node -e "fs.writeFileSync(process.env.TABAWAY_READY_FILE, ''); process.stdin.resume()"`;

function createEmulatorConfig({ host, portBase }: EmulatorAddress) {
  const { runtimeDirectory, functionsDirectory } = getStackPaths(portBase);
  const ports = getPorts(portBase);
  return {
    firestore: { rules: resolveFromRoot(firebaseConfig.firestore.rules) },
    functions: {
      source: path.relative(runtimeDirectory, functionsDirectory),
      runtime: firebaseConfig.functions.runtime,
    },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
      // The rules tests isolate their data in projects of their own.
      singleProjectMode: false,
    },
  };
}

/** Starts the Firebase CLI. Closing the returned process's stdin stops it. */
export function spawnEmulators(address: EmulatorAddress, dataDirectory?: string): ChildProcess {
  const paths = getStackPaths(address.portBase);
  writeFileSync(paths.configFile, JSON.stringify(createEmulatorConfig(address), null, 2));

  // The CLI keeps one hub locator file per project id in TMPDIR, so each stack needs its own. The
  // path must be short: the functions' Unix sockets are created in it.
  const temporaryDirectory = path.join(tmpdir(), `tabaway-${address.portBase}`);
  mkdirSync(temporaryDirectory, { recursive: true });

  const logDescriptor = openSync(paths.logFile, 'w');
  const cliProcess = spawn(
    'firebase',
    [
      'emulators:exec',
      KEEP_ALIVE_SCRIPT,
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${paths.configFile}`,
      ...(dataDirectory ? getSnapshotArguments(dataDirectory) : []),
    ],
    {
      cwd: paths.runtimeDirectory,
      // In its own process group, so that Ctrl-C cannot interrupt the export.
      detached: true,
      stdio: ['pipe', logDescriptor, logDescriptor],
      env: {
        ...process.env,
        TABAWAY_READY_FILE: paths.readyFile,
        TMPDIR: temporaryDirectory,
        JAVA_TOOL_OPTIONS: `-Xmx1g -XX:+UseSerialGC ${process.env.JAVA_TOOL_OPTIONS ?? ''}`,
        // Lists the functions through a file instead of a random port.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        // The remaining variables turn off requests to the internet.
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        ORT_DISABLE_TELEMETRY: '1',
        npm_config_offline: 'true',
      },
    },
  );
  closeSync(logDescriptor);
  return cliProcess;
}
