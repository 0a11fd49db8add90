import { scaleAmount } from './arithmetic';
import { getDecimalCount } from './currencies';

const DECIMAL_PATTERN = /^(-?\d+)(?:\.(\d+))?$/;

/** A decimal number as `digits` ÷ `scale`, a power of ten. */
export interface Decimal {
  digits: bigint;
  scale: bigint;
}

/** Parses a plain decimal such as "-12.50". Throws a RangeError on any other `text`. */
export function parseDecimal(text: string): Decimal {
  const [, integerDigits, decimalDigits = ''] = DECIMAL_PATTERN.exec(text) ?? [];
  if (integerDigits === undefined) {
    throw new RangeError(`text "${text}" is not a plain decimal`);
  }
  return {
    digits: BigInt(integerDigits + decimalDigits),
    scale: BigInt(`1${'0'.repeat(decimalDigits.length)}`),
  };
}

/** Writes the integer `digits` with a point before its last `decimalCount` digits. */
export function formatDecimal(digits: number, decimalCount: number): string {
  const sign = digits < 0 ? '-' : '';
  const text = String(Math.abs(digits)).padStart(decimalCount + 1, '0');
  if (decimalCount === 0) {
    return sign + text;
  }
  return `${sign}${text.slice(0, -decimalCount)}.${text.slice(-decimalCount)}`;
}

/** Writes minor units without grouping: -123450 EUR is "-1234.50". */
export function toDecimalString(amount: number, currency: string): string {
  return formatDecimal(amount, getDecimalCount(currency));
}

/** Reads a plain decimal as minor units, rounded half-up. Typed text goes to `parseAmount`. */
export function fromDecimalString(text: string, currency: string): number {
  const { digits, scale } = parseDecimal(text);
  return scaleAmount(10 ** getDecimalCount(currency), digits, scale);
}
