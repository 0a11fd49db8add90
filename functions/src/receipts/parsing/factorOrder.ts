import { computeSum } from '../statistics';
import type { QuantityMatch } from './findQuantity';
import { foldWords, listWordRuns } from './foldText';
import { getRowText, type Row } from './row';
import type { Vocabulary } from './vocabulary';

/** The other rows cannot reverse two factors whose order is this clear. */
const MAX_SWAP_COST = 2.4;
const HEADER_WEIGHT = 2.5;
const MAX_HEADER_DISTANCE = 4;

/** Returns 1 if the count precedes the unit price, and -1 if it follows it. */
function getOrder({ tokenIndexes: [countIndex = 0, priceIndex = 0] }: QuantityMatch): number {
  return Math.sign(priceIndex - countIndex);
}

/** Returns the order of the two captions in a column header, or 0 for any other row. */
function getHeaderOrder(row: Row, { itemWords }: Vocabulary): number {
  const runs = listWordRuns(foldWords(getRowText(row)));
  const countIndex = runs.findIndex(({ text }) => itemWords.quantityCaption.has(text));
  const priceIndex = runs.findIndex(({ text }) => itemWords.priceCaption.has(text));
  return countIndex < 0 || priceIndex < 0 ? 0 : Math.sign(priceIndex - countIndex);
}

/** Above 0 if the items and the column header show that the till prints the count first. */
export function scoreCountFirst(
  matches: QuantityMatch[],
  rowsAboveItems: Row[],
  vocabulary: Vocabulary,
): number {
  const itemVotes = matches.map(match =>
    // A unit price of exactly 1 is rare.
    match.swapped ? getOrder(match) * (match.swapped.cost + (match.count === 1 ? 1 : 0)) : 0,
  );
  const headerVotes = rowsAboveItems
    .slice(-MAX_HEADER_DISTANCE)
    .map(row => HEADER_WEIGHT * getHeaderOrder(row, vocabulary));
  return computeSum([...itemVotes, ...headerVotes]);
}

/** Returns the count of a product such as 4,00 × 2,00, with its factors in the till's order. */
export function chooseCount(match: QuantityMatch, countFirstScore: number): number {
  const { count, swapped } = match;
  return swapped && swapped.cost < MAX_SWAP_COST && getOrder(match) * countFirstScore < 0
    ? swapped.count
    : count;
}
