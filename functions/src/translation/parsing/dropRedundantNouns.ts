import { getEnglishName, hasCategory } from '../concepts/categories';
import type { Phrase } from './phrase';

/** Whether `general` only repeats the kind of `specific`: "vino" beside "Verdejo white wine". */
function isImpliedBy(general: Phrase, specific: Phrase): boolean {
  const specificName = ` ${getEnglishName(specific.conceptId).replace(/[()]/g, '')} `;
  const generalName = ` ${getEnglishName(general.conceptId)} `;
  const areDrinks = [general, specific].every(noun => hasCategory(noun.conceptId, 'drink'));
  return (
    general.modifiers.length === 0 &&
    (areDrinks ? specificName.includes(generalName) : specificName.endsWith(generalName))
  );
}

/** Removes each noun that only repeats part of its neighbor. */
export function dropRedundantNouns(nouns: Phrase[]): Phrase[] {
  const [first, second, ...rest] = nouns;
  if (!first || !second) {
    return nouns;
  }
  const specific = isImpliedBy(first, second) ? second : first;
  if (specific === first && !isImpliedBy(second, first)) {
    return [first, ...dropRedundantNouns([second, ...rest])];
  }
  const adjectiveIds = [...first.adjectiveIds, ...second.adjectiveIds];
  return dropRedundantNouns([{ ...specific, adjectiveIds, separator: first.separator }, ...rest]);
}
