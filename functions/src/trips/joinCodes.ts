import { randomInt } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../domain/protocol/errors';
import {
  extractJoinCode,
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
} from '../../../domain/trips/joinCode';
import { getCollection } from '../common/collections';
import { MINUTE_MS } from '../common/durations';
import { type FailureLimit, limitFailures } from '../common/limitFailures';

const WRONG_GUESS_LIMIT: FailureLimit = {
  collection: 'joinAttempts',
  maxFailureCount: 10,
  windowMs: 15 * MINUTE_MS,
  errorCode: 'tooManyAttempts',
};

function generateJoinCode(): string {
  const pickCharacter = () => JOIN_CODE_ALPHABET.charAt(randomInt(JOIN_CODE_ALPHABET.length));
  return Array.from({ length: JOIN_CODE_LENGTH }, pickCharacter).join('');
}

/** Reads and then writes, so it must follow the transaction's other reads and precede its writes. */
export async function reserveJoinCode(transaction: Transaction, tripId: string): Promise<string> {
  const codeRef = getCollection('joinCodes').doc(generateJoinCode());
  if ((await transaction.get(codeRef)).exists) {
    return reserveJoinCode(transaction, tripId);
  }
  transaction.create(codeRef, { tripId });
  return codeRef.id;
}

export function releaseJoinCode(transaction: Transaction, joinCode: string): void {
  transaction.delete(getCollection('joinCodes').doc(joinCode));
}

export function createJoinCodeError(): AppError {
  return new AppError('joinCodeNotFound', 'joinCode matches no trip');
}

/** Returns the id of the trip whose code is in `input`. */
export async function resolveJoinCode(userId: string, input: string): Promise<string> {
  const joinCode = extractJoinCode(input);
  if (joinCode === null) {
    throw createJoinCodeError();
  }
  return limitFailures(userId, WRONG_GUESS_LIMIT, async () => {
    const code = await getCollection('joinCodes').doc(joinCode).get();
    if (!code.exists) {
      throw createJoinCodeError();
    }
    return code.get('tripId');
  });
}
