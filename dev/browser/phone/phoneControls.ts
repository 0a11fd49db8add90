import type { LocalTransaction } from '../../standIns/localAppStore';
import type { PhoneSettings } from './phoneSettings';

export interface SharedFileLink {
  name: string;
  mime: string;
  /** An object URL. */
  url: string;
}

export interface CrashReport {
  message: string;
  metadata?: Record<string, string | number>;
}

/** What the app has passed to the stand-ins since the page loaded, oldest first. */
export interface PhoneLog {
  sharedTexts: string[];
  sharedFiles: SharedFileLink[];
  crashReports: CrashReport[];
  appSettingsOpenCount: number;
}

export interface PhoneState extends PhoneLog {
  settings: PhoneSettings;
  signedInEmail: string | null;
}

/** The interface through which the dev panel and the browser tests operate a phone page. */
export interface PhoneControls {
  /** Resolves when the storage writes that have started are complete. */
  waitForStorage(): Promise<void>;
  getState(): PhoneState;
  updateSettings(changes: Partial<PhoneSettings>): void;
  signIn(email: string): Promise<void>;
  openLink(url: string): void;
  restart(): Promise<void>;
  /** Returns the previous language. */
  setInterfaceLanguage(language: string): Promise<string>;
  listPurchases(): Promise<LocalTransaction[]>;
  /** Approves a pending purchase outside the app, then returns the app to the foreground. */
  approvePurchase(transactionId: string): Promise<void>;
  refundPurchase(transactionId: string): Promise<void>;
}

/** Applied once, before the app's first render. */
export interface LaunchOptions {
  email?: string;
  link?: string;
  settings?: Partial<PhoneSettings>;
}

declare global {
  interface Window {
    /** Set on a phone page once the app has started. */
    phone?: PhoneControls;
  }
}

export function formatPhonePath(phoneName: string, launchOptions: LaunchOptions = {}): string {
  return `/phone.html?${new URLSearchParams({ name: phoneName, launch: JSON.stringify(launchOptions) })}`;
}

export function parsePhoneQuery(query: string): {
  phoneName: string;
  launchOptions: LaunchOptions;
} {
  const parameters = new URLSearchParams(query);
  return {
    phoneName: parameters.get('name') ?? 'A',
    launchOptions: JSON.parse(parameters.get('launch') ?? '{}'),
  };
}
