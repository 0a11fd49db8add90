import dayjs from 'dayjs';
import { addDays, type CalendarDay, toLocalCalendarDay } from '../../domain/calendarDay';

const DAYS_PER_WEEK = 7;
/** Enough for any month. A constant count keeps the calendar's height constant. */
const WEEKS_PER_GRID = 6;

/** Returns the first day of the month that is `monthOffset` months after the month of `day`. */
export function getMonthStart(day: CalendarDay, monthOffset = 0): CalendarDay {
  return toLocalCalendarDay(dayjs(day).startOf('month').add(monthOffset, 'month').valueOf());
}

/** Returns six weeks of days, from the Monday on or before `monthStart`. */
export function getMonthGrid(monthStart: CalendarDay): CalendarDay[][] {
  const daysSinceMonday = (dayjs(monthStart).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return Array.from({ length: WEEKS_PER_GRID }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addDays(monthStart, weekIndex * DAYS_PER_WEEK + dayIndex - daysSinceMonday),
    ),
  );
}
