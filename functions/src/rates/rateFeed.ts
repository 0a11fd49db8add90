import * as v from 'valibot';
import type { CalendarDay } from '../../../domain/calendarDay';
import { BASE_CURRENCY, type Rate, rateSchema } from '../../../domain/documents/rate';

/** Resolves to the rates of exactly `day`, or to none if the bank published none. */
export type DayFetcher = (day: CalendarDay) => Promise<Rate[]>;

export interface RateFeed {
  source: Rate['source'];
  /** A fetcher serves one refresh, so it may share a download between days. */
  createFetcher(signal: AbortSignal): DayFetcher;
}

export type TextDownloader = (url: string, signal: AbortSignal) => Promise<string>;

export async function downloadText(url: string, signal: AbortSignal): Promise<string> {
  const response = await fetch(url, { signal });
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return response.text();
}

/** Returns one rate per currency. Drops a row without a positive value or an ISO 4217 code. */
export function createRates(
  source: Rate['source'],
  date: CalendarDay,
  rows: { quote: string; value: string }[],
): Rate[] {
  const rates = rows
    .map((row): Rate => ({ date, base: BASE_CURRENCY, source, ...row }))
    .filter(rate => rate.quote !== BASE_CURRENCY && v.is(rateSchema, rate));
  return [...new Map(rates.map(rate => [rate.quote, rate])).values()];
}
