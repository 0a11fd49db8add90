import { readTrip, readTripDocument } from './support/documents';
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

const LEAVE = { type: 'leaveTrip' };
const REMOVE_SAM = { type: 'removeMember', memberId: 'sam' };

test.each(['removeMember', 'undoPlaceholderPick', 'replaceJoinCode', 'setHomeCurrency'])(
  'only the creator may take the action %s',
  async type => {
    const { tripId, alex, mia } = await createTrip('Mia');
    const action = { type, memberId: alex.memberId, homeCurrency: 'CHF' };
    expect(await getErrorCode(manageTrip(mia, tripId, action))).toBe('notTripCreator');
  },
);

describe('leaving', () => {
  test('ends the access and keeps the name', async () => {
    const { tripId, alex, mia } = await createTrip('Mia');
    await manageTrip(mia, tripId, LEAVE);
    const trip = await readTrip(tripId);
    expect(trip).toMatchObject({ memberUserIds: [alex.userId], activeMemberIds: [alex.memberId] });
    expect(trip.memberIdsByUserId).toEqual({ [alex.userId]: alex.memberId });
    expect(await readTripDocument(tripId, 'members', mia.memberId)).toMatchObject({
      name: 'Mia',
      userId: null,
      deleted: false,
    });
  });

  test.each([
    ['mia', -1000],
    ['alex', 1000],
  ])('is refused to %s with a balance of %i', async (name, amount) => {
    const trip = await createTrip('Mia');
    await seedDebt(trip.tripId, trip.mia.memberId, trip.alex.memberId);
    await expect(manageTrip(trip[name], trip.tripId, LEAVE)).rejects.toEqual({
      code: 'balanceNotZero',
      params: { amount, currency: 'EUR' },
    });
  });

  test('is refused with a foreign debt converted at its date’s rate', async () => {
    const { tripId, alex, mia } = await createTrip('Mia');
    await seedDebt(tripId, mia.memberId, alex.memberId, { currency: 'CHF', date: '2026-02-10' });
    // 10.00 CHF at 0.9123 per EUR.
    await expect(manageTrip(mia, tripId, LEAVE)).rejects.toMatchObject({
      params: { amount: -1096, currency: 'EUR' },
    });
  });

  test('is allowed once the debt is paid', async () => {
    const { tripId, alex, mia } = await createTrip('Mia');
    await seedDebt(tripId, mia.memberId, alex.memberId);
    await sendCommand(mia, buildPayment(tripId, mia.memberId, alex.memberId));
    expect(await getErrorCode(manageTrip(mia, tripId, LEAVE))).toBeNull();
  });

  test('is refused over a missing rate only to those on that bill', async () => {
    const { tripId, alex, mia, jo } = await createTrip('Mia', 'Jo');
    await seedDebt(tripId, mia.memberId, alex.memberId, { currency: 'RUB' });
    expect(await getErrorCode(manageTrip(mia, tripId, LEAVE))).toBe('rateMissing');
    expect(await getErrorCode(manageTrip(jo, tripId, LEAVE))).toBeNull();
  });

  test('passes the creator’s role to the longest-standing account', async () => {
    const { tripId, joinCode, alex } = await createTrip();
    await addPlaceholder(alex, tripId);
    const mia = await joinTrip(await createUser('Mia'), joinCode);
    await joinTrip(await createUser('Sam'), joinCode, 'sam');
    await manageTrip(alex, tripId, LEAVE);
    expect((await readTrip(tripId)).creatorId).toBe(mia.userId);
  });

  test('by the last account gives the role to the next who joins', async () => {
    const { tripId, joinCode, alex } = await createTrip();
    await manageTrip(alex, tripId, LEAVE);
    const mia = await joinTrip(await createUser('Mia'), joinCode);
    expect((await readTrip(tripId)).creatorId).toBe(mia.userId);
  });
});

describe('removeMember', () => {
  test('lets the creator remove a settled account', async () => {
    const { tripId, alex, mia } = await createTrip('Mia');
    await manageTrip(alex, tripId, { type: 'removeMember', memberId: mia.memberId });
    expect((await readTrip(tripId)).memberUserIds).toEqual([alex.userId]);
  });

  test('deletes a placeholder that nothing refers to', async () => {
    const { tripId, mia } = await createTrip('Mia');
    await addPlaceholder(mia, tripId);
    await manageTrip(mia, tripId, REMOVE_SAM);
    expect(await readTripDocument(tripId, 'members', 'sam')).toMatchObject({ deleted: true });
    expect((await readTrip(tripId)).activeMemberIds).not.toContain('sam');
  });

  test('refuses a placeholder with a balance', async () => {
    const { tripId, alex } = await createTrip();
    await addPlaceholder(alex, tripId);
    await seedDebt(tripId, 'sam', alex.memberId);
    expect(await getErrorCode(manageTrip(alex, tripId, REMOVE_SAM))).toBe('balanceNotZero');
  });

  test('keeps the name of a settled placeholder who is on a bill', async () => {
    const { tripId, alex } = await createTrip();
    await addPlaceholder(alex, tripId);
    await seedDebt(tripId, 'sam', alex.memberId);
    await sendCommand(alex, buildPayment(tripId, 'sam', alex.memberId));
    await manageTrip(alex, tripId, REMOVE_SAM);
    expect(await readTripDocument(tripId, 'members', 'sam')).toMatchObject({
      deleted: false,
      leftAt: expect.any(Number),
    });
  });
});

describe('renamePlaceholder', () => {
  test('renames a placeholder', async () => {
    const { tripId, alex } = await createTrip();
    await addPlaceholder(alex, tripId);
    await manageTrip(alex, tripId, { type: 'renamePlaceholder', memberId: 'sam', name: 'Samira' });
    expect(await readTripDocument(tripId, 'members', 'sam')).toMatchObject({ name: 'Samira' });
  });

  test('refuses a member with an account', async () => {
    const { tripId, alex, mia } = await createTrip('Mia');
    const action = { type: 'renamePlaceholder', memberId: mia.memberId, name: 'Other' };
    expect(await getErrorCode(manageTrip(alex, tripId, action))).toBe('placeholderTaken');
  });
});

describe('undoPlaceholderPick', () => {
  test('restores the placeholder and lets its user join as new', async () => {
    const { tripId, joinCode, alex } = await createTrip();
    await addPlaceholder(alex, tripId);
    const mia = await joinTrip(await createUser('Mia'), joinCode, 'sam');
    await manageTrip(alex, tripId, { type: 'undoPlaceholderPick', memberId: 'sam' });
    expect((await readTrip(tripId)).memberUserIds).toEqual([alex.userId]);
    await joinTrip(mia, joinCode);
    expect(await readTripDocument(tripId, 'members', 'sam')).toMatchObject({
      name: 'Sam',
      userId: null,
      placeholderName: null,
      leftAt: null,
    });
  });

  test('lets a user who had left return to their former member', async () => {
    const { tripId, joinCode, alex, mia } = await createTrip('Mia');
    await addPlaceholder(alex, tripId);
    await manageTrip(mia, tripId, LEAVE);
    await joinTrip(mia, joinCode, 'sam');
    await manageTrip(alex, tripId, { type: 'undoPlaceholderPick', memberId: 'sam' });
    expect((await joinTrip(mia, joinCode)).memberId).toBe(mia.memberId);
  });

  test('refuses the creator’s own pick, which would be leaving with a balance', async () => {
    const { tripId, joinCode, alex } = await createTrip();
    await addPlaceholder(alex, tripId);
    const sam = await joinTrip(await createUser('Sam'), joinCode, 'sam');
    await manageTrip(alex, tripId, LEAVE);
    const action = { type: 'undoPlaceholderPick', memberId: 'sam' };
    expect(await getErrorCode(manageTrip(sam, tripId, action))).toBe('permissionDenied');
  });

  test('refuses a member who joined as new', async () => {
    const { tripId, alex, mia } = await createTrip('Mia');
    const action = { type: 'undoPlaceholderPick', memberId: mia.memberId };
    expect(await getErrorCode(manageTrip(alex, tripId, action))).toBe('memberNotFound');
  });
});

test('replaceJoinCode ends the old code and starts a new one', async () => {
  const { tripId, joinCode, alex } = await createTrip();
  await manageTrip(alex, tripId, { type: 'replaceJoinCode' });
  const user = await createUser();
  expect(await getErrorCode(joinTrip(user, joinCode))).toBe('joinCodeNotFound');
  expect(await getErrorCode(joinTrip(user, (await readTrip(tripId)).joinCode))).toBeNull();
});

describe('setHomeCurrency', () => {
  const action = { type: 'setHomeCurrency', homeCurrency: 'CHF' };

  test('changes the currency of an empty trip', async () => {
    const { tripId, alex } = await createTrip();
    await manageTrip(alex, tripId, action);
    expect((await readTrip(tripId)).homeCurrency).toBe('CHF');
  });

  test('is refused once the trip has a bill', async () => {
    const { tripId, alex } = await createTrip();
    await seedDebt(tripId, alex.memberId, alex.memberId);
    expect(await getErrorCode(manageTrip(alex, tripId, action))).toBe('homeCurrencyFixed');
  });

  test('is refused once the trip has a payment', async () => {
    const { tripId, alex, mia } = await createTrip('Mia');
    await sendCommand(mia, buildPayment(tripId, mia.memberId, alex.memberId));
    expect(await getErrorCode(manageTrip(alex, tripId, action))).toBe('homeCurrencyFixed');
  });
});
