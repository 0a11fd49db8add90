import { computeEqualShares } from './equalShares';

test.each([
  [1000, ['a', 'b', 'payer'], [333, 333, 334]],
  [2000, ['a', 'b', 'c'], [667, 667, 667]],
  [3, ['a', 'b', 'c', 'd', 'e', 'payer'], [1, 1, 1, 1, 1, 0]],
  [1000, ['a', 'a', 'b'], [500, 500]],
  [1000, [], []],
])('%d among %j gives %j', (total, memberIds, expected) => {
  expect(computeEqualShares(total, memberIds, 'payer').map(share => share.amount)).toEqual(
    expected,
  );
});
