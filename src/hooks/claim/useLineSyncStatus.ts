import { useEffect, useState } from 'react';
import type { SyncStatus } from '../../types/outbox';
import { useSyncStatus } from '../useOutbox';
import { useIsOnline } from '../useSession';

const PENDING_DELAY_MS = 1500;

/** Online, a line counts as pending only after a delay, so that no marker flashes on each tap. */
export function useLineSyncStatus(lineId: string): SyncStatus {
  const status = useSyncStatus(command => 'lineId' in command && command.lineId === lineId);
  const isOnline = useIsOnline();
  const [isOverdue, setIsOverdue] = useState(false);

  useEffect(() => {
    if (status !== 'pending') {
      return;
    }
    const timer = setTimeout(() => setIsOverdue(true), PENDING_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsOverdue(false);
    };
  }, [status]);

  return status === 'pending' && isOnline && !isOverdue ? 'synced' : status;
}
