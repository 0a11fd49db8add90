import fc from 'fast-check';
import { MAX_AMOUNT } from '../limits';
import { toDecimalString } from './decimalString';
import { parseAmount } from './parseAmount';

test.each([
  ['15,38', 'EUR', 1538],
  ['15.38', 'EUR', 1538],
  ["1'234.50", 'CHF', 123450],
  ['1’234.50', 'CHF', 123450],
  ['1.234,50', 'EUR', 123450],
  ['1 234,50', 'EUR', 123450],
  ['1\u202f234,50\u00a0€', 'EUR', 123450],
  ['$1,659.84', 'USD', 165984],
  ['12.-', 'CHF', 1200],
  ['Fr. 12.–', 'CHF', 1200],
  ['1.500,-', 'EUR', 150000],
  ['chf 12', 'CHF', 1200],
  ['R$ 9,9', 'BRL', 990],
  ['１２．５０', 'EUR', 1250],
  ['１，５００円', 'JPY', 1500],
  ['١٢٫٥', 'EGP', 1250],
  ['1,500', 'JPY', 1500],
  ['1500.00', 'JPY', 1500],
  ['12.345.678', 'VND', 12345678],
  ['₹1,23,456.78', 'INR', 12345678],
  ['1 500', 'EUR', 150000],
  ['1.500', 'KWD', 1500],
  ['0,500', 'KWD', 500],
  ['.5', 'EUR', 50],
  ['12,', 'EUR', 1200],
  [' 007 ', 'EUR', 700],
  ['0', 'EUR', 0],
])('reads "%s" in %s as %d', (text, currency, amount) => {
  expect(parseAmount(text, currency)).toEqual({ ok: true, amount });
});

test.each([
  ['1,500', 'EUR', [150, 150000]],
  ['1.500', 'EUR', [150, 150000]],
  ['12.345', 'EUR', [1235, 1234500]],
  ['1,500', 'KWD', [1500, 1500000]],
])('reports both readings of "%s" in %s', (text, currency, readings) => {
  expect(parseAmount(text, currency)).toEqual({ ok: false, reason: 'ambiguous', readings });
});

test.each([
  'abc',
  '.',
  '€',
  '12k',
  '1e5',
  '1.2.3',
  '12 50',
  '1,234,50',
  '1.234.567.8',
  '3+4',
  '-5',
  '5 USD',
])('rejects "%s" as invalid', text => {
  expect(parseAmount(text, 'EUR')).toEqual({ ok: false, reason: 'invalid' });
});

test('reports blank text as empty', () => {
  expect(parseAmount(' ', 'EUR')).toEqual({ ok: false, reason: 'empty' });
});

test.each([
  ['12.5', 'JPY', 0],
  ['0.125', 'EUR', 2],
  ['1.2345', 'KWD', 3],
])('reports too many decimals in "%s" %s', (text, currency, decimalCount) => {
  expect(parseAmount(text, currency)).toEqual({
    ok: false,
    reason: 'tooManyDecimals',
    decimalCount,
  });
});

test.each([11, 40, 10_000])('reports %d digits as too large', digitCount => {
  expect(parseAmount('9'.repeat(digitCount), 'EUR')).toMatchObject({ reason: 'tooLarge' });
});

test.each(['-2,50', '−2.50', '-€2.50', '€ -2.50'])('rejects the negative amount "%s"', text => {
  expect(parseAmount(text, 'EUR')).toEqual({ ok: false, reason: 'invalid' });
});

test('reads back whatever toDecimalString writes', () => {
  const amounts = fc.oneof(fc.integer({ min: 0, max: MAX_AMOUNT }), fc.nat(999_999));
  const property = fc.property(
    amounts,
    fc.constantFrom('JPY', 'EUR', 'KWD'),
    (amount, currency) => {
      const text = toDecimalString(amount, currency);
      expect(parseAmount(text, currency)).toEqual({ ok: true, amount });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
