import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';

import { listDaylightRanges, type Observer } from '../astronomy';
import { getCalendarDate, getDayRange, listDates, type TimeRange } from '../time';

import type { PlannerQuery } from './query';

type TimeLimits = Pick<PlannerQuery, 'daylightOnly' | 'weekendsOnly'>;

/** Null when the ranges share no time. */
function intersectRanges(first: TimeRange, second: TimeRange): TimeRange | null {
  const startMs = Math.max(first.startMs, second.startMs);
  const endMs = Math.min(first.endMs, second.endMs);
  return startMs < endMs ? { startMs, endMs } : null;
}

/** Saturday and Sunday form one range, so an interval can span the midnight between them. */
function listWeekendRanges(range: TimeRange, timeZone: string): TimeRange[] {
  const weekendDates = listDates({
    fromDate: getCalendarDate(range.startMs, timeZone),
    toDate: getCalendarDate(range.endMs, timeZone),
  }).filter((date) => isWeekend(parseISO(date)));

  const weekendRanges: TimeRange[] = [];
  for (const date of weekendDates) {
    const dayRange = getDayRange(date, timeZone);
    const lastRange = weekendRanges[weekendRanges.length - 1];
    if (lastRange?.endMs === dayRange.startMs) lastRange.endMs = dayRange.endMs;
    else weekendRanges.push(dayRange);
  }
  return weekendRanges.flatMap((weekendRange) => intersectRanges(weekendRange, range) ?? []);
}

/** The ordered, disjoint parts of `range` within `limits`. Weekends are those of `timeZone`. */
export function listSearchRanges(
  observer: Observer,
  range: TimeRange,
  timeZone: string,
  { daylightOnly, weekendsOnly }: TimeLimits,
): TimeRange[] {
  const ranges = weekendsOnly ? listWeekendRanges(range, timeZone) : [range];
  return daylightOnly ? ranges.flatMap((part) => listDaylightRanges(observer, part)) : ranges;
}
