import { computeMean, computeSum, findMaxBy } from '../statistics';
import type { Glyph } from './glyph';

/** A position of a strip at which a character may be printed. */
export interface Slot {
  x: number;
  /** What they leave of 1 is the probability that nothing is printed. */
  probabilities: Map<string, number>;
}

/** Stands for all classes that are too unlikely to be listed. */
export const UNKNOWN_CHARACTER = '\ufffd';

/** Below this probability, a frame is blank. */
const MIN_PRESENCE = 0.05;
/** Two frames whose probabilities sum to less than this share one glyph. */
const MAX_SPLIT_PRESENCE = 1.1;
const MIN_REPETITION_SIMILARITY = 0.4;
const WIDE_LETTERS_PATTERN = /^[\p{sc=Han}\p{sc=Hangul}]{2}$/u;

export function getPresence({ probabilities }: Slot): number {
  return computeSum([...probabilities.values()]);
}

export function getLikeliestCharacter({ probabilities }: Slot): string {
  return (
    findMaxBy(probabilities.keys(), character =>
      character === UNKNOWN_CHARACTER ? 0 : probabilities.get(character)!,
    ) ?? ''
  );
}

/** Returns from 0 to 1 how sure the model is of the characters that it has seen. */
export function measureCertainty(slots: Slot[]): number {
  const letterSlots = slots.filter(slot => getLikeliestCharacter(slot) !== ' ');
  const bestProbabilities = letterSlots.map(slot =>
    slot.probabilities.get(getLikeliestCharacter(slot))!,
  );
  return computeSum(bestProbabilities) / Math.max(computeSum(letterSlots.map(getPresence)), 1);
}

export function toSlot({ character, confidence, x }: Glyph): Slot {
  return { x, probabilities: new Map([[character, confidence]]) };
}

/** Returns from 0 to 1 how much two slots agree on the character. */
export function measureSimilarity(first: Slot, second: Slot): number {
  const sharedProbabilities = [...first.probabilities].map(([character, probability]) =>
    Math.min(probability, second.probabilities.get(character) ?? 0),
  );
  return computeSum(sharedProbabilities) / Math.min(getPresence(first), getPresence(second));
}

export function sumSlots(slots: Slot[], divisor: number): Slot {
  const probabilities = new Map<string, number>();
  for (const [character, probability] of slots.flatMap(slot => [...slot.probabilities])) {
    probabilities.set(character, (probabilities.get(character) ?? 0) + probability / divisor);
  }
  return { x: computeMean(slots.map(slot => slot.x)), probabilities };
}

/** True unless two neighboring frames are sure of two different, narrow letters. */
function showSameGlyph(first: Slot, second: Slot): boolean {
  const characters = [first, second].map(getLikeliestCharacter);
  const [firstBase, secondBase] = characters.map(character => character.normalize('NFD')[0]);
  return (
    getPresence(first) + getPresence(second) < MAX_SPLIT_PRESENCE ||
    firstBase === secondBase ||
    measureSimilarity(first, second) > MIN_REPETITION_SIMILARITY ||
    WIDE_LETTERS_PATTERN.test(characters.join(''))
  );
}

/** CTC decoding that keeps the alternatives: joins the neighboring `frames` of each glyph. */
export function collapseFrames(frames: Slot[]): Slot[] {
  const slots: Slot[] = [];
  let isAfterBlank = true;
  for (const frame of frames) {
    const isBlank = getPresence(frame) < MIN_PRESENCE;
    if (!isBlank && !isAfterBlank && showSameGlyph(slots.at(-1)!, frame)) {
      const parts = [slots.pop()!, frame];
      slots.push(sumSlots(parts, Math.max(computeSum(parts.map(getPresence)), 1)));
    } else if (!isBlank) {
      slots.push(frame);
    }
    isAfterBlank = isBlank;
  }
  return slots;
}
