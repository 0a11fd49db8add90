import crypto from 'node:crypto';
import { MAX_MEMBERS_PER_TRIP } from '../../domain/limits';
import { buildMembers } from '../support/builders';
import {
  listTripDocuments,
  readTrip,
  readTripDocument,
  seedTripDocuments,
} from './support/documents';
import { callFunction, firestore, getErrorCode } from './support/server';
import {
  addPlaceholder,
  createIdentity,
  createTrip,
  createUser,
  joinTrip,
  manageTrip,
} from './support/trips';

const WRONG_CODE = 'ZZZZZ9';

afterEach(() => jest.restoreAllMocks());

function previewInvitation(user, joinCode) {
  return callFunction(user, 'previewInvitation', { joinCode });
}

async function sendWrongGuesses(user, guessCount) {
  for (let index = 0; index < guessCount; index++) {
    expect(await getErrorCode(previewInvitation(user, WRONG_CODE))).toBe('joinCodeNotFound');
  }
}

describe('createTrip', () => {
  test('makes the caller its creator and only member', async () => {
    const { tripId, alex } = await createTrip();
    expect(await readTrip(tripId)).toMatchObject({
      joinCode: expect.stringMatching(/^[A-Z2-9]{6}$/),
      creatorId: alex.userId,
      memberUserIds: [alex.userId],
      passActive: false,
    });
    expect(await listTripDocuments(tripId, 'members')).toMatchObject([
      { name: 'Alex', userId: alex.userId },
    ]);
  });

  test('changes nothing when it is repeated', async () => {
    const { tripId, alex } = await createTrip();
    const trip = await readTrip(tripId);
    await callFunction(alex, 'createTrip', { tripId, name: 'Other', homeCurrency: 'CHF' });
    expect(await readTrip(tripId)).toEqual(trip);
  });

  test('draws another code when the first is taken', async () => {
    await firestore.doc('joinCodes/AAAAAA').set({ tripId: 'other-trip' });
    const alphabetIndexes = [0, 0, 0, 0, 0, 0, 1, 1, 1, 1, 1, 1];
    jest.spyOn(crypto, 'randomInt').mockImplementation(() => alphabetIndexes.shift());
    expect((await createTrip()).joinCode).toBe('BBBBBB');
  });
});

describe('previewInvitation', () => {
  test('lists the members and placeholders without joining', async () => {
    const { tripId, joinCode, alex } = await createTrip();
    await addPlaceholder(alex, tripId);
    expect(await previewInvitation(await createUser(), joinCode)).toEqual({
      tripId,
      tripName: 'Swiss Alps',
      isAlreadyMember: false,
      members: [
        { id: alex.memberId, name: 'Alex', colorIndex: 0, isPlaceholder: false },
        { id: 'sam', name: 'Sam', colorIndex: 1, isPlaceholder: true },
      ],
    });
  });

  test('accepts a code in lower case with a dash', async () => {
    const { tripId, joinCode, alex } = await createTrip();
    const typedCode = `${joinCode.slice(0, 3)}-${joinCode.slice(3)}`.toLowerCase();
    expect(await previewInvitation(alex, typedCode)).toMatchObject({
      tripId,
      isAlreadyMember: true,
    });
  });
});

describe('guessing codes', () => {
  test('is refused after ten wrong guesses, even with the right code', async () => {
    const { joinCode } = await createTrip();
    const user = await createUser();
    await sendWrongGuesses(user, 10);
    expect(await getErrorCode(previewInvitation(user, joinCode))).toBe('tooManyAttempts');
    expect(await getErrorCode(joinTrip(user, joinCode))).toBe('tooManyAttempts');
  });

  test('is not reset by a right code', async () => {
    const { joinCode, alex } = await createTrip();
    await sendWrongGuesses(alex, 9);
    await previewInvitation(alex, joinCode);
    await sendWrongGuesses(alex, 1);
    expect(await getErrorCode(previewInvitation(alex, WRONG_CODE))).toBe('tooManyAttempts');
  });

  test('gets at most ten answers to 30 concurrent guesses', async () => {
    const user = await createUser();
    const guesses = Array.from({ length: 30 }, () =>
      getErrorCode(previewInvitation(user, WRONG_CODE)),
    );
    const refusals = (await Promise.all(guesses)).filter(code => code === 'tooManyAttempts');
    expect(refusals.length).toBeGreaterThanOrEqual(20);
  });

  test('is allowed again when the guesses have expired', async () => {
    const { joinCode, alex } = await createTrip();
    await sendWrongGuesses(alex, 10);
    const attempts = await firestore
      .collection(`users/${alex.userId}/joinAttempts`)
      .listDocuments();
    await Promise.all(attempts.map(attempt => attempt.update({ expiresAt: new Date(0) })));
    expect(await getErrorCode(previewInvitation(alex, joinCode))).toBeNull();
  });
});

describe('joinTrip', () => {
  test('adds a member and indexes it on the trip', async () => {
    const { tripId, alex, mia } = await createTrip('Mia');
    expect(await readTripDocument(tripId, 'members', mia.memberId)).toMatchObject({
      name: 'Mia',
      colorIndex: 1,
    });
    expect(await readTrip(tripId)).toMatchObject({
      memberUserIds: [alex.userId, mia.userId],
      activeMemberIds: [alex.memberId, mia.memberId],
    });
  });

  test('keeps the first member when a user joins twice', async () => {
    const { tripId, joinCode, alex, mia } = await createTrip('Mia');
    await addPlaceholder(alex, tripId);
    expect((await joinTrip(mia, joinCode, 'sam')).memberId).toBe(mia.memberId);
    expect(await readTripDocument(tripId, 'members', 'sam')).toMatchObject({ userId: null });
  });

  test('gives a picked placeholder to the user, under the same member id', async () => {
    const { tripId, joinCode, alex } = await createTrip();
    await addPlaceholder(alex, tripId);
    const user = await joinTrip(await createUser('Samira'), joinCode, 'sam');
    expect(user.memberId).toBe('sam');
    expect(await readTripDocument(tripId, 'members', 'sam')).toMatchObject({
      userId: user.userId,
      name: 'Samira',
      placeholderName: 'Sam',
    });
  });

  test('gives a placeholder to one of two users who pick it at once', async () => {
    const { tripId, joinCode, alex } = await createTrip();
    await addPlaceholder(alex, tripId);
    const users = [await createUser(), await createUser()];
    const errorCodes = await Promise.all(
      users.map(user => getErrorCode(joinTrip(user, joinCode, 'sam'))),
    );
    expect(errorCodes).toEqual(expect.arrayContaining([null, 'placeholderTaken']));
    const winner = users[errorCodes.indexOf(null)];
    expect((await readTrip(tripId)).memberUserIds).toEqual([alex.userId, winner.userId]);
  });

  test('returns their former member to a user who left', async () => {
    const { tripId, joinCode, mia } = await createTrip('Mia');
    await manageTrip(mia, tripId, { type: 'leaveTrip' });
    expect((await joinTrip(mia, joinCode)).memberId).toBe(mia.memberId);
    expect(await readTripDocument(tripId, 'members', mia.memberId)).toMatchObject({ leftAt: null });
  });

  test('refuses the member of someone who left as a placeholder', async () => {
    const { tripId, joinCode, mia } = await createTrip('Mia');
    await manageTrip(mia, tripId, { type: 'leaveTrip' });
    expect(await getErrorCode(joinTrip(await createUser(), joinCode, mia.memberId))).toBe(
      'memberNotFound',
    );
  });

  test('refuses a user without a profile', async () => {
    const { joinCode } = await createTrip();
    expect(await getErrorCode(joinTrip(createIdentity(), joinCode))).toBe('profileMissing');
  });
});

describe('a trip with 50 members', () => {
  let trip;

  beforeAll(async () => {
    trip = await createTrip();
    const memberIds = Array.from(
      { length: MAX_MEMBERS_PER_TRIP - 1 },
      (_, index) => `guest-${index}`,
    );
    await seedTripDocuments(trip.tripId, {
      members: buildMembers(memberIds).map(member => ({ ...member, userId: null })),
    });
  });

  test('refuses a new member', async () => {
    expect(await getErrorCode(joinTrip(await createUser(), trip.joinCode))).toBe(
      'memberLimitReached',
    );
  });

  test('refuses a new placeholder', async () => {
    expect(await getErrorCode(addPlaceholder(trip.alex, trip.tripId))).toBe('memberLimitReached');
  });

  test('lets a user pick a placeholder', async () => {
    expect((await joinTrip(await createUser(), trip.joinCode, 'guest-0')).memberId).toBe('guest-0');
  });
});
