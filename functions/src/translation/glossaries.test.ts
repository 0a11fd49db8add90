import { TRANSLATION_LANGUAGES } from '../../../domain/languages';
import brands from './brands.json';
import baseDishes from './concepts/baseDishes.json';
import narrowerConcepts from './concepts/narrowerConcepts.json';
import { GLOSSARIES } from './glossaries';
import pizzaNames from './pizzaNames.json';

const COMPLETE_LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'pt', 'nl', 'pl'];
const MASTER_IDS = Object.keys(GLOSSARIES.en.entries);

describe('coverage', () => {
  test('the master list has at least 2,000 concepts', () => {
    expect(MASTER_IDS.length).toBeGreaterThanOrEqual(2000);
  });

  test.each(COMPLETE_LANGUAGES)('%s has words for every concept', language => {
    expect(MASTER_IDS.filter(id => !GLOSSARIES[language].entries[id])).toEqual([]);
  });

  test.each(TRANSLATION_LANGUAGES)('%s has at least 800 concepts', language => {
    expect(Object.keys(GLOSSARIES[language].entries).length).toBeGreaterThanOrEqual(800);
  });

  test('the concept tables list only concepts', () => {
    const conceptIds = [baseDishes, narrowerConcepts]
      .flatMap(table => Object.entries(table).flat())
      .flatMap(ids => ids.split('|'));
    expect(
      [...conceptIds, ...Object.keys(pizzaNames)].filter(id => !MASTER_IDS.includes(id)),
    ).toEqual([]);
  });

  test("every brand's product is a concept", () => {
    const localBrands = Object.values(GLOSSARIES).map(glossary => glossary.brands ?? {});
    const productIds = [brands, ...localBrands].flatMap(Object.keys);
    expect(productIds.filter(id => id !== 'unexplained' && !MASTER_IDS.includes(id))).toEqual([]);
  });
});
