import Papa from 'papaparse';
import * as v from 'valibot';
import type { CalendarDay } from '../../../domain/calendarDay';
import type { Rate } from '../../../domain/documents/rate';
import { createRates, type RateFeed, type TextDownloader } from './rateFeed';

const DAILY_RATES_URL =
  'https://tassidicambio.bancaditalia.it/terzevalute-wf-web/rest/v1.0/dailyRates';

const rowSchema = v.object({
  'ISO Code': v.string(),
  Rate: v.string(),
  'Reference date (CET)': v.pipe(v.string(), v.isoDate()),
});

function parseDailyRates(csv: string, day: CalendarDay): Rate[] {
  const { data, meta } = Papa.parse(csv, {
    header: true,
    delimiter: ',',
    comments: '#',
    skipEmptyLines: 'greedy',
  });
  if (!meta.fields?.includes('ISO Code')) {
    throw new Error(`the CSV for ${day} has no "ISO Code" column`);
  }
  const rows = v
    .parse(v.array(rowSchema), data)
    .filter(row => row['Reference date (CET)'] === day)
    .map(row => ({ quote: row['ISO Code'], value: row.Rate }));
  return createRates('bancaDItalia', day, rows);
}

export function createBancaDItaliaFeed(downloadText: TextDownloader): RateFeed {
  return {
    source: 'bancaDItalia',
    createFetcher: signal => async day => {
      const query = new URLSearchParams({ referenceDate: day, currencyIsoCode: 'EUR', lang: 'en' });
      return parseDailyRates(await downloadText(`${DAILY_RATES_URL}?${query}`, signal), day);
    },
  };
}
