import { buildMember } from '../../../test/support/builders';
import { listMemberActions } from './memberActions';

const creator = buildMember({ id: 'alex' });
const member = buildMember({ id: 'mia' });
const pickedPlaceholder = buildMember({ id: 'samuel', placeholderName: 'Sam' });
const placeholder = buildMember({ id: 'jo', userId: null });
const formerMember = buildMember({ id: 'kim', userId: null, leftAt: 1 });
const membership = {
  trip: { creatorId: 'user-alex' },
  members: [creator, member, pickedPlaceholder, placeholder, formerMember],
};

test('any member may rename or remove a placeholder', () => {
  expect(listMemberActions(membership, member.id, placeholder)).toEqual(['rename', 'remove']);
});

test('a member has no actions for another account', () => {
  expect(listMemberActions(membership, member.id, pickedPlaceholder)).toEqual([]);
});

test('the creator may remove another account', () => {
  expect(listMemberActions(membership, creator.id, member)).toEqual(['remove']);
});

test('the creator may undo the pick of a placeholder', () => {
  expect(listMemberActions(membership, creator.id, pickedPlaceholder)).toEqual([
    'undoPick',
    'remove',
  ]);
});

test.each([creator, formerMember])('the creator has no actions for $name', target => {
  expect(listMemberActions(membership, creator.id, target)).toEqual([]);
});
