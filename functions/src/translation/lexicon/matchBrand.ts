import brands from '../brands.json';
import type { Term } from '../matching/term';
import { createKey, foldLetters } from '../text/normalizeText';

/** The key of the brands that sell many things or need no explanation. */
const UNEXPLAINED = 'unexplained';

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

export const GLOBAL_BRANDS = indexBrands(brands);

export function matchBrand(
  { start, end }: TextRange,
  foldedKey: string,
  index = GLOBAL_BRANDS,
): Term | undefined {
  return index.has(foldedKey)
    ? { start, end, isLiteral: true, productId: index.get(foldedKey) }
    : undefined;
}
