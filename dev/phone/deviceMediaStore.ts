import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type { MediaStore } from '../../domain/media';

const MEDIA_DIRECTORY = `${DocumentDirectoryPath}/media`;

interface StoredFile {
  mime: string;
  base64: string;
}

function getPath(key: string): string {
  return `${MEDIA_DIRECTORY}/${key.replaceAll('/', '.')}.json`;
}

/**
 * Keeps files in the app's document directory. Writes also go to `serverStore`, where `readReceipt`
 * and the other members read them.
 */
export function createDeviceMediaStore(serverStore: MediaStore): MediaStore {
  return {
    async put(key, bytes, mime) {
      await serverStore.put(key, bytes, mime);
      const file: StoredFile = { mime, base64: fromByteArray(bytes) };
      await mkdir(MEDIA_DIRECTORY);
      await writeFile(getPath(key), JSON.stringify(file));
    },

    async get(key) {
      if (!(await exists(getPath(key)))) {
        return serverStore.get(key);
      }
      const { mime, base64 } = JSON.parse(await readFile(getPath(key))) as StoredFile;
      return { mime, bytes: toByteArray(base64) };
    },

    async delete(key) {
      await serverStore.delete(key);
      if (await exists(getPath(key))) {
        await unlink(getPath(key));
      }
    },
  };
}
