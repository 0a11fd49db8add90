import { translateLine } from '../../../../test/support/translateLine';
import { translateLines } from '../translateLines';

test.each([
  ['rejects a completion that other words outweigh', 'it', 'CROST.', 'CROST.'],
  [
    'rejects a listed noun before a dot if commoner words begin with it',
    'it',
    'Bis. Zorvita cacao',
    'Bis. Zorvita cocoa',
  ],
  [
    'keeps a listed noun before the dot that ends a sentence',
    'es',
    'Mermelada de higo.',
    'Fig jam',
  ],
  [
    'rejects a short noun in the last column',
    'es',
    'ZORVITA ROPA BLA/COL',
    'ZORVITA clothing BLA/COL',
  ],
  ['completes a dotted brand', 'de', 'Oetting.', 'Oetting. beer'],
  ['reads a brand in its substitute spelling', 'de', 'ROTKAEPPCHEN', 'ROTKAEPPCHEN sparkling wine'],
  ['splits two words that lost their space', 'it', 'DADICLASSICO', 'Classic stock cubes'],
  ['splits a capitalised word before a code', 'pl', 'ŚmietankaZRV', 'Cream ZRV'],
  ['restores a lost first letter', 'de', 'moothie', 'Smoothie'],
  ['corrects an inner letter of a word of eight', 'fr', 'Tiramusu', 'Tiramisu'],
  ['removes no letter from a word of eight', 'fr', 'Original Zorvita', 'Original Zorvita'],
  ['keeps a unit before its number as printed', 'it', 'GOCCIOLE GR500', 'GOCCIOLE biscuits GR500'],
  ['completes no later abbreviation to a brand', 'de', 'Zorvita Oetting.', 'Zorvita Oetting.'],
])('%s', (_, sourceLanguage, text, expected) => {
  expect(translateLine(text, sourceLanguage)).toBe(expected);
});

test('completes the last word of the lines that fill the width of their till', () => {
  const texts = ['Zorvita Saft Himbe', 'Zorvita Zorvitanus', 'Zorvita Zorvitella'];
  const [translation] = translateLines(texts, { sourceLanguage: 'de', targetLanguage: 'en' });
  expect(translation).toBe('Zorvita raspberry juice');
});
