import { parseInvitationLink } from '../../domain/trips/joinCode';
import { isSignInLink } from './firebase/authentication';
import type { FirebaseClients } from './services';

export interface SignInLink {
  type: 'signIn';
  url: string;
}

export interface InvitationLink {
  type: 'invitation';
  /** Null when the link is malformed. */
  joinCode: string | null;
}

export type IncomingLink = SignInLink | InvitationLink;

const SIGN_IN_PATH = '/__/auth/';
const INVITATION_PATH = /\/join\b/i;
const URLS = /https?:\/\/[^\s<>"]+/g;

/** A truncated link keeps its type, so that the user can be told what to ask for. */
export function parseIncomingLink(auth: FirebaseClients['auth'], url: string): IncomingLink | null {
  if (isSignInLink(auth, url) || url.includes(SIGN_IN_PATH)) {
    return { type: 'signIn', url };
  }
  return INVITATION_PATH.test(url)
    ? { type: 'invitation', joinCode: parseInvitationLink(url) }
    : null;
}

/** Returns the first complete sign-in link in pasted `text`. */
export function findSignInLink(auth: FirebaseClients['auth'], text: string): SignInLink | null {
  const url = text.match(URLS)?.find(candidate => isSignInLink(auth, candidate));
  return url ? { type: 'signIn', url } : null;
}
