import { SetupError } from '../stack/setupError';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Runs the `main` function of an npm script, and exits with the code that it returns. */
export function runCommand(main: () => Promise<number | void>): void {
  main().then(
    exitCode => process.exit(exitCode ?? 0),
    (error: unknown) => {
      console.error(error instanceof SetupError ? error.message : error);
      process.exit(1);
    },
  );
}

/** Resolves on the first stop signal. From this call on, those signals do not end the process. */
export function waitForStopSignal(): Promise<void> {
  return new Promise(resolve => {
    STOP_SIGNALS.forEach(signal => process.on(signal, () => resolve()));
  });
}
