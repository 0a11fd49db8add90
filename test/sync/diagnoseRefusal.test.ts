import { seedTrip } from '../../dev/seed/seedTrip';
import { diagnoseRefusal } from '../../src/services/firebase/diagnoseRefusal';
import { createUser } from '../support/clients';
import { buildClaimCommand } from '../support/commands';

test('a refused claim whose bill is open again gets the code that the outbox retries', async () => {
  const alex = await createUser();
  const lines = [{ text: 'Coffee', amount: 300 }];
  const { id: tripId, bills, memberIds } = await seedTrip({ members: [alex], bills: [{ lines }] });
  const lineKey = { tripId, billId: bills[0].id, lineId: bills[0].lineIds[0] };

  const code = await diagnoseRefusal(alex.firestore, buildClaimCommand(lineKey, memberIds.Alex));

  expect(code).toBe('unknown');
});
