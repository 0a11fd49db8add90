import { LOCAL_RATE_FEEDS } from './localRateFeeds';

async function fetchValues(day) {
  const { signal } = new AbortController();
  const rates = await Promise.all(LOCAL_RATE_FEEDS.map(feed => feed.createFetcher(signal)(day)));
  return Object.fromEntries(rates.flat().map(({ quote, value }) => [quote, value]));
}

test('serve 150 currencies on a weekday', async () => {
  expect(Object.keys(await fetchValues('2024-07-01'))).toHaveLength(150);
});

test('serve nothing at a weekend', async () => {
  expect(await fetchValues('2026-02-14')).toEqual({});
});

test('vary by day around the reference rate', async () => {
  expect((await fetchValues('2026-02-10')).CHF).toBe('0.9123');
  expect((await fetchValues('2026-02-11')).CHF).toBe('0.9146');
});
