import { removeDoubleLetters } from '../text/normalizeText';
import type { Form } from './form';
import { MIN_STEM_LENGTH, type Lexicon } from './lexicon';

export const PREFIX_LENGTH = 3;

/** The forms of one word that have the same prefix. */
interface WordGroup {
  forms: Form[];
  /** These two lists parallel `forms`, and reject most of them without reading the form. */
  lengths: number[];
  fourthLetters: string[];
}

/** The indexes that only guesses need, and so only the receipt's own language. */
interface WordIndex {
  groupsByPrefix: Map<string, WordGroup>;
  phraseWords: Set<string>;
  /** For each prefix, its words with the number of forms that contain them. */
  wordCountsByPrefix: Map<string, Map<string, number>>;
  /** The first letters of the keys without accents, which no ending changes. */
  keyPrefixes: Set<string>;
  /** The first letters of `keyPrefixes`, by the letters that follow them. */
  initialsByRemainder: Map<string, string>;
}

const wordIndexes = new WeakMap<Lexicon, WordIndex>();

/** Ignores double letters, which are the commonest misspelling. */
function getPrefix(foldedWord: string): string {
  const hasDoubleLetter = foldedWord[1] === foldedWord[0] || foldedWord[1] === foldedWord[2];
  return (hasDoubleLetter ? removeDoubleLetters(foldedWord) : foldedWord).slice(0, PREFIX_LENGTH);
}

function getFourthLetter(foldedWord: string): string {
  return foldedWord.slice(PREFIX_LENGTH, PREFIX_LENGTH + 1);
}

function createGroup(): WordGroup {
  return { forms: [], lengths: [], fourthLetters: [] };
}

function addWord(groupsByPrefix: Map<string, WordGroup>, form: Form): void {
  const word = form.words[0] ?? '';
  const prefix = getPrefix(word);
  const group = groupsByPrefix.get(prefix) ?? createGroup();
  group.forms.push(form);
  group.lengths.push(word.length);
  group.fourthLetters.push(getFourthLetter(word));
  groupsByPrefix.set(prefix, group);
}

function countWords(forms: Form[]): Map<string, Map<string, number>> {
  const wordCountsByPrefix = new Map<string, Map<string, number>>();
  for (const word of forms.flatMap(form => (form.isAbbreviation ? [] : form.words))) {
    const prefix = word.slice(0, PREFIX_LENGTH);
    const wordCounts = wordCountsByPrefix.get(prefix) ?? new Map<string, number>();
    wordCountsByPrefix.set(prefix, wordCounts.set(word, (wordCounts.get(word) ?? 0) + 1));
  }
  return wordCountsByPrefix;
}

function indexInitials(prefixes: Set<string>): Map<string, string> {
  const initialsByRemainder = new Map<string, string>();
  for (const prefix of prefixes) {
    const remainder = prefix.slice(1);
    initialsByRemainder.set(
      remainder,
      (initialsByRemainder.get(remainder) ?? '') + prefix.charAt(0),
    );
  }
  return initialsByRemainder;
}

function buildWordIndex({ guessCandidates, formsByFoldedKey }: Lexicon): WordIndex {
  const groupsByPrefix = new Map<string, WordGroup>();
  const phraseWords = new Set<string>();
  for (const form of guessCandidates) {
    if (form.words.length === 1) {
      addWord(groupsByPrefix, form);
    } else if (!form.isAbbreviation) {
      form.words.forEach(word => phraseWords.add(word));
    }
  }
  const keyPrefixes = new Set(
    [...formsByFoldedKey.keys()].map(key => key.slice(0, MIN_STEM_LENGTH)),
  );
  return {
    groupsByPrefix,
    phraseWords,
    wordCountsByPrefix: countWords(guessCandidates),
    keyPrefixes,
    initialsByRemainder: indexInitials(keyPrefixes),
  };
}

function getWordIndex(lexicon: Lexicon): WordIndex {
  let wordIndex = wordIndexes.get(lexicon);
  if (!wordIndex) {
    wordIndex = buildWordIndex(lexicon);
    wordIndexes.set(lexicon, wordIndex);
  }
  return wordIndex;
}

function getGroup(lexicon: Lexicon, foldedWord: string): WordGroup {
  return getWordIndex(lexicon).groupsByPrefix.get(getPrefix(foldedWord)) ?? createGroup();
}

/** Lists the forms of one word that begin with `foldedWord`, which has at least four letters. */
export function listCompletions(lexicon: Lexicon, foldedWord: string): Form[] {
  const { forms, fourthLetters } = getGroup(lexicon, foldedWord);
  const fourthLetter = getFourthLetter(foldedWord);
  return forms.filter(
    (form, index) => fourthLetters[index] === fourthLetter && form.words[0]?.startsWith(foldedWord),
  );
}

/** Lists the forms of one word that begin like `foldedWord` and differ in length by at most one. */
export function listSimilarWords(lexicon: Lexicon, foldedWord: string): Form[] {
  const { forms, lengths } = getGroup(lexicon, foldedWord);
  return forms.filter((_, index) => Math.abs((lengths[index] ?? 0) - foldedWord.length) <= 1);
}

/** Lists the words that begin with `foldedWord`, each with the number of forms that contain it. */
export function listWordCounts(lexicon: Lexicon, foldedWord: string): [string, number][] {
  const { wordCountsByPrefix } = getWordIndex(lexicon);
  const matches: [string, number][] = [];
  wordCountsByPrefix.get(foldedWord.slice(0, PREFIX_LENGTH))?.forEach((count, word) => {
    if (word.startsWith(foldedWord)) {
      matches.push([word, count]);
    }
  });
  return matches;
}

export function isPhraseWord(lexicon: Lexicon, foldedWord: string): boolean {
  return getWordIndex(lexicon).phraseWords.has(foldedWord);
}

/** Returns the letters that some key has before the first letters of `foldedWord`. */
export function getInitials(lexicon: Lexicon, foldedWord: string): string {
  const { initialsByRemainder } = getWordIndex(lexicon);
  return initialsByRemainder.get(foldedWord.slice(0, MIN_STEM_LENGTH - 1)) ?? '';
}

/** Whether some key begins with the same `MIN_STEM_LENGTH` letters as `foldedWord`. */
export function hasListedPrefix(lexicon: Lexicon, foldedWord: string): boolean {
  return getWordIndex(lexicon).keyPrefixes.has(foldedWord.slice(0, MIN_STEM_LENGTH));
}
