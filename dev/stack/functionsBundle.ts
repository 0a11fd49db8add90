import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, type BuildOptions, context, type Metafile } from 'esbuild';
import functionsPackage from '../../functions/package.json';
import { resolveFromRoot, ROOT_DIRECTORY } from './paths';

/** The reader loads its worker module and its letter model as files beside the bundle. */
const READER_ENTRIES = {
  inferenceWorker: 'functions/src/receipts/recognition/inferenceWorker.ts',
  letters: 'functions/src/receipts/recognition/letters.onnx',
};

const SHARED_OPTIONS = {
  absWorkingDir: ROOT_DIRECTORY,
  bundle: true,
  platform: 'node',
  // CommonJS, because the reader finds its model files with require.resolve().
  format: 'cjs',
  charset: 'utf8',
  external: [...Object.keys(functionsPackage.dependencies), './inferenceWorker'],
  loader: { '.onnx': 'copy' },
  sourcemap: true,
  logLevel: 'warning',
} satisfies BuildOptions;

/** Bundles the deployed entry into functions/lib. */
export async function buildDeployedFunctions(): Promise<Metafile> {
  await rm(resolveFromRoot('functions/lib'), { recursive: true, force: true });
  const { metafile } = await build({
    ...SHARED_OPTIONS,
    entryPoints: { index: 'functions/src/index.ts', ...READER_ENTRIES },
    outdir: 'functions/lib',
    target: 'node22',
    metafile: true,
  });
  return metafile;
}

interface DevFunctionsOptions {
  outputDirectory: string;
  dataDirectory: string;
  watch: boolean;
}

/** Bundles the dev entry as a package that the emulator loads. Returns a function that ends `watch`. */
export async function buildDevFunctions({
  outputDirectory,
  dataDirectory,
  watch,
}: DevFunctionsOptions): Promise<() => Promise<void>> {
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify({
      private: true,
      main: 'index.js',
      dependencies: functionsPackage.dependencies,
    }),
  );
  const buildContext = await context({
    ...SHARED_OPTIONS,
    entryPoints: { index: 'dev/functions/index.ts', ...READER_ENTRIES },
    outdir: outputDirectory,
    target: 'node20',
    // The emulator lists the functions in a process that inherits no environment variables.
    define: { 'process.env.TABAWAY_DATA_DIRECTORY': JSON.stringify(dataDirectory) },
  });
  try {
    await buildContext.rebuild();
  } catch (error) {
    await buildContext.dispose();
    throw error;
  }
  if (watch) {
    await buildContext.watch();
  }
  return () => buildContext.dispose();
}
