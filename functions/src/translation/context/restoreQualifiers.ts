import {
  ANIMALS,
  COOKING_ADJECTIVES,
  getEnglishName,
  hasCategory,
  isFlavour,
} from '../concepts/categories';
import { OF_CONNECTOR } from '../concepts/concepts';
import { isConnector } from '../lexicon/findForm';
import type { Form } from '../lexicon/form';
import type { Lexicon } from '../lexicon/lexicon';
import { createImpliedTerm, type Term } from '../matching/term';

// prettier-ignore
const GENERIC_SWEETS = new Set([
  'dessert', 'pastry', 'cake', 'tart', 'custard_tart', 'doughnut', 'biscuits', 'sweet_bun', 'cream_puff',
  'eclair', 'swiss_roll', 'yule_log', 'ice_cream', 'sundae', 'ice_lolly', 'sorbet', 'pudding', 'mousse',
  'compote', 'sweets', 'smoothie', 'milkshake', 'pressed_juice', 'fruit_juice', 'mx_agua_fresca',
  'cordial', 'liqueur', 'yoghurt', 'drinking_yoghurt', 'jam', 'sweet_treat',
]);
// prettier-ignore
const GENERIC_SAVOURIES = new Set([
  'sandwich', 'toasted_sandwich', 'mx_torta_mexicana', 'es_montadito', 'tacos', 'pie', 'quiche', 'omelette',
  'skewer', 'pate', 'terrine', 'soup', 'vegetable_soup', 'broth', 'stew', 'casserole', 'fritters',
  'croquettes', 'turnover', 'fish_balls', 'savoury_flan', 'tagine', 'hot_dog', 'pasta', 'spread', 'wrap',
  'dumplings', 'cream_soup', 'cold_soup',
]);

function isQualifier(conceptId: string, headId: string): boolean {
  if (GENERIC_SWEETS.has(headId)) {
    return isFlavour(conceptId);
  }
  if (GENERIC_SAVOURIES.has(headId)) {
    return hasCategory(conceptId, 'meat', 'vegetable', 'cheese');
  }
  return ANIMALS.has(headId) && COOKING_ADJECTIVES.has(conceptId);
}

/** Finds the ingredient or the way of cooking that ends the phrase of `form`. */
function findQualifierId(lexicon: Lexicon, { conceptId, words }: Form): string | undefined {
  for (let index = 1; index < words.length; index++) {
    const qualifierId = lexicon.formsByFoldedKey.get(words.slice(index).join(''))?.conceptId;
    if (qualifierId) {
      const isImplied = getEnglishName(conceptId).includes(getEnglishName(qualifierId));
      // Cheeses are named after places, and so are dishes: "gazpacho manchego".
      const mayBeOrigin =
        hasCategory(qualifierId, 'cheese') &&
        qualifierId !== 'cheese' &&
        !isConnector(lexicon, words[index - 1] ?? '');
      return isQualifier(qualifierId, conceptId) && !isImplied && !mayBeOrigin
        ? qualifierId
        : undefined;
    }
  }
  return undefined;
}

/**
 * Restores what a phrase says beyond the generic concept that lists it: "cuña de chocolate" is
 * listed as a pastry, and is a chocolate pastry.
 */
export function restoreQualifiers(lexicon: Lexicon, terms: Term[]): Term[] {
  if (!lexicon.grammar.isHeadFirst || lexicon.grammar.hasToneMarks) {
    return terms;
  }
  return terms.flatMap(term => {
    const qualifierId = term.form && findQualifierId(lexicon, term.form);
    if (!qualifierId) {
      return term;
    }
    const addedIds = COOKING_ADJECTIVES.has(qualifierId)
      ? [qualifierId]
      : [OF_CONNECTOR, qualifierId];
    return [term, ...addedIds.map(conceptId => createImpliedTerm(conceptId, term.end))];
  });
}
