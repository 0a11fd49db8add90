import type { Bill } from '../documents/bill';
import { BASE_CURRENCY, type Rate } from '../documents/rate';
import { scaleAmount } from '../money/arithmetic';
import { getDecimalCount } from '../money/currencies';
import { formatDecimal, parseDecimal } from '../money/decimalString';
import { createFraction, type Fraction, ONE } from '../money/fraction';
import type { RateQuery } from '../protocol/callables';
import { findRate, type RateTable } from './rateTable';

const RATE_SIGNIFICANT_DIGITS = 5;

/** A bill, or an editor's input. `{ currency, date }` alone converts at the bank's rate. */
export type ConvertibleBill = Pick<Bill, 'currency' | 'date'> &
  Partial<Pick<Bill, 'total' | 'chargedAmount' | 'pinnedRateDates'>>;

export interface Conversion {
  source: 'sameCurrency' | 'chargedAmount' | 'bankRate';
  currency: string;
  homeCurrency: string;
  /** Minor units of `homeCurrency` for one minor unit of `currency`. */
  factor: Fraction;
  /** The bank rates used: one, or two for a cross rate. Empty for the other sources. */
  rates: readonly Rate[];
}

/** Returns the conversion of a bill that needs no bank rate, or null if it needs one. */
function findFixedConversion(bill: ConvertibleBill, homeCurrency: string): Conversion | null {
  const { currency, chargedAmount, total } = bill;
  if (currency === homeCurrency) {
    return { source: 'sameCurrency', currency, homeCurrency, factor: ONE, rates: [] };
  }
  if (chargedAmount && total) {
    const factor = createFraction(chargedAmount, total);
    return { source: 'chargedAmount', currency, homeCurrency, factor, rates: [] };
  }
  return null;
}

/** Lists the bank rates that converting `bill` needs. */
export function listBillRateQueries(bill: ConvertibleBill, homeCurrency: string): RateQuery[] {
  if (findFixedConversion(bill, homeCurrency)) {
    return [];
  }
  return [bill.currency, homeCurrency]
    .filter(currency => currency !== BASE_CURRENCY)
    .map(currency => {
      // A phone supplies the pinned date, so one after the bill's date is ignored.
      const pinnedDate = bill.pinnedRateDates?.[currency];
      return { currency, date: pinnedDate && pinnedDate < bill.date ? pinnedDate : bill.date };
    });
}

function getMinorUnitsPerEuro(currency: string, rates: readonly Rate[]) {
  // `rates` has an entry for every currency but the euro itself.
  const { digits, scale } = parseDecimal(rates.find(rate => rate.quote === currency)?.value ?? '1');
  return { digits: digits * BigInt(10 ** getDecimalCount(currency)), scale };
}

/** Returns how `bill` converts to `homeCurrency`, or null when a rate is missing. */
export function findConversion(
  bill: ConvertibleBill,
  homeCurrency: string,
  rateTable: RateTable,
): Conversion | null {
  const fixedConversion = findFixedConversion(bill, homeCurrency);
  if (fixedConversion) {
    return fixedConversion;
  }
  const rates = listBillRateQueries(bill, homeCurrency).map(({ currency, date }) =>
    findRate(rateTable, currency, date),
  );
  if (!rates.every(rate => rate !== null)) {
    return null;
  }
  const foreign = getMinorUnitsPerEuro(bill.currency, rates);
  const home = getMinorUnitsPerEuro(homeCurrency, rates);
  const factor = createFraction(home.digits * foreign.scale, home.scale * foreign.digits);
  return { source: 'bankRate', currency: bill.currency, homeCurrency, factor, rates };
}

/** Converts minor units of the bill's currency to the home currency, rounding half-up once. */
export function convertAmount(amount: number, { factor }: Conversion): number {
  return scaleAmount(amount, factor.numerator, factor.denominator);
}

/** For display: the price of one unit of `currency` in `homeCurrency`, such as "1.0961". */
export function toRateString({ factor, currency, homeCurrency }: Conversion): string {
  let numerator = factor.numerator * BigInt(10 ** getDecimalCount(currency));
  const denominator = factor.denominator * BigInt(10 ** getDecimalCount(homeCurrency));
  let decimalCount = 0;
  while (String(numerator / denominator).length < RATE_SIGNIFICANT_DIGITS) {
    numerator *= 10n;
    decimalCount += 1;
  }
  return formatDecimal(scaleAmount(1, numerator, denominator), decimalCount);
}
