import { data as isoCurrencies } from 'currency-codes';

const decimalCountsByCurrency = new Map(isoCurrencies.map(({ code, digits }) => [code, digits]));

export function isCurrencyCode(text: string): boolean {
  return decimalCountsByCurrency.has(text);
}

/** Returns the ISO 4217 minor unit exponent: 0 for JPY, 2 for EUR, 3 for KWD. */
export function getDecimalCount(currency: string): number {
  const decimalCount = decimalCountsByCurrency.get(currency);
  if (decimalCount === undefined) {
    throw new RangeError(`currency "${currency}" is not an ISO 4217 code`);
  }
  return decimalCount;
}
