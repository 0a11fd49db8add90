import { assertForSeeds } from '../../test/support/assertProperty';
import {
  buildClaim,
  buildClaims,
  buildLine,
  DEFAULT_MEMBER_IDS,
  markClaimRemoved,
} from '../../test/support/builders';
import { formatUnits } from '../../test/support/claimUnits';
import { buildRandomClaims, createRandom } from '../../test/support/randomTrip';
import { addFractions, createFraction, toMixedNumber } from '../money/fraction';
import { getMemberUnits, replayClaims } from './replayClaims';
import { getSplitGroupId } from './splitGroupId';

const UNIT_SPLIT = { splitGroupId: getSplitGroupId('unit', 'line-1', 1) };

function replayLine(qty, claims) {
  return replayClaims(buildLine({ qty }), claims);
}

test('all distinct claimers share a single item', () => {
  const lineClaims = replayLine(1, buildClaims(['alex', 'mia', 'mia', 'sam']));
  expect(formatUnits(lineClaims)).toEqual({ alex: '1/3', mia: '1/3', sam: '1/3' });
});

test('a member added twice to a split counts once', () => {
  const lineClaims = replayLine(3, buildClaims(['alex', 'mia', 'mia'], UNIT_SPLIT));
  expect(formatUnits(lineClaims)).toEqual({ alex: '1/2', mia: '1/2' });
});

test('a plain unit and half of a split make 1½', () => {
  const lineClaims = replayLine(3, [buildClaim(), ...buildClaims(['alex', 'sam'], UNIT_SPLIT)]);
  expect(toMixedNumber(getMemberUnits(lineClaims, 'alex'))).toEqual({
    whole: 1,
    numerator: 1,
    denominator: 2,
  });
});

test('a split keeps its unit when its first member leaves', () => {
  const [first, second] = buildClaims(['alex', 'mia'], UNIT_SPLIT);
  expect(formatUnits(replayLine(2, [markClaimRemoved(first), second]))).toEqual({ mia: '1/1' });
});

test('a split frees its unit when its last member leaves', () => {
  const claims = buildClaims(['alex', 'mia'], UNIT_SPLIT).map(markClaimRemoved);
  expect(replayLine(2, claims)).toMatchObject({ freeUnits: 2, splitGroups: [] });
});

test('a group takes only the units that are free', () => {
  const lineSplit = { splitGroupId: getSplitGroupId('line', 'line-1', 1), units: 3 };
  const claims = [buildClaim(), ...buildClaims(['mia', 'sam', 'jo'], lineSplit)];
  expect(formatUnits(replayLine(3, claims))).toEqual({
    alex: '1/1',
    mia: '2/3',
    sam: '2/3',
    jo: '2/3',
  });
});

describe('a race for the last unit', () => {
  const [first, winner, loser] = buildClaims(['alex', 'mia', 'sam']);

  test('refuses the later claim and names the winner', () => {
    expect(replayLine(2, [loser, winner, first]).refusedClaims).toMatchObject([
      { claim: loser, winnerMemberIds: ['mia'] },
    ]);
  });

  test('is decided by id at equal times', () => {
    const claims = [first, { ...winner, id: 'b' }, { ...loser, id: 'a', at: winner.at }];
    expect(formatUnits(replayLine(2, claims))).toEqual({ alex: '1/1', sam: '1/1' });
  });

  test('never counts the refused claim, even after a unit is freed', () => {
    const lineClaims = replayLine(2, [first, markClaimRemoved(winner), loser]);
    expect(lineClaims).toMatchObject({ freeUnits: 1, countedClaims: [first] });
  });

  test('counts a claim that arrives after a unit is freed', () => {
    const claims = [first, markClaimRemoved(winner), loser, buildClaim({ memberId: 'jo' })];
    expect(formatUnits(replayLine(2, claims))).toEqual({ alex: '1/1', jo: '1/1' });
  });

  test('frees no unit when the refused claim is removed', () => {
    const lineClaims = replayLine(2, [first, winner, markClaimRemoved(loser)]);
    expect(lineClaims).toMatchObject({ freeUnits: 0, refusedClaims: [] });
  });
});

test('a removal stamped before its claim still removes it', () => {
  expect(replayLine(2, [buildClaim({ at: 10, removedAt: 5 })]).freeUnits).toBe(2);
});

describe('random claims', () => {
  function buildRandomLine(seed) {
    const random = createRandom(seed);
    const line = buildLine({ qty: random.nextInteger(1, 8) });
    return { line, claims: buildRandomClaims(random, [line], DEFAULT_MEMBER_IDS, 12) };
  }

  test('claimed and free units add up to the quantity', () => {
    assertForSeeds(seed => {
      const { line, claims } = buildRandomLine(seed);
      const { claimers, freeUnits } = replayClaims(line, claims);
      const units = claimers
        .map(claimer => claimer.units)
        .reduce(addFractions, createFraction(freeUnits, 1));
      expect(toMixedNumber(units)).toMatchObject({ whole: line.qty, numerator: 0 });
    }, 300);
  });

  test('array order changes nothing', () => {
    assertForSeeds(seed => {
      const { line, claims } = buildRandomLine(seed);
      expect(replayClaims(line, [...claims].reverse())).toEqual(replayClaims(line, claims));
    });
  });
});
