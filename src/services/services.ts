import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { MediaStore } from '../../domain/media';
import type { BillingFactory } from '../types/billing';
import type {
  Camera,
  Clipboard,
  Connectivity,
  CrashReporter,
  KeyValueStorage,
  OperatingSystem,
  PdfPicker,
  QrScanner,
  ShareSheet,
} from '../types/device';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface AppSettings {
  /** The origin of sign-in and invitation links, such as https://PROJECT.firebaseapp.com. */
  linkOrigin: string;
  /** The iOS bundle id and the Android package name. */
  applicationId: string;
  /** When empty, Settings shows no link. */
  privacyPolicyUrl: string;
}

/** Everything outside the app. An entry point builds it and passes it to `App`. */
export interface Services {
  settings: AppSettings;
  firebase: FirebaseClients;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  operatingSystem: OperatingSystem;
  camera: Camera;
  pdfPicker: PdfPicker;
  QrScanner: QrScanner;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  /** When null, page bytes travel with the `readReceipt` request and no picture is kept. */
  mediaStore: MediaStore | null;
  /** When null, purchases are unavailable. */
  createBilling: BillingFactory | null;
}
