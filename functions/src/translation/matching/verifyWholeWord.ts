import { MIN_STEM_LENGTH, type Lexicon } from '../lexicon/lexicon';
import { findDominantForm, getShare, rankCompletions } from '../lexicon/rankCompletions';
import type { IndexedLine } from '../text/indexLine';
import type { Token } from '../text/tokenizeLine';
import { createTerm, isNoun, type Term } from './term';

const MIN_WHOLE_WORD_SHARE = 0.3;
const MAX_AMBIGUOUS_LENGTH = 6;

function mayBeShortened({ text, isFull }: IndexedLine, { end, isDotted }: Token): boolean {
  // A dot after the last word in lower case may end a sentence.
  return end === text.length ? (isDotted ? !/\p{Ll}/u.test(text) : isFull) : isDotted;
}

/**
 * Rejects a listed noun before a dot or in the till's last column if commoner words begin with it:
 * "BOLA." is no ball.
 */
export function verifyWholeWord(lexicon: Lexicon, line: IndexedLine, term: Term): Term {
  const { start, end, form } = term;
  const { compoundLinks, hasToneMarks } = lexicon.grammar;
  // A compound that begins with the word is usually made of it.
  if (!form || form.isAbbreviation || !isNoun(term) || hasToneMarks || compoundLinks.includes('')) {
    return term;
  }
  const token = line.tokens.find(item => item.start === start && item.end === end);
  if (
    token?.kind !== 'word' ||
    token.folded.length > MAX_AMBIGUOUS_LENGTH ||
    !mayBeShortened(line, token)
  ) {
    return term;
  }
  const ranking = rankCompletions(lexicon, token.folded, token.isDotted);
  const isRanked = ranking.completionsByConcept.has(form.conceptId);
  if (!isRanked || getShare(ranking, form) >= MIN_WHOLE_WORD_SHARE) {
    return term;
  }
  const completion = token.folded.length >= MIN_STEM_LENGTH && findDominantForm(ranking);
  return completion ? createTerm(term, { form: completion, isGuess: true }) : createTerm(term);
}
