import { translateLine } from '../../../../test/support/translateLine';

test.each([
  ['reads a capital B after a German stem as a sharp s', 'de', 'GrieBbrei', 'Semolina pudding'],
  ['splits at any other capital B', 'de', 'BioBanane', 'Organic banana'],
  ['attaches a detached dot to its abbreviation', 'de', 'Orangens .frisch', 'Fresh orange juice'],
  ['reads a Thai vowel that was typed before its tone mark', 'th', 'น\u0e33\u0e49', 'Water'],
  ['reads a bracket within a word as an l', 'de', 'Apfe]tasche', 'Apple turnover'],
])('%s', (_, sourceLanguage, text, expected) => {
  expect(translateLine(text, sourceLanguage)).toBe(expected);
});
