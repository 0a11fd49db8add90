import { addDays, type CalendarDay } from '../../../domain/calendarDay';

const FIRST_EURO_RATE_DAY = '1999-01-04';
const SUNDAY = 0;
const SATURDAY = 6;

/** Both banks publish in the European afternoon, when their day is the UTC day. */
export function getUtcToday(): CalendarDay {
  return new Date(Date.now()).toISOString().slice(0, 10);
}

export function isWeekday(day: CalendarDay): boolean {
  const dayOfWeek = new Date(day).getUTCDay();
  return dayOfWeek !== SATURDAY && dayOfWeek !== SUNDAY;
}

export function getLatestWeekday(day: CalendarDay): CalendarDay {
  return isWeekday(day) ? day : getLatestWeekday(addDays(day, -1));
}

/** Of the `dayCount` days ending on `lastDay`, returns those that can have rates, newest first. */
export function listBankDays(lastDay: CalendarDay, dayCount: number): CalendarDay[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(lastDay, -index)).filter(
    day => day >= FIRST_EURO_RATE_DAY && isWeekday(day),
  );
}
