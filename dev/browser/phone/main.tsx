import { deleteApp } from 'firebase/app';
import { signOut } from 'firebase/auth';
import { createRoot, type Root } from 'react-dom/client';
import { App } from '../../../App';
import type { KeyValueStorage } from '../../../src/types/device';
import type { FirebaseClients } from '../../../src/services/services';
import { createLocalAppStore } from '../../standIns/localAppStore';
import { signInThroughInbox } from '../../standIns/testLogins';
import { emulatorAddress } from '../previewAddress';
import { saveSignInRequester } from '../signInRequester';
import { setInterfaceLanguage, simulateFontScale } from './appearance';
import { createBrowserServices, type SimulatedPhone } from './createBrowserServices';
import { installOfflineSwitch, observeSignInRequests } from './network';
import { formatPhonePath, parsePhoneQuery } from './phoneControls';
import { createSettingsStore } from './phoneSettings';
import { createStorage } from './storage';
import { createLinkDispatcher } from './system';

interface RunningApp {
  storage: KeyValueStorage;
  root: Root;
  auth: FirebaseClients['auth'];
}

function createSimulatedPhone(name: string): SimulatedPhone {
  const settings = createSettingsStore(name);
  return {
    name,
    settings,
    links: createLinkDispatcher(),
    log: { sharedTexts: [], sharedFiles: [], crashReports: [], appSettingsOpenCount: 0 },
    appStore: createLocalAppStore({
      storage: createStorage(`phone.${name}.appStore`),
      address: emulatorAddress,
      getSettings: settings.get,
    }),
  };
}

async function launchApp(phone: SimulatedPhone, email?: string): Promise<RunningApp> {
  const services = createBrowserServices(phone);
  const { auth } = services.firebase;
  if (email) {
    await signInThroughInbox(auth, emulatorAddress, email);
  }
  const root = createRoot(document.getElementById('root') as HTMLElement);
  root.render(<App services={services} />);
  return { root, auth, storage: services.storage };
}

async function startPhone(): Promise<void> {
  const { phoneName, launchOptions } = parsePhoneQuery(window.location.search);
  // Keeps a reload from applying `launchOptions` again.
  window.history.replaceState(null, '', formatPhonePath(phoneName));

  const phone = createSimulatedPhone(phoneName);
  phone.settings.update(launchOptions.settings ?? {});
  installOfflineSwitch(phone.settings);
  observeSignInRequests(email => saveSignInRequester(email, phoneName));
  const { fontScale } = phone.settings.get();
  if (fontScale !== 1) {
    simulateFontScale(fontScale);
  }
  if (launchOptions.link) {
    phone.links.openLink(launchOptions.link);
  }
  let app = await launchApp(phone, launchOptions.email);

  window.phone = {
    listPurchases: phone.appStore.listTransactions,
    refundPurchase: phone.appStore.refundTransaction,
    updateSettings: phone.settings.update,
    openLink: phone.links.openLink,
    setInterfaceLanguage,
    async waitForStorage() {
      await app.storage.getAllKeys();
    },
    getState: () => ({
      ...phone.log,
      settings: phone.settings.get(),
      signedInEmail: app.auth.currentUser?.email ?? null,
    }),
    async approvePurchase(transactionId) {
      phone.settings.update({ isInBackground: true });
      try {
        await phone.appStore.approveTransaction(transactionId);
      } finally {
        phone.settings.update({ isInBackground: false });
      }
    },
    async signIn(email) {
      await signOut(app.auth);
      await signInThroughInbox(app.auth, emulatorAddress, email);
    },
    async restart() {
      if (navigator.onLine) {
        window.location.replace(formatPhonePath(phoneName));
        return;
      }
      // An offline browser cannot load the page again.
      app.root.unmount();
      await deleteApp(app.auth.app);
      app = await launchApp(phone);
    },
  };
}

startPhone();
