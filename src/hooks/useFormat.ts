import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveInterfaceLanguage } from '../../domain/languages';
import { getCurrencyName, getLanguageName } from '../utils/displayNames';
import { createAmountFormatter } from '../utils/formatAmount';
import { createDateFormatter } from '../utils/formatDate';
import { formatNameList } from '../utils/formatNames';
import { formatUnits } from '../utils/formatUnits';

/** Returns the formatting functions, bound to the interface language. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const language = resolveInterfaceLanguage(i18n.language);
  return useMemo(
    () => ({
      language,
      ...createAmountFormatter(language),
      ...createDateFormatter(language, t),
      formatUnits,
      formatNameList: (names: readonly string[], maxCount?: number) =>
        formatNameList(t, names, maxCount),
      getCurrencyName: (currency: string) => getCurrencyName(language, currency),
      getLanguageName: (languageCode: string) => getLanguageName(language, languageCode),
    }),
    [language, t],
  );
}
