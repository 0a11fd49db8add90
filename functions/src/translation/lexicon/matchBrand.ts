import brands from '../brands.json';
import { GLOSSARIES } from '../glossaries';
import { createTerm, type Term, type TextRange } from '../matching/term';
import { createKey, listSpellings, type Substitutes } from '../text/normalizeText';

/** The key of the brands that sell many things or need no explanation. */
const UNEXPLAINED = 'unexplained';
const PREFIX_LENGTH = 3;

export interface BrandIndex {
  /** For each key without accents, the concept that the brand sells, if it sells only one. */
  productIdsByKey: Map<string, string | undefined>;
  keysByPrefix: Map<string, string[]>;
}

export function indexBrands(
  namesByProduct: Record<string, string>,
  substitutes: Substitutes,
): BrandIndex {
  const productIdsByKey = new Map(
    Object.entries(namesByProduct).flatMap(([productId, names]) =>
      names
        .toLowerCase()
        .split('|')
        .flatMap(name => listSpellings(name, substitutes))
        .map(name => [createKey(name), productId === UNEXPLAINED ? undefined : productId] as const),
    ),
  );
  const keysByPrefix = new Map<string, string[]>();
  for (const key of productIdsByKey.keys()) {
    const prefix = key.slice(0, PREFIX_LENGTH);
    const keys = keysByPrefix.get(prefix) ?? [];
    keys.push(key);
    keysByPrefix.set(prefix, keys);
  }
  return { productIdsByKey, keysByPrefix };
}

/** Most international brands with umlauts are German, and tills print them so: "ROTKAEPPCHEN". */
export const GLOBAL_BRANDS = indexBrands(brands, Object.entries(GLOSSARIES.de.grammar.spellings));

export function matchBrand(
  range: TextRange,
  foldedKey: string,
  { productIdsByKey } = GLOBAL_BRANDS,
): Term | undefined {
  return productIdsByKey.has(foldedKey)
    ? createTerm(range, { isLiteral: true, productId: productIdsByKey.get(foldedKey) })
    : undefined;
}

/** Matches one of `localBrands` or, failing that, an international brand. */
export function matchAnyBrand(
  range: TextRange,
  foldedKey: string,
  localBrands: BrandIndex,
): Term | undefined {
  return matchBrand(range, foldedKey, localBrands) ?? matchBrand(range, foldedKey);
}

/** Lists the keys of the local and international brands that begin with `prefix`. */
export function listBrandKeys(localBrands: BrandIndex, prefix: string): string[] {
  return [localBrands, GLOBAL_BRANDS].flatMap(
    ({ keysByPrefix }) =>
      keysByPrefix.get(prefix.slice(0, PREFIX_LENGTH))?.filter(key => key.startsWith(prefix)) ?? [],
  );
}
