import { GLOSSARIES, SOURCE_LANGUAGES } from '../functions/src/translation/glossaries';
import { inspectGlossary } from './inspectGlossary';

function inspectEntries(entries) {
  return inspectGlossary({ grammar: GLOSSARIES.it.grammar, entries }, GLOSSARIES.en);
}

test.each(SOURCE_LANGUAGES)('the %s glossary has no errors', language => {
  const { unknownIds, malformedIds, collisions } = inspectGlossary(
    GLOSSARIES[language],
    GLOSSARIES.en,
  );
  expect([...unknownIds, ...malformedIds, ...collisions]).toEqual([]);
});

test('reports an id that the master list lacks', () => {
  expect(inspectEntries({ moon_rock: 'roccia' }).unknownIds).toEqual(['moon_rock']);
});

test('reports an id that the glossary lacks', () => {
  expect(inspectEntries({ apple: 'mela' }).missingIds).toContain('pear');
});

test('reports a form listed under two concepts', () => {
  const { collisions } = inspectEntries({ apple: 'mela', pear: 'pera|Mela' });
  expect(collisions).toEqual(['"Mela": apple, pear']);
});

test("allows a speciality's explanation to repeat a common word", () => {
  const { collisions } = inspectEntries({
    fried_rice: 'riso fritto',
    id_nasi_goreng: 'riso fritto',
  });
  expect(collisions).toEqual([]);
});

test.each([
  ['a sense marker on the display form', 'apple', '=mela'],
  ['an empty form', 'apple', 'mela|'],
  ['an unknown gender', 'apple', 'mela#n'],
  ['too few gender variants', 'adj_red', 'rosso/rossa'],
  ['a slash after the display form', 'adj_still', 'naturale|s/g'],
])('reports %s', (_, conceptId, entry) => {
  expect(inspectEntries({ [conceptId]: entry }).malformedIds).toEqual([conceptId]);
});
