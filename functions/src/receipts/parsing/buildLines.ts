import type { Adjustment } from '../../../../domain/documents/bill';
import type { Entry } from './assembleEntries';
import { computeSimilarity, countLetters } from './foldText';
import type { Assignment } from './reconcileEntries';
import { removeNameCodes } from './names/removeNameCodes';
import { findPercent } from './tokenizeRow';

/** Amounts are in thousandths. */
export interface ParsedLine {
  name: string;
  quantity: number;
  amount: number;
  discount: number;
  needsReview: boolean;
  /** The rows that it was read from. */
  rowIndexes: number[];
}

const MIN_CONFIDENCE = 0.8;
const MIN_VOID_SIMILARITY = 0.7;

/** True if the amounts of all counted items are unit prices. One alone may add up by coincidence. */
function hasUnitPriceColumn(assignments: Assignment[]): boolean {
  const countedItems = assignments.filter(
    ({ use, entry }) => use === 'item' && (entry.quantity?.count ?? 1) > 1,
  );
  return (
    countedItems.length > 1 &&
    countedItems.every(({ entry, value }) => value === entry.quantity!.count * entry.amount.value)
  );
}

function createLine({ entry, value }: Assignment, isUnitPrice: boolean): ParsedLine {
  const { name, rows, amount } = entry;
  const quantity = entry.quantity?.count ?? 1;
  const isAsRead = value === (isUnitPrice ? quantity : 1) * amount.value;
  const hasDoubtfulCell = rows.some(({ cells }) =>
    cells.some(({ text, confidence }) => text.length > 2 && confidence < MIN_CONFIDENCE),
  );
  return {
    name,
    quantity,
    amount: value,
    discount: 0,
    needsReview: !isAsRead || amount.isDamaged || hasDoubtfulCell || countLetters(name) === 0,
    rowIndexes: rows.map(row => row.index),
  };
}

/** A further word, as in "HH Mojito", names an offer on the item. */
function repeatsName(text: string, name: string): boolean {
  return (
    computeSimilarity(text, name) >= MIN_VOID_SIMILARITY &&
    countLetters(text) <= countLetters(name) + 1
  );
}

/** Removes the units that `entry` cancels from `lines`. Returns false if it cancels none. */
function applyVoid(lines: ParsedLine[], entry: Entry, voidedValue: number): boolean {
  const role = entry.label?.role;
  const candidates = lines.filter(
    ({ amount, quantity }) => voidedValue <= amount && (voidedValue * quantity) % amount === 0,
  );
  const line =
    role === 'void'
      ? (candidates.findLast(({ name }) => entry.name.includes(name)) ?? candidates.at(-1))
      : candidates.findLast(({ name }) => role !== 'discount' && repeatsName(entry.name, name));
  if (!line) {
    return false;
  }
  line.quantity -= (voidedValue * line.quantity) / line.amount;
  line.amount -= voidedValue;
  if (line.quantity === 0) {
    lines.splice(lines.indexOf(line), 1);
  }
  return true;
}

/** True if a discount below the last item belongs to that item and not to the whole bill. */
function isLastLineDiscount(
  lines: ParsedLine[],
  { entry, value }: Assignment,
  itemEntry: Entry,
): boolean {
  const percent = findPercent(entry.amountRow.tokens);
  if (percent !== null) {
    return Math.abs((-100 * value) / lines.at(-1)!.amount - percent) < 1;
  }
  const isIndented = entry.rows[0]!.cells[0]!.left > itemEntry.rows[0]!.cells[0]!.left + 0.4;
  return isIndented || lines.some(line => line.discount > 0);
}

/** Turns assignments into lines and adjustments, tying discounts and voids to their lines. */
export function buildLines(assignments: Assignment[]) {
  const lines: ParsedLine[] = [];
  const adjustments: Adjustment[] = [];
  const lastItemIndex = assignments.findLastIndex(({ use }) => use === 'item');
  const hasUnitPrices = hasUnitPriceColumn(assignments);
  assignments.forEach((assignment, index) => {
    const { entry, use, value } = assignment;
    if (use === 'ignored' || use === 'subtotal') {
      return;
    }
    if (use === 'item' || (value < 0 && entry.label?.role === 'deposit')) {
      lines.push(createLine(assignment, hasUnitPrices));
    } else if (use !== 'reduction') {
      adjustments.push({ kind: use, amount: value });
    } else if (!applyVoid(lines, entry, -value)) {
      const line = lines.at(-1);
      const fitsLine = line !== undefined && line.discount - value <= line.amount;
      if (
        fitsLine &&
        (index < lastItemIndex ||
          isLastLineDiscount(lines, assignment, assignments[lastItemIndex]!.entry))
      ) {
        line.discount -= value;
      } else {
        adjustments.push({ kind: 'discount', amount: value });
      }
    }
  });
  const codedEntries = assignments.filter(
    ({ use, entry }) => use === 'item' && entry.rows.some(row => row.name?.followsCode),
  );
  const names = removeNameCodes(
    lines.map(line => line.name),
    codedEntries.length,
  );
  return { lines: lines.map((line, index) => ({ ...line, name: names[index]! })), adjustments };
}
