import { getBaseDish } from '../concepts/baseDishes';
import { getWordClass, type WordClass } from '../concepts/concepts';

/** A word with the words that depend on it, in no language's word order. */
export interface Phrase {
  kind: WordClass | 'printed';
  /** Empty for text that stays as printed. */
  conceptId: string;
  printedText: string;
  /** The printed characters between the previous phrase and this one. */
  separator: string;
  isPostposition: boolean;
  adjectiveIds: string[];
  /** Nouns that qualify this one: "beef" in "beef fillet". */
  modifiers: Phrase[];
  /** The container or measure: "glass" in "glass of wine". */
  portion: Phrase | undefined;
}

export function createPhrase(conceptId: string): Phrase {
  return {
    kind: conceptId ? getWordClass(conceptId) : 'printed',
    conceptId,
    printedText: '',
    separator: ' ',
    isPostposition: false,
    adjectiveIds: [],
    modifiers: [],
    portion: undefined,
  };
}

export function addModifier(head: Phrase, modifier: Phrase): Phrase {
  const conceptId = getBaseDish(head.conceptId, modifier.conceptId);
  return { ...head, kind: 'noun', conceptId, modifiers: [...head.modifiers, modifier] };
}

export function isNominal(phrase: Phrase | undefined): boolean {
  return phrase?.kind === 'noun' || phrase?.kind === 'portion';
}

export function isContentWord(phrase: Phrase | undefined): boolean {
  return phrase?.kind === 'adjective' || phrase?.kind === 'number' || isNominal(phrase);
}
