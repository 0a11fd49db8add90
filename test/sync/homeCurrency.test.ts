import { seedTrip } from '../../dev/seed/seedTrip';
import { callFunction, createUser } from '../support/clients';
import { buildCreateBillCommand, buildRenameBillCommand } from '../support/commands';
import { fetchServerDocuments } from './support/serverTrip';
import { startSyncClient } from './support/syncClient';

let alex, trip, client;

beforeEach(async () => {
  const mia = await createUser({ displayName: 'Mia' });
  alex = await createUser();
  trip = await seedTrip({ members: [alex, mia] });
  client = await startSyncClient(mia, trip.id);
  client.setOnline(false);
  const creation = buildCreateBillCommand(trip.id, trip.memberIds.Mia);
  Object.assign(creation.content.bill, { currency: 'CHF', chargedAmount: 1000 });
  await client.submitCommand(creation);
});

afterEach(() => client.kill());

function changeHomeCurrency() {
  const action = { type: 'setHomeCurrency', homeCurrency: 'JPY' } as const;
  return callFunction(alex, 'manageTrip', { tripId: trip.id, action });
}

async function syncBills() {
  client.setOnline(true);
  await client.waitForOutbox();
  return (await fetchServerDocuments(trip.id)).bills;
}

test('a queued bill keeps its card charge while the home currency is the same', async () => {
  expect(await syncBills()).toMatchObject([{ chargedAmount: 1000 }]);
});

test('a bill with a card charge counts as sent when it is sent again', async () => {
  await client.submitCommand(client.getOutbox()[0].command);

  await syncBills();

  expect(client.getOutbox()).toEqual([]);
});

test('a queued bill drops a card charge in the former home currency', async () => {
  await changeHomeCurrency();

  expect(await syncBills()).toMatchObject([{ total: 900, chargedAmount: null }]);
});

test('a queued edit drops a card charge in the former home currency', async () => {
  const [billData] = client.getTripData(trip.id).bills;
  await client.submitCommand(buildRenameBillCommand(trip.id, billData, 'Edited'));
  await changeHomeCurrency();

  expect(await syncBills()).toMatchObject([{ merchant: 'Edited', chargedAmount: null }]);
});
