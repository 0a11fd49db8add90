import { translateLine } from '../../../test/support/translateLine';

test.each([
  [
    'does not recognise the variants of a display-only form',
    'fr',
    'Noisettes salées',
    'Salted hazelnut',
  ],
  ['reads no food after a household product', 'pt', 'Champô caracóis', 'Shampoo caracóis'],
  ['keeps the scent of a household product', 'es', 'CHAMPU COCO', 'Coconut shampoo'],
  ['reads no other article after a food', 'fr', 'Yaourt couche', 'Yoghurt couche'],
  ['reads no place beside a food', 'it', 'Pizza Galleria', 'Pizza Galleria'],
  ['reads no animal after a drink', 'pt', 'BEBIDA FAISÃO', 'Drink FAISÃO'],
  [
    'drops a later abbreviation that does not fit',
    'pt',
    'GELATINA SAB. MORANGO',
    'Jelly SAB. strawberry',
  ],
  [
    'keeps a second word for the same noun as printed',
    'nl',
    'Zwarte thee rich earl grey',
    'Black tea rich earl grey',
  ],
  ['uses the meaning that a word has after a food', 'es', 'PUERRO CORTADO', 'Chopped leek'],
  [
    'uses the meaning that a word has on a dish',
    'it',
    'Focaccia crudo e rucola',
    'Focaccia with cured ham and rocket',
  ],
  [
    'keeps an adjective directly after its meat',
    'it',
    'Insalata con salmone crudo',
    'Salad with raw salmon',
  ],
  [
    'reads a colour with a beer measure without a unit as beer',
    'de',
    'Hausbräu Hell 0,5',
    'Hausbräu lager 0,5',
  ],
  ['reads no colour as a wine beside a brand of water', 'fr', 'BADOIT ROUGE', 'BADOIT red water'],
  [
    'reads a fruit with a spirit measure as schnapps',
    'de',
    'Haselnuss 2cl',
    'Hazelnut schnapps 2cl',
  ],
  ['reads a fruit with a volume as a drink', 'it', 'Pesca 200ml', 'Peach drink 200ml'],
  [
    'explains a brand beside a word for its shape',
    'hr',
    'Ariel kapsule',
    'Ariel detergent capsules',
  ],
  ['explains a pet food brand beside a dish', 'de', 'Sheba Terrine', 'Sheba cat food terrine'],
  ['prefers a local brand to a listed word', 'pl', 'MAJONEZ KRAFT', 'Mayonnaise KRAFT'],
  ['prefers a local brand to an international one', 'sv', 'Estrella', 'Estrella crisps'],
  ['reads a counter noun as a piece', 'zh', '鸡蛋 30粒', 'Egg 30 piece'],
  ['matches a brand inside a run without spaces', 'ko', '오리온감자', '오리온 potato'],
  ['keeps a Korean maker before a bracket as printed', 'ko', '화이트)우유', '화이트) milk'],
  ['completes a run without spaces that is cut off', 'ko', '미니아스파라거', 'Mini asparagus'],
  ['splits no Thai syllable', 'th', 'เที่ยง', 'เที่ยง'],
  ['keeps a loanword with one more letter as printed', 'ja', 'チャイム', 'チャイム'],
  [
    'keeps a local food on a line that another language covers',
    'de',
    'SALAT CRISPY MIX',
    'Crispy mixed salad',
  ],
])('%s', (_, sourceLanguage, text, expected) => {
  expect(translateLine(text, sourceLanguage)).toBe(expected);
});
