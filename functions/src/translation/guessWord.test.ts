import { translateLine } from '../../../test/support/translateLine';

test.each([
  ['splits a word from a quantity of one digit', 'pl', 'RyżBiały4x100g', 'White rice 4x100g'],
  ['reads a letter and a slash as a shortened word', 'pl', 'MLEKO B/LAKTO', 'Lactose-free milk'],
  [
    'reads a slashed connector before a short word',
    'da',
    'Pandekager m/is',
    'Pancakes with ice cream',
  ],
  ['adds a missing plural ending', 'nl', 'Oester', 'Oysters'],
  ['does not exchange the gender ending of a noun', 'it', 'Mandorlo', 'Mandorlo'],
  ['does not inflect an abbreviation', 'pl', 'Kanapa', 'Kanapa'],
  ['does not guess a word listed as untranslated', 'es', 'TOMATE PESO', 'Tomato PESO'],
  [
    'does not complete a word that a phrase lists whole',
    'es',
    'ROLLO GRANDE PAPEL',
    'Large rolls PAPEL',
  ],
  ['does not complete a short word on a menu', 'de', 'Teller Zweig Wald', 'Plate Zweig Wald'],
  ['does not complete a phrase from one letter', 'fr', 'TOMATE M.', 'Tomato M.'],
  ['does not shorten the explanation of a speciality', 'pt', 'VINHO TINTO MONTE', 'Red wine MONTE'],
  ['completes a brand that ends in a dot', 'de', 'KAERGARD.', 'KAERGARD. margarine'],
  ['corrects a capital that tills print alike', 'de', 'HINERALWASSER', 'Mineral water'],
  [
    'does not apply the lookalikes of capitals to lower case',
    'de',
    'Hineralwasser',
    'Hineral water',
  ],
  ['corrects a lost double letter', 'it', 'Tachino', 'Turkey'],
  [
    'translates the first part of a compound that is cut off',
    'de',
    'WASSERMELONENW.',
    'Watermelon W.',
  ],
  ['splits no short ingredient off an unknown word', 'de', 'Trinkgenuss', 'Trinkgenuss'],
  ['reads a short English food word', 'it', 'Ginger tea caldo', 'Hot ginger tea'],
  [
    'borrows no single English word for a place or service',
    'de',
    'Highway Limonade',
    'Highway lemonade',
  ],
  [
    'borrows no Italian word for a household article',
    'fr',
    'Solare Spritz maison',
    'Solare house spritz',
  ],
  ['does not read a whole number as a fraction', 'es', '12 ración', '12 portion'],
  ['requires tone marks on a line that has them', 'vi', 'Trà chăm sóc da', 'Tea chăm sóc da'],
  ['does not complete a phrase on a menu', 'it', 'Gnocchi alla bava', 'Gnocchi alla bava'],
  [
    'does not complete a whole word to a compound',
    'de',
    'Intensiv Shampoo 250ml',
    'Intensiv Shampoo 250ml',
  ],
])('%s', (_, sourceLanguage, text, expected) => {
  expect(translateLine(text, sourceLanguage)).toBe(expected);
});
