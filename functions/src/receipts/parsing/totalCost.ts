import { MAX_ADJUSTMENTS_PER_BILL } from '../../../../domain/limits';
import { computeSum } from '../statistics';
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
/** A mismatch with the final total, which the editor shows, is better than a wrong total. */
const SUPERSEDED_TOTAL_COST = MISMATCH_COST + 2;

/** True if `laterTotal` is `total` converted to euros, dollars or another currency code. */
function isSecondCurrency(laterTotal: Entry, total: Entry): boolean {
  const [laterMark, mark] = [laterTotal, total].map(
    ({ amountRow }) => amountRow.tokens.find(token => token.kind === 'currency')?.text ?? '',
  );
  const areCodes = /^[A-Z]{3} [A-Z]{3}$/.test(`${laterMark} ${mark}`);
  return laterMark !== mark && (areCodes || /eur|€|usd/i.test(laterMark!));
}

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

/** True if `entries` start with adjustments to `value`, and then print the adjusted sum. */
function isAdjustedLater(value: number, entries: Entry[]): boolean {
  const isTaxBase = (entry: Entry) => getRole(entry) === 'subtotal' && entry.amount.value <= value;
  const laterEntries = entries.filter(entry => !isTaxBase(entry) && getRole(entry) !== 'counter');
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
    readings.includes(sum) &&
    (sum > value || (sum < value && role !== 'payment' && role !== 'change'));
  // A deduction between two totals is one even if a figure is misread.
  const deduction = adjustments[0]!.amount.value;
  const isReducedTotal =
    role === 'total' &&
    deduction < 0 &&
    result.amount.value < value &&
    !readings.includes(-deduction);
  return adjustedSums.some(isResult) || isReducedTotal;
}

/** True if `entries` start with a surcharge on `value` and their sum, both without a keyword. */
function hasUnlabelledSurcharge(value: number, [surcharge, sum]: Entry[]): boolean {
  return (
    surcharge?.label === null &&
    sum?.label === null &&
    surcharge.amount.value < value &&
    value + surcharge.amount.value === sum.amount.value
  );
}

/** True if `entries` start with a deduction without a keyword or a minus, and the reduced total. */
function hasUnlabelledDiscount(value: number, [discount, total]: Entry[]): boolean {
  return (
    discount?.label === null &&
    total?.label?.role === 'total' &&
    value - discount.amount.value === total.amount.value
  );
}

/** True if the last of `laterTotals` is the sum of `value` and the others, as on a bill by seat. */
function isPartOfGrandTotal(value: number, laterTotals: Entry[]): boolean {
  const values = laterTotals.map(total => total.amount.value);
  return values.length > 1 && value + computeSum(values.slice(0, -1)) === values.at(-1);
}

/** True if `laterTotal` is lower than `total` without a deduction: one payer's part of it. */
function isPartialPayment(total: Entry, entriesBetween: Entry[], laterTotal: Entry): boolean {
  const hasDeduction = entriesBetween.some(
    between =>
      between.amount.isParenthesized || listAdjustmentValues(between).some(added => added < 0),
  );
  return laterTotal.amount.value < total.amount.value && !hasDeduction;
}

function isPaymentOrChange(entry: Entry): boolean {
  return /payment|change/.test(getRole(entry) ?? '');
}

/** Returns the first payment less the change, or null if `entries` have no payment. */
function findPaidAmount(entries: Entry[]): number | null {
  const [payment, change] = ['payment', 'change'].map(
    role => entries.find(entry => getRole(entry) === role)?.amount.value,
  );
  return payment === undefined ? null : Math.abs(payment) - Math.abs(change ?? 0);
}

/** Without a keyword, `entry` may be an item that happens to equal the sum of those above it. */
function getUnlabelledCost(entry: Entry, billEntries: Entry[], laterEntries: Entry[]): number {
  const { value } = entry.amount;
  const sumIndex = billEntries.findIndex(
    later => /total/.test(getRole(later) ?? '') && later.amount.value >= value,
  );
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

function countItems(entries: Entry[]): number {
  return entries.filter(entry => getItemCost(entry) === 0).length;
}

/** The cost of taking `entries[index]` as the total, and of ignoring the entries after it. */
export function getTotalCost(entries: Entry[], index: number): number {
  const entry = entries[index]!;
  const { value } = entry.amount;
  const role = entry.label?.role === 'total' ? 'total' : getRole(entry);
  const laterEntries = entries.slice(index + 1);
  const paymentIndex = laterEntries.findIndex(isPaymentOrChange);
  const billEntries = paymentIndex < 0 ? laterEntries : laterEntries.slice(0, paymentIndex);
  const labelCost = role
    ? (TOTAL_COSTS[role] ?? MISLABELLED_TOTAL_COST) + 0.2 * countItems(billEntries.slice(0, 3))
    : getUnlabelledCost(entry, billEntries, laterEntries);

  // A larger total before any payment means that this entry is an item or an interim sum.
  const laterTotals = billEntries.filter(later => getRole(later) === 'total');
  const nextTotal = laterTotals.find(later => later.amount.value >= value);
  const listEntriesBefore = (later: Entry) => billEntries.slice(0, billEntries.indexOf(later));
  const interimCost = nextTotal
    ? getInterimCost(entry, listEntriesBefore(nextTotal), nextTotal)
    : 0;
  const paidAmount = findPaidAmount(laterEntries);
  const isOtherTotalPaid =
    paidAmount !== value &&
    laterTotals.some(
      later =>
        later.amount.value === paidAmount &&
        !isSecondCurrency(later, entry) &&
        !(role === 'total' && isPartialPayment(entry, listEntriesBefore(later), later)),
    );
  const isSuperseded =
    isOtherTotalPaid ||
    isAdjustedLater(value, laterEntries) ||
    isPartOfGrandTotal(value, laterTotals) ||
    (role === 'subtotal' &&
      (hasUnlabelledSurcharge(value, laterEntries) || hasUnlabelledDiscount(value, laterEntries)));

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
  return (
    labelCost +
    (isSuperseded ? SUPERSEDED_TOTAL_COST : interimCost) +
    (hasOpenAdjustment && !isRepeated ? 2.5 : 0) +
    (entry.amount.isDamaged ? 1 : 0) -
    (isRepeated ? 0.3 : 0)
  );
}
