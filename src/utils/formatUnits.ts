import { type Fraction, toMixedNumber } from '../../domain/money/fraction';

// prettier-ignore
const FRACTION_GLYPHS: Record<string, string> = {
  '1/2': '½', '1/3': '⅓', '2/3': '⅔', '1/4': '¼', '3/4': '¾', '1/5': '⅕', '2/5': '⅖', '3/5': '⅗',
  '4/5': '⅘', '1/6': '⅙', '5/6': '⅚', '1/8': '⅛', '3/8': '⅜', '5/8': '⅝', '7/8': '⅞',
};

/** Formats `units` as a mixed number: "2", "⅓", "1½" or "1 1/12". */
export function formatUnits(units: Fraction): string {
  const { whole, numerator, denominator } = toMixedNumber(units);
  if (numerator === 0) {
    return String(whole);
  }
  const fraction = `${numerator}/${denominator}`;
  const glyph = FRACTION_GLYPHS[fraction];
  if (whole === 0) {
    return glyph ?? fraction;
  }
  return glyph ? `${whole}${glyph}` : `${whole} ${fraction}`;
}
