import { AppError } from '../../domain/protocol/errors';

export const REQUEST_TIMEOUT_MS = 20_000;
/** For one MediaStore transfer of up to 10 MB. */
export const MEDIA_TIMEOUT_MS = 120_000;

/** Rejects with the code `unavailable` when `request` has not settled after `timeoutMs`. */
export function withTimeout<Result>(
  request: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError('unavailable', `request exceeded timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
