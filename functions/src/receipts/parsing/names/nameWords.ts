import { findExactForm } from '../../../translation/lexicon/findForm';
import { getLexicon } from '../../../translation/lexicon/lexicon';
import { foldLetters } from '../../../translation/text/normalizeText';
import { listsWord } from '../../../translation/vocabulary';
import { foldWords, listWordRuns } from '../foldText';
import type { Vocabulary } from '../vocabulary';

const MIN_WORD_LENGTH = 3;
/** The lengths of the words that are looked up inside text without spaces. */
const UNSPACED_WORD_LENGTHS = [2, 3, 4, 5];

export function isGlossaryWord(word: string, { glossaryCodes }: Vocabulary): boolean {
  const foldedWord = foldLetters(word.toLowerCase());
  return glossaryCodes.some(code => listsWord(code, foldedWord));
}

function listSubstrings(run: string): string[] {
  return UNSPACED_WORD_LENGTHS.flatMap(length =>
    Array.from({ length: run.length - length + 1 }, (_, start) => run.slice(start, start + length)),
  );
}

/** True if the translator knows a word of `text`, which suggests that it names a product. */
export function hasGlossaryWord(text: string, vocabulary: Vocabulary): boolean {
  return (text.match(/[\p{L}\p{M}]+/gu) ?? [])
    .flatMap(run => {
      if (/\p{Lo}/u.test(run)) {
        return listSubstrings(run);
      }
      return run.length >= MIN_WORD_LENGTH ? [run, run.replace(/(?<=...)s$/i, '')] : [];
    })
    .some(word => isGlossaryWord(word, vocabulary));
}

export function startsWithPhrase(text: string, phrases: Set<string>): boolean {
  return listWordRuns(foldWords(text)).some(run => run.startIndex === 0 && phrases.has(run.text));
}

export function endsWithPhrase(text: string, phrases: Set<string>): boolean {
  const words = foldWords(text);
  return listWordRuns(words).some(run => run.endIndex === words.length && phrases.has(run.text));
}

/** Returns the share of the letters of `text` that belong to a phrase of `phraseSets`. */
function measureCoverage(text: string, phraseSets: Set<string>[]): number {
  const words = foldWords(text);
  const runs = listWordRuns(words).filter(run => phraseSets.some(set => set.has(run.text)));
  const coveredWords = words.filter((_, index) =>
    runs.some(({ startIndex, endIndex }) => index >= startIndex && index < endIndex),
  );
  return coveredWords.join('').length / words.join('').length;
}

/** True for a course or a department, such as "Drinks". */
export function isHeading(text: string, { itemWords }: Vocabulary): boolean {
  return measureCoverage(text, [itemWords.heading]) >= 0.65;
}

/** True for words that only explain figures, such as "was" and "now". */
export function isPriceCaption(text: string, { itemWords }: Vocabulary): boolean {
  return measureCoverage(text, [itemWords.priceCaption, itemWords.quantityCaption]) === 1;
}

/** True if a till that wraps at any character has split one word between the two texts. */
export function splitsWord(upperText: string, lowerText: string, vocabulary: Vocabulary): boolean {
  const start = /\p{L}+$/u.exec(upperText)?.[0];
  const end = /^\p{L}+/u.exec(lowerText)?.[0];
  if (!start || !end || (/\p{Ll}$/u.test(start) && /^\p{Lu}/u.test(end))) {
    return false;
  }
  const isWholeWord = (part: string) => part.length > 1 && isGlossaryWord(part, vocabulary);
  return isGlossaryWord(start + end, vocabulary) && !(isWholeWord(start) && isWholeWord(end));
}

/** True if the words on both sides of the break are one term of the glossary: "Iced", "Tea". */
export function splitsTerm(
  upperText: string,
  lowerText: string,
  { glossaryCodes }: Vocabulary,
): boolean {
  const term = `${upperText.split(' ').at(-1)} ${lowerText.split(' ')[0]}`;
  return glossaryCodes.some(code => findExactForm(getLexicon(code), term));
}

/** Joins the rows of a wrapped name. */
export function joinNameParts(parts: string[], vocabulary: Vocabulary): string {
  return parts.reduce((name, part) => {
    const isUnspaced = /^(?:(?!\p{sc=Hangul})[\p{Lo}\p{M}ー]){2}$/u.test(name.slice(-1) + part[0]);
    return name === '' || isUnspaced || splitsWord(name, part, vocabulary)
      ? name + part
      : `${name} ${part}`;
  }, '');
}
