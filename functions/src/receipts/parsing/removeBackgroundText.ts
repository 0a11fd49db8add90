import { computeMedian, computeQuantile } from '../statistics';
import type { Cell, Row } from './row';

const MIN_PRICED_ROW_COUNT = 4;
const AMOUNT_CELL_PATTERN = /^\D{0,3}\d[\d ]*[.,] ?\d{2,3}\D{0,3}$/;

/** Removes words that lie beside the receipt, such as those of a menu under it. */
export function removeBackgroundText<T extends Row>(rows: T[]): T[] {
  const findAmountCell = ({ cells }: Row) =>
    cells.findLast(cell => AMOUNT_CELL_PATTERN.test(cell.text));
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
  return rows.map(row => {
    const amountCell = findAmountCell(row);
    if (!amountCell || row.cells.length <= 2) {
      return row;
    }
    const isNamedBefore = row.cells.some(cell => hasWord(cell) && cell.left < amountCell.left);
    const isBackground = (cell: Cell) =>
      hasWord(cell) && (cell.right < left - 1 || (isNamedBefore && cell.left > amountCell.right));
    return { ...row, cells: row.cells.filter(cell => !isBackground(cell)) };
  });
}
