import { getSyncStatus } from '../../store/selectors/outboxSelectors';
import type { SyncStatus } from '../../types/outbox';
import { useFocusedSelector } from '../useFocusedSelector';

/** Pauses on a covered screen, since the status changes twice with every claim on `billId`. */
export function useBillSyncStatus(billId: string): SyncStatus {
  return useFocusedSelector(({ outbox }) =>
    getSyncStatus(outbox.filter(({ command }) => 'billId' in command && command.billId === billId)),
  );
}
