import { useTranslation } from 'react-i18next';
import type { Line } from '../../../domain/documents/bill';
import { useTranslationLanguage } from '../useSession';

/** Returns a function that gives a line's translation for this user, or else its printed text. */
export function useLineName(): (line: Line) => string {
  const { t } = useTranslation('claim');
  const language = useTranslationLanguage();
  return line =>
    line.translations[language]?.trim() || line.textOriginal.trim() || t('untitledLine');
}
