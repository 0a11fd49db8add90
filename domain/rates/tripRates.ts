import type { Bill, RateDates } from '../documents/bill';
import type { TripData } from '../documents/tripData';
import { compareStrings } from '../ordering';
import type { RateQuery } from '../protocol/callables';
import { findConversion, listBillRateQueries } from './conversion';
import { isRateDateUsable, type RateTable } from './rateTable';

type TripBills = Pick<TripData, 'trip' | 'bills'>;

/** Lists the distinct rates that a trip needs, sorted. They can exceed one `getRates` request. */
export function listRateQueries({ trip, bills }: TripBills): RateQuery[] {
  const queries = bills.flatMap(({ bill }) => listBillRateQueries(bill, trip.homeCurrency));
  const queriesByKey = new Map(queries.map(query => [`${query.currency}_${query.date}`, query]));
  return [...queriesByKey.values()].sort(
    (left, right) =>
      compareStrings(left.currency, right.currency) || compareStrings(left.date, right.date),
  );
}

/** Returns a payment's `rateDatesByBillId`: the rate dates in use on each unpinned bill. */
export function getRateDatesToPin(
  { trip, bills }: TripBills,
  rateTable: RateTable,
): Record<string, RateDates> {
  const rateDatesByBillId: Record<string, RateDates> = {};
  for (const { bill } of bills) {
    const conversion = findConversion(bill, trip.homeCurrency, rateTable);
    if (bill.pinnedRateDates === null && conversion?.source === 'bankRate') {
      rateDatesByBillId[bill.id] = Object.fromEntries(
        conversion.rates.map(rate => [rate.quote, rate.date]),
      );
    }
  }
  return rateDatesByBillId;
}

/** False if `bill` was pinned, or edited so that `rateDates` no longer fits, after the phone saw it. */
export function canPinBill(bill: Bill, homeCurrency: string, rateDates: RateDates): boolean {
  const queries = listBillRateQueries(bill, homeCurrency);
  return (
    !bill.deleted &&
    bill.pinnedRateDates === null &&
    queries.length > 0 &&
    queries.length === Object.keys(rateDates).length &&
    queries.every(({ currency }) => currency in rateDates) &&
    Object.values(rateDates).every(rateDate => isRateDateUsable(rateDate, bill.date))
  );
}
