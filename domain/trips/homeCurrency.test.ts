import { isHomeCurrencyFixed } from './homeCurrency';

test.each([
  [0, [], false],
  [1, [], true],
  [0, [{ status: 'paid' }], true],
  [0, [{ status: 'undone' }], false],
])('%i bills and the payments %j fix the home currency: %p', (billCount, settlements, expected) => {
  expect(isHomeCurrencyFixed(billCount, settlements)).toBe(expected);
});
