import { createHmac, randomUUID } from 'node:crypto';
import type { Profile } from '../../../domain/documents/user';
import { FREE_SCAN_COUNT } from '../../../domain/limits';
import { AppError } from '../../../domain/protocol/errors';
import { getCollection, getUserRef } from '../common/collections';
import type { Caller } from '../common/defineCallable';
import { runTransaction, SERVER_TIME } from '../common/documents';
import { findUser } from './loadUser';

/** Does nothing if the profile exists. The free scans are granted once per e-mail address. */
export async function createProfile(
  { userId, verifiedEmail }: Caller,
  profile: Profile,
  emailHashKey: string,
): Promise<null> {
  // Enabling e-mail links also enables password sign-up, which accepts anyone's address.
  if (verifiedEmail === null) {
    throw new AppError('permissionDenied', `user ${userId} has no verified e-mail address`);
  }
  if (emailHashKey === '') {
    throw new AppError('unavailable', 'emailHashKey is not configured');
  }
  const emailHash = createHmac('sha256', emailHashKey)
    .update(verifiedEmail.toLowerCase())
    .digest('hex');
  const grantRef = getCollection('freeScanGrants').doc(emailHash);

  await runTransaction(async transaction => {
    if (await findUser(transaction, userId)) {
      return;
    }
    const grant = await transaction.get(grantRef);
    transaction.set(grantRef, {});
    transaction.create(getUserRef(userId), {
      ...profile,
      freeScansLeft: grant.exists ? 0 : FREE_SCAN_COUNT,
      packScansLeft: 0,
      passCreditsLeft: 0,
      storeAccountToken: randomUUID(),
      createdAt: SERVER_TIME,
    });
  });
  return null;
}
