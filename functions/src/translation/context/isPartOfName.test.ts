import { translateLine } from '../../../../test/support/translateLine';

test.each([
  [
    'reads no cheese beside an appellation',
    'it',
    'Pecorino Zorvita IGT',
    'Pecorino Zorvita IGT wine',
  ],
  [
    'reads no meat in an alcohol-free name',
    'de',
    'Zorvita Hirsch alkoholfrei',
    'Zorvita Hirsch alcohol-free drink',
  ],
  ['reads no food in the name of a wine', 'it', 'Merlot La Mora', 'Merlot wine La Mora'],
  ['keeps a named landmark as printed', 'es', 'Catedral de Zorvita', 'Catedral de Zorvita'],
  ['reads no clothing that is made of a food', 'es', 'Camisa de limón', 'Camisa of lemon'],
])('%s', (_, sourceLanguage, text, expected) => {
  expect(translateLine(text, sourceLanguage)).toBe(expected);
});
