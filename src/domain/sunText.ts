import { getCalendarDate, type CalendarDate } from './time';

export const POLAR_TEXTS = { day: 'Sun up all day', night: 'Sun down all day' };

/** Qualifies a sunrise or sunset of `date` that falls on another date. Null when it does not. */
export function formatDayOffset(
  timeMs: number,
  date: CalendarDate,
  timeZone: string,
): string | null {
  const eventDate = getCalendarDate(timeMs, timeZone);
  if (eventDate === date) return null;
  return eventDate > date ? 'next day' : 'day before';
}
