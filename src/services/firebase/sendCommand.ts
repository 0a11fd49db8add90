import { type Command, isDirectCommand } from '../../../domain/protocol/commands';
import { AppError } from '../../../domain/protocol/errors';
import type { FirebaseClients } from '../services';
import { callFunction } from './callFunction';
import { diagnoseRefusal } from './diagnoseRefusal';
import { writeCommand } from './directWrites';
import { toAppError } from './toAppError';

/** Resolves when the server has applied `command`, now or earlier. Rejects with an AppError. */
export async function sendCommand(
  { firestore, functions }: FirebaseClients,
  userId: string,
  commandId: string,
  command: Command,
): Promise<void> {
  if (!isDirectCommand(command)) {
    await callFunction(functions, 'applyCommand', { commandId, command });
    return;
  }
  try {
    await writeCommand(firestore, userId, command);
  } catch (error) {
    const appError = toAppError(error);
    if (appError.code !== 'permissionDenied') {
      throw appError;
    }
    const diagnosis = await diagnoseRefusal(firestore, command);
    if (diagnosis !== 'alreadyApplied') {
      throw new AppError(diagnosis, `the rules refused ${command.type} commandId=${commandId}`);
    }
  }
}
