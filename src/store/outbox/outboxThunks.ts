import * as v from 'valibot';
import { type Command, commandSchema } from '../../../domain/protocol/commands';
import { createId } from '../../services/createId';
import type { OutboxEntry } from '../../types/outbox';
import type { AppThunk, RootState } from '../createStore';
import { selectBillData, selectTrip } from '../selectors/tripSelectors';
import { commandQueued, commandRetried } from '../slices/outboxSlice';
import { listDependentEntries } from './dependentEntries';

/** The trip's home currency can change while its first bills and payments are still queued. */
function addHomeCurrency(state: RootState, command: Command): Command {
  switch (command.type) {
    case 'createBill':
    case 'editBill':
    case 'recordPayment':
      return { ...command, homeCurrency: selectTrip(state, command.tripId)?.homeCurrency };
    default:
      return command;
  }
}

/**
 * Queues `command`. The state shows it before this returns, and the promise resolves when it is
 * in storage. Throws a ValiError for a command that the outbox could not read back.
 */
export function submitCommand(command: Command): AppThunk<Promise<void>> {
  return (dispatch, getState, { persistence }) => {
    const validCommand = v.parse(commandSchema, addHomeCurrency(getState(), command));
    dispatch(commandQueued({ id: createId(), createdAt: Date.now(), command: validCommand }));
    return persistence.flush();
  };
}

/** Makes an edit replace the revision that the phone shows. */
function rebaseCommand(state: RootState, command: Command): Command {
  if (command.type !== 'editBill') {
    return command;
  }
  const billData = selectBillData(state, command.tripId, command.billId);
  return billData ? { ...command, baseRevision: billData.bill.revision } : command;
}

/** The user is asked about replacing a newer revision only after a `revisionConflict`. */
function canReplaceRevision(state: RootState, { command, error }: OutboxEntry): boolean {
  if (command.type !== 'editBill') {
    return false;
  }
  const revision = selectBillData(state, command.tripId, command.billId)?.bill.revision;
  return revision === command.baseRevision || error?.code === 'revisionConflict';
}

/** Queues a rejected command again, and the later commands that depend on it. */
export function retryCommand(entryId: string): AppThunk {
  return (dispatch, getState) => {
    const { outbox } = getState();
    const entry = outbox.find(({ id }) => id === entryId);
    if (entry?.status !== 'rejected') {
      return;
    }
    const shouldRebase = canReplaceRevision(getState(), entry);
    for (const { id, command } of [entry, ...listDependentEntries(outbox, entry, 'rejected')]) {
      dispatch(
        commandRetried({
          id,
          command: shouldRebase ? rebaseCommand(getState(), command) : command,
        }),
      );
    }
  };
}
