import { MAX_FILE_BYTES, MAX_PAGES_PER_SCAN } from '../../../domain/limits';
import { type MediaStore, parsePageKey } from '../../../domain/media';
import type { CallableRequest } from '../../../domain/protocol/callables';
import { AppError } from '../../../domain/protocol/errors';
import { getTripCollection } from '../common/collections';

type ScanRequest = CallableRequest<'readReceipt'>;
type ScanPage = ScanRequest['pages'][number];

/** The page keys of one bill or scan. */
export interface TripPages {
  tripId: string;
  keys: string[];
}

export function assertValidPages({ tripId, scanId, pages }: ScanRequest): void {
  if (pages.length > MAX_PAGES_PER_SCAN) {
    throw new AppError('tooManyPages', `pages has ${pages.length} entries`);
  }
  for (const { key } of pages) {
    const keyParts = parsePageKey(key);
    if (keyParts?.tripId !== tripId || keyParts.scanId !== scanId) {
      throw new AppError(
        'pageKeyForbidden',
        `key ${key} is not in scan ${scanId} of trip ${tripId}`,
      );
    }
  }
}

/** Returns the keys of the pages whose bytes are in the MediaStore and not in the request. */
export function listStoredPageKeys(pages: ScanPage[]): string[] {
  return pages.filter(({ base64 }) => typeof base64 !== 'string').map(({ key }) => key);
}

export async function loadPageBytes(
  mediaStore: MediaStore | null,
  { key, base64 }: ScanPage,
): Promise<Uint8Array> {
  const bytes =
    typeof base64 === 'string'
      ? Buffer.from(base64, 'base64')
      : (await mediaStore?.get(key))?.bytes;
  if (!bytes) {
    throw new AppError('pageNotFound', `key ${key} has no stored or inline bytes`);
  }
  if (bytes.length > MAX_FILE_BYTES) {
    throw new AppError('fileTooLarge', `key ${key} has ${bytes.length} bytes`);
  }
  return bytes;
}

/** Deletes those of `keys` that no bill shows. A member can copy another bill's keys into their own. */
export async function deleteUnusedPages(
  mediaStore: MediaStore | null,
  { tripId, keys }: TripPages,
): Promise<void> {
  if (mediaStore === null || keys.length === 0) {
    return;
  }
  const bills = await getTripCollection(tripId, 'bills')
    .where('imageKeys', 'array-contains-any', keys)
    .get();
  const usedKeys: string[] = bills.docs
    .filter(bill => !bill.get('deleted'))
    .flatMap(bill => bill.get('imageKeys'));
  await Promise.all(keys.filter(key => !usedKeys.includes(key)).map(key => mediaStore.delete(key)));
}
