import { MAX_AMOUNT } from '../limits';
import { getDecimalCount } from './currencies';
import { fromDecimalString } from './decimalString';

export type AmountError =
  | { reason: 'empty' }
  | { reason: 'invalid' }
  /** `readings` are in minor units: the separator as a decimal mark, then as a thousands mark. */
  | { reason: 'ambiguous'; readings: [number, number] }
  | { reason: 'tooManyDecimals'; decimalCount: number }
  | { reason: 'tooLarge'; maxAmount: number };

export type ParsedAmount = { ok: true; amount: number } | ({ ok: false } & AmountError);

const INVALID: ParsedAmount = { ok: false, reason: 'invalid' };
const TOO_LARGE: ParsedAmount = { ok: false, reason: 'tooLarge', maxAmount: MAX_AMOUNT };

const MAX_TEXT_LENGTH = 64;

const CURRENCY_SYMBOL = '[a-z]{0,3}[$£¥֏؋৳฿៛\\u20a0-\\u20c0]|[円元원]';
// A list, because dropping any letters would read "12k" as 12.
const CURRENCY_ABBREVIATION = '(?:euros?|s?fr|kr|zł|kč|ft|lei|tl|rp|rm|rs|r|đ|s/|บาท)\\.?';

/** Digits in groups of three, or of two and then three as in India, with one kind of separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;
const DECIMAL_NUMBER = /^(.*)([.,])(\d*)$/;

function normalizeCharacters(text: string): string {
  return (
    text
      .normalize('NFKC')
      // Both ranges of Arabic-Indic digits start at a multiple of 16.
      .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => String(digit.charCodeAt(0) % 16))
      .replace(/[\u066b。]/g, '.')
      .replace(/[\u066c‘’ʼ`]/g, "'")
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(/[\u061c\u200b-\u200f]/g, '')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

function removeCurrencyMarks(text: string, currency: string): string {
  const mark = `(?:${CURRENCY_SYMBOL}|${currency}|${CURRENCY_ABBREVIATION})`;
  return text
    .replace(new RegExp(`^(-?) ?${mark} ?(?=[-\\d.,])`, 'i'), '$1')
    .replace(new RegExp(` ?${mark}$`, 'i'), '');
}

/** Returns the digits of `text` if it is an integer, grouped or not. */
function readInteger(text: string): string | null {
  return /^\d+$/.test(text) || GROUPED_INTEGER.test(text) ? text.replace(/\D/g, '') : null;
}

/** Returns `text` as a plain decimal if its last point or comma can be a decimal mark. */
function readDecimal(text: string): string | null {
  const [, integerText = '', mark, decimalDigits] = DECIMAL_NUMBER.exec(text) ?? [];
  if (!mark || text === mark || integerText.includes(mark)) {
    return null;
  }
  const integerDigits = readInteger(integerText || '0');
  return integerDigits && `${integerDigits}.${decimalDigits || '0'}`;
}

function toParsedAmount(decimalText: string, currency: string): ParsedAmount {
  const decimalCount = getDecimalCount(currency);
  const [, decimalDigits = ''] = decimalText.split('.');
  if (/[1-9]/.test(decimalDigits.slice(decimalCount))) {
    return { ok: false, reason: 'tooManyDecimals', decimalCount };
  }
  const amount = fromDecimalString(decimalText, currency);
  return amount > MAX_AMOUNT ? TOO_LARGE : { ok: true, amount };
}

/** Decides text such as "1,500", whose one separator is followed by three digits. */
function resolveReadings(decimalText: string, hasPoint: boolean, currency: string): ParsedAmount {
  const integerText = decimalText.replace('.', '');
  const decimalCount = getDecimalCount(currency);
  if (decimalCount === 0) {
    return toParsedAmount(integerText, currency);
  }
  // "1.500" is the standard notation of 1.5 KWD, and what `toDecimalString` writes.
  if (decimalCount === 3 && hasPoint) {
    return toParsedAmount(decimalText, currency);
  }
  return {
    ok: false,
    reason: 'ambiguous',
    readings: [fromDecimalString(decimalText, currency), fromDecimalString(integerText, currency)],
  };
}

/** Reads the unsigned amount in `text`, in any locale's notation, as minor units of `currency`. */
export function parseAmount(text: string, currency: string): ParsedAmount {
  const normalizedText = normalizeCharacters(text);
  if (normalizedText === '') {
    return { ok: false, reason: 'empty' };
  }
  if (normalizedText.length > MAX_TEXT_LENGTH) {
    return /^\d+$/.test(normalizedText) ? TOO_LARGE : INVALID;
  }
  // The dash of "12.-" stands for no decimals.
  const numberText = removeCurrencyMarks(normalizedText, currency).replace(/([.,])-{1,2}$/, '$1');
  const integerReading = readInteger(numberText);
  const decimalReading = readDecimal(numberText);
  if (integerReading && decimalReading) {
    return resolveReadings(decimalReading, numberText.includes('.'), currency);
  }
  const reading = integerReading ?? decimalReading;
  return reading ? toParsedAmount(reading, currency) : INVALID;
}
