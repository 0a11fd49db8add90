import type { Form, Lexicon } from './lexicon';
import { removeDoubleLetters } from './normalizeText';

export const PREFIX_LENGTH = 3;

interface ListedWord {
  word: string;
  form: Form;
}

/** The indexes that only guesses need, and so only the receipt's own language. */
interface WordIndex {
  wordsByPrefix: Map<string, ListedWord[]>;
  phraseWords: Set<string>;
}

const wordIndexes = new WeakMap<Lexicon, WordIndex>();

/** Ignores double letters, which are the commonest misspelling. */
function getPrefix(foldedWord: string): string {
  const hasDoubleLetter = foldedWord[1] === foldedWord[0] || foldedWord[1] === foldedWord[2];
  return (hasDoubleLetter ? removeDoubleLetters(foldedWord) : foldedWord).slice(0, PREFIX_LENGTH);
}

function buildWordIndex({ singleWords, phrasesByInitials }: Lexicon): WordIndex {
  const wordsByPrefix = new Map<string, ListedWord[]>();
  for (const form of singleWords) {
    const word = form.words[0] ?? '';
    const prefix = getPrefix(word);
    const words = wordsByPrefix.get(prefix) ?? [];
    words.push({ word, form });
    wordsByPrefix.set(prefix, words);
  }
  const phrases = [...phrasesByInitials.values()].flat().filter(form => !form.isAbbreviation);
  return { wordsByPrefix, phraseWords: new Set(phrases.flatMap(form => form.words)) };
}

function getWordIndex(lexicon: Lexicon): WordIndex {
  const wordIndex = wordIndexes.get(lexicon) ?? buildWordIndex(lexicon);
  wordIndexes.set(lexicon, wordIndex);
  return wordIndex;
}

/** Lists the forms of one word that begin like `foldedWord` and satisfy `predicate`. */
export function listSimilarWords(
  lexicon: Lexicon,
  foldedWord: string,
  predicate: (listedWord: string) => boolean,
): Form[] {
  const words = getWordIndex(lexicon).wordsByPrefix.get(getPrefix(foldedWord)) ?? [];
  return words.filter(({ word }) => predicate(word)).map(({ form }) => form);
}

export function isPhraseWord(lexicon: Lexicon, foldedWord: string): boolean {
  return getWordIndex(lexicon).phraseWords.has(foldedWord);
}
