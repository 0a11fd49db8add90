import { INTERFACE_LANGUAGES } from '../../domain/languages';
import { resources } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{\w+}}/g;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{ key: prefix + name, text: value }]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

const englishTexts = new Map(flattenMessages(resources.en).map(({ key, text }) => [key, text]));

/** A plural form that English lacks, such as `_few`, is compared with `_other`. */
function getEnglishText(key) {
  return englishTexts.get(key) ?? englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
}

function listPluralCategories(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  // The rules for `pt` are Brazilian and make 0 singular. European Portuguese needs `_zero`.
  return language === 'pt' ? ['zero', ...pluralCategories] : pluralCategories;
}

function listExpectedKeys(language) {
  const categories = listPluralCategories(language);
  const keys = [...englishTexts.keys()].flatMap(key =>
    categories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`)),
  );
  return [...new Set(keys)];
}

function listPlaceholders(text) {
  return [...new Set(text.match(PLACEHOLDER))].sort();
}

describe.each(INTERFACE_LANGUAGES)('the messages in %s', language => {
  const messages = flattenMessages(resources[language]);
  const actualKeys = messages.map(({ key }) => key);
  const expectedKeys = listExpectedKeys(language);

  test('have every English key, in each plural form of the language', () => {
    expect(expectedKeys.filter(key => !actualKeys.includes(key))).toEqual([]);
  });

  test('have no extra key', () => {
    expect(actualKeys.filter(key => !expectedKeys.includes(key))).toEqual([]);
  });

  test('have the placeholders of the English messages', () => {
    const mismatches = messages.filter(
      ({ key, text }) =>
        listPlaceholders(text).join() !== listPlaceholders(getEnglishText(key)).join(),
    );

    expect(mismatches).toEqual([]);
  });

  test('are not blank', () => {
    expect(messages.filter(({ text }) => text.trim() === '')).toEqual([]);
  });
});
