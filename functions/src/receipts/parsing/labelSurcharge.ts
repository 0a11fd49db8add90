import { sumLegibleAmounts, type Entry } from './assembleEntries';
import type { Label } from './classifyLabel';
import { AMOUNT_SCALE } from './parseNumber';
import { findPercent } from './tokenizeRow';

/** Tills round a surcharge to a hundredth or, where amounts are large, to a whole unit. */
const ABSOLUTE_TOLERANCE = AMOUNT_SCALE / 100;
const RELATIVE_TOLERANCE = 0.003;
const USUAL_PERCENTS = [5, 7, 8, 10, 12, 12.5, 13, 15, 18, 20];
const SURCHARGE_LABEL: Label = { role: 'service', coverage: 0.7 };

/** Returns the percentages of the items' sum that `entry` may charge. */
function listPercents(entry: Entry, itemEntries: Entry[]): number[] {
  const items = itemEntries.filter(({ amount }) => amount.isAligned && !amount.isDamaged);
  const percent = findPercent(entry.amountRow.tokens);
  if (percent !== null) {
    const hasRateColumn = items.every(item => findPercent(item.amountRow.tokens) !== null);
    return hasRateColumn ? [] : [percent];
  }
  const isUnlikeItems =
    !entry.hasKnownName && !entry.quantity && items.every(item => item.quantity);
  return isUnlikeItems ? USUAL_PERCENTS : [];
}

function isSurcharge(entries: Entry[], index: number): boolean {
  const entry = entries[index]!;
  const precedesItem = entries[index + 1]?.label === null;
  if (entry.label || precedesItem || (entry.quantity?.count ?? 1) > 1) {
    return false;
  }
  const itemEntries = entries.slice(0, index);
  return listPercents(entry, itemEntries).some(percent => {
    const expectedValue = (sumLegibleAmounts(itemEntries) * percent) / 100;
    const tolerance = Math.max(ABSOLUTE_TOLERANCE, RELATIVE_TOLERANCE * expectedValue);
    return Math.abs(entry.amount.value - expectedValue) <= tolerance;
  });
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
