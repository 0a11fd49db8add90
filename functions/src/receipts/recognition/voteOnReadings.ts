import { computeMean, computeSum, findMaxBy } from '../statistics';
import { alignSequences, type AlignedPair } from './alignSequences';
import type { CharacterModel } from './characterModel';
import { computeConfidence, type Glyph } from './glyph';
import type { Vote } from './toVotes';

/** One option at a position. Its `character` is empty for the option that nothing is printed. */
interface Candidate extends Glyph {
  support: number;
}

interface Hypothesis {
  glyphs: Glyph[];
  text: string;
  score: number;
}

const GAP_COST = 0.7;
/** For each line height between two aligned glyphs. */
const DISTANCE_COST = 0.4;
/** In line heights. PaddleOCR may skip a whole word, so it only denies a glyph beside its own. */
const PADDLE_GAP_RADIUS = 0.7;
/** Added to each vote and to the gap, so that no option has the logarithm of 0. */
const BASE_SUPPORT = 0.03;
const BEAM_WIDTH = 6;
/** Low enough that the character model only settles what the readings disagree on. */
const MODEL_WEIGHT = 0.33;
/** The usual negative log probability of a letter. Without it, dropping letters would pay. */
const LETTER_BONUS = 4.5;
/** Names have rare letters that the model has never seen. */
const MIN_LOG_PROBABILITY = -9;
/** One word has one alphabet, whereas ideographs and syllables often touch Latin letters. */
const MIXED_ALPHABETS_PATTERN =
  /[a-z][\p{sc=Greek}\p{sc=Thai}]|[\p{sc=Greek}\p{sc=Thai}][a-z]|\d\p{sc=Greek}|\p{sc=Greek}\d/iu;
const MIXED_ALPHABETS_COST = 1.5;
/** Specks and the end of a strip are read as punctuation. */
const PUNCTUATION_COST = 0.3;

function getPairCost({ first: votes, second: vote }: AlignedPair<Vote[], Vote>): number {
  if (!votes || !vote) {
    return GAP_COST;
  }
  const characters = [...vote.shares.keys()];
  const isMatch = votes.some(({ shares }) => characters.some(character => shares.has(character)));
  const mismatchCost = vote.character === ' ' || votes[0]!.character === ' ' ? 1.5 : 1;
  const distance = Math.min(...votes.map(({ x }) => Math.abs(x - vote.x)));
  return (isMatch ? 0 : mismatchCost) + DISTANCE_COST * distance;
}

/** Returns the votes at each position. PaddleOCR's readings have holes, so they come last. */
function alignReadings(readings: Vote[][]): Vote[][] {
  const getRank = (votes: Vote[]) =>
    (votes[0]!.engine === 'paddle' ? 1 : 0) - computeConfidence(votes);
  let positions: Vote[][] = [];
  for (const reading of readings.toSorted((a, b) => getRank(a) - getRank(b))) {
    positions = alignSequences(positions, reading, getPairCost).map(({ first = [], second }) =>
      second ? [...first, second] : first,
    );
  }
  return positions;
}

/** A reading without a glyph at the position of `votes` counts as much as its nearest glyph. */
function weighGap(reading: Vote[], votes: Vote[]): number {
  const getDistance = (vote: Vote) => Math.min(...votes.map(({ x }) => Math.abs(x - vote.x)));
  const nearest = findMaxBy(reading, vote => -getDistance(vote))!;
  const mayBeSkipped =
    getDistance(nearest) > PADDLE_GAP_RADIUS ||
    votes.some(({ character }) => /[\p{Lo}\p{Lm}\p{M}]/u.test(character));
  return nearest.engine === 'paddle' && mayBeSkipped ? 0 : nearest.weight;
}

function listCandidates(votes: Vote[], readings: Vote[][]): Candidate[] {
  const x = computeMean(votes.map(vote => vote.x));
  const characters = new Set(
    votes.filter(vote => vote.confidence > 0).flatMap(vote => [...vote.shares.keys()]),
  );
  const candidates = [...characters].map(character => {
    const supporters = votes.filter(vote => vote.shares.has(character));
    const support = computeSum(
      supporters.map(({ weight, shares }) => (BASE_SUPPORT + weight) * shares.get(character)!),
    );
    const confidence = Math.max(...supporters.map(vote => vote.confidence));
    return { character, confidence, x, support };
  });
  const gapWeights = readings
    .filter(reading => !votes.some(vote => reading.includes(vote)))
    .map(reading => weighGap(reading, votes));
  const gap = { character: '', confidence: 0, x, support: BASE_SUPPORT + computeSum(gapWeights) };
  const totalSupport = gap.support + computeSum(votes.map(vote => BASE_SUPPORT + vote.weight));
  return [...candidates, gap].map(candidate => ({
    ...candidate,
    confidence: candidate.confidence * Math.sqrt(candidate.support / totalSupport),
  }));
}

function scoreContinuation(text: string, character: string, model: CharacterModel): number {
  if (/[\p{P}\p{S}]/u.test(character)) {
    return -PUNCTUATION_COST;
  }
  const modelScore = /[\p{L}\p{M}]/u.test(character)
    ? Math.max(Math.log(model(text, character)), MIN_LOG_PROBABILITY) + LETTER_BONUS
    : 0;
  const isMixed = MIXED_ALPHABETS_PATTERN.test(text.slice(-1) + character);
  return MODEL_WEIGHT * modelScore - (isMixed ? MIXED_ALPHABETS_COST : 0);
}

/**
 * Aligns several readings of one strip, and finds by beam search the text that they and `model`
 * support best. Each of its characters has a vote at its position.
 */
export function voteOnReadings(readings: Vote[][], model: CharacterModel): Glyph[] {
  const voters = readings.filter(reading => reading.length > 0);
  let beam: Hypothesis[] = [{ glyphs: [], text: '', score: 0 }];
  for (const votes of alignReadings(voters)) {
    const candidates = listCandidates(votes, voters);
    beam = beam
      .flatMap(({ glyphs, text, score }) =>
        candidates.map(({ support, ...glyph }) => ({
          glyphs: glyph.character === '' ? glyphs : [...glyphs, glyph],
          text: text + glyph.character,
          score: score + Math.log(support) + scoreContinuation(text, glyph.character, model),
        })),
      )
      .sort((a, b) => b.score - a.score)
      .slice(0, BEAM_WIDTH);
  }
  return beam[0]!.glyphs;
}
