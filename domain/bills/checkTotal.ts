import type { BillInput, LineInput } from '../documents/bill';
import { divideHalfUp, sumAmounts, sumBy } from '../money/arithmetic';

/** In minor units. */
const LINE_SUM_TOLERANCE = 1;

type LineAmounts = Pick<LineInput, 'amount' | 'discount'>;

export interface TotalCheck {
  /** The sum of the lines and adjustments, or of the shares. */
  sum: number;
  /** The total minus `sum`: positive when the lines are short, or an amount is left to assign. */
  difference: number;
  hasMismatch: boolean;
}

export function getLineValue({ amount, discount }: LineAmounts): number {
  return amount - discount;
}

/** For display: the printed amount for one unit, rounded. Costs come from the line's value. */
export function getUnitPrice({ amount, qty }: Pick<LineInput, 'amount' | 'qty'>): number {
  return divideHalfUp(amount, qty);
}

/** Compares an itemised bill's lines and adjustments with its total. */
export function checkLineTotal(
  bill: Pick<BillInput, 'total' | 'adjustments'>,
  lines: readonly LineAmounts[],
): TotalCheck {
  const sum = sumBy(lines, getLineValue) + sumAmounts(bill.adjustments);
  const difference = bill.total - sum;
  return { sum, difference, hasMismatch: Math.abs(difference) > LINE_SUM_TOLERANCE };
}

/** Compares custom shares with `total`, which they must equal exactly. */
export function checkShareTotal(total: number, shares: readonly { amount: number }[]): TotalCheck {
  const sum = sumAmounts(shares);
  return { sum, difference: total - sum, hasMismatch: sum !== total };
}
