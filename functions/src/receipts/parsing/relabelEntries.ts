import { sumLegibleAmounts, type Entry } from './assembleEntries';
import type { Label } from './classifyLabel';
import { getRole } from './entryCosts';
import { AMOUNT_SCALE } from './parseNumber';

const LONG_TAX_LABEL: Label = { role: 'tax', coverage: 0.5 };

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

/** True for "Chicago Restaurant Tax" below the items, however small the keyword's share is. */
function isLongTaxName(entries: Entry[], index: number): boolean {
  const { label, quantity } = entries[index]!;
  return (
    label?.role === 'tax' &&
    label.coverage < LONG_TAX_LABEL.coverage &&
    !quantity &&
    Boolean(entries[index + 1]?.label) &&
    entries.slice(0, index).some(entry => !entry.label && entry.quantity)
  );
}

/** Settles the keywords whose meaning depends on the entries around them. */
export function relabelEntries(entries: Entry[]): Entry[] {
  return entries.map((entry, index) => ({
    ...entry,
    label: isLongTaxName(entries, index)
      ? LONG_TAX_LABEL
      : findLabel(entry, entries.slice(0, index)),
  }));
}
