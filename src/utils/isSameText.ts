function normalizeText(text: string): string {
  return text.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Compares without regard to case, spacing and Unicode normalization form. */
export function isSameText(left: string, right: string): boolean {
  return normalizeText(left) === normalizeText(right);
}
