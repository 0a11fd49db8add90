import { sumLegibleAmounts, type Entry } from './assembleEntries';
import type { Label } from './classifyLabel';
import { AMOUNT_SCALE } from './parseNumber';
import { findPercent } from './tokenizeRow';

/** Tills round a surcharge to a hundredth or, where amounts are large, to a whole unit. */
const ABSOLUTE_TOLERANCE = AMOUNT_SCALE / 100;
const RELATIVE_TOLERANCE = 0.003;
const SURCHARGE_LABEL: Label = { role: 'service', coverage: 0.7 };

function isSurcharge(entries: Entry[], index: number): boolean {
  const { label, quantity, amount, amountRow } = entries[index]!;
  const percent = findPercent(amountRow.tokens);
  const precedesItem = entries[index + 1]?.label === null;
  if (percent === null || label || precedesItem || (quantity?.count ?? 1) > 1) {
    return false;
  }
  const itemEntries = entries.slice(0, index);
  const hasRateColumn = itemEntries.every(
    item => item.amount.isDamaged || findPercent(item.amountRow.tokens) !== null,
  );
  const expectedValue = (sumLegibleAmounts(itemEntries) * percent) / 100;
  const tolerance = Math.max(ABSOLUTE_TOLERANCE, RELATIVE_TOLERANCE * expectedValue);
  return !hasRateColumn && Math.abs(amount.value - expectedValue) <= tolerance;
}

/**
 * Labels a row below the items whose amount is its percentage of their sum, so that a service
 * charge with an unknown or misread name is not taken for an item.
 */
export function labelSurcharge(entries: Entry[]): Entry[] {
  return entries.map((entry, index) =>
    isSurcharge(entries, index) ? { ...entry, label: SURCHARGE_LABEL } : entry,
  );
}
