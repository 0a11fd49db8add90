import { MAX_ADJUSTMENTS_PER_BILL } from '../../../../domain/limits';
import type { Entry } from './assembleEntries';
import type { LabelRole } from './classifyLabel';
import { getItemCost, getRole, MISMATCH_COST } from './entryCosts';

const TOTAL_COSTS: Partial<Record<LabelRole, number>> = {
  total: 0,
  subtotal: 2,
  payment: 2,
  includedTax: 3,
  rounding: 3,
};
const UNLABELLED_TOTAL_COST = 3.5;
const MISLABELLED_TOTAL_COST = 5.5;

/** The cost of ending the bill at `entry` although `nextTotal` follows after `entriesBetween`. */
function getInterimCost(entry: Entry, entriesBetween: Entry[], nextTotal: Entry): number {
  const getCurrencyMark = ({ amountRow }: Entry) =>
    amountRow.tokens.find(token => token.kind === 'currency')?.text;
  const nextMark = getCurrencyMark(nextTotal);
  const isSecondCurrency =
    nextMark !== undefined && /eur|€|usd/i.test(nextMark) && nextMark !== getCurrencyMark(entry);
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
  return isSecondCurrency ? 0 : hasSurcharge && isNear ? MISMATCH_COST + 1 : 2;
}

/** Returns what `entry` may add to a sum: nothing if it is no adjustment. */
function listAdjustmentValues(entry: Entry): number[] {
  const role = getRole(entry);
  const magnitude = Math.abs(entry.amount.value);
  if (role === 'rounding') {
    return [magnitude, -magnitude];
  }
  if (role === 'discount' || (entry.amount.value < 0 && role !== 'payment' && role !== 'change')) {
    return [-magnitude];
  }
  return role === 'tax' || role === 'service' || role === 'tip' ? [magnitude] : [];
}

/** True if `laterEntries` start with adjustments to `value`, and then print the adjusted sum. */
function isAdjustedLater(value: number, laterEntries: Entry[]): boolean {
  const resultIndex = laterEntries.findIndex(later => listAdjustmentValues(later).length === 0);
  const nextEntry = laterEntries[resultIndex + 1];
  // A payment that gets change is not the amount due.
  if (resultIndex < 1 || (nextEntry && getRole(nextEntry) === 'change')) {
    return false;
  }
  const result = laterEntries[resultIndex]!;
  const adjustments = laterEntries.slice(0, Math.min(resultIndex, MAX_ADJUSTMENTS_PER_BILL));
  const adjustedSums = adjustments.reduce(
    (sums, later) => sums.flatMap(sum => listAdjustmentValues(later).map(added => sum + added)),
    [value],
  );
  const readings = [result.amount.value, ...result.amountRow.alternativeAmounts];
  const role = getRole(result);
  // A payment that a voucher has reduced does not reduce the bill.
  const isResult = (sum: number) =>
    readings.includes(sum) && (sum > value || (sum < value && (role === 'total' || role === null)));
  // A deduction between two totals is one even if a figure is misread.
  const deduction = adjustments[0]!.amount.value;
  const isReducedTotal =
    role === 'total' &&
    deduction < 0 &&
    result.amount.value < value &&
    !readings.includes(-deduction);
  return adjustedSums.some(isResult) || isReducedTotal;
}

/** The cost of taking `entries[index]` as the total, and of ignoring the entries after it. */
export function getTotalCost(entries: Entry[], index: number): number {
  const entry = entries[index]!;
  const { value } = entry.amount;
  const role = entry.label?.role === 'total' ? 'total' : getRole(entry);
  const labelCost = role ? (TOTAL_COSTS[role] ?? MISLABELLED_TOTAL_COST) : UNLABELLED_TOTAL_COST;
  const laterEntries = entries.slice(index + 1);
  // A tax base repeats a subtotal without confirming it as the total.
  const isRepeated = laterEntries.some(
    later =>
      Math.abs(later.amount.value) === value &&
      (role !== 'subtotal' || getRole(later) !== 'subtotal'),
  );

  // A larger total before any payment means that this entry is an item or an interim sum.
  const paymentIndex = laterEntries.findIndex(later => /payment|change/.test(getRole(later) ?? ''));
  const billEntries = paymentIndex < 0 ? laterEntries : laterEntries.slice(0, paymentIndex);
  const nextTotal = billEntries.find(
    later => getRole(later) === 'total' && later.amount.value >= value,
  );
  const interimCost = nextTotal
    ? getInterimCost(entry, billEntries.slice(0, billEntries.indexOf(nextTotal)), nextTotal)
    : 0;

  const adjustedCost = isAdjustedLater(value, laterEntries) ? MISMATCH_COST + 2 : 0;

  const followingItemCount = billEntries
    .slice(0, nextTotal && role === null ? billEntries.indexOf(nextTotal) : 3)
    .filter(later => getItemCost(later) === 0).length;
  const itemCost =
    role === null ? followingItemCount + (entry.quantity ? 3 : 0) : 0.2 * followingItemCount;
  const hasOpenAdjustment =
    role !== 'total' &&
    !nextTotal &&
    billEntries.slice(0, 2).some(later => /^(?:tax|service|discount)$/.test(getRole(later) ?? ''));
  const isContradicted =
    role === null &&
    !isRepeated &&
    laterEntries.some(
      later =>
        getRole(later) === 'total' || (getRole(later) === 'payment' && later.amount.value > value),
    );
  const damageCost = entry.amount.isDamaged ? 1 : 0;
  return (
    labelCost +
    (isContradicted ? 2 : 0) +
    (hasOpenAdjustment && !isRepeated ? 2.5 : 0) +
    damageCost +
    Math.max(interimCost, adjustedCost) +
    itemCost -
    (isRepeated ? 0.3 : 0)
  );
}
