import { computeBalances, getMemberBalance } from '../../../domain/balances/balances';
import { getBillTotals } from '../../../domain/bills/billTotals';
import type { BillData, TripData } from '../../../domain/documents/tripData';
import { AppError } from '../../../domain/protocol/errors';
import { createRateTable } from '../../../domain/rates/rateTable';
import { listRateQueries } from '../../../domain/rates/tripRates';
import { getRates } from '../rates/getRates';
import type { RateFeed } from '../rates/rateFeed';

/** True if `memberId` owes the bill's payer, or is the payer and is owed. */
function affectsBalance(billData: BillData, memberId: string): boolean {
  const { payerMemberId } = billData.bill;
  const debts = getBillTotals(billData).shares.filter(
    share => share.memberId !== payerMemberId && share.amount !== 0,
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
