import { computeMedian } from '../statistics';
import type { AnalyzedRow, RowName } from './analyzeRows';
import type { Label } from './classifyLabel';
import type { QuantityMatch } from './findQuantity';
import { countLetters } from './foldText';
import type { RowAmount } from './locateAmounts';

/** One printed amount with the rows that describe it: an item, a sum, a tax or a payment. */
export interface Entry {
  /** Top to bottom. */
  rows: AnalyzedRow[];
  amountRow: AnalyzedRow;
  amount: RowAmount;
  name: string;
  label: Label | null;
  quantity: QuantityMatch | null;
}

type NamedRow = AnalyzedRow & { name: RowName };

/** In line heights. */
const MAX_ROW_DISTANCE = 1.9;
const INDENT_TOLERANCE = 0.35;
const MAX_NAME_ROW_COUNT = 3;
const UNFINISHED_NAME_PATTERN =
  /(?:[-,&+/]|\s(?:m\.|w\/|with|mit|and|und|de|con|com|al|et|au))$|\([^)]*$/i;

function hasName(row: AnalyzedRow | undefined): row is NamedRow {
  return Boolean(row?.name);
}

function isKeywordRow({ label }: AnalyzedRow): boolean {
  return label !== null && label.coverage >= 0.5;
}

function isFreeText(row: AnalyzedRow | undefined): row is NamedRow {
  const hasDateOrTime = row?.tokens.some(
    ({ kind, text }) => kind === 'identifier' && /\D/.test(text),
  );
  return hasName(row) && !row.amount && !isKeywordRow(row) && !hasDateOrTime;
}

function areAdjacent(upper: AnalyzedRow, lower: AnalyzedRow): boolean {
  return lower.y - upper.y < MAX_ROW_DISTANCE * (lower.index - upper.index);
}

function startsWithQuantity({ quantity, name }: AnalyzedRow): boolean {
  return name !== null && quantity?.tokenIndexes[0] === 0;
}

/** True if `lower` continues the name of `upper`, whose column ends at `columnRight`. */
function isWrapped(upper: NamedRow, lower: NamedRow, columnRight: number): boolean {
  if (
    !areAdjacent(upper, lower) ||
    startsWithQuantity(lower) ||
    /^[-+*>#•]/.test(lower.tokens[0]!.text) ||
    lower.tokens.at(-1)!.text === ':'
  ) {
    return false;
  }
  if (UNFINISHED_NAME_PATTERN.test(upper.name.text)) {
    return true;
  }
  const { text, left, right } = lower.name;
  const firstWordLength = /^\p{Lo}/u.test(text) ? 1 : text.split(' ')[0]!.length;
  const firstWordWidth = ((right - left) * (firstWordLength + 1)) / text.length;
  const isIndented = left > upper.name.left + INDENT_TOLERANCE;
  return !isIndented && upper.name.right + firstWordWidth > columnRight;
}

/** Estimates where the till wraps names: after the longest name, and near the first figures. */
function findNameColumnRight(rows: AnalyzedRow[]): number {
  const itemRows = rows.filter(hasName).filter(row => row.amount?.isAligned && !row.label);
  const figureLefts = itemRows.map(
    ({ cells, name, amount }) => cells.find(cell => cell.left > name.right)?.left ?? amount!.left,
  );
  return Math.max(...itemRows.map(row => row.name.right), 0.85 * computeMedian(figureLefts));
}

/** True if `row` follows another row that is as long: prose, not the start of a name. */
function isParagraphEnd(previous: AnalyzedRow | undefined, row: NamedRow): boolean {
  return (
    isFreeText(previous) && areAdjacent(previous, row) && previous.name.right > 0.9 * row.name.right
  );
}

/** Returns the rows above the amount row at `index` that hold its name or the start of it. */
function collectRowsAbove(
  rows: AnalyzedRow[],
  index: number,
  firstFreeIndex: number,
  columnRight: number,
): AnalyzedRow[] {
  const amountRow = rows[index]!;
  const freeRows = rows.slice(firstFreeIndex, index).filter(row => row.name || row.quantity);
  const nearest = freeRows.at(-1);
  if (!nearest || !areAdjacent(nearest, amountRow)) {
    return [];
  }
  const hasStrayName =
    countLetters(amountRow.name?.text ?? '') <= 3 &&
    amountRow.quantity?.source === 'product' &&
    !startsWithQuantity(amountRow);
  const needsName = !amountRow.name || (hasStrayName && isFreeText(nearest));
  if (needsName && isKeywordRow(nearest)) {
    return nearest.label?.role === 'columnHeader' ? [] : [nearest];
  }
  if (isKeywordRow(amountRow) && !needsName) {
    return [];
  }
  const collected = needsName ? freeRows.splice(Math.max(freeRows.findLastIndex(hasName), 0)) : [];
  while (collected.length < MAX_NAME_ROW_COUNT) {
    const upper = freeRows.pop();
    const lower = collected[0] ?? amountRow;
    if (!isFreeText(upper) || !hasName(lower) || startsWithQuantity(lower)) {
      break;
    }
    const opensItem =
      startsWithQuantity(upper) &&
      areAdjacent(upper, lower) &&
      lower.cells[0]!.left > upper.cells[0]!.left + INDENT_TOLERANCE;
    const isFlush = Math.abs(upper.name.left - lower.name.left) < 2 * INDENT_TOLERANCE;
    const isHeaderText =
      upper.label !== null ||
      upper.cells.length > 1 ||
      /[:#]|\d{3}/.test(upper.name.text) ||
      isParagraphEnd(freeRows.at(-1), upper);
    if (!opensItem && (isHeaderText || !isFlush || !isWrapped(upper, lower, columnRight))) {
      break;
    }
    collected.unshift(upper);
  }
  return collected;
}

/** Returns the rows below the amount row at `index` that hold the rest of its name. */
function collectRowsBelow(rows: AnalyzedRow[], index: number, columnRight: number): AnalyzedRow[] {
  const collected: AnalyzedRow[] = [];
  for (let lowerIndex = index + 1; collected.length < MAX_NAME_ROW_COUNT - 1; lowerIndex++) {
    const [upper, lower, next] = [rows[lowerIndex - 1], rows[lowerIndex], rows[lowerIndex + 1]];
    if (
      !hasName(upper) ||
      isKeywordRow(upper) ||
      !isFreeText(lower) ||
      !isWrapped(upper, lower, columnRight)
    ) {
      break;
    }
    const namesNextRow = next?.amount && !next.name && areAdjacent(lower, next);
    const startsNextName =
      hasName(next) &&
      next.amount &&
      !isKeywordRow(next) &&
      lower.name.right > upper.name.right + 1 &&
      isWrapped(lower, next, columnRight);
    if (namesNextRow || startsNextName) {
      break;
    }
    collected.push(lower);
  }
  return collected;
}

function createEntry(rows: AnalyzedRow[], amountRow: AnalyzedRow, amount: RowAmount): Entry {
  const namedRows = rows.filter(hasName);
  const quantities = [amountRow, ...rows].flatMap(row => row.quantity ?? []);
  return {
    rows,
    amountRow,
    amount,
    name: namedRows.map(row => row.name.text).join(' '),
    label: (namedRows[0] ?? amountRow).label,
    quantity: quantities.find(({ source }) => source === 'product') ?? quantities[0] ?? null,
  };
}

/** Joins each amount with its name, which may be wrapped or stand on a row of its own. */
export function assembleEntries(rows: AnalyzedRow[]): Entry[] {
  const amountLeft = computeMedian(
    rows.flatMap(({ amount }) => (amount?.isAligned ? amount.left : [])),
  );
  const sharedColumnRight = findNameColumnRight(rows);
  const entries: Entry[] = [];
  let firstFreeIndex = 0;
  rows.forEach((row, index) => {
    if (!row.amount) {
      return;
    }
    // A name on a row of its own may run across the figures' columns.
    const columnRight = row.name ? sharedColumnRight : Math.max(sharedColumnRight, amountLeft);
    const rowsAbove = collectRowsAbove(rows, index, firstFreeIndex, columnRight);
    const rowsBelow = rowsAbove.length > 0 ? [] : collectRowsBelow(rows, index, columnRight);
    const nextRow = rows[index + 1];
    if (!row.name && rowsAbove.length === 0 && row.quantity && isFreeText(nextRow)) {
      rowsBelow.push(nextRow);
    }
    entries.push(createEntry([...rowsAbove, row, ...rowsBelow], row, row.amount));
    firstFreeIndex = index + 1 + rowsBelow.length;
  });
  return entries.filter(entry => entry.amount.value !== 0);
}
