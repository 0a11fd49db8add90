import { SIZE_ADJECTIVES } from '../concepts/categories';
import { getWordClass, OF_CONNECTOR, type WordClass } from '../concepts/concepts';
import type { Grammar } from '../glossaries';
import { createForm, type Form } from '../lexicon/form';
import { SOLE_WORD_MARKER } from '../parseEntry';

/** Up to this length, an unknown word is probably a unit or a size, such as "cl" or "XL". */
export const MAX_CODE_LENGTH = 2;
const CODE = /^[a-z]{1,2}[./]?$/i;

export interface TextRange {
  start: number;
  end: number;
}

/** A range of the line with its meaning. A term without a form stays as printed. */
export interface Term extends TextRange {
  form: Form | undefined;
  /** Set on a number, a symbol or a brand, which no language is expected to translate. */
  isLiteral: boolean;
  /** Set where the printed word is not listed, and was completed, inflected or corrected. */
  isGuess: boolean;
  /** Set on a word whose meaning is part of an earlier term's. */
  isMerged: boolean;
  /** On a brand, the concept that it sells, if it sells only one. */
  productId: string | undefined;
}

/** Gives all terms one object shape. V8 recompiles every rule for each further shape that it meets. */
export function createTerm(
  { start, end }: TextRange,
  { form, isLiteral = false, isGuess = false, isMerged = false, productId }: Partial<Term> = {},
): Term {
  return { start, end, form, isLiteral, isGuess, isMerged, productId };
}

export function replaceConcept(range: TextRange, conceptId: string): Term {
  return createTerm(range, { form: createForm({ conceptId }) });
}

/** Creates a term for a concept that the line implies at `offset` without printing it. */
export function createImpliedTerm(conceptId: string, offset: number): Term {
  return replaceConcept({ start: offset, end: offset }, conceptId);
}

/** Unlike `map`, whose result changes its elements kind once V8 optimizes it, this deoptimizes no rule. */
export function replaceTerms(
  terms: Term[],
  replace: (term: Term, index: number, terms: Term[]) => Term,
): Term[] {
  const replacedTerms = terms.slice();
  terms.forEach((term, index) => {
    replacedTerms[index] = replace(term, index, terms);
  });
  return replacedTerms;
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

/** Returns the index of the last term of the name that starts at `index`: "Quinta do Vale Meão". */
export function findNameEnd(terms: Term[], index: number): number {
  const nextIndex = index + (hasWordClass(terms[index + 1], 'connector') ? 2 : 1);
  const next = terms[nextIndex];
  // The letters of a code belong to its number: "X3", "SPF50".
  const suffix = terms[nextIndex + 1];
  const isCodePrefix =
    next &&
    next.end - next.start <= MAX_CODE_LENGTH + 1 &&
    suffix?.isLiteral &&
    suffix.start === next.end;
  return next && (isUnknown(next) || (next.productId && nextIndex === index + 1)) && !isCodePrefix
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

export function hasSoleWordSense({ form }: Term): boolean {
  return form?.key.startsWith(SOLE_WORD_MARKER) ?? false;
}

function isCode(line: string, { start, end }: Term): boolean {
  return end - start <= MAX_CODE_LENGTH + 1 && CODE.test(line.slice(start, end));
}

/** Lists the words and brands of `line`: no numbers, no codes and, beside other words, no sizes. */
export function listNameTerms(line: string, terms: Term[]): Term[] {
  const words = terms.filter(term => (term.isLiteral ? isBrand(line, term) : !isCode(line, term)));
  const isSize = (term: Term) => SIZE_ADJECTIVES.has(getConceptId(term));
  return words.every(term => term.isLiteral || isSize(term))
    ? words
    : words.filter(term => !isSize(term));
}

/** Returns the term that the one at `index` follows directly or after "of". */
export function findQualifiedTerm(terms: Term[], index: number): Term | undefined {
  return terms[index - (getConceptId(terms[index - 1]) === OF_CONNECTOR ? 2 : 1)];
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
export type Venue = 'restaurant' | 'pizzeria' | 'grocery' | 'nonFoodShop' | 'services' | 'unknown';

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
