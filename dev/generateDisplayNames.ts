// Writes src/locales/displayNames.json from the Unicode CLDR data in Node, because Hermes has no
// Intl.DisplayNames. Run from the project root: npx tsx dev/generateDisplayNames.ts
import { writeFileSync } from 'node:fs';
import { codes as getIsoCurrencyCodes } from 'currency-codes';
import { INTERFACE_LANGUAGES, TRANSLATION_LANGUAGES } from '../domain/languages';

// prettier-ignore
const OTHER_RECEIPT_LANGUAGES = [
  'af', 'ar', 'bg', 'bs', 'ca', 'et', 'eu', 'ga', 'gl', 'he', 'hi', 'is', 'lt', 'lv', 'ms', 'mt',
  'nb', 'no', 'ro', 'ru', 'sk', 'sl', 'sq', 'sr', 'sw', 'tl', 'uk',
];

/** ISO 4217 codes for metals, funds and units of account. No bill is paid in them. */
// prettier-ignore
const NON_TENDER_CODES = new Set([
  'BOV', 'CHE', 'CHW', 'CLF', 'COU', 'CUC', 'MXV', 'USN', 'UYI', 'UYW', 'XAG', 'XAU', 'XBA', 'XBB',
  'XBC', 'XBD', 'XDR', 'XPD', 'XPT', 'XSU', 'XTS', 'XUA', 'XXX',
]);

function getNamesByCode(language: string, type: 'language' | 'currency', codes: string[]) {
  // In the CLDR, `pt` is Brazilian Portuguese. The interface is in European Portuguese.
  const names = new Intl.DisplayNames(language === 'pt' ? 'pt-PT' : language, { type });
  return Object.fromEntries(codes.map(code => [code, names.of(code)]));
}

function getEndonym(language: string): string {
  const name = new Intl.DisplayNames(language, { type: 'language' }).of(language) ?? language;
  return name.charAt(0).toLocaleUpperCase(language) + name.slice(1);
}

function getNamesByInterfaceLanguage(type: 'language' | 'currency', codes: string[]) {
  return Object.fromEntries(
    INTERFACE_LANGUAGES.map(language => [language, getNamesByCode(language, type, codes)]),
  );
}

const languageCodes = [...TRANSLATION_LANGUAGES, ...OTHER_RECEIPT_LANGUAGES].sort();
const currencyCodes = getIsoCurrencyCodes().filter(code => !NON_TENDER_CODES.has(code));

const displayNames = {
  endonyms: Object.fromEntries(TRANSLATION_LANGUAGES.map(code => [code, getEndonym(code)])),
  languages: getNamesByInterfaceLanguage('language', languageCodes),
  currencies: getNamesByInterfaceLanguage('currency', currencyCodes),
};

writeFileSync('src/locales/displayNames.json', `${JSON.stringify(displayNames, null, 2)}\n`);
