import { computeMedian, computeSum } from '../statistics';
import type { AnalyzedRow } from './analyzeRows';
import type { Label } from './classifyLabel';
import type { QuantityMatch } from './findQuantity';
import type { RowAmount } from './locateAmounts';
import {
  collectRowsAbove,
  collectRowsBelow,
  findNameColumnRight,
  hasName,
  hasStrayName,
  isFreeText,
} from './nameRows';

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

/** Leaves out damaged amounts, which in the header are mostly other numbers. */
export function sumLegibleAmounts(entries: Entry[]): number {
  return computeSum(entries.map(({ amount }) => (amount.isDamaged ? 0 : amount.value)));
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
export function assembleEntries(analyzedRows: AnalyzedRow[]): Entry[] {
  const rows = analyzedRows.map((row, index) =>
    hasStrayName(row, analyzedRows[index - 1]) ? { ...row, name: null } : row,
  );
  const amountLeft = computeMedian(
    rows.flatMap(({ amount }) => (amount?.isAligned ? amount.left : [])),
  );
  const sharedColumnRight = findNameColumnRight(rows);
  const entries: Entry[] = [];
  let firstFreeIndex = 0;
  let hasNamesAboveFigures = false;
  rows.forEach((row, index) => {
    if (!row.amount) {
      return;
    }
    // A name on a row of its own may run across the figures' columns.
    const columnRight = row.name ? sharedColumnRight : Math.max(sharedColumnRight, amountLeft);
    const rowsAbove = collectRowsAbove(rows, index, firstFreeIndex, columnRight);
    const rowsBelow = rowsAbove.length > 0 ? [] : collectRowsBelow(rows, index, columnRight);
    const nextRow = rows[index + 1];
    const hasArticleNumber = row.amount.tokenIndex > 0 && /^\d{5}/.test(row.tokens[0]!.text);
    const isUnnamedItem = !row.name && (row.quantity !== null || hasArticleNumber);
    hasNamesAboveFigures ||= isUnnamedItem && rowsAbove.length > 0;
    if (!hasNamesAboveFigures && isUnnamedItem && isFreeText(nextRow)) {
      rowsBelow.push(nextRow);
    }
    entries.push(createEntry([...rowsAbove, row, ...rowsBelow], row, row.amount));
    firstFreeIndex = index + 1 + rowsBelow.length;
  });
  return entries.filter(entry => entry.amount.value !== 0);
}
