import { getFirestore } from 'firebase-admin/firestore';
import { BASE_CURRENCY, getRateId, type Rate, rateSchema } from '../../../domain/documents/rate';
import type { CallableResponse, RateQuery } from '../../../domain/protocol/callables';
import { AppError } from '../../../domain/protocol/errors';
import { getOldestRateDate } from '../../../domain/rates/rateTable';
import { getCollection } from '../common/collections';
import { decodeAll, decodeIfExists } from '../common/documents';
import { getLatestWeekday, getUtcToday } from './bankDays';
import type { RateFeed } from './rateFeed';
import { type FeedSyncResult, syncFeed } from './syncFeed';

const FEED_TIMEOUT_MS = 15_000;

async function queryLatestRate({ currency, date }: RateQuery): Promise<Rate[]> {
  const rates = await getCollection('rates')
    .where('quote', '==', currency)
    .where('date', '<=', date)
    .where('date', '>=', getOldestRateDate(date))
    .orderBy('date', 'desc')
    .limit(1)
    .get();
  return decodeAll(rateSchema, rates);
}

/** Reads each query's latest weekday by id in one request, and queries only where that is missing. */
async function findLatestRates(queries: RateQuery[]): Promise<Rate[]> {
  const queriesByRateId = new Map(
    queries.map(query => [
      getRateId({ quote: query.currency, date: getLatestWeekday(query.date) }),
      query,
    ]),
  );
  const refs = [...queriesByRateId.keys()].map(rateId => getCollection('rates').doc(rateId));
  const snapshots = refs.length > 0 ? await getFirestore().getAll(...refs) : [];
  const exactRates = snapshots.flatMap(snapshot => decodeIfExists(rateSchema, snapshot) ?? []);

  const exactIds = new Set(exactRates.map(getRateId));
  const unanswered = [...queriesByRateId].filter(([rateId]) => !exactIds.has(rateId));
  const earlierRates = await Promise.all(unanswered.map(([, query]) => queryLatestRate(query)));
  const rates = [...exactRates, ...earlierRates.flat()];
  return [...new Map(rates.map(rate => [getRateId(rate), rate])).values()];
}

/** Returns the oldest refresh among the banks behind `rates`, or among all banks if it is empty. */
function getRefreshTime(results: FeedSyncResult[], rates: Rate[]): number | null {
  const refreshTimes = results
    .filter(({ source }) => rates.length === 0 || rates.some(rate => rate.source === source))
    .flatMap(({ refreshedAt }) => refreshedAt ?? []);
  return refreshTimes.length > 0 ? Math.min(...refreshTimes) : null;
}

/** Answers each query with the latest rate on or before its date, fetching the days it lacks. */
export async function getRates(
  queries: readonly RateQuery[],
  rateFeeds: readonly RateFeed[],
): Promise<CallableResponse<'getRates'>> {
  const today = getUtcToday();
  const pastQueries = queries
    .filter(({ currency }) => currency !== BASE_CURRENCY)
    .map(({ currency, date }) => ({ currency, date: date < today ? date : today }));
  const days = [...new Set(pastQueries.map(({ date }) => date))];

  const results: FeedSyncResult[] = [];
  for (const feed of rateFeeds) {
    results.push(await syncFeed(feed, days, FEED_TIMEOUT_MS));
  }
  // An answer now would give some bills an older day's rate. A retry continues from what is stored.
  if (results.some(({ isComplete }) => !isComplete)) {
    throw new AppError('unavailable', `${days.length} days need more than one request to fetch`);
  }

  const rates = await findLatestRates(pastQueries);
  return { rates, refreshedAt: getRefreshTime(results, rates) };
}
