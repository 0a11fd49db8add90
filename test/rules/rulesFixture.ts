import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setLogLevel, writeBatch } from 'firebase/firestore';
import { resolveFromRoot } from '../../dev/stack/paths';
import {
  buildBill,
  buildClaim,
  buildLine,
  buildMember,
  buildSettlement,
  buildShare,
  buildTrip,
  DEFAULT_TIME,
} from '../support/builders';

export const NOW = serverTimestamp();

/** The owner created the trip and each seeded document. The member "sam" is a placeholder. */
export const ROLES = {
  signedOut: { userId: null, memberId: 'alex' },
  outsider: { userId: 'user-outsider', memberId: 'alex' },
  formerMember: { userId: 'user-jo', memberId: 'jo' },
  member: { userId: 'user-mia', memberId: 'mia' },
  owner: { userId: 'user-alex', memberId: 'alex' },
};

export const USER = {
  displayName: 'Alex',
  language: 'en',
  freeScansLeft: 0,
  packScansLeft: 0,
  passCreditsLeft: 0,
  storeAccountToken: randomUUID(),
  createdAt: NOW,
};

const MEMBERS = [
  buildMember({ id: 'alex' }),
  buildMember({ id: 'mia' }),
  buildMember({ id: 'sam', userId: null }),
  buildMember({ id: 'jo', userId: null, leftAt: DEFAULT_TIME }),
];

/** An override of undefined omits the field. */
function toFields(document, overrides) {
  const fields = { ...document, id: undefined, updatedAt: NOW, ...overrides };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

export function buildTripFields(overrides = {}) {
  return toFields(buildTrip({}, MEMBERS), { createdAt: NOW, ...overrides });
}

export function buildBillFields(overrides = {}) {
  return toFields(buildBill(), { createdAt: NOW, ...overrides });
}

export function buildAmountBillFields(overrides = {}) {
  return buildBillFields({ kind: 'amount', splitMode: 'equal', ...overrides });
}

export function buildLineFields(overrides = {}) {
  return toFields(buildLine(), overrides);
}

export function buildShareFields(overrides = {}) {
  return toFields(buildShare(), overrides);
}

export function buildClaimFields(overrides = {}) {
  return toFields(buildClaim(), { at: NOW, ...overrides });
}

/** Writes `documentsByPath` in one batch. Its paths are relative to `parentPath`. */
export function writeDocuments(firestore, parentPath, documentsByPath) {
  const batch = writeBatch(firestore);
  for (const [path, fields] of Object.entries(documentsByPath)) {
    batch.set(doc(firestore, `${parentPath}/${path}`), fields);
  }
  return batch.commit();
}

/** Resolves to false only for a refusal by the rules. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return false;
  }
}

/** Loads the rules into a project that only the calling test file uses. */
export function setUpRules() {
  const clients = {};
  let environment;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { rules: readFileSync(resolveFromRoot('firestore.rules'), 'utf8') },
    });
    for (const [role, { userId }] of Object.entries(ROLES)) {
      const context = userId
        ? environment.authenticatedContext(userId)
        : environment.unauthenticatedContext();
      clients[role] = context.firestore();
    }
  });

  function seedDocuments(parentPath, documentsByPath) {
    return environment.withSecurityRulesDisabled(context =>
      writeDocuments(context.firestore(), parentPath, documentsByPath),
    );
  }

  /** Returns the path of a new trip that has one document in each collection. */
  async function seedTrip({ trip = {}, bill = {}, line = {}, claim = {} } = {}) {
    const tripPath = `trips/${randomUUID()}`;
    await seedDocuments(tripPath, {
      '': buildTripFields(trip),
      ...Object.fromEntries(MEMBERS.map(member => [`members/${member.id}`, toFields(member, {})])),
      'bills/bill-1': buildBillFields(bill),
      'lines/line-1': buildLineFields(line),
      'shares/bill-1_alex': buildShareFields(),
      'claims/claim-1': buildClaimFields(claim),
      'settlements/settlement-1': toFields(
        buildSettlement({ fromMemberId: 'alex', toMemberId: 'mia' }),
        {},
      ),
    });
    return tripPath;
  }

  return { clients, seedDocuments, seedTrip };
}
