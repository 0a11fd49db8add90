import { GLOSSARIES } from '../glossaries';
import { createPhrase } from '../parsing/phrase';
import { renderPhrase } from './renderPhrase';

function renderConcept(conceptId, entries) {
  return renderPhrase(createPhrase(conceptId), { grammar: GLOSSARIES.it.grammar, entries });
}

describe('a concept that the target glossary lacks', () => {
  test('is built from two nouns', () => {
    expect(renderConcept('apple_juice', { apple: 'mela', juice: 'succo' })).toBe('succo di mela');
  });

  test('is built from an adjective and a noun', () => {
    const entries = { adj_dark: 'scuro/scura/scuri/scure', beer: 'birra' };
    expect(renderConcept('dark_beer', entries)).toBe('birra scura');
  });

  test('is shown in English if its parts are missing too', () => {
    expect(renderConcept('apple_juice', {})).toBe('apple juice');
  });
});
