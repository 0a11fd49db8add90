import { getDecimalCount, isSelectableCurrency, SELECTABLE_CURRENCIES } from './currencies';

test.each([
  ['JPY', 0],
  ['EUR', 2],
  ['XCG', 2],
  ['KWD', 3],
])('%s has %d decimals', (currency, expected) => {
  expect(getDecimalCount(currency)).toBe(expected);
});

test.each(['EUR', 'XCG', 'XOF', 'XPF'])('%s is selectable', code => {
  expect(SELECTABLE_CURRENCIES.map(currency => currency.code)).toContain(code);
});

test.each(['CHE', 'XAU', 'XDR', 'XTS', 'HRK', 'eur'])('%s is not selectable', code => {
  expect(isSelectableCurrency(code)).toBe(false);
});
