import { createPhoneServices } from '../../src/services/phone/createPhoneServices';
import type { Services } from '../../src/services/services';
import { connectEmulators } from '../standIns/connectEmulators';
import { DEV_APP_SETTINGS, EMULATOR_FIREBASE_OPTIONS } from '../standIns/emulatorAddress';
import { createLocalAppStore } from '../standIns/localAppStore';
import { createLocalMediaStore } from '../standIns/localMediaStore';
import { createDeviceMediaStore } from './deviceMediaStore';
import type { PhoneDevSettings } from './settings';

/** Combines the phone's real adapters with the emulators and the local stores. */
export function createDevServices({ address, mediaStore }: PhoneDevSettings): Services {
  const phoneServices = createPhoneServices({
    settings: DEV_APP_SETTINGS,
    firebaseOptions: EMULATOR_FIREBASE_OPTIONS,
    bugsnagApiKey: '',
  });
  connectEmulators(phoneServices.firebase, address);

  const emulatorStore = createLocalMediaStore(phoneServices.firebase.auth, address);
  const mediaStores = {
    emulator: emulatorStore,
    device: createDeviceMediaStore(emulatorStore),
    none: null,
  };
  const { createBilling } = createLocalAppStore({ storage: phoneServices.storage, address });
  return { ...phoneServices, mediaStore: mediaStores[mediaStore], createBilling };
}
