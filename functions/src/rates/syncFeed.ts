import type { CalendarDay } from '../../../domain/calendarDay';
import type { Rate } from '../../../domain/documents/rate';
import { getCollection } from '../common/collections';
import { HOUR_MS } from '../common/durations';
import { getUtcToday, listBankDays } from './bankDays';
import { type DayStatus, findDayStatus, importDay } from './rateDays';
import type { RateFeed } from './rateFeed';

/** Longer than the longest closure, which is Good Friday to Easter Monday. */
const LOOKBACK_DAY_COUNT = 7;
const MAX_FETCHED_DAYS_PER_SYNC = 31;

export interface FeedSyncResult {
  source: Rate['source'];
  /** When the server last held the bank's newest rates, in epoch ms. */
  refreshedAt: number | null;
  /** False if days were left for the next sync. */
  isComplete: boolean;
}

type SyncStatus = DayStatus | 'deferred';
type DaySyncer = (day: CalendarDay) => Promise<SyncStatus>;

function createDaySyncer(feed: RateFeed, timeoutMs: number): DaySyncer {
  const fetchDay = feed.createFetcher(AbortSignal.timeout(timeoutMs));
  const statusesByDay = new Map<CalendarDay, Promise<SyncStatus>>();
  let fetchedDayCount = 0;

  async function syncDay(day: CalendarDay): Promise<SyncStatus> {
    const knownStatus = await findDayStatus(feed.source, day);
    if (knownStatus) {
      return knownStatus;
    }
    if (fetchedDayCount === MAX_FETCHED_DAYS_PER_SYNC) {
      return 'deferred';
    }
    fetchedDayCount += 1;
    return importDay(feed.source, day, fetchDay);
  }

  return day => {
    const status = statusesByDay.get(day) ?? syncDay(day);
    statusesByDay.set(day, status);
    return status;
  };
}

/** Goes back from `lastDay` to the first day with rates. A failure on the way gives 'failed'. */
async function syncLatestDay(syncDay: DaySyncer, lastDay: CalendarDay): Promise<SyncStatus> {
  let hasFailed = false;
  for (const day of listBankDays(lastDay, LOOKBACK_DAY_COUNT)) {
    const status = await syncDay(day);
    if (status === 'deferred') {
      return status;
    }
    hasFailed ||= status === 'failed';
    if (status === 'stored') {
      return hasFailed ? 'failed' : 'stored';
    }
  }
  return hasFailed ? 'failed' : 'empty';
}

async function updateRefreshTime(
  source: Rate['source'],
  isCurrent: boolean,
): Promise<number | null> {
  const feedRef = getCollection('rateFeeds').doc(source);
  const refreshedAt: number | null = (await feedRef.get()).get('refreshedAt') ?? null;
  const now = Date.now();
  // Written at most hourly, so that concurrent requests do not contend for the document.
  if (!isCurrent || (refreshedAt !== null && now - refreshedAt < HOUR_MS)) {
    return refreshedAt;
  }
  await feedRef.set({ refreshedAt: now });
  return now;
}

/** Stores the bank's latest rates on or before today and each of `days`. */
export async function syncFeed(
  feed: RateFeed,
  days: CalendarDay[],
  timeoutMs: number,
): Promise<FeedSyncResult> {
  const syncDay = createDaySyncer(feed, timeoutMs);
  const todayStatus = await syncLatestDay(syncDay, getUtcToday());
  const statuses = await Promise.all(days.map(day => syncLatestDay(syncDay, day)));
  return {
    source: feed.source,
    refreshedAt: await updateRefreshTime(feed.source, todayStatus === 'stored'),
    isComplete: !statuses.includes('deferred'),
  };
}
