import type { BillContent } from '../../domain/documents/bill';
import type { Member } from '../../domain/documents/trip';
import type { BillData, TripData } from '../../domain/documents/tripData';
import { MAX_BILLS_PER_TRIP } from '../../domain/limits';
import { canManageBill, isActiveMember } from '../../domain/permissions';
import type { Command } from '../../domain/protocol/commands';
import type { ErrorCode } from '../../domain/protocol/errors';

export interface SaveRequest {
  tripData: TripData;
  ownMemberId: string;
  billId: string;
  /** The revision that the form was opened on; null for a new bill. */
  baseRevision: number | null;
  /** The bill as it is now; undefined if it is new or was deleted. */
  stored: BillData | undefined;
  content: BillContent;
}

/** A member who left can stay on the `stored` bill, but cannot be added to a bill. */
export function listSelectableMembers(
  members: readonly Member[],
  stored: BillData | undefined,
): Member[] {
  return members.filter(
    member =>
      isActiveMember(member) ||
      stored?.bill.payerMemberId === member.id ||
      stored?.shares.some(share => share.memberId === member.id),
  );
}

/** Returns the error that the server would reject the save with, or null. */
export function findSaveError(request: SaveRequest): ErrorCode | null {
  const { tripData, ownMemberId, stored, content } = request;
  if (stored && !canManageBill(tripData, ownMemberId, stored.bill)) {
    return 'notBillManager';
  }
  if (!stored && tripData.bills.length >= MAX_BILLS_PER_TRIP) {
    return 'billLimitReached';
  }
  const members = listSelectableMembers(tripData.members, stored);
  return members.some(member => member.id === content.bill.payerMemberId) ? null : 'memberNotFound';
}

/**
 * Returns the commands that save `request.content`, and the id of the resulting bill. An edit
 * replaces `request.stored`, so the caller asks first if that is not at `request.baseRevision`.
 */
export function planSave(
  request: SaveRequest,
  createId: () => string,
): { billId: string; commands: Command[] } {
  const { tripData, ownMemberId: createdBy, billId, baseRevision, stored, content } = request;
  const tripId = tripData.trip.id;
  if (stored) {
    const { revision } = stored.bill;
    return {
      billId,
      commands: [{ type: 'editBill', tripId, billId, baseRevision: revision, content }],
    };
  }
  if (baseRevision !== null) {
    // The bill was deleted: its tombstones keep their ids, and its pictures are gone.
    const copy = {
      bill: { ...content.bill, imageKeys: [], scanId: null },
      lines: content.lines.map(line => ({ ...line, id: createId() })),
      shares: content.shares,
    };
    return planSave(
      { ...request, billId: createId(), baseRevision: null, content: copy },
      createId,
    );
  }
  const commands: Command[] = [{ type: 'createBill', tripId, billId, createdBy, content }];
  if (content.bill.scanId) {
    commands.push({ type: 'resolveScanDraft', scanId: content.bill.scanId, resolution: 'saved' });
  }
  return { billId, commands };
}
