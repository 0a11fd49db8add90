import { translateLine } from '../../../../test/support/translateLine';

test.each([
  [
    'reads a flavour after an unknown word as its ingredient',
    'de',
    'Zorvita Kirsche',
    'Zorvita with cherries',
  ],
  [
    'reads a filling after an unknown main noun as its ingredient',
    'es',
    'GIRANDOLES QUESO',
    'GIRANDOLES with cheese',
  ],
  [
    'keeps a fruit that is sold loose as the product',
    'de',
    'Zorvita Birne lose',
    'Zorvita loose pear',
  ],
  ['keeps a fruit after a short code as the product', 'de', 'ZRV BANANE', 'ZRV banana'],
  ['keeps the last part of a compound as the product', 'de', 'Zillertalbirne', 'Zillertal pear'],
  [
    'reads a meat after an unknown abbreviation as its ingredient',
    'de',
    'ZORVITA ZRV. ENTE',
    'ZORVITA ZRV. with duck',
  ],
])('%s', (_, sourceLanguage, text, expected) => {
  expect(translateLine(text, sourceLanguage)).toBe(expected);
});
