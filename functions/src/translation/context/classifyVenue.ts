import { GOODS, hasCategory, isFood, isPizza } from '../concepts/categories';
import { HOUSE_NAMES } from '../concepts/concepts';
import type { Analysis } from '../matching/selectAnalysis';
import { getConceptId, isNoun, isUnknownWord, type Venue } from '../matching/term';
import type { IndexedLine } from '../text/indexLine';
import { TECHNICAL_MEASURE, WEIGHT } from '../text/measures';
import { isPizzaName } from './implyPizza';

const MIN_LINE_COUNT = 3;
const MIN_NON_FOOD_SHARE = 0.7;
const MIN_GROCERY_SHARE = 0.3;
const MIN_RESTAURANT_SHARE = 0.6;

export interface AnalyzedLine extends Analysis {
  line: IndexedLine;
}

type ItemKind =
  'pizzaName' | 'served' | 'packaged' | 'otherFood' | 'nonFood' | 'service' | 'unknown';

function classifyItem({ line: { text }, terms }: AnalyzedLine): ItemKind {
  if (TECHNICAL_MEASURE.test(text)) {
    return 'nonFood';
  }
  const products = terms.filter(term => (isNoun(term) || term.productId) && !term.isGuess);
  const hasProduct = (predicate: (conceptId: string) => boolean) =>
    products.some(term => predicate(getConceptId(term)));
  if (hasProduct(id => hasCategory(id, 'household') || GOODS.has(id))) {
    return hasProduct(isFood) && terms.some(isUnknownWord) ? 'unknown' : 'nonFood';
  }
  if (WEIGHT.test(text)) {
    return 'packaged';
  }
  // A till that prints the word "pizza" does so for every pizza, so its "Salami" is none.
  if (!/piz/i.test(text) && (hasProduct(isPizza) || isPizzaName(text, terms))) {
    return 'pizzaName';
  }
  if (hasProduct(id => hasCategory(id, 'dish', 'drink', 'meat', 'cut'))) {
    return 'served';
  }
  if (hasProduct(isFood)) {
    return 'otherFood';
  }
  const isService = hasProduct(id => hasCategory(id, 'other') && !HOUSE_NAMES.has(id));
  return isService ? 'service' : 'unknown';
}

function classifyByGoods(kinds: ItemKind[]): Venue {
  if (kinds.length < MIN_LINE_COUNT) {
    return 'unknown';
  }
  const getShare = (...selectedKinds: ItemKind[]) =>
    kinds.filter(kind => selectedKinds.includes(kind)).length / kinds.length;
  if (getShare('nonFood') >= MIN_NON_FOOD_SHARE) {
    return 'nonFoodShop';
  }
  if (getShare('nonFood', 'packaged') >= MIN_GROCERY_SHARE) {
    return 'grocery';
  }
  if (getShare('served', 'pizzaName') < MIN_RESTAURANT_SHARE) {
    return 'unknown';
  }
  return kinds.includes('pizzaName') && getShare('nonFood', 'packaged') === 0
    ? 'pizzeria'
    : 'restaurant';
}

/** Infers the kind of business from all `lines` of its receipt. */
export function classifyVenue(lines: AnalyzedLine[]): Venue {
  const kinds = lines.map(classifyItem);
  const venue = classifyByGoods(kinds.filter(kind => kind !== 'unknown' && kind !== 'service'));
  return venue === 'unknown' && kinds.includes('service') ? 'services' : venue;
}
