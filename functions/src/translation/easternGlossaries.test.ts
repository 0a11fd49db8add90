import { translateLines } from './translateLines';

const RECEIPT_LINES = {
  pl: [
    ['ZUREK W CHLEBIE', 'Sour rye soup in bread'],
    ['KOTLET SCHAB.Z FRYTKAMI', 'Breaded pork cutlet with fries'],
    ['Tatar z łososia', 'Salmon tartare'],
    ['Kawa z mlekiem owsianym', 'Coffee with oat milk'],
    ['CHLEB ZYTNI KROJ.', 'Sliced rye bread'],
    ['Woda niegaz. 0,33', 'Still water 0,33'],
    ['Opłata klimatyczna', 'Tourist tax'],
  ],
  cs: [
    ['HOVEZI GULAS S KNEDLIKEM', 'Beef goulash with dumplings'],
    ['Kuřecí řízek s bramb. kaší', 'Chicken schnitzel with mashed potato'],
    ['Vepř. koleno pečené', 'Roast pork knuckle'],
    ['Filet z candáta', 'Pike-perch fillet'],
    ['MLEKO POLOTUCNE 1L', 'Semi-skimmed milk 1L'],
    ['COKOLADA HORKA', 'Dark chocolate'],
    ['Kuracie prsia s ryžou', 'Chicken breast with rice'],
  ],
  hr: [
    ['CEVAPI U LEPINJI', 'Grilled minced meat rolls in flatbread'],
    ['Brancin s gradela', 'Grilled sea bass'],
    ['Salata od hobotnice', 'Octopus salad'],
    ['Teletina ispod peke', 'Slow-cooked veal'],
    ['VINO CRNO 0,2', 'Red wine 0,2'],
    ['POVRATNA NAKNADA', 'Deposit'],
    ['Teleća čorba', 'Veal soup'],
  ],
  el: [
    ['ΧΩΡΙΑΤΙΚΗ', 'Greek salad'],
    ['ΛΟΥΚΑΝΙΚΟ ΧΩΡΙΑΤΙΚΟ', 'Country-style sausage'],
    ['ΤΣΙΠΟΥΡΑ ΨΗΤΗ', 'Grilled sea bream'],
    ['ΑΡΝΑΚΙ ΦΟΥΡΝΟΥ ΜΕ ΠΑΤΑΤΕΣ', 'Baked lamb with potatoes'],
    ['ΜΕΛΙΤΖΑΝΟΣΑΛ.', 'Aubergine dip'],
    ['ΚΡΑΣΙ ΧΥΜΑ ΚΟΚΚΙΝΟ', 'House red wine'],
    ['ΧΑΡΤΙ ΥΓΕΙΑΣ', 'Toilet paper'],
  ],
  tr: [
    ['MERCİMEK ÇORBASI', 'Lentil soup'],
    ['KUZU SIS', 'Lamb skewer'],
    ['LEVREK IZGARA', 'Grilled sea bass'],
    ['FISTIKLI BAKLAVA', 'Pistachio baklava'],
    ['NAR SUYU', 'Pomegranate juice'],
    ['TUVALET KAGIDI', 'Toilet paper'],
    ['KUVER', 'Cover charge'],
  ],
};

describe.each(Object.entries(RECEIPT_LINES))('from %s', (sourceLanguage, cases) => {
  test.each(cases)('translates "%s" as "%s"', (line, expected) => {
    expect(translateLines([line], { sourceLanguage, targetLanguage: 'en' })).toEqual([expected]);
  });
});

test.each([
  ['pl', 'Grilled salmon with rice', 'Łosoś grillowany z ryżem'],
  ['pl', 'Homemade lemonade', 'Lemoniada domowa'],
  ['pl', 'Lamb curry', 'Curry z jagnięciny'],
  ['cs', 'Grilled prawns', 'Grilované krevety'],
  ['cs', 'Tea with lemon', 'Čaj s citronem'],
  ['cs', 'Chicken salad', 'Kuřecí salát'],
  ['hr', 'Grilled prawns', 'Kozice na žaru'],
  ['hr', 'Smoked trout', 'Dimljena pastrva'],
  ['hr', 'Ham pizza', 'Pizza sa šunkom'],
  ['el', 'Smoked trout', 'Πέστροφα καπνιστή'],
  ['el', 'Strawberry ice cream', 'Παγωτό φράουλα'],
  ['el', 'Tea with lemon', 'Τσάι με λεμόνι'],
  ['tr', 'Grilled prawns', 'Izgara karides'],
  ['tr', 'Chicken salad', 'Tavuklu salata'],
  ['tr', 'Mango juice', 'Mangolu meyve suyu'],
])('into %s, translates "%s" as "%s"', (targetLanguage, line, expected) => {
  expect(translateLines([line], { sourceLanguage: 'en', targetLanguage })).toEqual([expected]);
});

test('does not translate the Polish abbreviation for still water as sparkling', () => {
  const [translation] = translateLines(['WODA N/GAZ'], {
    sourceLanguage: 'pl',
    targetLanguage: 'en',
  });
  expect(translation).not.toMatch(/sparkling/i);
});
