import { getEnglishName, hasCategory, isFood } from '../concepts/categories';
import { ARTICLE } from '../concepts/concepts';
import {
  createTerm,
  getConceptId,
  hasConcept,
  isBrand,
  isNoun,
  isUnknown,
  replaceConcept,
  replaceTerms,
  type Term,
} from '../matching/term';
import { APPELLATION, VINTAGE, WINE_MEASURE } from '../text/measures';

interface Colour {
  adjectiveId: string;
  wineId: string;
  /** The words on labels, which keep their language abroad. */
  pattern: RegExp;
}

const COLOURS: Colour[] = [
  { adjectiveId: 'adj_red', wineId: 'red_wine', pattern: /^(?:rouge|rosso|tinto)$/i },
  { adjectiveId: 'adj_white', wineId: 'white_wine', pattern: /^(?:blanc|b[ilr]anco)$/i },
  { adjectiveId: 'adj_rose', wineId: 'rose_wine', pattern: /^ros(?:[eéè]|a[dt]o)$/i },
];

const BRACKETED_COLOUR = /\((?:Tinto|Branco)\)|\((?:赤|白|ロゼ)\) ?(?:360|375|720|750) ?ml/i;

function findColour(line: string, { start, end, form }: Term): Colour | undefined {
  return COLOURS.find(
    ({ adjectiveId, pattern }) =>
      form?.conceptId === adjectiveId || pattern.test(line.slice(start, end)),
  );
}

function isColouredWine(conceptId: string): boolean {
  return (
    hasCategory(conceptId, 'drink') && /(?:red|white|rosé) wine$/.test(getEnglishName(conceptId))
  );
}

function isServedAsWine(line: string, terms: Term[]): boolean {
  return (
    hasConcept(terms, 'portion_glass', 'portion_carafe', 'portion_jug') ||
    [WINE_MEASURE, APPELLATION, VINTAGE, BRACKETED_COLOUR].some(pattern => pattern.test(line))
  );
}

function isGenericWine(conceptId: string): boolean {
  return COLOURS.some(({ wineId }) => wineId === conceptId);
}

function hasOtherColour(conceptId: string, wineId: string): boolean {
  return isColouredWine(conceptId) && !getEnglishName(conceptId).endsWith(getEnglishName(wineId));
}

function keepAsPrinted(term: Term): Term {
  return createTerm(term, { isLiteral: true });
}

/** A grape directly beside a wine of another colour is only its name: "Zweigelt rozé". */
function dropUsualColours(line: string, terms: Term[]): Term[] {
  const wine = terms.find(term => isGenericWine(term.form?.conceptId ?? ''));
  if (!wine) {
    return terms;
  }
  return replaceTerms(terms, term => {
    const conceptId = term.form?.conceptId ?? '';
    const gap = line.slice(Math.min(term.end, wine.end), Math.max(term.start, wine.start));
    return gap === ' ' && !isGenericWine(conceptId) && hasOtherColour(conceptId, getConceptId(wine))
      ? keepAsPrinted(term)
      : term;
  });
}

function resolveColourAdjective(line: string, terms: Term[]): Term[] {
  // After an article, a colour is part of a name: "Château La Rose".
  const colourIndex = terms.findIndex(
    (term, index) => findColour(line, term) && getConceptId(terms[index - 1]) !== ARTICLE,
  );
  const colourTerm = terms[colourIndex];
  const colour = colourTerm && findColour(line, colourTerm);
  if (!colour) {
    return terms;
  }
  const readColourAs = (conceptId: string) =>
    terms.with(colourIndex, replaceConcept(colourTerm, conceptId));
  const foodIndex = terms.findIndex(term => term !== colourTerm && isFood(getConceptId(term)));
  const food = terms[foodIndex];
  if (!food) {
    const namesProduct = terms.some(term => isNoun(term) || isBrand(line, term));
    return !namesProduct && isServedAsWine(line, terms) ? readColourAs(colour.wineId) : terms;
  }
  const foodId = getConceptId(food);
  if (foodId === 'wine' || (food.productId && isColouredWine(foodId))) {
    return readColourAs(colour.wineId);
  }
  const followsDrink =
    hasCategory(foodId, 'drink') &&
    foodIndex < colourIndex &&
    terms.slice(foodIndex + 1, colourIndex).every(isUnknown);
  if (!followsDrink) {
    return terms;
  }
  // The printed colour replaces a grape's usual one: "Primitivo rosato".
  return hasOtherColour(foodId, colour.wineId)
    ? readColourAs(colour.wineId).with(foodIndex, keepAsPrinted(food))
    : readColourAs(colour.adjectiveId);
}

/** A word for a wine's colour is only a colour directly after a food: "magret rosé". */
function resolveFoodColour(line: string, terms: Term[]): Term[] {
  return replaceTerms(terms, (term, index) => {
    const previousId = terms[index - 1]?.form?.conceptId;
    const colour = isGenericWine(term.form?.conceptId ?? '') && findColour(line, term);
    return colour && isFood(previousId) && !hasCategory(previousId, 'drink')
      ? replaceConcept(term, colour.adjectiveId === 'adj_rose' ? 'adj_pink' : colour.adjectiveId)
      : term;
  });
}

/** Decides whether a colour on `line` is a wine ("Sancerre rouge") or not ("Lillet rosé"). */
export function resolveDrinkColours(line: string, terms: Term[]): Term[] {
  return dropUsualColours(line, resolveColourAdjective(line, resolveFoodColour(line, terms)));
}
