/** Languages of the interface. */
export const INTERFACE_LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'pt', 'nl', 'pl'] as const;

/** Languages that receipt lines are translated from and into. A user may choose any of them. */
// prettier-ignore
export const TRANSLATION_LANGUAGES = [
  ...INTERFACE_LANGUAGES,
  'cs', 'hr', 'el', 'tr', 'sv', 'da', 'fi', 'hu', 'id', 'vi', 'ja', 'zh', 'ko', 'th',
] as const;

export type InterfaceLanguage = (typeof INTERFACE_LANGUAGES)[number];
export type TranslationLanguage = (typeof TRANSLATION_LANGUAGES)[number];

const DEFAULT_LANGUAGE = 'en';

function getPrimarySubtag(languageTag: string): string | undefined {
  return languageTag.toLowerCase().split(/[-_]/)[0];
}

export function resolveTranslationLanguage(languageTag: string): TranslationLanguage {
  const subtag = getPrimarySubtag(languageTag);
  return TRANSLATION_LANGUAGES.find(language => language === subtag) ?? DEFAULT_LANGUAGE;
}

export function resolveInterfaceLanguage(languageTag: string): InterfaceLanguage {
  const subtag = getPrimarySubtag(languageTag);
  return INTERFACE_LANGUAGES.find(language => language === subtag) ?? DEFAULT_LANGUAGE;
}
