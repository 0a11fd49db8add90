import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Command } from '../../../domain/protocol/commands';
import type { ErrorInfo } from '../../../domain/protocol/errors';
import type { OutboxEntry } from '../../types/outbox';
import { isUserDataCommand } from '../outbox/userDataOverlay';
import { sessionClosed, sessionOpened } from '../session/sessionActions';

/**
 * A later edit names the revision that the rejected edit would have made. Another member's edit
 * can have that revision number, and sending the later edit would then overwrite it.
 */
function isDependentEdit(entry: OutboxEntry, rejected: OutboxEntry): boolean {
  return (
    entry.status === 'pending' &&
    entry.command.type === 'editBill' &&
    rejected.command.type === 'editBill' &&
    entry.command.billId === rejected.command.billId
  );
}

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
      const { entry: rejected, error } = action.payload;
      for (const entry of state) {
        if (entry.id === rejected.id || isDependentEdit(entry, rejected)) {
          entry.status = 'rejected';
          entry.error = error;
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
