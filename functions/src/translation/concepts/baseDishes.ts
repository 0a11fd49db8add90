import { ANIMALS, getEnglishName, hasCategory, isMeat, LAND_ANIMALS } from './categories';
import varietiesByBaseDish from './baseDishes.json';
import { isSpeciality, indexByMember, SHAPES } from './concepts';

/** The kind of dish of each concept whose display forms also name its usual main ingredient. */
const BASE_DISHES = indexByMember(varietiesByBaseDish);

const MEAT_NAME =
  /\b(?:meat|beef|veal|pork|ham|bacon|sausage|steak|seafood|lamb|chicken|duck|cod|salmon|prawn|mussels)\b/;

export const MEATLESS_ADJECTIVES = new Set(['adj_vegan', 'adj_vegetarian']);

/** What the name of a sweet or a drink means when it is made of a vegetable, meat or fish. */
const SAVOURY_DISHES = new Map([
  ['chocolates', 'nibbles'],
  ['sweets', 'nibbles'],
  ['dessert', 'nibbles'],
  ['brittle', 'crispy_bites'],
  ['lollipop', 'skewer'],
  ['swiss_roll', 'rolls'],
  ['creme_caramel', 'savoury_flan'],
  ['cappuccino', 'cream_soup'],
]);

/** Vegetables that sweets are really made of. */
// prettier-ignore
const SWEET_VEGETABLES = new Set([
  'soy', 'tofu', 'sweet_potato', 'taro', 'yam', 'cassava', 'red_bean_paste', 'mung_beans', 'corn',
  'pumpkin', 'carrot', 'avocado', 'chilli', 'truffle',
]);

/** These take vegetables as sweets too, and so change only with meat or fish: "pudin de pescado". */
const MEAT_DISHES = new Map([
  ...SAVOURY_DISHES,
  ['cake', 'pie'],
  ['layer_cake', 'pie'],
  ['pudding', 'terrine'],
  ['it_cannolo', 'rolls'],
  ['doughnut', 'fritters'],
  ['cone', 'nibbles'],
  ['cocktail', 'salad'],
]);

/** What a dish's name means when it is made of a vegetable: "polpette di melanzane". */
const VEGETABLE_DISHES = new Map([
  ...SAVOURY_DISHES,
  ['meatballs', 'balls'],
  ['meat_patty', 'fritters'],
]);

/** Vegetables that season a meat dish and never replace its meat. */
// prettier-ignore
const GARNISHES = new Set([
  'tomato', 'onion', 'spring_onion', 'garlic', 'chilli', 'white_radish', 'truffle',
]);

const CHEESE_DISHES = new Map([...SAVOURY_DISHES].filter(([dishId]) => dishId !== 'creme_caramel'));

function replacesMainIngredient(dishId: string, modifierId: string): boolean {
  if (MEATLESS_ADJECTIVES.has(modifierId)) {
    return impliesMeat(dishId);
  }
  // A cut stays one of its animal whatever it is stuffed with.
  if (isMeat(dishId)) {
    return ANIMALS.has(modifierId);
  }
  if (LAND_ANIMALS.has(modifierId) && /\bmeat\b/.test(getEnglishName(dishId))) {
    return false;
  }
  if (impliesMeat(dishId) && GARNISHES.has(modifierId)) {
    return false;
  }
  return (
    hasCategory(modifierId, 'meat', 'cut', 'vegetable', 'fruit') ||
    (hasCategory(modifierId, 'cheese') && isSpeciality(dishId))
  );
}

function findBaseDish(dishId: string, modifierId: string): string | undefined {
  if (BASE_DISHES.has(dishId)) {
    return replacesMainIngredient(dishId, modifierId) ? BASE_DISHES.get(dishId) : undefined;
  }
  // A lollipop with a heart has only its shape.
  if (isMeat(modifierId) && !SHAPES.has(modifierId)) {
    return MEAT_DISHES.get(dishId);
  }
  if (hasCategory(modifierId, 'cheese')) {
    return CHEESE_DISHES.get(dishId);
  }
  const keepsDish = (SAVOURY_DISHES.has(dishId) ? SWEET_VEGETABLES : GARNISHES).has(modifierId);
  return hasCategory(modifierId, 'vegetable') && !keepsDish
    ? VEGETABLE_DISHES.get(dishId)
    : undefined;
}

/** Whether the explanation of the speciality `dishId` names the animal that it is usually made of. */
export function impliesMeat(dishId: string): boolean {
  return isSpeciality(dishId) && MEAT_NAME.test(getEnglishName(dishId));
}

/** Returns what `dishId` is when made of `modifierId`: "stinco di agnello" is no pork shank. */
export function getBaseDish(dishId: string, modifierId: string): string {
  const baseId = findBaseDish(dishId, modifierId);
  if (!baseId) {
    return dishId;
  }
  // Angus beef is still the beef of a speciality's explanation.
  const name = getEnglishName(modifierId);
  const ingredient = isSpeciality(dishId) ? name.replace(/^.* (?=beef$|pork$)/, '') : name;
  return getEnglishName(dishId).includes(ingredient) ? dishId : baseId;
}
