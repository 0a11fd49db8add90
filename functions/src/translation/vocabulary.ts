import { memoizeByKey } from '../common/memoizeByKey';
import { GLOSSARIES, type SourceLanguage } from './glossaries';
import { foldLetters } from './normalizeText';

function buildVocabulary(language: SourceLanguage): Set<string> {
  const text = Object.values(GLOSSARIES[language].entries).join('|').toLowerCase();
  return new Set(foldLetters(text).split(/[\s|/#~<>=+*().,'’&-]+/));
}

const getVocabulary = memoizeByKey(buildVocabulary);

/** Whether a form of `language` has `foldedWord` in it. Far cheaper than building the lexicon. */
export function listsWord(language: SourceLanguage, foldedWord: string): boolean {
  return getVocabulary(language).has(foldedWord);
}
