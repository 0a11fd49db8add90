import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bill } from '../../../domain/documents/bill';

/** Returns a function that gives a bill's merchant, or a generic title if that is empty. */
export function useBillTitle() {
  const { t } = useTranslation('home');
  return useCallback(
    ({ merchant }: Pick<Bill, 'merchant'>) => merchant.trim() || t('bill.untitled'),
    [t],
  );
}
