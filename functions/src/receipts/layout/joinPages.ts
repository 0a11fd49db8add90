import { computeSimilarity } from '../parsing/foldText';
import { getRowText, type Row } from '../parsing/row';
import { findMaxBy } from '../statistics';

/** Rows at the edge of a photo are often cut or blurred, so an overlap need not reach it. */
const MAX_EDGE_ROW_COUNT = 3;
const MAX_SKIPPED_ROW_COUNT = 2;
const MIN_ROW_SIMILARITY = 0.8;

type RowMatch = [upperIndex: number, lowerIndex: number];

function areSameRow(first: Row | undefined, second: Row | undefined): boolean {
  if (!first || !second) {
    return false;
  }
  const texts = [getRowText(first), getRowText(second)] as const;
  return (
    texts.every(text => /[\p{L}\d].*[\p{L}\d]/u.test(text)) &&
    computeSimilarity(...texts) >= MIN_ROW_SIMILARITY
  );
}

function getLastDigits(row: Row): string {
  return getRowText(row).replace(/\D/g, '').slice(-3);
}

/** Follows matching rows down both pages from `start`, across a few rows that do not match. */
function followMatches(upper: Row[], lower: Row[], start: RowMatch): RowMatch[] {
  const distances = Array.from({ length: MAX_SKIPPED_ROW_COUNT + 1 }, (_, index) => index + 1);
  const steps = distances
    .flatMap(a => distances.map(b => [a, b] as const))
    .sort((a, b) => a[0] + a[1] - b[0] - b[1]);
  const matches: RowMatch[] = [];
  for (let match: RowMatch | undefined = start; match;) {
    matches.push(match);
    const [upperIndex, lowerIndex]: RowMatch = match;
    match = steps
      .map(([upperStep, lowerStep]): RowMatch => [upperIndex + upperStep, lowerIndex + lowerStep])
      .find(([a, b]) => areSameRow(upper[a], lower[b]));
  }
  return matches;
}

/** Returns the rows that the bottom of `upper` and the top of `lower` both show. */
function findOverlap(upper: Row[], lower: Row[]): RowMatch[] {
  const countEdgeRows = (matches: RowMatch[]) =>
    Math.max(matches[0]![1], upper.length - 1 - matches.at(-1)![0]);
  // Long names make rows similar although their amounts differ.
  const hasEqualAmounts = (matches: RowMatch[]) =>
    matches.filter(([a, b]) => getLastDigits(upper[a]!) === getLastDigits(lower[b]!)).length >=
    matches.length / 2;
  const overlaps = lower
    .slice(0, MAX_EDGE_ROW_COUNT + 1)
    .flatMap((lowerRow, lowerIndex) =>
      upper.flatMap((upperRow, upperIndex) =>
        areSameRow(upperRow, lowerRow)
          ? [followMatches(upper, lower, [upperIndex, lowerIndex])]
          : [],
      ),
    )
    .filter(matches => countEdgeRows(matches) <= Math.min(matches.length, MAX_EDGE_ROW_COUNT))
    .filter(hasEqualAmounts);
  // Identical rows outweigh similar ones, so that "Beer 0.3" does not overlap "Beer 0.5".
  const scoreOverlap = (matches: RowMatch[]) =>
    matches.reduce(
      (score, [a, b]) =>
        score + computeSimilarity(getRowText(upper[a]!), getRowText(lower[b]!)) ** 8,
      0,
    ) -
    0.5 * (upper.length - matches[0]![0] + matches.at(-1)![1] + 1 - 2 * matches.length);
  return findMaxBy(overlaps, scoreOverlap) ?? [];
}

/** Concatenates the rows of `pages`, keeping once the rows that consecutive photos both show. */
export function joinPages<T extends Row>(pages: T[][]): T[] {
  return pages.reduce((upper, lower) => {
    const overlap = findOverlap(upper, lower);
    // The middle of the overlap is the farthest from both edges.
    const seam = overlap[Math.floor(overlap.length / 2)];
    return seam ? [...upper.slice(0, seam[0]), ...lower.slice(seam[1])] : [...upper, ...lower];
  }, []);
}
