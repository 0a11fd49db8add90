import { MAX_ADJUSTMENTS_PER_BILL } from '../../../../domain/limits';
import { computeSum } from '../statistics';
import type { Entry } from './assembleEntries';
import type { LabelRole } from './classifyLabel';
import { getRole } from './entryCosts';

const MAX_FOLLOWING_ITEM_COUNT = 20;

/** True if `laterTotal` is `total` converted to euros, dollars or another currency code. */
export function isSecondCurrency(laterTotal: Entry, total: Entry): boolean {
  const [laterMark, mark] = [laterTotal, total].map(
    ({ amountRow }) => amountRow.tokens.find(token => token.kind === 'currency')?.text ?? '',
  );
  const areCodes = /^[A-Z]{3} [A-Z]{3}$/.test(`${laterMark} ${mark}`);
  return laterMark !== mark && (areCodes || /eur|€|usd/i.test(laterMark!));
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
  const isRepetition = (entry: Entry) => getRole(entry) === 'total' && entry.amount.value === value;
  const laterEntries = entries.filter(
    entry => !isTaxBase(entry) && !isRepetition(entry) && getRole(entry) !== 'counter',
  );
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
  const isOnlyRounded = adjustments.every(later => getRole(later) === 'rounding');
  // A payment that a voucher has reduced does not reduce the bill.
  const isResult = (sum: number) =>
    readings.includes(sum) &&
    (sum > value || (sum < value && (isOnlyRounded || role !== 'payment') && role !== 'change'));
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

/** True if `entries` lead from `value` to a total by their amounts, whatever their keywords. */
function leadsToTotal(value: number, entries: Entry[]): boolean {
  const totalIndex = entries.findIndex(entry => getRole(entry) === 'total');
  const steps = entries.slice(0, Math.max(totalIndex, 0));
  const difference = computeSum(
    steps.map(step => listAdjustmentValues(step)[0] ?? step.amount.value),
  );
  return difference > 0 && value + difference === entries[totalIndex]?.amount.value;
}

/** True if the last of `laterTotals` is the sum of `value` and the others, as on a bill by seat. */
function isPartOfGrandTotal(value: number, laterTotals: Entry[]): boolean {
  const values = laterTotals.map(total => total.amount.value);
  return values.length > 1 && value + computeSum(values.slice(0, -1)) === values.at(-1);
}

/** True if a row of `entries` sums the items above `value`, which equal it, `value` and those below. */
function isItemOfLaterSum(value: number, entries: Entry[]): boolean {
  const values = entries.map(entry => entry.amount.value);
  const labelIndex = entries.findIndex(entry => entry.label !== null);
  return values
    .slice(0, labelIndex < 0 ? undefined : labelIndex + 1)
    .some((sum, index) => index > 0 && sum === 2 * value + computeSum(values.slice(0, index)));
}

/** True if `laterTotal` is lower than `total` without a deduction: one payer's part of it. */
function isPartialPayment(total: Entry, entriesBetween: Entry[], laterTotal: Entry): boolean {
  const hasDeduction = entriesBetween.some(
    between =>
      between.amount.isParenthesized || listAdjustmentValues(between).some(added => added < 0),
  );
  return laterTotal.amount.value < total.amount.value && !hasDeduction;
}

/** True if `paidAmount` is one of `entries`, or the subtotal `value` plus the subtotals among them. */
function isLargerSumPaid(value: number, entries: Entry[], paidAmount: number | null): boolean {
  const subtotals = entries.filter(entry => getRole(entry) === 'subtotal');
  const sums = [
    ...entries.map(entry => entry.amount.value),
    value + computeSum(subtotals.map(entry => entry.amount.value)),
  ];
  return sums.some(sum => sum === paidAmount && sum > value);
}

/** Returns `entries` up to the first payment. */
export function listBillEntries(entries: Entry[]): Entry[] {
  const paymentIndex = entries.findIndex(entry => /payment|change/.test(getRole(entry) ?? ''));
  return paymentIndex < 0 ? entries : entries.slice(0, paymentIndex);
}

/** Returns the first payment less the change, or null if `entries` have no payment. */
function findPaidAmount(entries: Entry[]): number | null {
  const [payment, change] = ['payment', 'change'].map(
    role => entries.find(entry => getRole(entry) === role)?.amount.value,
  );
  return payment === undefined ? null : Math.abs(payment) - Math.abs(change ?? 0);
}

/** True if the arithmetic of `laterEntries` shows that `entry`, a sum of `role`, is not the total. */
export function isSuperseded(entry: Entry, role: LabelRole | null, laterEntries: Entry[]): boolean {
  const { value } = entry.amount;
  const billEntries = listBillEntries(laterEntries);
  const laterTotals = billEntries.filter(later => getRole(later) === 'total');
  const paidAmount = findPaidAmount(laterEntries);
  const isPaidInstead = (later: Entry) => {
    const entriesBetween = billEntries.slice(0, billEntries.indexOf(later));
    return (
      later.amount.value === paidAmount &&
      !isSecondCurrency(later, entry) &&
      !(role === 'total' && isPartialPayment(entry, entriesBetween, later))
    );
  };
  return (
    (role === null && isItemOfLaterSum(value, billEntries.slice(0, MAX_FOLLOWING_ITEM_COUNT))) ||
    (role === 'subtotal' && isLargerSumPaid(value, billEntries, paidAmount)) ||
    (paidAmount !== value && laterTotals.some(isPaidInstead)) ||
    isAdjustedLater(value, laterEntries) ||
    (role === 'subtotal' && leadsToTotal(value, laterEntries)) ||
    isPartOfGrandTotal(value, laterTotals) ||
    (role === 'subtotal' &&
      (hasUnlabelledSurcharge(value, laterEntries) || hasUnlabelledDiscount(value, laterEntries)))
  );
}
