const patterns = new Map<string, RegExp>();

function getPattern(source: string): RegExp {
  const pattern = patterns.get(source) ?? new RegExp(source, 'g');
  patterns.set(source, pattern);
  return pattern;
}

/** Applies a grammar's `replacements`, whose keys are regular expressions, in their order. */
export function applyReplacements(text: string, replacements: Record<string, string> = {}): string {
  return Object.entries(replacements).reduce(
    (result, [source, replacement]) => result.replace(getPattern(source), replacement),
    text,
  );
}
