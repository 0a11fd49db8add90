import { type EmulatorAddress, LOOPBACK_HOST } from '../standIns/emulatorAddress';

/** The preview is served on the stack's base port, so one build works with any stack. */
export const emulatorAddress: EmulatorAddress = {
  host: LOOPBACK_HOST,
  portBase: Number(window.location.port),
};
