import { getWordClass, type WordClass } from '../concepts/concepts';
import type { Grammar } from '../glossaries';
import type { Form } from '../lexicon/lexicon';

/** Up to this length, an unknown word is probably a unit or a size, such as "cl" or "XL". */
export const MAX_CODE_LENGTH = 2;

/** A range of the line with its meaning. A term without a form stays as printed. */
export interface Term {
  start: number;
  end: number;
  form?: Form;
  /** Set on a number, a symbol or a brand, which no language is expected to translate. */
  isLiteral?: boolean;
  /** Set where the printed word is not listed, and was completed, inflected or corrected. */
  isGuess?: boolean;
  /** Set on a word whose meaning is part of an earlier term's. */
  isMerged?: boolean;
  /** On a brand, the concept that it sells, if it sells only one. */
  productId?: string;
}

/** Creates a term for a concept that the line implies at `offset` without printing it. */
export function createImpliedTerm(conceptId: string, offset: number): Term {
  return { start: offset, end: offset, form: { conceptId, words: [], isPostposition: false } };
}

export function isUnknown(term: Term): boolean {
  return !term.form && !term.isLiteral && !term.isMerged;
}

export function isUnknownWord(term: Term): boolean {
  return isUnknown(term) && term.end - term.start > MAX_CODE_LENGTH;
}

export function isBrand(line: string, { start, end, isLiteral }: Term): boolean {
  return !!isLiteral && /^\p{L}/u.test(line.slice(start, end));
}

export function hasWordClass(term: Term | undefined, wordClass: WordClass): boolean {
  return !!term?.form && getWordClass(term.form.conceptId) === wordClass;
}

/** Returns the concept that `term` names or, for a brand, sells. It is empty for any other term. */
export function getConceptId(term: Term | undefined): string {
  return term?.form?.conceptId ?? term?.productId ?? '';
}

export function replaceConcept({ start, end }: Term, conceptId: string): Term {
  return { ...createImpliedTerm(conceptId, start), end };
}

/** Returns the index of the last term of the name that starts at `index`: "Quinta do Vale Meão". */
export function findNameEnd(terms: Term[], index: number): number {
  const nextIndex = index + (hasWordClass(terms[index + 1], 'connector') ? 2 : 1);
  const next = terms[nextIndex];
  // The letters of a code belong to its number: "X3", "SPF50".
  const suffix = terms[nextIndex + 1];
  const isCode =
    next &&
    next.end - next.start <= MAX_CODE_LENGTH + 1 &&
    suffix?.isLiteral &&
    suffix.start === next.end;
  return next && (isUnknown(next) || (next.productId && nextIndex === index + 1)) && !isCode
    ? findNameEnd(terms, nextIndex)
    : index;
}

/** Returns the index of the term before the noun at `nounIndex` and its leading adjectives. */
export function findIndexBeforeNoun(terms: Term[], nounIndex: number): number {
  return terms.slice(0, nounIndex).findLastIndex(term => !hasWordClass(term, 'adjective'));
}

export function isNoun(term: Term): boolean {
  return hasWordClass(term, 'noun');
}

/** The parts of a compound share one printed word, which only the first part's term spans. */
export function isCompoundPart(terms: Term[], index: number): boolean {
  return terms.slice(index, index + 2).some(({ start, end }) => start === end);
}

export function hasConcept(terms: Term[], ...conceptIds: string[]): boolean {
  return terms.some(({ form }) => form && conceptIds.includes(form.conceptId));
}

export function insertConceptAfter(terms: Term[], index: number, conceptId: string): Term[] {
  return terms.toSpliced(index + 1, 0, createImpliedTerm(conceptId, terms[index]?.end ?? 0));
}

export function isUnknownAbbreviation(line: string, term: Term): boolean {
  return isUnknown(term) && /[./]/.test(line.charAt(term.end - 1));
}

function sumLengths(terms: Term[]): number {
  return terms.reduce((sum, term) => sum + term.end - term.start, 0);
}

export function countKnownCharacters(terms: Term[]): number {
  return sumLengths(terms.filter(term => term.form));
}

export function countUnknownCharacters(terms: Term[]): number {
  return sumLengths(terms.filter(isUnknown));
}

/** What a receipt's lines show about the business that printed it. */
export type Venue = 'restaurant' | 'grocery' | 'nonFoodShop' | 'unknown';

/** A matched term with the rest of its line. */
export interface TermContext {
  term: Term;
  conceptId: string;
  printedText: string;
  isGuess: boolean;
  previousTerms: Term[];
  terms: Term[];
  line: string;
  grammar: Grammar;
  venue: Venue;
}
