import { getCategory } from '../concepts/categories';
import { getWordClass } from '../concepts/concepts';
import { findShortenedPhrase } from '../lexicon/findShortenedForm';
import type { Form } from '../lexicon/form';
import type { Lexicon } from '../lexicon/lexicon';
import { listSpans, type IndexedLine } from '../text/indexLine';
import { findSpanForm } from './matchPhrase';
import {
  createTerm,
  getConceptId,
  hasWordClass,
  isCompoundPart,
  isNoun,
  isUnknownWord,
  type Term,
} from './term';

const MIN_SHORTENED_LENGTH = 4;
const ITEM_SEPARATOR = /[,+&(/–]/;

function findJoinedForm(lexicon: Lexicon, line: IndexedLine, parts: Term[]): Form | undefined {
  const tokens = parts.flatMap(({ start, end }) =>
    line.tokens.filter(token => token.kind === 'word' && token.start >= start && token.end <= end),
  );
  const coversParts = parts.every(({ start }) => tokens.some(token => token.start === start));
  const [span] = coversParts ? listSpans(tokens) : [];
  if (!span) {
    return undefined;
  }
  const mayBeShortened = tokens.every(({ folded }) => folded.length >= MIN_SHORTENED_LENGTH);
  const form =
    findSpanForm(lexicon, span) ??
    (mayBeShortened ? findShortenedPhrase(lexicon, span, line.isAbbreviated) : undefined);
  // A phrase that means no more than one of its parts would only hide the other.
  const isNewNoun =
    form &&
    getWordClass(form.conceptId) === 'noun' &&
    parts.every(part => getConceptId(part) !== form.conceptId);
  return isNewNoun ? form : undefined;
}

/** In the other order, two nouns mean another thing, and so may an adjective: "cremoso de queso". */
function findReversedForm(
  lexicon: Lexicon,
  line: IndexedLine,
  head: Term,
  dependent: Term,
): Form | undefined {
  const form = isNoun(dependent) ? undefined : findJoinedForm(lexicon, line, [dependent, head]);
  const keepsMainNoun =
    !lexicon.grammar.isHeadFirst ||
    getCategory(form?.conceptId) === getCategory(getConceptId(head));
  return keepsMainNoun ? form : undefined;
}

/** Apart from its noun, a word for "house" begins a maker's name: "VINHO TINTO CASA AMARELA". */
function canJoin(term: Term, index: number, terms: Term[]): boolean {
  const isAdjective = hasWordClass(term, 'adjective') && getConceptId(term) !== 'adj_house';
  return (isNoun(term) || isUnknownWord(term) || isAdjective) && !isCompoundPart(terms, index);
}

/** Lists the words after the one at `headIndex`, up to the next noun, connector or list item. */
function listDependents(line: string, terms: Term[], headIndex: number): Term[] {
  const followingTerms = terms.slice(headIndex + 1);
  const lastIndex = followingTerms.findIndex(
    term =>
      isNoun(term) ||
      hasWordClass(term, 'connector') ||
      ITEM_SEPARATOR.test(line.slice(term.start, term.start + 1)),
  );
  return followingTerms.filter(
    (term, index) => (lastIndex < 0 || index <= lastIndex) && canJoin(term, index, followingTerms),
  );
}

/**
 * Finds the phrase that the first noun of `terms` forms with a word that is printed apart from it
 * ("PESTKI KRESTO 200g DYNI") or on its other side ("Tomaten passiert").
 */
export function joinSeparatedPhrase(lexicon: Lexicon, line: IndexedLine, terms: Term[]): Term[] {
  const headIndex = terms.findIndex(isNoun);
  const head = terms[headIndex];
  if (!head || lexicon.grammar.hasToneMarks || isCompoundPart(terms, headIndex)) {
    return terms;
  }
  for (const dependent of listDependents(line.text, terms, headIndex)) {
    const isAdjacent = dependent === terms[headIndex + 1];
    const form =
      (isAdjacent ? undefined : findJoinedForm(lexicon, line, [head, dependent])) ??
      findReversedForm(lexicon, line, head, dependent);
    if (form) {
      return terms
        .with(headIndex, createTerm(head, { form }))
        .with(terms.indexOf(dependent), createTerm(dependent, { isMerged: true }));
    }
  }
  return terms;
}
