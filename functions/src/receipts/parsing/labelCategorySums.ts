import { sumLegibleAmounts, type Entry } from './assembleEntries';
import type { Label } from './classifyLabel';

const MAX_CATEGORY_COUNT = 4;
/** In line heights. */
const MIN_BLOCK_DISTANCE = 1.6;
/** The coverage is low, so that the total can still show the rows to be items. */
const CATEGORY_LABEL: Label = { role: 'subtotal', coverage: 0.33 };

/** Labels rows such as "Food" and "Liquor", which follow the items and add up to the same sum. */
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
  return entries.map(entry =>
    categoryEntries.includes(entry) && !entry.label ? { ...entry, label: CATEGORY_LABEL } : entry,
  );
}
