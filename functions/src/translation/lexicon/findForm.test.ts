import { GLOSSARIES } from '../glossaries';
import { findExactForm } from './findForm';
import { findMisreadForm } from './findMisreadForm';
import { buildLexicon } from './lexicon';

function createLexicon(language, entries) {
  return buildLexicon({ grammar: GLOSSARIES[language].grammar, entries });
}

test('matches a word whose tone marks were dropped', () => {
  expect(findExactForm(createLexicon('vi', { coconut: 'dừa' }), 'DUA').conceptId).toBe('coconut');
});

test('does not match a word with other tone marks', () => {
  expect(findExactForm(createLexicon('vi', { coconut: 'dừa' }), 'dứa')).toBeUndefined();
});

test('does not match a word that is ambiguous without its accents', () => {
  expect(findExactForm(createLexicon('vi', { beef: 'bò', butter: 'bơ' }), 'BO')).toBeUndefined();
});

test('does not correct a letter if two words are possible', () => {
  const lexicon = createLexicon('it', { almond: 'mandorla', mandarin: 'mandoria' });
  expect(findMisreadForm(lexicon, 'mandor1a')).toBeUndefined();
});

test('does not match a word that lacks the printed accent of a consonant', () => {
  expect(findExactForm(createLexicon('hr', { pizza: 'pica' }), 'pića')).toBeUndefined();
});
