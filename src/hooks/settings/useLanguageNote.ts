import { useTranslation } from 'react-i18next';
import { resolveInterfaceLanguage, type TranslationLanguage } from '../../../domain/languages';

/** Says what choosing `language` changes: receipts always, the interface only for some. */
export function useLanguageNote(language: TranslationLanguage): string {
  const { t } = useTranslation('settings');
  const hasInterface = resolveInterfaceLanguage(language) === language;
  return t(hasInterface ? 'language.appAndReceipts' : 'language.receiptsOnly');
}
