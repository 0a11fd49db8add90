import { type EmulatorAddress, getEmulatorOrigin, PROJECT_ID } from './emulatorAddress';

export interface SignInMail {
  email: string;
  link: string;
}

interface OobCodesResponse {
  oobCodes: { email: string; oobLink: string; requestType: string }[];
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
    .map(code => ({ email: code.email, link: code.oobLink }))
    .reverse();
}

export async function getLatestSignInLink(
  address: EmulatorAddress,
  email: string,
): Promise<string> {
  const mails = await listSignInMails(address);
  const latestMail = mails.find(mail => mail.email === email.toLowerCase());
  if (!latestMail) {
    throw new Error(`The Auth emulator holds no sign-in link for ${email}`);
  }
  return latestMail.link;
}
