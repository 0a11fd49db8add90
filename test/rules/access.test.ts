import { randomUUID } from 'node:crypto';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import { TRIP_COLLECTIONS } from '../../domain/documents/tripData';
import { buildMember, buildRate, buildSettlement } from '../support/builders';
import {
  buildAmountBillFields,
  buildBillFields,
  buildClaimFields,
  buildLineFields,
  buildShareFields,
  buildTripFields,
  isAllowed,
  NOW,
  ROLES,
  setUpRules,
  USER,
  writeDocuments,
} from './rulesFixture';

const OWNER = ['owner'];
const MEMBERS = ['member', 'owner'];
const SIGNED_IN = ['outsider', 'formerMember', 'member', 'owner'];
const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'];

const isOwnedByOwner = where('userId', '==', ROLES.owner.userId);

// `path` names a seeded document, `fields` or `buildBatch` a valid new one, and `changes` a valid
// update. An operation that `allowed` omits is denied to every role.
const COLLECTIONS = [
  {
    path: 'users/user-alex',
    fields: USER,
    changes: { displayName: 'Alexandra' },
    allowed: { get: OWNER, update: OWNER },
  },
  {
    path: '{trip}',
    fields: buildTripFields(),
    changes: { name: 'Lisbon', updatedAt: NOW },
    allowed: { get: MEMBERS, update: OWNER },
  },
  {
    path: '{trip}/members/alex',
    fields: buildMember(),
    changes: { name: 'Alexandra', updatedAt: NOW },
    allowed: { get: MEMBERS, list: MEMBERS },
  },
  {
    path: '{trip}/bills/bill-1',
    buildBatch: (id, createdBy) => ({ [`bills/${id}`]: buildBillFields({ createdBy }) }),
    changes: { total: 1, updatedAt: NOW },
    allowed: { get: MEMBERS, list: MEMBERS, create: MEMBERS },
  },
  {
    path: '{trip}/lines/line-1',
    buildBatch: (id, createdBy) => ({
      [`bills/${id}`]: buildBillFields({ createdBy }),
      [`lines/${id}`]: buildLineFields({ billId: id }),
    }),
    changes: { amount: 1, updatedAt: NOW },
    allowed: { get: MEMBERS, list: MEMBERS, create: MEMBERS },
  },
  {
    path: '{trip}/shares/bill-1_alex',
    buildBatch: (id, createdBy) => ({
      [`bills/${id}`]: buildAmountBillFields({ createdBy }),
      [`shares/${id}_alex`]: buildShareFields({ billId: id }),
    }),
    changes: { amount: 1, updatedAt: NOW },
    allowed: { get: MEMBERS, list: MEMBERS, create: MEMBERS },
  },
  {
    path: '{trip}/claims/claim-1',
    buildBatch: (id, byMemberId) => ({ [`claims/${id}`]: buildClaimFields({ byMemberId }) }),
    changes: { removedAt: NOW, updatedAt: NOW },
    allowed: { get: MEMBERS, list: MEMBERS, create: MEMBERS, update: OWNER },
  },
  {
    path: '{trip}/settlements/settlement-1',
    fields: buildSettlement(),
    changes: { status: 'undone', updatedAt: NOW },
    allowed: { get: MEMBERS, list: MEMBERS },
  },
  {
    path: 'scans/scan-1',
    fields: { userId: 'user-alex', source: 'free', status: 'done', isDraft: true },
    changes: { isDraft: false },
    filters: [isOwnedByOwner, where('isDraft', '==', true)],
    allowed: { get: OWNER, list: OWNER },
  },
  {
    path: 'purchases/purchase-1',
    fields: { userId: 'user-alex', product: 'tripPass', tripId: null, status: 'pending' },
    changes: { status: 'paid' },
    filters: [isOwnedByOwner],
    allowed: { get: OWNER, list: OWNER },
  },
  {
    path: 'rates/CHF_2026-02-10',
    fields: buildRate(),
    changes: { value: '2' },
    allowed: { get: SIGNED_IN, list: SIGNED_IN },
  },
  ...[
    'joinCodes/ABC234',
    'freeScanGrants/hash-1',
    'refunds/purchase-1',
    'rateDays/ecb_2026-02-10',
    'rateFeeds/ecb',
    'users/user-alex/commandReceipts/command-1',
    'users/user-alex/formerMemberships/trip-1',
    'users/user-alex/joinAttempts/attempt-1',
    'users/user-alex/scanAttempts/attempt-1',
    'unknown/document-1',
  ].map(path => ({ path, fields: { userId: 'user-alex' }, changes: { count: 1 }, allowed: {} })),
];

const { clients, seedDocuments, seedTrip } = setUpRules();
let tripPath;

beforeAll(async () => {
  tripPath = await seedTrip();
  const rootDocuments = COLLECTIONS.filter(({ path }) => !path.startsWith('{trip}'));
  await seedDocuments(
    '',
    Object.fromEntries(rootDocuments.map(({ path, fields }) => [path, fields])),
  );
});

function sendRequest(role, operation, { path, fields, buildBatch, changes, filters = [] }) {
  const firestore = clients[role];
  const ref = doc(firestore, path.replace('{trip}', tripPath));
  const senders = {
    get: () => getDoc(ref),
    list: () => getDocs(query(ref.parent, ...filters)),
    create: () =>
      buildBatch
        ? writeDocuments(firestore, tripPath, buildBatch(randomUUID(), ROLES[role].memberId))
        : writeDocuments(firestore, ref.parent.path, { [randomUUID()]: fields }),
    update: () => updateDoc(ref, changes),
    delete: () => deleteDoc(ref),
  };
  return senders[operation]();
}

describe.each(COLLECTIONS)('$path', collectionCase => {
  test.each(OPERATIONS)('allows %s to the expected roles only', async operation => {
    const allowedRoles = [];
    for (const role of Object.keys(ROLES)) {
      if (await isAllowed(sendRequest(role, operation, collectionCase))) {
        allowedRoles.push(role);
      }
    }
    expect(allowedRoles).toEqual(collectionCase.allowed[operation] ?? []);
  });
});

describe('queries', () => {
  function listTrips(firestore, filter) {
    return getDocs(query(collection(firestore, 'trips'), filter));
  }

  test('a user lists their own trips', async () => {
    const trips = await listTrips(
      clients.member,
      where('memberUserIds', 'array-contains', 'user-mia'),
    );
    expect(trips.docs.map(trip => trip.ref.path)).toEqual([tripPath]);
  });

  test.each([
    ['another user', where('memberUserIds', 'array-contains', 'user-mia')],
    ['join code', where('joinCode', '==', 'ABC234')],
  ])('nobody lists trips by %s', async (_name, filter) => {
    expect(await isAllowed(listTrips(clients.outsider, filter))).toBe(false);
  });

  test.each(TRIP_COLLECTIONS)('a member lists changed %s', async name => {
    const changed = query(
      collection(clients.member, tripPath, name),
      where('updatedAt', '>', new Date(0)),
    );
    expect((await getDocs(changed)).empty).toBe(false);
  });

  test.each(TRIP_COLLECTIONS)('nobody lists %s across trips', async name => {
    expect(await isAllowed(getDocs(collectionGroup(clients.owner, name)))).toBe(false);
  });

  test.each(['{trip}/bills/missing', '{trip}/claims/missing', 'users/user-mia'])(
    'a member sees that %s does not exist',
    async path => {
      const snapshot = await getDoc(doc(clients.member, path.replace('{trip}', tripPath)));
      expect(snapshot.exists()).toBe(false);
    },
  );
});
