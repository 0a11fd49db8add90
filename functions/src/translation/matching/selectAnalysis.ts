import { isFood } from '../concepts/categories';
import { isSpeciality } from '../concepts/concepts';
import type { SourceLanguage } from '../glossaries';
import { findInflectedForm } from '../lexicon/findForm';
import {
  getLexicon,
  getSpecialityLexicon,
  MIN_STEM_LENGTH,
  type Lexicon,
} from '../lexicon/lexicon';
import type { IndexedLine } from '../text/indexLine';
import { listsWord } from '../vocabulary';
import { analyzeLine, guessUnknownWords } from './analyzeLine';
import { containsScript, detectLanguage } from './detectLanguage';
import { joinSeparatedPhrase } from './joinSeparatedPhrase';
import {
  countKnownCharacters,
  countUnknownCharacters,
  getConceptId,
  isUnknown,
  MAX_CODE_LENGTH,
  type Term,
} from './term';

/** Languages whose words appear on menus and packaging in every country. */
const MENU_LANGUAGES: SourceLanguage[] = ['en', 'it', 'fr', 'es'];
/** Shorter words are too often spelled alike in unrelated languages. */
const MIN_FOREIGN_LINE_LENGTH = 6;
/** One French or Spanish word abroad is usually a name or a false friend: "Pommes", "Supreme". */
const MIN_SOLE_WORD_LENGTHS: Partial<Record<SourceLanguage, number>> = { fr: 9, es: 9 };
/** Letters that rule a language out. Menus abroad confuse the grave and the acute accent. */
const FOREIGN_LETTERS: Partial<Record<SourceLanguage, RegExp>> = {
  en: /(?![a-zàçèéêîïñû])\p{sc=Latin}/iu,
  es: /(?![a-zàáçèéíïñòóúü])\p{sc=Latin}/iu,
  fr: /(?![a-zàáâçèéêëîïôùûüœ])\p{sc=Latin}/iu,
  it: /(?![a-zàáèéìíòóùúü])\p{sc=Latin}/iu,
};

export interface Analysis {
  language: SourceLanguage | null;
  terms: Term[];
}

function isComplete(terms: Term[]): boolean {
  const unknownCount = countUnknownCharacters(terms);
  return unknownCount <= MAX_CODE_LENGTH && unknownCount <= countKnownCharacters(terms);
}

function isInflected(lexicon: Lexicon, { tokens }: IndexedLine, term: Term): boolean {
  const token = isUnknown(term) && tokens.find(({ start }) => start === term.start);
  return !!token && findInflectedForm(lexicon, token.folded) !== undefined;
}

function isDistinctive(terms: Term[], language: SourceLanguage): boolean {
  const [first, second] = terms.filter(term => term.form);
  const isSoleWord = !second && !isSpeciality(getConceptId(first));
  const minLength = (isSoleWord && MIN_SOLE_WORD_LENGTHS[language]) || MIN_FOREIGN_LINE_LENGTH;
  return countKnownCharacters(terms) >= minLength;
}

/** A local word for a food stays one: "Salat Caprese" is not Catalan, and "Thé" is no article. */
function contradictsLocalWords(foreignTerms: Term[], localTerms: Term[]): boolean {
  const isMostlyLocal = countKnownCharacters(localTerms) >= countUnknownCharacters(localTerms);
  const isContradicted = ({ start, end, form }: Term) =>
    isFood(form?.conceptId) &&
    (isMostlyLocal || end - start >= MIN_STEM_LENGTH || form?.key !== form?.words[0]) &&
    foreignTerms.some(
      term => term.start === start && term.end === end && !isFood(term.form?.conceptId),
    );
  // A Croatian "Sir" is cheese, and no French "sirop".
  const abbreviatesLocalWord = foreignTerms[0]?.form?.isAbbreviation && localTerms[0]?.form;
  return !!abbreviatesLocalWord || localTerms.some(isContradicted);
}

/** Finds the first of `languages` that knows the whole line: an Italian dish on a German bill. */
function analyzeForeignLine(
  line: IndexedLine,
  localTerms: Term[],
  languages: SourceLanguage[],
): Analysis | undefined {
  const words = line.tokens.filter(
    ({ kind, start, folded }) =>
      kind === 'word' &&
      folded.length > MAX_CODE_LENGTH &&
      !localTerms.some(term => term.isLiteral && term.start <= start && start < term.end),
  );
  const candidates = languages.filter(
    language =>
      containsScript(line.text, language) &&
      !words.some(word => FOREIGN_LETTERS[language]?.test(word.letters)) &&
      words.every(word => listsWord(language, word.folded)),
  );
  // Short unknown words are tolerated, but a language that knows them too is preferred: "au four".
  let fallback: Analysis | undefined;
  for (const language of candidates) {
    const terms = analyzeLine(line, getLexicon(language));
    const isReadable =
      isComplete(terms) &&
      isDistinctive(terms, language) &&
      !contradictsLocalWords(terms, localTerms);
    if (isReadable && countUnknownCharacters(terms) === 0) {
      return { language, terms };
    }
    fallback ??= isReadable ? { language, terms } : undefined;
  }
  return fallback;
}

/** English words after a brand name its variety, and the brand still needs its explanation. */
function listForeignLanguages(localTerms: Term[], target: SourceLanguage): SourceLanguage[] {
  const startsWithBrand = localTerms[0]?.productId !== undefined;
  return [...new Set([target, ...MENU_LANGUAGES])].filter(
    language => language !== 'en' || !startsWithBrand,
  );
}

/** Analyzes `line` in the receipt's language, unless another language reads all of it. */
export function selectAnalysis(
  line: IndexedLine,
  receiptLanguage: SourceLanguage | null,
  target: SourceLanguage,
): Analysis {
  const isOtherScript = receiptLanguage !== null && !containsScript(line.text, receiptLanguage);
  const language =
    isOtherScript && !containsScript(line.text, 'en')
      ? detectLanguage([line], target)
      : receiptLanguage;
  const lexicon = language ? getLexicon(language) : getSpecialityLexicon();
  const terms = analyzeLine(line, lexicon);
  const foreignAnalysis = isComplete(terms)
    ? undefined
    : analyzeForeignLine(line, terms, listForeignLanguages(terms, target));
  if (foreignAnalysis && !isComplete(terms.filter(term => !isInflected(lexicon, line, term)))) {
    return foreignAnalysis;
  }
  if (language === null || language === target) {
    return { language, terms };
  }
  const guessedTerms = guessUnknownWords(line, lexicon, terms);
  return { language, terms: joinSeparatedPhrase(lexicon, line, guessedTerms) };
}
