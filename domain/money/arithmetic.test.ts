import fc from 'fast-check';
import { MAX_AMOUNT } from '../limits';
import { apportionAmount, divideHalfUp, scaleAmount } from './arithmetic';

test.each([
  [5, 2, 3],
  [-5, 2, -3],
  [1000, 3, 333],
  [2000, 3, 667],
  [-1, 3, 0],
  [0, 3, 0],
])('divideHalfUp(%d, %d) is %d', (dividend, divisor, expected) => {
  expect(divideHalfUp(dividend, divisor)).toBe(expected);
});

test('divideHalfUp rejects a divisor of zero', () => {
  expect(() => divideHalfUp(1, 0)).toThrow('divisor must be positive');
});

test.each([1, -1])('scaleAmount rounds a half outward above 2^53, sign %d', sign => {
  expect(scaleAmount(sign * MAX_AMOUNT, 500_000, 1_000_000)).toBe(sign * 500_000_000_000);
});

test('scaleAmount is within half a unit of the exact result at any size', () => {
  const amounts = fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT });
  const terms = fc.bigInt({ min: 1n, max: 10n ** 22n });
  const property = fc.property(amounts, terms, terms, (amount, numerator, excess) => {
    const denominator = numerator + excess;
    const result = BigInt(scaleAmount(amount, numerator, denominator));
    const error = 2n * (result * denominator - BigInt(amount) * numerator);
    expect(error <= denominator && error >= -denominator).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  [1000, [1, 1, 1], [333, 333, 333], 1],
  [2000, [1, 1, 1], [667, 667, 667], -1],
  [909, [8591, 500], [859, 50], 0],
  [100, [0, 0], [0, 0], 100],
])('apportionAmount splits %d by %j', (amount, weights, parts, remainder) => {
  expect(apportionAmount(amount, weights)).toEqual({ parts, remainder });
});
