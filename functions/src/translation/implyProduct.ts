import { hasCategory, isFood, isIngredient } from './categories';
import { FLAVOURED_PRODUCTS, getWordClass, PET_FOODS, PRODUCT_FORMS } from './concepts';
import type { Grammar } from './glossaries';
import { createImpliedTerm, isUnknown, isUnknownAbbreviation, type Term } from './term';

/** Brands of these also sell related toiletries, which an unknown abbreviation may stand for. */
const TOILETRY_RANGES = new Set(['shampoo', 'toothpaste', 'deodorant', 'soap']);
const SPIRIT_MEASURE = /(?<![\d.,])[24] ?cl\b/i;
const DRINK_MEASURE = /\d ?(?:[mcd]l|l)\b/i;

function isNoun({ form }: Term): boolean {
  return !!form && getWordClass(form.conceptId) === 'noun';
}

function insertConceptAfter(terms: Term[], index: number, conceptId: string): Term[] {
  return terms.toSpliced(index + 1, 0, createImpliedTerm(conceptId, terms[index]?.end ?? 0));
}

/** Returns the index of the last term of the name that starts at `index`: "Quinta do Vale Meão". */
function findNameEnd(terms: Term[], index: number): number {
  const isConnector = getWordClass(terms[index + 1]?.form?.conceptId ?? '') === 'connector';
  const nextIndex = index + (isConnector ? 2 : 1);
  const next = terms[nextIndex];
  return next && isUnknown(next) ? findNameEnd(terms, nextIndex) : index;
}

/** "Pringles bacon", "Wall's matcha", "Jack Daniel's honey". */
function isFlavourOf(conceptId: string, productId: string): boolean {
  if (hasCategory(productId, 'drink')) {
    return hasCategory(conceptId, 'dairy', 'staple');
  }
  return (
    FLAVOURED_PRODUCTS.has(productId) &&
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
  return PRODUCT_FORMS.has(conceptId) || (isAfterBrand && isFlavourOf(conceptId, productId));
}

/** Adds what a brand sells if no other word says so: "Jupiler" becomes "Jupiler beer". */
function explainBrand(terms: Term[], brandIndex: number, productId: string): Term[] {
  const namesProduct = (term: Term, index: number) =>
    isNoun(term) && !isVariety(term.form?.conceptId ?? '', productId, index > brandIndex);
  return terms.some(namesProduct)
    ? terms
    : insertConceptAfter(terms, findNameEnd(terms, brandIndex), productId);
}

/** Fruit that is sold by volume is a drink: "Kirsche 2cl", "Mango 330ml". */
function explainMeasure(line: string, terms: Term[], { isHeadFirst }: Grammar): Term[] {
  const nouns = terms.filter(isNoun);
  const isFruitByVolume =
    nouns.length > 0 &&
    nouns.every(term => hasCategory(term.form?.conceptId, 'fruit')) &&
    terms.every(term => term.form || !/\p{L}{3}/u.test(line.slice(term.start, term.end))) &&
    DRINK_MEASURE.test(line);
  const productId = SPIRIT_MEASURE.test(line) ? 'schnapps' : 'drink';
  const previousIndex = isHeadFirst ? terms.findIndex(isNoun) - 1 : terms.findLastIndex(isNoun);
  return isFruitByVolume ? insertConceptAfter(terms, previousIndex, productId) : terms;
}

/** Adds to `terms` the product that a brand or a measure implies, if no word names it. */
export function implyProduct(line: string, terms: Term[], grammar: Grammar): Term[] {
  const brandIndex = terms.findIndex(term => term.productId);
  const productId = terms[brandIndex]?.productId;
  if (!productId) {
    return explainMeasure(line, terms, grammar);
  }
  const isUncertain =
    TOILETRY_RANGES.has(productId) && terms.some(term => isUnknownAbbreviation(line, term));
  return explainBrand(terms, brandIndex, isUncertain ? 'toiletries' : productId);
}
