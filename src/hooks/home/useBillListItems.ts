import { useDeferredValue, useMemo } from 'react';
import type { TripLedger } from '../../types/tripLedger';
import { useTranslationLanguage } from '../useSession';
import { type BillListItem, listBillItems, searchBills } from './billListItems';

export function useBillListItems(ledger: TripLedger, query: string): BillListItem[] {
  const language = useTranslationLanguage();
  const deferredQuery = useDeferredValue(query);
  return useMemo(
    () => listBillItems(searchBills(ledger, deferredQuery, language)),
    [ledger, deferredQuery, language],
  );
}
