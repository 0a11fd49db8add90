import dayjs from 'dayjs';

/** A day as YYYY-MM-DD. It has no time zone, and days compare as strings. */
export type CalendarDay = string;

const DAY_FORMAT = 'YYYY-MM-DD';

export function isCalendarDay(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && dayjs(text).format(DAY_FORMAT) === text;
}

/** Returns the day that `epochMs` falls on in the runtime's time zone. */
export function toLocalCalendarDay(epochMs: number): CalendarDay {
  return dayjs(epochMs).format(DAY_FORMAT);
}

export function addDays(day: CalendarDay, dayCount: number): CalendarDay {
  return dayjs(day).add(dayCount, 'day').format(DAY_FORMAT);
}
