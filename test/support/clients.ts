import { randomUUID } from 'node:crypto';
import { type Account, connectClient, createAccount } from '../../dev/seed/clients';
import type { TestLogin } from '../../dev/standIns/testLogins';
import type { FirebaseClients } from '../../src/services/services';
import { emulatorAddress } from './emulators';

export {
  type Account,
  callFunction,
  closeClients,
  type SignedInClient,
} from '../../dev/seed/clients';

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(-12)}@example.com`;
}

export function createSignedOutClient(): FirebaseClients {
  return connectClient(emulatorAddress);
}

/** Creates a signed-in client for a new user with a profile. */
export function createUser({
  displayName = 'Alex',
  language = 'en',
  email = createUniqueEmail(),
}: Partial<TestLogin> = {}): Promise<Account> {
  return createAccount(emulatorAddress, { displayName, language, email });
}
