import { GrpcStatus } from 'firebase-admin/firestore';
import {
  type CallableOptions,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import {
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  requestSchemas,
} from '../../../domain/protocol/callables';
import { AppError, type ErrorCode, toErrorInfo } from '../../../domain/protocol/errors';

export interface Caller {
  userId: string;
  verifiedEmail: string | null;
}

type Handler<Name extends CallableName> = (
  caller: Caller,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;

/** Every other code is sent as 'failed-precondition'. */
const STATUSES_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  unavailable: 'unavailable',
  invalidRequest: 'invalid-argument',
  permissionDenied: 'permission-denied',
  notMember: 'permission-denied',
  notTripCreator: 'permission-denied',
  notBillManager: 'permission-denied',
  notPaymentParty: 'permission-denied',
  pageKeyForbidden: 'permission-denied',
  tooManyAttempts: 'resource-exhausted',
  tooManyFailedScans: 'resource-exhausted',
};

/** Firestore reports contention, overload and outages with these. The request itself is valid. */
const TRANSIENT_STATUSES = [
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
];

function isTransientError(error: unknown): boolean {
  return v.is(v.object({ code: v.number() }), error) && TRANSIENT_STATUSES.includes(error.code);
}

function parseRequest<Name extends CallableName>(name: Name, data: unknown): CallableRequest<Name> {
  const result = v.safeParse(requestSchemas[name], data, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    const field = v.getDotPath(issue) ?? 'request';
    throw new AppError('invalidRequest', `${field} fails the ${issue.type} check`);
  }
  return result.output;
}

/** Authenticates the caller, validates the request, and sends an AppError as `details`. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handler: Handler<Name>,
  options: CallableOptions = {},
) {
  return onCall<unknown, Promise<CallableResponse<Name>>>(options, async ({ auth, data }) => {
    try {
      if (!auth) {
        throw new AppError('unauthenticated', `${name} requires a signed-in user`);
      }
      const verifiedEmail = auth.token.email_verified ? (auth.token.email ?? null) : null;
      return await handler({ userId: auth.uid, verifiedEmail }, parseRequest(name, data));
    } catch (error) {
      if (isTransientError(error)) {
        logger.warn(`${name} failed with a transient error`, error);
        throw new HttpsError('unavailable', `${name} can be retried`, { code: 'unavailable' });
      }
      if (!(error instanceof AppError)) {
        logger.error(`${name} failed`, error);
        // Without `details`, the app would take this for a network error and retry without end.
        throw new HttpsError('internal', `${name} failed`, { code: 'unknown' });
      }
      const status = STATUSES_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
      throw new HttpsError(status, error.message, toErrorInfo(error));
    }
  });
}
