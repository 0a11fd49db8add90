import { type EmulatorAddress, LOOPBACK_HOST } from '../standIns/emulatorAddress';
import { DEV_PORT_BASE } from '../standIns/ports';

export interface PhoneDevSettings {
  /** The emulators of `npm run dev`, as the device reaches them. */
  address: EmulatorAddress;
  /** Where receipt pages are kept. `none` matches the release entry. */
  mediaStore: 'emulator' | 'device' | 'none';
}

export const PHONE_DEV_SETTINGS: PhoneDevSettings = {
  address: { host: LOOPBACK_HOST, portBase: DEV_PORT_BASE },
  mediaStore: 'emulator',
};
