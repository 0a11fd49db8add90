import { getPorts } from './ports';

/** The `demo-` prefix keeps the emulators and the SDKs away from any real project. */
export const PROJECT_ID = 'demo-tabaway';
export const FUNCTIONS_REGION = 'us-central1';
export const LOOPBACK_HOST = '127.0.0.1';

/** The emulators accept any API key. */
export const EMULATOR_FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };

export const DEV_APP_SETTINGS = {
  linkOrigin: `https://${PROJECT_ID}.firebaseapp.com`,
  applicationId: 'app.tabaway',
  privacyPolicyUrl: '',
};

export interface EmulatorAddress {
  host: string;
  portBase: number;
}

export function getEmulatorOrigin(
  { host, portBase }: EmulatorAddress,
  emulator: 'auth' | 'firestore' | 'functions' | 'hub',
): string {
  return `http://${host}:${getPorts(portBase)[emulator]}`;
}

export function getFunctionUrl(address: EmulatorAddress, functionName: string): string {
  const origin = getEmulatorOrigin(address, 'functions');
  return `${origin}/${PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}
