import { translateLine } from '../../../../test/support/translateLine';

test.each([
  [
    'joins a phrase across a maker and a weight',
    'pl',
    'PESTKI ZORVITA 200g DYNI',
    'Pumpkin seeds ZORVITA 200g',
  ],
  [
    'joins a phrase whose words mean other things alone',
    'pt',
    'MANTEIGA ZORVITA AMENDOIM',
    'Peanut butter ZORVITA',
  ],
  ['joins an adjective on the other side of its noun', 'nl', 'Tomaten gezeefd', 'Sieved tomatoes'],
  ['does not join a word in brackets', 'de', 'Kakao (Milch)', 'Cocoa (milk)'],
  ['reads a phrase without its connector', 'es', 'FIGURITAS MERLUZA', 'Fish fingers'],
  ['reads a short inflected word within a phrase', 'it', 'NOCI MOSC.', 'Nutmeg'],
  ['makes no adjective the main noun', 'es', 'QUESO CREMOSO', 'Creamy cheese'],
  ['restores no connector after an initial', 'es', 'B. GELATINA', 'B. jelly'],
])('%s', (_, sourceLanguage, text, expected) => {
  expect(translateLine(text, sourceLanguage)).toBe(expected);
});
