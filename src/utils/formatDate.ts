import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import { addDays, type CalendarDay, toLocalCalendarDay } from '../../domain/calendarDay';
import type { InterfaceLanguage } from '../../domain/languages';
import { LOCALE_FORMATS } from '../locales/formats';

export function createDateFormatter(language: InterfaceLanguage, t: TFunction) {
  const patterns = LOCALE_FORMATS[language];

  function formatPattern(date: CalendarDay | number, pattern: string): string {
    return dayjs(date).locale(language).format(pattern);
  }

  /** "7 Jan 2027" */
  function formatDay(day: CalendarDay): string {
    return formatPattern(day, patterns.dayMonthYear);
  }

  /** "7 Jan", with the year unless it is the current one. */
  function formatShortDay(day: CalendarDay): string {
    const isCurrentYear = dayjs(day).isSame(Date.now(), 'year');
    return isCurrentYear ? formatPattern(day, patterns.dayMonth) : formatDay(day);
  }

  /** "Today", "Yesterday" or "5 Jan" */
  function formatRelativeDay(day: CalendarDay): string {
    const today = toLocalCalendarDay(Date.now());
    if (day === today) {
      return t('days.today');
    }
    return day === addDays(today, -1) ? t('days.yesterday') : formatShortDay(day);
  }

  /** "2 – 9 Jan", "28 Jan – 3 Feb" or "30 Dec 2026 – 2 Jan 2027" */
  function formatDayRange(firstDay: CalendarDay, lastDay: CalendarDay): string {
    if (firstDay === lastDay) {
      return formatShortDay(firstDay);
    }
    if (!dayjs(firstDay).isSame(lastDay, 'year')) {
      return `${formatDay(firstDay)} – ${formatDay(lastDay)}`;
    }
    const pattern = dayjs(firstDay).isSame(lastDay, 'month') ? patterns.day : patterns.dayMonth;
    return `${formatPattern(firstDay, pattern)} – ${formatShortDay(lastDay)}`;
  }

  /** "13:42", in the phone's time zone. */
  function formatTime(epochMs: number): string {
    return formatPattern(epochMs, 'HH:mm');
  }

  /** "Yesterday, 13:42" */
  function formatDateTime(epochMs: number): string {
    return `${formatRelativeDay(toLocalCalendarDay(epochMs))}, ${formatTime(epochMs)}`;
  }

  return {
    formatDay,
    formatShortDay,
    formatRelativeDay,
    formatDayRange,
    formatTime,
    formatDateTime,
    /** "Thursday 7 January 2027" */
    formatFullDay: (day: CalendarDay) => formatPattern(day, patterns.fullDay),
    /** "January 2027" */
    formatMonth: (day: CalendarDay) => formatPattern(day, 'MMMM YYYY'),
    /** "Th" */
    formatWeekday: (day: CalendarDay) => formatPattern(day, 'dd'),
  };
}
