import { english } from '../languages/english';
import type { ReceiptLanguage } from '../languages/receiptLanguage';
import { RECEIPT_LANGUAGES } from '../languages/receiptLanguages';
import { findMaxBy } from '../statistics';
import { foldWords, listWordRuns } from './foldText';
import { foldPhraseList } from './vocabulary';

export interface LanguageGuess {
  language: ReceiptLanguage;
  /** About the number of words found that only this language has. */
  evidence: number;
}

/** A Latin-script phrase of this length is unlikely to appear by chance. */
const DISTINCTIVE_LENGTH = 6;

function indexLanguagesByPhrase(): Map<string, ReceiptLanguage[]> {
  const index = new Map<string, ReceiptLanguage[]>();
  for (const language of RECEIPT_LANGUAGES) {
    const lists = [...Object.values(language.keywords), language.commonWords];
    for (const phrase of new Set(lists.flatMap(foldPhraseList))) {
      index.set(phrase, [...(index.get(phrase) ?? []), language]);
    }
  }
  return index;
}

const languagesByPhrase = indexLanguagesByPhrase();

function getPhraseWeight(phrase: string, language: ReceiptLanguage): number {
  const byteLength = Buffer.byteLength(phrase);
  // Card terminals and brand names print English on receipts of every language.
  const languageWeight = language.code === 'en' ? 0.4 : 1;
  return languageWeight * Math.min(byteLength / DISTINCTIVE_LENGTH, 1) ** 2;
}

export function detectLanguage(rowTexts: string[]): LanguageGuess {
  const phrases = new Set(
    rowTexts.flatMap(text => listWordRuns(foldWords(text))).map(run => run.text),
  );
  const guesses = RECEIPT_LANGUAGES.map(language => ({ language, evidence: 0 }));
  for (const phrase of phrases) {
    const candidates = languagesByPhrase.get(phrase) ?? [];
    // Any till may print an English word, such as "credit".
    const languages = candidates.includes(english) ? [english] : candidates;
    for (const guess of guesses.filter(({ language }) => languages.includes(language))) {
      guess.evidence += getPhraseWeight(phrase, guess.language) / candidates.length ** 2;
    }
  }
  return findMaxBy(guesses, guess => guess.evidence)!;
}
