import type { Transfer } from '../documents/settlement';
import type { TripData } from '../documents/tripData';
import type { CommandOfType } from '../protocol/commands';
import type { RateTable } from '../rates/rateTable';
import { getRateDatesToPin } from '../rates/tripRates';

/** True when both transfers have the same sender and the same recipient. */
export function hasSameParties(left: Transfer, right: Transfer): boolean {
  return left.fromMemberId === right.fromMemberId && left.toMemberId === right.toMemberId;
}

/** Builds the command for "Mark paid" from the state that the phone shows. */
export function createPaymentCommand(
  tripData: TripData,
  rateTable: RateTable,
  { fromMemberId, toMemberId, amount }: Transfer,
): CommandOfType<'recordPayment'> {
  const transfer = { fromMemberId, toMemberId, amount };
  return {
    type: 'recordPayment',
    tripId: tripData.trip.id,
    transfer,
    priorPaymentCount: tripData.settlements.filter(other => hasSameParties(other, transfer)).length,
    rateDatesByBillId: getRateDatesToPin(tripData, rateTable),
  };
}
