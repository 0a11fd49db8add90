import type { ReceiptLanguage } from '../languages/receiptLanguage';
import { computeSum } from '../statistics';
import type { CharacterModel } from './characterModel';
import { loadCharacterModel } from './loadCharacterModel';
import { isIdeograph } from './lookAlikes';

/** Low enough that the character model only settles what the readings leave in doubt. */
const SPELLING_WEIGHT = 0.5;
/** The usual negative log probability of a letter. Without it, dropping letters would pay. */
const LETTER_BONUS = 3;
const SYLLABLE_BONUS = 5;
const SYLLABLE_PATTERN = /[\p{sc=Han}\p{sc=Hangul}\p{scx=Hiragana}\p{sc=Katakana}]/u;
/** Names have rare letters that the model has never seen. */
const MIN_LOG_PROBABILITY = -9;
/** Tills cut names off anywhere, so the end of a word scores within this distance of 0. */
const MAX_ENDING_SCORE = 1;

/** The costs of a text's last characters. */
const ENDING_COSTS: [RegExp, number][] = [
  // One word has one alphabet, whereas ideographs and syllables often touch Latin letters.
  [/\p{sc=Latin}[\p{sc=Greek}\p{sc=Thai}]\p{M}*$|[\p{sc=Greek}\p{sc=Thai}]\p{sc=Latin}$/u, 1.5],
  [/\p{Ll}\p{Lu}$|\p{Lu}{2}\p{Ll}$/u, 1.5],
  [/\p{LC}\d$|\d\p{LC}$/u, 1.2],
  [/\p{LC}[€£]$|[€£]\p{Ll}$/u, 2],
  // Specks and the end of a strip are read as punctuation.
  [/[\p{P}\p{S}]$/u, 0.3],
];

const COMMON_LETTER_FREQUENCY = 0.0002;
/** The letter model is trained on all languages at once, so it underrates a language's own accents. */
const ACCENT_SCORES = { common: 1, rare: -2.4, foreign: -4 };
const FOREIGN_IDEOGRAPH_SCORE = -1.5;

/** Specks look like accents, and the ideographs of another country like the right ones. */
function scoreFrequency(character: string, model: CharacterModel): number {
  if (isIdeograph(character)) {
    return model.getLetterFrequency(character) === 0 ? FOREIGN_IDEOGRAPH_SCORE : 0;
  }
  if (!/(?![a-zA-Z])\p{sc=Latin}/u.test(character)) {
    return 0;
  }
  const frequency = model.getLetterFrequency(character);
  if (frequency === 0) {
    return ACCENT_SCORES.foreign;
  }
  return frequency < COMMON_LETTER_FREQUENCY ? ACCENT_SCORES.rare : ACCENT_SCORES.common;
}

/** Returns how much likelier than usual `character`, with its marks, is after `text`. */
function scoreSpelling(text: string, character: string, model: CharacterModel): number {
  if (!/\p{L}/u.test(character)) {
    const endingScore = Math.log(model.estimateProbability(text, ' ')) + MAX_ENDING_SCORE;
    return /[\p{L}\p{M}]$/u.test(text) ? Math.max(endingScore, -MAX_ENDING_SCORE) : 0;
  }
  const bonus = SYLLABLE_PATTERN.test(character) ? SYLLABLE_BONUS : LETTER_BONUS;
  const scores = [...character].map((codePoint, index) => {
    const probability = model.estimateProbability(text + character.slice(0, index), codePoint);
    return Math.max(Math.log(probability), MIN_LOG_PROBABILITY) + bonus;
  });
  return computeSum(scores);
}

/** Returns the log-odds that a till prints `character` after `text`. */
export function scoreContinuation(
  text: string,
  character: string,
  language: ReceiptLanguage,
): number {
  const model = loadCharacterModel(language);
  const costs = ENDING_COSTS.map(([pattern, cost]) => (pattern.test(text + character) ? cost : 0));
  return (
    SPELLING_WEIGHT * scoreSpelling(text, character, model) +
    scoreFrequency(character, model) -
    computeSum(costs)
  );
}
