import { buildBill, buildLine, DEFAULT_TIME } from '../support/builders';
import { readTripDocument, seedTripDocuments } from './support/documents';
import { callFunction, firestore, getErrorCode } from './support/server';
import { createTrip } from './support/trips';

let tripId, alex;

beforeAll(async () => {
  ({ tripId, alex } = await createTrip());
});
afterEach(() => jest.restoreAllMocks());

function seedLine(overrides) {
  return seedTripDocuments(tripId, {
    bills: [buildBill({ language: 'de' })],
    lines: [buildLine({ textOriginal: 'Kaffee', ...overrides })],
  });
}

async function translateLine(targetLanguage = 'en') {
  await callFunction(alex, 'translateBills', {
    tripId,
    billIds: ['bill-1', 'missing'],
    targetLanguage,
  });
  return readTripDocument(tripId, 'lines', 'line-1');
}

/** Runs `action` just before the next read-write transaction starts. */
function runBeforeNextWrite(action) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  jest.spyOn(firestore, 'runTransaction').mockImplementation(async (body, options) => {
    if (!options?.readOnly) {
      await action();
    }
    return runTransaction(body, options);
  });
}

test('adds the missing language beside the others', async () => {
  await seedLine({ translations: { fr: 'Petit noir' } });
  const line = await translateLine();
  expect(line.translations).toEqual({ fr: 'Petit noir', en: 'Coffee' });
  expect(line.updatedAt).toBeGreaterThan(DEFAULT_TIME);
});

test('leaves a correction untouched', async () => {
  await seedLine({ translations: { en: 'Flat white' } });
  expect(await translateLine()).toMatchObject({
    translations: { en: 'Flat white' },
    updatedAt: DEFAULT_TIME,
  });
});

test.each(['Xqzv 77', ''])('writes an entry for the untranslatable text %p', async textOriginal => {
  await seedLine({ textOriginal });
  expect((await translateLine()).translations).toEqual({ en: textOriginal });
});

test('writes nothing for a text that was edited meanwhile', async () => {
  await seedLine({});
  runBeforeNextWrite(() => seedLine({ textOriginal: 'Tee' }));
  expect((await translateLine()).translations).toEqual({});
});

test('keeps a correction that was made meanwhile', async () => {
  await seedLine({});
  runBeforeNextWrite(() => seedLine({ translations: { en: 'Flat white' } }));
  expect((await translateLine()).translations).toEqual({ en: 'Flat white' });
});

test('refuses an unsupported language', async () => {
  expect(await getErrorCode(translateLine('tlh'))).toBe('invalidRequest');
});
