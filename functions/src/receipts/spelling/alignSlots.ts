import {
  getLikeliestCharacter,
  getPresence,
  measureSimilarity,
  sumSlots,
  type Slot,
} from '../recognition/slots';
import { alignSequences, type AlignedPair } from './alignSequences';

const UNPAIRED_COST = 0.55;
/** Of two slots that could stay unpaired, the fainter one does. */
const PRESENCE_COST = 0.15;
const DISAGREEMENT_COST = 0.8;
/** In line heights. */
const MAX_DISTANCE = 1;

function isSpace(slot: Slot): boolean {
  return getLikeliestCharacter(slot) === ' ';
}

/** Pairs the slots of two readings of one strip by their positions and their `measureAgreement`. */
export function alignSlots(
  firstSlots: Slot[],
  secondSlots: Slot[],
  lineHeight: number,
  measureAgreement: (first: Slot, second: Slot) => number,
): AlignedPair<Slot, Slot>[] {
  return alignSequences(firstSlots, secondSlots, ({ first, second }) => {
    if (!first || !second) {
      return UNPAIRED_COST + PRESENCE_COST * getPresence((first ?? second)!);
    }
    const distance = Math.abs(first.x - second.x) / lineHeight;
    return distance < MAX_DISTANCE && isSpace(first) === isSpace(second)
      ? distance + DISAGREEMENT_COST * (1 - measureAgreement(first, second))
      : Infinity;
  });
}

/** Averages one model's `readings` of several views of a strip. */
export function averageReadings(readings: Slot[][], lineHeight: number): Slot[] {
  const summedSlots = readings.reduce((sums, reading) =>
    alignSlots(sums, reading, lineHeight, measureSimilarity).map(({ first, second }) =>
      first && second ? sumSlots([first, second], 1) : (first ?? second)!,
    ),
  );
  return summedSlots.map(slot => sumSlots([slot], readings.length));
}
