import { listBankDays } from '../../functions/src/rates/bankDays';
import { createBancaDItaliaFeed } from '../../functions/src/rates/bancaDItaliaFeed';
import { createEcbFeed } from '../../functions/src/rates/ecbFeed';
import { syncFeed } from '../../functions/src/rates/syncFeed';
import { formatBancaDItaliaCsv, formatEcbXml } from '../support/rateFiles';
import { createServer, firestore, getErrorCode } from './support/server';
import { createIdentity } from './support/trips';

jest.mock('firebase-functions/logger');

const TODAY = '2026-04-15';
const EASTER_HOLIDAYS = ['2026-04-03', '2026-04-06'];
const BANK_DAYS = listBankDays('2026-05-29', 200).filter(day => !EASTER_HOLIDAYS.includes(day));

const downloads = { ecb: jest.fn(), bancaDItalia: jest.fn() };
const { functions, callFunction } = createServer({
  rateFeeds: [createEcbFeed(downloads.ecb), createBancaDItaliaFeed(downloads.bancaDItalia)],
});

/** Sets the clock, lets both banks serve every day up to `lastPublishedDay`, and returns the time. */
function setTime(dateTime, lastPublishedDay = dateTime.slice(0, 10)) {
  const publishedDays = BANK_DAYS.filter(day => day <= lastPublishedDay);
  downloads.ecb
    .mockReset()
    .mockResolvedValue(
      formatEcbXml(Object.fromEntries(publishedDays.map(day => [day, { CHF: '0.9123' }]))),
    );
  downloads.bancaDItalia.mockReset().mockImplementation(async url => {
    const day = new URL(url).searchParams.get('referenceDate');
    const values = publishedDays.includes(day) ? { CHF: '0.9999', MAD: '10.85' } : {};
    return formatBancaDItaliaCsv(day, Object.entries(values));
  });
  const time = Date.parse(`${dateTime}Z`);
  jest.spyOn(Date, 'now').mockReturnValue(time);
  return time;
}

function getRates(queries) {
  return callFunction(createIdentity(), 'getRates', { queries });
}

async function findRate(currency, date) {
  return (await getRates([{ currency, date }])).rates[0];
}

async function listStoredRates() {
  return (await firestore.collection('rates').get()).docs.map(rate => rate.data());
}

async function listStoredDays(currency) {
  return (await listStoredRates())
    .filter(({ quote }) => quote === currency)
    .map(({ date }) => date);
}

beforeEach(async () => {
  for (const name of ['rates', 'rateDays', 'rateFeeds']) {
    await firestore.recursiveDelete(firestore.collection(name));
  }
  setTime(`${TODAY}T16:00`);
});
afterEach(() => jest.restoreAllMocks());

describe('getRates', () => {
  test('serves each bank’s currencies before the first scheduled run', async () => {
    expect(await findRate('CHF', TODAY)).toMatchObject({
      date: TODAY,
      value: '0.9123',
      source: 'ecb',
    });
    expect(await findRate('MAD', TODAY)).toMatchObject({
      date: TODAY,
      value: '10.85',
      source: 'bancaDItalia',
    });
  });

  test.each([
    ['a back-dated day', '2025-12-02', '2025-12-02'],
    ['a Sunday', '2026-02-15', '2026-02-13'],
    ['Easter Monday', '2026-04-06', '2026-04-02'],
    ['a future day', '2026-12-24', TODAY],
  ])('answers %s with the latest rate on or before it', async (_name, date, expectedDate) => {
    const { rates } = await getRates(['CHF', 'MAD'].map(currency => ({ currency, date })));
    expect(rates.map(rate => rate.date)).toEqual([expectedDate, expectedDate]);
  });

  test.each([
    ['a currency that no bank publishes', 'RUB', TODAY],
    ['a day before the euro', 'CHF', '1990-01-01'],
  ])('has no rate for %s', async (_name, currency, date) => {
    expect(await findRate(currency, date)).toBeUndefined();
  });

  test('does not use a rate from months earlier while the bank is down', async () => {
    await findRate('MAD', '2025-12-02');
    downloads.bancaDItalia.mockRejectedValue(new Error('status 503'));
    expect(await findRate('MAD', '2026-03-02')).toBeUndefined();
  });

  test('fetches neither a stored day nor a holiday again', async () => {
    await findRate('CHF', '2026-04-06');
    setTime(`${TODAY}T20:00`);
    await findRate('MAD', '2026-04-06');
    expect(downloads.ecb).not.toHaveBeenCalled();
    expect(downloads.bancaDItalia).not.toHaveBeenCalled();
  });

  test('moves to today’s rate once it is published', async () => {
    setTime(`${TODAY}T09:00`, '2026-04-14');
    expect((await findRate('CHF', TODAY)).date).toBe('2026-04-14');
    setTime(`${TODAY}T15:00`);
    expect((await findRate('CHF', TODAY)).date).toBe(TODAY);
  });

  test('fetches at most 31 days a request, and answers a retry in full', async () => {
    const queries = BANK_DAYS.slice(-40).map(date => ({ currency: 'MAD', date }));
    expect(await getErrorCode(getRates(queries))).toBe('unavailable');
    expect(downloads.bancaDItalia).toHaveBeenCalledTimes(31);
    expect((await getRates(queries)).rates).toHaveLength(40);
  });

  test('counts a bank holiday as a successful refresh', async () => {
    const time = setTime('2026-04-06T16:00');
    expect((await getRates([])).refreshedAt).toBe(time);
  });
});

test('the scheduled refresh catches up on missed days', async () => {
  setTime('2026-04-07T16:00');
  await functions.refreshRates.run({});
  setTime(`${TODAY}T16:00`);
  await functions.refreshRates.run({});
  const expectedDays = BANK_DAYS.filter(day => day >= '2026-03-25' && day <= TODAY).sort();
  expect(await listStoredDays('CHF')).toEqual(expectedDays);
  expect(await listStoredDays('MAD')).toEqual(expectedDays);
});

test('a bank that never answers is abandoned after the timeout', async () => {
  const waitForAbort = (_url, signal) =>
    new Promise((_resolve, reject) => {
      signal.throwIfAborted();
      signal.addEventListener('abort', () => reject(signal.reason));
    });
  expect(await syncFeed(createEcbFeed(waitForAbort), [], 50)).toMatchObject({ refreshedAt: null });
});

describe.each([
  ['down', () => Promise.reject(new Error('status 503'))],
  ['empty', async () => ''],
  ['malformed', async () => '<html>Maintenance'],
])('a feed that is %s', (_name, download) => {
  const NEXT_DAY = '2026-04-16';
  let refreshedAt;

  beforeEach(async () => {
    ({ refreshedAt } = await getRates([]));
    setTime(`${NEXT_DAY}T16:00`);
  });

  test.each(['ecb', 'bancaDItalia'])('at %s does not stop the other', async source => {
    downloads[source].mockImplementation(download);
    await functions.refreshRates.run({});
    expect(await listStoredDays('CHF')).toContain(NEXT_DAY);
  });

  test('leaves the stored rates and the refresh time as they were', async () => {
    const storedRates = await listStoredRates();
    downloads.ecb.mockImplementation(download);
    downloads.bancaDItalia.mockImplementation(download);
    const queries = ['CHF', 'MAD'].map(currency => ({ currency, date: NEXT_DAY }));
    expect(await getRates(queries)).toEqual({ rates: storedRates, refreshedAt });
  });

  test('is fetched again a few minutes later', async () => {
    downloads.bancaDItalia.mockImplementation(download);
    await getRates([]);
    setTime(`${NEXT_DAY}T16:05`);
    expect((await findRate('MAD', NEXT_DAY)).date).toBe(NEXT_DAY);
  });
});
