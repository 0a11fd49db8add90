import { getFunctionUrl } from '../../standIns/emulatorAddress';
import { emulatorAddress } from '../previewAddress';
import type { SettingsStore } from './phoneSettings';

/** A request to this URL fails with a network error without leaving the browser. */
const UNREACHABLE_URL = 'blob:offline';

function getRequestUrl(input: RequestInfo | URL): URL {
  return new URL(input instanceof Request ? input.url : input, window.location.href);
}

/** The preview's own files stand for the app's bundle, and a refund is the store's request. */
function usesPhoneNetwork(url: URL): boolean {
  return (
    url.protocol.startsWith('http') &&
    url.origin !== window.location.origin &&
    url.href !== getFunctionUrl(emulatorAddress, 'devRefund')
  );
}

/** While `isOffline` is set, aborts this page's open streams and fails its new requests. */
export function installOfflineSwitch(settings: SettingsStore): void {
  let connection = new AbortController();
  function updateConnection(): void {
    if (settings.get().isOffline) {
      connection.abort(new TypeError('Network request failed'));
    } else if (connection.signal.aborted) {
      connection = new AbortController();
    }
  }
  updateConnection();
  settings.subscribe(updateConnection);

  const originalFetch = window.fetch;
  window.fetch = (input: RequestInfo | URL, init?: RequestInit) => {
    if (!usesPhoneNetwork(getRequestUrl(input))) {
      return originalFetch(input, init);
    }
    const signals = init?.signal ? [init.signal, connection.signal] : [connection.signal];
    return originalFetch(input, { ...init, signal: AbortSignal.any(signals) });
  };

  // Firestore sends transactions and aggregate queries through XMLHttpRequest.
  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL): void {
      const isBlocked = settings.get().isOffline && usesPhoneNetwork(getRequestUrl(url));
      super.open(method, isBlocked ? UNREACHABLE_URL : url);
    }
  };
}

/** Calls `listener` with the address of each sign-in link that this page requests. */
export function observeSignInRequests(listener: (email: string) => void): void {
  const originalFetch = window.fetch;
  window.fetch = (input: RequestInfo | URL, init?: RequestInit) => {
    if (getRequestUrl(input).pathname.endsWith('accounts:sendOobCode')) {
      const { email } = JSON.parse(String(init?.body)) as { email: string };
      listener(email.toLowerCase());
    }
    return originalFetch(input, init);
  };
}
