import { isFood } from '../concepts/categories';
import { listGuessableForms } from '../lexicon/findForm';
import type { Lexicon } from '../lexicon/lexicon';
import { matchAnyBrand } from '../lexicon/matchBrand';
import type { Token } from '../text/tokenizeLine';
import { createTerm, getConceptId, type Term, type TextRange } from './term';

const MIN_WORD_LENGTH = 4;
const MIN_TOTAL_LENGTH = 10;

function matchPart(lexicon: Lexicon, range: TextRange, foldedKey: string): Term | undefined {
  const [form] = listGuessableForms(lexicon, [foldedKey]);
  return form
    ? createTerm(range, { form, isGuess: true })
    : matchAnyBrand(range, foldedKey, lexicon.localBrands);
}

/** Splits `token` into two listed words or brands that lost their space: "DADICLASSICO". */
export function splitGluedWords(
  lexicon: Lexicon,
  { start, end, folded }: Token,
): Term[] | undefined {
  if (folded.length < MIN_TOTAL_LENGTH || folded.length !== end - start) {
    return undefined;
  }
  for (let index = folded.length - MIN_WORD_LENGTH; index >= MIN_WORD_LENGTH; index--) {
    const first = matchPart(lexicon, { start, end: start + index }, folded.slice(0, index));
    const second = first && matchPart(lexicon, { start: start + index, end }, folded.slice(index));
    if (second && [first, second].some(term => isFood(getConceptId(term)))) {
      return [first, second];
    }
  }
  return undefined;
}
