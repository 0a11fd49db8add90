import { addDays } from '../../../domain/calendarDay';
import { formatEcbXml } from '../../../test/support/rateFiles';
import { getUtcToday } from './bankDays';
import { createEcbFeed } from './ecbFeed';

const XML = formatEcbXml({
  '2026-02-10': { CHF: '0.9120', JPY: '184.5' },
  '2026-02-09': { CHF: '0.9150' },
});

function createFetcher(downloadText) {
  return createEcbFeed(downloadText).createFetcher(new AbortController().signal);
}

test.each([
  ['double', XML],
  ['single', XML.replaceAll('"', "'")],
])('reads a day exactly as printed, with %s quotes', async (_name, xml) => {
  expect(await createFetcher(async () => xml)('2026-02-10')).toEqual([
    { date: '2026-02-10', base: 'EUR', quote: 'CHF', value: '0.9120', source: 'ecb' },
    { date: '2026-02-10', base: 'EUR', quote: 'JPY', value: '184.5', source: 'ecb' },
  ]);
});

test('returns no rates for a day that the file lacks', async () => {
  expect(await createFetcher(async () => XML)('2026-01-01')).toEqual([]);
});

test('drops a zero, a negative and an unknown currency', async () => {
  const xml = formatEcbXml({ '2026-02-10': { CHF: '0.0', USD: '-1.2', CYP: '0.58', GBP: '0.87' } });
  expect(await createFetcher(async () => xml)('2026-02-10')).toMatchObject([{ quote: 'GBP' }]);
});

test('downloads each file once, and the full history only for an old day', async () => {
  const downloadText = jest.fn().mockResolvedValue(XML);
  const fetchDay = createFetcher(downloadText);
  for (const dayOffset of [0, -80, -100, -4000]) {
    await fetchDay(addDays(getUtcToday(), dayOffset));
  }
  const fileNames = downloadText.mock.calls.map(([url]) => url.split('/').at(-1));
  expect(fileNames).toEqual(['eurofxref-hist-90d.xml', 'eurofxref-hist.xml']);
});

test.each([
  ['an empty body', ''],
  ['an error page', '<html><body>Maintenance</body></html>'],
  ['a truncated file', XML.slice(0, XML.indexOf('<Cube currency="JPY"'))],
  ['a file without days', formatEcbXml({})],
])('rejects %s', async (_name, xml) => {
  await expect(createFetcher(async () => xml)('2026-02-10')).rejects.toThrow();
});
