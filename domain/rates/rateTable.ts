import type { CalendarDay } from '../calendarDay';
import type { Rate } from '../documents/rate';
import { groupBy } from '../groupBy';
import { compareStrings } from '../ordering';

const MAX_RATE_AGE_MS = 3 * 24 * 60 * 60 * 1000;

/** The rates of each quote currency, newest first. */
export type RateTable = ReadonlyMap<string, readonly Rate[]>;

export function createRateTable(rates: readonly Rate[]): RateTable {
  const newestFirst = [...rates].sort((left, right) => compareStrings(right.date, left.date));
  return groupBy(newestFirst, rate => rate.quote);
}

/** Returns the latest rate of `currency` on or before `day`. */
export function findRate(rateTable: RateTable, currency: string, day: CalendarDay): Rate | null {
  return rateTable.get(currency)?.find(rate => rate.date <= day) ?? null;
}

/**
 * True when the last successful refresh is more than three days before `now`, both in epoch ms.
 * With a `refreshedAt` of null, rates are missing and not stale.
 */
export function areRatesStale(refreshedAt: number | null, now: number): boolean {
  return refreshedAt !== null && now - refreshedAt > MAX_RATE_AGE_MS;
}
