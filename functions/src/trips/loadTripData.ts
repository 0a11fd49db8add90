import { billSchema, lineSchema, shareSchema } from '../../../domain/documents/bill';
import { claimSchema } from '../../../domain/documents/claim';
import { settlementSchema } from '../../../domain/documents/settlement';
import type { TripCollection, TripData } from '../../../domain/documents/tripData';
import { groupBy } from '../../../domain/groupBy';
import { getTripCollection } from '../common/collections';
import { decodeAll, isLive } from '../common/documents';
import type { TripContext } from './tripContext';

export async function loadTripData({ transaction, trip, members }: TripContext): Promise<TripData> {
  const loadLive = (name: TripCollection) =>
    transaction.get(getTripCollection(trip.id, name).where('deleted', '==', false));
  const [bills, lines, shares, claims, settlements] = await Promise.all([
    loadLive('bills'),
    loadLive('lines'),
    loadLive('shares'),
    loadLive('claims'),
    loadLive('settlements'),
  ]);
  const sortedLines = decodeAll(lineSchema, lines).sort((a, b) => a.position - b.position);
  const linesByBillId = groupBy(sortedLines, line => line.billId);
  const sharesByBillId = groupBy(decodeAll(shareSchema, shares), share => share.billId);
  const claimsByBillId = groupBy(decodeAll(claimSchema, claims), claim => claim.billId);
  return {
    trip,
    members: members.filter(isLive).sort((a, b) => a.colorIndex - b.colorIndex),
    bills: decodeAll(billSchema, bills).map(bill => ({
      bill,
      lines: linesByBillId.get(bill.id) ?? [],
      shares: sharesByBillId.get(bill.id) ?? [],
      claims: claimsByBillId.get(bill.id) ?? [],
    })),
    settlements: decodeAll(settlementSchema, settlements),
  };
}
