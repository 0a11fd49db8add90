import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describeMediaStoreContract } from '../../test/contracts/mediaStoreContract';
import { createFileMediaStore } from './fileMediaStore';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'tabaway-media-'));
const mediaStore = createFileMediaStore(rootDirectory);

afterAll(() => rmSync(rootDirectory, { recursive: true }));

describeMediaStoreContract('the file store', async () => ({ mediaStore, tripId: 'trip-1' }));

test('refuses a key that leaves its directory', async () => {
  await expect(mediaStore.get('trips/../scans/../page')).rejects.toThrow('is not a page key');
});
