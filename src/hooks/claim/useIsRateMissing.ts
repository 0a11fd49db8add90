import { useEffect, useState } from 'react';
import { useIsOnline } from '../useSession';
import { useBillScope } from './useBillScope';

const RATE_FETCH_TIMEOUT_MS = 4000;

/** True when the bill has no conversion. A bill that was just saved first waits for its rate. */
export function useIsRateMissing(): boolean {
  const { bill, conversion } = useBillScope();
  const isOnline = useIsOnline();
  const [isAwaitingRate, setIsAwaitingRate] = useState(
    () => isOnline && Date.now() - bill.updatedAt < RATE_FETCH_TIMEOUT_MS,
  );
  useEffect(() => {
    const timer = setTimeout(() => setIsAwaitingRate(false), RATE_FETCH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return conversion === null && !isAwaitingRate;
}
