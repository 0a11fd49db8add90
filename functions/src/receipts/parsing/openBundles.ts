import { sumLegibleAmounts, type Entry } from './assembleEntries';
import { getRole } from './entryCosts';

/** Returns the amounts in parentheses above `entries[index]` if that entry is their sum. */
function listBundleParts(entries: Entry[], index: number): Entry[] {
  const sum = entries[index]!;
  if (!sum.amount.isParenthesized || !/total/.test(getRole(sum) ?? '')) {
    return [];
  }
  const entriesAbove = entries.slice(0, index);
  const parts = entriesAbove.slice(
    entriesAbove.findLastIndex(({ amount }) => !amount.isParenthesized) + 1,
  );
  return sumLegibleAmounts(parts) === sum.amount.value ? parts : [];
}

/** Makes items of the parts of an offer, which a till prints in parentheses with their own sum. */
export function openBundles(entries: Entry[]): Entry[] {
  const partsByIndex = entries.map((_, index) => listBundleParts(entries, index));
  const parts = partsByIndex.flat();
  return entries
    .filter((_, index) => partsByIndex[index]!.length === 0)
    .map(entry =>
      parts.includes(entry)
        ? { ...entry, amount: { ...entry.amount, isParenthesized: false, isAligned: true } }
        : entry,
    );
}
