import { useCallback, useMemo } from 'react';
import type { Command } from '../../domain/protocol/commands';
import { retryCommand, submitCommand } from '../store/outbox/outboxThunks';
import { getSyncStatus, selectUnsyncedEntries } from '../store/selectors/outboxSelectors';
import { commandsRemoved } from '../store/slices/outboxSlice';
import type { OutboxEntry, SyncStatus } from '../types/outbox';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** The change shows at once and syncs when it can. The promise resolves when it is in storage. */
export function useSubmitCommand(): (command: Command) => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(command => dispatch(submitCommand(command)), [dispatch]);
}

/** The worst status among the queued commands that `isRelevant` accepts. */
export function useSyncStatus(isRelevant: (command: Command) => boolean): SyncStatus {
  return useAppSelector(state =>
    getSyncStatus(state.outbox.filter(entry => isRelevant(entry.command))),
  );
}

/** The pending and rejected entries, oldest first. */
export function useUnsyncedEntries(): readonly OutboxEntry[] {
  return useAppSelector(selectUnsyncedEntries);
}

export function useRejectedEntryActions() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      retryEntry: (entryId: string) => dispatch(retryCommand(entryId)),
      discardEntry: (entryId: string) => dispatch(commandsRemoved([entryId])),
    }),
    [dispatch],
  );
}
