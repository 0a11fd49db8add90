// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import { resolveInterfaceLanguage } from '../../domain/languages';
import { type Messages, resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Messages;
  }
}

export function createI18n(languageTag: string): I18n {
  const i18n = createInstance({
    resources,
    lng: resolveInterfaceLanguage(languageTag),
    fallbackLng: 'en',
    ns: Object.keys(resources.en),
    defaultNS: 'common',
    initAsync: false,
    // Messages are rendered as text, never as HTML.
    interpolation: { escapeValue: false },
  });
  i18n.init();
  return i18n;
}
