import type { BillData } from '../../domain/documents/tripData';
import type { CommandOfType } from '../../domain/protocol/commands';
import { createId } from '../../src/services/createId';
import { buildBill, buildLine } from './builders';

/** Builds the command for a receipt that `memberId` paid, with one line for each quantity. */
export function buildCreateBillCommand(
  tripId: string,
  memberId: string,
  quantities = [3],
): CommandOfType<'createBill'> {
  const lines = quantities.map((qty, position) =>
    buildLine({ id: createId(), qty, amount: 300 * qty, position }),
  );
  const total = lines.reduce((sum, line) => sum + line.amount, 0);
  const content = { bill: buildBill({ payerMemberId: memberId, total }), lines, shares: [] };
  return { type: 'createBill', tripId, billId: createId(), createdBy: memberId, content };
}

export function buildClaimCommand(
  line: { tripId: string; billId: string; lineId: string },
  memberId: string,
): CommandOfType<'addClaims'> {
  const claims = [{ id: createId(), memberId, splitGroupId: null, units: 1 }];
  return { type: 'addClaims', ...line, byMemberId: memberId, claims };
}

export function buildRenameBillCommand(
  tripId: string,
  { bill, lines, shares }: BillData,
  merchant: string,
): CommandOfType<'editBill'> {
  const content = {
    bill: { ...bill, merchant },
    lines: lines.map(line => ({ ...line, translations: {} })),
    shares: [...shares],
  };
  return { type: 'editBill', tripId, billId: bill.id, baseRevision: bill.revision, content };
}
