import {
  type Auth,
  isSignInWithEmailLink,
  onAuthStateChanged,
  sendSignInLinkToEmail,
  signInWithEmailLink,
  signOut,
} from 'firebase/auth';
import { resolveInterfaceLanguage } from '../../../domain/languages';
import { AppError } from '../../../domain/protocol/errors';
import type { Unsubscribe } from '../../types/device';
import type { Account } from '../../types/session';
import type { AppSettings } from '../services';
import { withTimeout } from '../withTimeout';
import { throwAppError, toAppError } from './toAppError';

export function subscribeToAccount(
  auth: Auth,
  listener: (account: Account | null) => void,
): Unsubscribe {
  return onAuthStateChanged(auth, user =>
    listener(user && { userId: user.uid, email: user.email ?? '' }),
  );
}

export async function sendSignInLink(
  auth: Auth,
  settings: AppSettings,
  email: string,
  languageTag: string,
): Promise<void> {
  // Firebase writes the mail in `languageCode`, or else in the project's default language.
  auth.languageCode = resolveInterfaceLanguage(languageTag);
  const request = sendSignInLinkToEmail(auth, email, {
    url: settings.linkOrigin,
    handleCodeInApp: true,
    iOS: { bundleId: settings.applicationId },
    android: { packageName: settings.applicationId },
  });
  await withTimeout(request).catch(throwAppError);
}

export function isSignInLink(auth: Auth, url: string): boolean {
  try {
    return isSignInWithEmailLink(auth, url);
  } catch {
    // The SDK throws a URIError when `url` has a malformed percent escape.
    return false;
  }
}

export async function signInWithLink(auth: Auth, email: string, link: string): Promise<void> {
  try {
    await withTimeout(signInWithEmailLink(auth, email, link));
  } catch (error) {
    const appError = toAppError(error);
    // Firebase reports an address other than the link's recipient as auth/invalid-email.
    throw appError.code === 'invalidEmail'
      ? new AppError('signInEmailMismatch', appError.message)
      : appError;
  }
}

export function signOutOfFirebase(auth: Auth): Promise<void> {
  return signOut(auth);
}
