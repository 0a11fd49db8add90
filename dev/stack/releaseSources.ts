import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];

/** Throws if one of `sources` (absolute, or relative to `rootDirectory`) is in dev/ or test/. */
export function assertReleaseSources(
  bundleName: string,
  sources: string[],
  rootDirectory: string,
): void {
  const forbiddenSources = sources
    .map(source => path.relative(rootDirectory, path.resolve(rootDirectory, source)))
    .filter(source => DEVELOPMENT_DIRECTORIES.some(name => source.startsWith(name + path.sep)));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${bundleName} bundle contains ${forbiddenSources.join(', ')}`);
  }
}
