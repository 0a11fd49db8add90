import fc from 'fast-check';
import { getDecimalCount } from '../../domain/money/currencies';
import { createAmountFormatter } from '../utils/formatAmount';
import { readAmount, rewriteAmountText } from './amountText';

describe('rewriteAmountText', () => {
  test.each([
    ['12,5', 'EUR', 'CHF', '12.50'],
    ['1,500', 'JPY', 'EUR', '1500.00'],
    ['1.500', 'JPY', 'KWD', '1500.000'],
    ['12.00', 'EUR', 'JPY', '12'],
    ['1.500', 'KWD', 'EUR', '1.50'],
    ['', 'EUR', 'JPY', ''],
    ['12.50', 'JPY', 'EUR', '12.50'],
  ])('rewrites "%s" from %s to %s as "%s"', (text, oldCurrency, newCurrency, expected) => {
    const formatter = createAmountFormatter('en');
    expect(rewriteAmountText(text, oldCurrency, newCurrency, formatter)).toBe(expected);
  });

  test('keeps a number that fits the new currency, and invalidates one that does not', () => {
    const currency = fc.constantFrom('JPY', 'EUR', 'KWD');
    const language = fc.constantFrom('en', 'de');
    fc.assert(
      fc.property(fc.nat(200_000), currency, currency, language, (amount, from, to, tag) => {
        const formatter = createAmountFormatter(tag);
        const text = rewriteAmountText(
          formatter.formatAmountInput(amount, from),
          from,
          to,
          formatter,
        );
        const expected = (amount * 10 ** getDecimalCount(to)) / 10 ** getDecimalCount(from);
        expect(readAmount(text, to)).toBe(Number.isInteger(expected) ? expected : null);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
