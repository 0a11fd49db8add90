import './mockNativeModules';
import { createDeviceMediaStore } from '../../dev/phone/deviceMediaStore';

const KEY = 'trips/t/scans/s/p';
const FILE = { bytes: Uint8Array.of(0, 128, 255), mime: 'image/jpeg' };

const serverStore = { put: jest.fn(), get: jest.fn(async () => null), delete: jest.fn() };
const store = createDeviceMediaStore(serverStore);

beforeEach(() => store.put(KEY, FILE.bytes, FILE.mime));

test('returns a stored file from the device', async () => {
  expect(await store.get(KEY)).toEqual(FILE);
});

test('also writes a file to the server store', () => {
  expect(serverStore.put).toHaveBeenLastCalledWith(KEY, FILE.bytes, FILE.mime);
});

test('reads a file of another member from the server store', async () => {
  serverStore.get.mockResolvedValueOnce(FILE);
  expect(await store.get('trips/t/scans/other/p')).toBe(FILE);
});

test('deletes a file from both stores', async () => {
  await store.delete(KEY);
  expect(await store.get(KEY)).toBeNull();
  expect(serverStore.delete).toHaveBeenLastCalledWith(KEY);
});

test('deleting a missing key succeeds', async () => {
  await expect(store.delete('trips/t/scans/missing/p')).resolves.toBeUndefined();
});
