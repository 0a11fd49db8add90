import fc from 'fast-check';
import { INTERFACE_LANGUAGES } from '../../domain/languages';
import { MAX_AMOUNT } from '../../domain/limits';
import { parseAmount } from '../../domain/money/parseAmount';
import { createAmountFormatter } from './formatAmount';

test.each([
  ['en', 4210, 'EUR', '42.10 EUR'],
  ['en', 5, 'EUR', '0.05 EUR'],
  ['en', 12345678, 'VND', '12,345,678 VND'],
  ['en', 1500, 'KWD', '1.500 KWD'],
  ['en', -1760, 'EUR', '−17.60 EUR'],
  ['en', Number.MAX_SAFE_INTEGER, 'EUR', '90,071,992,547,409.91 EUR'],
  ['de', 123450, 'CHF', '1.234,50 CHF'],
  ['fr', 123450, 'EUR', '1\u00A0234,50 EUR'],
  ['es', 1234550, 'EUR', '12.345,50 EUR'],
  ['it', 1234550, 'EUR', '12.345,50 EUR'],
  ['pt', 1234550, 'EUR', '12\u00A0345,50 EUR'],
  ['nl', 1234550, 'EUR', '12.345,50 EUR'],
  ['pl', 1234550, 'PLN', '12\u00A0345,50 PLN'],
])('formats in %s %d %s as %s', (language, amount, currency, expected) => {
  expect(createAmountFormatter(language).formatMoney(amount, currency)).toBe(expected);
});

test.each([
  [4210, '+42.10'],
  [-4210, '−42.10'],
  [0, '0.00'],
  [-0, '0.00'],
])('formats the signed amount %d as %s', (amount, expected) => {
  expect(createAmountFormatter('en').formatAmount(amount, 'EUR', { signed: true })).toBe(expected);
});

test('input text has no group separators', () => {
  expect(createAmountFormatter('de').formatAmountInput(123450, 'EUR')).toBe('1234,50');
});

test('input text parses back to its amount in every language and minor unit', () => {
  const property = fc.property(
    fc.constantFrom(...INTERFACE_LANGUAGES),
    fc.constantFrom('JPY', 'EUR', 'KWD'),
    fc.oneof(fc.nat(999_999), fc.integer({ min: 0, max: MAX_AMOUNT })),
    (language, currency, amount) => {
      const text = createAmountFormatter(language).formatAmountInput(amount, currency);
      expect(parseAmount(text, currency)).toEqual({ ok: true, amount });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
