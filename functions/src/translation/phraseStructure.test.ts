import { translateLine } from '../../../test/support/translateLine';

// prettier-ignore
test.each([
  ['moves a leading "without" behind the dish', 'tr', 'Soğansız Pizza', 'Pizza without onion'],
  ['moves a leading "with" behind the dish', 'fi', 'Hunajalla maustettu lohi', 'Spiced salmon with honey'],
  ['reads an attributive ending as "with"', 'tr', 'Pastırmalı Humus', 'Hummus with pastrami'],
  ['reads no connector in a last noun', 'tr', 'İncir Reçeli', 'Fig jam'],
  ['keeps a qualifier with its case ending', 'hu', 'Csirkemell chilis szósszal', 'Chicken breast with chilli sauce'],
  ['keeps a filling apart from its dish', 'es', 'Calabaza rellena de carne', 'Stuffed pumpkin with meat'],
  ['gives a last way of cooking to the meat', 'ko', '새우버터구이', 'Grilled prawns with butter'],
  ['keeps the connector that ends a form', 'cs', 'Hrachová s chlebem', 'Pea soup with bread'],
  ['reads a topping after an article as a dish', 'fr', 'Le Chèvre', 'With goat cheese'],
  ['splits a compound before the "s" of its head', 'sv', 'Timjansmör', 'Thyme butter'],
])('%s', (_, language, text, expected) => {
  expect(translateLine(text, language)).toBe(expected);
});

// prettier-ignore
test.each([
  ['reads a phrase by its sole sense', 'it', 'Tartufo bianco', 'Ice cream truffle'],
  ['reads that phrase by its words in a dish', 'it', 'Risotto al tartufo bianco', 'Risotto with white truffle'],
  ['reads a lone vegetable cream as a soup', 'es', 'Crema de patata', 'Potato soup'],
  ['reads a vegetable cream beside a dish as no soup', 'es', 'Pulpo con crema de patata', 'Octopus with potato cream'],
  ['replaces the usual meat by one in brackets', 'de', 'Wiener Schnitzel (Pute)', 'Schnitzel (turkey)'],
  ['keeps the meat of a dish beside a garnish', 'ko', '토마토미트볼', 'Tomato meatballs'],
  ['reads the juice of a meat as gravy', 'fr', 'Pigeon et jus', 'Pigeon and gravy'],
  ['reads an adjective that agrees past another as no noun', 'pt', 'Gambas grandes fritas', 'Large fried prawns'],
  ['finds no shorter noun in a rejected one', 'de', 'Zorvitapreis', 'Zorvitapreis'],
  ['joins a reduction with its ingredient', 'fr', 'Canard et réduction cassis', 'Duck with blackcurrant reduction'],
  ['reads a heart after a sweet as no meat', 'fr', 'Sucette cœur', 'Heart lollipop'],
  ['reads a cup of açaí as no drink', 'pt', 'Açaí 500ml', 'Açaí berry 500ml'],
  ['keeps a label of origin as printed', 'cs', 'Pinot Grigio DOC', 'Pinot Grigio wine DOC'],
  ['completes no phrase by a unit', 'it', 'Aglio Rosso Gr. 200', 'Red garlic Gr. 200'],
  ['completes a fragment to no other goods', 'pt', 'AZEITE COMP', 'Olive oil COMP'],
  ['completes a fragment to no other dish', 'es', 'CALLOS CERDO MONT.', 'Pork tripe MONT.'],
])('%s', (_, language, text, expected) => {
  expect(translateLine(text, language)).toBe(expected);
});

// prettier-ignore
test.each([
  ['finds an English phrase in another language', 'id', 'ZORVITA AIR FRESHENER', 'ZORVITA ambientador'],
  ['reads English words in their own order', 'id', 'White Peach Jelly', 'Gelatina de melocotón blanco'],
  ['keeps an accented word out of English', 'fr', 'Thé lemon ginger', 'Té con limón y jengibre'],
  ['reads a local word as no foreign abbreviation', 'hr', 'Sir Cheddar Mature', 'Queso cheddar curado'],
  ['merges a temperature into no idiom', 'sv', 'Varm sås', 'Salsa caliente'],
])('%s', (_, language, text, expected) => {
  expect(translateLine(text, language, 'es')).toBe(expected);
});
