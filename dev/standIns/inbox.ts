import { parseActionCodeURL } from 'firebase/auth';
import {
  DEV_APP_SETTINGS,
  type EmulatorAddress,
  getEmulatorOrigin,
  PROJECT_ID,
} from './emulatorAddress';

export interface SignInMail {
  email: string;
  link: string;
}

interface OobCodesResponse {
  oobCodes: { email: string; oobLink: string; requestType: string }[];
}

/** Rewrites the emulator's link into the Hosting link that Firebase mails to a phone app. */
function toHostingLink(oobLink: string): string {
  const query = oobLink.slice(oobLink.indexOf('?'));
  const continueUrl = parseActionCodeURL(oobLink)?.continueUrl ?? '';
  const origin = /^https?:\/\/[^/?]+/.exec(continueUrl)?.[0] ?? DEV_APP_SETTINGS.linkOrigin;
  return `${origin}/__/auth/links?link=${encodeURIComponent(`${origin}/__/auth/action${query}`)}`;
}

/** Returns the unused sign-in links that the Auth emulator holds, newest first. */
export async function listSignInMails(address: EmulatorAddress): Promise<SignInMail[]> {
  const url = `${getEmulatorOrigin(address, 'auth')}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  const { oobCodes } = (await response.json()) as OobCodesResponse;
  return oobCodes
    .filter(code => code.requestType === 'EMAIL_SIGNIN')
    .map(code => ({ email: code.email, link: toHostingLink(code.oobLink) }))
    .reverse();
}
