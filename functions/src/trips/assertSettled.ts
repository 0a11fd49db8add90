import { billSchema, lineSchema, shareSchema } from '../../../domain/documents/bill';
import { computeBalances, getMemberBalance } from '../../../domain/balances/balances';
import { getBillBreakdown } from '../../../domain/bills/billBreakdown';
import { claimSchema } from '../../../domain/documents/claim';
import { settlementSchema } from '../../../domain/documents/settlement';
import type { BillData, TripCollection, TripData } from '../../../domain/documents/tripData';
import { groupBy } from '../../../domain/groupBy';
import { AppError } from '../../../domain/protocol/errors';
import { createRateTable } from '../../../domain/rates/rateTable';
import { listRateQueries } from '../../../domain/rates/tripRates';
import { getTripCollection } from '../common/collections';
import { decodeAll, isLive } from '../common/documents';
import { getRates } from '../rates/getRates';
import type { RateFeed } from '../rates/rateFeed';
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

/** True if `memberId` owes the bill's payer, or is the payer and is owed. */
function affectsBalance(billData: BillData, memberId: string): boolean {
  const { payerMemberId } = billData.bill;
  const debts = [...getBillBreakdown(billData).costsByMemberId.values()].filter(
    cost => cost.memberId !== payerMemberId && cost.total !== 0,
  );
  return debts.some(debt => memberId === debt.memberId || memberId === payerMemberId);
}

export async function assertSettled(
  tripData: TripData,
  memberId: string,
  rateFeeds: readonly RateFeed[],
): Promise<void> {
  const memberData = {
    ...tripData,
    bills: tripData.bills.filter(billData => affectsBalance(billData, memberId)),
  };
  const queries = listRateQueries(memberData);
  const rates = queries.length > 0 ? (await getRates(queries, rateFeeds)).rates : [];
  const balances = computeBalances(memberData, createRateTable(rates));

  const [billMissingRate] = balances.billsMissingRate;
  if (billMissingRate) {
    throw new AppError('rateMissing', `bill ${billMissingRate.id} has no rate`, {
      currency: billMissingRate.currency,
    });
  }
  const amount = getMemberBalance(balances, memberId);
  if (amount !== 0) {
    throw new AppError('balanceNotZero', `member ${memberId} has a balance of ${amount}`, {
      amount,
      currency: tripData.trip.homeCurrency,
    });
  }
}
