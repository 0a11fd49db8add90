import { findInflectedForm } from './findForm';
import type { Form } from './form';
import type { Lexicon } from './lexicon';
import { listBrandKeys } from './matchBrand';
import { listWordCounts } from './wordIndex';

/** A dot saves no space unless it replaces several letters. */
const MIN_ABBREVIATED_LETTER_COUNT = 2;
const POINTLESS_DOT_WEIGHT = 0.25;
/** Most names end before the till's width, and so with a whole word. */
const WHOLE_LAST_WORD_WEIGHT = 4;
const UNLISTED_WORD_WEIGHT = 1;
const MIN_DOMINANT_SHARE = 0.7;

interface Completion {
  form: Form;
  weight: number;
}

export interface Ranking {
  completionsByConcept: Map<string, Completion>;
  /** Includes brands, and the words that have a meaning only within a phrase. */
  totalWeight: number;
}

function getWeight(missingLetterCount: number, isDotted: boolean): number {
  if (isDotted) {
    return missingLetterCount < MIN_ABBREVIATED_LETTER_COUNT ? POINTLESS_DOT_WEIGHT : 1;
  }
  return missingLetterCount === 0 ? WHOLE_LAST_WORD_WEIGHT : 1;
}

/**
 * Weighs the concepts that `prefix` may stand for. A common word is part of many phrases, so its
 * count in the glossary estimates its frequency on receipts.
 */
export function rankCompletions(lexicon: Lexicon, prefix: string, isDotted: boolean): Ranking {
  const completionsByConcept = new Map<string, Completion>();
  let totalWeight = listBrandKeys(lexicon.localBrands, prefix).length;
  for (const [word, count] of listWordCounts(lexicon, prefix)) {
    const weight = count * getWeight(word.length - prefix.length, isDotted);
    const form = lexicon.formsByFoldedKey.get(word) ?? findInflectedForm(lexicon, word);
    totalWeight += weight;
    if (form) {
      const previousWeight = completionsByConcept.get(form.conceptId)?.weight ?? 0;
      completionsByConcept.set(form.conceptId, { form, weight: previousWeight + weight });
    }
  }
  return { completionsByConcept, totalWeight };
}

export function getShare({ completionsByConcept, totalWeight }: Ranking, form: Form): number {
  return (completionsByConcept.get(form.conceptId)?.weight ?? 0) / totalWeight;
}

/** Finds the concept that outweighs all others: "RAV." is ravioli. */
export function findDominantForm({ completionsByConcept, totalWeight }: Ranking): Form | undefined {
  const minWeight = (totalWeight + UNLISTED_WORD_WEIGHT) * MIN_DOMINANT_SHARE;
  return [...completionsByConcept.values()].find(({ weight }) => weight >= minWeight)?.form;
}
