import * as v from 'valibot';
import { getBillEditChanges } from '../../../domain/bills/billEdit';
import { type BillContent, getShareId } from '../../../domain/documents/bill';
import { idSchema } from '../../../domain/documents/fields';
import type { BillData } from '../../../domain/documents/tripData';
import { parsePageKey } from '../../../domain/media';
import type { CommandOfType } from '../../../domain/protocol/commands';
import { AppError } from '../../../domain/protocol/errors';
import { removeStaleCharge } from '../../../domain/trips/homeCurrency';
import { getTripCollection } from '../common/collections';
import { deleteSynced, setSynced, updateSynced } from '../common/documents';
import type { TripPages } from '../scans/pages';
import { assertMemberIds, type TripContext } from '../trips/tripContext';
import { BILL_CHILD_COLLECTIONS, loadBillData, loadManagedBill } from './loadBill';

/** Makes the checks that the security rules make of a new bill and the schema does not. */
function findContentError({ tripId, billId, content }: CommandOfType<'editBill'>): string | null {
  const { bill, lines, shares } = content;
  const isReceipt = bill.kind === 'receipt';
  const ids = [
    ...lines.map(line => line.id),
    ...shares.map(share => getShareId(billId, share.memberId)),
  ];
  if (isReceipt !== (bill.splitMode === 'items') || (isReceipt ? shares : lines).length > 0) {
    return `splitMode, lines or shares do not fit kind "${bill.kind}"`;
  }
  if (new Set(ids).size < ids.length || !v.is(v.array(idSchema), ids)) {
    return 'lines or shares have a repeated or invalid id';
  }
  if (lines.some(line => Object.keys(line.translations).length > 1)) {
    return 'a line has more than one translation';
  }
  if (bill.imageKeys.some(key => parsePageKey(key)?.tripId !== tripId)) {
    return `imageKeys has a key outside trip ${tripId}`;
  }
  return null;
}

/** A member who left may stay on a bill, but cannot be added to it. */
function assertParticipants({ trip }: TripContext, stored: BillData, content: BillContent): void {
  const listMemberIds = ({ bill, shares }: BillData | BillContent) => [
    bill.payerMemberId,
    ...shares.map(share => share.memberId),
  ];
  assertMemberIds(listMemberIds(content), [...trip.activeMemberIds, ...listMemberIds(stored)]);
}

/** Ids are client-made, so a new one could name a document of another bill. */
async function assertIdsAvailable(
  { transaction, trip }: TripContext,
  stored: BillData,
  collection: 'lines' | 'shares',
  documents: readonly { id: string }[],
): Promise<void> {
  const storedIds = new Set(stored[collection].map(({ id }) => id));
  const newRefs = documents
    .filter(({ id }) => !storedIds.has(id))
    .map(({ id }) => getTripCollection(trip.id, collection).doc(id));
  const snapshots = newRefs.length > 0 ? await transaction.getAll(...newRefs) : [];
  const foreign = snapshots.find(
    snapshot => snapshot.exists && snapshot.get('billId') !== stored.bill.id,
  );
  if (foreign) {
    throw new AppError('invalidRequest', `${foreign.ref.path} belongs to another bill`);
  }
}

/** Returns the pages that the bill no longer shows. */
export async function editBill(
  context: TripContext,
  command: CommandOfType<'editBill'>,
): Promise<TripPages> {
  const { transaction, trip } = context;
  const { tripId, billId, baseRevision, content } = removeStaleCharge(command, trip.homeCurrency);
  const bill = await loadManagedBill(context, billId);
  if (bill.revision !== baseRevision) {
    throw new AppError(
      'revisionConflict',
      `baseRevision is ${baseRevision}, revision is ${bill.revision}`,
    );
  }
  const contentError = findContentError(command);
  if (contentError) {
    throw new AppError('invalidRequest', contentError);
  }
  const stored = await loadBillData(context, bill);
  assertParticipants(context, stored, content);
  const changes = getBillEditChanges(stored, content, Date.now());
  await assertIdsAvailable(context, stored, 'lines', changes.lines);
  await assertIdsAvailable(context, stored, 'shares', changes.shares);

  for (const { id, revision, pinnedRateDates } of changes.bills) {
    const billRef = getTripCollection(tripId, 'bills').doc(id);
    updateSynced(transaction, billRef, { ...content.bill, revision, pinnedRateDates });
  }
  for (const collection of BILL_CHILD_COLLECTIONS) {
    for (const { id, deleted, ...fields } of changes[collection]) {
      const ref = getTripCollection(tripId, collection).doc(id);
      if (deleted) {
        deleteSynced(transaction, ref);
      } else {
        setSynced(transaction, ref, fields);
      }
    }
  }
  return { tripId, keys: bill.imageKeys.filter(key => !content.bill.imageKeys.includes(key)) };
}
