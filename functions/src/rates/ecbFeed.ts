import * as v from 'valibot';
import { addDays, type CalendarDay } from '../../../domain/calendarDay';
import { getUtcToday } from './bankDays';
import { createRates, type RateFeed, type TextDownloader } from './rateFeed';

const RECENT_RATES_URL = 'https://www.ecb.europa.eu/stats/eurofxref/eurofxref-hist-90d.xml';
const ALL_RATES_URL = 'https://www.ecb.europa.eu/stats/eurofxref/eurofxref-hist.xml';
/** Below 90, so that a day at the edge of the recent file is not taken for a holiday. */
const RECENT_DAY_COUNT = 85;

const rateCubeSchema = v.object({ currency: v.string(), rate: v.string() });
const dayCubeSchema = v.object({ time: v.string(), Cube: v.array(rateCubeSchema) });
const fileSchema = v.object({
  Envelope: v.object({ Cube: v.tuple([v.object({ Cube: v.array(dayCubeSchema) })]) }),
});

type RateCubesByDay = Map<CalendarDay, v.InferOutput<typeof rateCubeSchema>[]>;

async function parseRatesFile(xml: string): Promise<RateCubesByDay> {
  const { XMLParser } = await import('fast-xml-parser');
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    processEntities: false,
    isArray: name => name === 'Cube',
  });
  const shouldValidate = true;
  const [{ Cube: dayCubes }] = v.parse(fileSchema, parser.parse(xml, shouldValidate)).Envelope.Cube;
  return new Map(dayCubes.map(({ time, Cube: rateCubes }) => [time, rateCubes]));
}

export function createEcbFeed(downloadText: TextDownloader): RateFeed {
  return {
    source: 'ecb',
    createFetcher(signal) {
      const filesByUrl = new Map<string, Promise<RateCubesByDay>>();
      return async day => {
        const isRecent = day >= addDays(getUtcToday(), -RECENT_DAY_COUNT);
        const url = isRecent ? RECENT_RATES_URL : ALL_RATES_URL;
        const file = filesByUrl.get(url) ?? downloadText(url, signal).then(parseRatesFile);
        filesByUrl.set(url, file);
        const rateCubes = (await file).get(day) ?? [];
        const rows = rateCubes.map(({ currency, rate }) => ({ quote: currency, value: rate }));
        return createRates('ecb', day, rows);
      };
    },
  };
}
