import type { Random } from './randomTrip';

/** Counts the fewest transfers by trying every way to settle the first balance with another. */
export function countTransfersByBruteForce(amounts: readonly number[]): number {
  const [first, ...others] = amounts.filter(amount => amount !== 0);
  if (first === undefined) {
    return 0;
  }
  const counts = others.map((other, index) =>
    Math.sign(other) === Math.sign(first)
      ? Infinity
      : countTransfersByBruteForce([
          ...others.slice(0, index),
          other + first,
          ...others.slice(index + 1),
        ]),
  );
  return 1 + Math.min(...counts);
}

export function toBalanceMap(amounts: readonly number[]): Map<string, number> {
  return new Map(amounts.map((amount, index) => [`member-${index}`, amount]));
}

/** Builds balances that sum to zero. A small `maxAmount` gives many zero-sum subgroups. */
export function buildRandomBalances(random: Random, memberCount: number, maxAmount: number) {
  const amounts = Array.from({ length: memberCount - 1 }, () =>
    random.nextInteger(-maxAmount, maxAmount),
  );
  return toBalanceMap([...amounts, amounts.reduce((rest, amount) => rest - amount, 0)]);
}
