import * as v from 'valibot';
import { type Command, commandSchema } from '../../../domain/protocol/commands';
import { createId } from '../../services/createId';
import type { AppThunk, RootState } from '../createStore';
import { selectBillData } from '../selectors/tripSelectors';
import { commandQueued, commandRetried } from '../slices/outboxSlice';

/**
 * Queues `command`. The state shows it before this returns, and the promise resolves when it is
 * in storage. Throws a ValiError for a command that the outbox could not read back.
 */
export function submitCommand(command: Command): AppThunk<Promise<void>> {
  return (dispatch, _getState, { persistence }) => {
    const validCommand = v.parse(commandSchema, command);
    dispatch(commandQueued({ id: createId(), createdAt: Date.now(), command: validCommand }));
    return persistence.flush();
  };
}

/** Retrying an edit that met a newer revision is the user's choice to replace that revision. */
function rebaseCommand(state: RootState, command: Command): Command {
  if (command.type !== 'editBill') {
    return command;
  }
  const billData = selectBillData(state, command.tripId, command.billId);
  return billData ? { ...command, baseRevision: billData.bill.revision } : command;
}

export function retryCommand(entryId: string): AppThunk {
  return (dispatch, getState) => {
    const entry = getState().outbox.find(({ id }) => id === entryId);
    if (entry?.status === 'rejected') {
      dispatch(commandRetried({ id: entryId, command: rebaseCommand(getState(), entry.command) }));
    }
  };
}
