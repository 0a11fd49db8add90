import { searchCurrencies } from './searchCurrencies';

test.each([
  ['en', ' chf ', 'CHF'],
  ['en', 'try', 'TRY'],
  ['en', 'franc swiss', 'CHF'],
  ['en', 'Switzerland', 'CHF'],
  ['de', 'danische', 'DKK'],
  ['pl', 'zloty polski', 'PLN'],
])('in %s, the first result for "%s" is %s', (language, query, expected) => {
  expect(searchCurrencies(language, query)[0]).toBe(expected);
});

test('precious metals are not offered', () => {
  expect(searchCurrencies('en', 'XAU')).toEqual([]);
});
