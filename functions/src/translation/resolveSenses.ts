import { hasCategory, isFood, isMeat } from './categories';
import { BEER_STYLES, SIDE_DISHES } from './concepts';
import { findExactForm } from './findForm';
import type { IndexedLine } from './indexLine';
import type { Form, Lexicon } from './lexicon';
import { matchBrand } from './matchBrand';
import { FOOD_MARKER, SOLE_WORD_MARKER } from './parseEntry';
import { MAX_CODE_LENGTH, type Term } from './term';
import type { Token } from './tokenizeLine';

const BEER_MEASURE = /\b0[.,](?:25|3|33|4|5)0?(?!\d)|\b[35] ?dl\b/i;

/** A colour is a wine or a beer only beside a brand of one: "Badoit rouge" is water. */
function contradictsBrand(conceptId: string, productId: string | undefined): boolean {
  if (productId === undefined) {
    return false;
  }
  return BEER_STYLES.has(conceptId)
    ? productId !== 'beer'
    : conceptId.endsWith('wine') && !productId.endsWith('wine');
}

/** Matches the meaning that `token` has as the line's only word, brands aside. */
export function matchSoleWord(lexicon: Lexicon, line: IndexedLine, token: Token): Term | undefined {
  const form = lexicon.formsByFoldedKey.get(SOLE_WORD_MARKER + token.folded);
  if (!form) {
    return undefined;
  }
  const isSoleWord = line.tokens.every(other => {
    if (other === token || other.kind === 'literal' || other.folded.length <= MAX_CODE_LENGTH) {
      return true;
    }
    const brand = matchBrand(other, other.folded);
    return brand && !contradictsBrand(form.conceptId, brand.productId);
  });
  return isSoleWord ? { start: token.start, end: token.end, form } : undefined;
}

function findSense(lexicon: Lexicon, line: string, term: Term, marker: string): Form | undefined {
  return findExactForm(lexicon, marker + line.slice(term.start, term.end));
}

function namesOtherFood({ form, productId }: Term): boolean {
  return productId !== 'beer' && isFood(form?.conceptId ?? productId);
}

/** A colour beside a beer measure is a beer, if no other word names a food: "Hausbräu Hell 0,5l". */
function resolveBeerStyles(lexicon: Lexicon, line: string, terms: Term[]): Term[] {
  if (!BEER_MEASURE.test(line) || terms.some(namesOtherFood)) {
    return terms;
  }
  return terms.map(term => {
    const form = findSense(lexicon, line, term, SOLE_WORD_MARKER);
    return form && BEER_STYLES.has(form.conceptId) ? { ...term, form } : term;
  });
}

/** "Cortado" after a food is chopped. "Crudo" is ham on a dish, but "salmone crudo" is raw. */
function resolveSensesAfterFood(lexicon: Lexicon, line: string, terms: Term[]): Term[] {
  const conceptIds = terms.map(term => term.form?.conceptId);
  const foodIndex = conceptIds.findIndex(isFood);
  return terms.map((term, index) => {
    const form = foodIndex >= 0 && index > foodIndex && findSense(lexicon, line, term, FOOD_MARKER);
    if (!form) {
      return term;
    }
    const mayBeTopping =
      hasCategory(conceptIds[foodIndex], 'dish') && !isMeat(conceptIds[index - 1]);
    return mayBeTopping || !isMeat(form.conceptId)
      ? { start: term.start, end: term.end, form }
      : term;
  });
}

/** "Berliner" before a food is its origin, not a doughnut. */
function resolveSensesBeforeFood(lexicon: Lexicon, line: string, terms: Term[]): Term[] {
  return terms.map((term, index) => {
    const nextId = terms[index + 1]?.form?.conceptId ?? '';
    const form =
      hasCategory(nextId, 'dish', 'drink', 'meat', 'cut', 'cheese') &&
      !SIDE_DISHES.has(nextId) &&
      findExactForm(lexicon, line.slice(term.start, term.end) + FOOD_MARKER);
    return form ? { ...term, form } : term;
  });
}

/** Applies the marked meanings that depend on the other `terms` of `line`. */
export function resolveSenses(lexicon: Lexicon, line: string, terms: Term[]): Term[] {
  return [resolveSensesBeforeFood, resolveSensesAfterFood, resolveBeerStyles].reduce(
    (resolvedTerms, resolve) => resolve(lexicon, line, resolvedTerms),
    terms,
  );
}
