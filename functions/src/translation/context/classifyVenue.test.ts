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

test('uses the shop sense of a word on a line with a weight', () => {
  expect(translateFirstLine(['PATATINE 150G'], 'it')).toBe('Crisps 150G');
});

test('uses no shop sense for the side dish of a weighed main course', () => {
  expect(translateFirstLine(['Hamburger 200g con patatine'], 'it')).toBe('Burger 200g with fries');
});

test('reads no dish in an unknown name among hardware', () => {
  const texts = ['Coude Zorvita', 'Marteau', 'Tournevis', 'Ampoule'];
  expect(translateFirstLine(texts, 'fr')).toBe('Coude Zorvita');
});
