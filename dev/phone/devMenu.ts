import type { Auth } from 'firebase/auth';
import { Alert, DevSettings, Linking } from 'react-native';
import type { EmulatorAddress } from '../standIns/emulatorAddress';
import { listSignInMails } from '../standIns/inbox';
import { signInThroughInbox, TEST_LOGINS } from '../standIns/testLogins';

function addMenuItem(title: string, action: () => Promise<unknown>): void {
  DevSettings.addMenuItem(title, () => action().catch(error => Alert.alert(title, String(error))));
}

async function openLatestSignInLink(address: EmulatorAddress): Promise<void> {
  const [latestMail] = await listSignInMails(address);
  if (!latestMail) {
    throw new Error('The Auth emulator holds no unused sign-in link');
  }
  // The emulator's http link would open the browser. Firebase Auth reads only the query string.
  const queryString = latestMail.link.slice(latestMail.link.indexOf('?'));
  await Linking.openURL(`tabaway://sign-in${queryString}`);
}

export function addDevMenuItems(auth: Auth, address: EmulatorAddress): void {
  for (const { displayName, email } of TEST_LOGINS) {
    addMenuItem(`Sign in as ${displayName}`, () => signInThroughInbox(auth, address, email));
  }
  addMenuItem('Open the latest sign-in link', () => openLatestSignInLink(address));
}
