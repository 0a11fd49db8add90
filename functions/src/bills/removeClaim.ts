import { claimSchema } from '../../../domain/documents/claim';
import { canRemoveClaim } from '../../../domain/permissions';
import type { CommandOfType } from '../../../domain/protocol/commands';
import { AppError } from '../../../domain/protocol/errors';
import { getTripCollection } from '../common/collections';
import { decodeIfExists, SERVER_TIME, updateSynced } from '../common/documents';
import type { TripContext } from '../trips/tripContext';
import { findBill } from './loadBill';

/** Removing a claim that is already gone succeeds and keeps its first `removedAt`. */
export async function removeClaim(
  context: TripContext,
  { tripId, claimId }: CommandOfType<'removeClaim'>,
): Promise<void> {
  const { transaction, memberId } = context;
  const claimRef = getTripCollection(tripId, 'claims').doc(claimId);
  const claim = decodeIfExists(claimSchema, await transaction.get(claimRef));
  const bill = claim && (await findBill(context, claim.billId));
  if (!bill || claim.deleted || claim.removedAt !== null) {
    return;
  }
  if (!canRemoveClaim(context, memberId, bill, claim)) {
    throw new AppError('permissionDenied', `member ${memberId} cannot remove claim ${claimId}`);
  }
  if (bill.status === 'closed') {
    throw new AppError('billClosed', `bill ${bill.id} is closed`);
  }
  updateSynced(transaction, claimRef, { removedAt: SERVER_TIME });
}
