/** The parser holds amounts in thousandths, as the currency is known only at the end. */
export const AMOUNT_SCALE = 1000;

/** One way in which a till may spell amounts. The receipt's arithmetic picks among them. */
export interface NumberFormat {
  /** The decimals that mark a number as an amount. With 0, any number may be an amount. */
  decimalCount: 0 | 2 | 3;
  /** True if "1 250,00" is one number, not a quantity and a price. */
  hasSpaceGrouping: boolean;
}

const INTEGER_PART = String.raw`(0|[1-9]\d{0,8}|[1-9]\d{0,2}(?:[.,' ]\d{3}){1,2}|[1-9]\d?(?:,\d\d){1,2},\d{3})`;
const AMOUNT_PATTERNS = {
  0: new RegExp(String.raw`^${INTEGER_PART}(?:[.,](\d{1,2})|[.,:]-+)?$`),
  2: new RegExp(String.raw`^${INTEGER_PART}?(?:[.,](\d{2})|[.,:]-+)$`),
  3: new RegExp(String.raw`^${INTEGER_PART}[.,](\d{3})$`),
};

/** Returns `text` in thousandths, or null if `format` does not spell an amount that way. */
export function parseAmount(text: string, { decimalCount }: NumberFormat): number | null {
  const match = AMOUNT_PATTERNS[decimalCount].exec(text);
  if (!match) {
    return null;
  }
  const [, integerPart = '0', fraction = ''] = match;
  return Number(integerPart.replace(/\D/g, '')) * AMOUNT_SCALE + Number(fraction.padEnd(3, '0'));
}

/** Reads any separator as the decimal one, as in a quantity "1.000" or a weight "0,350". */
export function parseDecimal(text: string): number | null {
  return /^\d{0,4}(?:[.,]\d{1,4})?$/.test(text) ? Number(text.replace(',', '.')) : null;
}
