import type { StationFormatter } from '../stationFormatter';
import { DAY_MS, getCalendarDate, HOUR_MS, type TimeRange } from '../time';
import { formatDate, formatDuration } from '../timeFormat';

import type { Comparison, PlannerQuery } from './query';
import type { PlannerResult } from './results';
import { formatThreshold } from './threshold';

export const ESTIMATE_NOTICE =
  'These times are estimates from NOAA’s table and can be off by half an hour or more.';

const CONDITION_LABELS: Record<Comparison, string> = {
  heightBelow: 'Tide below',
  heightAbove: 'Tide above',
  speedBelow: 'Current under',
};

export const EXTREME_LABELS: Record<Comparison, string> = {
  heightBelow: 'Lowest',
  heightAbove: 'Highest',
  speedBelow: 'Weakest',
};

/** "Tide below 0.0 ft MLLW" or "Current under 0.5 kn" */
export function formatCondition(
  { comparison, threshold }: PlannerQuery,
  variant: string,
  { unit }: StationFormatter,
): string {
  const condition = `${CONDITION_LABELS[comparison]} ${formatThreshold(threshold, unit)} ${unit}`;
  return comparison === 'speedBelow' ? condition : `${condition} ${variant}`;
}

/**
 * "11:46 AM – 3:15 PM", or "11:10 PM – Sat 1:05 AM" when the interval ends on a later date.
 * Both ends name their zone when the clocks change between them.
 */
export function formatInterval({ startMs, endMs }: TimeRange, formatter: StationFormatter): string {
  const { timeZone, formatZone } = formatter;
  const hasOneZone = formatZone(startMs) === formatZone(endMs);
  const formatTime = hasOneZone ? formatter.formatTime : formatter.formatZonedTime;
  const endDate = getCalendarDate(endMs, timeZone);
  if (endDate === getCalendarDate(startMs, timeZone)) {
    return `${formatTime(startMs)} – ${formatTime(endMs)}`;
  }
  const endDateText = formatDate(endDate, endMs - startMs < DAY_MS ? 'weekday' : 'monthDay');
  return `${formatTime(startMs)} – ${endDateText} ${formatTime(endMs)}`;
}

/** "3 h 29 min", or "12 d 4 h" from two days on. */
export function formatIntervalDuration({ startMs, endMs }: TimeRange): string {
  const durationMs = endMs - startMs;
  if (durationMs < 2 * DAY_MS) return formatDuration(durationMs);
  return `${Math.floor(durationMs / DAY_MS)} d ${Math.floor((durationMs % DAY_MS) / HOUR_MS)} h`;
}

/** "Lowest -1.2 ft at 1:28 PM" or "Slack at 1:28 PM", with the date in an interval of a day or more. */
export function formatExtreme(
  { startMs, endMs, extreme: { timeMs, value } }: PlannerResult,
  comparison: Comparison,
  formatter: StationFormatter,
): string {
  const isSlack = comparison === 'speedBelow' && value === 0;
  const valueText = isSlack
    ? 'Slack'
    : `${EXTREME_LABELS[comparison]} ${formatter.formatValue(value)}`;
  const date = getCalendarDate(timeMs, formatter.timeZone);
  const dateText = endMs - startMs < DAY_MS ? '' : ` on ${formatDate(date, 'monthDay')}`;
  return `${valueText}${dateText} at ${formatter.formatTime(timeMs)}`;
}
