import { data as isoCurrencies } from 'currency-codes';
import { compareStrings } from '../ordering';

export interface Currency {
  code: string;
  /** The English ISO 4217 name. */
  name: string;
  /** English country names, for search. */
  countries: readonly string[];
  decimalCount: number;
}

/** Codes in the banks' feeds that the ISO 4217 edition of `currency-codes` lacks. */
const ADDITIONAL_CURRENCIES: Currency[] = [
  {
    code: 'XCG',
    name: 'Caribbean Guilder',
    countries: ['Curaçao', 'Sint Maarten'],
    decimalCount: 2,
  },
  { code: 'HRK', name: 'Kuna', countries: ['Croatia'], decimalCount: 2 },
];

const FUND_CODES = ['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW'];
const ACCOUNTING_CODES = ['VED', 'XBA', 'XBB', 'XBC', 'XBD', 'XDR', 'XSU', 'XUA'];
const METAL_CODES = ['XAG', 'XAU', 'XPD', 'XPT'];
const RESERVED_CODES = ['XTS', 'XXX'];
const WITHDRAWN_CODES = ['ANG', 'BGN', 'CUC', 'HRK'];

const unselectableCodes = new Set(
  [FUND_CODES, ACCOUNTING_CODES, METAL_CODES, RESERVED_CODES, WITHDRAWN_CODES].flat(),
);

const currenciesByCode = new Map(
  [
    ...ADDITIONAL_CURRENCIES,
    ...isoCurrencies.map(({ code, currency, countries, digits }) => ({
      code,
      name: currency,
      countries,
      decimalCount: digits,
    })),
  ].map(currency => [currency.code, currency]),
);

/** The currencies that people pay in, sorted by code. */
export const SELECTABLE_CURRENCIES: readonly Currency[] = [...currenciesByCode.values()]
  .filter(({ code }) => !unselectableCodes.has(code))
  .sort((left, right) => compareStrings(left.code, right.code));

export function isCurrencyCode(text: string): boolean {
  return currenciesByCode.has(text);
}

export function isSelectableCurrency(code: string): boolean {
  return isCurrencyCode(code) && !unselectableCodes.has(code);
}

export function getCurrency(code: string): Currency {
  const currency = currenciesByCode.get(code);
  if (!currency) {
    throw new RangeError(`currency "${code}" is not an ISO 4217 code`);
  }
  return currency;
}

/** Returns the ISO 4217 minor unit exponent: 0 for JPY, 2 for EUR, 3 for KWD. */
export function getDecimalCount(currency: string): number {
  return getCurrency(currency).decimalCount;
}
