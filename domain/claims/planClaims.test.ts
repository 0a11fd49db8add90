import * as v from 'valibot';
import { buildClaim, buildLine, markClaimRemoved } from '../../test/support/builders';
import { formatUnits } from '../../test/support/claimUnits';
import { claimSchema } from '../documents/claim';
import {
  planJoinSplit,
  planLeaveSplit,
  planMinus,
  planPlus,
  planShareLine,
  planShareLostUnit,
  planSplitAnother,
  planSplitOne,
} from './planClaims';
import { replayClaims } from './replayClaims';

/** A line whose claims change as plans are applied. */
function createLine(qty) {
  let claims = [];
  const getState = () => replayClaims(buildLine({ qty }), claims);

  function applyPlan({ claimsToAdd, claimsToRemove }) {
    claims = [
      ...claims.map(claim => (claimsToRemove.includes(claim) ? markClaimRemoved(claim) : claim)),
      ...claimsToAdd.map(newClaim => v.parse(claimSchema, buildClaim(newClaim))),
    ];
  }

  return {
    getState,
    applyPlan,
    getUnits: () => formatUnits(getState()),
    applyTap: (planner, ...args) => applyPlan(planner(getState(), ...args)),
    applyConcurrentTaps: (planner, memberIds) =>
      memberIds.map(memberId => planner(getState(), memberId)).forEach(applyPlan),
  };
}

describe('plus', () => {
  test('is refused after three taps on a line of three', () => {
    const line = createLine(3);
    ['alex', 'alex', 'alex'].forEach(memberId => line.applyTap(planPlus, memberId));
    expect(planPlus(line.getState(), 'alex')).toBeNull();
  });

  test('shares a single item that someone else has claimed', () => {
    const line = createLine(1);
    line.applyTap(planPlus, 'alex');
    line.applyTap(planPlus, 'mia');
    expect(line.getUnits()).toEqual({ alex: '1/2', mia: '1/2' });
  });

  test('is refused the second time on a single item', () => {
    const line = createLine(1);
    line.applyTap(planPlus, 'alex');
    expect(planPlus(line.getState(), 'alex')).toBeNull();
  });
});

describe('minus', () => {
  test('is refused without a claim', () => {
    expect(planMinus(createLine(3).getState(), 'alex')).toBeNull();
  });

  test("removes the member's most recent claim", () => {
    const line = createLine(3);
    line.applyTap(planPlus, 'alex');
    line.applyConcurrentTaps(planSplitOne, ['alex', 'mia']);
    line.applyTap(planMinus, 'alex');
    expect(line.getUnits()).toEqual({ alex: '1/1', mia: '1/1' });
  });

  test.each([
    ['single item', 1, planPlus],
    ['split', 3, planSplitOne],
  ])('removes a member who was added twice to a %s', (_, qty, planner) => {
    const line = createLine(qty);
    line.applyConcurrentTaps(planner, ['sam', 'sam']);
    line.applyTap(planMinus, 'sam');
    expect(line.getState().freeUnits).toBe(qty);
  });
});

describe('splits', () => {
  test('"Split one" on two phones at once shares one unit', () => {
    const line = createLine(3);
    line.applyConcurrentTaps(planSplitOne, ['alex', 'mia']);
    expect(line.getUnits()).toEqual({ alex: '1/2', mia: '1/2' });
  });

  test('"Split one" joins the existing split of a full line', () => {
    const line = createLine(2);
    line.applyTap(planSplitOne, 'alex');
    line.applyTap(planPlus, 'sam');
    line.applyTap(planSplitOne, 'mia');
    expect(line.getUnits()).toEqual({ alex: '1/2', mia: '1/2', sam: '1/1' });
  });

  test('"Split one" is refused for a member who is in a split', () => {
    const line = createLine(3);
    line.applyTap(planSplitOne, 'alex');
    expect(planSplitOne(line.getState(), 'alex')).toBeNull();
  });

  test('"Split one" is refused on a full line without a split', () => {
    const line = createLine(2);
    line.applyConcurrentTaps(planPlus, ['alex', 'mia']);
    expect(planSplitOne(line.getState(), 'sam')).toBeNull();
  });

  test('a member joins the second split', () => {
    const line = createLine(3);
    line.applyTap(planSplitOne, 'alex');
    line.applyTap(planSplitAnother, 'mia');
    line.applyTap(planJoinSplit, 'sam', line.getState().splitGroups[1].id);
    expect(line.getUnits()).toEqual({ alex: '1/1', mia: '1/2', sam: '1/2' });
  });

  test('leaving a split keeps a newer plain claim', () => {
    const line = createLine(3);
    line.applyTap(planSplitOne, 'alex');
    line.applyTap(planPlus, 'alex');
    line.applyTap(planLeaveSplit, 'alex', line.getState().splitGroups[0].id);
    expect(line.getState()).toMatchObject({ splitGroups: [], claimers: [{ plainUnits: 1 }] });
  });
});

describe('sharing a line', () => {
  test('divides two bottles among five', () => {
    const line = createLine(2);
    line.applyTap(planShareLine, ['alex', 'mia', 'sam', 'jo', 'kim']);
    expect(Object.values(line.getUnits())).toEqual(Array(5).fill('2/5'));
  });

  test.each([1, 2])('adds only new members to a shared line of %d', qty => {
    const line = createLine(qty);
    line.applyTap(planShareLine, ['alex', 'mia']);
    const plan = planShareLine(line.getState(), ['mia', 'sam']);
    expect(plan.claimsToAdd).toMatchObject([{ memberId: 'sam', units: qty }]);
  });

  test('does not merge with a simultaneous "Split one"', () => {
    const line = createLine(3);
    const sharePlan = planShareLine(line.getState(), ['mia', 'sam', 'jo']);
    line.applyTap(planSplitOne, 'alex');
    line.applyPlan(sharePlan);
    expect(line.getUnits()).toEqual({ alex: '1/1', mia: '2/3', sam: '2/3', jo: '2/3' });
  });
});

describe('sharing a lost unit', () => {
  function createRace(memberIds) {
    const line = createLine(2);
    line.applyConcurrentTaps(planPlus, memberIds);
    return { line, planOffer: () => planShareLostUnit(line.getState().refusedClaims[0]) };
  }

  test("splits the winner's unit", () => {
    const { line, planOffer } = createRace(['alex', 'mia', 'sam']);
    line.applyPlan(planOffer());
    expect(line.getUnits()).toEqual({ alex: '1/1', mia: '1/2', sam: '1/2' });
  });

  test("removes only the loser's own claim", () => {
    const { planOffer } = createRace(['alex', 'mia', 'sam']);
    expect(planOffer().claimsToRemove).toMatchObject([{ byMemberId: 'sam' }]);
  });

  test('leaves the unit with the loser when the winner withdraws', () => {
    const { line, planOffer } = createRace(['alex', 'mia', 'sam']);
    line.applyPlan(planOffer());
    line.applyTap(planMinus, 'mia');
    expect(line.getUnits()).toEqual({ alex: '1/1', sam: '1/1' });
  });

  test('is not offered once the winner has freed the unit', () => {
    const { line, planOffer } = createRace(['alex', 'mia', 'sam']);
    line.applyTap(planMinus, 'mia');
    expect(planOffer()).toBeNull();
  });

  test('is not offered to the winner', () => {
    expect(createRace(['alex', 'mia', 'mia']).planOffer()).toBeNull();
  });
});
