function normalizeSearchText(text: string): string {
  return (
    text
      .toLowerCase()
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      // These two letters have no Unicode decomposition.
      .replace(/ł/g, 'l')
      .replace(/ß/g, 'ss')
  );
}

/** Returns a predicate: does a text contain every word of `query`, ignoring case and accents? */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return text => {
    const normalizedText = normalizeSearchText(text);
    return words.every(word => normalizedText.includes(word));
  };
}
