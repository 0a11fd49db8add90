import { chooseCount, scoreCountFirst } from './factorOrder';
import type { QuantityMatch } from './findQuantity';
import type { Factor } from './listFactors';
import type { RowAmount, TokenizedRow } from './locateAmounts';
import { AMOUNT_SCALE } from './parseNumber';
import { isNameWord } from './tokenizeRow';
import type { Vocabulary } from './vocabulary';

export interface QuantityEvidence {
  row: TokenizedRow;
  amount: RowAmount | null;
  /** The numbers before the amount. */
  factors: Factor[];
  quantities: QuantityMatch[];
}

export interface QuantityChoice {
  quantity: QuantityMatch | null;
  /** The tokens that are no part of the name: the quantity, the unit price and a line's code. */
  excludedIndexes: number[];
}

type ColumnKind = 'quantity' | 'code' | 'none';
type ColumnPosition = 'leading' | 'trailing';

interface Columns extends Record<ColumnPosition, ColumnKind> {
  /** True if the till prints a count of several pieces on a row of its own: "3 x 1.20". */
  hasCountRows: boolean;
}

const MAX_USUAL_COUNT = 12;
/** A group often orders a smaller number of every item. */
const MIN_TAX_PERCENT = 10;
const MIN_PACK_COUNT = 6;
const MAX_ROWS_ABOVE_AMOUNT = 2;
const MIN_COLUMN_SHARE = 0.4;
const MIN_PLAUSIBLE_SHARE = 0.6;

function dividesAmount(count: number, amount: RowAmount | null): boolean {
  const hasDecimals =
    amount !== null && (/[.,]\d\d?$/.test(amount.text) || amount.value % AMOUNT_SCALE !== 0);
  const smallestUnit = hasDecimals ? AMOUNT_SCALE / 100 : AMOUNT_SCALE;
  return amount !== null && amount.value % (count * smallestUnit) === 0;
}

/** A lone "1" is often read as "7". Seven pieces cost a multiple of seven. */
function correctCount(count: number, amount: RowAmount | null): number {
  return count === 7 && amount !== null && !dividesAmount(count, amount) ? 1 : count;
}

/** Tells a column of quantities from one of line numbers, article numbers or department codes. */
function classifyColumn(itemRows: QuantityEvidence[], position: ColumnPosition): ColumnKind {
  const cells = itemRows.flatMap(({ factors, quantities, amount }) => {
    const positioned = factors.filter(
      factor => factor.position === position && Number.isInteger(factor.quantity),
    );
    const isQuantity = (factor: Factor) =>
      quantities.some(match => match.tokenIndexes[0] === factor.tokenIndex);
    const factor = positioned.find(isQuantity) ?? positioned.find(({ isMeasure }) => !isMeasure);
    if (!factor) {
      return [];
    }
    const count = correctCount(factor.quantity!, amount);
    return [
      {
        count,
        isZeroPadded: factor.text.startsWith('0'),
        isPlausible: isQuantity(factor) && count <= MAX_USUAL_COUNT && dividesAmount(count, amount),
      },
    ];
  });
  if (cells.length === 0 || cells.length < MIN_COLUMN_SHARE * itemRows.length) {
    return 'none';
  }
  const hasOtherColumn = itemRows.every(({ quantities }) =>
    quantities.some(match => match.source !== position),
  );
  const isNumbering =
    position === 'leading' &&
    cells.length >= (hasOtherColumn ? 2 : cells[0]!.isZeroPadded ? 3 : 4) &&
    cells.every(({ count }, index) => count === index + 1);
  const plausibleCount = cells.filter(cell => cell.isPlausible).length;
  // Tax rates whose percent signs were not read.
  const isRateColumn =
    position === 'trailing' &&
    cells.every(({ count }) => count >= MIN_TAX_PERCENT) &&
    new Set(cells.map(cell => cell.count)).size < Math.max(cells.length, 2);
  if (!isNumbering && !isRateColumn && plausibleCount >= MIN_PLAUSIBLE_SHARE * cells.length) {
    return 'quantity';
  }
  return cells.length >= 2 ? 'code' : 'none';
}

function chooseQuantity({ row, amount, factors, quantities }: QuantityEvidence, columns: Columns) {
  const getFactor = (match: QuantityMatch) =>
    factors.find(factor => factor.tokenIndex === match.tokenIndexes[0])!;
  const getColumn = (match: QuantityMatch) =>
    columns[getFactor(match).position === 'leading' ? 'leading' : 'trailing'];
  const isInColumn = (match: QuantityMatch) =>
    getColumn(match) === 'quantity' &&
    (dividesAmount(match.count, amount) ||
      (match.count <= MAX_USUAL_COUNT && getFactor(match).startsCell));
  const isMarked = (match: QuantityMatch) => {
    const { position, startsCell, tokenIndex } = getFactor(match);
    if (match.source !== 'marked' || position === 'leading') {
      return (
        match.source === 'marked' &&
        !(columns.leading === 'code' && /^0|\d\d/.test(getFactor(match).text))
      );
    }
    // "Eggs 6 pcs" names a package; a count stands apart or after a multiplication sign.
    const followsTimes = row.tokens[tokenIndex - 1]?.kind === 'times';
    // In a column of codes, the multiplication sign of "10x" is a misread percent sign.
    const isRate = columns.trailing === 'code' && match.count >= MIN_TAX_PERCENT && !followsTimes;
    return (
      (startsCell && !isRate) ||
      (followsTimes && (amount === null || dividesAmount(match.count, amount)))
    );
  };
  // Some tills print a count only when it is more than one.
  const isLoneCount = (match: QuantityMatch) => {
    const { startsCell, isMeasure } = getFactor(match);
    return (
      getColumn(match) === 'none' &&
      !(columns.hasCountRows && match.source === 'leading') &&
      startsCell &&
      !isMeasure &&
      match.count < 10 &&
      dividesAmount(match.count, amount)
    );
  };
  // "EGGS X12" is one package, and so is "Eggs x6" where the till prints its counts elsewhere.
  const isPackSize = (match: QuantityMatch) => {
    const { position, startsCell, tokenIndex } = getFactor(match);
    const sign = row.tokens[tokenIndex - 1];
    if (
      position === 'trailing' &&
      !startsCell &&
      factors.some(other => other.isMeasure && other.tokenIndex > tokenIndex)
    ) {
      return true;
    }
    if (position !== 'trailing' || sign?.kind !== 'times' || sign.gap === 'cell') {
      return false;
    }
    const isPackSpelling =
      sign.text === 'X' && row.tokens[tokenIndex]!.gap === 'none' && match.count >= MIN_PACK_COUNT;
    return isPackSpelling || columns.hasCountRows || columns.leading === 'quantity';
  };
  const counts = quantities.filter(match => !isPackSize(match));
  return (
    quantities.find(match => match.source === 'product') ??
    counts.find(match => isInColumn(match) && match.source !== 'marked') ??
    counts.find(isMarked) ??
    counts.find(isLoneCount)
  );
}

/** The count of a wrapped name leads a row above its amount. */
function findFirstItemRow(rows: QuantityEvidence[], amountRow: QuantityEvidence): QuantityEvidence {
  const hasLeadingCount = ({ factors }: QuantityEvidence) =>
    factors.some(
      ({ position, isMeasure, tokenIndex }) =>
        position === 'leading' && !isMeasure && tokenIndex === 0,
    );
  const rowsAbove = rows.slice(0, rows.indexOf(amountRow)).slice(-MAX_ROWS_ABOVE_AMOUNT);
  const firstRow = rowsAbove
    .slice(rowsAbove.findLastIndex(({ amount }) => amount) + 1)
    .findLast(row => row.quantities.length > 0 && hasLeadingCount(row));
  return firstRow && !hasLeadingCount(amountRow)
    ? { ...firstRow, amount: amountRow.amount }
    : amountRow;
}

function isCountRow({ row, factors: [count] }: QuantityEvidence): boolean {
  return (
    !row.tokens.some(isNameWord) &&
    row.tokens.some(({ text }) => /[.,]\d\d/.test(text)) &&
    Boolean(count?.isMarkedAsQuantity && /^[2-9]$/.test(count.text))
  );
}

/** Picks each row's quantity, in the light of the columns that the item rows have in common. */
export function chooseQuantities(
  rows: QuantityEvidence[],
  vocabulary: Vocabulary,
): QuantityChoice[] {
  const sumIndex = rows.findIndex(
    ({ row, amount }) => amount && /total/.test(row.label?.role ?? ''),
  );
  const itemRows = rows
    .slice(0, sumIndex > 0 ? sumIndex : undefined)
    .filter(
      ({ row, amount }) =>
        amount?.isAligned && !amount.isDamaged && (row.label?.coverage ?? 0) < 0.5,
    );
  const firstItemRows = itemRows.map(itemRow => findFirstItemRow(rows, itemRow));
  const leading = classifyColumn(firstItemRows, 'leading');
  const trailing = classifyColumn(itemRows, 'trailing');
  const columns: Columns = {
    leading,
    trailing: leading === 'quantity' && itemRows.length > 1 ? 'code' : trailing,
    hasCountRows: rows.slice(0, sumIndex > 0 ? sumIndex : undefined).some(isCountRow),
  };
  const headerRows = rows.slice(0, rows.indexOf(itemRows[0]!)).map(({ row }) => row);
  const countFirstScore = scoreCountFirst(
    itemRows.flatMap(row => row.quantities),
    headerRows,
    vocabulary,
  );
  const resolveCount = (match: QuantityMatch, amount: RowAmount | null) =>
    match.source === 'leading' || match.source === 'trailing'
      ? correctCount(match.count, amount)
      : chooseCount(match, countFirstScore);
  return rows.map(evidence => {
    const match = chooseQuantity(evidence, columns);
    const code = evidence.factors.find(
      ({ position, isMeasure }) => position === 'leading' && !isMeasure,
    );
    const codeIndexes =
      code && (columns.leading === 'code' || /^0\d$/.test(code.text)) ? [code.tokenIndex] : [];
    const hasMisreadOne =
      columns.leading === 'quantity' &&
      /^[lIi|!]$/.test(evidence.row.tokens[0]?.text ?? '') &&
      evidence.row.tokens[1]?.gap !== 'none';
    return {
      quantity: match ? { ...match, count: resolveCount(match, evidence.amount) } : null,
      excludedIndexes: [...codeIndexes, ...(match?.tokenIndexes ?? (hasMisreadOne ? [0] : []))],
    };
  });
}
