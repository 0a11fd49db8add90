/** Each code has a message for users in the `errors` locale namespace. */
export const ERROR_CODES = [
  // Any request
  'offline',
  'unavailable',
  'unauthenticated',
  'invalidRequest',
  'permissionDenied',
  'unknown',
  // Sign-in and account
  'invalidEmail',
  'signInLinkExpired',
  'signInLinkInvalid',
  'signInEmailMismatch',
  'tooManyAttempts',
  'profileMissing',
  // Trips and members
  'notMember',
  'notTripCreator',
  'joinCodeNotFound',
  'placeholderTaken',
  'memberNotFound',
  'memberLimitReached',
  'balanceNotZero',
  'rateMissing',
  'homeCurrencyFixed',
  'homeCurrencyChanged',
  // Bills, claims and payments
  'billNotFound',
  'billClosed',
  'billLimitReached',
  'notBillManager',
  'revisionConflict',
  'lineNotFound',
  'notPaymentParty',
  'paymentNotFound',
  // Scans
  'noScansLeft',
  'tooManyFailedScans',
  'tooManyPages',
  'fileTooLarge',
  'scanTooLarge',
  'imageTooLarge',
  'fileCorrupt',
  'pdfEncrypted',
  'pageNotFound',
  'pageKeyForbidden',
  'blankPage',
  'notAReceipt',
  'refundReceipt',
  'readingFailed',
  'uploadFailed',
  // Purchases
  'purchasesUnavailable',
  'purchaseFailed',
  'storeReceiptInvalid',
  'storeAccountMismatch',
  'passAlreadyActive',
  'noPassCredit',
  // Device
  'cameraPermissionDenied',
  'cameraUnavailable',
  'storageFailed',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** Values for the placeholders of the error's message, such as `amount`. */
export type ErrorParams = Record<string, string | number>;

/** The serializable form of an AppError: a callable's `details`, and an RTK Query `error`. */
export interface ErrorInfo {
  code: ErrorCode;
  params?: ErrorParams;
}

/** An expected failure. `message` is for logs; users see the text for `code`. */
export class AppError extends Error implements ErrorInfo {
  readonly code: ErrorCode;
  readonly params?: ErrorParams;

  constructor(code: ErrorCode, message: string, params?: ErrorParams) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}

export function isErrorInfo(value: unknown): value is ErrorInfo {
  if (typeof value !== 'object' || value === null || !('code' in value)) {
    return false;
  }
  return ERROR_CODES.some(code => code === value.code);
}

export function toErrorInfo(error: unknown): ErrorInfo {
  if (!isErrorInfo(error)) {
    return { code: 'unknown' };
  }
  return error.params ? { code: error.code, params: error.params } : { code: error.code };
}
