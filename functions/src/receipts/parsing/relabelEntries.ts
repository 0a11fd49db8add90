import { sumLegibleAmounts, type Entry } from './assembleEntries';
import type { Label } from './classifyLabel';
import { getRole } from './entryCosts';
import { AMOUNT_SCALE } from './parseNumber';

function findLabel({ label, amount, quantity }: Entry, entriesAbove: Entry[]): Label | null {
  const followsSum = entriesAbove.some(entry => /total/.test(getRole(entry) ?? ''));
  if (
    label?.mayBePrepayment &&
    followsSum &&
    !quantity &&
    (amount.value < 0 || amount.isParenthesized)
  ) {
    return { ...label, role: 'payment' };
  }
  // "Rounded amount" labels the total as well as the difference.
  const isLargest = entriesAbove.every(entry => sumLegibleAmounts([entry]) < 1.1 * amount.value);
  return label?.role === 'rounding' && followsSum && isLargest && amount.value % AMOUNT_SCALE === 0
    ? { ...label, role: 'total', isRounded: true }
    : label;
}

/** Settles the keywords whose meaning depends on the entries above them. */
export function relabelEntries(entries: Entry[]): Entry[] {
  return entries.map((entry, index) => ({
    ...entry,
    label: findLabel(entry, entries.slice(0, index)),
  }));
}
