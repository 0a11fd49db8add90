import type { CallableRequest } from '../../../domain/protocol/callables';
import { AppError } from '../../../domain/protocol/errors';
import { loadUser } from '../accounts/loadUser';
import { getCollection } from '../common/collections';
import type { Caller } from '../common/defineCallable';
import { runTransaction } from '../common/documents';
import { loadMembership } from '../trips/membership';
import { activatePass, addToCounter, listPaidPurchases } from './entitlements';

export async function redeemPassCredit(
  { userId }: Caller,
  { tripId }: CallableRequest<'redeemPassCredit'>,
): Promise<null> {
  await runTransaction(async transaction => {
    const membership = await loadMembership(transaction, tripId, userId);
    if (membership.trip.passActive) {
      throw new AppError('passAlreadyActive', `trip ${tripId} already has a pass`);
    }
    const user = await loadUser(transaction, userId);
    if (user.passCreditsLeft === 0) {
      throw new AppError('noPassCredit', `user ${userId} has no pass credit`);
    }
    const passes = await listPaidPurchases(transaction, userId, 'tripPass');
    const creditedPass = passes.find(pass => pass.tripId === null);

    activatePass(transaction, membership);
    addToCounter(transaction, user, 'passCreditsLeft', -1);
    // A refund finds the trip through its purchase. A credit that the publisher gave has none.
    if (creditedPass) {
      transaction.update(getCollection('purchases').doc(creditedPass.id), { tripId });
    }
  });
  return null;
}
