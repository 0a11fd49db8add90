import { translateLines } from '../translateLines';

function translateFirstLine(texts, sourceLanguage) {
  return translateLines(texts, { sourceLanguage, targetLanguage: 'en' })[0];
}

test('reads a word as a drink on the bill of a bar', () => {
  expect(translateFirstLine(['Noisette', 'Croissant', 'Limonade'], 'fr')).toBe(
    'Espresso macchiato',
  );
});

test('reads the same word as a food among groceries', () => {
  expect(translateFirstLine(['Noisette', 'Beurre 250g', 'Lessive'], 'fr')).toBe('Hazelnut');
});

test('reads no dish in an unknown name among hardware', () => {
  const texts = ['Coude Zorvita', 'Marteau', 'Tournevis', 'Ampoule'];
  expect(translateFirstLine(texts, 'fr')).toBe('Coude Zorvita');
});
