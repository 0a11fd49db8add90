import { GOODS, hasCategory, isFood, isIngredient, LANDMARKS, WINES } from '../concepts/categories';
import { AND_CONNECTOR, OF_CONNECTOR, STYLE_CONNECTOR, WITH_CONNECTOR } from '../concepts/concepts';
import {
  getConceptId,
  hasConcept,
  isNoun,
  isUnknown,
  isUnknownWord,
  type TermContext,
} from '../matching/term';
import { APPELLATION, SPIRIT_MEASURE } from '../text/measures';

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
function followsWine({ conceptId, printedText, previousTerms, grammar }: TermContext): boolean {
  return (
    WINES.has(getConceptId(previousTerms[0])) &&
    /^\p{Lu}/u.test(printedText) &&
    (isIngredient(conceptId) || hasCategory(conceptId, 'dish') || conceptId === 'adj_raw') &&
    // Where the main noun is last, it may directly follow a wine: "Riesling Suppe".
    (grammar.isHeadFirst || previousTerms.length > 1) &&
    !previousTerms.slice(1).some(isNoun) &&
    !hasConcept(previousTerms, WITH_CONNECTOR, STYLE_CONNECTOR, AND_CONNECTOR)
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

const PREDICATES = [
  followsDrink,
  followsWine,
  isServedAsDrink,
  isNamedLandmark,
  isShapeOfFood,
  isQuotedVariety,
];

/** Whether a listed word is probably part of the name of a drink or a dish. */
export function isPartOfName(context: TermContext): boolean {
  return PREDICATES.some(predicate => predicate(context));
}
