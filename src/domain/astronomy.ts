import { getMoonIllumination, getTimes } from 'suncalc';

import type { Station } from './station';
import {
  addCalendarDays,
  getCalendarDate,
  getDayRange,
  HOUR_MS,
  listDates,
  MINUTE_MS,
  type CalendarDate,
  type TimeRange,
} from './time';

export type Observer = Pick<Station, 'lat' | 'lon' | 'timeZone'>;

/** Rounded to the minute. An event that does not occur is null; a sunset can follow midnight. */
export interface SunTimes {
  firstLightMs: number | null;
  sunriseMs: number | null;
  solarNoonMs: number;
  sunsetMs: number | null;
  lastLightMs: number | null;
  polarState: 'day' | 'night' | null;
}

function roundToMinute(instant: Date): number {
  return Math.round(instant.getTime() / MINUTE_MS) * MINUTE_MS;
}

function getLocalNoonMs(date: CalendarDate, timeZone: string): number {
  return getDayRange(date, timeZone).startMs + 12 * HOUR_MS;
}

/** `date` is a date in the observer's zone. First and last light are civil twilight. */
export function getSunTimes({ lat, lon, timeZone }: Observer, date: CalendarDate): SunTimes {
  // suncalc's utcOffset parameter would return the previous night's sunset in western Alaska.
  const times = getTimes(new Date(getLocalNoonMs(date, timeZone)), lat, lon);
  return {
    firstLightMs: times.dawn && roundToMinute(times.dawn),
    sunriseMs: times.sunrise && roundToMinute(times.sunrise),
    solarNoonMs: roundToMinute(times.solarNoon),
    sunsetMs: times.sunset && roundToMinute(times.sunset),
    lastLightMs: times.dusk && roundToMinute(times.dusk),
    polarState: times.alwaysUp ? 'day' : times.alwaysDown ? 'night' : null,
  };
}

/** Sunrise to sunset as ordered, disjoint ranges clipped to `range`. */
export function listDaylightRanges(observer: Observer, range: TimeRange): TimeRange[] {
  const dates = listDates({
    fromDate: addCalendarDays(getCalendarDate(range.startMs, observer.timeZone), -1),
    toDate: addCalendarDays(getCalendarDate(range.endMs, observer.timeZone), 1),
  });
  // Solar noon drifts by up to a minute a day; the overlap joins consecutive polar days.
  const halfSolarDayMs = 12 * HOUR_MS + MINUTE_MS;

  const daylightRanges: TimeRange[] = [];
  for (const date of dates) {
    const { sunriseMs, sunsetMs, solarNoonMs, polarState } = getSunTimes(observer, date);
    const startMs = Math.max(range.startMs, sunriseMs ?? solarNoonMs - halfSolarDayMs);
    const endMs = Math.min(range.endMs, sunsetMs ?? solarNoonMs + halfSolarDayMs);
    if (polarState === 'night' || startMs >= endMs) continue;

    const lastRange = daylightRanges[daylightRanges.length - 1];
    if (lastRange && startMs <= lastRange.endMs) lastRange.endMs = endMs;
    else daylightRanges.push({ startMs, endMs });
  }
  return daylightRanges;
}

export type MoonPhaseName =
  | 'New moon'
  | 'Waxing crescent'
  | 'First quarter'
  | 'Waxing gibbous'
  | 'Full moon'
  | 'Waning gibbous'
  | 'Last quarter'
  | 'Waning crescent';

export interface MoonPhase {
  name: MoonPhaseName;
  /** At local noon, from 0 to 1. */
  illuminatedFraction: number;
}

const LUNAR_QUARTERS: { principal: MoonPhaseName; intermediate: MoonPhaseName }[] = [
  { principal: 'New moon', intermediate: 'Waxing crescent' },
  { principal: 'First quarter', intermediate: 'Waxing gibbous' },
  { principal: 'Full moon', intermediate: 'Waning gibbous' },
  { principal: 'Last quarter', intermediate: 'Waning crescent' },
];

function getLunarQuarter(timeMs: number) {
  return LUNAR_QUARTERS[Math.floor(getMoonIllumination(new Date(timeMs)).phase * 4) % 4];
}

/** As in an almanac, a principal phase names only the date on which it occurs. */
export function getMoonPhase(date: CalendarDate, timeZone: string): MoonPhase {
  const { startMs, endMs } = getDayRange(date, timeZone);
  const quarter = getLunarQuarter(endMs);
  const name = quarter === getLunarQuarter(startMs) ? quarter?.intermediate : quarter?.principal;
  return {
    name: name ?? 'New moon',
    illuminatedFraction: getMoonIllumination(new Date(getLocalNoonMs(date, timeZone))).fraction,
  };
}
