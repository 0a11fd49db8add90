import { translateLine } from '../../../test/support/translateLine';
import { translateLines } from './translateLines';

// prettier-ignore
test.each([
  ['keeps a drink that names a dish as printed', 'fr', 'Salade Bellini', 'Salad Bellini'],
  ['keeps a cake that names a dish as printed', 'fr', 'Salade Charlotte', 'Salad Charlotte'],
  ['keeps a lone vehicle as printed', 'es', 'Bicicleta', 'Bicicleta'],
  ['keeps a wine region after a food as printed', 'fr', 'Cèpes de Bordeaux', 'Porcini mushrooms de Bordeaux'],
  ['keeps an adjective in the name of a wine', 'fr', 'Château Zorvita Noir', 'Château Zorvita Noir wine'],
  ['keeps a colour in the name of a vineyard', 'de', 'Riesling vom Roten Zorvita', 'Riesling wine vom Roten Zorvita'],
  ['keeps a short part of a foreign name in katakana', 'ja', 'ジャン・マルク', 'ジャン・マルク'],
  ['finds no word inside a foreign name in katakana', 'ja', 'ピエール', 'ピエール'],
  ['reads the colour of a wine after a food as a colour', 'fr', 'Magret rosé', 'Pink duck breast'],
  ['reads a goat beside a vegetable as cheese', 'es', 'Espinacas con cabra', 'Spinach with goat cheese'],
  ['reads a goat in a curry as meat', 'fr', 'Curry de chèvre', 'Goat curry'],
  ['reads a sheep after a cheese as milk', 'it', 'Ricotta di pecora', "Sheep's milk ricotta"],
  ['prefers a whole ingredient to a listed dish', 'fr', 'Tarte aux fruits de mer', 'Tart with seafood'],
  ['distinguishes sourdough from yeast', 'fr', 'Crackers de levain', 'Sourdough crackers'],
  ['replaces the usual meat of a speciality', 'de', 'Hirsch Sauerbraten', 'Venison roast joint'],
  ['replaces that meat after a connector', 'de', 'Rendang mit Huhn', 'Curry with chicken'],
  ['removes that meat from a vegan dish', 'fr', 'Blanquette végane', 'Vegan stew'],
  ['reads a sweet that is made of meat as a savoury', 'fr', 'Sucette de poulet', 'Chicken skewer'],
  ['keeps a sweet that is made of soy', 'pt', 'Sobremesa de soja', 'Soy dessert'],
  ['restores the flavour of a generic sweet', 'es', 'Cuña de chocolate', 'Chocolate pastry'],
  ['restores the way of cooking a generic fish', 'es', 'Rosada a la plancha', 'Grilled fish'],
  ['inflects a nationality', 'fr', 'Olives tunisiennes', 'Tunisian olives'],
  ['reads a chopped ingredient as the product', 'it', 'ZORV CUBETTI BACON', 'ZORV chopped bacon'],
  ['reads an adjective that begins a list as a food', 'it', 'Crudo e rucola', 'Cured ham and rocket'],
  ['applies the sense of a sole word beside a size', 'pt', 'Cevada dupla', 'Double barley coffee'],
  ['reads a noun as an adjective after a connector', 'de', 'Spargel mit brauner Soße', 'Asparagus with brown sauce'],
  ['lists the fillings that name a crêpe', 'fr', 'Beurre sucre', 'Butter with sugar'],
])('%s', (_, sourceLanguage, text, expected) => {
  expect(translateLine(text, sourceLanguage)).toBe(expected);
});

test('translates a lone vehicle beside a service', () => {
  const [translation] = translateLines(['Bicicleta', 'Billete de ida'], {
    sourceLanguage: 'es',
    targetLanguage: 'en',
  });
  expect(translation).toBe('Bike');
});

test('shows the broader concept where the target lacks a narrower one', () => {
  expect(translateLine('Chevreuil', 'fr', 'sv')).toBe(translateLine('Cerf', 'fr', 'sv'));
});
