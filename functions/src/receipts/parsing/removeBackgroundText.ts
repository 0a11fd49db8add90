import { computeMedian, computeQuantile } from '../statistics';
import { isAmountCell, type Cell, type Row } from './row';

const MIN_PRICED_ROW_COUNT = 4;
const CLEAR_CONFIDENCE = 0.92;
const NOISE_CONFIDENCE = 0.72;
/** In line heights. */
const MIN_GUTTER_WIDTH = 1;
/** A shorter receipt may have no row that runs across its own columns. */
const MIN_GUTTER_ROW_COUNT = 15;

function hasLongWord({ text }: Cell): boolean {
  return /[\p{L}\p{M}]{4}/u.test(text);
}

/** Returns the x of the paper's left edge: a band that no text crosses, to the left of the names. */
function findGutter(rows: Row[], pricedRows: Row[]): number {
  const cells = rows.flatMap(row => row.cells);
  const nameLeft = computeQuantile(
    pricedRows.flatMap(row => row.cells.findLast(hasLongWord)?.left ?? []),
    0.15,
  );
  const isCrossed = (x: number) =>
    cells.some(({ left, right }) => left < x + MIN_GUTTER_WIDTH && right > x);
  const gutters = cells.map(cell => cell.right).filter(x => x < nameLeft && !isCrossed(x));
  return rows.length < MIN_GUTTER_ROW_COUNT ? -Infinity : Math.max(...gutters);
}

function removeCellsBefore<T extends Row>(row: T, gutter: number): T {
  const cells = row.cells.filter(({ text, right }) => right > gutter || !/\p{L}{2}/u.test(text));
  return cells.some(hasLongWord) ? { ...row, cells } : row;
}

/** Removes words that lie beside the receipt or show through it, such as those of a menu. */
export function removeBackgroundText<T extends Row>(rows: T[]): T[] {
  const findAmountCell = ({ cells }: Row) => cells.findLast(isAmountCell);
  const hasWord = ({ text }: Cell) => /\p{Ll}{3}/u.test(text);
  const pricedRows = rows.filter(row => findAmountCell(row) && row.cells.length > 1);
  if (pricedRows.length < MIN_PRICED_ROW_COUNT) {
    return rows;
  }
  // Priced rows may be indented, so the other rows bound the left margin too.
  const left = Math.min(
    computeMedian(pricedRows.slice(0, MIN_PRICED_ROW_COUNT - 1).map(row => row.cells[0]!.left)),
    computeQuantile(
      rows.flatMap(row => row.cells[0]?.left ?? []),
      0.3,
    ),
  );
  const gutter = findGutter(rows, pricedRows);
  return rows.map(printedRow => {
    const row = removeCellsBefore(printedRow, gutter);
    const amountCell = findAmountCell(row);
    if (!amountCell || row.cells.length <= 2) {
      return row;
    }
    const isNamedBefore = row.cells.some(cell => hasWord(cell) && cell.left < amountCell.left);
    const hasClearName = row.cells.some(
      cell => hasWord(cell) && cell.confidence > CLEAR_CONFIDENCE,
    );
    const isBackground = (cell: Cell) =>
      hasWord(cell) &&
      (cell.right < left - 1 ||
        (isNamedBefore && cell.left > amountCell.left) ||
        (hasClearName && cell.confidence < NOISE_CONFIDENCE));
    return { ...row, cells: row.cells.filter(cell => !isBackground(cell)) };
  });
}
