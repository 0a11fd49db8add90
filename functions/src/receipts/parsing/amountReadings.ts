import type { Entry } from './assembleEntries';

const ALTERNATIVE_AMOUNT_COST = 1.5;

/** Returns the amount as read, then its other readings, with the cost of preferring each. */
export function listAmountReadings({ amount, amountRow }: Entry) {
  const alternatives = new Set(amountRow.alternativeAmounts);
  alternatives.delete(amount.value);
  alternatives.delete(0);
  return [
    { value: amount.value, cost: 0 },
    ...[...alternatives].map(value => ({ value, cost: ALTERNATIVE_AMOUNT_COST })),
  ];
}

/** Returns the line values that the row implies if its last figure is not the line's amount. */
export function listImpliedValues({
  amount,
  amountRow,
  quantity,
}: Entry): { value: number; cost: number }[] {
  if (quantity?.source === 'product') {
    return [];
  }
  const count = quantity?.count ?? 1;
  const previousFigure = amountRow.factors.findLast(
    ({ tokenIndex, position, isMeasure, text }) =>
      tokenIndex < amount.tokenIndex &&
      position === 'trailing' &&
      !isMeasure &&
      text.length > 2 &&
      !quantity?.tokenIndexes.includes(tokenIndex),
  );
  const previousPrice = previousFigure?.prices[0];
  return [
    // The till prints unit prices only.
    ...(count > 1 ? [{ value: count * amount.value, cost: 0.8 }] : []),
    // The last figure is a tax rate, or is misread.
    ...(previousPrice ? [{ value: count * previousPrice, cost: 0.8 }] : []),
  ];
}

/** Returns the tax of a row that ends in net, tax and gross amounts, unless `sum` includes it. */
export function listTaxColumnValues({ label, amount, amountRow }: Entry, sum: number): number[] {
  const [net = 0, tax = 0] = amountRow.factors.slice(-3).map(({ prices }) => prices[0]);
  const isBreakdown = label?.role === 'tax' && tax > 0 && tax < net && net + tax === amount.value;
  return isBreakdown && amount.value !== sum ? [tax] : [];
}
