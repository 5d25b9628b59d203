import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A date with no time zone, as YYYY-MM-DD. Values compare correctly as strings. */
export type CalendarDate = string;

/** Epoch milliseconds; `startMs` is inclusive and `endMs` exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Both ends are inclusive. */
export interface DateRange {
  fromDate: CalendarDate;
  toDate: CalendarDate;
}

interface WallClockTime {
  date: CalendarDate;
  hour: number;
  minute: number;
  utcOffsetMinutes: number;
}

interface ZoneCache {
  formatter: Intl.DateTimeFormat;
  dayStartsMs: Map<CalendarDate, number>;
}

/** Catalog zones with a constant offset whose names some phones' time zone databases reject. */
const FIXED_OFFSET_HOURS: Record<string, number> = {
  'Etc/GMT+12': -12,
  'Etc/GMT+11': -11,
  'Pacific/Kanton': 13,
};

const cachesByZone = new Map<string, ZoneCache>();

export function getSystemTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  // Hermes on iOS rejects some zone aliases that a device reports, so its own zone is implicit.
  const explicitZone = timeZone === getSystemTimeZone() ? undefined : timeZone;
  return new Intl.DateTimeFormat('en-US', {
    timeZone: timeZone in FIXED_OFFSET_HOURS ? 'UTC' : explicitZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
}

function getZoneCache(timeZone: string): ZoneCache {
  const cache = cachesByZone.get(timeZone) ?? {
    formatter: createFormatter(timeZone),
    dayStartsMs: new Map(),
  };
  cachesByZone.set(timeZone, cache);
  return cache;
}

function getFixedOffsetMs(timeZone: string): number {
  return (FIXED_OFFSET_HOURS[timeZone] ?? 0) * HOUR_MS;
}

export function floorToMinute(timeMs: number): number {
  return Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
}

/** Uses Intl because date-fns-tz is an hour late when the result is in the device's DST gap. */
export function getWallClockTime(timeMs: number, timeZone: string): WallClockTime {
  const text = getZoneCache(timeZone).formatter.format(timeMs + getFixedOffsetMs(timeZone));
  const digitGroups = text.match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = digitGroups.map(Number);
  // Some engines print midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return {
    date: new Date(wallClockMs).toISOString().slice(0, 10),
    hour: hour % 24,
    minute,
    utcOffsetMinutes: (wallClockMs - floorToMinute(timeMs)) / MINUTE_MS,
  };
}

export function getCalendarDate(timeMs: number, timeZone: string): CalendarDate {
  return getWallClockTime(timeMs, timeZone).date;
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return lightFormat(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return lightFormat(addMonths(parseISO(date), monthCount), 'yyyy-MM-dd');
}

export function countDaysBetween(fromDate: CalendarDate, toDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

export function createDateRange(fromDate: CalendarDate, dayCount: number): DateRange {
  return { fromDate, toDate: addCalendarDays(fromDate, dayCount - 1) };
}

export function listDates({ fromDate, toDate }: DateRange): CalendarDate[] {
  const dayCount = countDaysBetween(fromDate, toDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(fromDate, index));
}

export function containsDate({ fromDate, toDate }: DateRange, date: CalendarDate): boolean {
  return fromDate <= date && date <= toDate;
}

export function containsTime({ startMs, endMs }: TimeRange, timeMs: number): boolean {
  return startMs <= timeMs && timeMs < endMs;
}

function getMidnightMs(date: CalendarDate, timeZone: string): number {
  const localDateTime = `${date}T00:00:00`;
  if (timeZone in FIXED_OFFSET_HOURS)
    return Date.parse(`${localDateTime}Z`) - getFixedOffsetMs(timeZone);
  // The system's zone is read on each call, because it changes when the phone travels.
  const midnight =
    timeZone === getSystemTimeZone()
      ? parseISO(localDateTime)
      : fromZonedTime(localDateTime, timeZone);
  return midnight.getTime();
}

function computeDayStartMs(date: CalendarDate, timeZone: string): number {
  const midnightMs = getMidnightMs(date, timeZone);
  // Where DST starts at midnight (Cuba), 00:00 does not exist and resolves into the previous day.
  return getCalendarDate(midnightMs, timeZone) < date ? midnightMs + HOUR_MS : midnightMs;
}

function getDayStartMs(date: CalendarDate, timeZone: string): number {
  const { dayStartsMs } = getZoneCache(timeZone);
  const startMs = dayStartsMs.get(date) ?? computeDayStartMs(date, timeZone);
  dayStartsMs.set(date, startMs);
  return startMs;
}

/** From local midnight on `fromDate` to the local midnight that ends `toDate`. */
export function toTimeRange({ fromDate, toDate }: DateRange, timeZone: string): TimeRange {
  return {
    startMs: getDayStartMs(fromDate, timeZone),
    endMs: getDayStartMs(addCalendarDays(toDate, 1), timeZone),
  };
}

/** Lasts 23 or 25 hours on a DST transition day. */
export function getDayRange(date: CalendarDate, timeZone: string): TimeRange {
  return toTimeRange({ fromDate: date, toDate: date }, timeZone);
}

/** The smallest range that contains each of `ranges`. */
export function getEnclosingRange(ranges: TimeRange[]): TimeRange {
  return {
    startMs: Math.min(...ranges.map((range) => range.startMs)),
    endMs: Math.max(...ranges.map((range) => range.endMs)),
  };
}

/** The smallest range that contains `dateRange` in each of `timeZones`. */
export function getCoveringRange(dateRange: DateRange, timeZones: string[]): TimeRange {
  return getEnclosingRange(timeZones.map((timeZone) => toTimeRange(dateRange, timeZone)));
}
