import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { type MediaStore, parsePageKey } from '../../domain/media';

/** Keeps each page as a file under `rootDirectory`, with its MIME type in a second file. */
export function createFileMediaStore(rootDirectory: string): MediaStore {
  function getPaths(key: string) {
    if (!parsePageKey(key)) {
      throw new RangeError(`key "${key}" is not a page key`);
    }
    const bytesPath = path.join(rootDirectory, key);
    return { bytesPath, mimePath: `${bytesPath}.mime` };
  }

  return {
    async put(key, bytes, mime) {
      const { bytesPath, mimePath } = getPaths(key);
      await mkdir(path.dirname(bytesPath), { recursive: true });
      await writeFile(bytesPath, bytes);
      await writeFile(mimePath, mime);
    },

    async get(key) {
      const { bytesPath, mimePath } = getPaths(key);
      try {
        return { mime: await readFile(mimePath, 'utf8'), bytes: await readFile(bytesPath) };
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
          return null;
        }
        throw error;
      }
    },

    async delete(key) {
      const { bytesPath, mimePath } = getPaths(key);
      await rm(mimePath, { force: true });
      await rm(bytesPath, { force: true });
    },
  };
}
