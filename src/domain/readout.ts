import { greatest, least } from 'd3-array';

import { EVENT_LABELS, getConditions, TREND_LABELS, type Conditions } from './conditions';
import type { StationType } from './station';
import type { StationFormatter } from './stationFormatter';
import { containsTime, getDayRange, type CalendarDate } from './time';
import { formatDuration } from './timeFormat';
import { listEvents, type Timeline } from './timeline';
import { formatCompassWord } from './units';

/** The content of the station screen's large-numeral card. */
export interface Readout {
  value: number;
  headline: string;
  detail: string;
  /** Null in the summary of a date. */
  conditions: Conditions | null;
}

interface ReadoutInput {
  timeline: Timeline;
  stationType: StationType;
  formatter: StationFormatter;
  date: CalendarDate;
  nowMs: number;
  cursorTimeMs: number | null;
}

function createInstantReadout(input: ReadoutInput, timeMs: number): Readout | null {
  const conditions = getConditions(input.timeline, input.stationType, timeMs);
  if (!conditions) return null;

  const { value, trend, directionDeg, nextEvent } = conditions;
  const direction = directionDeg === null ? '' : ` ${formatCompassWord(directionDeg)}`;
  const countdown = nextEvent
    ? `${EVENT_LABELS[nextEvent.kind]} in ${formatDuration(nextEvent.timeMs - timeMs)}`
    : '—';
  return {
    value,
    headline: `${TREND_LABELS[trend]}${direction}`,
    detail:
      input.cursorTimeMs === null ? countdown : `At ${input.formatter.formatZonedTime(timeMs)}`,
    conditions,
  };
}

function createDateReadout({
  timeline,
  stationType,
  formatter,
  date,
}: ReadoutInput): Readout | null {
  const events = listEvents(timeline, getDayRange(date, formatter.timeZone));
  const isTide = stationType === 'tide';
  const peak = greatest(events, ({ value }) => (isTide ? value : Math.abs(value)));
  if (!peak) return null;

  // The lowest tide, or the strongest current in the other direction.
  const opposite = least(events, ({ value }) => (isTide ? value : value * Math.sign(peak.value)));
  const hasOpposite = opposite && opposite !== peak && opposite.kind !== 'slack';
  return {
    value: peak.value,
    headline: `${EVENT_LABELS[peak.kind]} at ${formatter.formatTime(peak.timeMs)}`,
    detail: hasOpposite
      ? `${EVENT_LABELS[opposite.kind]} ${formatter.formatValue(opposite.value)} at ${formatter.formatTime(opposite.timeMs)}`
      : `Times in ${formatter.formatZone(peak.timeMs)}`,
    conditions: null,
  };
}

/** Describes the cursor while it is dragged, else the present on today, else the date's extremes. */
export function createReadout(input: ReadoutInput): Readout | null {
  const { date, formatter, nowMs, cursorTimeMs } = input;
  const isToday = containsTime(getDayRange(date, formatter.timeZone), nowMs);
  return cursorTimeMs !== null || isToday
    ? createInstantReadout(input, cursorTimeMs ?? nowMs)
    : createDateReadout(input);
}
