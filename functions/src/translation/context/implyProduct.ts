import {
  BEERS,
  hasCategory,
  isFlavour,
  isFood,
  isIngredient,
  MIXERS,
  SPIRITS,
  WINES,
} from '../concepts/categories';
import {
  FLAVOURED_PRODUCTS,
  OF_CONNECTOR,
  PET_FOODS,
  PRODUCT_FORMS,
  WITH_CONNECTOR,
} from '../concepts/concepts';
import type { Grammar } from '../glossaries';
import {
  findIndexBeforeNoun,
  findNameEnd,
  getConceptId,
  hasConcept,
  insertConceptAfter,
  isBrand,
  isNoun,
  isUnknownAbbreviation,
  isUnknownWord,
  type Term,
} from '../matching/term';
import { isNaturalHead } from '../parsing/relateNouns';
import { SUN_PROTECTION_FACTOR, WEIGHT } from '../text/measures';
import { implyDrink } from './implyDrink';
import { subordinateIngredients } from './subordinateIngredients';

/** Brands of these also sell related toiletries, which an unknown abbreviation may stand for. */
const TOILETRY_RANGES = new Set(['shampoo', 'toothpaste', 'deodorant', 'soap']);
/** These also come in the flavour of a dish: "Royco rendang". */
// prettier-ignore
const DISH_FLAVOURED_PRODUCTS = new Set([
  'crisps', 'spices', 'instant_noodles', 'stock_cubes', 'snack', 'corn_puffs', 'rice_crackers',
  'tortilla_chips', 'seasoning_mix', 'ice_cream',
]);
/** Dishes that are another word for one of those products. */
const PRODUCT_SYNONYMS = new Set(['noodles', 'broth', 'cone', 'sorbet', 'sundae']);
/** Drinks that are made with a branded sweet: "Oreo milkshake". */
const MIXED_DRINKS = new Set(['milkshake', 'smoothie', 'frappe']);
/** After a brand, these name one of its ranges: "Hohes C Frühstück". */
const RANGE_NAMES = new Set([
  'breakfast',
  'speciality',
  'food',
  'night',
  'day',
  'calcium',
  'fibre',
  'flowers',
]);

/** "Pringles bacon", "Wall's matcha", "Jack Daniel's honey", "Beefeater tonic". */
function isFlavourOf(conceptId: string, productId: string): boolean {
  if (hasCategory(conceptId, 'dish')) {
    return (
      DISH_FLAVOURED_PRODUCTS.has(productId) &&
      !FLAVOURED_PRODUCTS.has(conceptId) &&
      !PRODUCT_SYNONYMS.has(conceptId)
    );
  }
  if (hasCategory(productId, 'drink')) {
    return (
      hasCategory(conceptId, 'dairy', 'staple') ||
      (hasCategory(conceptId, 'vegetable') && ['juice', 'tea'].includes(productId)) ||
      (SPIRITS.has(productId) && MIXERS.has(conceptId))
    );
  }
  if (
    FLAVOURED_PRODUCTS.has(productId) ||
    productId === 'sandwich' ||
    hasCategory(productId, 'household')
  ) {
    // A maker of yoghurt also sells skyr, and one of spices mustard.
    const isSibling =
      hasCategory(productId, 'dairy', 'seasoning') && hasCategory(conceptId, 'dairy', 'sauce');
    const isDrinkFlavour = hasCategory(conceptId, 'drink') && !MIXED_DRINKS.has(conceptId);
    return !isSibling && (isIngredient(conceptId) || isDrinkFlavour);
  }
  return hasCategory(productId, 'dairy', 'cheese') && isNaturalHead(productId, conceptId);
}

/** Whether `conceptId` only describes a variety of the product that a brand sells. */
function isVariety(conceptId: string, productId: string, isAfterBrand: boolean): boolean {
  if (conceptId === productId || conceptId.endsWith(`_${productId}`)) {
    return false;
  }
  if (PET_FOODS.has(productId) && isFood(conceptId)) {
    return !PET_FOODS.has(conceptId);
  }
  if (hasCategory(conceptId, 'fruit', 'seasoning')) {
    return !hasCategory(productId, 'fruit', 'seasoning');
  }
  // A noun before the brand is the product, except what crisps are made of: "Patatas Lay's".
  const mayBeFlavour = isAfterBrand || conceptId === 'potato' || conceptId === 'fries';
  return (
    PRODUCT_FORMS.has(conceptId) ||
    (isAfterBrand && RANGE_NAMES.has(conceptId)) ||
    (mayBeFlavour && isFlavourOf(conceptId, productId))
  );
}

/** Adds what a brand sells if no other word says so: "Jupiler" becomes "Jupiler beer". */
function explainBrand(
  terms: Term[],
  brandIndex: number,
  productId: string,
  grammar: Grammar,
): Term[] {
  // Japanese, Korean and Chinese print the flavour before a product's name.
  const isFlavourFirst = /Han/.test(grammar.script);
  const flavourOffset = grammar.isHeadFirst ? -1 : 1;
  const namesProduct = (term: Term, index: number) =>
    isNoun(term) &&
    !isVariety(getConceptId(term), productId, index > brandIndex || isFlavourFirst) &&
    getConceptId(terms[index + flavourOffset]) !== 'flavour' &&
    !hasConcept(terms.slice(brandIndex, index), WITH_CONNECTOR);
  // A wine's name after a food and "of" is the food's origin: "nocciole di Langhe".
  const isOrigin =
    WINES.has(productId) &&
    getConceptId(terms[brandIndex - 1]) === OF_CONNECTOR &&
    isFood(getConceptId(terms[brandIndex - 2]));
  if (isOrigin || terms.some(namesProduct)) {
    return terms;
  }
  const nameEnd = findNameEnd(terms, brandIndex);
  const nounIndex = terms.findIndex(isNoun);
  const nounId = getConceptId(terms[nounIndex]);
  // A food directly after the product would read as the main noun: "Milka chocolate yoghurt".
  const needsConnector =
    isFood(productId) &&
    isFood(nounId) &&
    !isFlavour(nounId) &&
    findIndexBeforeNoun(terms, nounIndex) === nameEnd;
  return insertConceptAfter(
    needsConnector ? insertConceptAfter(terms, nameEnd, WITH_CONNECTOR) : terms,
    nameEnd,
    productId,
  );
}

/** Wines and spirits share their names with places and plain words, but are not sold in grams. */
function isAlcoholByWeight(line: string, productId: string): boolean {
  return [BEERS, WINES, SPIRITS].some(ids => ids.has(productId)) && WEIGHT.test(line);
}

/** Adds to `terms` the product that a brand or a measure implies, if no word names it. */
export function implyProduct(line: string, terms: Term[], grammar: Grammar): Term[] {
  if (!terms.some(isNoun) && SUN_PROTECTION_FACTOR.test(line)) {
    const nameIndex = terms.findIndex(term => isUnknownWord(term) || isBrand(line, term));
    return insertConceptAfter(terms, findNameEnd(terms, nameIndex), 'sunscreen');
  }
  const brandIndex = terms.findIndex(
    ({ productId }) => productId && !isAlcoholByWeight(line, productId),
  );
  const productId = terms[brandIndex]?.productId;
  if (!productId) {
    return subordinateIngredients(line, implyDrink(line, terms, grammar), grammar);
  }
  const isUncertain =
    TOILETRY_RANGES.has(productId) && terms.some(term => isUnknownAbbreviation(line, term));
  return explainBrand(terms, brandIndex, isUncertain ? 'toiletries' : productId, grammar);
}
