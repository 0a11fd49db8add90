import { distance } from 'fastest-levenshtein';
import { computeSum } from '../statistics';
import type { AnalyzedRow } from './analyzeRows';
import { findMisreadProduct, findProduct, isCount } from './findQuantity';
import { countLetters } from './foldText';

/** What a quantity row adds to the row of its item. */
type ItemFields = Partial<AnalyzedRow>;

/** A quantity row may hold a short word that the vocabulary lacks, such as a unit. */
const MAX_STRAY_LETTER_COUNT = 5;

function hasMultiplicationMark({ tokens }: AnalyzedRow): boolean {
  return tokens.some(({ kind, text }) => kind === 'times' || kind === 'countUnit' || text === '/');
}

/** True for a row such as "3 x 5,10" or "0,350 kg x 2,99 EUR/kg". */
function isQuantityRow(row: AnalyzedRow): boolean {
  const letterCount = countLetters(row.name?.text ?? '');
  const hasOwnProduct = row.quantity?.source === 'product';
  return (
    row.factors.length >= 2 &&
    (letterCount === 0 ||
      (letterCount <= MAX_STRAY_LETTER_COUNT && !hasOwnProduct && !row.amount?.isAligned))
  );
}

function hasCertainQuantity({ quantity }: AnalyzedRow): boolean {
  return quantity !== null && quantity.source !== 'trailing';
}

/** Reads a row such as "20 x", which counts the item below it. */
function matchBareCount(
  { tokens, factors }: AnalyzedRow,
  itemRow?: AnalyzedRow,
): ItemFields | null {
  const count = factors[0]?.quantity ?? null;
  const isBareCount = tokens.length === 2 && /^[x×]$/i.test(tokens[1]!.text);
  return isBareCount &&
    isCount(count) &&
    itemRow?.name &&
    itemRow.amount &&
    !hasCertainQuantity(itemRow)
    ? { quantity: { count, source: 'marked', tokenIndexes: [] } }
    : null;
}

function getItemValue(row: AnalyzedRow | undefined): number | null {
  const isSummaryRow =
    (row?.label?.coverage ?? 0) > 0.6 && !/deposit|service/.test(row!.label!.role);
  return row?.amount && !isQuantityRow(row) && !isSummaryRow ? row.amount.value : null;
}

function matchProduct({ factors, amount }: AnalyzedRow, itemRow?: AnalyzedRow): ItemFields | null {
  const value = getItemValue(itemRow);
  if (value === null) {
    return null;
  }
  const match =
    findProduct(factors, value) ?? (amount?.isAligned ? null : findMisreadProduct(factors, value));
  // The tokens are those of the quantity row, which is removed.
  return match && { quantity: { ...match, tokenIndexes: [] } };
}

/** Reads a row that is nothing but a count, a multiplication sign and a unit price. */
function readMultiplication({ factors, tokens }: AnalyzedRow) {
  const [countFactor, priceFactor, ...others] = factors;
  const count = countFactor?.isMarkedAsQuantity ? countFactor.quantity : null;
  const unitPrice = priceFactor?.isMeasure ? undefined : priceFactor?.prices[0];
  const hasSign = tokens.some(({ kind }) => kind === 'times');
  return isCount(count) &&
    unitPrice &&
    priceFactor!.text.length > 2 &&
    hasSign &&
    others.length === 0
    ? { count, unitPrice, priceText: priceFactor!.text }
    : null;
}

function differByOneDigit(first: number, second: number): boolean {
  return distance(String(first), String(second)) === 1;
}

/** Matches an item whose amount, count or unit price has one misread digit, or whose amount is lost. */
function matchDamagedProduct(quantityRow: AnalyzedRow, itemRow?: AnalyzedRow): ItemFields | null {
  const multiplication = readMultiplication(quantityRow);
  if (
    !multiplication ||
    quantityRow.amount?.isAligned ||
    !itemRow?.name ||
    itemRow.quantity?.source === 'product'
  ) {
    return null;
  }
  const { count, unitPrice, priceText } = multiplication;
  const product = count * unitPrice;
  if (!itemRow.amount && !itemRow.label) {
    return {
      quantity: { count, source: 'product', tokenIndexes: [] },
      amount: {
        value: product,
        text: priceText,
        tokenIndex: itemRow.tokens.length,
        left: itemRow.name.right,
        isParenthesized: false,
        isAligned: true,
        isSeparate: true,
        hasSign: false,
        isDamaged: true,
      },
    };
  }
  const value = getItemValue(itemRow) ?? 0;
  return differByOneDigit(product, value) || differByOneDigit(unitPrice, value / count)
    ? {
        quantity: { count, source: 'marked', tokenIndexes: [] },
        alternativeAmounts: [...itemRow.alternativeAmounts, product],
      }
    : null;
}

/** Below a name without an amount, a row that ends in the amount column prices that name. */
function pricesNameAbove(row: AnalyzedRow, previous: AnalyzedRow | undefined): boolean {
  return Boolean(
    previous?.name &&
    !previous.amount &&
    previous.label === null &&
    row.amount?.isAligned &&
    (row.quantity?.source === 'product' || !hasMultiplicationMark(row)),
  );
}

/**
 * Moves the quantity of each quantity row to the row above or below whose amount is its product,
 * and removes the quantity row. Where both fit, the side that fits more often on the receipt wins.
 */
export function attachQuantityRows(rows: AnalyzedRow[]): AnalyzedRow[] {
  const candidates = rows.flatMap((row, index) => {
    if (!isQuantityRow(row) || pricesNameAbove(row, rows[index - 1])) {
      return [];
    }
    // The rest of a wrapped name, or an article number, may stand between the two rows.
    const findItemIndex = (step: number) =>
      index + (rows[index + step]?.amount || row.amount?.isAligned ? step : 2 * step);
    const [aboveIndex, belowIndex] = [findItemIndex(-1), findItemIndex(1)];
    const [above, below] = [
      matchProduct(row, rows[aboveIndex]),
      matchProduct(row, rows[belowIndex]),
    ];
    return [{ index, aboveIndex, belowIndex, above, below }];
  });
  const countNearMatch = (index: number, step: number) =>
    rows[index + step]?.amount && matchDamagedProduct(rows[index]!, rows[index + step]) ? 0.5 : 0;
  const belowLead = computeSum(
    candidates.map(({ index, above, below }) =>
      above || below
        ? Number(below !== null) - Number(above !== null)
        : countNearMatch(index, 1) - countNearMatch(index, -1),
    ),
  );
  const fieldsByIndex = new Map<number, ItemFields>();
  const removedIndexes = new Set<number>();

  function attachRow(index: number, itemIndex: number, fields: ItemFields | null): void {
    if (fields && !removedIndexes.has(index) && !fieldsByIndex.has(itemIndex)) {
      fieldsByIndex.set(itemIndex, fields);
      removedIndexes.add(index);
      if (Math.abs(itemIndex - index) === 2) {
        fieldsByIndex.set((index + itemIndex) / 2, { itemRowIndex: rows[itemIndex]!.index });
      }
    }
  }

  for (const { index, aboveIndex, belowIndex, above, below } of candidates) {
    attachRow(index, belowIndex, belowLead > 0 ? below : null);
    attachRow(index, aboveIndex, above);
    attachRow(index, belowIndex, below);
  }
  const itemOffsets = belowLead === 0 ? [-1, 1] : [Math.sign(belowLead)];
  for (const { index } of candidates) {
    const precedesBareAmount = rows[index + 1]?.amount && !rows[index + 1]?.name;
    for (const itemIndex of precedesBareAmount ? [] : itemOffsets.map(offset => index + offset)) {
      // Only the other items can show on which side an amount is missing.
      if (belowLead !== 0 || rows[itemIndex]?.amount) {
        attachRow(index, itemIndex, matchDamagedProduct(rows[index]!, rows[itemIndex]));
      }
    }
  }
  rows.forEach((row, index) => attachRow(index, index + 1, matchBareCount(row, rows[index + 1])));
  return rows
    .map((row, index) => ({
      ...row,
      ...fieldsByIndex.get(index),
    }))
    .filter((_, index) => !removedIndexes.has(index));
}
