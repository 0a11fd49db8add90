import type { Entry } from './assembleEntries';
import type { LabelRole } from './classifyLabel';
import { getItemCost, getRole, isSum, MISMATCH_COST } from './entryCosts';
import { isSecondCurrency, isSuperseded, listBillEntries } from './laterTotals';
import { AMOUNT_SCALE } from './parseNumber';

const TOTAL_COSTS: Partial<Record<LabelRole, number>> = {
  total: 0,
  subtotal: 2,
  payment: 2,
  includedTax: 3,
  rounding: 3,
};
const UNLABELLED_TOTAL_COST = 3.5;
const MISLABELLED_TOTAL_COST = 5.5;
/** A mismatch with the final total, which the editor shows, is better than a wrong total. */
const SUPERSEDED_TOTAL_COST = MISMATCH_COST + 2;

/** The cost of ending the bill at `entry` although `nextTotal` follows after `entriesBetween`. */
function getInterimCost(entry: Entry, entriesBetween: Entry[], nextTotal: Entry): number {
  if (nextTotal.amount.value === entry.amount.value) {
    return 0;
  }
  if (entry.label?.role !== 'total') {
    return MISMATCH_COST;
  }
  const hasSurcharge = entriesBetween.some(between =>
    /^(?:tax|service|tip)$/.test(getRole(between) ?? ''),
  );
  const isNear = nextTotal.amount.value < 1.4 * entry.amount.value;
  return isSecondCurrency(nextTotal, entry) ? 0 : hasSurcharge && isNear ? MISMATCH_COST + 1 : 2;
}

/** Without a keyword, `entry` may be an item that happens to equal the sum of those above it. */
function getUnlabelledCost(entry: Entry, billEntries: Entry[], laterEntries: Entry[]): number {
  const { value } = entry.amount;
  const sumIndex = billEntries.findIndex(later => isSum(later) && later.amount.value >= value);
  const followingItemCount = countItems(billEntries.slice(0, sumIndex < 0 ? 3 : sumIndex));
  const hasLargerSum = (billEntries[sumIndex]?.amount.value ?? 0) > value;
  const isContradicted =
    laterEntries.every(later => Math.abs(later.amount.value) !== value) &&
    laterEntries.some(
      later =>
        getRole(later) === 'total' || (getRole(later) === 'payment' && later.amount.value > value),
    );
  return (
    UNLABELLED_TOTAL_COST +
    followingItemCount +
    (entry.quantity ? 3 : 0) +
    (hasLargerSum || isContradicted ? 2 : 0)
  );
}

/** True if `entry` is a total that rounds `value` to a whole unit. */
function isRoundedTotal(entry: Entry | undefined, value: number): boolean {
  const roundedValue = Math.round(value / AMOUNT_SCALE) * AMOUNT_SCALE;
  return (
    Boolean(entry?.label?.isRounded) &&
    roundedValue !== value &&
    roundedValue === entry?.amount.value
  );
}

function countItems(entries: Entry[]): number {
  return entries.filter(entry => getItemCost(entry) === 0).length;
}

/** The cost of taking `entries[index]` as the total, and of ignoring the entries after it. */
export function getTotalCost(entries: Entry[], index: number): number {
  const entry = entries[index]!;
  const { value } = entry.amount;
  const role = entry.label?.role === 'total' ? 'total' : getRole(entry);
  const laterEntries = entries.slice(index + 1);
  const billEntries = listBillEntries(laterEntries);
  const labelCost = role
    ? (TOTAL_COSTS[role] ?? MISLABELLED_TOTAL_COST) + 0.2 * countItems(billEntries.slice(0, 3))
    : getUnlabelledCost(entry, billEntries, laterEntries);

  // A larger total before any payment means that this entry is an item or an interim sum.
  const nextTotal = billEntries.find(
    later => getRole(later) === 'total' && later.amount.value >= value,
  );
  const interimCost = nextTotal
    ? getInterimCost(entry, billEntries.slice(0, billEntries.indexOf(nextTotal)), nextTotal)
    : 0;

  // A tax base repeats a subtotal without confirming it as the total.
  const isRepeated = laterEntries.some(
    later =>
      Math.abs(later.amount.value) === value &&
      (role !== 'subtotal' || getRole(later) !== 'subtotal'),
  );
  const hasOpenAdjustment =
    role !== 'total' &&
    !nextTotal &&
    billEntries.slice(0, 2).some(later => /^(?:tax|service|discount)$/.test(getRole(later) ?? ''));
  const isReplaced =
    isSuperseded(entry, role, laterEntries) ||
    (role === 'payment' && isRoundedTotal(entries[index - 1], value));
  return (
    labelCost +
    (isReplaced ? SUPERSEDED_TOTAL_COST : interimCost) +
    (hasOpenAdjustment && !isRepeated ? 2.5 : 0) +
    (entry.amount.isDamaged ? 1 : 0) -
    (isRepeated ? 0.3 : 0)
  );
}
