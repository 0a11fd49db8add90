import { hasCategory, isFood } from '../concepts/categories';
import { getWordClass } from '../concepts/concepts';
import type { Grammar } from '../glossaries';
import { findDiminutiveBase, findInflectedForm, hasOtherConsonants } from '../lexicon/findForm';
import { findMisreadForm } from '../lexicon/findMisreadForm';
import { findCompletedForm, type Shortening } from '../lexicon/findShortenedForm';
import type { Form } from '../lexicon/form';
import { getLexicon, getSpecialityLexicon, type Lexicon } from '../lexicon/lexicon';
import { isPhraseWord } from '../lexicon/wordIndex';
import { MIN_TILL_WIDTH, type IndexedLine, type Span } from '../text/indexLine';
import type { Token } from '../text/tokenizeLine';
import { listsWord } from '../vocabulary';
import { completeBrand } from './completeBrand';
import { matchContraction } from './matchContraction';
import { findSpanForm } from './matchPhrase';
import { splitCompound, splitPartlyKnownCompound } from './splitCompound';
import { splitGluedWords } from './splitGluedWords';
import { createTerm, type Term } from './term';

const MAX_WORD_LENGTH = 40;
const MAX_CASE_ENDING_LENGTH = 2;
const MIN_LOANWORD_LENGTH = 5;
/** Shorter loanwords that mean nothing else in the other languages. */
// prettier-ignore
const SHORT_LOANWORDS = new Set([
  'beef', 'beer', 'cake', 'crab', 'egg', 'eggs', 'fish', 'iced', 'lamb', 'lime', 'milk', 'mint',
  'pork', 'rice', 'soup', 'tea', 'tuna', 'wine', 'larb', 'maki', 'meze', 'miso', 'naan', 'ouzo',
  'pho', 'pide', 'raki', 'soba', 'soju', 'tofu', 'udon',
]);
/** Languages whose single words appear within lines of any other. */
const LOANWORD_LANGUAGES = ['en', 'it'] as const;

function toGuess(range: Span | Token, form: Form | undefined): Term[] | undefined {
  return form && [createTerm(range, { form, isGuess: true })];
}

function matchInflection(lexicon: Lexicon, token: Token): Term[] | undefined {
  const form = findInflectedForm(lexicon, token.folded);
  // An adjective that is derived from other things than food is a house name: "Tramwajowa".
  const isDerived =
    hasCategory(form?.conceptId, 'household', 'other') &&
    token.folded.length - (form?.key.length ?? 0) > MAX_CASE_ENDING_LENGTH;
  return form && !isDerived && !hasOtherConsonants(token.letters, form)
    ? toGuess(token, form)
    : undefined;
}

/** Italian lends food and adjectives. English lends all but single words for goods and services. */
function isBorrowed(language: string, { conceptId, words, isAbbreviation }: Form): boolean {
  if (isAbbreviation || getWordClass(conceptId) === 'connector') {
    return false;
  }
  return language === 'en'
    ? words.length > 1 || !hasCategory(conceptId, 'other')
    : isFood(conceptId) || getWordClass(conceptId) === 'adjective';
}

function isDistinctive({ key }: Span): boolean {
  return key.length >= MIN_LOANWORD_LENGTH || SHORT_LOANWORDS.has(key);
}

function matchLoanword(token: Token, spans: Span[]): Term[] | undefined {
  const languages = LOANWORD_LANGUAGES.filter(language => listsWord(language, token.folded));
  for (const span of spans.filter(isDistinctive)) {
    for (const language of languages) {
      const form = findSpanForm(getLexicon(language), span);
      if (form && isBorrowed(language, form)) {
        return toGuess(span, form);
      }
    }
    const speciality = findSpanForm(getSpecialityLexicon(), span);
    if (speciality) {
      return toGuess(span, speciality);
    }
  }
  return undefined;
}

function getShortening(
  { text, isAbbreviated, isFull }: IndexedLine,
  token: Token,
  grammar: Grammar,
): Shortening {
  if (token.isDotted) {
    return 'dotted';
  }
  if ((isAbbreviated || isFull) && token.end === text.length && text.length >= MIN_TILL_WIDTH) {
    return 'lineEnd';
  }
  // Within a line, a word is probably complete if it ends in a vowel or if, in lower case, it
  // could be the first part of a listed compound: "Intensiv" is not "Intensivkur".
  const mayBeCompoundPart =
    grammar.compoundLinks.includes('') && /\p{Ll}/u.test(text.slice(token.start, token.end));
  return isAbbreviated && !mayBeCompoundPart && !/[aeio]$/.test(token.folded) ? 'midLine' : 'none';
}

/** Matches a word with a wrong letter or without its vowels, or a shortened brand. */
function matchDamagedWord(
  lexicon: Lexicon,
  line: IndexedLine,
  token: Token,
  shortening: Shortening,
): Term[] | undefined {
  return (
    toGuess(
      token,
      findMisreadForm(lexicon, line.text.slice(token.start, token.end), token.start === 0),
    ) ??
    (line.isAbbreviated ? matchContraction(lexicon, token) : undefined) ??
    completeBrand(lexicon, token, shortening)
  );
}

/** Guesses an unlisted word, which begins `spans`, trying the most reliable kind of guess first. */
export function guessWord(
  lexicon: Lexicon,
  line: IndexedLine,
  token: Token,
  spans: Span[],
): Term[] | undefined {
  const { folded, isDotted } = token;
  if (folded.length > MAX_WORD_LENGTH || lexicon.untranslatedWords.has(folded)) {
    return undefined;
  }
  const shortening = getShortening(line, token, lexicon.grammar);
  // A word of a listed phrase, or an English one, is neither cut off nor misread.
  const isWholeWord = !isDotted && (isPhraseWord(lexicon, folded) || listsWord('en', folded));
  const completion = isWholeWord ? undefined : findCompletedForm(lexicon, folded, shortening);
  return (
    (isDotted ? toGuess(token, completion) : undefined) ??
    matchInflection(lexicon, token) ??
    matchLoanword(token, spans) ??
    toGuess(token, completion) ??
    splitCompound(lexicon, token, shortening) ??
    toGuess(token, findDiminutiveBase(lexicon, folded)) ??
    (isWholeWord ? undefined : matchDamagedWord(lexicon, line, token, shortening)) ??
    splitPartlyKnownCompound(lexicon, line.text, token) ??
    (isWholeWord || !line.isAbbreviated ? undefined : splitGluedWords(lexicon, token))
  );
}
