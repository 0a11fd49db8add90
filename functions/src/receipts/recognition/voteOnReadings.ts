import { computeSum, findMaxBy } from '../statistics';
import { alignSequences, type AlignedPair } from './alignSequences';
import { computeConfidence, type Glyph } from './glyph';

/** The vote of a reading that has no character at a position. */
const GAP_CONFIDENCE = 0.75;

function getPairCost({ first: votes, second: glyph }: AlignedPair<Glyph[], Glyph>): number {
  if (!votes || !glyph) {
    return 0.7;
  }
  return votes.some(vote => vote.character === glyph.character) ? 0 : 1;
}

/** Aligns several readings of one strip, and keeps at each position what most of them say. */
export function voteOnReadings(readings: Glyph[][]): Glyph[] {
  const voters = readings
    .filter(reading => reading.length > 0)
    .sort((a, b) => computeConfidence(b) - computeConfidence(a));
  const positions = voters.reduce<Glyph[][]>(
    (votes, reading) =>
      alignSequences(votes, reading, getPairCost).map(({ first = [], second }) =>
        second ? [...first, second] : first,
      ),
    [],
  );
  return positions.flatMap(votes => {
    const getSupport = ({ character }: Glyph) =>
      computeSum(votes.filter(vote => vote.character === character).map(vote => vote.confidence));
    const winner = findMaxBy(votes, getSupport)!;
    return getSupport(winner) >= GAP_CONFIDENCE * (voters.length - votes.length) ? [winner] : [];
  });
}
