import { GLOSSARIES, type SourceLanguage } from './glossaries';
import { foldLetters } from './normalizeText';

const vocabularies = new Map<SourceLanguage, string>();

/** Returns all forms of `language` as one text, which is far cheaper to build than a lexicon. */
export function getVocabulary(language: SourceLanguage): string {
  const vocabulary =
    vocabularies.get(language) ??
    foldLetters(Object.values(GLOSSARIES[language].entries).join('|').toLowerCase());
  vocabularies.set(language, vocabulary);
  return vocabulary;
}

/** False if no form of `language` contains `foldedWord`, so that its lexicon need not be built. */
export function mayListWord(language: SourceLanguage, foldedWord: string): boolean {
  return getVocabulary(language).includes(foldedWord);
}
