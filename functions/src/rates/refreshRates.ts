import { MINUTE_MS } from '../common/durations';
import { getUtcToday, listBankDays } from './bankDays';
import type { RateFeed } from './rateFeed';
import { syncFeed } from './syncFeed';

/** Older days are fetched when a bill needs them. */
const CATCH_UP_DAY_COUNT = 14;
const FEED_TIMEOUT_MS = 2 * MINUTE_MS;

export async function refreshRates(rateFeeds: readonly RateFeed[]): Promise<void> {
  const days = listBankDays(getUtcToday(), CATCH_UP_DAY_COUNT);
  for (const feed of rateFeeds) {
    await syncFeed(feed, days, FEED_TIMEOUT_MS);
  }
}
