import { getAuth } from 'firebase-admin/auth';
import { buildBill } from '../support/builders';
import {
  hasDocument,
  listTripDocuments,
  readTrip,
  readTripDocument,
  readUser,
  seedTripDocuments,
  updateUser,
} from './support/documents';
import { callFunction, createServer, firestore, getErrorCode, mediaStore } from './support/server';
import {
  createIdentity,
  createTrip,
  createUser,
  joinTrip,
  scanReceipt,
  seedDebt,
} from './support/trips';

const PROFILE = { displayName: 'Kim', language: 'en' };

describe('createProfile', () => {
  test('grants three free scans', async () => {
    expect(await readUser(await createUser(' Kim '))).toMatchObject({
      displayName: 'Kim',
      freeScansLeft: 3,
      packScansLeft: 0,
      passCreditsLeft: 0,
    });
  });

  test('changes nothing when it is repeated', async () => {
    const user = await createUser('Kim');
    await updateUser(user, { freeScansLeft: 1 });
    const profile = await readUser(user);
    await createUser('Other', user);
    expect(await readUser(user)).toEqual(profile);
  });

  test('grants no free scans to the address of a deleted account', async () => {
    const user = await createUser('Kim', createIdentity('kim@example.com'));
    await callFunction(user, 'deleteAccount', {});
    const newUser = await createUser('Kim', createIdentity('Kim@Example.com'));
    expect(await readUser(newUser)).toMatchObject({ freeScansLeft: 0 });
  });

  test('keeps only a hash of the address', async () => {
    await createUser();
    const { docs } = await firestore.collection('freeScanGrants').get();
    expect(docs[0].id).toMatch(/^[0-9a-f]{64}$/);
    expect(docs[0].data()).toEqual({});
  });

  test('refuses an unverified address', async () => {
    const identity = { ...createIdentity(), isEmailVerified: false };
    expect(await getErrorCode(callFunction(identity, 'createProfile', PROFILE))).toBe(
      'permissionDenied',
    );
  });

  test('refuses to run without a hash key', async () => {
    const server = createServer({ emailHashKey: { getValue: () => '', secrets: [] } });
    expect(
      await getErrorCode(server.callFunction(createIdentity(), 'createProfile', PROFILE)),
    ).toBe('unavailable');
  });
});

test('a late display name event writes the current name to every trip', async () => {
  const { tripId, alex } = await createTrip();
  const otherTrip = await createTrip();
  const { memberId } = await joinTrip(alex, otherTrip.joinCode);
  const userRef = firestore.doc(`users/${alex.userId}`);
  const before = await userRef.get();
  await updateUser(alex, { displayName: 'Al' });
  const after = await userRef.get();
  await updateUser(alex, { displayName: 'Alexandra' });

  await createServer().functions.syncDisplayName.run({
    data: { before, after },
    params: { userId: alex.userId },
  });

  expect(await readTripDocument(tripId, 'members', alex.memberId)).toMatchObject({
    name: 'Alexandra',
  });
  expect(await readTripDocument(otherTrip.tripId, 'members', memberId)).toMatchObject({
    name: 'Alexandra',
  });
});

describe('deleteAccount', () => {
  test('removes the Auth user and the profile with its records', async () => {
    const { mia } = await createTrip('Mia');
    await getAuth().createUser({ uid: mia.userId, email: mia.email });
    await callFunction(mia, 'deleteAccount', {});
    expect(await getErrorCode(getAuth().getUser(mia.userId))).toBe('auth/user-not-found');
    expect(await hasDocument(`users/${mia.userId}`)).toBe(false);
    expect(await firestore.doc(`users/${mia.userId}`).listCollections()).toEqual([]);
  });

  test('leaves a debt on the trip, under the member’s name', async () => {
    const { tripId, alex, mia } = await createTrip('Mia');
    await seedDebt(tripId, mia.memberId, alex.memberId);
    await callFunction(mia, 'deleteAccount', {});
    expect(await listTripDocuments(tripId, 'shares')).toMatchObject([
      { memberId: mia.memberId, amount: 1000, deleted: false },
    ]);
    expect(await readTripDocument(tripId, 'members', mia.memberId)).toMatchObject({
      name: 'Mia',
      userId: null,
      leftAt: expect.any(Number),
      deleted: false,
    });
  });

  test('passes the creator’s role on', async () => {
    const { tripId, alex, mia } = await createTrip('Mia');
    await callFunction(alex, 'deleteAccount', {});
    expect(await readTrip(tripId)).toMatchObject({
      creatorId: mia.userId,
      memberUserIds: [mia.userId],
    });
  });

  test('deletes scans and draft pictures, and keeps the pictures of bills', async () => {
    const { tripId, mia } = await createTrip('Mia');
    const draft = await scanReceipt(mia, tripId);
    const saved = await scanReceipt(mia, tripId);
    await seedTripDocuments(tripId, { bills: [buildBill({ imageKeys: saved.imageKeys })] });
    await callFunction(mia, 'deleteAccount', {});
    expect(await hasDocument(`scans/${saved.scanId}`)).toBe(false);
    expect(await mediaStore.get(draft.imageKeys[0])).toBeNull();
    expect(await mediaStore.get(saved.imageKeys[0])).not.toBeNull();
  });

  test('deletes a trip that no other account is in', async () => {
    const { tripId, joinCode, alex } = await createTrip();
    const { imageKeys } = await scanReceipt(alex, tripId);
    await seedTripDocuments(tripId, { bills: [buildBill({ imageKeys })] });
    await callFunction(alex, 'deleteAccount', {});
    expect(await hasDocument(`trips/${tripId}`)).toBe(false);
    expect(await hasDocument(`joinCodes/${joinCode}`)).toBe(false);
    expect(await listTripDocuments(tripId, 'bills')).toEqual([]);
    expect(await mediaStore.get(imageKeys[0])).toBeNull();
  });

  test('succeeds when it is repeated', async () => {
    const user = await createUser();
    await callFunction(user, 'deleteAccount', {});
    expect(await getErrorCode(callFunction(user, 'deleteAccount', {}))).toBeNull();
  });
});
