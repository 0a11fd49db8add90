import type { CommandOfType } from '../protocol/commands';
import { type BillContent, getShareId } from './bill';

// `Time` is a number in the outbox overlay, and the server timestamp sentinel in a write.

export function buildBill<Time>(command: CommandOfType<'createBill'>, time: Time) {
  return {
    ...command.content.bill,
    id: command.billId,
    status: 'open' as const,
    unclaimedSharedBy: [] as string[],
    pinnedRateDates: null,
    revision: 1,
    createdBy: command.createdBy,
    createdAt: time,
    updatedAt: time,
    deleted: false,
  };
}

export function buildLines<Time>(billId: string, content: BillContent, time: Time) {
  return content.lines.map(line => ({ ...line, billId, updatedAt: time, deleted: false }));
}

export function buildShares<Time>(billId: string, content: BillContent, time: Time) {
  return content.shares.map(share => ({
    ...share,
    id: getShareId(billId, share.memberId),
    billId,
    updatedAt: time,
    deleted: false,
  }));
}

export function buildClaims<Time>(command: CommandOfType<'addClaims'>, time: Time) {
  return command.claims.map(claim => ({
    ...claim,
    billId: command.billId,
    lineId: command.lineId,
    byMemberId: command.byMemberId,
    at: time,
    removedAt: null,
    updatedAt: time,
    deleted: false,
  }));
}
