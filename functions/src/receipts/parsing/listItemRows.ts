import type { Label } from './classifyLabel';
import type { RowAmount } from './locateAmounts';

interface PricedRow {
  label: Label | null;
  amount: RowAmount | null;
}

export function isKeywordRow({ label }: { label: Label | null }): boolean {
  return label !== null && label.coverage >= 0.5;
}

function isClearItem(row: PricedRow): boolean {
  return row.amount !== null && row.amount.isAligned && !row.amount.isDamaged && !isKeywordRow(row);
}

/** Returns the rows above the first sum that clearly price an item. They show the till's pattern. */
export function listItemRows<T extends PricedRow>(rows: T[]): T[] {
  const firstIndex = rows.findIndex(isClearItem);
  const sumIndex = rows.findIndex(
    (row, index) =>
      index > firstIndex &&
      /total/.test(row.label?.role ?? '') &&
      (row.amount !== null || row.label?.coverage === 1),
  );
  return rows.slice(0, sumIndex < 0 ? undefined : sumIndex).filter(isClearItem);
}
