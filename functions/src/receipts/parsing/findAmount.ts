import { AMOUNT_SCALE, parseAmount, type NumberFormat } from './parseNumber';
import { isIdeographicTaxFlag, type Token } from './tokenizeRow';

export interface AmountMatch {
  /** In thousandths; negative if printed with a minus or in parentheses. */
  value: number;
  tokenIndex: number;
  isParenthesized: boolean;
}

/** Tax letters and misread signs after an amount are at most this long. */
const MAX_FLAG_LENGTH = 2;
const MAX_FLAG_COUNT = 2;
const DAMAGED_AMOUNT_PATTERN =
  /^ -?(?:[\p{Sc}*]|RM|EUR|CHF)? ?(?:(?<coded>\d{1,4}[.,]\d\d)[.,]?\d|(?<faded>(?:\d{1,3}[ :'-]|\d{0,2})\d\d|\d{4}0))-?(?: ?[A-Ze€*]{1,2})?$/u;

/** Returns the index of the first token of the signs before the number at `index`: "-$", "(*". */
export function findSignStart(tokens: Token[], index: number): number {
  let startIndex = index;
  for (; startIndex > 0; startIndex--) {
    const { kind, text, gap } = tokens[startIndex - 1]!;
    const isMisreadSign =
      kind === 'word' && text.length === 1 && gap !== 'none' && tokens[startIndex]!.gap === 'none';
    // The letter of "Vitamin D" is no sign of the dong.
    const endsName = /^[a-z]$/i.test(text) && gap !== 'cell' && tokens[startIndex]!.gap === 'cell';
    if (endsName || (kind !== 'currency' && !/^[-(*]$/.test(text) && !isMisreadSign)) {
      break;
    }
  }
  return startIndex;
}

function hasMinus(tokens: Token[], index: number): boolean {
  const signs = tokens.slice(findSignStart(tokens, index), index + 1);
  const minusIndex = signs.findIndex(token => token.text === '-');
  const minusCount = signs.filter(token => token.text === '-').length;
  // A dash that ends the name, or a leader of dashes, is no minus.
  const isLeading =
    minusCount === 1 &&
    (signs[minusIndex + 1]!.gap === 'none' || signs[minusIndex]!.gap === 'cell');
  const next = tokens[index + 1];
  // "¥1,200-" closes the amount against alteration.
  const isTrailing = next?.text === '-' && next.gap !== 'cell' && tokens[index - 1]?.text !== '¥';
  return isLeading || isTrailing;
}

function parseAmountToken(tokens: Token[], index: number, format: NumberFormat): number | null {
  const { text } = tokens[index]!;
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  const hasUnit =
    next?.gap !== 'cell' && (next?.kind === 'measureUnit' || next?.kind === 'countUnit');
  // Grams are not printed with two decimals.
  const hasTaxLetter = next?.text === 'G' && /[.,]\d\d$/.test(text);
  if (hasUnit && !hasTaxLetter) {
    return null;
  }
  const hasCurrencySign = /\p{Sc}/u.test(previous?.text ?? '') && tokens[index]!.gap === 'none';
  const isPlainInteger = /^\d+$/.test(text);
  if (isPlainInteger && !hasCurrencySign) {
    const isInsideCode =
      (tokens[index]!.gap === 'none' &&
        /^(?:[a-z]{2,}|[#/])$/i.test(previous?.text ?? '') &&
        previous?.kind !== 'currency') ||
      (next?.gap === 'none' &&
        next.kind === 'word' &&
        !/^[A-Z]{1,2}$/.test(next.text) &&
        !isIdeographicTaxFlag(next));
    // "4,42 € 11"
    const isTaxCode =
      text.length <= MAX_FLAG_LENGTH &&
      tokens.slice(Math.max(index - 2, 0), index).some(token => /[.,](?!00)\d\d$/.test(token.text));
    return isInsideCode || isTaxCode ? null : parseAmount(text, format);
  }
  return parseAmount(text, isPlainInteger ? { ...format, decimalCount: 0 } : format);
}

/** Finds the amount that ends a row, before any currency, tax letter, tax code or rate. */
export function findAmount(tokens: Token[], format: NumberFormat): AmountMatch | null {
  let flagCount = 0;
  for (let index = tokens.length - 1; index >= 0 && flagCount <= MAX_FLAG_COUNT; index--) {
    const { kind, text } = tokens[index]!;
    const value = kind === 'number' ? parseAmountToken(tokens, index, format) : null;
    if (value !== null) {
      const isParenthesized =
        tokens[findSignStart(tokens, index)]!.text === '(' && tokens[index + 1]?.text === ')';
      return {
        value: hasMinus(tokens, index) ? -value : value,
        tokenIndex: index,
        isParenthesized,
      };
    }
    if (kind === 'word' || kind === 'number' || kind === 'identifier') {
      // A rate whose percent sign is missing or read as 8, a misread currency code or a flag.
      if (text.length > MAX_FLAG_LENGTH && !/^(?:\d\d[.,]\d|[12]\d8|[A-Z]{3}|SALE)$/.test(text)) {
        return null;
      }
      flagCount++;
    }
  }
  return null;
}

/**
 * Finds a last cell that would be an amount with two decimals but for a common fault: a faded
 * separator ("3 50", "88" for ".88"), or a tax code that touches it ("9,901").
 */
export function findDamagedAmount(tokens: Token[], format: NumberFormat): AmountMatch | null {
  const numberIndex = tokens.findLastIndex(({ text }) => /\d\d/.test(text));
  // Only a space may separate the amount from a unit price.
  const followsPrice = (index: number) => /\d[.,]\d\d$/.test(tokens[index - 1]?.text ?? '');
  const cellIndex = tokens.findLastIndex(
    ({ gap, text }, index) =>
      index <= numberIndex &&
      (gap === 'cell' || (followsPrice(index) && /\d[.,:]\d|^\d{3,4}$/.test(text))),
  );
  const cellText = tokens
    .slice(Math.max(cellIndex, 0))
    .map(({ text, gap }) => (gap === 'none' ? text : ` ${text}`))
    .join('');
  const match = DAMAGED_AMOUNT_PATTERN.exec(cellText);
  if (format.decimalCount !== 2 || !match) {
    return null;
  }
  const digits = (match.groups!.coded ?? match.groups!.faded!).replace(/\D/g, '');
  const value = (Number(digits) * AMOUNT_SCALE) / 100;
  return {
    value: /^ -|-\D*$/.test(cellText) ? -value : value,
    tokenIndex: tokens.findIndex(({ text }, index) => index >= cellIndex && /\d/.test(text)),
    isParenthesized: false,
  };
}

/** Computes the amount of a row such as "Soup 2 x6,50 1?,00", whose last figure is illegible. */
export function findImpliedAmount(tokens: Token[], format: NumberFormat): AmountMatch | null {
  const timesIndex = tokens.findLastIndex(({ kind }) => kind === 'times');
  const [count, , price, remnant] = timesIndex > 0 ? tokens.slice(timesIndex - 1) : [];
  const unitPrice = price ? parseAmount(price.text, format) : null;
  if (
    unitPrice === null ||
    !/^\d[^%]*$/.test(remnant?.text ?? '') ||
    !/^\d\d?$/.test(count?.text ?? '')
  ) {
    return null;
  }
  return {
    value: Number(count?.text) * unitPrice,
    tokenIndex: timesIndex + 2,
    isParenthesized: false,
  };
}
