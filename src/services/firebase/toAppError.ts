import { AppError, type ErrorCode, isErrorInfo } from '../../../domain/protocol/errors';

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'auth/argument-error': 'signInLinkInvalid',
  'auth/expired-action-code': 'signInLinkExpired',
  'auth/invalid-action-code': 'signInLinkInvalid',
  'auth/invalid-email': 'invalidEmail',
  'auth/missing-email': 'invalidEmail',
  'auth/network-request-failed': 'unavailable',
  'auth/quota-exceeded': 'tooManyAttempts',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'permissionDenied',
  // The functions attach `details` to their own errors, so these come from the transport.
  'functions/deadline-exceeded': 'unavailable',
  'functions/internal': 'unavailable',
  'functions/resource-exhausted': 'unavailable',
  'functions/unavailable': 'unavailable',
  'functions/unknown': 'unavailable',
  'functions/unauthenticated': 'unauthenticated',
  // Firestore's codes have no prefix.
  'deadline-exceeded': 'unavailable',
  'invalid-argument': 'invalidRequest',
  'permission-denied': 'permissionDenied',
  'resource-exhausted': 'unavailable',
  aborted: 'unavailable',
  unauthenticated: 'unauthenticated',
  unavailable: 'unavailable',
};

interface FirebaseErrorFields {
  code?: string;
  message?: string;
  details?: unknown;
}

/** Converts whatever a Firebase SDK rejects with. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const { code = '', message = String(error), details } = error as FirebaseErrorFields;
  if (isErrorInfo(details)) {
    return new AppError(details.code, message, details.params);
  }
  return new AppError(ERROR_CODES_BY_FIREBASE_CODE[code] ?? 'unknown', message);
}

export function throwAppError(error: unknown): never {
  throw toAppError(error);
}
