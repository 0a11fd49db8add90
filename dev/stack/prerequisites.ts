import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { SetupError } from './setupError';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_CHROMIUM_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function listPathCandidates(command: string): string[] {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return directories.map(directory => path.join(directory, command));
}

export function assertEmulatorPrerequisites(): void {
  // Vite and the functions' dependencies are ES modules that the tooling loads with require().
  if (!process.features.require_module) {
    throw new SetupError(`Node ${process.versions.node} is too old. Install 20.19.4+ or 22.12+.`);
  }
  // macOS has a `java` command even without a JDK, so its presence on PATH is not enough.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupError(
      'Java is not on PATH. Install JDK 17 or later for the Firestore emulator.',
    );
  }
  if (!listPathCandidates('firebase').some(existsSync)) {
    throw new SetupError(
      'The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14',
    );
  }
}

export function findChromium(): string {
  const setting = process.env.TABAWAY_CHROMIUM;
  const candidates = setting
    ? [setting]
    : [...CHROMIUM_COMMANDS.flatMap(listPathCandidates), ...MACOS_CHROMIUM_PATHS];
  const executablePath = candidates.find(existsSync);
  if (!executablePath) {
    throw new SetupError(
      `Chromium was not found ${setting ? `at ${setting}` : 'on PATH'}. Install it, or set TABAWAY_CHROMIUM to its executable.`,
    );
  }
  return executablePath;
}
