import { translateLine } from '../../../../test/support/translateLine';

test.each([
  [
    'prefers the printed colour to that of an appellation',
    'nl',
    'Sancerre Rouge',
    'Sancerre red wine',
  ],
  [
    'reads a colour with a wine measure as wine',
    'it',
    'Zorvita bianco 0,75',
    'Zorvita white wine 0,75',
  ],
  ['reads no colour as wine after another drink', 'de', 'Wermut Rosé', 'Rosé vermouth'],
  ['prefers the printed colour to that of a grape', 'de', 'Primitivo Rosé', 'Primitivo rosé wine'],
  [
    'reads a bracketed colour after a name as wine',
    'pt',
    'Zorvita (Branco)',
    'Zorvita (white wine)',
  ],
  ['reads no colour of other goods as wine', 'de', 'Kerze rot 0,75', 'Red candles 0,75'],
])('%s', (_, sourceLanguage, text, expected) => {
  expect(translateLine(text, sourceLanguage)).toBe(expected);
});
