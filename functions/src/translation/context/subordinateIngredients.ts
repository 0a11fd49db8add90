import { hasCategory, isFlavour, isIngredient } from '../concepts/categories';
import { ARTICLE, WITH_CONNECTOR } from '../concepts/concepts';
import type { Grammar } from '../glossaries';
import {
  createTerm,
  findIndexBeforeNoun,
  getConceptId,
  hasConcept,
  hasWordClass,
  insertConceptAfter,
  isNoun,
  isUnknown,
  isUnknownAbbreviation,
  type Term,
} from '../matching/term';

/** Shorter unknown words are mostly the codes of own labels. */
const MIN_PRODUCT_NAME_LENGTH = 4;

/** Ingredients that follow a name more often as its flavour than as the product. */
// prettier-ignore
const FLAVOURS = new Set([
  'fruit', 'apple', 'pear', 'banana', 'orange', 'blood_orange', 'lemon', 'lime', 'grapefruit', 'citrus',
  'strawberry', 'raspberry', 'blueberry', 'blackberry', 'cranberry', 'blackcurrant', 'berries',
  'elderflower', 'cherry', 'sour_cherry', 'peach', 'apricot', 'plum', 'pineapple', 'mango',
  'passion_fruit', 'pomegranate', 'lychee', 'coconut', 'rhubarb', 'hazelnut', 'pistachio', 'sesame',
  'herbs', 'mint', 'ginger', 'cinnamon', 'vanilla', 'lavender', 'aloe_vera', 'woodruff', 'caramel',
]);
/** These are the product after a maker's name, so only the word order shows that they are not. */
const FILLINGS = new Set(['cheese', 'cream', 'chocolate', 'ham', 'bacon', 'meat_sauce']);
/** Words that describe the ingredient itself, and so show that it is the product. */
// prettier-ignore
const PRODUCE_WORDS = [
  'adj_loose', 'adj_dried', 'adj_frozen', 'adj_ground', 'adj_peeled', 'adj_salted', 'adj_toasted',
  'adj_sliced', 'adj_grated', 'adj_in_syrup', 'portion_piece', 'portion_bunch', 'portion_slice',
  'adj_chopped', 'adj_boneless', 'adj_skinless', 'adj_seedless', 'adj_washed', 'adj_vacuum_packed',
  'adj_tinned', 'adj_free_range', 'adj_mature', 'adj_ripe', 'adj_precooked',
];

function isProbableFlavour(conceptId: string, { isHeadFirst }: Grammar): boolean {
  return (
    FLAVOURS.has(conceptId) ||
    (isHeadFirst && (FILLINGS.has(conceptId) || hasCategory(conceptId, 'meat', 'vegetable')))
  );
}

/** An abbreviation directly before a meat, cheese or fruit is more often the product than a maker. */
function isAbbreviatedProduct(line: string, name: Term, nounId: string, grammar: Grammar): boolean {
  return (
    isUnknownAbbreviation(line, name) &&
    hasCategory(nounId, 'meat', 'cheese', 'fruit', 'staple') &&
    // Where the main noun is last, the first word is a maker or an adjective.
    (grammar.isHeadFirst || name.start > 0)
  );
}

/** "Le Chèvre miel" is a burger or a pancake that is named after its topping. */
function isNamedAfterTopping([article, ...words]: Term[]): boolean {
  return (
    getConceptId(article) === ARTICLE &&
    /^l[ae]?$/.test(article?.form?.key ?? '') &&
    hasCategory(getConceptId(words[0]), 'cheese', 'dairy', 'staple', 'seasoning') &&
    words.every(term => isIngredient(getConceptId(term)))
  );
}

/**
 * Keeps an ingredient from reading as the product where an unknown word before it probably names
 * that: "GIRANDOLES QUESO" is "GIRANDOLES with cheese".
 */
export function subordinateIngredients(line: string, terms: Term[], grammar: Grammar): Term[] {
  if (terms[0] && isNamedAfterTopping(terms)) {
    return insertConceptAfter(
      terms.with(0, createTerm(terms[0], { isMerged: true })),
      0,
      WITH_CONNECTOR,
    );
  }
  const nounIndex = terms.findIndex(isNoun);
  const nounId = getConceptId(terms[nounIndex]);
  const nameIndex = findIndexBeforeNoun(terms, nounIndex);
  const name = terms[nameIndex];
  if (!name || name.form || !isIngredient(nounId)) {
    return terms;
  }
  const leadingTerms = terms.slice(0, nounIndex);
  const followsName =
    isProbableFlavour(nounId, grammar) &&
    leadingTerms.some(term => isUnknown(term) && term.end - term.start >= MIN_PRODUCT_NAME_LENGTH);
  const followsProduct = isAbbreviatedProduct(line, name, nounId, grammar);
  // The last part of a compound is its main noun: "Paradiesapfel".
  const isSeparateName = /^\.|[\p{L}\p{M}] /u.test(line.slice(name.end - 1, name.end + 1));
  const isSubordinate =
    isSeparateName &&
    (followsName || followsProduct) &&
    !leadingTerms.some(term => hasWordClass(term, 'connector')) &&
    terms
      .filter(isNoun)
      .map(getConceptId)
      .every(id => (grammar.isHeadFirst || followsProduct ? isIngredient(id) : isFlavour(id))) &&
    !hasConcept(terms, ...PRODUCE_WORDS);
  return isSubordinate ? insertConceptAfter(terms, nameIndex, WITH_CONNECTOR) : terms;
}
