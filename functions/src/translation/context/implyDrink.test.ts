import { translateLine } from '../../../../test/support/translateLine';

test.each([
  ['reads a name with a spirit measure as spirits', 'de', 'Zorvita 2cl', 'Zorvita spirits 2cl'],
  ['reads a name with a vintage as wine', 'fr', 'Zorvita 2016', 'Zorvita wine 2016'],
  ['reads a dry name as wine', 'de', 'Zorvita trocken', 'Zorvita dry wine'],
  ['reads a name on draught as beer', 'de', 'Zorvita vom Fass', 'Zorvita draught beer'],
  ['reads a name in centilitres as a drink', 'fr', 'Zorvita 25cl', 'Zorvita drink 25cl'],
  ['reads no drink into millilitres', 'fr', 'Zorvita 250ml', 'Zorvita 250ml'],
  ['reads no vintage on a line in capitals', 'fr', 'ZORVITA 2016', 'ZORVITA 2016'],
  ['reads a name with a beer colour as beer', 'fr', 'Zorvita blonde', 'Zorvita pale beer'],
  [
    'reads a fruit with a name and litres as a drink',
    'de',
    'Zorvita Zitrone 1l',
    'Zorvita lemon drink 1l',
  ],
  [
    'reads a fruit with a name and millilitres as a flavour',
    'de',
    'Zorvita Pfirsich 200ml',
    'Zorvita peach flavour 200ml',
  ],
  [
    'reads a still name in litres as water',
    'es',
    'Zorvita sin gas 1,5L',
    'Zorvita still water 1,5L',
  ],
])('%s', (_, sourceLanguage, text, expected) => {
  expect(translateLine(text, sourceLanguage)).toBe(expected);
});
