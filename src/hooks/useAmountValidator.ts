import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { type AmountRules, getAmountError } from '../utils/getAmountError';
import { useFormat } from './useFormat';

/** Returns a function that gives the error message for an amount's text, or undefined if valid. */
export function useAmountValidator() {
  const { t } = useTranslation();
  const { language } = useFormat();
  return useCallback(
    (text: string, rules: AmountRules) => getAmountError(language, t, text, rules),
    [language, t],
  );
}
