import { AppError, type ErrorCode } from '../../../domain/protocol/errors';
import { getUserCollection, type UserCollection } from './collections';

export interface FailureLimit {
  collection: UserCollection;
  maxFailureCount: number;
  windowMs: number;
  errorCode: ErrorCode;
}

/**
 * Runs `action` unless the user has failed `maxFailureCount` times within `windowMs`.
 * An attempt is recorded before it is counted and erased when it succeeds, so concurrent attempts
 * and attempts that crash the process count too, without a lock.
 */
export async function limitFailures<Result>(
  userId: string,
  { collection, maxFailureCount, windowMs, errorCode }: FailureLimit,
  action: () => Promise<Result>,
): Promise<Result> {
  const attempts = getUserCollection(userId, collection);
  const attemptRef = await attempts.add({ expiresAt: new Date(Date.now() + windowMs) });
  const recentAttempts = await attempts.where('expiresAt', '>', new Date()).count().get();
  if (recentAttempts.data().count > maxFailureCount) {
    await attemptRef.delete();
    throw new AppError(errorCode, `${collection} holds ${maxFailureCount} recent failures`);
  }
  const result = await action();
  await attemptRef.delete();
  return result;
}
