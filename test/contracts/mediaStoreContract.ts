import { randomUUID } from 'node:crypto';
import { MAX_FILE_BYTES } from '../../domain/limits';
import { formatPageKey, type MediaStore } from '../../domain/media';

export interface MediaStoreFixture {
  mediaStore: MediaStore;
  /** A trip whose keys `mediaStore` may use. */
  tripId: string;
}

const ALL_BYTE_VALUES = Uint8Array.from({ length: 256 }, (_, index) => index);

/** Declares the tests that every MediaStore must pass. */
export function describeMediaStoreContract(
  name: string,
  createFixture: () => Promise<MediaStoreFixture>,
) {
  describe(`${name} as a MediaStore`, () => {
    let mediaStore, tripId;
    let key;

    beforeAll(async () => {
      ({ mediaStore, tripId } = await createFixture());
    });
    beforeEach(() => {
      key = formatPageKey({ tripId, scanId: randomUUID(), pageId: 'page-1' });
    });

    test('returns the bytes and the MIME type that were put', async () => {
      await mediaStore.put(key, ALL_BYTE_VALUES, 'image/jpeg');
      const { bytes, mime } = await mediaStore.get(key);
      expect([...bytes]).toEqual([...ALL_BYTE_VALUES]);
      expect(mime).toBe('image/jpeg');
    });

    test('stores only the viewed part of a larger buffer', async () => {
      await mediaStore.put(key, ALL_BYTE_VALUES.subarray(10, 13), 'image/jpeg');
      expect([...(await mediaStore.get(key)).bytes]).toEqual([10, 11, 12]);
    });

    test('stores a PDF of the largest size', async () => {
      await mediaStore.put(key, new Uint8Array(MAX_FILE_BYTES), 'application/pdf');
      expect((await mediaStore.get(key)).bytes.length).toBe(MAX_FILE_BYTES);
    });

    test('replaces a file when a put is retried', async () => {
      await mediaStore.put(key, ALL_BYTE_VALUES, 'image/jpeg');
      await mediaStore.put(key, Uint8Array.of(1), 'image/jpeg');
      expect([...(await mediaStore.get(key)).bytes]).toEqual([1]);
    });

    test('returns null for a missing key', async () => {
      expect(await mediaStore.get(key)).toBeNull();
    });

    test('deletes a key and not the keys that it prefixes', async () => {
      await mediaStore.put(key, ALL_BYTE_VALUES, 'image/jpeg');
      await mediaStore.put(`${key}0`, ALL_BYTE_VALUES, 'image/jpeg');
      await mediaStore.delete(key);
      expect(await mediaStore.get(key)).toBeNull();
      expect(await mediaStore.get(`${key}0`)).not.toBeNull();
    });

    test('deletes a missing key without an error', async () => {
      await expect(mediaStore.delete(key)).resolves.toBeUndefined();
    });
  });
}
