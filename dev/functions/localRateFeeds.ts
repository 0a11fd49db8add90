import type { CalendarDay } from '../../domain/calendarDay';
import type { Rate } from '../../domain/documents/rate';
import { DAY_MS } from '../../functions/src/common/durations';
import { isWeekday } from '../../functions/src/rates/bankDays';
import { createRates, type RateFeed } from '../../functions/src/rates/rateFeed';
import { TYPICAL_ECB_RATES, TYPICAL_OTHER_RATES } from './typicalRates';

/** On this day every rate equals its typical value. */
const REFERENCE_DAY = '2026-02-10';
const MAX_DEVIATION = 0.02;

/** Each currency follows a sine wave of its own period, so cross rates vary too. */
function computeValue(typicalValue: number, currencyIndex: number, day: CalendarDay): string {
  const dayOffset = (Date.parse(day) - Date.parse(REFERENCE_DAY)) / DAY_MS;
  const deviation = MAX_DEVIATION * Math.sin(dayOffset / (5 + (currencyIndex % 11)));
  return (typicalValue * (1 + deviation)).toFixed(typicalValue < 100 ? 4 : 2);
}

function createLocalFeed(source: Rate['source'], typicalRates: Record<string, number>): RateFeed {
  return {
    source,
    createFetcher: () => async day => {
      const rows = Object.entries(typicalRates).map(([quote, typicalValue], index) => ({
        quote,
        value: computeValue(typicalValue, index, day),
      }));
      return isWeekday(day) ? createRates(source, day, rows) : [];
    },
  };
}

/** Made-up rates for any weekday, without a network. */
export const LOCAL_RATE_FEEDS = [
  createLocalFeed('ecb', TYPICAL_ECB_RATES),
  createLocalFeed('bancaDItalia', TYPICAL_OTHER_RATES),
];
