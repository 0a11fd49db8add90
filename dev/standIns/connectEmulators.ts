import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseClients } from '../../src/services/services';
import { type EmulatorAddress, getEmulatorOrigin } from './emulatorAddress';
import { getPorts } from './ports';

/** Points `clients` at the emulators. Call it before their first request. */
export function connectEmulators(clients: FirebaseClients, address: EmulatorAddress): void {
  const ports = getPorts(address.portBase);
  connectAuthEmulator(clients.auth, getEmulatorOrigin(address, 'auth'), { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, address.host, ports.firestore);
  connectFunctionsEmulator(clients.functions, address.host, ports.functions);
}
