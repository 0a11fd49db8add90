import { isInScript, type Script } from '../languages/receiptLanguage';
import { getLikeliestCharacter, getPresence, type Slot } from '../recognition/slots';
import { alignSlots } from './alignSlots';
import { addHomoglyphs, getPaddleSupport, isIdeograph } from './lookAlikes';

/** What each model has read at one position of a strip. */
export interface Position {
  x: number;
  paddleSlot: Slot;
  letterSlot: Slot;
  /** The likeliest characters. They are empty where a model has read nothing. */
  paddleCharacter: string;
  letterCharacter: string;
}

const EMPTY_SLOT: Slot = { x: 0, probabilities: new Map() };
const MIN_LETTER_PRESENCE = 0.3;
/** Beside a script that it lacks, PaddleOCR also reads letters as doubtful digits. */
const CERTAIN_DIGIT_PROBABILITY = 0.9;

function measureAgreement(paddleSlot: Slot, letterSlot: Slot): number {
  const support = getPaddleSupport(addHomoglyphs(paddleSlot), getLikeliestCharacter(letterSlot));
  return Math.min(support / getPresence(paddleSlot), 1);
}

export function listPositions(
  paddleSlots: Slot[],
  letterSlots: Slot[],
  lineHeight: number,
): Position[] {
  return alignSlots(paddleSlots, letterSlots, lineHeight, measureAgreement).map(
    ({ first, second }) => ({
      x: (first ?? second)!.x,
      paddleSlot: first ?? EMPTY_SLOT,
      letterSlot: second ?? EMPTY_SLOT,
      paddleCharacter: first ? getLikeliestCharacter(first) : '',
      letterCharacter:
        second && getPresence(second) > MIN_LETTER_PRESENCE ? getLikeliestCharacter(second) : '',
    }),
  );
}

/** True for a digit or a separator of a figure, and for a gap in or beside one. */
function isInFigure(positions: Position[], index: number): boolean {
  const characters = positions.map(position => position.paddleCharacter);
  const textBefore = characters.slice(0, index).join('');
  const textAfter = characters.slice(index + 1).join('');
  const isBesideDigit = /\d[., ]{0,2}$/.test(textBefore) || /^[., ]{0,2}\d/.test(textAfter);
  const isLoneDigit = /^\d$/.test(characters.join(''));
  return /^[\d.,:/-]?$/.test(characters[index]!) && (isBesideDigit || isLoneDigit);
}

function isFigureCharacter(position: Position | undefined): boolean {
  return (
    /[\d.,:/-]/.test(position?.paddleCharacter ?? '') && !/\p{Lo}/u.test(position!.letterCharacter)
  );
}

/** PaddleOCR is the better model for figures, unless it has taken something else for a digit. */
export function isSettledByPaddle(positions: Position[], index: number, script?: Script): boolean {
  const { paddleSlot, letterSlot, paddleCharacter, letterCharacter } = positions[index]!;
  // In wide type, the letter model reads spaces between the digits.
  const isEnclosed =
    isFigureCharacter(positions[index - 1]) && isFigureCharacter(positions[index + 1]);
  if (isEnclosed && paddleCharacter.trim() === '' && !/[\p{L}\p{Sc}%×]/u.test(letterCharacter)) {
    return true;
  }
  // The letter model often reads a zero without a slash as a letter.
  const isZero = /^0?$/.test(paddleCharacter) && /[oο]/i.test(letterCharacter);
  const isSpeck =
    (letterSlot.probabilities.get(letterCharacter) ?? 0) < MIN_LETTER_PRESENCE &&
    !isInScript(letterCharacter, script);
  const isDisputed = /[\p{L}\p{Sc}% ]/u.test(letterCharacter) && !isZero && !isSpeck;
  const isReliable =
    getPresence(paddleSlot) >= CERTAIN_DIGIT_PROBABILITY ||
    !positions.some(position => isInScript(position.letterCharacter, script));
  return isReliable && !isDisputed && isInFigure(positions, index);
}

/** At and beside letters that it lacks, PaddleOCR also skips and garbles those that it has. */
export function isLegibleToPaddle(positions: Position[], index: number, script?: Script): boolean {
  const isUnknown = (letter = '') => isInScript(letter, script) && !isIdeograph(letter);
  const { paddleCharacter, letterCharacter } = positions[index]!;
  if (isIdeograph(paddleCharacter) && isInScript(paddleCharacter, script)) {
    return !isUnknown(letterCharacter);
  }
  const letters = positions.map(position => position.letterCharacter);
  const neighbors = [
    letters.slice(0, index).findLast(Boolean),
    letters.slice(index + 1).find(Boolean),
  ];
  const isWordSkipped = positions
    .slice(Math.max(index - 1, 0), index + 2)
    .every(position => position.paddleCharacter === '');
  const relevantLetters = isWordSkipped ? letters : neighbors;
  return !isInScript(letterCharacter, script) && !relevantLetters.some(isUnknown);
}
