import { fromDecimalString, toDecimalString } from './decimalString';

describe.each([
  [-123450, 'EUR', '-1234.50'],
  [-1, 'EUR', '-0.01'],
  [0, 'EUR', '0.00'],
  [1500, 'JPY', '1500'],
  [1500, 'KWD', '1.500'],
])('%d minor units of %s', (amount, currency, text) => {
  test(`are written as ${text}`, () => {
    expect(toDecimalString(amount, currency)).toBe(text);
  });

  test(`are read from ${text}`, () => {
    expect(fromDecimalString(text, currency)).toBe(amount);
  });
});

test('fromDecimalString rounds 1.005 up, where a float rounds it down', () => {
  expect(fromDecimalString('1.005', 'EUR')).toBe(101);
});
