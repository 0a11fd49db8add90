import { seedTrip } from '../../../dev/seed/seedTrip';
import { createUser } from '../../support/clients';
import { startSyncClient, type SyncClient } from './syncClient';

const runningClients: SyncClient[] = [];

afterEach(() => Promise.all(runningClients.splice(0).map(client => client.kill())));

/** Seeds Alex's trip with a bill of three coffees that Mia paid, and starts Mia's app. */
export async function openSyncedTrip() {
  const [alex, mia] = await Promise.all([createUser(), createUser({ displayName: 'Mia' })]);
  const lines = [{ text: 'Kaffee', qty: 3, amount: 900 }];
  const trip = await seedTrip({
    members: [alex, mia],
    bills: [{ createdBy: 'Alex', payer: 'Mia', language: 'de', lines }],
  });
  const client = await startSyncClient(mia, trip.id);
  runningClients.push(client);

  const billKey = { tripId: trip.id, billId: trip.bills[0].id };
  return {
    alex,
    trip,
    client,
    billKey,
    lineKey: { ...billKey, lineId: trip.bills[0].lineIds[0] },
    memberId: trip.memberIds.Mia,
    getBill: () => client.getTripData(trip.id).bills.find(({ bill }) => bill.id === billKey.billId),
  };
}
