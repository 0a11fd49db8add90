import { getBillEditChanges } from '../../../domain/bills/billEdit';
import type { Claim } from '../../../domain/documents/claim';
import {
  buildBill,
  buildClaims,
  buildLines,
  buildShares,
} from '../../../domain/documents/newDocuments';
import type { BillData } from '../../../domain/documents/tripData';
import {
  type Command,
  type CommandOfType,
  getSettlementId,
} from '../../../domain/protocol/commands';
import type { TripChanges } from '../../types/tripChanges';
import { isBillData, type TripDocuments } from '../trips/tripDocuments';

type BillCommand = Exclude<Extract<Command, { billId: string }>, { type: 'createBill' }>;

/** A queued event reaches the server after every known one, whatever the phone's clock says. */
function getTimeAfter(knownTimes: number[], queuedAt: number): number {
  return knownTimes.reduce((time, knownTime) => Math.max(time, knownTime + 1), queuedAt);
}

function getNextClaimTime(claims: readonly Claim[], lineId: string, queuedAt: number): number {
  const lineClaims = claims.filter(claim => claim.lineId === lineId);
  const eventTimes = lineClaims.map(claim => claim.removedAt ?? claim.at);
  return getTimeAfter(eventTimes, queuedAt);
}

function predictBillChanges(
  billData: BillData,
  command: BillCommand,
  queuedAt: number,
): TripChanges {
  const { bill, claims } = billData;
  switch (command.type) {
    case 'editBill':
      return bill.revision === command.baseRevision
        ? getBillEditChanges(billData, command.content, queuedAt)
        : {};
    case 'closeBill':
      return bill.status === 'open'
        ? { bills: [{ ...bill, status: 'closed', unclaimedSharedBy: command.unclaimedSharedBy }] }
        : {};
    case 'reopenBill':
      return bill.status === 'closed'
        ? { bills: [{ ...bill, status: 'open', unclaimedSharedBy: [] }] }
        : {};
    case 'deleteBill':
      return { bills: [{ ...bill, deleted: true }] };
    case 'addClaims': {
      const newClaims = buildClaims(command, getNextClaimTime(claims, command.lineId, queuedAt));
      const isStored = claims.some(claim => claim.id === newClaims[0]?.id);
      return isStored || bill.status === 'closed' ? {} : { claims: newClaims };
    }
    case 'removeClaim':
    case 'removeOwnClaim': {
      const claim = claims.find(({ id }) => id === command.claimId);
      const removedAt = getNextClaimTime(claims, command.lineId, queuedAt);
      const isRemovable = claim?.removedAt === null && bill.status === 'open';
      return isRemovable ? { claims: [{ ...claim, removedAt }] } : {};
    }
  }
}

function predictNewBill(
  { billsById }: TripDocuments,
  command: CommandOfType<'createBill'>,
  queuedAt: number,
): TripChanges {
  const { billId, content } = command;
  const stored = billsById[billId];
  return {
    bills: stored?.bill ? [] : [buildBill(command, queuedAt)],
    lines: stored?.lines.length ? [] : buildLines(billId, content, queuedAt),
    shares: stored?.shares.length ? [] : buildShares(billId, content, queuedAt),
  };
}

function predictPlaceholder(
  { members }: TripDocuments,
  { memberId, name }: CommandOfType<'addPlaceholder'>,
  queuedAt: number,
): TripChanges {
  if (members.some(member => member.id === memberId)) {
    return {};
  }
  const placeholder = {
    id: memberId,
    name,
    userId: null,
    placeholderName: null,
    colorIndex: (members.at(-1)?.colorIndex ?? -1) + 1,
    joinedAt: queuedAt,
    leftAt: null,
    updatedAt: queuedAt,
    deleted: false,
  };
  return { members: [placeholder] };
}

function predictPayment(
  { settlements, billsById }: TripDocuments,
  command: CommandOfType<'recordPayment'>,
  byMemberId: string,
  queuedAt: number,
): TripChanges {
  const id = getSettlementId(command);
  if (settlements.some(settlement => settlement.id === id)) {
    return {};
  }
  const paymentTimes = settlements.map(settlement => settlement.at);
  const at = getTimeAfter(paymentTimes, queuedAt);
  return {
    settlements: [
      { ...command.transfer, id, status: 'paid', byMemberId, at, updatedAt: at, deleted: false },
    ],
    bills: Object.entries(command.rateDatesByBillId).flatMap(([billId, pinnedRateDates]) => {
      const bill = billsById[billId]?.bill;
      return bill && !bill.pinnedRateDates ? [{ ...bill, pinnedRateDates }] : [];
    }),
  };
}

/**
 * Returns the documents that the server will write for `command`. The result is empty when
 * `documents` already reflect it.
 */
export function predictChanges(
  documents: TripDocuments,
  command: Command,
  senderMemberId: string,
  queuedAt: number,
): TripChanges {
  switch (command.type) {
    case 'updateProfile':
    case 'updateTrip':
    case 'resolveScanDraft':
      return {};
    case 'addPlaceholder':
      return predictPlaceholder(documents, command, queuedAt);
    case 'recordPayment':
      return predictPayment(documents, command, senderMemberId, queuedAt);
    case 'undoPayment': {
      const payment = documents.settlements.find(({ id }) => id === command.settlementId);
      return payment?.status === 'paid' ? { settlements: [{ ...payment, status: 'undone' }] } : {};
    }
    case 'createBill':
      return predictNewBill(documents, command, queuedAt);
    default: {
      const billData = documents.billsById[command.billId];
      return isBillData(billData) ? predictBillChanges(billData, command, queuedAt) : {};
    }
  }
}
