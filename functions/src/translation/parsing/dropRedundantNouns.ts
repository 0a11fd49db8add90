import { getEnglishName, hasCategory } from '../concepts/categories';
import { containsWords } from '../text/normalizeText';
import type { Phrase } from './phrase';

/** Whether `general` only repeats the kind of `specific`: "vino" beside "Verdejo white wine". */
function isImpliedBy(general: Phrase, specific: Phrase): boolean {
  const specificName = getEnglishName(specific.conceptId);
  const generalName = getEnglishName(general.conceptId);
  const areDrinks = [general, specific].every(noun => hasCategory(noun.conceptId, 'drink'));
  // Any word of a drink's name gives its kind, but only the last word of another's does.
  const isKind = areDrinks || specificName.replace(/\)$/, '').endsWith(generalName);
  return general.modifiers.length === 0 && isKind && containsWords(specificName, generalName);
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
