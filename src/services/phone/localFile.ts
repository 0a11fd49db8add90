import { readFile, stat } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { AppError } from '../../../domain/protocol/errors';
import type { PickedFile } from '../../types/device';

function throwFileCorrupt(cause: unknown): never {
  throw new AppError('fileCorrupt', `Reading the picked file failed: ${String(cause)}`);
}

/** `file.uri` must be a file:// URI. The content is not loaded until `readBytes` is called. */
export async function openLocalFile(
  file: Pick<PickedFile, 'uri' | 'name' | 'mime'>,
): Promise<PickedFile> {
  // react-native-fs strips the file:// scheme but does not decode percent escapes.
  const path = decodeURIComponent(file.uri);
  const { size } = await stat(path).catch(throwFileCorrupt);
  return {
    ...file,
    byteCount: size,
    readBytes: () => readFile(path, 'base64').then(toByteArray, throwFileCorrupt),
  };
}
