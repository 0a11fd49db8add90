import type { Auth } from 'firebase/auth';
import type { MediaStore } from '../../domain/media';
import { AppError, type ErrorCode } from '../../domain/protocol/errors';
import { type EmulatorAddress, getFunctionUrl } from './emulatorAddress';

const ERROR_CODES_BY_STATUS: Record<number, ErrorCode> = {
  401: 'unauthenticated',
  403: 'permissionDenied',
  413: 'fileTooLarge',
};

function assertSuccess(response: Response): void {
  if (!response.ok) {
    const code = ERROR_CODES_BY_STATUS[response.status] ?? 'unavailable';
    throw new AppError(code, `${response.url} returned status ${response.status}`);
  }
}

/** Creates the client of the `devMedia` function, which acts as the user signed in to `auth`. */
export function createLocalMediaStore(auth: Auth, address: EmulatorAddress): MediaStore {
  const getUrl = (key: string) => `${getFunctionUrl(address, 'devMedia')}/${key}`;
  const getAuthorization = async () => `Bearer ${(await auth.currentUser?.getIdToken()) ?? ''}`;

  return {
    async put(key, bytes, mime) {
      const headers = { Authorization: await getAuthorization(), 'Content-Type': mime };
      assertSuccess(
        await fetch(getUrl(key), { method: 'PUT', headers, body: new Uint8Array(bytes) }),
      );
    },

    async get(key) {
      const headers = { Authorization: await getAuthorization() };
      const response = await fetch(getUrl(key), { headers });
      if (response.status === 404) {
        return null;
      }
      assertSuccess(response);
      return {
        bytes: new Uint8Array(await response.arrayBuffer()),
        mime: response.headers.get('Content-Type') ?? 'application/octet-stream',
      };
    },

    async delete(key) {
      const headers = { Authorization: await getAuthorization() };
      assertSuccess(await fetch(getUrl(key), { method: 'DELETE', headers }));
    },
  };
}
