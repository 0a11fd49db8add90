import { removeAccents } from '../parsing/foldText';

export interface CharacterModel {
  /** Returns the probability that `character` follows `text`. Case does not count. */
  estimateProbability(text: string, character: string): number;
  /** Returns the share of `letter`, with its accents, among all characters. */
  getLetterFrequency(letter: string): number;
}

interface Successors {
  totalCount: number;
  counts: Map<string, number>;
}

export const MAX_CONTEXT_LENGTH = 3;
/** Stands for the start and the end of a phrase, and for everything that is no letter. */
const BOUNDARY = ' ';
/** About one in the number of characters that the recognizers know. */
const UNSEEN_PROBABILITY = 1 / 5000;
/** Many tills print no accents, so this share of each word is counted without them. */
const UNACCENTED_SHARE = 0.3;

/** Tills print letters in either case, and Greek ones mostly without accents. */
function foldText(text: string, locale: string): string {
  return text
    .normalize('NFKC')
    .toLocaleUpperCase(locale)
    .replace(/[^\p{L}\p{M}]+/gu, BOUNDARY);
}

function countWords(text: string): Map<string, number> {
  const counts = new Map<string, number>();
  const addWords = (words: string, weight: number) => {
    for (const word of words.trim().split(BOUNDARY)) {
      counts.set(word, (counts.get(word) ?? 0) + weight);
    }
  };
  addWords(text, 1 - UNACCENTED_SHARE);
  addWords(removeAccents(text).normalize('NFC'), UNACCENTED_SHARE);
  return counts;
}

function countSuccessors(foldedText: string): Map<string, Successors> {
  const successorsByContext = new Map<string, Successors>();
  for (const [word, count] of countWords(foldedText)) {
    const text = BOUNDARY + word + BOUNDARY;
    for (let index = 1; index < text.length; index++) {
      const character = text.charAt(index);
      for (let start = Math.max(index - MAX_CONTEXT_LENGTH, 0); start <= index; start++) {
        const context = text.slice(start, index);
        const successors = successorsByContext.get(context) ?? { totalCount: 0, counts: new Map() };
        successors.totalCount += count;
        successors.counts.set(character, (successors.counts.get(character) ?? 0) + count);
        successorsByContext.set(context, successors);
      }
    }
  }
  return successorsByContext;
}

/** Builds a character n-gram model of `phrases`, with Witten-Bell smoothing. */
export function buildCharacterModel(phrases: string[], locale: string): CharacterModel {
  const successorsByContext = countSuccessors(foldText(phrases.join(BOUNDARY), locale));

  function estimateInContext(context: string, character: string): number {
    let probability = UNSEEN_PROBABILITY;
    for (let start = context.length; start >= 0; start--) {
      const successors = successorsByContext.get(context.slice(start));
      if (!successors) {
        break;
      }
      const { totalCount, counts } = successors;
      probability =
        ((counts.get(character) ?? 0) + counts.size * probability) / (totalCount + counts.size);
    }
    return probability;
  }

  function estimateProbability(text: string, character: string): number {
    const context = foldText((BOUNDARY + text).slice(-MAX_CONTEXT_LENGTH), locale);
    const letter = foldText(character, locale).charAt(0);
    // Names join their words without a space, so a new word may start at any letter.
    const newWordProbability =
      estimateInContext(context, BOUNDARY) * estimateInContext(BOUNDARY, letter);
    return context.endsWith(BOUNDARY) && letter === BOUNDARY
      ? 1
      : estimateInContext(context, letter) + newWordProbability;
  }

  const lowerCaseText = phrases.join('').toLocaleLowerCase(locale);
  const letterCounts = new Map<string, number>();
  for (const letter of lowerCaseText) {
    letterCounts.set(letter, (letterCounts.get(letter) ?? 0) + 1);
  }
  return {
    estimateProbability,
    getLetterFrequency: letter =>
      (letterCounts.get(letter.toLocaleLowerCase(locale)) ?? 0) / lowerCaseText.length,
  };
}
