import { createFraction } from '../../domain/money/fraction';
import { formatUnits } from './formatUnits';

test.each([
  [0, 1, '0'],
  [6, 3, '2'],
  [1, 3, '⅓'],
  [6, 4, '1½'],
  [1, 12, '1/12'],
  [13, 12, '1 1/12'],
])('formats %d/%d as %s', (numerator, denominator, expected) => {
  expect(formatUnits(createFraction(numerator, denominator))).toBe(expected);
});
