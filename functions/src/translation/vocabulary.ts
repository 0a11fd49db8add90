import { GLOSSARIES, type SourceLanguage } from './glossaries';
import { foldLetters } from './text/normalizeText';

const vocabularies = new Map<SourceLanguage, Set<string>>();

function buildVocabulary(language: SourceLanguage): Set<string> {
  const text = Object.values(GLOSSARIES[language].entries).join('|').toLowerCase();
  return new Set(foldLetters(text).split(/[\s|/#~<>=+*$^().,'’&-]+/));
}

/** Whether a form of `language` has `foldedWord` in it. Far cheaper than building the lexicon. */
export function listsWord(language: SourceLanguage, foldedWord: string): boolean {
  let vocabulary = vocabularies.get(language);
  if (!vocabulary) {
    vocabulary = buildVocabulary(language);
    vocabularies.set(language, vocabulary);
  }
  return vocabulary.has(foldedWord);
}
