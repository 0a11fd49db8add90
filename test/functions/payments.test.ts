import { getSettlementId } from '../../domain/protocol/commands';
import { listTripDocuments, readTripDocument } from './support/documents';
import { getErrorCode } from './support/server';
import {
  addPlaceholder,
  buildPayment,
  createTrip,
  createUser,
  joinTrip,
  manageTrip,
  seedDebt,
  sendCommand,
} from './support/trips';

let tripId, joinCode, alex, mia;
let payment;

beforeEach(async () => {
  ({ tripId, joinCode, alex, mia } = await createTrip('Mia'));
  payment = buildPayment(tripId, mia.memberId, alex.memberId);
});

function listSettlements() {
  return listTripDocuments(tripId, 'settlements');
}

function undoPayment(user) {
  return sendCommand(user, { type: 'undoPayment', tripId, settlementId: getSettlementId(payment) });
}

describe('recordPayment', () => {
  test('makes one payment when both parties mark the same row', async () => {
    await sendCommand(mia, payment);
    await sendCommand(alex, payment);
    expect(await listSettlements()).toMatchObject([
      { ...payment.transfer, status: 'paid', byMemberId: mia.memberId },
    ]);
  });

  test('makes a second payment of the same amount once the first was seen', async () => {
    await sendCommand(mia, payment);
    await sendCommand(mia, { ...payment, priorPaymentCount: 1 });
    expect(await listSettlements()).toHaveLength(2);
  });

  test('is refused to a third member', async () => {
    const jo = await joinTrip(await createUser('Jo'), joinCode);
    expect(await getErrorCode(sendCommand(jo, payment))).toBe('notPaymentParty');
  });

  test('is allowed to any member for a placeholder', async () => {
    await addPlaceholder(alex, tripId);
    await sendCommand(mia, buildPayment(tripId, 'sam', alex.memberId));
    expect(await listSettlements()).toMatchObject([
      { fromMemberId: 'sam', byMemberId: mia.memberId },
    ]);
  });

  test('is allowed for a member who left', async () => {
    await manageTrip(mia, tripId, { type: 'leaveTrip' });
    expect(await getErrorCode(sendCommand(alex, payment))).toBeNull();
  });

  test('refuses a party outside the trip', async () => {
    expect(
      await getErrorCode(sendCommand(mia, buildPayment(tripId, mia.memberId, 'other-member'))),
    ).toBe('memberNotFound');
  });

  test('refuses an amount in a former home currency', async () => {
    await manageTrip(alex, tripId, { type: 'setHomeCurrency', homeCurrency: 'JPY' });
    expect(await getErrorCode(sendCommand(mia, { ...payment, homeCurrency: 'EUR' }))).toBe(
      'homeCurrencyChanged',
    );
  });

  test('refuses a payment to oneself', async () => {
    expect(
      await getErrorCode(sendCommand(mia, buildPayment(tripId, mia.memberId, mia.memberId))),
    ).toBe('invalidRequest');
  });
});

describe('undoPayment', () => {
  test('is allowed to the other party', async () => {
    await sendCommand(mia, payment);
    await undoPayment(alex);
    expect(await listSettlements()).toMatchObject([{ status: 'undone' }]);
  });

  test('is not reverted by the other party’s late marking of the same row', async () => {
    await sendCommand(mia, payment);
    await undoPayment(mia);
    await sendCommand(alex, payment);
    expect(await listSettlements()).toMatchObject([{ status: 'undone' }]);
  });

  test('is refused to a third member', async () => {
    await sendCommand(mia, payment);
    expect(await getErrorCode(undoPayment(await joinTrip(await createUser('Jo'), joinCode)))).toBe(
      'notPaymentParty',
    );
  });

  test('refuses an unknown payment', async () => {
    expect(await getErrorCode(undoPayment(mia))).toBe('paymentNotFound');
  });
});

describe('the rate dates that the phone showed', () => {
  const rateDates = { CHF: '2026-02-09' };

  async function payBill(billOverrides) {
    await seedDebt(tripId, mia.memberId, alex.memberId, { currency: 'CHF', ...billOverrides });
    await sendCommand(mia, {
      ...payment,
      rateDatesByBillId: { 'bill-1': rateDates, unsynced: rateDates },
    });
  }

  async function readPinnedRateDates() {
    return (await readTripDocument(tripId, 'bills', 'bill-1')).pinnedRateDates;
  }

  test('are pinned, and stay pinned after an undo', async () => {
    await payBill({});
    await undoPayment(mia);
    expect(await readPinnedRateDates()).toEqual(rateDates);
  });

  test('do not replace an earlier pin', async () => {
    await payBill({ pinnedRateDates: { CHF: '2026-02-10' } });
    expect(await readPinnedRateDates()).toEqual({ CHF: '2026-02-10' });
  });

  test.each([{ currency: 'USD' }, { date: '2026-02-05' }, { date: '2026-08-10' }])(
    'are not pinned on a bill changed to %j',
    async changes => {
      await payBill(changes);
      expect(await readPinnedRateDates()).toBeNull();
    },
  );
});
