import { skipToken } from '@reduxjs/toolkit/query';
import { listBillRateQueries } from '../../../domain/rates/conversion';
import { useGetRatesQuery } from '../../store/api/ratesApi';
import { useIsOnline } from '../useSession';
import { useBillScope } from './useBillScope';

/** True when the bill has no conversion, and no request for its rates is under way. */
export function useIsRateMissing(): boolean {
  const { bill, homeCurrency, conversion } = useBillScope();
  const isOnline = useIsOnline();
  const shouldFetch = isOnline && conversion === null;
  const { isFetching } = useGetRatesQuery(
    shouldFetch ? { queries: listBillRateQueries(bill, homeCurrency) } : skipToken,
  );
  return conversion === null && !isFetching;
}
