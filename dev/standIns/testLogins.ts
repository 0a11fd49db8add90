import { type Auth, sendSignInLinkToEmail, signInWithEmailLink } from 'firebase/auth';
import { DEV_APP_SETTINGS, type EmulatorAddress } from './emulatorAddress';
import { getLatestSignInLink } from './inbox';

export interface TestLogin {
  email: string;
  displayName: string;
  language: string;
}

/** The accounts that `npm run dev` creates in the Auth emulator. */
export const TEST_LOGINS = [
  { email: 'alex@example.com', displayName: 'Alex', language: 'en' },
  { email: 'mia@example.com', displayName: 'Mia', language: 'en' },
  { email: 'jo@example.com', displayName: 'Jo', language: 'en' },
] as const satisfies TestLogin[];

/** Requests a sign-in link for `email`, redeems it, and returns the user id. */
export async function signInThroughInbox(
  auth: Auth,
  address: EmulatorAddress,
  email: string,
): Promise<string> {
  await sendSignInLinkToEmail(auth, email, {
    url: DEV_APP_SETTINGS.linkOrigin,
    handleCodeInApp: true,
  });
  const { user } = await signInWithEmailLink(
    auth,
    email,
    await getLatestSignInLink(address, email),
  );
  return user.uid;
}
