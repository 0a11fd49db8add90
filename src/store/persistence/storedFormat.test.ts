// The sample is what phones hold. If a test here fails, add a migration and keep the sample as it is.
import storedValues from '../../../test/support/storedFormatV1.json';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { openOfflineStore } from '../../../test/support/offlineStore';
import { selectPurchaseIntents } from '../purchases/purchaseIntents';
import { selectTripLedger } from '../selectors/ledgerSelectors';

const ACCOUNT_PREFIX = 'tabaway/v1/accounts/user-alex/';

let state;

beforeAll(async () => {
  const texts = Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]);
  const { store } = await openOfflineStore(createMemoryStorage(new Map(texts)));
  state = store.getState();
});

test.each(['userData', 'rates'])('opens the %s of version 1 unchanged', name => {
  expect(state[name]).toEqual(storedValues[`${ACCOUNT_PREFIX}cache/${name}`]);
});

test('opens the outbox of version 1 unchanged', () => {
  const outboxKeys = Object.keys(storedValues).filter(key => key.includes('/outbox/'));

  expect(state.outbox).toEqual(outboxKeys.map(key => storedValues[key]));
});

test('opens all 14 command types of version 1', () => {
  expect(new Set(state.outbox.map(entry => entry.command.type)).size).toBe(14);
});

test('opens an unfinished purchase of version 1', () => {
  expect(selectPurchaseIntents(state)).toMatchObject([{ product: 'tripPass', tripId: 'trip-1' }]);
});

test('derives the balances from the trip and the outbox of version 1', () => {
  const { balancesByMemberId } = selectTripLedger(state, 'trip-1').balances;

  // Mia owes 20.00 and paid 5.00. Sam owes 3.30 CHF at 0.9123 per EUR.
  expect(Object.fromEntries(balancesByMemberId)).toEqual({ alex: 1862, mia: -1500, sam: -362 });
});
