import brands from './brands.json';
import type { Span } from './indexLine';
import { createKey, foldLetters } from './normalizeText';
import type { Term } from './term';

function listKeys(names: string): string[] {
  return names.split('|').map(name => foldLetters(createKey(name)));
}

const PRODUCT_IDS_BY_BRAND = new Map<string, string | undefined>([
  ...listKeys(brands.unexplained).map(key => [key, undefined] as const),
  ...Object.entries(brands.byProduct).flatMap(([productId, names]) =>
    listKeys(names).map(key => [key, productId] as const),
  ),
]);

export function isBrand(foldedKey: string): boolean {
  return PRODUCT_IDS_BY_BRAND.has(foldedKey);
}

export function matchBrand({ start, end, foldedKey }: Span): Term | undefined {
  return isBrand(foldedKey)
    ? { start, end, isLiteral: true, productId: PRODUCT_IDS_BY_BRAND.get(foldedKey) }
    : undefined;
}
