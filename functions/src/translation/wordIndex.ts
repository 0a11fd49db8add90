import { appendForm, type Form, type Lexicon } from './lexicon';
import { removeDoubleLetters } from './normalizeText';

const PREFIX_LENGTH = 3;

/** The indexes that only guesses need, and so only the receipt's own language. */
interface WordIndex {
  wordsByPrefix: Map<string, Form[]>;
  phraseWords: Set<string>;
}

const wordIndexes = new WeakMap<Lexicon, WordIndex>();

/** Ignores double letters, which are the commonest misspelling. */
function getPrefix(foldedWord: string): string {
  const hasDoubleLetter = foldedWord[1] === foldedWord[0] || foldedWord[1] === foldedWord[2];
  return (hasDoubleLetter ? removeDoubleLetters(foldedWord) : foldedWord).slice(0, PREFIX_LENGTH);
}

function buildWordIndex({ singleWords, phrasesByInitials }: Lexicon): WordIndex {
  const wordsByPrefix = new Map<string, Form[]>();
  for (const form of singleWords) {
    appendForm(wordsByPrefix, getPrefix(form.words[0] ?? ''), form);
  }
  const phrases = [...phrasesByInitials.values()].flat().filter(form => !form.isAbbreviation);
  return { wordsByPrefix, phraseWords: new Set(phrases.flatMap(form => form.words)) };
}

function getWordIndex(lexicon: Lexicon): WordIndex {
  const wordIndex = wordIndexes.get(lexicon) ?? buildWordIndex(lexicon);
  wordIndexes.set(lexicon, wordIndex);
  return wordIndex;
}

/** Lists the forms of one word that begin with the same letters as `foldedWord`. */
export function listSimilarWords(lexicon: Lexicon, foldedWord: string): Form[] {
  return getWordIndex(lexicon).wordsByPrefix.get(getPrefix(foldedWord)) ?? [];
}

export function isPhraseWord(lexicon: Lexicon, foldedWord: string): boolean {
  return getWordIndex(lexicon).phraseWords.has(foldedWord);
}
