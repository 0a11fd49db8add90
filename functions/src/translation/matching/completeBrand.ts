import type { Shortening } from '../lexicon/findShortenedForm';
import type { Lexicon } from '../lexicon/lexicon';
import { listBrandKeys, matchAnyBrand } from '../lexicon/matchBrand';
import { listWordCounts } from '../lexicon/wordIndex';
import type { Token } from '../text/tokenizeLine';
import { createTerm, type Term } from './term';

/** How many letters, and what share of the brand, must be printed. */
const LIMITS: Partial<Record<Shortening, { minLength: number; minShare: number }>> = {
  dotted: { minLength: 5, minShare: 0.5 },
  lineEnd: { minLength: 7, minShare: 0.6 },
  midLine: { minLength: 7, minShare: 0.7 },
};

/** Matches the brand that `token` shortens, unless a listed word also begins with it: "Oetting.". */
export function completeBrand(
  lexicon: Lexicon,
  token: Token,
  shortening: Shortening,
): Term[] | undefined {
  const { folded } = token;
  const { minLength = Infinity, minShare = 1 } = LIMITS[shortening] ?? {};
  // A later abbreviation is more often an unlisted adjective: "transp.".
  const mayBeBrand = folded.length >= minLength && (!token.isDotted || token.start === 0);
  const keys = mayBeBrand ? listBrandKeys(lexicon.localBrands, folded) : [];
  const key = keys.find(candidate => keys.every(other => other.startsWith(candidate)));
  if (!key || folded.length / key.length < minShare || listWordCounts(lexicon, folded).length > 0) {
    return undefined;
  }
  const brand = matchAnyBrand(token, key, lexicon.localBrands);
  return brand && [createTerm(brand, { ...brand, isGuess: true })];
}
