import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Command } from '../../../domain/protocol/commands';
import type { ErrorInfo } from '../../../domain/protocol/errors';
import type { OutboxEntry } from '../../types/outbox';
import { listDependentEntries } from '../outbox/dependentEntries';
import { isUserDataCommand } from '../outbox/userDataOverlay';
import { sessionClosed, sessionOpened } from '../session/sessionActions';

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as OutboxEntry[],
  reducers: {
    commandQueued(state, action: PayloadAction<Pick<OutboxEntry, 'id' | 'createdAt' | 'command'>>) {
      const sequence = (state.at(-1)?.sequence ?? 0) + 1;
      state.push({ ...action.payload, sequence, status: 'pending', error: null });
    },
    commandSent(state, { payload: sent }: PayloadAction<OutboxEntry>) {
      return isUserDataCommand(sent.command)
        ? state.filter(entry => entry.id !== sent.id)
        : state.map(entry => (entry.id === sent.id ? { ...sent, status: 'sent' as const } : entry));
    },
    commandRejected(state, action: PayloadAction<{ entry: OutboxEntry; error: ErrorInfo }>) {
      const rejected = state.find(({ id }) => id === action.payload.entry.id);
      if (!rejected) {
        return;
      }
      for (const entry of [rejected, ...listDependentEntries(state, rejected, 'pending')]) {
        entry.status = 'rejected';
        entry.error = action.payload.error;
        // Another member's edit can take the revision number that the rejected edit would have made.
        if (entry.command.type === 'editBill' && rejected.command.type === 'editBill') {
          entry.command.baseRevision = rejected.command.baseRevision;
        }
      }
    },
    commandRetried(state, action: PayloadAction<{ id: string; command: Command }>) {
      const entry = state.find(({ id }) => id === action.payload.id);
      if (entry) {
        entry.command = action.payload.command;
        entry.status = 'pending';
        entry.error = null;
      }
    },
    commandsRemoved(state, { payload: entryIds }: PayloadAction<string[]>) {
      return state.filter(entry => !entryIds.includes(entry.id));
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionOpened, (_state, action) => action.payload.stored.outbox)
      .addCase(sessionClosed, () => []),
});

export const { commandQueued, commandSent, commandRejected, commandRetried, commandsRemoved } =
  outboxSlice.actions;
