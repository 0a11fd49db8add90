export interface Apportionment {
  /** One part for each weight. */
  parts: number[];
  /** `amount` minus the sum of `parts`, of either sign. The payer bears it. */
  remainder: number;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function sumAmounts(items: readonly { amount: number }[]): number {
  return sumBy(items, item => item.amount);
}

/** Returns −`amount`, and never −0, which formatters print with a sign. */
export function negateAmount(amount: number): number {
  return 0 - amount;
}

/**
 * Divides safe integers exactly. A half rounds away from zero, so a refund mirrors its charge.
 * `divisor` must be positive.
 */
export function divideHalfUp(dividend: number, divisor: number): number {
  if (divisor <= 0) {
    throw new RangeError(`divisor must be positive, got ${divisor}`);
  }
  const remainder = dividend % divisor;
  const quotient = (dividend - remainder) / divisor;
  return 2 * Math.abs(remainder) >= divisor ? quotient + Math.sign(dividend) : quotient;
}

/** Returns `amount` × `numerator` ÷ `denominator`, rounded as in `divideHalfUp`, at any size. */
export function scaleAmount(
  amount: number,
  numerator: number | bigint,
  denominator: number | bigint,
): number {
  const product = amount * Number(numerator);
  const divisor = Number(denominator);
  if (Number.isSafeInteger(product) && Number.isSafeInteger(divisor)) {
    return divideHalfUp(product, divisor);
  }
  // BigInt division truncates, so an odd number of halves means that the result rounds outward.
  const halfCount = (2n * BigInt(amount) * BigInt(numerator)) / BigInt(denominator);
  return Number(halfCount / 2n + (halfCount % 2n));
}

/**
 * Gives each weight `amount` × weight ÷ `totalWeight`, rounded half-up.
 * With a `totalWeight` of 0, all of `amount` is the remainder.
 */
export function apportionAmount(
  amount: number,
  weights: readonly number[],
  totalWeight = sumBy(weights, weight => weight),
): Apportionment {
  const parts = weights.map(weight =>
    totalWeight === 0 ? 0 : scaleAmount(amount, weight, totalWeight),
  );
  return { parts, remainder: amount - sumBy(parts, part => part) };
}
