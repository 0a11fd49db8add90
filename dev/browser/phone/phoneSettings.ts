import type { Unsubscribe } from '../../../src/types/device';
import { type AppStoreSettings, DEFAULT_APP_STORE_SETTINGS } from '../../standIns/localAppStore';

/** The state of a simulated phone. It survives a restart of the app. */
export interface PhoneSettings extends AppStoreSettings {
  isOffline: boolean;
  isInBackground: boolean;
  isCameraDenied: boolean;
  /** The sample that the camera or the PDF picker returns. Null opens a file chooser. */
  sampleReceiptName: string | null;
  regionCurrency: string | null;
  /** The system's text size; 2 is 200%. Read at launch. */
  fontScale: number;
  /** False passes null for the service, as a release without a vendor does. Read at launch. */
  hasMediaStore: boolean;
  hasBilling: boolean;
}

const DEFAULT_SETTINGS: PhoneSettings = {
  ...DEFAULT_APP_STORE_SETTINGS,
  isOffline: false,
  isInBackground: false,
  isCameraDenied: false,
  sampleReceiptName: null,
  regionCurrency: 'EUR',
  fontScale: 1,
  hasMediaStore: true,
  hasBilling: true,
};

export interface SettingsStore {
  get(): PhoneSettings;
  update(changes: Partial<PhoneSettings>): void;
  subscribe(listener: () => void): Unsubscribe;
}

export function createSettingsStore(phoneName: string): SettingsStore {
  const storageKey = `phone.${phoneName}.settings`;
  const listeners = new Set<() => void>();
  let settings: PhoneSettings = {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(localStorage.getItem(storageKey) ?? '{}'),
  };

  return {
    get: () => settings,
    update(changes) {
      settings = { ...settings, ...changes };
      localStorage.setItem(storageKey, JSON.stringify(settings));
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
