import { translateLine } from '../../../../test/support/translateLine';

test.each([
  ['reads no food beside a technical measure', 'fr', 'COUDE ZORVITA 125MM', 'COUDE ZORVITA 125MM'],
  ['reads no dish in a toiletry', 'es', 'Magdalena champú', 'Magdalena shampoo'],
  [
    'reads no platter that is sold by the litre',
    'es',
    'FUENTE ZORVITA 1,5L',
    'FUENTE ZORVITA 1,5L',
  ],
  [
    'keeps the meat of a broth that is sold by the litre',
    'es',
    'Caldo de ternera 1L',
    'Beef broth 1L',
  ],
  [
    'reads no dessert in the name of a tea',
    'de',
    'Teekanne Apfelstrudel',
    'Teekanne Apfelstrudel tea',
  ],
  ['reads no abbreviation without its dot in a name', 'fr', 'Sir Zorvita', 'Sir Zorvita'],
  ['reads no noun of two letters after a weight', 'fr', 'LASAGNES 400G BF', 'Lasagne 400G BF'],
  ['keeps a shape beside an unknown word as printed', 'es', 'PERLAS ZORVITA', 'PERLAS ZORVITA'],
])('%s', (_, sourceLanguage, text, expected) => {
  expect(translateLine(text, sourceLanguage)).toBe(expected);
});
