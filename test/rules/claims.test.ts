import { randomUUID } from 'node:crypto';
import { doc, updateDoc } from 'firebase/firestore';
import { MAX_MEMBERS_PER_TRIP, MAX_QUANTITY } from '../../domain/limits';
import {
  buildBillFields,
  buildClaimFields,
  buildLineFields,
  isAllowed,
  NOW,
  setUpRules,
  writeDocuments,
} from './rulesFixture';

const PAST = new Date('2026-01-01');
const REMOVAL = { removedAt: NOW, updatedAt: NOW };

const { clients, seedDocuments, seedTrip } = setUpRules();
let tripPath;

beforeAll(async () => {
  tripPath = await seedTrip();
  await seedDocuments(await seedTrip(), {
    'bills/other-bill': buildBillFields(),
    'lines/other-line': buildLineFields({ billId: 'other-bill' }),
  });
});

function canCreateClaims(path, overrides = {}, claimCount = 1) {
  const claims = Array.from({ length: claimCount }, () => [
    `claims/${randomUUID()}`,
    buildClaimFields(overrides),
  ]);
  return isAllowed(writeDocuments(clients.owner, path, Object.fromEntries(claims)));
}

function canUpdateClaim(path, changes, firestore = clients.owner) {
  return isAllowed(updateDoc(doc(firestore, path, 'claims/claim-1'), changes));
}

describe('a new claim', () => {
  test.each([
    ['for another member', { memberId: 'mia' }],
    ['for a placeholder', { memberId: 'sam' }],
    ['in a split of several units', { splitGroupId: 'line-1_1', units: MAX_QUANTITY }],
  ])('is allowed %s', async (_name, overrides) => {
    expect(await canCreateClaims(tripPath, overrides)).toBe(true);
  });

  test('is allowed in a batch of 50', async () => {
    expect(
      await canCreateClaims(tripPath, { splitGroupId: 'line-1_1' }, MAX_MEMBERS_PER_TRIP),
    ).toBe(true);
  });

  test.each([
    ['a forged owner', { byMemberId: 'mia' }],
    ['a placeholder as its owner', { byMemberId: 'sam' }],
    ['a forged time', { at: PAST }],
    ['a forged updatedAt', { updatedAt: PAST }],
    ['removedAt set', { removedAt: NOW }],
    ['deleted set', { deleted: true }],
    ['a member who left', { memberId: 'jo' }],
    ['a member of another trip', { memberId: 'other-member' }],
    ['a line of another trip', { billId: 'other-bill', lineId: 'other-line' }],
    ['an extra field', { amount: 1 }],
    ['a missing field', { splitGroupId: undefined }],
    ['several units outside a split', { units: 2 }],
    ['fractional units', { splitGroupId: 'line-1_1', units: 0.5 }],
    ['negative units', { splitGroupId: 'line-1_1', units: -1 }],
    ['oversized units', { splitGroupId: 'line-1_1', units: MAX_QUANTITY + 1 }],
    ['a numeric splitGroupId', { splitGroupId: 1 }],
    ['an oversized splitGroupId', { splitGroupId: 'x'.repeat(129) }],
  ])('is refused with %s', async (_name, overrides) => {
    expect(await canCreateClaims(tripPath, overrides)).toBe(false);
  });

  test.each([
    ['a closed bill', { bill: { status: 'closed' } }],
    ['a deleted bill', { bill: { deleted: true } }],
    ['a deleted line', { line: { deleted: true } }],
    ['a line of another bill', { line: { billId: 'bill-2' } }],
  ])('is refused on %s', async (_name, seed) => {
    expect(await canCreateClaims(await seedTrip(seed))).toBe(false);
  });
});

describe('removing a claim', () => {
  test('is allowed to the member who tapped for another', async () => {
    expect(await canUpdateClaim(await seedTrip({ claim: { memberId: 'mia' } }), REMOVAL)).toBe(
      true,
    );
  });

  test('is refused to the member who owes but did not tap', async () => {
    const path = await seedTrip({ claim: { memberId: 'mia' } });
    expect(await canUpdateClaim(path, REMOVAL, clients.member)).toBe(false);
  });

  test('is refused to its owner after they left', async () => {
    const path = await seedTrip({ claim: { memberId: 'jo', byMemberId: 'jo' } });
    expect(await canUpdateClaim(path, REMOVAL, clients.formerMember)).toBe(false);
  });

  test('is refused on a closed bill', async () => {
    expect(await canUpdateClaim(await seedTrip({ bill: { status: 'closed' } }), REMOVAL)).toBe(
      false,
    );
  });

  test.each([
    ['a forged removedAt', { ...REMOVAL, removedAt: PAST }],
    ['an unchanged updatedAt', { removedAt: NOW }],
    ['another change', { ...REMOVAL, memberId: 'mia' }],
  ])('is refused with %s', async (_name, changes) => {
    expect(await canUpdateClaim(tripPath, changes)).toBe(false);
  });
});

describe('a removed claim', () => {
  test.each([
    ['removed again', REMOVAL],
    ['restored', { ...REMOVAL, removedAt: null }],
    ['overwritten by a resend', buildClaimFields()],
  ])('cannot be %s', async (_name, changes) => {
    expect(await canUpdateClaim(await seedTrip({ claim: { removedAt: PAST } }), changes)).toBe(
      false,
    );
  });
});
