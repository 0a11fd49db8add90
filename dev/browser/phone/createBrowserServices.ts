import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseClients, Services } from '../../../src/services/services';
import { connectEmulators } from '../../standIns/connectEmulators';
import {
  DEV_APP_SETTINGS,
  EMULATOR_FIREBASE_OPTIONS,
  FUNCTIONS_REGION,
} from '../../standIns/emulatorAddress';
import type { LocalAppStore } from '../../standIns/localAppStore';
import { createLocalMediaStore } from '../../standIns/localMediaStore';
import { emulatorAddress } from '../previewAddress';
import { createCamera, createPdfPicker } from './capture';
import { createQrScanner } from './createQrScanner';
import type { PhoneLog } from './phoneControls';
import type { SettingsStore } from './phoneSettings';
import { createStorage } from './storage';
import {
  createConnectivity,
  createOperatingSystem,
  createShareSheet,
  type LinkDispatcher,
} from './system';

/** The parts of a simulated phone that exist outside the app. */
export interface SimulatedPhone {
  name: string;
  settings: SettingsStore;
  links: LinkDispatcher;
  log: PhoneLog;
  appStore: LocalAppStore;
}

function createFirebaseClients(phoneName: string): FirebaseClients {
  // The stored session's key contains the app's name, so each phone has its own session.
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, `phone.${phoneName}`);
  const clients = {
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    // The transport that the app uses on a phone.
    firestore: initializeFirestore(app, { experimentalForceLongPolling: true }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
  connectEmulators(clients, emulatorAddress);
  return clients;
}

export function createBrowserServices({
  name,
  settings,
  links,
  log,
  appStore,
}: SimulatedPhone): Services {
  const firebase = createFirebaseClients(name);
  const { hasMediaStore, hasBilling } = settings.get();
  return {
    // With the preview's origin, a shared link also works in the browser's address bar.
    settings: { ...DEV_APP_SETTINGS, linkOrigin: window.location.origin },
    firebase,
    storage: createStorage(`phone.${name}.storage`),
    connectivity: createConnectivity(settings),
    crashReporter: {
      reportError(error, metadata) {
        log.crashReports.push({ message: error.message, metadata });
        console.warn('Crash report:', error, metadata);
      },
    },
    operatingSystem: createOperatingSystem(settings, links, log),
    camera: createCamera(settings),
    pdfPicker: createPdfPicker(settings),
    QrScanner: createQrScanner(settings),
    shareSheet: createShareSheet(log),
    clipboard: {
      writeText: text => navigator.clipboard.writeText(text),
      readText: () => navigator.clipboard.readText(),
    },
    mediaStore: hasMediaStore ? createLocalMediaStore(firebase.auth, emulatorAddress) : null,
    createBilling: hasBilling ? appStore.createBilling : null,
  };
}
