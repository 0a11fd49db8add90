import { translateLine } from '../../../test/support/translateLine';

test.each([
  ['prefers a wine after a grape to its usual colour', 'hu', 'Zweigelt Rozé', 'Zweigelt rosé wine'],
  [
    'prefers a wine before a grape to its usual colour',
    'de',
    'Roséwein Zweigelt',
    'Rosé wine Zweigelt',
  ],
  [
    'keeps two wines that are named by colour alone',
    'de',
    'Rotwein Weißwein',
    'Red wine white wine',
  ],
  ['reads a metal after a container as its material', 'pt', 'Caneca de alumínio', 'Aluminium mug'],
  [
    'reads a fruit before the name of its tart as the tart',
    'fr',
    'Pomme tatin',
    'Upside-down apple tart',
  ],
  ['reads snails as no pastry in a French dish', 'da', 'Snegle á la Bourgogne', 'Snails'],
  ['reads a sweet Greek pie as no pita bread', 'el', 'Λεμονόπιτα', 'Cake'],
  ['reads aluminium alone as foil', 'it', 'ALLUMINIO', 'Aluminium foil'],
  [
    'keeps a short word among stray letters as printed',
    'de',
    'Pvtenbr ust f i l',
    'Pvtenbr ust f i l',
  ],
  ['reads a short word beside codes in capitals', 'hr', 'Sok Zorvita B+C+E', 'Juice Zorvita B+C+E'],
  ['implies no product for a brand that sells several', 'id', 'ADEM SARI 320', 'ADEM SARI 320'],
  [
    'reads a food after a bread brand as its filling',
    'id',
    'SARI ROTI KEJU',
    'SARI ROTI bread with cheese',
  ],
  ['keeps the topping that names a pizza', 'da', 'Funghi', 'Mushroom pizza'],
  ['does not call a vegetable pizza vegan', 'sv', 'Vegetale', 'Vegetable pizza'],
  ['reads a Spanish diminutive', 'es', 'Sardinitas', 'Sardines'],
  ['reads a diminutive that changes the stem', 'es', 'Lechuguita', 'Lettuce'],
  ['reads a German diminutive as one word', 'de', 'Frühstückchen', 'Breakfast'],
  [
    'keeps a quoted drink after a vegetable as printed',
    'de',
    'Tomaten "Cocktail"',
    'Tomato "Cocktail"',
  ],
  ['reads trailing dots as the mark of a cut-off word', 'fr', 'HACHE BF..', 'Minced beef'],
  ['does not call instant soup noodles', 'pl', 'Zupa instant pomidorowa', 'Instant tomato soup'],
  ['does not read "express" as coffee in Polish', 'pl', 'ZORVITA EXPRESS', 'ZORVITA EXPRESS'],
  ['distinguishes beer with syrup from shandy', 'fr', 'Monaco', 'Beer with fruit syrup'],
  ['distinguishes a fish platter from shellfish', 'hr', 'Riblja plata', 'Fish platter'],
  ['distinguishes baking powder from yeast', 'it', 'LIEVITO VANIGL', 'Baking powder'],
  ['distinguishes corn puffs from croissants', 'it', 'CORNETTI MAIS', 'Corn puffs'],
  ['distinguishes bleached cloths from bleach', 'pt', 'PANO ALVEJ', 'Cloths'],
  ['reads rice under a dish as its side dish', 'tr', 'Pilav Üstü Döner', 'Kebab on rice'],
  ['reads a protein claim as an adjective', 'it', 'HIGH PROT. YOGURT', 'High-protein yoghurt'],
])('%s', (_, sourceLanguage, text, expected) => {
  expect(translateLine(text, sourceLanguage)).toBe(expected);
});

test('does not name a Swiss product for Spanish dried beef', () => {
  expect(translateLine('Cecina', 'es', 'fr')).toBe('Viande de bœuf séchée');
});

test('reads a bracketed colour before a Japanese bottle size as wine', () => {
  expect(translateLine('Zorvita（赤）720ml', 'ja')).toContain('red wine');
});
