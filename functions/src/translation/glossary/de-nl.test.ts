import { translateLine } from '../../../../test/support/translateLine';

// prettier-ignore
test.each([
  ['reads "gebacken" as fried', 'de', 'Gebackene Champignons', 'Fried mushroom'],
  ['adds no cream sauce to sliced turkey', 'de', 'Putengeschnetzeltes', 'Turkey strips'],
  ['reads a fruit ragout as a compote', 'de', 'Waffel mit Beerenragout', 'Waffle with compote'],
  ['reads a fruit roulade as a cake', 'de', 'Erdbeerroulade', 'Swiss roll'],
  ['reads "Halbe" before a food as half', 'de', 'Halbe Avocado', 'Half avocado'],
  ['reads a lone "Halbe" as a beer', 'de', 'Halbe', 'Half litre of beer'],
  ['does not take an everyday soup for a Polish speciality', 'de', 'Gurkensuppe', 'Cucumber soup'],
  ['says that a wheat beer has no alcohol', 'de', 'Weizen alkoholfrei', 'Alcohol-free beer'],
  ['does not read "Schw." before a mixer as pork', 'de', 'Schw. Bitter Lemon', 'Bitter lemon'],
  ['reads a curry with a casing as a sausage', 'de', 'Curry mit Darm', 'Curry sausage'],
  ['reads "Sauce Tatar" as a sauce', 'de', 'Fisch mit Sauce Tatar', 'Fish with tartar sauce'],
  ['finds no cabbage in the name of a fish', 'de', 'Köhlerfilet', 'Pollock'],
  ['finds no dish in the name of a utensil', 'de', 'Kartoffelstampfer', 'Kitchen utensil'],
  ['reads "Indisch" as Indonesian', 'nl', 'Indische kip', 'Indonesian chicken'],
  ['reads "geroosterd" as roast', 'nl', 'Geroosterde eend', 'Roast duck'],
  ['names no veal in a Dutch wienerschnitzel', 'nl', 'Wienerschnitzel', 'Schnitzel'],
  ["does not read a calf's tongue as a sole", 'nl', 'Kalfstong', 'Tongue'],
  ['does not read a coupe of champagne as a sundae', 'nl', 'Coupe champagne', 'Champagne'],
  ['names no beer in a plain stew', 'nl', 'Stoofvlees', 'Stew'],
  ['reads a tub of curry as ketchup', 'nl', 'Beker curry', 'Ketchup'],
  ['reads a snack bar order with any word for fries', 'nl', 'Frites oorlog', 'Fries with peanut sauce and mayo'],
  ['does not take an idiom literally', 'nl', 'Hollandse pot', 'Dish of the day'],
  ['reads "pasta" after a spice as a paste', 'nl', 'Chilipasta', 'Paste'],
  ['finds no bread in the name of a mushroom', 'nl', 'Eekhoornbrood', 'Porcini mushrooms'],
  ['finds no oil in the name of a foil', 'nl', 'Sealfolie', 'Cling film'],
])('%s', (_, sourceLanguage, text, expected) => {
  expect(translateLine(text, sourceLanguage)).toBe(expected);
});
