import { isInScript, type Script } from '../languages/receiptLanguage';
import type { Glyph } from '../recognition/glyph';
import { getLikeliestCharacter, getPresence, type Slot } from '../recognition/slots';
import { clampValue } from '../statistics';
import { addHomoglyphs, getPaddleSupport } from './lookAlikes';
import { isLegibleToPaddle, isSettledByPaddle, type Position } from './positions';

/** One option at a position. Its `character` is empty for the option that nothing is printed. */
export interface Candidate extends Glyph {
  /** The best candidate of a position has 1. */
  weight: number;
}

/** The exponents of PaddleOCR's probability. That of the letter model is 1. */
const LEGIBLE_EXPONENT = 0.8;
const ILLEGIBLE_EXPONENT = 0.25;
/** Added to the probabilities, so that neither model can rule out what the other has read. */
const BASE_PROBABILITY = 0.02;
const BASE_BLANK_PROBABILITY = 0.005;
/** Replaces BASE_PROBABILITY for a character that PaddleOCR is certain of. */
const CERTAIN_BASE_PROBABILITY = 0.15;
const CERTAIN_PROBABILITY = 0.97;
const DOUBT_SHARES = { space: 1, skippedLatin: 0.06, other: 0.6 };
/** Both models drop a faint character more often than they invent one. */
const BLANK_FACTOR = 0.2;
/** The letter model has never seen a stain, and reads Latin letters in one with confidence. */
const MIN_LATIN_RELIABILITY = 0.4;
const MAX_LATIN_RELIABILITY = 0.7;
const MIN_WEIGHT = 0.002;
const COMMON_CHARACTER_PATTERN = /[ -~¥×]/;
const LATIN_CHARACTER_PATTERN = /[\p{sc=Latin}€£°]/u;

function isLatin(character: string): boolean {
  return /[!-~\p{sc=Latin}]/u.test(character);
}

function getDoubt(slot: Slot): number {
  return Math.max(1 - getPresence(slot), 0);
}

/** How much of PaddleOCR's doubt counts for `character`. It often skips a space, but seldom a letter. */
function getDoubtShare({ paddleCharacter }: Position, character: string): number {
  if (character === ' ') {
    return DOUBT_SHARES.space;
  }
  const isSkipped = paddleCharacter === '' && isLatin(character);
  return isSkipped ? DOUBT_SHARES.skippedLatin : DOUBT_SHARES.other;
}

/** Returns the characters that a model has read at `position` and that `script` can explain. */
function listCharacters({ paddleSlot, letterSlot }: Position, script?: Script): string[] {
  const characters = [paddleSlot, letterSlot].flatMap(slot => [
    ...addHomoglyphs(slot).probabilities.keys(),
  ]);
  return [...new Set(characters)].filter(
    character =>
      COMMON_CHARACTER_PATTERN.test(character) ||
      (script?.characterPattern ?? LATIN_CHARACTER_PATTERN).test(character) ||
      (paddleSlot.probabilities.has(character) && /\P{L}/u.test(character)),
  );
}

/** Weighs each character by the product of the two models' probabilities. */
function weighCharacters(position: Position, isLegible: boolean, script?: Script): Candidate[] {
  const exponent = isLegible ? LEGIBLE_EXPONENT : ILLEGIBLE_EXPONENT;
  const paddleSlot = addHomoglyphs(position.paddleSlot);
  const letterSlot = addHomoglyphs(position.letterSlot);
  return listCharacters(position, script).map(character => {
    const paddleProbability = getPaddleSupport(paddleSlot, character);
    const letterProbability = letterSlot.probabilities.get(character) ?? 0;
    const doubt = getDoubtShare(position, character) * getDoubt(position.paddleSlot);
    const baseProbability =
      paddleProbability >= CERTAIN_PROBABILITY ? CERTAIN_BASE_PROBABILITY : BASE_PROBABILITY;
    const letterFactor =
      letterProbability + (paddleSlot.probabilities.has(character) ? baseProbability : 0);
    const weight = letterFactor * (paddleProbability + doubt + BASE_PROBABILITY) ** exponent;
    const letterReliability =
      isLegible && isLatin(character)
        ? clampValue(getPresence(position.paddleSlot), MIN_LATIN_RELIABILITY, MAX_LATIN_RELIABILITY)
        : 1;
    const confidence = Math.max(paddleProbability, letterReliability * letterProbability);
    return { character, x: position.x, weight, confidence };
  });
}

function weighBlank(position: Position, isLegible: boolean, script?: Script): Candidate {
  const { x, paddleSlot, letterSlot, paddleCharacter } = position;
  const exponent = isLegible ? LEGIBLE_EXPONENT : ILLEGIBLE_EXPONENT;
  const isInkSeen =
    (isLegible && paddleCharacter.trim() !== '') ||
    isInScript(getLikeliestCharacter(letterSlot), script);
  const weight =
    (isInkSeen ? BLANK_FACTOR : 1) *
    (getDoubt(letterSlot) + BASE_BLANK_PROBABILITY) *
    (getDoubt(paddleSlot) + BASE_PROBABILITY) ** exponent;
  return { character: '', x, weight, confidence: 0 };
}

/** Returns the characters that the two models' readings allow at `positions[index]`. */
export function listCandidates(positions: Position[], index: number, script?: Script): Candidate[] {
  const position = positions[index]!;
  if (isSettledByPaddle(positions, index, script)) {
    const { x, paddleSlot, paddleCharacter } = position;
    return [{ character: paddleCharacter, x, weight: 1, confidence: getPresence(paddleSlot) }];
  }
  const isLegible = isLegibleToPaddle(positions, index, script);
  const candidates = [
    ...weighCharacters(position, isLegible, script),
    weighBlank(position, isLegible, script),
  ];
  const maxWeight = Math.max(...candidates.map(candidate => candidate.weight));
  return candidates
    .map(candidate => {
      const weight = candidate.weight / maxWeight;
      const confidence = candidate.confidence * Math.sqrt(weight);
      return { ...candidate, weight, confidence };
    })
    .filter(({ weight }) => weight > MIN_WEIGHT);
}
