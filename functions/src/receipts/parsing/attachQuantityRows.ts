import type { AnalyzedRow } from './analyzeRows';
import { findMisreadProduct, findProduct, type QuantityMatch } from './findQuantity';
import { countLetters } from './foldText';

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

function matchItemRow(quantityRow: AnalyzedRow, itemRow?: AnalyzedRow): QuantityMatch | null {
  if (
    !itemRow?.amount ||
    isQuantityRow(itemRow) ||
    ((itemRow.label?.coverage ?? 0) > 0.6 && itemRow.label?.role !== 'deposit')
  ) {
    return null;
  }
  const { factors, amount } = quantityRow;
  const { value } = itemRow.amount;
  const match =
    findProduct(factors, value) ?? (amount?.isAligned ? null : findMisreadProduct(factors, value));
  // The tokens are those of the quantity row, which is removed.
  return match && { ...match, tokenIndexes: [] };
}

/**
 * Moves the quantity of each quantity row to the row above or below whose amount is its product,
 * and removes the quantity row. Where both fit, the side that fits more often on the receipt wins.
 */
export function attachQuantityRows(rows: AnalyzedRow[]): AnalyzedRow[] {
  const candidates = rows.flatMap((row, index) => {
    const previous = rows[index - 1];
    // Below a name without an amount, a row that ends in the amount column prices that name.
    const pricesNameAbove =
      previous?.name &&
      !previous.amount &&
      previous.label === null &&
      row.amount?.isAligned &&
      (row.quantity?.source === 'product' || !hasMultiplicationMark(row));
    if (!isQuantityRow(row) || pricesNameAbove) {
      return [];
    }
    const isNameWrapped = previous?.name && !previous.amount && !row.amount?.isAligned;
    const aboveIndex = index - (isNameWrapped ? 2 : 1);
    const above = matchItemRow(row, rows[aboveIndex]);
    return [{ index, aboveIndex, above, below: matchItemRow(row, rows[index + 1]) }];
  });
  const prefersBelow =
    candidates.filter(({ below }) => below).length > candidates.filter(({ above }) => above).length;
  const quantitiesByIndex = new Map<number, QuantityMatch>();
  const removedIndexes = new Set<number>();
  for (const { index, aboveIndex, above, below } of candidates) {
    const isAboveFree = above !== null && !quantitiesByIndex.has(aboveIndex);
    if (below && (prefersBelow || !isAboveFree)) {
      quantitiesByIndex.set(index + 1, below);
      removedIndexes.add(index);
    } else if (isAboveFree) {
      quantitiesByIndex.set(aboveIndex, above);
      removedIndexes.add(index);
    }
  }
  return rows
    .map((row, index) => ({
      ...row,
      quantity: quantitiesByIndex.get(index) ?? row.quantity,
      precedesQuantityRow:
        !row.amount &&
        quantitiesByIndex.has(index - 1) &&
        removedIndexes.has(index + 1) &&
        !prefersBelow,
    }))
    .filter((_, index) => !removedIndexes.has(index));
}
