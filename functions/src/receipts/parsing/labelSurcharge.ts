import { sumLegibleAmounts, type Entry } from './assembleEntries';
import type { Label } from './classifyLabel';
import { findPercent } from './tokenizeRow';

/** In percentage points. */
const PERCENT_TOLERANCE = 0.1;
const SURCHARGE_LABEL: Label = { role: 'service', coverage: 0.7 };

/**
 * Labels the first row with a percentage if its amount is that share of the rows above it, so that
 * a service charge with an unknown or misread name is not taken for an item.
 */
export function labelSurcharge(entries: Entry[]): Entry[] {
  const percents = entries.map(entry => findPercent(entry.amountRow.tokens));
  const index = percents.findIndex(percent => percent !== null);
  const entry = entries[index];
  if (!entry || entry.label) {
    return entries;
  }
  const share = (100 * entry.amount.value) / sumLegibleAmounts(entries.slice(0, index));
  return Math.abs(share - percents[index]!) < PERCENT_TOLERANCE
    ? entries.with(index, { ...entry, label: SURCHARGE_LABEL })
    : entries;
}
