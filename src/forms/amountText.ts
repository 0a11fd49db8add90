import { weakMapMemoize } from '@reduxjs/toolkit';
import { toDecimalString } from '../../domain/money/decimalString';
import { parseAmount } from '../../domain/money/parseAmount';

/** Above the count of figures on the longest bill: a price and a discount for each line. */
const MAX_CACHED_AMOUNTS = 1000;

export interface AmountFormatter {
  formatAmountInput(amount: number, currency: string): string;
  formatDecimal(decimal: string): string;
}

/**
 * Returns `text` in minor units of `currency`, or null unless it is an amount of zero or more.
 * Memoized, because each keystroke sums every line of the bill.
 */
export const readAmount = weakMapMemoize(
  (text: string, currency: string): number | null => {
    const result = parseAmount(text, currency);
    return result.ok ? result.amount : null;
  },
  { maxSize: MAX_CACHED_AMOUNTS },
);

export function isBlankText(text: string): boolean {
  return text.trim() === '';
}

/** Like `readAmount`, but blank `text` is 0. */
export function readOptionalAmount(text: string, currency: string): number | null {
  return isBlankText(text) ? 0 : readAmount(text, currency);
}

/**
 * Rewrites `text` so that it is the same number in `newCurrency`: "1,500" JPY becomes "1500.00"
 * EUR. A number with more decimals than `newCurrency` has is never rounded, and fails validation.
 */
export function rewriteAmountText(
  text: string,
  oldCurrency: string,
  newCurrency: string,
  formatter: AmountFormatter,
): string {
  const oldAmount = readAmount(text, oldCurrency);
  if (oldAmount === null) {
    return text;
  }
  // A fourth decimal keeps "1.234" from being read as 1234.
  const decimal = toDecimalString(oldAmount, oldCurrency).replace(/\.\d{3}$/, '$&0');
  const newAmount = readAmount(decimal, newCurrency);
  return newAmount === null
    ? formatter.formatDecimal(decimal)
    : formatter.formatAmountInput(newAmount, newCurrency);
}
