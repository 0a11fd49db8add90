import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { formatErrorMessage } from '../utils/formatErrorMessage';
import { useFormat } from './useFormat';

/** Returns a function that turns any thrown value or ErrorInfo into a message for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  const { language } = useFormat();
  return useCallback(error => formatErrorMessage(language, t, error), [language, t]);
}
