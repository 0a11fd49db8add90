import { readAdjustmentAmount } from './adjustmentForm';

const PERCENT_TIP = { id: 'tip', kind: 'tip', basis: 'percent', isNegative: false };

test.each([
  ['10', 9091, 909],
  ['12,5 %', 1004, 126],
  ['8.875', 10000, 888],
  ['.5', 10000, 50],
  ['１００', 4800, 4800],
])('"%s" percent of %i is %i', (valueText, subtotal, expected) => {
  expect(readAdjustmentAmount({ ...PERCENT_TIP, valueText }, subtotal, 'EUR')).toBe(expected);
});

test.each(['', '0', '100.01', '-5', 'ten'])('"%s" is not a percentage', valueText => {
  expect(readAdjustmentAmount({ ...PERCENT_TIP, valueText }, 1000, 'EUR')).toBeNull();
});

test('a discount is negative', () => {
  const discount = { kind: 'discount', basis: 'amount', valueText: '5', isNegative: true };
  expect(readAdjustmentAmount(discount, 1000, 'EUR')).toBe(-500);
});
