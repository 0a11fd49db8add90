import { type Command, isDirectCommand } from '../../domain/protocol/commands';
import { createId } from '../../src/services/createId';
import { writeCommand } from '../../src/services/firebase/directWrites';
import { callFunction, type SignedInClient } from './clients';

/** Sends `command` as the app's outbox does: through the security rules, or `applyCommand`. */
export async function sendCommand(client: SignedInClient, command: Command): Promise<void> {
  if (isDirectCommand(command)) {
    await writeCommand(client.firestore, client.userId, command);
  } else {
    await callFunction(client, 'applyCommand', { commandId: createId(), command });
  }
}
