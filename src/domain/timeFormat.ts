import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getWallClockTime, HOUR_MS, MINUTE_MS, type CalendarDate, type TimeRange } from './time';

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "1:28 PM" or "13:28" */
export function formatClockTime(timeMs: number, timeZone: string, clock12h: boolean): string {
  const { hour, minute } = getWallClockTime(timeMs, timeZone);
  return clock12h
    ? `${hour % 12 || 12}:${padToTwoDigits(minute)} ${hour < 12 ? 'AM' : 'PM'}`
    : `${padToTwoDigits(hour)}:${padToTwoDigits(minute)}`;
}

const DATE_PATTERNS = {
  weekday: 'EEE',
  monthDay: 'MMM d',
  weekdayMonthDay: 'EEE, MMM d',
  monthDayYear: 'MMM d, yyyy',
  monthYear: 'MMMM yyyy',
  full: 'EEEE, MMMM d, yyyy',
};

export function formatDate(date: CalendarDate, style: keyof typeof DATE_PATTERNS): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

/** "Today, Jul 17", "Sat, Jul 18", or "Jan 3, 2028" in another year. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return `Today, ${formatDate(date, 'monthDay')}`;
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isSameYear ? 'weekdayMonthDay' : 'monthDayYear');
}

/** "47 min", "3 h" or "3 h 47 min" */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

const TICK_HOURS = [3, 9, 15, 21];

/** Axis ticks of one day, each at the instant when the local clock shows its hour. */
export function listHourTicks(
  dayRange: TimeRange,
  timeZone: string,
  clock12h: boolean,
): { timeMs: number; label: string }[] {
  return TICK_HOURS.map((hour) => {
    // After a DST transition, the hours since midnight differ from the clock's hour by one.
    const unadjustedMs = dayRange.startMs + hour * HOUR_MS;
    const timeMs = unadjustedMs + (hour - getWallClockTime(unadjustedMs, timeZone).hour) * HOUR_MS;
    const label = formatClockTime(timeMs, timeZone, clock12h);
    return { timeMs, label: clock12h ? label.replace(':00', '') : label };
  });
}
