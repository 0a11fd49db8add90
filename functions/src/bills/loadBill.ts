import type { Query } from 'firebase-admin/firestore';
import { type Bill, billSchema, lineSchema, shareSchema } from '../../../domain/documents/bill';
import { claimSchema } from '../../../domain/documents/claim';
import type { BillData } from '../../../domain/documents/tripData';
import { canManageBill } from '../../../domain/permissions';
import { AppError } from '../../../domain/protocol/errors';
import { getTripCollection } from '../common/collections';
import { decodeAll, decodeIfExists, isLive } from '../common/documents';
import type { TripContext } from '../trips/tripContext';

export const BILL_CHILD_COLLECTIONS = ['lines', 'shares', 'claims'] as const;

export function queryBillChildren(
  tripId: string,
  billId: string,
  collection: (typeof BILL_CHILD_COLLECTIONS)[number],
): Query {
  return getTripCollection(tripId, collection).where('billId', '==', billId);
}

/** Returns null for a deleted bill too. */
export async function findBill(
  { transaction, trip }: TripContext,
  billId: string,
): Promise<Bill | null> {
  const snapshot = await transaction.get(getTripCollection(trip.id, 'bills').doc(billId));
  const bill = decodeIfExists(billSchema, snapshot);
  return bill && isLive(bill) ? bill : null;
}

export function assertBillManager(context: TripContext, bill: Bill): void {
  if (!canManageBill(context, context.memberId, bill)) {
    throw new AppError(
      'notBillManager',
      `member ${context.memberId} cannot manage bill ${bill.id}`,
    );
  }
}

export async function loadManagedBill(context: TripContext, billId: string): Promise<Bill> {
  const bill = await findBill(context, billId);
  if (!bill) {
    throw new AppError('billNotFound', `trip ${context.trip.id} has no bill ${billId}`);
  }
  assertBillManager(context, bill);
  return bill;
}

export async function loadBillData(
  { transaction, trip }: TripContext,
  bill: Bill,
): Promise<BillData> {
  const [lines, shares, claims] = await Promise.all([
    transaction.get(queryBillChildren(trip.id, bill.id, 'lines')),
    transaction.get(queryBillChildren(trip.id, bill.id, 'shares')),
    transaction.get(queryBillChildren(trip.id, bill.id, 'claims')),
  ]);
  return {
    bill,
    lines: decodeAll(lineSchema, lines)
      .filter(isLive)
      .sort((a, b) => a.position - b.position),
    shares: decodeAll(shareSchema, shares).filter(isLive),
    claims: decodeAll(claimSchema, claims).filter(isLive),
  };
}
