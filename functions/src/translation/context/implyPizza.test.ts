import { translateLine } from '../../../../test/support/translateLine';
import { translateLines } from '../translateLines';

function translateFirstLine(texts: string[], sourceLanguage: string) {
  return translateLines(texts, { sourceLanguage, targetLanguage: 'en' })[0];
}

test.each([
  ['explains a name with fixed toppings', 'es', 'Cuatro estaciones', 'Four seasons pizza'],
  ['keeps any other name beside "pizza"', 'pl', 'DIABLO', 'DIABLO pizza'],
  ['keeps the size', 'de', 'Hawaii groß', 'Large ham and pineapple pizza'],
  ['reads a name that begins with a number', 'fr', '4 fromages', 'Four cheese pizza'],
  ['reads an Italian ingredient abroad as a pizza', 'de', 'Tonno', 'Tuna pizza'],
  ['reads an ingredient in its own language as itself', 'it', 'Tonno', 'Tuna'],
  ['does not apply to a drink', 'de', 'Vesuvio 2019', 'Vesuvio wine 2019'],
  ['keeps a name with another local meaning as printed', 'es', 'Napolitana', 'Napolitana'],
])('%s', (_, sourceLanguage, text, expected) => {
  expect(translateLine(text, sourceLanguage)).toBe(expected);
});

test('reads an ambiguous name as a pizza beside another pizza', () => {
  expect(translateFirstLine(['Napolitana', 'Hawaiana', 'Caña'], 'es')).toBe('Napolitana pizza');
});

test('reads an ambiguous name in its local meaning on a bill without pizza', () => {
  expect(translateFirstLine(['Napolitana', 'Cortado', 'Zumo'], 'es')).toBe('Chocolate croissant');
});

test('reads an origin as a pizza beside another pizza', () => {
  expect(translateFirstLine(['Norvégienne', 'Calzone', 'Bière', 'Café'], 'fr')).toBe(
    'Norwegian pizza',
  );
});

test('reads an ingredient as itself where the till prints "pizza" for a pizza', () => {
  expect(translateFirstLine(['TONNO', 'PIZZA MARGHERITA', 'BIRRA'], 'it')).toBe('Tuna');
});
