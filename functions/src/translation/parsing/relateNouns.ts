import {
  ANIMALS,
  getCategory,
  hasCategory,
  isFood,
  isIngredient,
  isMeat,
  type Category,
} from '../concepts/categories';
import {
  isSpeciality,
  SEASONING_PRODUCTS,
  SERVINGS,
  SIDE_DISHES,
  TOPPED_DISHES,
} from '../concepts/concepts';
import type { Grammar } from '../glossaries';

/** For the category of a main noun, the categories of what it is made of or flavoured with. */
const MODIFIER_CATEGORIES: Partial<Record<Category, Category[]>> = {
  dish: ['meat', 'cut', 'vegetable', 'fruit', 'seasoning', 'dairy', 'cheese', 'staple'],
  drink: ['fruit', 'seasoning', 'staple'],
  sauce: ['vegetable', 'fruit', 'seasoning', 'dairy', 'cheese', 'staple'],
  dairy: ['fruit', 'seasoning', 'staple'],
  cheese: ['vegetable', 'fruit', 'seasoning'],
  staple: ['fruit', 'seasoning'],
  cut: ['meat'],
  household: ['fruit', 'seasoning'],
};

/** Of two of these in a row, neither is a kind of the other, as "beef" is of "meat". */
// prettier-ignore
const MEATS = new Set([
  'beef', 'veal', 'pork', 'lamb', 'chicken', 'duck', 'turkey', 'prawns', 'shrimp', 'squid', 'crab',
  'salmon', 'tuna', 'seafood',
]);
const SWEET_TOPPINGS = new Set(['sugar', 'honey', 'jam', 'chocolate', 'caramel', 'salted_caramel']);

/** Whether the meanings alone make `headId` the main noun, in either word order. */
export function isNaturalHead(headId: string, modifierId: string): boolean {
  return (
    !SIDE_DISHES.has(modifierId) &&
    !SEASONING_PRODUCTS.has(modifierId) &&
    hasCategory(modifierId, ...(MODIFIER_CATEGORIES[getCategory(headId)] ?? []))
  );
}

export function canContain(headId: string, ingredientId: string): boolean {
  return (
    SERVINGS.has(headId) ||
    (hasCategory(headId, 'dish', 'drink') && isNaturalHead(headId, ingredientId))
  );
}

/** Whether two nouns are probably items of one list: "raspberry lemon", "vodka cola". */
export function arePeers(firstId: string, secondId: string): boolean {
  return (
    (hasCategory(firstId, 'fruit', 'seasoning') &&
      hasCategory(secondId, 'fruit', 'seasoning') &&
      ![firstId, secondId].some(id => SEASONING_PRODUCTS.has(id))) ||
    [firstId, secondId].every(id => MEATS.has(id)) ||
    (hasCategory(firstId, 'vegetable', 'cheese', 'drink') &&
      getCategory(firstId) === getCategory(secondId))
  );
}

/** Whether `secondId` is served with the food printed before it: "moules crème", "atún aceite". */
export function isAccompaniment(firstId: string, secondId: string, grammar: Grammar): boolean {
  if (SIDE_DISHES.has(secondId)) {
    return hasCategory(firstId, 'meat', 'cut', 'dish');
  }
  if (hasCategory(firstId, 'meat', 'cut')) {
    return isIngredient(secondId) && !isMeat(secondId) && !SEASONING_PRODUCTS.has(secondId);
  }
  if (secondId === 'whipped_cream') {
    return hasCategory(firstId, 'dish', 'drink');
  }
  if (!grammar.isHeadFirst) {
    return false;
  }
  // A crêpe or a sandwich is often named by its fillings alone: "beurre sucre", "chèvre miel".
  if (hasCategory(firstId, 'cheese') || ['butter', 'egg'].includes(firstId)) {
    return SWEET_TOPPINGS.has(secondId) || (isMeat(secondId) && !ANIMALS.has(secondId));
  }
  if (hasCategory(firstId, 'fruit') && SWEET_TOPPINGS.has(secondId)) {
    return true;
  }
  return (
    hasCategory(firstId, 'vegetable', 'fruit') && hasCategory(secondId, 'meat', 'cheese', 'sauce')
  );
}

/** Whether the second of two dishes holds the first: "Kebab Pizza", "Gyros Teller". */
function isServedIn(firstId: string, secondId: string): boolean {
  if (SERVINGS.has(secondId)) {
    return isFood(firstId);
  }
  const isBase = (conceptId: string) => TOPPED_DISHES.has(conceptId) || conceptId === 'salad';
  return hasCategory(firstId, 'dish') && !isBase(firstId) && isBase(secondId);
}

/** Whether `modifierId` qualifies `headId`, which stands where `grammar` puts the main noun. */
export function canModify(headId: string, modifierId: string, grammar: Grammar): boolean {
  if (
    isNaturalHead(headId, modifierId) ||
    (!grammar.isHeadFirst && isServedIn(modifierId, headId))
  ) {
    return true;
  }
  const isExcluded =
    // A speciality's explanation is too long to qualify a noun.
    isSpeciality(modifierId) ||
    isNaturalHead(modifierId, headId) ||
    arePeers(headId, modifierId) ||
    (!grammar.isHeadFirst && isAccompaniment(modifierId, headId, grammar)) ||
    (isFood(headId) && !isFood(modifierId)) ||
    (hasCategory(headId, 'vegetable', 'fruit') && !hasCategory(modifierId, 'seasoning')) ||
    (hasCategory(headId, 'drink') && isMeat(modifierId)) ||
    (headId === 'flavour' && !isIngredient(modifierId));
  return !isExcluded && grammar.joinsSeparateNouns;
}
