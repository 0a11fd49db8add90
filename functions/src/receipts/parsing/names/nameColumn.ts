import { clampValue, computeMedian, computeQuantile } from '../../statistics';
import type { AnalyzedRow } from '../analyzeRows';
import { listItemRows } from '../listItemRows';
import { areAdjacent, INDENT_TOLERANCE, isFreeText, startsItem, type NamedRow } from './nameRows';

/** A text without an amount, `lower`, on the row after a name. */
interface TextBelowName {
  upper: NamedRow;
  lower: NamedRow;
  indent: number;
  /** True if the name had room for it, so that it cannot be wrapped. */
  isNote: boolean;
}

/** How one receipt prints the names of its items. Distances are in line heights. */
export interface NameColumn {
  /** How far the left margin moves with each unit of y, in a photo taken at an angle. */
  slope: number;
  /** The usual distance between two rows with no space between them. */
  rowPitch: number;
  /** The rows that name the clear items. */
  nameRows: NamedRow[];
  /** Where the figures beside a name start. */
  figureLeft: number;
  amountLeft: number;
  textsBelowNames: TextBelowName[];
}

const MAX_SLOPE = 0.3;
const MIN_SLOPE_SAMPLE_COUNT = 3;

function measureSlope(nameRows: NamedRow[]): number {
  const slopes = nameRows.slice(1).map((row, index) => {
    const previous = nameRows[index]!;
    return (row.cells[0]!.left - previous.cells[0]!.left) / Math.max(row.y - previous.y, 1);
  });
  return slopes.length < MIN_SLOPE_SAMPLE_COUNT
    ? 0
    : clampValue(computeMedian(slopes), -MAX_SLOPE, MAX_SLOPE);
}

function findFigureLeft({ cells, name, amount }: NamedRow): number[] {
  return amount ? [cells.find(cell => cell.left > name.right)?.left ?? amount.left] : [];
}

export function measureNameColumn(
  rows: AnalyzedRow[],
  nameRowsByAmountRow: Map<AnalyzedRow, NamedRow>,
): NameColumn {
  const itemRows = listItemRows(rows);
  const nameRows = itemRows.flatMap(row => nameRowsByAmountRow.get(row) ?? []);
  const rowDistances = rows.slice(1).map((row, index) => row.y - rows[index]!.y);
  const slope = measureSlope(nameRows);
  return {
    slope,
    rowPitch: computeQuantile(rowDistances, 0.35),
    nameRows,
    figureLeft: computeMedian(nameRows.flatMap(findFigureLeft)),
    amountLeft: computeMedian(itemRows.map(row => row.amount!.left)),
    textsBelowNames: nameRows.flatMap(upper => {
      const lower = rows[rows.indexOf(upper) + 1];
      return isFreeText(lower) && areAdjacent(upper, lower) && !nameRows.includes(lower)
        ? {
            upper,
            lower,
            indent: measureIndent(upper, lower, { slope }),
            isNote: hasRoomForWord(upper, lower, { slope, nameRows }),
          }
        : [];
    }),
  };
}

/** Returns how far the text of `lower` starts to the right of the name of `upper`. */
export function measureIndent(
  upper: NamedRow,
  lower: NamedRow,
  { slope }: Pick<NameColumn, 'slope'>,
): number {
  return lower.name.left - upper.name.left - slope * (lower.y - upper.y);
}

/** True if `row` starts to the right of most names, as a modifier does. */
export function isIndentedName(row: NamedRow, column: NameColumn): boolean {
  const indents = column.nameRows.map(nameRow => measureIndent(nameRow, row, column));
  return !startsItem(row) && computeMedian(indents) > 2 * INDENT_TOLERANCE;
}

/** Returns where the name of `upper` would end with the first word of `lower` after it. */
export function measureJoinedRight(upper: NamedRow, lower: NamedRow): number {
  const { text, left, right } = lower.name;
  const firstWordLength = /^\p{Lo}/u.test(text) ? 1 : text.split(' ')[0]!.length;
  return upper.name.right + ((right - left) * (firstWordLength + 1)) / text.length;
}

/** True if a longer name shows that the first word of `lower` had room on the row of `upper`. */
export function hasRoomForWord(
  upper: NamedRow,
  lower: NamedRow,
  column: Pick<NameColumn, 'slope' | 'nameRows'>,
): boolean {
  const joinedRight = measureJoinedRight(upper, lower);
  // A name on a row of its own may run across the figures' columns.
  return column.nameRows
    .filter(row => row.amount || !upper.amount)
    .some(row => row.name.right - column.slope * (row.y - upper.y) >= joinedRight);
}
