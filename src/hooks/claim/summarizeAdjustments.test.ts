import { summarizeAdjustments } from './summarizeAdjustments';

test.each([
  [{}, 'none', 0],
  [{ tip: 183 }, 'tip', 183],
  [{ tip: 183, rounding: 0 }, 'tip', 183],
  [{ tip: 200, tax: 90 }, 'taxAndTip', 290],
  [{ tip: 200, discount: -50 }, 'extras', 150],
  [{ tax: 90, discount: -300 }, 'reduction', 210],
])('summarizes %j as %s', (amountsByKind, expectedKind, expectedAmount) => {
  const adjustments = Object.entries(amountsByKind).map(([kind, amount]) => ({ kind, amount }));
  expect(summarizeAdjustments(adjustments)).toEqual({ kind: expectedKind, amount: expectedAmount });
});
