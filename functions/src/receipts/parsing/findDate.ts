import { addDays, isCalendarDay, type CalendarDay } from '../../../../domain/calendarDay';
import { findMaxBy } from '../statistics';
import { computeSimilarity, foldPhrase } from './foldText';

export interface DateContext {
  languageCode: string;
  currency: string;
  today: CalendarDay;
}

type DateParts = [year: string, month: number, day: number];

interface DateCandidate {
  day: CalendarDay;
  score: number;
}

const MIN_YEAR = 2000;
const MONTH_FIRST_CURRENCIES = ['USD', 'CAD', 'PHP'];
const YEAR_FIRST_CURRENCIES = ['JPY', 'CNY', 'KRW', 'TWD', 'HUF', 'SEK'];
/** What to add to a short year of a local era: Buddhist, Minguo and Reiwa. */
const ERA_OFFSETS: Record<string, number> = { THB: 1957, TWD: 1911, JPY: 2018 };
const BUDDHIST_ERA_OFFSET = -543;

// A time may follow the year without a space, because recognition drops narrow spaces.
const END = String.raw`(?=\d\d?:\d\d|\D|$)`;
const YEAR = String.raw`(?:20|25)\d\d|\d\d(?![:\d])|\d\d(?=\d\d?:)`;
const NUMERIC_PATTERN = new RegExp(
  // The lookahead lets matches overlap, so that a number before a date cannot hide it.
  String.raw`(?=(20[12]\d|(?<!\d|\d:)\d{1,4}) ?([-./,年년]) ?(\d\d?) ?([-./,月월]) ?'?((?:20|25)\d\d|\d\d?${END}))`,
  'g',
);
const MONTH = String.raw`(\p{L}[\p{L}\p{M}.]{1,11})`;
const DAY_FIRST_PATTERN = new RegExp(
  String.raw`(?<!\d)(\d\d?)(?:st|nd|rd|th|er)?[-./ ]*(?:de )?${MONTH}[-/, '"*]*(?:de )?(${YEAR})`,
  'giu',
);
const MONTH_FIRST_PATTERN = new RegExp(
  String.raw`${MONTH}[-/ ]*(\d\d?)(?:st|nd|rd|th)?(?: \d\d:\d\d:\d\d |[-/.,'"* ]+|(?=20\d\d))(${YEAR})`,
  'giu',
);
const WORDED_PATTERN =
  /(\d\d?) ?th[aá]ng ?(\d\d?) ?n[aă]m ?(\d{4})|(?<!\d)(\d\d) (\d\d) (20\d\d)\b/gi;
/** Without separators, only the time that follows shows six digits to be a date. */
const UNSEPARATED_PATTERN = /(?<![\d.,:/-])(\d\d)( ?)(\d\d)( ?)(\d\d)(?= \d\d?:\d\d)/g;
const COMPACT_PATTERN = /(?<!\d)(20[12]\d)([01]\d)([0-3]\d)/g;

/** A name with a digit, such as Vietnamese "tháng 3", is left to the other patterns. */
function foldMonthName(name: string): string {
  return /\d/.test(name)
    ? ''
    : name
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f]|\./g, '');
}

/** Returns the folded full and short names of each month, January first. */
function listMonthNames(languageCode: string): string[][] {
  const formats = [languageCode, 'en'].flatMap(locale =>
    (['long', 'short'] as const).map(
      month => new Intl.DateTimeFormat(locale, { month, day: 'numeric', timeZone: 'UTC' }),
    ),
  );
  return Array.from({ length: 12 }, (_, monthIndex) =>
    formats.map(format => {
      const parts = format.formatToParts(Date.UTC(2020, monthIndex, 15));
      return foldMonthName(parts.find(part => part.type === 'month')?.value ?? '');
    }),
  );
}

/** Returns the month from 1 to 12, or 0 if `text` names none. */
function parseMonthName(text: string, monthNames: string[][]): number {
  const word = foldMonthName(text);
  const isMisspelled = (name: string) =>
    name.length >= 7 && computeSimilarity(foldPhrase(name), foldPhrase(text)) >= 0.8;
  const isMatch = (name: string) =>
    word.length >= 3 ? name.startsWith(word) || isMisspelled(name) : word !== '' && name === word;
  return monthNames.findIndex(names => names.some(isMatch)) + 1;
}

/** Returns the possible field orders of a numeric date, the most likely first. */
function listNumericOrders(
  match: RegExpExecArray,
  { currency, languageCode }: DateContext,
): DateParts[] {
  const [, first = '', separator = '', second = '', secondSeparator = '', third = ''] = match;
  const yearFirst: DateParts = [first, Number(second), Number(third)];
  const dayFirst: DateParts = [third, Number(second), Number(first)];
  const monthFirst: DateParts = [third, Number(first), Number(second)];
  if (/[年년]/.test(separator)) {
    return [yearFirst];
  }
  if (
    separator.replace(',', '.') !== secondSeparator.replace(',', '.') &&
    first.length < 4 &&
    third.length < 4
  ) {
    return [];
  }
  if (first.length > 2) {
    return [yearFirst];
  }
  if (YEAR_FIRST_CURRENCIES.includes(currency)) {
    return [yearFirst, dayFirst, monthFirst];
  }
  return MONTH_FIRST_CURRENCIES.includes(currency) && languageCode !== 'fr'
    ? [monthFirst, dayFirst, yearFirst]
    : [dayFirst, monthFirst, yearFirst];
}

function toCalendarDay(
  [yearText, month, day]: DateParts,
  context: DateContext,
): CalendarDay | undefined {
  const eraOffset = ERA_OFFSETS[context.currency] ?? NaN;
  const offsetsByLength = [[eraOffset], [2000, eraOffset], [eraOffset], [0, BUDDHIST_ERA_OFFSET]];
  const padField = (value: number) => String(value).padStart(2, '0');
  // The server's day may be one behind the day where the receipt was printed.
  const latestDay = addDays(context.today, 1);
  return offsetsByLength[yearText.length - 1]
    ?.map(offset => Number(yearText) + offset)
    .filter(year => year >= MIN_YEAR)
    .sort((a, b) => b - a)
    .map(year => `${year}-${padField(month)}-${padField(day)}`)
    .find(text => isCalendarDay(text) && text <= latestDay);
}

function repairDateText(text: string): string {
  return (
    text
      .replace(/ +/g, ' ')
      .replace(/(?<=\d ?)([-./])\1(?= ?\d)/g, '$1')
      .replace(/[\dOolI]{1,4}[-./][\dOolI]{1,2}[-./][\dOolI]{2,4}/g, date =>
        date.replace(/o/gi, '0').replace(/[lI]/g, '1'),
      )
      .replace(/(?<=\d[-./] ?)2 ?0 ?([12]) ?(\d)(?![\d:])/g, '20$1$2')
      .replace(/\b2[OUD](?=[12]\d\b)/g, '20')
      // A slash read as a digit.
      .replace(/(?<=\b\d\d)[17](?=\d\d\/20\d\d)|(?<=\b\d\d\/\d\d)[17](?=20\d\d)/g, '/')
      .replace(/Ju[1I]/g, 'Jul')
      .replace(/0ct/gi, 'Oct')
  );
}

function listRowCandidates(
  text: string,
  monthNames: string[][],
  context: DateContext,
): DateCandidate[] {
  const parseMonth = (name = '') => parseMonthName(name, monthNames);
  const findOrders = (
    pattern: RegExp,
    score: number,
    toOrders: (match: RegExpExecArray) => DateParts[],
  ) => [...text.matchAll(pattern)].map(match => ({ orders: toOrders(match), score }));
  const timeScore = /\d:\d\d/.test(text) ? 2.2 : 0;
  return [
    ...findOrders(NUMERIC_PATTERN, 2, match => listNumericOrders(match, context)),
    ...findOrders(UNSEPARATED_PATTERN, 1.9, match => listNumericOrders(match, context)),
    ...findOrders(MONTH_FIRST_PATTERN, 3, ([, month, day, year = '']) => [
      [year, parseMonth(month), Number(day)],
    ]),
    ...findOrders(DAY_FIRST_PATTERN, 2.5, ([, day, month, year = '']) => [
      [year, parseMonth(month), Number(day)],
    ]),
    ...findOrders(WORDED_PATTERN, 1, match => {
      const [day, month, year = ''] = match.slice(1).filter(Boolean);
      return [[year, Number(month), Number(day)]];
    }),
    ...findOrders(COMPACT_PATTERN, -1, ([, year = '', month, day]) => [
      [year, Number(month), Number(day)],
    ]),
  ].flatMap(({ orders, score }) =>
    orders
      .flatMap(parts => {
        const day = toCalendarDay(parts, context);
        return day ? [{ day, score: score + timeScore + (parts[0].length === 4 ? 1 : 0) }] : [];
      })
      .map((candidate, rank) => ({ ...candidate, score: candidate.score - 0.8 * rank })),
  );
}

/** Returns the day of the purchase: the date that has a time beside it or is printed most often. */
export function findDate(rowTexts: string[], context: DateContext): CalendarDay | null {
  const monthNames = listMonthNames(context.languageCode);
  const candidatesByRow = rowTexts.map(text =>
    listRowCandidates(repairDateText(text), monthNames, context),
  );
  const countRows = (day: CalendarDay) =>
    candidatesByRow.filter(candidates => candidates.some(other => other.day === day)).length;
  return findMaxBy(candidatesByRow.flat(), ({ day, score }) => score + countRows(day))?.day ?? null;
}
