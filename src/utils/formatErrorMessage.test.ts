import { ERROR_CODES } from '../../domain/protocol/errors';
import { createI18n } from '../locales/createI18n';
import errorMessages from '../locales/en/errors.json';
import { formatErrorMessage } from './formatErrorMessage';

const t = createI18n('en').getFixedT('en', 'errors');
const getMessage = error => formatErrorMessage('en', t, error);

test('there is one message for each error code', () => {
  expect(Object.keys(errorMessages).sort()).toEqual([...ERROR_CODES].sort());
});

test('no message has an unfilled placeholder', () => {
  expect(ERROR_CODES.filter(code => getMessage({ code }).includes('{{'))).toEqual([]);
});

test('a limit error names its limit', () => {
  expect(getMessage({ code: 'billLimitReached' })).toContain('2,000 bills');
});

test('balanceNotZero names the amount without its sign', () => {
  const error = { code: 'balanceNotZero', params: { amount: -1760, currency: 'EUR' } };
  expect(getMessage(error)).toContain('still 17.60 EUR to settle');
});

test("an unexpected error's own message is not shown", () => {
  expect(getMessage(new TypeError('undefined is not a function'))).toBe(errorMessages.unknown);
});
