import { sumLegibleAmounts, type Entry } from './assembleEntries';
import type { Label } from './classifyLabel';

const MAX_CATEGORY_COUNT = 4;
/** In line heights. */
const MIN_BLOCK_DISTANCE = 1.6;
/** The coverage is low, so that the total can still show the rows to be items. */
const CATEGORY_LABEL: Label = { role: 'subtotal', coverage: 0.33 };

/** True for a heading that shows the sum of the items below it, which unlike it have quantities. */
function isHeadingWithSum(entries: Entry[], index: number): boolean {
  const { quantity, amount } = entries[index]!;
  const endIndex = entries.findIndex((entry, otherIndex) => otherIndex > index && !entry.quantity);
  return (
    !quantity &&
    endIndex > 0 &&
    sumLegibleAmounts(entries.slice(index + 1, endIndex)) === amount.value
  );
}

/** Returns the rows that each sum the items above them, if there are several such groups. */
function listGroupSums(entries: Entry[]): Entry[] {
  const sums: Entry[] = [];
  let group: Entry[] = [];
  for (const entry of entries) {
    if (
      group.length > 1 &&
      !entry.quantity &&
      !entry.label &&
      sumLegibleAmounts(group) === entry.amount.value
    ) {
      sums.push(entry);
      group = [];
    } else {
      group.push(entry);
    }
  }
  return sums.length > 1 ? sums : [];
}

/** Labels rows such as "Food" and "Liquor", which add up to the same sum as their items. */
export function labelCategorySums(entries: Entry[]): Entry[] {
  const categoryEntries = entries.flatMap((first, startIndex) => {
    const previous = entries[startIndex - 1];
    const startsBlock =
      previous &&
      (previous.quantity || first.rows[0]!.y - previous.rows.at(-1)!.y > MIN_BLOCK_DISTANCE);
    if (!startsBlock || startIndex < 2) {
      return [];
    }
    const itemSum = sumLegibleAmounts(entries.slice(0, startIndex));
    const blocks = Array.from({ length: MAX_CATEGORY_COUNT - 1 }, (_, index) =>
      entries.slice(startIndex, startIndex + index + 2),
    );
    const isCategoryBlock = (block: Entry[]) =>
      block.length > 1 &&
      block.every(entry => !entry.quantity) &&
      sumLegibleAmounts(block) === itemSum;
    return blocks.find(isCategoryBlock) ?? [];
  });
  categoryEntries.push(...listGroupSums(entries));
  return entries.map((entry, index) =>
    (categoryEntries.includes(entry) || isHeadingWithSum(entries, index)) && !entry.label
      ? { ...entry, label: CATEGORY_LABEL }
      : entry,
  );
}
