import { createI18n } from '../locales/createI18n';
import { getAmountError } from './getAmountError';

const { t } = createI18n('en');

test.each([
  ['', 'EUR', 'Enter an amount.'],
  ['0', 'EUR', 'Enter an amount above zero.'],
  ['ten', 'EUR', 'Enter a number, such as 12.50.'],
  ['1,500', 'EUR', 'Did you mean 1.50 or 1,500.00?'],
  ['1.5', 'JPY', 'JPY has no decimals. Enter a whole number.'],
  ['1.2345', 'EUR', 'EUR has only 2 decimals.'],
  ['99999999999', 'EUR', 'The most you can enter is 9,999,999,999.99 EUR.'],
])('rejects "%s" in %s with "%s"', (text, currency, expected) => {
  expect(getAmountError('en', t, text, { currency })).toBe(expected);
});

test.each([
  ['15,38', {}],
  ['', { allowEmpty: true }],
  ['0', { allowZero: true }],
])('accepts "%s" with the rules %j', (text, rules) => {
  expect(getAmountError('en', t, text, { currency: 'EUR', ...rules })).toBeUndefined();
});
