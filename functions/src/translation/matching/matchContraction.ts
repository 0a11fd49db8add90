import { listGuessableForms, selectUnambiguous } from '../lexicon/findForm';
import type { Lexicon } from '../lexicon/lexicon';
import { GLOBAL_BRANDS, matchAnyBrand } from '../lexicon/matchBrand';
import { removeDoubleLetters } from '../text/normalizeText';
import type { Token } from '../text/tokenizeLine';
import { createTerm, type Term } from './term';

const MIN_CONSONANT_COUNT = 4;

const consonantIndexes = new WeakMap<Lexicon, Map<string, string[]>>();

/** Keeps the first letter, which tills never drop. */
function removeVowels(word: string): string {
  return removeDoubleLetters(word).replace(/(?<!^)[aeiou]/g, '');
}

function indexByConsonants({ formsByFoldedKey, localBrands }: Lexicon): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const key of new Set([
    ...formsByFoldedKey.keys(),
    ...localBrands.productIdsByKey.keys(),
    ...GLOBAL_BRANDS.productIdsByKey.keys(),
  ])) {
    const consonants = removeVowels(key);
    index.set(consonants, [...(index.get(consonants) ?? []), key]);
  }
  return index;
}

function isSubsequence(word: string, key: string): boolean {
  return (
    [...key].reduce((count, letter) => count + Number(letter === word[count]), 0) === word.length
  );
}

/** Matches the only word or brand that `token` is with vowels left out: "KRML", "PRNGLES". */
export function matchContraction(lexicon: Lexicon, token: Token): Term[] | undefined {
  const consonants = lexicon.grammar.dropsVowels ? removeVowels(token.folded) : '';
  // A word with a vowel may be complete, and so needs one more consonant to be distinctive.
  if (consonants.length < MIN_CONSONANT_COUNT + Number(/[aeiou]/.test(token.folded))) {
    return undefined;
  }
  const index = consonantIndexes.get(lexicon) ?? indexByConsonants(lexicon);
  consonantIndexes.set(lexicon, index);
  const keys = (index.get(consonants) ?? []).filter(key => isSubsequence(token.folded, key));
  const brands = keys.flatMap(key => matchAnyBrand(token, key, lexicon.localBrands) ?? []);
  if (brands.length > 0) {
    return keys.length === 1 ? brands : undefined;
  }
  const form = selectUnambiguous(listGuessableForms(lexicon, keys));
  return form && [createTerm(token, { form, isGuess: true })];
}
