import type {
  Connectivity,
  OperatingSystem,
  ShareSheet,
  Unsubscribe,
} from '../../../src/types/device';
import type { PhoneLog } from './phoneControls';
import type { SettingsStore } from './phoneSettings';

const BROWSER_STATE_EVENTS = ['online', 'offline', 'visibilitychange'];

export interface LinkDispatcher {
  openLink(url: string): void;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** A link that arrives before the app subscribes is delivered as the launch link. */
export function createLinkDispatcher(): LinkDispatcher {
  const listeners = new Set<(url: string) => void>();
  const pendingLinks: string[] = [];

  function deliverPendingLinks(): void {
    if (listeners.size > 0) {
      pendingLinks.splice(0).forEach(url => listeners.forEach(listener => listener(url)));
    }
  }

  return {
    openLink(url) {
      pendingLinks.push(url);
      deliverPendingLinks();
    },
    subscribe(listener) {
      listeners.add(listener);
      // Asynchronous, like Linking.getInitialURL().
      queueMicrotask(deliverPendingLinks);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** Calls `listener` whenever a setting or the browser's state changes the result of `getFlag`. */
function subscribeToFlag(
  settings: SettingsStore,
  getFlag: () => boolean,
  listener: (flag: boolean) => void,
): Unsubscribe {
  let flag = getFlag();
  function notifyIfChanged(): void {
    if (getFlag() !== flag) {
      flag = getFlag();
      listener(flag);
    }
  }
  const unsubscribeFromSettings = settings.subscribe(notifyIfChanged);
  BROWSER_STATE_EVENTS.forEach(type => window.addEventListener(type, notifyIfChanged));
  return () => {
    unsubscribeFromSettings();
    BROWSER_STATE_EVENTS.forEach(type => window.removeEventListener(type, notifyIfChanged));
  };
}

export function createConnectivity(settings: SettingsStore): Connectivity {
  const isOnline = () => navigator.onLine && !settings.get().isOffline;
  return {
    subscribe(listener) {
      listener(isOnline());
      return subscribeToFlag(settings, isOnline, listener);
    },
  };
}

export function createOperatingSystem(
  settings: SettingsStore,
  links: LinkDispatcher,
  log: PhoneLog,
): OperatingSystem {
  const isForeground = () => !document.hidden && !settings.get().isInBackground;
  return {
    getLanguageTag: () => navigator.language,
    getCurrency: () => settings.get().regionCurrency,
    subscribeToLinks: links.subscribe,
    subscribeToForeground: listener => subscribeToFlag(settings, isForeground, listener),
    async openAppSettings() {
      log.appSettingsOpenCount += 1;
    },
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
  };
}

export function createShareSheet(log: PhoneLog): ShareSheet {
  return {
    async shareText(text) {
      log.sharedTexts.push(text);
    },
    async shareFile({ name, mime, bytes }) {
      const url = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mime }));
      log.sharedFiles.push({ name, mime, url });
      Object.assign(document.createElement('a'), { href: url, download: name }).click();
    },
  };
}
