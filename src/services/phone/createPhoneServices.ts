import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { FirebaseOptions } from 'firebase/app';
import type { AppSettings, Services } from '../services';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { connectivity } from './connectivity';
import { startCrashReporter } from './crashReporter';
import { createFirebaseClients } from './firebaseClients';
import { operatingSystem } from './operatingSystem';
import { pdfPicker } from './pdfPicker';
import { QrScanner } from './QrScanner';
import { shareSheet } from './shareSheet';

const DATABASE_NAME = 'tabaway';

export interface PhoneOptions {
  settings: AppSettings;
  firebaseOptions: FirebaseOptions;
  /** An empty key disables crash reports. */
  bugsnagApiKey: string;
}

/** The entry point adds `mediaStore` and `createBilling`, which have no vendor. */
export type PhoneServices = Omit<Services, 'mediaStore' | 'createBilling'>;

export function createPhoneServices(options: PhoneOptions): PhoneServices {
  // Started first, so that a failure of any later initialization is reported.
  const crashReporter = startCrashReporter(options.bugsnagApiKey);
  return {
    crashReporter,
    settings: options.settings,
    firebase: createFirebaseClients(options.firebaseOptions),
    // A named database has no total size limit. The default export is the legacy v2 storage.
    storage: createAsyncStorage(DATABASE_NAME),
    connectivity,
    operatingSystem,
    camera,
    pdfPicker,
    QrScanner,
    shareSheet,
    clipboard,
  };
}
