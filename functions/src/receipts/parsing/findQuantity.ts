import { MAX_QUANTITY } from '../../../../domain/limits';
import { findMaxBy } from '../statistics';
import { AMOUNT_SCALE, parseAmount, parseDecimal, type NumberFormat } from './parseNumber';
import { isNameWord, type Token } from './tokenizeRow';

export interface QuantityMatch {
  /** 1 for weighed goods. */
  count: number;
  /**
   * product: count × unit price is the amount. marked: "2 x" or "2 pcs". leading and trailing: a
   * bare integer before or after the name, which may also be a code or a part of the name.
   */
  source: 'product' | 'marked' | 'leading' | 'trailing';
  /** The tokens of the quantity and the unit price, which are no part of the name. */
  tokenIndexes: number[];
  /** The count if the two factors are the other way round, where that is possible: 4,00 × 2,00. */
  swappedCount?: number;
}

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
  isMeasure: boolean;
  startsCell: boolean;
}

const MAX_INFERRED_COUNT = 30;

function toFactor(tokens: Token[], tokenIndex: number, format: NumberFormat): Factor {
  const { text, gap } = tokens[tokenIndex]!;
  const next = tokens[tokenIndex + 1];
  const sign = tokens[tokenIndex - 1]?.kind === 'currency' ? tokens[tokenIndex - 1] : undefined;
  const previous = tokens[tokenIndex - (sign ? 2 : 1)];
  // "0005" is a department code.
  const quantity = /^0\d{3}/.test(text) ? null : parseDecimal(text);
  const prices = [
    parseAmount(text, { ...format, decimalCount: 0 }),
    quantity === null ? null : Math.round(quantity * AMOUNT_SCALE),
  ];
  const isAfterName = !tokens.slice(tokenIndex).some(isNameWord);
  const isBeforeName = !tokens.slice(0, tokenIndex).some(isNameWord);
  const followsAt = /^[@à]$/.test(previous?.text ?? '');
  // A till that prints decimals prints them in unit prices too, unlike in "1 Lunch 215".
  const isBesideName = tokenIndex === 0 || (gap === 'space' && !sign && isNameWord(previous!));
  const mayBePrice = format.decimalCount === 0 || /\D/.test(text) || !isBesideName;
  const followsMark = previous?.kind === 'times' && !followsAt && /^\d\d?$/.test(text);
  return {
    tokenIndex,
    text,
    position: isAfterName ? 'trailing' : isBeforeName ? 'leading' : 'inner',
    quantity,
    prices: prices.filter(price => price !== null).filter(price => mayBePrice && price > 0),
    isMarkedAsQuantity:
      !followsAt && !sign && (next?.kind === 'times' || next?.kind === 'countUnit' || followsMark),
    isMarkedAsPrice: followsAt || sign !== undefined || next?.kind === 'currency',
    isMeasure: next?.kind === 'measureUnit' && next.gap !== 'cell',
    startsCell: gap === 'cell',
  };
}

/** Returns the numbers among `tokens`, without those inside a word such as "7up" or "B12". */
export function listFactors(tokens: Token[], format: NumberFormat): Factor[] {
  return tokens.flatMap((token, index) => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    const isInteger = /^\d+$/.test(token.text);
    const endsWord =
      token.gap === 'none' && (previous?.kind === 'word' || /[#/.]/.test(previous?.text ?? ''));
    // A count may touch a capitalized name, because recognition drops narrow spaces.
    const startsWord =
      next?.gap === 'none' &&
      (next.kind === 'word' || /[/"']/.test(next.text)) &&
      !(index === 0 && /^\p{Lu}|^\p{Lo}{3}/u.test(next.text));
    const isFactor = token.kind === 'number' && !(isInteger && (endsWord || startsWord));
    return isFactor ? [toFactor(tokens, index, format)] : [];
  });
}

function isCount(quantity: number | null): quantity is number {
  return (
    quantity !== null && Number.isInteger(quantity) && quantity >= 1 && quantity <= MAX_QUANTITY
  );
}

function isProduct(quantity: number, unitPrice: number, amount: number): boolean {
  const roundingUnit =
    amount % AMOUNT_SCALE === 0 && amount >= 100 * AMOUNT_SCALE ? AMOUNT_SCALE : 10;
  // A rounded unit price is off by half a unit for each piece; a weighed amount, by one unit.
  const tolerance = Number.isInteger(quantity) ? Math.floor(Math.min(quantity, 6) / 2) : 1;
  return Math.abs(quantity * unitPrice - amount) <= tolerance * roundingUnit;
}

/** Rates `quantity` as the quantity and `price` as the unit price, against the reverse. */
function scoreFactorPair(quantity: Factor, price: Factor): number {
  const isPlainInteger = (factor: Factor) => /^\d+$/.test(factor.text);
  const signals = [
    isCount(quantity.quantity) || quantity.isMeasure,
    isCount(quantity.quantity) && quantity.quantity <= MAX_INFERRED_COUNT,
    quantity.isMarkedAsQuantity || quantity.isMeasure,
    price.isMarkedAsPrice,
    quantity.position === 'leading',
    isPlainInteger(quantity) && !isPlainInteger(price),
  ];
  const isSmaller = quantity.quantity! * AMOUNT_SCALE <= price.prices[0]!;
  return signals.filter(Boolean).length + (isSmaller ? 0.5 : 0);
}

/** Finds a quantity and a unit price among `factors` whose product is `amount`. */
export function findProduct(factors: Factor[], amount: number): QuantityMatch | null {
  const isUsable = (factor: Factor) =>
    factor.position !== 'inner' || factor.isMarkedAsQuantity || factor.isMarkedAsPrice;
  // A size before the name, as in "5 dl Water", is no quantity.
  const isSize = ({ isMeasure, position, text }: Factor) =>
    isMeasure && position === 'leading' && !/[.,]\d\d/.test(text);
  const quantities = factors.filter(factor => isUsable(factor) && !isSize(factor));
  const pairs = quantities.flatMap(quantity =>
    factors
      .filter(price => price !== quantity && !price.isMeasure)
      .filter(price => isUsable(price) || quantity.isMarkedAsQuantity)
      .filter(({ prices }) =>
        prices.some(price => isProduct(quantity.quantity ?? 0, price, Math.abs(amount))),
      )
      .map(price => ({ quantity, price })),
  );
  const bestPair = findMaxBy(pairs, ({ quantity, price }) => scoreFactorPair(quantity, price));
  if (!bestPair || amount === 0) {
    return null;
  }
  const { quantity, price } = bestPair;
  return {
    count: isCount(quantity.quantity) && !quantity.isMeasure ? quantity.quantity : 1,
    source: 'product',
    tokenIndexes: [quantity.tokenIndex, price.tokenIndex],
    swappedCount:
      scoreFactorPair(quantity, price) - scoreFactorPair(price, quantity) < 1 &&
      isCount(price.quantity)
        ? price.quantity
        : undefined,
  };
}

/** Finds a unit price that `amount` is a multiple of, where a sign joined the count: "2@" as "20". */
export function findMisreadProduct(factors: Factor[], amount: number): QuantityMatch | null {
  const [countFactor, priceFactor] = factors;
  const count = Math.abs(amount) / (priceFactor?.prices[0] ?? Infinity);
  return isCount(count) && count > 1 && countFactor?.text.startsWith(String(count))
    ? { count, source: 'product', tokenIndexes: [] }
    : null;
}

/** Derives the count from a unit price column, for a row whose count is missing or misread. */
function findQuotient(
  factors: Factor[],
  amount: number,
  format: NumberFormat,
): QuantityMatch | null {
  for (const factor of factors.toReversed()) {
    const unitPrice = parseAmount(factor.text, format);
    const isUnitPrice =
      factor.position === 'trailing' &&
      !factor.isMeasure &&
      !factor.isMarkedAsQuantity &&
      factor.text.length > 2;
    const count = unitPrice ? Math.abs(amount) / unitPrice : 0;
    // "1.00" before an amount is more often a quantity than a price.
    const isQuantityColumn =
      isCount(factor.quantity) &&
      factor.quantity < 5 &&
      factors.filter(other => !other.isMeasure).length === 1 &&
      count > 1;
    const isSeparate = factor.startsCell || factor.isMarkedAsPrice || count === 1;
    if (
      isUnitPrice &&
      isSeparate &&
      !isQuantityColumn &&
      isCount(count) &&
      count <= MAX_INFERRED_COUNT
    ) {
      const misreadCounts = factors.filter(
        ({ text, position, startsCell }) => position !== 'inner' && startsCell && text.length === 1,
      );
      return {
        count,
        source: 'product',
        tokenIndexes: [factor, ...misreadCounts].map(({ tokenIndex }) => tokenIndex),
      };
    }
  }
  return null;
}

/** Returns the readings of the row's quantity, the most certain first. */
export function findQuantities(
  factors: Factor[],
  amount: number | null,
  format: NumberFormat,
): QuantityMatch[] {
  const verified =
    amount === null
      ? null
      : (findProduct(factors, amount) ?? findQuotient(factors, amount, format));
  if (verified) {
    return [verified];
  }
  const counts = factors.filter(
    factor =>
      isCount(factor.quantity) &&
      // In "1 L Coke", the L is a size.
      (!factor.isMeasure || (factor.tokenIndex === 0 && factor.position === 'leading')) &&
      !factor.isMarkedAsPrice &&
      factor.position !== 'inner',
  );
  const markedCounts = counts.filter(factor => factor.isMarkedAsQuantity);
  const trailingCounts = counts.filter(factor => factor.position === 'trailing');
  const factorsBySource = {
    // Both numbers of "93x 2" are marked.
    marked: markedCounts.find(factor => factor.quantity! <= MAX_INFERRED_COUNT) ?? markedCounts[0],
    leading: counts.find(factor => factor.position === 'leading'),
    trailing:
      trailingCounts.find(factor => factor.startsCell && factor.quantity! < 10) ??
      trailingCounts.at(-1),
  };
  return (['marked', 'leading', 'trailing'] as const).flatMap(source => {
    const factor = factorsBySource[source];
    return factor ? [{ count: factor.quantity!, source, tokenIndexes: [factor.tokenIndex] }] : [];
  });
}
