import { countLetters } from './foldText';
import { isAmountCell, type Cell, type Row } from './row';

/** A row's cells before its amount, and the amount with its tax letter. */
interface SplitRow {
  nameCells: Cell[];
  amountCells: Cell[];
}

/** In a shorter block, a name above its amount is an ordinary layout. */
const MIN_BLOCK_LENGTH = 4;
/** More blocks are the till's own layout. Each one costs a parse of the whole receipt. */
const MAX_BLOCK_COUNT = 3;

function splitRow({ cells }: Row): SplitRow {
  const amountIndex = cells.findLastIndex(isAmountCell);
  const splitIndex = amountIndex < 0 ? cells.length : amountIndex;
  return { nameCells: cells.slice(0, splitIndex), amountCells: cells.slice(splitIndex) };
}

function hasName({ nameCells }: SplitRow): boolean {
  return nameCells.some(cell => countLetters(cell.text) >= 2);
}

function hasAmount({ amountCells }: SplitRow): boolean {
  return amountCells.length > 0;
}

/**
 * On curled paper, a block of amounts may be joined to the rows above or below their names. Such a
 * block has an amount without a name at one end, and a name without an amount at the other. This
 * returns, for each such block, a copy of `rows` in which its amounts are moved by one row.
 */
export function listAmountShifts(rows: Row[]): Row[][] {
  const splitRows = rows.map(splitRow);
  const shifts = splitRows.flatMap((first, startIndex) => {
    const endIndex = splitRows.findIndex(
      (row, index) => index > startIndex && !(hasName(row) && hasAmount(row)),
    );
    const last = splitRows[endIndex];
    const isShifted =
      last !== undefined &&
      endIndex - startIndex + 1 >= MIN_BLOCK_LENGTH &&
      hasName(first) !== hasAmount(first) &&
      hasName(last) === hasAmount(first) &&
      hasAmount(last) === hasName(first);
    if (!isShifted) {
      return [];
    }
    const sourceOffset = hasAmount(first) ? -1 : 1;
    const block = splitRows.slice(startIndex, endIndex + 1);
    const shiftedRows = block.map(({ nameCells }, index) => {
      const amountCells = block[index + sourceOffset]?.amountCells ?? [];
      const { y, height } = rows[startIndex + index]!;
      // The sum cannot confirm which name an amount belongs to, so these lines need a review.
      const doubtfulCells = amountCells.map(cell => ({ ...cell, confidence: 0 }));
      return { y, height, cells: [...nameCells, ...doubtfulCells] };
    });
    return [rows.toSpliced(startIndex, block.length, ...shiftedRows)];
  });
  return shifts.length <= MAX_BLOCK_COUNT ? shifts : [];
}
