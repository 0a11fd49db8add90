import { buildMember, buildMembers, buildTripData } from '../test/support/builders';
import {
  canManageBill,
  canManagePayment,
  canRemoveClaim,
  canRemoveMember,
  isPlaceholder,
} from './permissions';

const tripData = buildTripData({
  members: [
    ...buildMembers(['creator', 'mia', 'sam', 'jo', 'kim']),
    buildMember({ id: 'placeholder', userId: null }),
    buildMember({ id: 'former', userId: null, leftAt: 1 }),
  ],
});
const ACCOUNT_MEMBER_IDS = ['creator', 'mia', 'sam', 'jo', 'kim'];

function listAllowedActors(isAllowed) {
  return [...tripData.members.map(member => member.id), 'unknown'].filter(isAllowed);
}

test('a member who left is not a placeholder', () => {
  expect(tripData.members.filter(isPlaceholder).map(member => member.id)).toEqual(['placeholder']);
});

test.each([
  ['mia', 'sam', ['mia', 'sam']],
  ['mia', 'placeholder', ['mia']],
  ['former', 'former', ['creator']],
  ['former', 'sam', ['creator', 'sam']],
  ['mia', 'former', ['creator', 'mia']],
  ['placeholder', 'placeholder', ['creator']],
])('a bill created by %s and paid by %s is managed by %j', (createdBy, payerMemberId, expected) => {
  const bill = { createdBy, payerMemberId };
  expect(listAllowedActors(actorId => canManageBill(tripData, actorId, bill))).toEqual(expected);
});

test.each([
  ['kim', ['mia', 'sam', 'jo', 'kim']],
  ['jo', ['mia', 'sam', 'jo']],
  ['placeholder', ACCOUNT_MEMBER_IDS],
  ['former', ACCOUNT_MEMBER_IDS],
])('a claim by jo for %s is removable by %j', (memberId, expected) => {
  const bill = { createdBy: 'mia', payerMemberId: 'sam' };
  const claim = { byMemberId: 'jo', memberId };
  expect(listAllowedActors(actorId => canRemoveClaim(tripData, actorId, bill, claim))).toEqual(
    expected,
  );
});

test.each([
  ['mia', 'sam', ['mia', 'sam']],
  ['placeholder', 'sam', ACCOUNT_MEMBER_IDS],
  ['mia', 'former', ACCOUNT_MEMBER_IDS],
])('a payment from %s to %s is managed by %j', (fromMemberId, toMemberId, expected) => {
  const transfer = { fromMemberId, toMemberId };
  expect(listAllowedActors(actorId => canManagePayment(tripData, actorId, transfer))).toEqual(
    expected,
  );
});

test.each([
  ['mia', ['creator', 'mia']],
  ['creator', ['creator']],
  ['placeholder', ACCOUNT_MEMBER_IDS],
  ['former', []],
])('the member %s is removable by %j', (memberId, expected) => {
  const member = tripData.members.find(({ id }) => id === memberId);
  expect(listAllowedActors(actorId => canRemoveMember(tripData, actorId, member))).toEqual(
    expected,
  );
});
