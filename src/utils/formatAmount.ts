import type { InterfaceLanguage } from '../../domain/languages';
import { getDecimalCount } from '../../domain/money/currencies';
import { toDecimalString } from '../../domain/money/decimalString';
import { LOCALE_FORMATS } from '../locales/formats';

const MINUS_SIGN = '\u2212';

interface AmountOptions {
  /** Puts a plus before a positive amount. A negative amount always has its minus. */
  signed?: boolean;
}

function groupDigits(digits: string, separator: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, separator);
}

/** Every `amount` is an integer in the minor unit of `currency`. */
export function createAmountFormatter(language: InterfaceLanguage) {
  const { decimalSeparator, groupSeparator } = LOCALE_FORMATS[language];

  function formatMagnitude(amount: number, currency: string): string {
    const decimal = formatDecimal(toDecimalString(Math.abs(amount), currency));
    return decimal.replace(/^\d+/, digits => groupDigits(digits, groupSeparator));
  }

  /** "1,042.10" */
  function formatAmount(amount: number, currency: string, options: AmountOptions = {}): string {
    const plusSign = options.signed && amount > 0 ? '+' : '';
    return (amount < 0 ? MINUS_SIGN : plusSign) + formatMagnitude(amount, currency);
  }

  /** "1,042.10 EUR" */
  function formatMoney(amount: number, currency: string, options?: AmountOptions): string {
    return `${formatAmount(amount, currency, options)} ${currency}`;
  }

  /** "1042.10": the initial text of an amount field. */
  function formatAmountInput(amount: number, currency: string): string {
    const decimal = toDecimalString(amount, currency);
    // `parseAmount` rejects a comma before three digits as ambiguous, so KWD keeps its point.
    return getDecimalCount(currency) === 3 ? decimal : formatDecimal(decimal);
  }

  /** "2,000" */
  function formatCount(count: number): string {
    return groupDigits(String(count), groupSeparator);
  }

  /** Localizes the separator of a decimal such as the exchange rate "0.9123". */
  function formatDecimal(decimal: string): string {
    return decimal.replace('.', decimalSeparator);
  }

  return { formatAmount, formatMoney, formatAmountInput, formatCount, formatDecimal };
}
