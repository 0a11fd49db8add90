import { sumLegibleAmounts, type Entry } from './assembleEntries';
import { isSum } from './entryCosts';

/** Returns the amounts in parentheses above `entries[index]` if that entry is their interim sum. */
function listBundleParts(entries: Entry[], index: number): Entry[] {
  const sum = entries[index]!;
  if (!sum.amount.isParenthesized || !isSum(sum)) {
    return [];
  }
  const entriesAbove = entries.slice(0, index);
  const parts = entriesAbove.slice(
    entriesAbove.findLastIndex(({ amount }) => !amount.isParenthesized) + 1,
  );
  const precedesTotal = entries
    .slice(index)
    .some(entry => isSum(entry) && !entry.amount.isParenthesized);
  return precedesTotal && sumLegibleAmounts(parts) === sum.amount.value ? parts : [];
}

/** True if a discount in parentheses and the reduced price follow the sum at `index`. */
function precedesOfferPrice(entries: Entry[], index: number): boolean {
  const [sum, discount, price] = entries.slice(index, index + 3).map(({ amount }) => amount);
  return (
    discount?.isParenthesized === true &&
    price?.isParenthesized === false &&
    price.value === sum!.value - Math.abs(discount.value)
  );
}

/**
 * Removes the interim sums of amounts in parentheses, and makes items of the amounts that are parts
 * of an offer. The others are returns, discounts or the contents of a set meal.
 */
export function openBundles(entries: Entry[]): Entry[] {
  const partsByIndex = entries.map((_, index) => listBundleParts(entries, index));
  const offerParts = partsByIndex.filter((_, index) => precedesOfferPrice(entries, index)).flat();
  return entries
    .filter((_, index) => partsByIndex[index]!.length === 0)
    .map(entry =>
      offerParts.includes(entry)
        ? { ...entry, amount: { ...entry.amount, isParenthesized: false, isAligned: true } }
        : entry,
    );
}
