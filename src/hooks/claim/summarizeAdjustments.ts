import type { Adjustment } from '../../../domain/documents/bill';
import { sumAmounts } from '../../../domain/money/arithmetic';

type SummaryKind = 'none' | 'tax' | 'tip' | 'service' | 'taxAndTip' | 'extras' | 'reduction';

/** Keyed by the sorted adjustment kinds. Any other combination is 'extras'. */
const NAMED_COMBINATIONS: Record<string, SummaryKind> = {
  tax: 'tax',
  tip: 'tip',
  service: 'service',
  'tax,tip': 'taxAndTip',
};

/** Reduces a member's adjustments to one kind and one unsigned amount, as in "with 1.83 tip". */
export function summarizeAdjustments(adjustments: readonly Adjustment[]): {
  kind: SummaryKind;
  amount: number;
} {
  const amount = sumAmounts(adjustments);
  if (amount === 0) {
    return { kind: 'none', amount };
  }
  if (amount < 0) {
    return { kind: 'reduction', amount: -amount };
  }
  const kinds = adjustments.filter(adjustment => adjustment.amount !== 0).map(({ kind }) => kind);
  const combination = [...new Set(kinds)].sort().join(',');
  return { kind: NAMED_COMBINATIONS[combination] ?? 'extras', amount };
}
