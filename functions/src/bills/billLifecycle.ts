import type { CommandOfType } from '../../../domain/protocol/commands';
import { getTripCollection } from '../common/collections';
import { deleteSynced, updateSynced } from '../common/documents';
import type { TripPages } from '../scans/pages';
import { assertMemberIds, type TripContext } from '../trips/tripContext';
import {
  assertBillManager,
  BILL_CHILD_COLLECTIONS,
  findBill,
  loadBillData,
  loadManagedBill,
} from './loadBill';

/** Of two members who close the same bill, the first decides about its unclaimed units. */
export async function closeBill(
  context: TripContext,
  { tripId, billId, unclaimedSharedBy }: CommandOfType<'closeBill'>,
): Promise<void> {
  const bill = await loadManagedBill(context, billId);
  if (bill.status === 'open') {
    assertMemberIds(unclaimedSharedBy, context.trip.activeMemberIds);
    updateSynced(context.transaction, getTripCollection(tripId, 'bills').doc(billId), {
      status: 'closed',
      unclaimedSharedBy: [...new Set(unclaimedSharedBy)],
    });
  }
}

export async function reopenBill(
  context: TripContext,
  { tripId, billId }: CommandOfType<'reopenBill'>,
): Promise<void> {
  const bill = await loadManagedBill(context, billId);
  if (bill.status === 'closed') {
    updateSynced(context.transaction, getTripCollection(tripId, 'bills').doc(billId), {
      status: 'open',
      unclaimedSharedBy: [],
    });
  }
}

/** Returns the bill's pages. Deleting a bill that is already gone succeeds. */
export async function deleteBill(
  context: TripContext,
  { tripId, billId }: CommandOfType<'deleteBill'>,
): Promise<TripPages | undefined> {
  const bill = await findBill(context, billId);
  if (!bill) {
    return undefined;
  }
  assertBillManager(context, bill);
  const billData = await loadBillData(context, bill);
  deleteSynced(context.transaction, getTripCollection(tripId, 'bills').doc(billId));
  for (const collection of BILL_CHILD_COLLECTIONS) {
    for (const { id } of billData[collection]) {
      deleteSynced(context.transaction, getTripCollection(tripId, collection).doc(id));
    }
  }
  return { tripId, keys: bill.imageKeys };
}
