import { translateLine } from '../../../test/support/translateLine';

test.each([
  ['puts an implied product before its brand', 'nl', 'fr', 'Jupiler 25cl', 'Bière Jupiler 25cl'],
  [
    'puts the last part of a compound before a name',
    'de',
    'es',
    'Zillertalsuppe',
    'Sopa Zillertal',
  ],
  ['keeps an unknown last part as the main noun', 'de', 'es', 'Kartoffelwolke', 'Wolke de patata'],
  [
    'takes a plate as the main noun after a dish',
    'de',
    'fr',
    'Falafel Teller',
    'Assiette de falafel',
  ],
  [
    'takes a pizza as the main noun after another dish',
    'de',
    'es',
    'Gulasch Pizza',
    'Pizza con gulash',
  ],
  ['does not nest "with"', 'zh', 'es', '奶油鮪魚麵', 'Fideos con atún y nata'],
])('%s', (_, sourceLanguage, targetLanguage, text, expected) => {
  expect(translateLine(text, sourceLanguage, targetLanguage)).toBe(expected);
});
