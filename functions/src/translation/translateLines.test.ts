import fc from 'fast-check';
import { TRANSLATION_LANGUAGES } from '../../../domain/languages';
import { translateLine } from '../../../test/support/translateLine';
import { translateLines } from './translateLines';

describe('matching', () => {
  test.each([
    ['prefers the longest phrase', 'it', 'Frutti di mare', 'Seafood'],
    ['explains a speciality', 'it', 'Stinco', 'Pork shank'],
    ['reads a regional word', 'de', 'Paradeiser', 'Tomato'],
    ['removes an inflection', 'de', 'Gegrillter Lachs', 'Grilled salmon'],
    ['splits a compound', 'de', 'Hirschgulasch', 'Venison goulash'],
    ['skips the linking letters of a compound', 'de', 'Quittensaft', 'Quince juice'],
    ['uses the meaning of a word in compounds', 'de', 'Weizentortilla', 'Wheat tortilla'],
    ['keeps the unknown part of a compound', 'de', 'Zillertalsuppe', 'Zillertal soup'],
    ['completes a name cut off by the till', 'de', 'Toilettenpap', 'Toilet paper'],
    ['adds no whole word to a name', 'de', 'Leberknödel', 'Liver dumplings'],
    ['expands abbreviations', 'de', 'Schw.Schnitzel m. Pommes', 'Pork schnitzel with fries'],
    ['expands an unlisted abbreviation', 'de', 'Orangens.', 'Orange juice'],
    ['expands an abbreviated phrase', 'it', 'MOZZAR. BUF.', 'Buffalo mozzarella'],
    ['reads capitals without accents', 'de', 'HAHNCHEN', 'Chicken'],
    ['reads a substitute spelling', 'de', 'HAEHNCHEN', 'Chicken'],
    ['reads decomposed accents', 'de', 'Ha\u0308hnchen', 'Chicken'],
    ['reads words that lost their space', 'it', 'VINOROSSO', 'Red wine'],
    ['keeps short words apart', 'it', 'Pizza con i funghi', 'Pizza with mushrooms'],
    ['corrects a lookalike letter', 'de', 'Rotweln', 'Red wine'],
    ['corrects a digit read for a letter', 'de', 'B1er', 'Beer'],
    ['corrects a lost letter in a long word', 'de', 'Mineralwaser', 'Mineral water'],
    ['reads a phrase that contains a digit', 'it', 'Pizza 4 stagioni', 'Four seasons pizza'],
    ['uses the meaning of a word that stands alone', 'it', 'Dolci', 'Dessert'],
    ['segments a script without spaces', 'zh', '咖啡和啤酒', 'Coffee and beer'],
    ['reads half-width katakana', 'ja', '生ﾋﾞｰﾙ', 'Draught beer'],
    ['moves a postposition before its noun', 'hu', 'Csirke rizs nélkül', 'Chicken without rice'],
  ])('%s', (_, sourceLanguage, text, expected) => {
    expect(translateLine(text, sourceLanguage)).toBe(expected);
  });
});

describe('word order and agreement', () => {
  test.each([
    ['puts an English adjective first', 'it', 'en', 'Vino rosso', 'Red wine'],
    [
      'puts the size before other adjectives',
      'it',
      'en',
      'Pizza grande vegana',
      'Large vegan pizza',
    ],
    ['turns "of" into a compound', 'it', 'en', 'Insalata di polpo', 'Octopus salad'],
    ['keeps "of" after a portion', 'de', 'en', 'Flasche Rotwein', 'Bottle of red wine'],
    [
      'restores an omitted "with"',
      'it',
      'en',
      'Gnocchi burro e salvia',
      'Gnocchi with butter and sage',
    ],
    ['puts an Italian head noun first', 'de', 'it', 'Lachsfilet', 'Filetto di salmone'],
    ['makes an adjective agree in gender', 'de', 'it', 'Kleiner Salat', 'Insalata piccola'],
    ['uses a marked gender', 'en', 'it', 'Fresh mussels', 'Cozze fresche'],
    ['writes a German compound as one word', 'it', 'de', 'Succo di pera', 'Birnensaft'],
    ['uses the case that "with" governs', 'it', 'de', 'Risotto ai funghi', 'Risotto mit Pilzen'],
    ['joins a topping with "with"', 'en', 'it', 'Tuna pizza', 'Pizza con tonno'],
    ['uses the case that "without" governs', 'en', 'pl', 'Coffee without sugar', 'Kawa bez cukru'],
    ['adapts a connector to the next word', 'en', 'cs', 'Rice with cheese', 'Rýže se sýrem'],
    ['inflects an adjective that is also a noun', 'en', 'es', 'Toasted almond', 'Almendra tostada'],
    ['does not repeat "with"', 'en', 'it', 'Tuna pizza with onion', 'Pizza con tonno e cipolla'],
    [
      'puts a postposition after a whole list',
      'en',
      'hu',
      'Tea without milk and sugar',
      'Tea tej és cukor nélkül',
    ],
    [
      'joins no hyphenated noun into one word',
      'es',
      'de',
      'Entrecot de vaca',
      'Rib-Eye-Steak (Rindfleisch)',
    ],
    ['moves a list of fillings', 'en', 'it', 'Tuna & egg sandwich', 'Panino con tonno e uovo'],
  ])('%s', (_, sourceLanguage, targetLanguage, text, expected) => {
    expect(translateLine(text, sourceLanguage, targetLanguage)).toBe(expected);
  });

  test('puts a postposition after its noun', () => {
    expect(translateLine('Hähnchen ohne Reis', 'de', 'hu')).toMatch(/ rizs nélkül$/);
  });
});

describe('menu and till shorthand', () => {
  test.each([
    ['keeps an unknown name in one piece', 'ko', '청정원두부', '청정원 tofu'],
    [
      'reads a colour with a beer measure as beer',
      'de',
      'Hausbräu Schwarz 0,5l',
      'Hausbräu dark beer 0,5l',
    ],
    ['keeps the colour of another drink', 'de', 'Traubensaft dunkel 0,5l', 'Dark grape juice 0,5l'],
    ['restores a space lost before a capital', 'de', 'Brot auf denTisch', 'Bread on table'],
    [
      'reads an ingredient after a snack brand as a flavour',
      'de',
      'Pringles Zwiebel',
      'Pringles crisps with onions',
    ],
    ['reads no food after a household brand', 'it', 'SPONTEX PAN.', 'SPONTEX PAN. household goods'],
    ['guesses no household article beside a dish', 'es', 'CHAPATA CRISTAL', 'Ciabatta CRISTAL'],
    [
      'lists toppings printed without connectors',
      'fr',
      'CREPE BEURRE SUCRE',
      'Crêpe with butter and sugar',
    ],
    [
      'keeps a qualified noun together in a list',
      'es',
      'FILETE SALMON ESPINACAS',
      'Salmon fillet with spinach',
    ],
    [
      'restores "with" in a language of compounds',
      'nl',
      'BROODJE KROKET',
      'Bread roll with croquettes',
    ],
    ['reads a noun that agrees as an adjective', 'es', 'AVELLANA TOSTADA', 'Toasted hazelnut'],
    ['starts no compound with an abbreviation', 'de', 'Tomsuppe', 'Tomsuppe'],
    ['reads a number word', 'fr', 'Trois huîtres', 'Three oysters'],
    ['serves a side dish with its noun', 'fr', 'POULET FRITES', 'Chicken with fries'],
    ['keeps a place within a name', 'it', 'Vino Castello Zorzi', 'Wine Castello Zorzi'],
    ['splits a compound with a compulsory link', 'el', 'ΚΑΡΟΤΟΣΟΥΠΑ', 'Carrot soup'],
    ['splits off a one-letter word without spaces', 'pl', 'KawaZCukrem', 'Coffee with sugar'],
    ['explains the name of a wine estate', 'pt', 'Quinta do Zorzi', 'Quinta do Zorzi wine'],
    ['reads a speciality before an adjective', 'es', 'EMPANADA GRANDE', 'Large filled pastry'],
    ['attaches a portion that follows its noun', 'es', 'CERVEZA LATA', 'Can of beer'],
    ['drops a noun that the next one implies', 'es', 'VINO VERDEJO', 'Verdejo white wine'],
    ['says what a brand sells', 'nl', 'Jupiler 25cl', 'Jupiler beer 25cl'],
    ['adds no product where the line names one', 'de', 'Paulaner Limonade', 'Paulaner lemonade'],
    ['drops a guess that does not fit the line', 'de', 'TOMATE MUSE.', 'Tomato MUSE.'],
    ['does not read a leading capital as a connector', 'es', 'C. PIZZA GRANDE', 'C. large pizza'],
    ['reads a connector that ends in a slash', 'da', 'Kaffe m/mælk', 'Coffee with milk'],
    ['reads a case ending as "with"', 'hu', 'Csirke rizzsel', 'Chicken with rice'],
    ['does not read a base form as a case ending', 'fi', 'Iso tortilla', 'Large tortilla'],
    ['reads a case ending as "without"', 'tr', 'Salata soğansız', 'Salad without onion'],
    ['splits capitalised words without spaces', 'pl', 'JogPitTrusk', 'Strawberry drinking yoghurt'],
    [
      'completes four letters at the end of a till line',
      'de',
      'BIO SAFT HIMB',
      'Organic raspberry juice',
    ],
    ['splits off a head of two letters', 'hu', 'Mangólé', 'Mango juice'],
    ['reads Latin lookalikes as Greek', 'el', 'NEPO', 'Water'],
    ['reads a word of mixed scripts as Greek', 'el', 'ΣAΛATA', 'Salad'],
    ['keeps the start of an unknown loanword', 'ja', 'ホワイトニング', 'ホワイトニング'],
    ['keeps the qualifier of an unknown word', 'zh', '大排档', '大排档'],
    ['puts a space before a bracket', 'ja', 'ビール(大)', 'Beer (large)'],
  ])('%s', (_, sourceLanguage, text, expected) => {
    expect(translateLine(text, sourceLanguage)).toBe(expected);
  });
});

describe('text that stays as printed', () => {
  test.each([
    ['a size', 'it', 'Acqua nat. 0,75', 'Still water 0,75'],
    ['a unit', 'de', 'Apfelsaft 0,5L', 'Apple juice 0,5L'],
    ['a brand made of known words', 'de', 'GRÜNER PUNKT', 'GRÜNER PUNKT'],
    ['an unknown word', 'de', 'XYLORIX Käse', 'XYLORIX cheese'],
    ['a connector before an unknown word', 'it', 'Pollo alla Zorro', 'Chicken alla Zorro'],
    ['a word that only begins like a known one', 'de', 'Hammelsprung', 'Hammelsprung'],
    ['an ambiguous abbreviation', 'de', 'Schn.', 'Schn.'],
    ['a short word inside an unknown one', 'ja', 'パンヅヲ', 'パンヅヲ'],
    ['a name that translation would only reorder', 'de', 'COLA LIGHT', 'COLA LIGHT'],
    ['an empty line', 'de', '', ''],
  ])('%s', (_, sourceLanguage, text, expected) => {
    expect(translateLine(text, sourceLanguage)).toBe(expected);
  });

  test("a line on a receipt in the reader's language", () => {
    expect(translateLine('Schw.Schnitzel m. Pommes', 'de', 'de')).toBe('Schw.Schnitzel m. Pommes');
  });

  test("a line in the reader's language on a foreign receipt", () => {
    expect(translateLine('EGGPLANT WITH ARUGULA', 'de', 'en')).toBe('EGGPLANT WITH ARUGULA');
  });
});

describe('languages', () => {
  test('reads an Italian dish on a German receipt', () => {
    expect(translateLine('Spaghetti alle vongole', 'de')).toBe('Spaghetti with clams');
  });

  test('prefers the foreign language that knows every short word', () => {
    expect(translateLine('Camembert au four', 'nl')).toBe('Baked camembert');
  });

  test('reads a speciality printed in Latin letters', () => {
    expect(translateLine('Tom Yum Goong', 'de')).toBe('Hot and sour prawn soup');
  });

  test("reads a line in another script than the receipt's", () => {
    expect(translateLine('生ビール', 'en')).toBe('Draught beer');
  });

  test('detects an unknown source language from all lines', () => {
    const texts = ['Coperto', 'Pollo con patate', 'Pane'];
    const translations = translateLines(texts, { sourceLanguage: null, targetLanguage: 'en' });
    expect(translations).toEqual(['Cover charge', 'Chicken with potatoes', 'Bread']);
  });

  test('replaces a source language that the lines are not in', () => {
    const texts = ['Appeltaart', 'Koffie verkeerd'];
    const translations = translateLines(texts, { sourceLanguage: 'de', targetLanguage: 'en' });
    expect(translations).toEqual(['Apple pie', 'Coffee with milk']);
  });

  test('reads a language with the glossary of a close relative', () => {
    expect(translateLine('Lettmelk', 'no')).toBe('Semi-skimmed milk');
  });

  test('leaves an unsupported language as printed', () => {
    expect(translateLine('ხაჭაპური', 'ka')).toBe('ხაჭაპური');
  });

  test('accepts language tags with a region', () => {
    expect(translateLine('Rotwein', 'de-AT', 'it-CH')).toBe('Vino rosso');
  });
});

test('keeps the number that ends any line', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 6 }),
    fc.constantFrom(
      'Bier',
      'mit',
      'di',
      'rosso',
      'Glas',
      'なし',
      'ビール',
      '&',
      '~',
      '$&',
      ' ',
      '.',
    ),
  );
  const line = fc.array(fragment, { maxLength: 8 }).map(fragments => `${fragments.join(' ')} 1`);
  const target = fc.constantFrom(...TRANSLATION_LANGUAGES);
  fc.assert(
    fc.property(line, fc.constantFrom('de', 'it', 'ja'), target, (text, source, targetLanguage) => {
      expect(translateLine(text, source, targetLanguage)).toContain('1');
    }),
    { seed: 4, numRuns: 300 },
  );
});
