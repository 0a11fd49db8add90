import { GLOSSARIES } from '../glossaries';
import { getDisplayText } from '../parseEntry';

/**
 * A `cut` is a piece or preparation of any animal, and a `staple` is sold alone and as a flavour.
 * `general` words, such as "set menu" or "discount", occur on every kind of receipt.
 */
// prettier-ignore
export type Category =
  | 'meat' | 'cut' | 'vegetable' | 'fruit' | 'seasoning' | 'sauce' | 'dairy' | 'cheese' | 'staple'
  | 'drink' | 'dish' | 'household' | 'other' | 'general';

/** The master list is ordered by subject. Each of these ids starts a section of one category. */
// prettier-ignore
const SECTION_STARTS: Record<string, Category> = {
  drink: 'drink', meat: 'meat', steak: 'cut', mixed_mince: 'meat', seaweed: 'vegetable',
  croquettes: 'dish', sweet_potato: 'vegetable',
  fruit: 'fruit', herbs: 'seasoning', sauce: 'sauce', milk: 'dairy', cheese: 'cheese',
  omelette: 'dish', barley: 'staple', pasta: 'dish', chocolate: 'staple', chocolate_bar: 'dish',
  caramel: 'staple', sweets: 'dish', honey: 'staple', spread: 'dish', sugar: 'staple',
  flour: 'dish', bag: 'general', toilet_paper: 'household', clothing: 'other', item: 'general',
  ticket: 'other', person: 'general', dog: 'other', service: 'general', de_currywurst: 'dish',
};

const CONCEPT_IDS = Object.keys(GLOSSARIES.en.entries);

function indexCategories(): Map<string, Category> {
  const categories = new Map<string, Category>();
  let category: Category = 'general';
  for (const conceptId of CONCEPT_IDS) {
    category = SECTION_STARTS[conceptId] ?? category;
    categories.set(conceptId, category);
  }
  return categories;
}

const CATEGORIES = indexCategories();

export function getCategory(conceptId = ''): Category {
  return CATEGORIES.get(conceptId) ?? 'general';
}

export function hasCategory(conceptId: string | undefined, ...categories: Category[]): boolean {
  return categories.includes(getCategory(conceptId));
}

export function isIngredient(conceptId?: string): boolean {
  return isFood(conceptId) && !hasCategory(conceptId, 'dish', 'drink');
}

/** Whether the concept may be the flavour of a food or the scent of a household product. */
export function isFlavour(conceptId?: string): boolean {
  return hasCategory(conceptId, 'fruit', 'seasoning', 'staple');
}

export function isMeat(conceptId?: string): boolean {
  return hasCategory(conceptId, 'meat', 'cut');
}

export function isFood(conceptId?: string): boolean {
  const category = getCategory(conceptId);
  return category !== 'general' && category !== 'household' && category !== 'other';
}

export function isSolidFood(conceptId?: string): boolean {
  return hasCategory(conceptId, 'dish', 'meat', 'cut', 'cheese');
}

export function isPizza(conceptId: string): boolean {
  return conceptId.includes('pizza') || conceptId === 'calzone';
}

/** Lists the ids of the master list from `firstId` to `lastId`, inclusive. */
function listSection(firstId: string, lastId: string): Set<string> {
  return new Set(CONCEPT_IDS.slice(CONCEPT_IDS.indexOf(firstId), CONCEPT_IDS.indexOf(lastId) + 1));
}

export const WATERS = listSection('water', 'flavoured_water');
export const MIXERS = listSection('soda_water', 'pressed_juice');
export const BEERS = listSection('beer', 'fruit_beer');
export const WINES = listSection('wine', 'tempranillo');
export const SPIRITS = listSection('spirits', 'digestif');
export const LAND_ANIMALS = listSection('meat', 'snails');
export const ANIMALS = new Set([...LAND_ANIMALS, ...listSection('fish', 'jellyfish')]);
export const TOILETRIES = listSection('toiletries', 'wet_wipes');
export const GOODS = listSection('clothing', 'photo');
export const LANDMARKS = listSection('gallery', 'garden');
export const SIZE_ADJECTIVES = new Set([
  ...listSection('adj_small', 'adj_giant'),
  'adj_double',
  'adj_family',
]);
export const ORIGIN_ADJECTIVES = listSection('adj_galician', 'adj_surinamese');
export const APPEARANCE_ADJECTIVES = listSection('adj_red', 'adj_flat');
export const COOKING_ADJECTIVES = listSection('adj_crispy', 'adj_seedless');
export const COSMETIC_ADJECTIVES = listSection('adj_sensitive', 'adj_anti_dandruff');

const ENGLISH_NAMES = new Map(
  Object.entries(GLOSSARIES.en.entries).map(([conceptId, entry]) => [
    conceptId,
    getDisplayText(entry),
  ]),
);

export function getEnglishName(conceptId: string): string {
  return ENGLISH_NAMES.get(conceptId) ?? '';
}
