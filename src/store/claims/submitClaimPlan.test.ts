import { planMinus, planPlus } from '../../../domain/claims/planClaims';
import { buildBillData } from '../../../test/support/builders';
import { BILL_KEY, createClaimStore } from '../../../test/support/claimStore';
import { submitClaimPlan } from './submitClaimPlan';

const LINE_KEY = { ...BILL_KEY, lineId: 'line-1' };

function setUp(ownMemberId, billOptions = {}) {
  const billData = buildBillData({ lines: [{ qty: 3, amount: 900 }], ...billOptions });
  const { store } = createClaimStore(billData, ownMemberId);
  return {
    submitTap: (planTap, memberId) =>
      store.dispatch(submitClaimPlan(LINE_KEY, lineClaims => planTap(lineClaims, memberId))),
    listCommands: () => store.getState().outbox.map(entry => entry.command),
  };
}

describe('submitClaimPlan', () => {
  test('taps in one tick queue no more claims than the line has units', async () => {
    const { submitTap } = setUp('alex');
    const outcomes = await Promise.all([1, 2, 3, 4].map(() => submitTap(planPlus, 'alex')));
    expect(outcomes).toEqual(['submitted', 'submitted', 'submitted', 'refused']);
  });

  test('a claim for another member is owned by the member who tapped', async () => {
    const { submitTap, listCommands } = setUp('mia');
    await submitTap(planPlus, 'sam');
    expect(listCommands()).toMatchObject([
      { type: 'addClaims', byMemberId: 'mia', claims: [{ memberId: 'sam' }] },
    ]);
  });

  test.each([
    ['mia', 'removeOwnClaim'],
    ['sam', 'removeClaim'],
    ['alex', 'removeClaim'],
  ])('%s removes a claim that mia tapped for sam with %s', async (ownMemberId, expectedType) => {
    const claims = [{ id: 'claim-a', memberId: 'sam', byMemberId: 'mia' }];
    const { submitTap, listCommands } = setUp(ownMemberId, { claims });
    await submitTap(planMinus, 'sam');
    expect(listCommands()).toEqual([{ type: expectedType, ...LINE_KEY, claimId: 'claim-a' }]);
  });

  test("an unrelated member cannot remove another member's claim", async () => {
    const { submitTap, listCommands } = setUp('jo', { claims: [{ memberId: 'sam' }] });
    expect(await submitTap(planMinus, 'sam')).toBe('forbidden');
    expect(listCommands()).toEqual([]);
  });

  test('a closed bill refuses a tap', async () => {
    const { submitTap, listCommands } = setUp('alex', { bill: { status: 'closed' } });
    expect(await submitTap(planPlus, 'alex')).toBe('refused');
    expect(listCommands()).toEqual([]);
  });
});
