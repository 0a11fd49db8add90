import { GLOSSARIES } from '../glossaries';

export type WordClass = 'noun' | 'adjective' | 'portion' | 'connector' | 'number';

export const ADJECTIVE_PREFIX = 'adj_';
/** "di", "de", "vom": joins two nouns into a compound. */
export const OF_CONNECTOR = 'link_of';
/** "alla", "à la": means "with" before an ingredient and nothing before an adjective. */
export const STYLE_CONNECTOR = 'link_style';
export const WITH_CONNECTOR = 'link_with';
export const WITHOUT_CONNECTOR = 'link_without';
export const AND_CONNECTOR = 'link_and';
export const CONJUNCTIONS = [AND_CONNECTOR, 'link_or'];
export const ARTICLE = 'link_the';
/** The connectors that tills leave out of a phrase. */
export const OMITTED_CONNECTORS = new Set([
  OF_CONNECTOR,
  STYLE_CONNECTOR,
  ARTICLE,
  'link_for',
  'link_in',
]);

/** Dishes that a qualifying noun tops or fills: a ham pizza is a pizza with ham, not made of it. */
// prettier-ignore
export const TOPPED_DISHES = new Set([
  'pizza', 'sandwich', 'toasted_sandwich', 'toast', 'bread_roll', 'baguette', 'bagel', 'wrap',
  'croissant', 'burger', 'cheeseburger', 'omelette', 'pancakes', 'crepe', 'waffle', 'pasta',
  'spaghetti', 'noodles', 'rice', 'fried_rice', 'risotto', 'fries', 'nachos', 'caesar_salad',
  'penne', 'tagliatelle', 'linguine', 'rigatoni', 'gnocchi', 'focaccia', 'ciabatta', 'bruschetta',
  'calzone', 'scrambled_eggs', 'baked_potato', 'pita',
]);

/** Nouns that are the main one after any food: "Döner Teller". */
export const SERVINGS = new Set([
  'plate',
  'combination_plate',
  'platter',
  'sharing_board',
  'menu',
  'selection',
]);

/** Products that consist of the fruit or spice in their name, which only flavours other foods. */
// prettier-ignore
export const EXTRACTS = new Set([
  'juice', 'nectar', 'syrup', 'wine', 'liqueur', 'schnapps', 'fruit_brandy', 'oil', 'vinegar', 'jam',
  'compote', 'puree', 'pulp', 'chutney', 'flour', 'salad', 'soup', 'butter', 'honey', 'jelly',
]);

/** Dishes that accompany the noun before them and never qualify it: "poulet frites". */
// prettier-ignore
export const SIDE_DISHES = new Set([
  'fries', 'mashed_potato', 'roast_potatoes', 'fried_potatoes', 'boiled_potatoes', 'potato_wedges',
  'green_salad', 'side_salad', 'raw_vegetables',
]);

/** Dishes whose names keep the English word order in every language: "bacon burger". */
// prettier-ignore
export const TRAILING_DISHES = new Set([
  'burger', 'cheeseburger', 'wrap', 'bagel', 'curry', 'nuggets', 'poke_bowl', 'cheesecake', 'muffin',
  'brownie', 'sushi_roll', 'nigiri', 'sashimi', 'tempura', 'nachos', 'vindaloo', 'korma',
  'tikka_masala', 'biryani', 'pakora', 'samosa', 'naan', 'kebab', 'shawarma', 'ramen', 'grain_bowl',
]);

/** Nouns that the next noun qualifies even within a list of ingredients: "sauce citron". */
// prettier-ignore
export const QUALIFIED_NOUNS = new Set([
  'sauce', 'dip', 'dressing', 'cream', 'oil', 'juice', 'syrup', 'jam', 'puree', 'flavour', 'seeds',
  'leaves', 'fillet', 'steak', 'loin', 'breast', 'leg', 'wings', 'ribs', 'chop', 'escalope',
  'medallions', 'skewer', 'tartare', 'carpaccio', 'meat', 'fish', 'ice_cream', 'sorbet', 'mousse',
  'reduction',
]);

/** Products sold in flavours: an ingredient after their brand is not the product ("Tuc bacon"). */
// prettier-ignore
export const FLAVOURED_PRODUCTS = new Set([
  'crisps', 'tortilla_chips', 'corn_puffs', 'crackers', 'crispbread', 'chocolate', 'chocolate_bar',
  'chocolates', 'biscuits', 'wafers', 'sweets', 'chewing_gum', 'throat_lozenges', 'ice_cream',
  'cream_cheese', 'instant_noodles', 'cereal', 'baby_food',
  'cat_food', 'dog_food', 'snus', 'gummy_sweets', 'liquorice', 'yoghurt', 'pudding', 'spices', 'soup',
  'pizza', 'cereal_bar', 'protein_bar', 'snack_cakes', 'rice_cakes', 'stock_cubes', 'snack',
  'sausage', 'baby_formula', 'roasted_seaweed', 'sunflower_seeds', 'popcorn', 'bread', 'ice_lolly',
  'rice_crackers', 'pretzel_sticks', 'snack_bar', 'mints', 'jelly', 'drinking_yoghurt', 'cigarettes',
  'turnover', 'compote', 'breadsticks', 'rusks', 'dessert', 'brioche', 'ready_meal', 'seasoning_mix',
]);

/** Products that look like a dish on a receipt, so that their brand is always explained. */
export const PET_FOODS = new Set(['cat_food', 'dog_food', 'pet_food']);

/** Nouns that give a product's shape but not its purpose: "Ariel capsules". */
// prettier-ignore
export const PRODUCT_FORMS = new Set([
  'paste', 'powder', 'gel', 'spray', 'capsules', 'tablets', 'drops', 'foam', 'sticks', 'balls',
  'rolls', 'rings', 'strips', 'cubes', 'flakes', 'leaves', 'heart', 'flavour', 'selection', 'duo',
  'trio', 'bag', 'packaging', 'refill', 'top_up', 'protein', 'vitamins',
]);

/** Nouns that say nothing, or suggest a wrong product, unless another noun is known. */
// prettier-ignore
export const SHAPES = new Set([
  'balls', 'rolls', 'rings', 'cubes', 'flakes', 'leaves', 'heart', 'crust', 'duo', 'trio', 'halves',
]);

/** Seasonings and plant parts that are themselves the product in "Pizza Gewürz" or "lemon zest". */
// prettier-ignore
export const SEASONING_PRODUCTS = new Set(['spices', 'seasoning_mix', 'salt', 'seeds', 'zest']);

/** Beers that bills name by their colour alone. */
export const BEER_STYLES = new Set(['lager', 'dark_beer', 'amber_beer']);

/** Places and things that wines, beers and dishes are named after. */
// prettier-ignore
export const NAMESAKES = new Set([
  'bridge', 'castle', 'palace', 'tower', 'church', 'monastery', 'garden', 'cave', 'beach',
  'flowers', 'plant', 'park', 'cathedral', 'opera', 'observation_deck', 'gallery', 'temple',
  'theatre', 'hotel', 'railway_station', 'boat', 'dog', 'night', 'day', 'minutes', 'festival', 'spa',
]);

/** As a line's only word, these name a dish or a drink more often than a fare or an admission. */
// prettier-ignore
export const HOUSE_NAMES = new Set([
  'bike', 'car', 'motorbike', 'scooter', 'boat', 'caravan', 'cabin', 'airport', 'railway_station',
  'bridge', 'tunnel', 'motorway', 'tower', 'castle', 'palace', 'temple', 'church', 'garden', 'park', 'cave',
  'beach', 'stadium', 'festival', 'opera', 'dog', 'weekend', 'torch', 'mirror', 'hammer', 'hand_fan',
  'fireworks', 'gondola_ride', 'sledge', 'climbing', 'hike', 'holiday_cottage', 'fuel_pump',
]);

/** Drinks that are no ingredient, and whose names also describe a food: "patate americane". */
// prettier-ignore
export const NON_INGREDIENT_DRINKS = new Set([
  'americano', 'cortado', 'macchiato', 'ristretto', 'it_marocchino', 'at_melange', 'at_brauner',
  'margarita', 'mimosa', 'paloma', 'bellini', 'hugo', 'cosmopolitan', 'negroni', 'old_fashioned',
  'fr_diabolo', 'long_drink', 'be_dubbel', 'be_tripel', 'be_saison_beer', 'shandy',
]);

/** Concepts that are not what the parts of their ids say together: a warm sauce is no hot sauce. */
// prettier-ignore
export const IDIOMS = new Set([
  'hot_sauce', 'white_sausage', 'pepper_paste', 'custard_apple', 'rose_apple', 'lemon_sole',
  'water_spinach', 'meat_salad', 'butter_chicken', 'sour_soup', 'short_ribs', 'bitter_lemon',
  'long_drink', 'baked_beans', 'mustard_greens',
]);

/** Inverts a table that lists, for a concept, other concepts separated by `|`. */
export function indexByMember(table: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(table).flatMap(([conceptId, memberIds]) =>
      memberIds.split('|').map(memberId => [memberId, conceptId] as const),
    ),
  );
}

const SPECIALITY_PREFIX = /^[a-z]{2}_/;

function readWordClass(conceptId: string): WordClass {
  if (conceptId.startsWith(ADJECTIVE_PREFIX)) {
    return 'adjective';
  }
  if (conceptId.startsWith('link_')) {
    return 'connector';
  }
  if (conceptId.startsWith('number_')) {
    return 'number';
  }
  return conceptId.startsWith('portion_') ? 'portion' : 'noun';
}

const WORD_CLASSES = new Map(
  Object.keys(GLOSSARIES.en.entries).map(conceptId => [conceptId, readWordClass(conceptId)]),
);

export function getWordClass(conceptId: string): WordClass {
  return WORD_CLASSES.get(conceptId) ?? 'noun';
}

export function isSpeciality(conceptId: string): boolean {
  return SPECIALITY_PREFIX.test(conceptId);
}

/** Returns the local name in a speciality's id ("pad kra pao" for `th_pad_kra_pao`), or null. */
export function getSpecialityName(conceptId: string): string | null {
  return isSpeciality(conceptId)
    ? conceptId.replace(SPECIALITY_PREFIX, '').replaceAll('_', ' ')
    : null;
}
