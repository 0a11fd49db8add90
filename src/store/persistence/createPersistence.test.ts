import { TRANSLATION_LANGUAGES } from '../../../domain/languages';
import {
  MAX_LINE_TEXT_LENGTH,
  MAX_LINES_PER_BILL,
  MAX_MEMBERS_PER_TRIP,
} from '../../../domain/limits';
import { buildBillData, buildClaim, buildTripData } from '../../../test/support/builders';
import { buildClaimCommand, buildCreateBillCommand } from '../../../test/support/commands';
import { openOfflineStore } from '../../../test/support/offlineStore';
import { saveLocalRecord } from '../localRecords';
import { submitCommand } from '../outbox/outboxThunks';
import { selectTripData } from '../selectors/tripSelectors';
import { tripsReceived } from '../slices/userDataSlice';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;
const LINE = { tripId: 'trip-1', billId: 'bill-1', lineId: 'line-1' };

const tripData = buildTripData({
  bills: [
    buildBillData({ lines: [{ qty: 3 }], claims: [{ memberId: 'mia' }] }),
    buildBillData({ bill: { id: 'bill-2' }, lines: [{ id: 'line-2' }] }),
  ],
});

async function storeTripAndClaim() {
  const phone = await openOfflineStore();
  await phone.receiveTrip(tripData);
  await phone.store.dispatch(submitCommand(buildClaimCommand(LINE, 'alex')));
  return phone;
}

async function getReopenedState(storage, userId?: string) {
  return (await openOfflineStore(storage, userId)).store.getState();
}

function findKey(storage, keyPart: string) {
  return [...storage.values.keys()].find(key => key.includes(keyPart));
}

test('reopens a stored trip whole', async () => {
  const { storage, receiveTrip } = await openOfflineStore();
  await receiveTrip(tripData);

  expect(selectTripData(await getReopenedState(storage), 'trip-1')).toEqual(tripData);
});

test('reopens the outbox in its order', async () => {
  const { store, storage } = await openOfflineStore();
  const commands = Array.from({ length: 12 }, () => buildClaimCommand(LINE, 'alex'));
  await Promise.all(commands.map(command => store.dispatch(submitCommand(command))));
  storage.getAllKeys = async () => [...storage.values.keys()].reverse();

  expect((await getReopenedState(storage)).outbox.map(entry => entry.command)).toEqual(commands);
});

test('reopens a local record', async () => {
  const { store, storage } = await openOfflineStore();
  await store.dispatch(saveLocalRecord('draft', { merchant: 'Taxi' }));

  expect((await getReopenedState(storage)).localRecords).toEqual({ draft: { merchant: 'Taxi' } });
});

test('writes only the bill that changed and the manifest', async () => {
  const { storage, receiveTrip, receiveChanges } = await openOfflineStore();
  await receiveTrip(tripData);
  const setMany = jest.spyOn(storage, 'setMany');

  await receiveChanges({ claims: [buildClaim({ memberId: 'sam' })] });

  expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toEqual([
    findKey(storage, 'bills/bill-1'),
    findKey(storage, 'manifest'),
  ]);
});

test.each([
  ['truncated', (storage, key) => storage.values.set(key, '{"bills":[')],
  ['of another shape', (storage, key) => storage.values.set(key, '{"bills":[1]}')],
  ['missing', (storage, key) => storage.values.delete(key)],
])('a chunk that is %s drops the trip with its cursor, not the outbox', async (_name, damage) => {
  const { storage } = await storeTripAndClaim();
  damage(storage, findKey(storage, 'bills/bill-2'));

  const state = await getReopenedState(storage);

  expect(state.syncedTrips).toEqual({});
  expect(state.outbox).toHaveLength(1);
  expect(findKey(storage, 'cache/trips/')).toBeUndefined();
});

test('keeps the outbox when the storage cannot read the cache', async () => {
  const { storage } = await storeTripAndClaim();
  const { getMany } = storage;
  storage.getMany = keys =>
    keys.some(key => key.includes('/cache/'))
      ? Promise.reject(new Error('too big'))
      : getMany(keys);

  expect((await getReopenedState(storage)).outbox).toHaveLength(1);
});

test('keeps a command that was rejected with an error code of another release', async () => {
  const { storage } = await storeTripAndClaim();
  const key = findKey(storage, '/outbox/');
  const entry = JSON.parse(storage.values.get(key));
  const error = { code: 'retiredCode' };
  storage.values.set(key, JSON.stringify({ ...entry, status: 'rejected', error }));

  expect((await getReopenedState(storage)).outbox).toMatchObject([{ error: { code: 'unknown' } }]);
});

test('reports a command that cannot be stored, and stores it with the next one', async () => {
  const { store, storage } = await openOfflineStore();
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));

  const firstSubmission = store.dispatch(submitCommand(buildClaimCommand(LINE, 'alex')));
  await expect(firstSubmission).rejects.toMatchObject({ code: 'storageFailed' });
  await store.dispatch(submitCommand(buildClaimCommand(LINE, 'alex')));

  expect((await getReopenedState(storage)).outbox).toHaveLength(2);
});

test('removes the documents of a trip that the user has left', async () => {
  const { store, storage, persistence } = await storeTripAndClaim();

  store.dispatch(tripsReceived([]));
  await persistence.flush();

  expect(findKey(storage, 'cache/trips/')).toBeUndefined();
});

test('shows another account nothing', async () => {
  const { storage } = await storeTripAndClaim();

  const { userData, outbox, syncedTrips } = await getReopenedState(storage, 'user-mia');

  expect([userData.trips, outbox, syncedTrips]).toEqual([[], [], {}]);
});

test('clearCache keeps only the outbox', async () => {
  const { storage, persistence } = await storeTripAndClaim();

  await persistence.clearCache('user-alex');

  expect([...storage.values.keys()]).toEqual([expect.stringContaining('/outbox/')]);
});

test('clearAccount keeps nothing', async () => {
  const { storage, persistence } = await storeTripAndClaim();

  await persistence.clearAccount('user-alex');

  expect(storage.values.size).toBe(0);
});

test("the largest bill stays below Android's limit for one value", async () => {
  const { store, storage, receiveTrip } = await openOfflineStore();
  const text = '寿'.repeat(MAX_LINE_TEXT_LENGTH);
  const translations = Object.fromEntries(TRANSLATION_LANGUAGES.map(language => [language, text]));
  const lines = Array(MAX_LINES_PER_BILL).fill({ textOriginal: text, translations });
  const claims = Array(MAX_LINES_PER_BILL * MAX_MEMBERS_PER_TRIP).fill({});
  const command = buildCreateBillCommand('trip-1', 'alex', Array(MAX_LINES_PER_BILL).fill(1));
  for (const line of command.content.lines) {
    Object.assign(line, { textOriginal: text, translations: { ja: text } });
  }

  await receiveTrip(buildTripData({ bills: [buildBillData({ lines, claims })] }));
  await store.dispatch(submitCommand(command));

  const byteCounts = [...storage.values.values()].map(value => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});
