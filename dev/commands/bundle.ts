import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { resolveFromRoot, ROOT_DIRECTORY } from '../stack/paths';
import { assertReleaseSources } from '../stack/releaseSources';
import { runCommand } from './runCommand';
import { runTool } from './runTool';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = resolveFromRoot('.cache/bundles');

async function bundlePlatform(platform: string): Promise<void> {
  const bundleFile = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapFile = `${bundleFile}.map`;
  const exitCode = await runTool('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  if (exitCode !== 0) {
    throw new Error(`Metro exited with code ${exitCode} for platform ${platform}`);
  }
  const { sources } = JSON.parse(readFileSync(sourceMapFile, 'utf8')) as { sources: string[] };
  assertReleaseSources(platform, sources, ROOT_DIRECTORY);
  const megabytes = (statSync(bundleFile).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, none from dev/ or test/`);
}

runCommand(async () => {
  const requestedPlatforms = process.argv.slice(2);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const platform of requestedPlatforms.length > 0 ? requestedPlatforms : PLATFORMS) {
    await bundlePlatform(platform);
  }
});
