import { AMOUNT_SCALE, parseAmount, parseDecimal, type NumberFormat } from './parseNumber';
import { isNameWord, type Token } from './tokenizeRow';

/** A number of a row that may be a quantity or a unit price. */
export interface Factor {
  tokenIndex: number;
  text: string;
  position: 'leading' | 'inner' | 'trailing';
  /** Its value as a quantity or a weight. */
  quantity: number | null;
  /** Its possible values as a unit price, in thousandths. */
  prices: number[];
  isMarkedAsQuantity: boolean;
  isMarkedAsPrice: boolean;
  /** True if it has the decimals of the receipt's amounts. */
  hasAmountDecimals: boolean;
  isMeasure: boolean;
  /** True if a space and an initial such as "L" or "Gr" follow it. */
  precedesInitial: boolean;
  startsCell: boolean;
}

/** Returns how many pieces the price at `tokenIndex` buys: 3 in "3/2.00" and in "3 for 2.00". */
function findBundleSize(tokens: Token[], tokenIndex: number): number | null {
  const [size, link] = [tokens[tokenIndex - 2]?.text ?? '', tokens[tokenIndex - 1]?.text ?? ''];
  return /^[1-9]\d?$/.test(size) && /^(?:\/|for)$/i.test(link) ? Number(size) : null;
}

function toFactor(tokens: Token[], tokenIndex: number, format: NumberFormat): Factor {
  const { text, gap } = tokens[tokenIndex]!;
  const next = tokens[tokenIndex + 1];
  const sign = tokens[tokenIndex - 1]?.kind === 'currency' ? tokens[tokenIndex - 1] : undefined;
  const previous = tokens[tokenIndex - (sign ? 2 : 1)];
  // "0005" is a department code.
  const quantity = /^0\d{3}/.test(text) ? null : parseDecimal(text);
  const printedPrice = parseAmount(text, { ...format, decimalCount: 0 });
  const bundleSize = findBundleSize(tokens, tokenIndex - (sign ? 1 : 0));
  const prices = [
    printedPrice,
    printedPrice && bundleSize && /\D/.test(text) ? Math.round(printedPrice / bundleSize) : null,
    quantity === null ? null : Math.round(quantity * AMOUNT_SCALE),
  ];
  const isAfterName = !tokens.slice(tokenIndex).some(isNameWord);
  const isBeforeName = !tokens.slice(0, tokenIndex).some(isNameWord);
  const followsAt = /^[@àá]$/.test(previous?.text ?? '');
  // A till that prints decimals prints them in unit prices too, unlike in "1 Lunch 215".
  const isBesideName = tokenIndex === 0 || (gap === 'space' && !sign && isNameWord(previous!));
  const mayBePrice = format.decimalCount === 0 || /\D/.test(text) || !isBesideName;
  // "Qty 2"
  const followsUnit =
    previous?.kind === 'countUnit' &&
    previous.gap === 'cell' &&
    gap !== 'cell' &&
    !isNameWord(next ?? previous);
  const followsMark =
    (previous?.kind === 'times' || followsUnit) && !followsAt && /^\d\d?$/.test(text);
  // In "2 $5.00", the sign belongs to the next number.
  const precedesSign =
    next?.kind === 'currency' &&
    (next.gap === 'none' ||
      tokens[tokenIndex + 2]?.kind !== 'number' ||
      tokens[tokenIndex + 2]?.gap !== 'none');
  return {
    tokenIndex,
    text,
    position: isAfterName ? 'trailing' : isBeforeName ? 'leading' : 'inner',
    quantity,
    prices: prices.filter(price => price !== null).filter(price => mayBePrice && price > 0),
    isMarkedAsQuantity:
      !followsAt && !sign && (next?.kind === 'times' || next?.kind === 'countUnit' || followsMark),
    isMarkedAsPrice: followsAt || sign !== undefined || precedesSign,
    hasAmountDecimals: format.decimalCount > 0 && parseAmount(text, format) !== null,
    isMeasure: next?.kind === 'measureUnit' && next.gap !== 'cell',
    precedesInitial: next?.gap === 'space' && /^(?:\p{Lu}|G[Rr]|L[Tt])$/u.test(next.text),
    startsCell: gap === 'cell' || followsUnit,
  };
}

/** True for the 6 of "6x330ml". */
function startsPackSize(tokens: Token[], index: number): boolean {
  const [times, size, unit] = tokens.slice(index + 1);
  return (
    index > 0 &&
    times?.kind === 'times' &&
    times.gap === 'none' &&
    size?.gap === 'none' &&
    unit?.kind === 'measureUnit' &&
    unit.gap !== 'cell'
  );
}

/** Returns the numbers among `tokens`, without those inside a word such as "7up" or "B12". */
export function listFactors(tokens: Token[], format: NumberFormat): Factor[] {
  return tokens.flatMap((token, index) => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    const isInteger = /^\d+$/.test(token.text);
    // "n.2" and "pz.3"
    const followsUnit =
      previous?.text === '.' &&
      (tokens[index - 2]?.kind === 'countUnit' || tokens[index - 2]?.text === 'n');
    const endsWord =
      token.gap === 'none' &&
      !followsUnit &&
      (previous?.kind === 'word' || /[#/.]/.test(previous?.text ?? ''));
    // A count may touch a capitalized name, because recognition drops narrow spaces.
    const startsWord =
      next?.gap === 'none' &&
      (next.kind === 'word' || /[/"']/.test(next.text)) &&
      !(index === 0 && /^\p{Lu}|^\p{Lo}{3}/u.test(next.text));
    const isFactor =
      token.kind === 'number' &&
      !(isInteger && (endsWord || startsWord || startsPackSize(tokens, index)));
    return isFactor ? [toFactor(tokens, index, format)] : [];
  });
}
