import { type Auth, sendSignInLinkToEmail, signInWithEmailLink } from 'firebase/auth';
import { createId } from '../../src/services/createId';
import { DEV_APP_SETTINGS, type EmulatorAddress } from './emulatorAddress';
import { listSignInMails } from './inbox';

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
  // Identifies this request's link when two phones sign in to one account at the same time.
  const requestId = createId();
  await sendSignInLinkToEmail(auth, email, {
    url: `${DEV_APP_SETTINGS.linkOrigin}/?request=${requestId}`,
    handleCodeInApp: true,
  });
  const mail = (await listSignInMails(address)).find(({ link }) => link.includes(requestId));
  if (!mail) {
    throw new Error(`The Auth emulator holds no link for requestId ${requestId}`);
  }
  const { user } = await signInWithEmailLink(auth, email, mail.link);
  return user.uid;
}
