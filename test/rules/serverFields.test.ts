import { deleteField, doc, increment, setDoc, updateDoc, writeBatch } from 'firebase/firestore';
import { MAX_MEMBER_NAME_LENGTH, MAX_TRIP_NAME_LENGTH } from '../../domain/limits';
import { buildTripFields, isAllowed, NOW, setUpRules, USER } from './rulesFixture';

const USER_PATH = 'users/user-alex';
const SCAN = { userId: 'user-alex', source: 'free', status: 'failed' };
const PURCHASE = { userId: 'user-alex', product: 'tripPass', tripId: null, status: 'refunded' };

const { clients, seedDocuments, seedTrip } = setUpRules();
let tripPath;

beforeAll(async () => {
  tripPath = await seedTrip();
  await seedDocuments('', {
    [USER_PATH]: USER,
    'scans/scan-1': SCAN,
    'purchases/purchase-1': PURCHASE,
  });
});

function getOwnerRef(path) {
  return doc(clients.owner, path.replace('{trip}', tripPath));
}

function canUpdate(path, changes) {
  return isAllowed(updateDoc(getOwnerRef(path), changes));
}

describe.each([
  ['the pass', '{trip}', buildTripFields(), { passActive: true, updatedAt: NOW }],
  ['the pass buyer', '{trip}', buildTripFields(), { passBuyerId: 'alex', updatedAt: NOW }],
  ['the creator', '{trip}', buildTripFields(), { creatorId: 'user-mia', updatedAt: NOW }],
  [
    'the member list',
    '{trip}',
    buildTripFields(),
    { memberUserIds: ['user-alex'], updatedAt: NOW },
  ],
  [
    'a placeholder’s user',
    '{trip}/members/sam',
    { name: 'Sam' },
    { userId: 'user-alex', updatedAt: NOW },
  ],
  ['free scans', USER_PATH, USER, { freeScansLeft: 3 }],
  ['pack scans', USER_PATH, USER, { packScansLeft: increment(10) }],
  ['pass credits', USER_PATH, USER, { passCreditsLeft: 1 }],
  ['the store account token', USER_PATH, USER, { storeAccountToken: 'another' }],
  ['a scan', 'scans/scan-1', SCAN, { status: 'done' }],
  ['a purchase', 'purchases/purchase-1', PURCHASE, { status: 'paid' }],
])('no client sets %s', (_name, path, fields, changes) => {
  const forgedFields = { ...fields, ...changes };

  test('by create', async () => {
    // The outsider has no profile, so their own id names a missing document in every collection.
    const newPath = `${getOwnerRef(path).parent.path}/user-outsider`;
    expect(await isAllowed(setDoc(doc(clients.outsider, newPath), forgedFields))).toBe(false);
    expect(await isAllowed(setDoc(doc(clients.owner, newPath), forgedFields))).toBe(false);
  });

  test('by update', async () => {
    expect(await canUpdate(path, changes)).toBe(false);
  });

  test('by delete and re-create', async () => {
    const ref = getOwnerRef(path);
    const batch = writeBatch(clients.owner).delete(ref).set(ref, forgedFields);
    expect(await isAllowed(batch.commit())).toBe(false);
  });
});

describe('a profile update', () => {
  test.each([
    ['the longest name', { displayName: 'ü'.repeat(MAX_MEMBER_NAME_LENGTH) }],
    ['a language', { language: 'de' }],
    ['both fields', { displayName: '美亜 🌸', language: 'ja' }],
  ])('is allowed with %s', async (_name, changes) => {
    expect(await canUpdate(USER_PATH, changes)).toBe(true);
  });

  test.each([
    ['an empty name', { displayName: '' }],
    ['a blank name', { displayName: ' \u00a0\u3000\n' }],
    ['an oversized name', { displayName: 'x'.repeat(MAX_MEMBER_NAME_LENGTH + 1) }],
    ['a numeric name', { displayName: 7 }],
    ['a malformed language', { language: 'en_US' }],
    ['a deleted language', { language: deleteField() }],
    ['a deleted counter', { freeScansLeft: deleteField() }],
    ['an extra field', { isAdmin: true }],
  ])('is refused with %s', async (_name, changes) => {
    expect(await canUpdate(USER_PATH, changes)).toBe(false);
  });
});

describe('a trip update', () => {
  test.each([
    ['the longest name', { name: 'x'.repeat(MAX_TRIP_NAME_LENGTH) }],
    ['a status', { status: 'archived' }],
  ])('is allowed with %s', async (_name, changes) => {
    expect(await canUpdate('{trip}', { updatedAt: NOW, ...changes })).toBe(true);
  });

  test.each([
    ['an empty name', { name: '' }],
    ['an oversized name', { name: 'x'.repeat(MAX_TRIP_NAME_LENGTH + 1) }],
    [
      'a name that is oversized in UTF-16 units',
      { name: '🏔'.repeat(MAX_TRIP_NAME_LENGTH / 2 + 1) },
    ],
    ['an unknown status', { status: 'deleted' }],
    ['a forged updatedAt', { name: 'Lisbon', updatedAt: new Date(0) }],
    ['a home currency', { homeCurrency: 'JPY' }],
    ['a join code', { joinCode: 'AAAAAA' }],
    ['active members', { activeMemberIds: ['alex', 'jo'] }],
    ['another member id for the caller', { 'memberIdsByUserId.user-alex': 'mia' }],
    ['an extra field', { note: 'x' }],
  ])('is refused with %s', async (_name, changes) => {
    expect(await canUpdate('{trip}', { updatedAt: NOW, ...changes })).toBe(false);
  });
});
