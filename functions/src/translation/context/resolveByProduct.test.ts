import { translateLine } from '../../../../test/support/translateLine';

test.each([
  ['reads "still" on a food as plain', 'it', 'Tofu naturale', 'Plain tofu'],
  ['reads "boneless" on a fruit as seedless', 'es', 'Dátil sin hueso', 'Seedless dates'],
  ['reads a final "with" after a water as sparkling', 'de', 'Wasser mit', 'Sparkling water'],
  ['reads cream of a toiletries brand as moisturiser', 'es', 'Crema Nivea', 'Moisturiser Nivea'],
  ['reads a glass of vegetables as a jar', 'de', 'Rotkohl Glas', 'Red cabbage jar'],
  ['reads protein beside a dessert as a claim', 'es', 'PROTEINAS NATILLAS', 'High-protein custard'],
])('%s', (_, sourceLanguage, text, expected) => {
  expect(translateLine(text, sourceLanguage)).toBe(expected);
});
