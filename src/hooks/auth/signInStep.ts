import type { ErrorCode } from '../../../domain/protocol/errors';

export type SignInStep =
  | 'awaitingLink'
  | 'needsEmail'
  | 'signingIn'
  /** The link may still be valid, so it can be retried. */
  | 'requestFailed'
  | 'linkRejected';

interface SignInProgress {
  hasEmail: boolean;
  hasLink: boolean;
  /** The result of the last attempt with the link. */
  errorCode: ErrorCode | undefined;
}

export function getSignInStep({ hasEmail, hasLink, errorCode }: SignInProgress): SignInStep {
  if (!hasEmail) {
    return 'needsEmail';
  }
  if (!hasLink) {
    return 'awaitingLink';
  }
  switch (errorCode) {
    case undefined:
      return 'signingIn';
    case 'signInEmailMismatch':
      return 'needsEmail';
    case 'offline':
    case 'unavailable':
    case 'tooManyAttempts':
      return 'requestFailed';
    default:
      return 'linkRejected';
  }
}
