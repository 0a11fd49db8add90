import type { Transaction } from 'firebase-admin/firestore';
import { type User, userSchema } from '../../../domain/documents/user';
import { AppError } from '../../../domain/protocol/errors';
import { getUserRef } from '../common/collections';
import { decodeIfExists } from '../common/documents';

export async function findUser(transaction: Transaction, userId: string): Promise<User | null> {
  return decodeIfExists(userSchema, await transaction.get(getUserRef(userId)));
}

export async function loadUser(transaction: Transaction, userId: string): Promise<User> {
  const user = await findUser(transaction, userId);
  if (!user) {
    throw new AppError('profileMissing', `user ${userId} has no profile`);
  }
  return user;
}
