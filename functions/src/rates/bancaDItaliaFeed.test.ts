import { formatBancaDItaliaCsv } from '../../../test/support/rateFiles';
import { createBancaDItaliaFeed } from './bancaDItaliaFeed';

const DAY = '2026-02-10';
const CSV = formatBancaDItaliaCsv(DAY, [['MAD', '10.8500']]);

function fetchDay(downloadText) {
  return createBancaDItaliaFeed(downloadText).createFetcher(new AbortController().signal)(DAY);
}

test('asks for the day’s rates against the euro', async () => {
  const downloadText = jest.fn().mockResolvedValue(CSV);
  await fetchDay(downloadText);
  expect(downloadText.mock.calls[0][0]).toMatch(
    /\/dailyRates\?referenceDate=2026-02-10&currencyIsoCode=EUR&lang=en$/,
  );
});

test.each([
  ['LF', CSV],
  ['CRLF', CSV.replaceAll('\n', '\r\n')],
])('reads a rate exactly as printed, with %s line ends', async (_name, csv) => {
  expect(await fetchDay(async () => csv)).toEqual([
    { date: DAY, base: 'EUR', quote: 'MAD', value: '10.8500', source: 'bancaDItalia' },
  ]);
});

test('returns a currency that several countries share once', async () => {
  const csv = formatBancaDItaliaCsv(DAY, Array(2).fill(['XCD', '3.2']));
  expect(await fetchDay(async () => csv)).toHaveLength(1);
});

test.each([
  ['a currency without a rate', formatBancaDItaliaCsv(DAY, [['RUB', 'N.A.']])],
  ['a file without rows', formatBancaDItaliaCsv(DAY, [])],
  ['the rates of another day', CSV.replace(DAY, '2026-02-09')],
])('returns no rate for %s', async (_name, csv) => {
  expect(await fetchDay(async () => csv)).toEqual([]);
});

test.each([
  ['an empty body', ''],
  ['an error page', '<html><body>Maintenance</body></html>'],
  ['a file truncated inside a rate', CSV.slice(0, CSV.indexOf('8500'))],
])('rejects %s', async (_name, csv) => {
  await expect(fetchDay(async () => csv)).rejects.toThrow();
});
