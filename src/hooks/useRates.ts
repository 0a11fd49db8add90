import { skipToken } from '@reduxjs/toolkit/query';
import {
  type Conversion,
  type ConvertibleBill,
  findConversion,
  listBillRateQueries,
} from '../../domain/rates/conversion';
import { areRatesStale, type RateTable } from '../../domain/rates/rateTable';
import { useGetRatesQuery } from '../store/api/ratesApi';
import { selectRateTable } from '../store/selectors/rateSelectors';
import { useAppSelector } from './useAppStore';
import { useIsOnline } from './useSession';

/** The cached rates. The sync fetches those that saved bills need. */
export function useRateTable(): RateTable {
  return useAppSelector(selectRateTable);
}

export function useAreRatesStale(): boolean {
  return useAppSelector(state => areRatesStale(state.rates.refreshedAt, Date.now()));
}

/** Fetches the rates for a bill that is being typed. `conversion` is null without a rate. */
export function useDraftConversion(
  bill: ConvertibleBill,
  homeCurrency: string,
): { conversion: Conversion | null; isFetching: boolean } {
  const isOnline = useIsOnline();
  const queries = listBillRateQueries(bill, homeCurrency);
  const { isFetching } = useGetRatesQuery(isOnline && queries.length > 0 ? { queries } : skipToken);
  return { conversion: findConversion(bill, homeCurrency, useRateTable()), isFetching };
}
