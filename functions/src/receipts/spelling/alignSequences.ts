/** One position of an alignment. One side is missing where the other sequence has an extra. */
export interface AlignedPair<A, B> {
  first?: A;
  second?: B;
}

interface Path<A, B> {
  cost: number;
  pair?: AlignedPair<A, B>;
  previous?: Path<A, B>;
}

/** Needleman-Wunsch: returns the alignment with the lowest sum of `getCost`. */
export function alignSequences<A, B>(
  firsts: A[],
  seconds: B[],
  getCost: (pair: AlignedPair<A, B>) => number,
): AlignedPair<A, B>[] {
  const extendPath = (previous: Path<A, B> | undefined, pair: AlignedPair<A, B>): Path<A, B> => ({
    cost: previous ? previous.cost + getCost(pair) : Infinity,
    pair,
    previous,
  });
  let paths: Path<A, B>[] = [];
  for (const first of [undefined, ...firsts]) {
    const row: Path<A, B>[] = [first ? extendPath(paths[0], { first }) : { cost: 0 }];
    for (const [index, second] of seconds.entries()) {
      const candidates = [
        extendPath(paths[index], { first, second }),
        extendPath(paths[index + 1], { first }),
        extendPath(row[index], { second }),
      ];
      row.push(candidates.reduce((a, b) => (b.cost < a.cost ? b : a)));
    }
    paths = row;
  }
  const pairs: AlignedPair<A, B>[] = [];
  for (let path = paths.at(-1); path?.pair; path = path.previous) {
    pairs.unshift(path.pair);
  }
  return pairs;
}
