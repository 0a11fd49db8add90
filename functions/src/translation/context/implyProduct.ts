import {
  hasCategory,
  isFlavour,
  isFood,
  isIngredient,
  MIXERS,
  SPIRITS,
} from '../concepts/categories';
import { FLAVOURED_PRODUCTS, PET_FOODS, PRODUCT_FORMS, WITH_CONNECTOR } from '../concepts/concepts';
import type { Grammar } from '../glossaries';
import {
  findIndexBeforeNoun,
  findNameEnd,
  getConceptId,
  hasConcept,
  insertConceptAfter,
  isNoun,
  isUnknownAbbreviation,
  type Term,
} from '../matching/term';
import { implyDrink } from './implyDrink';
import { subordinateIngredients } from './subordinateIngredients';

/** Brands of these also sell related toiletries, which an unknown abbreviation may stand for. */
const TOILETRY_RANGES = new Set(['shampoo', 'toothpaste', 'deodorant', 'soap']);
/** These also come in the flavour of a dish: "Royco rendang". */
const DISH_FLAVOURED_PRODUCTS = new Set(['crisps', 'spices', 'instant_noodles', 'stock_cubes']);

/** "Pringles bacon", "Wall's matcha", "Jack Daniel's honey", "Beefeater tonic". */
function isFlavourOf(conceptId: string, productId: string): boolean {
  if (hasCategory(productId, 'drink')) {
    return (
      hasCategory(conceptId, 'dairy', 'staple') || (SPIRITS.has(productId) && MIXERS.has(conceptId))
    );
  }
  if (DISH_FLAVOURED_PRODUCTS.has(productId) && hasCategory(conceptId, 'dish')) {
    return !FLAVOURED_PRODUCTS.has(conceptId) && conceptId !== 'noodles';
  }
  if (productId === 'milk') {
    return isFlavour(conceptId);
  }
  return (
    (FLAVOURED_PRODUCTS.has(productId) || hasCategory(productId, 'household')) &&
    (isIngredient(conceptId) || hasCategory(conceptId, 'drink'))
  );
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
  return PRODUCT_FORMS.has(conceptId) || (mayBeFlavour && isFlavourOf(conceptId, productId));
}

/** Adds what a brand sells if no other word says so: "Jupiler" becomes "Jupiler beer". */
function explainBrand(terms: Term[], brandIndex: number, productId: string): Term[] {
  const namesProduct = (term: Term, index: number) =>
    isNoun(term) &&
    !isVariety(getConceptId(term), productId, index > brandIndex) &&
    !hasConcept(terms.slice(brandIndex, index), WITH_CONNECTOR);
  if (terms.some(namesProduct)) {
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

/** Adds to `terms` the product that a brand or a measure implies, if no word names it. */
export function implyProduct(line: string, terms: Term[], grammar: Grammar): Term[] {
  const brandIndex = terms.findIndex(term => term.productId);
  const productId = terms[brandIndex]?.productId;
  if (!productId) {
    return subordinateIngredients(line, implyDrink(line, terms, grammar), grammar);
  }
  const isUncertain =
    TOILETRY_RANGES.has(productId) && terms.some(term => isUnknownAbbreviation(line, term));
  return explainBrand(terms, brandIndex, isUncertain ? 'toiletries' : productId);
}
