import { useEffect, useState } from 'react';
import { useAccount, useIsOnline } from '../useSession';

const SLOW_LAUNCH_TIMEOUT_MS = 6000;

export type LaunchStatus = 'loading' | 'offline' | 'slow';

/** Says why the session has not opened yet. */
export function useLaunchStatus(): LaunchStatus {
  const isOnline = useIsOnline();
  const account = useAccount();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_LAUNCH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  // Without an account the app is still reading storage, which needs no connection.
  if (!isOnline && (account || isSlow)) {
    return 'offline';
  }
  return isSlow ? 'slow' : 'loading';
}
