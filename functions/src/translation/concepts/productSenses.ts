import { WEIGHT } from '../text/measures';
import {
  BEERS,
  hasCategory,
  isFood,
  isIngredient,
  isMeat,
  MIXERS,
  TOILETRIES,
  WATERS,
} from './categories';

/** Another meaning of the words for `conceptIds`, which depends on the product of their line. */
export interface ProductSense {
  conceptIds: string[];
  /** Null leaves the word as printed. */
  senseId: string | null;
  fitsProduct: (productId: string) => boolean;
  /** Where the word must stand. A `qualifier` is one word, directly after the product or "of". */
  position?: 'afterProduct' | 'qualifier' | 'last';
  linePattern?: RegExp;
}

const isWater = (productId: string) => WATERS.has(productId);

// prettier-ignore
const MEAT_DISHES = new Set([
  'meat', 'stew', 'ragout', 'goulash', 'curry', 'tagine', 'broth', 'sausage', 'salami', 'leg', 'shoulder',
  'chop', 'ribs', 'roast', 'steak', 'fillet', 'meat_sauce', 'it_tagliata', 'air_dried_beef',
]);

/** An animal's name stands for its cheese, except in "yaourt de chèvre" or "curry de chèvre". */
function listAnimalSenses(cheeseId: string, milkId: string, meatId: string): ProductSense[] {
  const isDairyProduct = (productId: string) =>
    hasCategory(productId, 'dairy', 'cheese') && productId !== 'cream' && !/egg/.test(productId);
  return [
    { conceptIds: [meatId], senseId: milkId, fitsProduct: isDairyProduct, position: 'qualifier' },
    {
      conceptIds: [cheeseId],
      senseId: milkId,
      // Two cheeses in a row are a list of toppings.
      fitsProduct: productId => isDairyProduct(productId) && !hasCategory(productId, 'cheese'),
      position: 'qualifier',
    },
    {
      conceptIds: [cheeseId],
      senseId: meatId,
      fitsProduct: productId => MEAT_DISHES.has(productId),
      position: 'qualifier',
    },
  ];
}

const PRODUCT_SENSES: ProductSense[] = [
  ...listAnimalSenses('goat_cheese', 'goat_milk', 'goat'),
  ...listAnimalSenses('sheep_cheese', 'sheep_milk', 'mutton'),
  ...listAnimalSenses('buffalo_mozzarella', 'buffalo_milk', 'buffalo_meat'),
  // A "tarro" of beer is no jar.
  {
    conceptIds: ['portion_mug', 'portion_jar', 'portion_tube', 'portion_pot'],
    senseId: 'portion_glass',
    fitsProduct: productId => BEERS.has(productId),
  },
  // A "Becher" that is sold by weight is no sundae.
  {
    conceptIds: ['sundae'],
    senseId: 'portion_tub',
    fitsProduct: isFood,
    position: 'afterProduct',
    linePattern: WEIGHT,
  },
  // "Leite integral" is whole milk.
  {
    conceptIds: ['adj_wholegrain'],
    senseId: 'adj_whole',
    fitsProduct: productId => hasCategory(productId, 'dairy', 'drink'),
    position: 'afterProduct',
  },
  // "Nat." is still on water and plain on food.
  {
    conceptIds: ['adj_still'],
    senseId: 'adj_plain',
    fitsProduct: productId => isFood(productId) && !hasCategory(productId, 'drink', 'fruit'),
  },
  // "Dátil sin hueso" has no stone.
  {
    conceptIds: ['adj_boneless'],
    senseId: 'adj_seedless',
    fitsProduct: productId => hasCategory(productId, 'fruit') || productId === 'olives',
  },
  { conceptIds: ['adj_seedless'], senseId: 'adj_boneless', fitsProduct: isMeat },
  // "Rotkohl Glas" is a jar.
  {
    conceptIds: ['portion_glass'],
    senseId: 'portion_jar',
    fitsProduct: productId => hasCategory(productId, 'vegetable', 'sauce', 'meat', 'staple'),
    position: 'afterProduct',
  },
  // A "taça de batata" is no glass.
  {
    conceptIds: ['portion_glass'],
    senseId: 'portion_portion',
    fitsProduct: productId => ['potato', 'fries', 'olives', 'ice_cream'].includes(productId),
  },
  // "Dec." on lentils is hulled, and "bovino adulto" is no ticket.
  {
    conceptIds: ['adj_decaf', 'adj_adult', 'adj_senior', 'adj_student'],
    senseId: null,
    fitsProduct: isIngredient,
  },
  // "+PROT NATILLA" is a custard and no protein powder.
  {
    conceptIds: ['protein'],
    senseId: 'adj_high_protein',
    fitsProduct: productId =>
      hasCategory(productId, 'dish', 'drink', 'dairy', 'cheese') &&
      !productId.startsWith('protein_'),
  },
  // "Milka lait" is no milk.
  {
    conceptIds: ['milk'],
    senseId: 'milk_chocolate',
    fitsProduct: productId => productId === 'chocolate',
    position: 'qualifier',
  },
  // "Crema Nivea" is no dairy cream.
  {
    conceptIds: ['cream'],
    senseId: 'moisturiser',
    fitsProduct: productId => productId === 'toiletries',
  },
  {
    conceptIds: ['shower'],
    senseId: 'shower_gel',
    fitsProduct: productId => TOILETRIES.has(productId),
  },
  // The "jus" of a roast is no juice.
  {
    conceptIds: ['juice'],
    senseId: 'gravy',
    fitsProduct: isMeat,
    position: 'afterProduct',
    linePattern: /\bjus\b/i,
  },
  // A "réduction" after a dish is its sauce.
  {
    conceptIds: ['discount'],
    senseId: 'reduction',
    fitsProduct: isFood,
    position: 'afterProduct',
    linePattern: /r[eéi]du\p{L}+ \p{L}/iu,
  },
  // "Coca spina" is no beer.
  {
    conceptIds: ['draught_beer'],
    senseId: 'adj_draught',
    fitsProduct: productId => MIXERS.has(productId),
    position: 'last',
  },
  // "Mineral mit" and "agua sin" leave out the gas.
  { conceptIds: ['link_with'], senseId: 'adj_sparkling', fitsProduct: isWater, position: 'last' },
  { conceptIds: ['link_without'], senseId: 'adj_still', fitsProduct: isWater, position: 'last' },
];

export const PRODUCT_SENSES_BY_CONCEPT = new Map(
  PRODUCT_SENSES.flatMap(sense => sense.conceptIds).map(conceptId => [
    conceptId,
    PRODUCT_SENSES.filter(sense => sense.conceptIds.includes(conceptId)),
  ]),
);
