import { createI18n } from '../locales/createI18n';
import { createDateFormatter } from './formatDate';

const { t } = createI18n('en');
const formatter = createDateFormatter('en', t);

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 1, 0, 30) }));
afterAll(() => jest.useRealTimers());

test.each([
  ['2027-01-02', '2027-01-09', '2 – 9 Jan'],
  ['2027-01-28', '2027-02-03', '28 Jan – 3 Feb'],
  ['2026-09-12', '2026-09-16', '12 – 16 Sep 2026'],
  ['2026-12-30', '2027-01-02', '30 Dec 2026 – 2 Jan 2027'],
  ['2027-01-02', '2027-01-02', '2 Jan'],
])('formats the range from %s to %s as %s', (firstDay, lastDay, expected) => {
  expect(formatter.formatDayRange(firstDay, lastDay)).toBe(expected);
});

test.each([
  ['2027-01-01', 'Today'],
  ['2026-12-31', 'Yesterday'],
  ['2026-12-30', '30 Dec 2026'],
  ['2027-01-05', '5 Jan'],
])('formats %s relative to the local day as %s', (day, expected) => {
  expect(formatter.formatRelativeDay(day)).toBe(expected);
});

test('formats a timestamp in local time', () => {
  expect(formatter.formatDateTime(new Date(2026, 11, 31, 23, 5).getTime())).toBe(
    'Yesterday, 23:05',
  );
});

test.each([
  ['de', '7. März 2027'],
  ['fr', '7 mars 2027'],
  ['nl', '7 mrt 2027'],
])('formats a day in %s as %s', (language, expected) => {
  expect(createDateFormatter(language, t).formatDay('2027-03-07')).toBe(expected);
});

test.each([
  ['en', 'Sunday 7 March 2027'],
  ['de', 'Sonntag, 7. März 2027'],
  ['fr', 'dimanche 7 mars 2027'],
  ['es', 'domingo, 7 de marzo de 2027'],
  ['it', 'domenica 7 marzo 2027'],
  ['pt', 'domingo, 7 de março de 2027'],
  ['nl', 'zondag 7 maart 2027'],
  ['pl', 'niedziela, 7 marca 2027'],
])('formats a full day in %s as %s', (language, expected) => {
  expect(createDateFormatter(language, t).formatFullDay('2027-03-07')).toBe(expected);
});
