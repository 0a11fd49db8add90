import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import { addDays, type CalendarDay } from '../../../domain/calendarDay';
import { getRateId, type Rate } from '../../../domain/documents/rate';
import { getCollection } from '../common/collections';
import { decodeIfExists } from '../common/documents';
import { DAY_MS, MINUTE_MS } from '../common/durations';
import { getUtcToday } from './bankDays';
import type { DayFetcher } from './rateFeed';

/** rateDays/{source}_{date}: the outcome of the last fetch of one day from one bank. */
const rateDaySchema = v.object({
  status: v.picklist(['stored', 'empty', 'failed']),
  /** Epoch ms after which the day is fetched again; null for never. */
  retryAt: v.nullable(v.number()),
});

export type DayStatus = v.InferOutput<typeof rateDaySchema>['status'];

const LATE_PUBLICATION_DAY_COUNT = 3;
const FAILED_RETRY_MS = 2 * MINUTE_MS;
const UNPUBLISHED_RETRY_MS = 15 * MINUTE_MS;
const HOLIDAY_RETRY_MS = 7 * DAY_MS;

function getRateDayRef(source: Rate['source'], day: CalendarDay) {
  return getCollection('rateDays').doc(`${source}_${day}`);
}

/** Returns null if `day` is due to be fetched. */
export async function findDayStatus(
  source: Rate['source'],
  day: CalendarDay,
): Promise<DayStatus | null> {
  const rateDay = decodeIfExists(rateDaySchema, await getRateDayRef(source, day).get());
  return rateDay && (rateDay.retryAt === null || rateDay.retryAt > Date.now())
    ? rateDay.status
    : null;
}

/** Keeps the rates that `day` already has, because bills pin a rate by its date. */
async function storeRates(source: Rate['source'], day: CalendarDay, rates: Rate[]): Promise<void> {
  const storedRates = await getCollection('rates').where('date', '==', day).select().get();
  const storedIds = new Set(storedRates.docs.map(({ id }) => id));
  const newRates = rates.filter(rate => !storedIds.has(getRateId(rate)));
  const batch = getFirestore().batch();
  for (const rate of newRates) {
    batch.set(getCollection('rates').doc(getRateId(rate)), rate);
  }
  batch.set(getRateDayRef(source, day), { status: 'stored', retryAt: null });
  await batch.commit();
}

/** Fetches and stores one day. A failure of the feed is recorded and does not reject. */
export async function importDay(
  source: Rate['source'],
  day: CalendarDay,
  fetchDay: DayFetcher,
): Promise<DayStatus> {
  let rates: Rate[];
  try {
    rates = await fetchDay(day);
  } catch (error) {
    logger.warn(`Fetching ${day} from ${source} failed: ${error}`);
    await getRateDayRef(source, day).set({
      status: 'failed',
      retryAt: Date.now() + FAILED_RETRY_MS,
    });
    return 'failed';
  }
  if (rates.length === 0) {
    const canStillAppear = day >= addDays(getUtcToday(), -LATE_PUBLICATION_DAY_COUNT);
    const retryAt = Date.now() + (canStillAppear ? UNPUBLISHED_RETRY_MS : HOLIDAY_RETRY_MS);
    await getRateDayRef(source, day).set({ status: 'empty', retryAt });
    return 'empty';
  }
  await storeRates(source, day, rates);
  return 'stored';
}
