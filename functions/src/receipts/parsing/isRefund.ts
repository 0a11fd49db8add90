import type { Entry } from './assembleEntries';
import type { Reconciliation } from './reconcileEntries';

function isPrintedAsNegative({ amount, amountRow }: Entry): boolean {
  // A dash after a whole number stands for its decimals: "120-".
  const isClosedByDash =
    amountRow.tokens[amount.tokenIndex + 1]?.text === '-' && !/[.,]\d\d$/.test(amount.text);
  return amount.isParenthesized || (amount.value < 0 && !isClosedByDash);
}

/** True if the total and every item have a minus or parentheses. One minus may be a speck. */
export function isRefund({ assignments, total }: Reconciliation): boolean {
  const items = assignments.filter(({ use }) => use === 'item');
  return (
    total !== null &&
    items.length > 0 &&
    [total, ...items].every(({ entry }) => isPrintedAsNegative(entry))
  );
}
