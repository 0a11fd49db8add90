import { translateLine } from '../../../../test/support/translateLine';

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
  [
    'writes a French flavour with its article',
    'de',
    'fr',
    'Ingwerlimonade',
    'Limonade au gingembre',
  ],
  ['writes a French material with "de"', 'de', 'fr', 'Quittensaft', 'Jus de coing'],
  ['writes a counted portion in the plural', 'de', 'es', 'Austern 6 Stück', 'Ostras 6 unidades'],
  [
    'makes an adjective agree with a plural after "with"',
    'de',
    'fr',
    'Waffel mit frischen Kirschen',
    'Gaufre avec cerises fraîches',
  ],
  ['elides after a French portion', 'de', 'fr', 'Flasche Olivenöl', "Bouteille d'huile d'olive"],
  [
    'keeps a space where it moves a product away',
    'it',
    'es',
    'Guizza Nat.1.5',
    'Agua sin gas Guizza 1.5',
  ],
])('%s', (_, sourceLanguage, targetLanguage, text, expected) => {
  expect(translateLine(text, sourceLanguage, targetLanguage)).toBe(expected);
});
