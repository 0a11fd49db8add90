import { english } from './languages/english';
import type { ReceiptLanguage } from './languages/receiptLanguage';
import { RECEIPT_LANGUAGES } from './languages/receiptLanguages';
import { detectLanguage } from './parsing/detectLanguage';
import type { Slot } from './recognition/slots';
import { findMaxBy } from './statistics';

const CERTAIN_LETTER_PROBABILITY = 0.9;
const CERTAIN_LANGUAGE_EVIDENCE = 2;
/** Logos, rules and stains read as a few letters of any script. */
const MIN_DISTINCT_LETTER_COUNT = 4;
const MIN_LETTER_SHARE = 0.015;
/** Japanese explains all ideographs of a Chinese receipt, and the kana of one dish too. */
const KEYWORD_LANGUAGE_WEIGHT = 1.15;

function listCertainLetters(slots: Slot[]): string[] {
  return slots
    .flatMap(slot => [...slot.probabilities])
    .filter(([, probability]) => probability >= CERTAIN_LETTER_PROBABILITY)
    .map(([character]) => character)
    .filter(character => /\p{L}/u.test(character));
}

function isScriptPrinted({ script }: ReceiptLanguage, letters: string[]): boolean {
  const scriptLetters = letters.filter(letter => script?.distinctivePattern.test(letter));
  return (
    new Set(scriptLetters).size >= MIN_DISTINCT_LETTER_COUNT &&
    scriptLetters.length >= MIN_LETTER_SHARE * letters.length
  );
}

function countOwnLetters({ script }: ReceiptLanguage, letters: string[]): number {
  const pattern = script?.characterPattern ?? /\p{sc=Latin}/u;
  return letters.filter(letter => pattern.test(letter)).length;
}

/** Chooses by the keywords in `rowTexts` and by the script of the letter model's `slots`. */
export function chooseLanguage(rowTexts: string[], slots: Slot[]): ReceiptLanguage {
  const { language: keywordLanguage, evidence } = detectLanguage(rowTexts);
  // Receipts in every script print English words.
  const isCertain = evidence >= CERTAIN_LANGUAGE_EVIDENCE && keywordLanguage !== english;
  const isPlausible = isCertain || keywordLanguage.script !== undefined;
  const letters = listCertainLetters(slots);
  const candidates = RECEIPT_LANGUAGES.filter(
    language => (isPlausible && language === keywordLanguage) || isScriptPrinted(language, letters),
  );
  const scoreLanguage = (language: ReceiptLanguage) =>
    countOwnLetters(language, letters) *
    (language === keywordLanguage ? KEYWORD_LANGUAGE_WEIGHT : 1);
  return findMaxBy(candidates, scoreLanguage) ?? keywordLanguage;
}
