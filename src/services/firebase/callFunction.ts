import { type Functions, httpsCallable } from 'firebase/functions';
import type {
  CallableName,
  CallableRequest,
  CallableResponse,
} from '../../../domain/protocol/callables';
import { REQUEST_TIMEOUT_MS, withTimeout } from '../withTimeout';
import { throwAppError } from './toAppError';

const LONG_TIMEOUTS_MS: Partial<Record<CallableName, number>> = {
  deleteAccount: 60_000,
  getRates: 60_000,
  readReceipt: 150_000,
};

/** Rejects with an AppError. */
export async function callFunction<Name extends CallableName>(
  functions: Functions,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  const timeoutMs = LONG_TIMEOUTS_MS[name] ?? REQUEST_TIMEOUT_MS;
  const callable = httpsCallable<CallableRequest<Name>, CallableResponse<Name>>(functions, name, {
    timeout: timeoutMs,
  });
  // The SDK's own timeout does not cover the ID token refresh that precedes the request.
  const result = await withTimeout(callable(request), timeoutMs).catch(throwAppError);
  return result.data;
}
