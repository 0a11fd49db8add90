import { MAX_QUANTITY } from '../../../../domain/limits';
import { findMaxBy } from '../statistics';
import type { Factor } from './listFactors';
import { AMOUNT_SCALE, parseAmount, type NumberFormat } from './parseNumber';
import { sumWeights } from './sumWeights';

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
  /** The count if the two factors are the other way round, and how much less likely that is. */
  swapped?: { count: number; cost: number };
}

const MAX_INFERRED_COUNT = 30;
const MAX_COMMON_COUNT = 6;

export function isCount(quantity: number | null): quantity is number {
  return (
    quantity !== null && Number.isInteger(quantity) && quantity >= 1 && quantity <= MAX_QUANTITY
  );
}

function isProduct(quantity: number, unitPrice: number, amount: number): boolean {
  const roundingUnit =
    amount % AMOUNT_SCALE === 0 && amount >= 100 * AMOUNT_SCALE ? AMOUNT_SCALE : 10;
  // A rounded unit price is off by half a unit for each piece; a weighed amount, by one unit.
  // Some tills round a weighed amount to five units.
  const weightTolerance = amount % (5 * roundingUnit) === 0 ? 4 : 1;
  const tolerance = Number.isInteger(quantity)
    ? Math.floor(Math.min(quantity, 6) / 2)
    : weightTolerance;
  return Math.abs(quantity * unitPrice - amount) <= tolerance * roundingUnit;
}

/** Rates `quantity` as the quantity and `price` as the unit price, against the reverse. */
function scoreFactorPair(quantity: Factor, price: Factor): number {
  const isPlainInteger = (factor: Factor) => /^\d+$/.test(factor.text);
  const count = isCount(quantity.quantity) ? quantity.quantity : Infinity;
  return sumWeights([
    [isCount(quantity.quantity) || quantity.isMeasure, 1],
    [count <= MAX_INFERRED_COUNT, 0.7],
    [count <= MAX_COMMON_COUNT, 0.3],
    [quantity.isMarkedAsQuantity || quantity.isMeasure, 1],
    // "1kg" is more often a size than a weight.
    [quantity.isMeasure && !quantity.startsCell && !/[.,]\d{3}/.test(quantity.text), -1.5],
    // "001" is a line number.
    [/^0\d/.test(quantity.text), -1.5],
    [price.isMarkedAsPrice, 1],
    [quantity.position === 'leading', 1],
    [isPlainInteger(quantity) && !isPlainInteger(price), 1],
    [price.hasAmountDecimals && !quantity.hasAmountDecimals, 1.8],
    [quantity.quantity! * AMOUNT_SCALE <= price.prices[0]!, 0.5],
    [Math.abs(quantity.tokenIndex - price.tokenIndex) <= 2, 0.1],
  ]);
}

/** Finds a quantity and a unit price among `factors` whose product is `amount`. */
export function findProduct(factors: Factor[], amount: number): QuantityMatch | null {
  const isUsable = (factor: Factor) =>
    factor.position !== 'inner' ||
    factor.startsCell ||
    factor.isMarkedAsQuantity ||
    factor.isMarkedAsPrice;
  // A size, as in "5 dl Water" or "Water 1,5L", is no quantity.
  const isSize = ({ isMeasure, position, text, startsCell }: Factor) =>
    isMeasure &&
    (position === 'leading' || (!startsCell && factors.length > 2)) &&
    !/[.,]\d\d/.test(text);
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
    swapped: {
      count: isCount(price.quantity) ? price.quantity : 1,
      cost: scoreFactorPair(quantity, price) - scoreFactorPair(price, quantity),
    },
  };
}

function addPercentBack(amount: number, percent: number): number {
  return Math.round((100 * amount) / (100 - percent));
}

/** Finds a product that gives `amount` after `percent` off, or after the discount in the last column. */
function findDiscountedProduct(
  factors: Factor[],
  amount: number,
  percent: number | null,
): QuantityMatch | null {
  if (percent !== null) {
    return findProduct(factors, addPercentBack(amount, percent));
  }
  const discount = factors.at(-1);
  if (discount?.position !== 'trailing' || discount.isMeasure) {
    return null;
  }
  const otherFactors = factors.slice(0, -1);
  return (
    findProduct(otherFactors, amount + (discount.prices[0] ?? 0)) ??
    findProduct(otherFactors, addPercentBack(amount, discount.quantity ?? 0))
  );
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
  percent: number | null,
  format: NumberFormat,
): QuantityMatch[] {
  const verified =
    amount === null
      ? null
      : (findProduct(factors, amount) ??
        findDiscountedProduct(factors, amount, percent) ??
        findQuotient(factors, amount, format));
  if (verified) {
    return [verified];
  }
  const counts = factors.filter(
    factor =>
      isCount(factor.quantity) &&
      // In "1 L Coke", the L is a size.
      (!factor.isMeasure ||
        (factor.tokenIndex === 0 && factor.position === 'leading' && factor.precedesInitial)) &&
      !factor.isMarkedAsPrice &&
      !/^0\d\d/.test(factor.text) &&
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
