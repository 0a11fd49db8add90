import type { Form } from './lexicon';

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
  /** On a brand, the concept that it sells, if it sells only one. */
  productId?: string;
}

/** Creates a term for a concept that the line implies at `offset` without printing it. */
export function createImpliedTerm(conceptId: string, offset: number): Term {
  return { start: offset, end: offset, form: { conceptId, words: [], isPostposition: false } };
}

export function isUnknown(term: Term): boolean {
  return !term.form && !term.isLiteral;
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
