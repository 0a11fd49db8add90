import { buildClaims, buildLine, DEFAULT_MEMBER_IDS } from '../../test/support/builders';
import { previewShare } from './previewShare';
import { replayClaims } from './replayClaims';

function previewLineShare(qty, claims) {
  return previewShare(replayClaims(buildLine({ qty }), claims), DEFAULT_MEMBER_IDS);
}

describe('previewShare', () => {
  test('the claimers of a single item stay', () => {
    expect(previewLineShare(1, buildClaims(['mia']))).toEqual({
      units: 1,
      currentMemberIds: ['mia'],
      candidateIds: ['alex', 'sam', 'jo'],
    });
  });

  test('the free units are open to everyone', () => {
    expect(previewLineShare(3, buildClaims(['mia']))).toEqual({
      units: 2,
      currentMemberIds: [],
      candidateIds: DEFAULT_MEMBER_IDS,
    });
  });

  test('a line that is already shared is open to the other members', () => {
    const claims = buildClaims(['alex', 'mia'], { splitGroupId: 'line_line-1_1', units: 2 });
    expect(previewLineShare(2, claims)).toEqual({
      units: 2,
      currentMemberIds: ['alex', 'mia'],
      candidateIds: ['sam', 'jo'],
    });
  });
});
