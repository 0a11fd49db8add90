import * as v from 'valibot';
import { billSchema, type RateDates } from '../../../domain/documents/bill';
import { idSchema } from '../../../domain/documents/fields';
import { settlementSchema, type Transfer } from '../../../domain/documents/settlement';
import { MAX_BILLS_PER_TRIP } from '../../../domain/limits';
import { canManagePayment } from '../../../domain/permissions';
import { type CommandOfType, getSettlementId } from '../../../domain/protocol/commands';
import { AppError } from '../../../domain/protocol/errors';
import { canPinBill } from '../../../domain/rates/tripRates';
import { hasHomeCurrencyChanged } from '../../../domain/trips/homeCurrency';
import { getTripCollection } from '../common/collections';
import { decodeIfExists, isLive, SERVER_TIME, setSynced, updateSynced } from '../common/documents';
import { assertMemberIds, type TripContext } from '../trips/tripContext';

function assertPaymentParty(context: TripContext, transfer: Transfer): void {
  if (!canManagePayment(context, context.memberId, transfer)) {
    throw new AppError(
      'notPaymentParty',
      `member ${context.memberId} is not a party to the payment`,
    );
  }
}

/** Reads and then writes. */
async function pinRateDates(
  { transaction, trip }: TripContext,
  rateDatesByBillId: Record<string, RateDates>,
): Promise<void> {
  const bills = getTripCollection(trip.id, 'bills');
  const billRefs = Object.keys(rateDatesByBillId)
    .slice(0, MAX_BILLS_PER_TRIP)
    .map(billId => bills.doc(billId));
  const snapshots = billRefs.length > 0 ? await transaction.getAll(...billRefs) : [];
  for (const snapshot of snapshots) {
    const bill = decodeIfExists(billSchema, snapshot);
    const pinnedRateDates = rateDatesByBillId[snapshot.id];
    if (bill && pinnedRateDates && canPinBill(bill, trip.homeCurrency, pinnedRateDates)) {
      updateSynced(transaction, snapshot.ref, { pinnedRateDates });
    }
  }
}

export async function recordPayment(
  context: TripContext,
  command: CommandOfType<'recordPayment'>,
): Promise<void> {
  const { transaction, trip, members, memberId } = context;
  const { tripId, transfer, rateDatesByBillId } = command;
  const settlementId = getSettlementId(command);
  if (transfer.fromMemberId === transfer.toMemberId || !v.is(idSchema, settlementId)) {
    throw new AppError(
      'invalidRequest',
      `settlement ${settlementId} has equal parties or an invalid id`,
    );
  }
  const memberIds = members.filter(isLive).map(member => member.id);
  assertMemberIds([transfer.fromMemberId, transfer.toMemberId], memberIds);
  assertPaymentParty(context, transfer);
  if (hasHomeCurrencyChanged(command, trip.homeCurrency)) {
    throw new AppError(
      'homeCurrencyChanged',
      `transfer is in ${command.homeCurrency}, homeCurrency is ${trip.homeCurrency}`,
    );
  }

  const settlementRef = getTripCollection(tripId, 'settlements').doc(settlementId);
  if ((await transaction.get(settlementRef)).exists) {
    return;
  }
  await pinRateDates(context, rateDatesByBillId);
  setSynced(transaction, settlementRef, {
    ...transfer,
    status: 'paid',
    byMemberId: memberId,
    at: SERVER_TIME,
  });
}

export async function undoPayment(
  context: TripContext,
  { tripId, settlementId }: CommandOfType<'undoPayment'>,
): Promise<void> {
  const settlementRef = getTripCollection(tripId, 'settlements').doc(settlementId);
  const settlement = decodeIfExists(settlementSchema, await context.transaction.get(settlementRef));
  if (!settlement) {
    throw new AppError('paymentNotFound', `trip ${tripId} has no settlement ${settlementId}`);
  }
  assertPaymentParty(context, settlement);
  if (settlement.status === 'paid') {
    updateSynced(context.transaction, settlementRef, { status: 'undone' });
  }
}
