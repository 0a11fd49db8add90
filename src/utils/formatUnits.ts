// prettier-ignore
const FRACTION_GLYPHS: Record<string, string> = {
  '1/2': '½', '1/3': '⅓', '2/3': '⅔', '1/4': '¼', '3/4': '¾', '1/5': '⅕', '2/5': '⅖', '3/5': '⅗',
  '4/5': '⅘', '1/6': '⅙', '5/6': '⅚', '1/8': '⅛', '3/8': '⅜', '5/8': '⅝', '7/8': '⅞',
};

function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

/** Formats a non-negative fraction as a mixed number: "2", "⅓", "1½" or "1 1/12". */
export function formatUnits(units: { numerator: number; denominator: number }): string {
  const { numerator, denominator } = units;
  const remainder = numerator % denominator;
  const integerPart = (numerator - remainder) / denominator;
  if (remainder === 0) {
    return String(integerPart);
  }
  const divisor = getGreatestCommonDivisor(denominator, remainder);
  const fraction = `${remainder / divisor}/${denominator / divisor}`;
  const glyph = FRACTION_GLYPHS[fraction];
  if (integerPart === 0) {
    return glyph ?? fraction;
  }
  return glyph ? `${integerPart}${glyph}` : `${integerPart} ${fraction}`;
}
