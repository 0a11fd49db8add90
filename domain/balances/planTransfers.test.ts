import { assertForSeeds } from '../../test/support/assertProperty';
import { createRandom } from '../../test/support/randomTrip';
import {
  buildRandomBalances,
  countTransfersByBruteForce,
  toBalanceMap,
} from '../../test/support/transferOracle';
import { applyTransfer } from './balances';
import { planFewestTransfers, planGreedyTransfers } from './planTransfers';

test('+4, +3, −3, −2, −2 takes three transfers, where greedy takes four', () => {
  const balances = toBalanceMap([4, 3, -3, -2, -2]);
  expect([planFewestTransfers(balances).length, planGreedyTransfers(balances).length]).toEqual([
    3, 4,
  ]);
});

test('settled balances take no transfer', () => {
  expect(planFewestTransfers(toBalanceMap([0, 0]))).toEqual([]);
});

test('16 balances without opposites are split into five groups', () => {
  const amounts = [10, -7, -3, 9, -5, -4, 23, -12, -11, 21, -19, -2, 40, -20, -14, -6];
  expect(planFewestTransfers(toBalanceMap(amounts))).toHaveLength(11);
});

test('equals brute force on small groups', () => {
  assertForSeeds(seed => {
    const balances = buildRandomBalances(createRandom(seed), 8, 9);
    expect(planFewestTransfers(balances)).toHaveLength(
      countTransfersByBruteForce([...balances.values()]),
    );
  }, 200);
});

describe.each([6, 16, 50])('%d random balances', memberCount => {
  test('get the greedy plan unless a shorter one exists', () => {
    assertForSeeds(seed => {
      const balances = buildRandomBalances(createRandom(seed), memberCount, 40);
      const plan = planFewestTransfers(balances);
      const greedyPlan = planGreedyTransfers(balances);
      expect(plan.length < greedyPlan.length ? greedyPlan : plan).toEqual(greedyPlan);
    }, 30);
  });

  test('are settled by the plan', () => {
    assertForSeeds(seed => {
      const balances = buildRandomBalances(createRandom(seed), memberCount, 40);
      planFewestTransfers(balances).forEach(transfer => applyTransfer(balances, transfer));
      expect([...balances.values()]).toEqual(Array(memberCount).fill(0));
    }, 30);
  });
});
