import { addDays, type CalendarDay } from '../calendarDay';
import type { Rate } from '../documents/rate';
import { groupBy } from '../groupBy';
import { compareStrings } from '../ordering';

/** Excludes a rate that a phone cached on an earlier trip, or of a currency that the banks dropped. */
const MAX_RATE_AGE_DAY_COUNT = 31;
const MAX_REFRESH_AGE_MS = 3 * 24 * 60 * 60 * 1000;

/** The rates of each quote currency, newest first. */
export type RateTable = ReadonlyMap<string, readonly Rate[]>;

export function createRateTable(rates: readonly Rate[]): RateTable {
  const newestFirst = [...rates].sort((left, right) => compareStrings(right.date, left.date));
  return groupBy(newestFirst, rate => rate.quote);
}

/** Returns the date of the oldest rate that may convert a bill of `day`. */
export function getOldestRateDate(day: CalendarDay): CalendarDay {
  return addDays(day, -MAX_RATE_AGE_DAY_COUNT);
}

export function isRateDateUsable(rateDate: CalendarDay, day: CalendarDay): boolean {
  return rateDate === day || (rateDate < day && rateDate >= getOldestRateDate(day));
}

/** Returns the latest usable rate of `currency` on or before `day`. */
export function findRate(rateTable: RateTable, currency: string, day: CalendarDay): Rate | null {
  const latestRate = rateTable.get(currency)?.find(rate => rate.date <= day);
  return latestRate && isRateDateUsable(latestRate.date, day) ? latestRate : null;
}

/**
 * True when the last successful refresh is more than three days before `now`, both in epoch ms.
 * With a `refreshedAt` of null, rates are missing and not stale.
 */
export function areRatesStale(refreshedAt: number | null, now: number): boolean {
  return refreshedAt !== null && now - refreshedAt > MAX_REFRESH_AGE_MS;
}
