import {
  buildClaim,
  buildClaims,
  buildLine,
  DEFAULT_MEMBER_IDS,
} from '../../test/support/builders';
import { listLostClaims, planShareLostClaims } from './lostUnits';
import { replayClaims } from './replayClaims';

const LINE = buildLine({ qty: 2 });

describe('listLostClaims', () => {
  test.each([
    ['sam', 1],
    ['jo', 1],
    ['mia', 0],
  ])('a late claim by sam for jo is listed for %s %i times', (memberId, expectedCount) => {
    const claims = [
      ...buildClaims(['alex', 'mia']),
      buildClaim({ memberId: 'jo', byMemberId: 'sam' }),
    ];
    expect(listLostClaims(replayClaims(LINE, claims), memberId)).toHaveLength(expectedCount);
  });
});

describe('planShareLostClaims', () => {
  test('two late taps join the winner once and are both removed', () => {
    const claims = buildClaims(['alex', 'mia', 'sam', 'sam']);
    const { refusedClaims } = replayClaims(LINE, claims);
    expect(planShareLostClaims(refusedClaims, DEFAULT_MEMBER_IDS)).toEqual({
      claimsToAdd: [{ memberId: 'sam', splitGroupId: `claim_${claims[1].id}`, units: 1 }],
      claimsToRemove: claims.slice(2),
    });
  });

  test('is refused when the loser is the winner', () => {
    const { refusedClaims } = replayClaims(LINE, buildClaims(['alex', 'mia', 'mia']));
    expect(planShareLostClaims(refusedClaims, DEFAULT_MEMBER_IDS)).toBeNull();
  });

  test('is refused for a member who has left', () => {
    const { refusedClaims } = replayClaims(LINE, buildClaims(['alex', 'mia', 'sam']));
    expect(planShareLostClaims(refusedClaims, ['alex', 'mia'])).toBeNull();
  });
});
