import type { InterfaceLanguage, TranslationLanguage } from '../../domain/languages';
import displayNames from '../locales/displayNames.json';

type NameTable = Record<InterfaceLanguage, Record<string, string>>;

const languageNames: NameTable = displayNames.languages;
const currencyNames: NameTable = displayNames.currencies;

/** The ISO 4217 codes that a bill can be paid in, in alphabetical order. */
export const SELECTABLE_CURRENCIES = Object.keys(currencyNames.en);

/** Returns the name of an ISO 639-1 `languageCode` in `language`, or the code if it has none. */
export function getLanguageName(language: InterfaceLanguage, languageCode: string): string {
  return languageNames[language][languageCode] ?? languageCode.toUpperCase();
}

/** Returns a language's name in that language, such as "Deutsch". */
export function getLanguageEndonym(language: TranslationLanguage): string {
  return displayNames.endonyms[language];
}

export function getCurrencyName(language: InterfaceLanguage, currency: string): string {
  return currencyNames[language][currency] ?? currency;
}
