/** Returns the probability that `character` follows `text`, a sequence of phrases. */
export type CharacterModel = (text: string, character: string) => number;

interface Successors {
  totalCount: number;
  counts: Map<string, number>;
}

const MAX_CONTEXT_LENGTH = 3;
/** Stands for the start and the end of a phrase, and for everything that is no letter. */
const BOUNDARY = ' ';
/** About one in the number of characters that the recognizers know. */
const UNSEEN_PROBABILITY = 1 / 5000;

/** Tills print Greek and Latin letters in either case, and mostly without accents. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toUpperCase()
    .replace(/[^\p{L}\p{M}]+/gu, BOUNDARY);
}

function countSuccessors(phrases: string[]): Map<string, Successors> {
  const successorsByContext = new Map<string, Successors>();
  for (const word of foldText(phrases.join(BOUNDARY)).trim().split(BOUNDARY)) {
    const text = BOUNDARY + word + BOUNDARY;
    for (let index = 1; index < text.length; index++) {
      const character = text.charAt(index);
      for (let start = Math.max(index - MAX_CONTEXT_LENGTH, 0); start <= index; start++) {
        const context = text.slice(start, index);
        const successors = successorsByContext.get(context) ?? { totalCount: 0, counts: new Map() };
        successors.totalCount++;
        successors.counts.set(character, (successors.counts.get(character) ?? 0) + 1);
        successorsByContext.set(context, successors);
      }
    }
  }
  return successorsByContext;
}

/** Builds a character n-gram model of `phrases`, with Witten-Bell smoothing. */
export function buildCharacterModel(phrases: string[]): CharacterModel {
  const successorsByContext = countSuccessors(phrases);

  function estimateProbability(context: string, character: string): number {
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

  return (text, character) => {
    const context = foldText((BOUNDARY + text).slice(-MAX_CONTEXT_LENGTH));
    const letter = foldText(character).charAt(0);
    // Names join their words without a space, so a new word may start at any letter.
    const newWordProbability =
      estimateProbability(context, BOUNDARY) * estimateProbability(BOUNDARY, letter);
    return context.endsWith(BOUNDARY) && letter === BOUNDARY
      ? 1
      : estimateProbability(context, letter) + newWordProbability;
  };
}
