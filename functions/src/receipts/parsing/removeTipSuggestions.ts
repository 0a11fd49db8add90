import type { Entry } from './assembleEntries';
import { getRole } from './entryCosts';
import { findPercent } from './tokenizeRow';

const MIN_SUGGESTION_COUNT = 2;

/** Removes a choice of tip percentages that are each followed by the total they would give. */
export function removeTipSuggestions(entries: Entry[]): Entry[] {
  const suggestions = entries.flatMap((entry, index) => {
    const nextEntry = entries[index + 1];
    const isSuggestion =
      getRole(entry) === 'tip' &&
      findPercent(entry.amountRow.tokens) !== null &&
      nextEntry?.label?.role === 'total';
    return isSuggestion
      ? [{ pair: [entry, nextEntry], base: nextEntry.amount.value - entry.amount.value }]
      : [];
  });
  const choices = suggestions.filter(({ base }) => base === suggestions.at(-1)!.base);
  return choices.length < MIN_SUGGESTION_COUNT
    ? entries
    : entries.filter(entry => choices.every(({ pair }) => !pair.includes(entry)));
}
