import { sumLegibleAmounts, type Entry } from './assembleEntries';
import type { Label } from './classifyLabel';
import { isSum } from './entryCosts';
import { AMOUNT_SCALE } from './parseNumber';

const LONG_TAX_LABEL: Label = { role: 'tax', coverage: 0.5 };
const MAX_BOTTLE_REFUND_SHARE = 0.1;

/** True for a deposit deducted from `sum`, unless a small, fractional amount shows a bottle refund. */
function isPrepayment({ label, amount, quantity }: Entry, sum: number): boolean {
  const isDeducted = amount.value < 0 || amount.isParenthesized;
  const isBottleRefund =
    amount.value % AMOUNT_SCALE !== 0 && Math.abs(amount.value) < MAX_BOTTLE_REFUND_SHARE * sum;
  return Boolean(label?.mayBePrepayment) && !quantity && isDeducted && !isBottleRefund;
}

function findLabel(entry: Entry, entriesAbove: Entry[]): Label | null {
  const { label, amount } = entry;
  const sum = entriesAbove.findLast(isSum);
  if (!label || !sum) {
    return label;
  }
  if (isPrepayment(entry, sum.amount.value)) {
    return { ...label, role: 'payment' };
  }
  // "Rounded amount" labels the total as well as the difference.
  const isLargest = entriesAbove.every(other => sumLegibleAmounts([other]) < 1.1 * amount.value);
  return label.role === 'rounding' && isLargest && amount.value % AMOUNT_SCALE === 0
    ? { ...label, role: 'total', isRounded: true }
    : label;
}

/** True for "Chicago Restaurant Tax" below the items, however small the keyword's share is. */
function isLongTaxName(entries: Entry[], index: number): boolean {
  const { label, name, quantity } = entries[index]!;
  const entriesAbove = entries.slice(0, index);
  // "VAT 69 Whisky" may be the last item.
  const mayBeItem = !entriesAbove.some(isSum) && !/\btax\P{L}*$/iu.test(name);
  return (
    label?.role === 'tax' &&
    label.coverage < LONG_TAX_LABEL.coverage &&
    !quantity &&
    !mayBeItem &&
    Boolean(entries[index + 1]?.label) &&
    entriesAbove.some(entry => !entry.label && entry.quantity)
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
