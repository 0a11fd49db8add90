import {
  APPEARANCE_ADJECTIVES,
  GOODS,
  hasCategory,
  isFood,
  isIngredient,
  isSolidFood,
  LANDMARKS,
  WINES,
} from '../concepts/categories';
import {
  AND_CONNECTOR,
  ARTICLE,
  isSpeciality,
  HOUSE_NAMES,
  NON_INGREDIENT_DRINKS,
  OF_CONNECTOR,
  STYLE_CONNECTOR,
  WITH_CONNECTOR,
} from '../concepts/concepts';
import {
  findQualifiedTerm,
  getConceptId,
  hasConcept,
  hasWordClass,
  isNoun,
  isUnknown,
  isUnknownWord,
  type Term,
  type TermContext,
} from '../matching/term';
import { APPELLATION, SPIRIT_MEASURE } from '../text/measures';
import { isKatakana } from '../text/normalizeText';

/** Wines, besides the specialities, that are named after their region. */
const REGIONAL_WINES = new Set(['champagne', 'port_wine', 'sherry']);
/** Foods that may be made of a wine. */
// prettier-ignore
const WINE_PREPARATIONS = new Set([
  'sauce', 'reduction', 'vinegar', 'vinaigrette', 'foam', 'cream', 'butter', 'jelly', 'sorbet', 'mousse',
  'soup', 'risotto', 'ice_cream', 'it_zabaione',
]);
/** Adjectives that describe no wine, and so belong to its name. */
// prettier-ignore
const NON_WINE_ADJECTIVES = new Set([
  'adj_raw', 'adj_strong', 'adj_wild', 'adj_black', 'adj_blue', 'adj_brown', 'adj_long', 'adj_round',
  'adj_flat', 'adj_fine', 'adj_roast', 'adj_salted', 'adj_grandmas', 'adj_hunter_style',
  'adj_fisherman_style',
]);
/** Sweets with many forms that are also names: "charlotte", "opéra", "dôme". */
const NAMED_SWEETS = new Set(['dessert', 'pastry', 'layer_cake', 'sundae', 'sweets']);
const MAIN_DISHES = new Set(['burger', 'cheeseburger', 'salad', 'sandwich', 'soup', 'omelette']);
const MAX_NAME_PART_LENGTH = 3;

/** No drink is made of meat, so an animal directly after one is its name: "Cerveza Gallo". */
function followsDrink({ conceptId, isGuess, previousTerms, grammar }: TermContext): boolean {
  return (
    grammar.isHeadFirst &&
    hasCategory(previousTerms[0]?.form?.conceptId, 'drink') &&
    (hasCategory(conceptId, 'meat', 'cut', 'sauce') ||
      (isGuess && hasCategory(conceptId, 'dish'))) &&
    previousTerms.slice(1).every(isUnknown)
  );
}

/** A capitalised food after a wine or an estate is its name: "Quinta do Cardo". */
function followsWine({
  conceptId,
  isGuess,
  printedText,
  previousTerms,
  grammar,
}: TermContext): boolean {
  return (
    WINES.has(getConceptId(previousTerms[0])) &&
    /^\p{Lu}/u.test(printedText) &&
    (isIngredient(conceptId) ||
      hasCategory(conceptId, 'dish') ||
      NON_WINE_ADJECTIVES.has(conceptId)) &&
    // Where the main noun is last, it may directly follow a wine: "Riesling Suppe".
    (grammar.isHeadFirst || isGuess || previousTerms.length > 1) &&
    !previousTerms.slice(1).some(isNoun) &&
    !hasConcept(previousTerms, WITH_CONNECTOR, STYLE_CONNECTOR, AND_CONNECTOR)
  );
}

/** After a wine, an adjective between a connector and an unknown word names a site: "vom Roten Hang". */
function isAdjectiveOfVineyard({ term, printedText, previousTerms, terms }: TermContext): boolean {
  const next = terms[previousTerms.length + 1];
  return (
    WINES.has(getConceptId(previousTerms[0])) &&
    hasWordClass(term, 'adjective') &&
    /^\p{Lu}\p{Ll}/u.test(printedText) &&
    hasWordClass(previousTerms.at(-1), 'connector') &&
    !!next &&
    isUnknownWord(next)
  );
}

/** What has an appellation, a spirit measure or no alcohol is a drink: "Pecorino IGT". */
function isServedAsDrink({ conceptId, terms, line }: TermContext): boolean {
  const isSolid = hasCategory(conceptId, 'meat', 'cut', 'cheese');
  return (
    (isSolid || hasCategory(conceptId, 'dish', 'other')) &&
    (SPIRIT_MEASURE.test(line) ||
      (isSolid && (APPELLATION.test(line) || hasConcept(terms, 'adj_alcohol_free')))) &&
    terms.filter(isNoun).length === 1 &&
    !hasConcept(terms, WITH_CONNECTOR, STYLE_CONNECTOR)
  );
}

/** Wines and beers are named after landmarks: "Castillo de Albai". */
function isNamedLandmark({ conceptId, terms }: TermContext): boolean {
  return LANDMARKS.has(conceptId) && terms.some(isUnknownWord) && terms.filter(isNoun).length === 1;
}

/** Goods that are made of food are a serving or a shape: "Polo de limón" is no shirt. */
function isShapeOfFood({ conceptId, previousTerms, terms, grammar }: TermContext): boolean {
  return (
    grammar.isHeadFirst &&
    GOODS.has(conceptId) &&
    hasConcept(terms, OF_CONNECTOR) &&
    isFood(getConceptId(terms[previousTerms.length + 2]))
  );
}

/** A quoted drink after a fruit or a vegetable is its variety or its pack: 'Tomaten "Cocktail"'. */
function isQuotedVariety({ conceptId, previousTerms, terms, line }: TermContext): boolean {
  return (
    hasCategory(conceptId, 'drink') &&
    /["„“«] ?$/.test(line.slice(0, terms[previousTerms.length]?.start)) &&
    hasCategory(getConceptId(previousTerms.find(isNoun)), 'fruit', 'vegetable')
  );
}

/** A wine region after a food and "of" is its origin: "blé rouge de Bordeaux". */
function isOriginOfFood({ conceptId, previousTerms }: TermContext): boolean {
  const isRegion =
    REGIONAL_WINES.has(conceptId) || (WINES.has(conceptId) && isSpeciality(conceptId));
  if (!isRegion || !hasConcept(previousTerms.slice(-2), OF_CONNECTOR)) {
    return false;
  }
  const headId = getConceptId(previousTerms.findLast(isNoun));
  return isFood(headId) && !hasCategory(headId, 'drink') && !WINE_PREPARATIONS.has(headId);
}

/** A drink that is no ingredient names the food directly before it: "Burger Hugo". */
function isDrinkAfterFood({ term, conceptId, previousTerms }: TermContext): boolean {
  const previousId = previousTerms.at(-1)?.form?.conceptId;
  return (
    NON_INGREDIENT_DRINKS.has(conceptId) &&
    term.form?.words.length === 1 &&
    (isSolidFood(previousId) || hasCategory(previousId, 'vegetable', 'sauce'))
  );
}

/** No savoury dish is made of a cake: "Salade Charlotte", "Burger du Dôme". */
function isSweetAfterSavoury({ conceptId, previousTerms }: TermContext): boolean {
  if (!NAMED_SWEETS.has(conceptId)) {
    return false;
  }
  const headId = getConceptId(findQualifiedTerm(previousTerms, previousTerms.length));
  return MAIN_DISHES.has(headId);
}

/** A lone "Bicicleta" or "La Plage" is what it says only beside other goods or services. */
function isHouseName({ term, conceptId, terms, venue }: TermContext): boolean {
  const hasArticle = terms.length === 2 && getConceptId(terms[0]) === ARTICLE;
  const isName = hasArticle
    ? hasCategory(conceptId, 'other', 'household')
    : HOUSE_NAMES.has(conceptId) &&
      terms.every(other => other === term || APPEARANCE_ADJECTIVES.has(getConceptId(other)));
  return (
    isName && term.form?.words.length === 1 && ['restaurant', 'pizzeria', 'unknown'].includes(venue)
  );
}

/** Japanese separates the parts of a foreign name by dots: "ジャン" in "ジャン・マルク" is no sauce. */
function isPartOfForeignName(context: TermContext): boolean {
  const { conceptId, printedText, previousTerms, terms, line } = context;
  if (!isKatakana(printedText) || hasCategory(conceptId, 'drink') || !isNoun(context.term)) {
    return false;
  }
  const getText = (term?: Term) => (term ? line.slice(term.start, term.end) : '');
  const isUnknownName = (term?: Term) => !!term && isUnknown(term) && isKatakana(getText(term));
  const index = previousTerms.length;
  const isJoinedToName = [-1, 1].some(
    step => /^[・=]$/.test(getText(terms[index + step])) && isUnknownName(terms[index + 2 * step]),
  );
  const isWine = terms.some(term => WINES.has(getConceptId(term)));
  return isWine
    ? terms.some(isUnknownName)
    : isJoinedToName && printedText.length <= MAX_NAME_PART_LENGTH;
}

const PREDICATES = [
  isOriginOfFood,
  isDrinkAfterFood,
  isSweetAfterSavoury,
  isHouseName,
  isPartOfForeignName,
  followsDrink,
  followsWine,
  isAdjectiveOfVineyard,
  isServedAsDrink,
  isNamedLandmark,
  isShapeOfFood,
  isQuotedVariety,
];

/** Whether a listed word is probably part of the name of a drink or a dish. */
export function isPartOfName(context: TermContext): boolean {
  return PREDICATES.some(predicate => predicate(context));
}
