import { getSpecialityName } from './concepts';
import { GLOSSARIES } from './glossaries';

/** `general` words, such as "set menu" or "discount", occur on every kind of receipt. */
export type Category = 'general' | 'dish' | 'ingredient' | 'flavour' | 'household' | 'other';

/** The master list is ordered by subject. Each of these ids starts a section of one category. */
const SECTION_STARTS: Record<string, Category> = {
  drink: 'dish',
  meat: 'ingredient',
  fruit: 'flavour',
  sauce: 'ingredient',
  soup: 'dish',
  bag: 'general',
  toilet_paper: 'household',
  clothing: 'other',
  service: 'general',
};

function indexCategories(): Map<string, Category> {
  const categories = new Map<string, Category>();
  let category: Category = 'general';
  for (const conceptId of Object.keys(GLOSSARIES.en.entries)) {
    category = SECTION_STARTS[conceptId] ?? category;
    categories.set(conceptId, getSpecialityName(conceptId) === null ? category : 'dish');
  }
  return categories;
}

const CATEGORIES = indexCategories();

export function getCategory(conceptId: string): Category {
  return CATEGORIES.get(conceptId) ?? 'general';
}

export function isIngredient(conceptId: string): boolean {
  return ['ingredient', 'flavour'].includes(getCategory(conceptId));
}

export function isFood(conceptId: string): boolean {
  return getCategory(conceptId) === 'dish' || isIngredient(conceptId);
}
