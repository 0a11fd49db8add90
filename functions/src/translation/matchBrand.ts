import brands from './brands.json';
import { createKey, foldLetters } from './normalizeText';
import type { Term } from './term';

/** The key of the brands that sell many things or need no explanation. */
const UNEXPLAINED = 'unexplained';
const MIN_SHORTENED_LENGTH = 6;
const MAX_MISSING_LETTER_COUNT = 4;

/** Brands by their key without accents, with the concept that each sells, if it sells only one. */
export type BrandIndex = Map<string, string | undefined>;

export interface TextRange {
  start: number;
  end: number;
}

export function indexBrands(namesByProduct: Record<string, string>): BrandIndex {
  return new Map(
    Object.entries(namesByProduct).flatMap(([productId, names]) =>
      foldLetters(names.toLowerCase())
        .split('|')
        .map(name => [createKey(name), productId === UNEXPLAINED ? undefined : productId] as const),
    ),
  );
}

const GLOBAL_BRANDS = indexBrands(brands);
const GLOBAL_BRAND_KEYS = [...GLOBAL_BRANDS.keys()];

export function matchBrand(
  { start, end }: TextRange,
  foldedKey: string,
  index = GLOBAL_BRANDS,
): Term | undefined {
  return index.has(foldedKey)
    ? { start, end, isLiteral: true, productId: index.get(foldedKey) }
    : undefined;
}

/** Matches the only brand that `prefix` begins: "KAERGARD.". */
export function matchShortenedBrand(range: TextRange, prefix: string): Term[] | undefined {
  if (prefix.length < MIN_SHORTENED_LENGTH) {
    return undefined;
  }
  const terms = GLOBAL_BRAND_KEYS.filter(
    key => key.startsWith(prefix) && key.length - prefix.length <= MAX_MISSING_LETTER_COUNT,
  ).flatMap(key => matchBrand(range, key) ?? []);
  return terms.length === 1 ? terms : undefined;
}
