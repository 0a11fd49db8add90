import { getEnglishName, hasCategory, isFood } from './categories';
import { ARTICLE } from './concepts';
import { APPELLATION, VINTAGE, WINE_MEASURE } from './measures';
import {
  getConceptId,
  hasConcept,
  isBrand,
  isNoun,
  isUnknown,
  replaceConcept,
  type Term,
} from './term';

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

const BRACKETED_COLOUR = /\((?:Tinto|Branco)\)/i;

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

/** Decides whether a colour on `line` is a wine ("Sancerre rouge") or not ("Lillet rosé"). */
export function resolveDrinkColours(line: string, terms: Term[]): Term[] {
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
  return isColouredWine(foodId) && !getEnglishName(foodId).endsWith(getEnglishName(colour.wineId))
    ? readColourAs(colour.wineId).with(foodIndex, {
        start: food.start,
        end: food.end,
        isLiteral: true,
      })
    : readColourAs(colour.adjectiveId);
}
