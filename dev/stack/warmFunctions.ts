import type { CallableName } from '../../domain/protocol/callables';
import { type EmulatorAddress, getFunctionUrl } from '../standIns/emulatorAddress';

/** In the order in which a new user needs them. */
const MAIN_FUNCTIONS: (CallableName | 'devMedia')[] = [
  'createProfile',
  'getRates',
  'createTrip',
  'applyCommand',
  'previewInvitation',
  'joinTrip',
  'devMedia',
  'readReceipt',
  'translateBills',
  'verifyPurchase',
];

/**
 * The emulator starts a process for the first request to each function, which takes seconds. An
 * unauthenticated request starts it and changes nothing.
 */
export async function warmFunctions(address: EmulatorAddress, signal: AbortSignal): Promise<void> {
  for (const name of MAIN_FUNCTIONS) {
    const response = await fetch(getFunctionUrl(address, name), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: {} }),
      signal,
    });
    await response.body?.cancel();
  }
}
