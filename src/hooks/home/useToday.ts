import { type CalendarDay, toLocalCalendarDay } from '../../../domain/calendarDay';
import { useAppSelector } from '../useAppStore';

/** Renders the caller again when the app returns to the foreground, which may be on a later day. */
export function useToday(): CalendarDay {
  useAppSelector(state => state.session.isForeground);
  return toLocalCalendarDay(Date.now());
}
