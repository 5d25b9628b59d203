import { extent } from 'd3-array';

import { EVENT_LABELS } from './conditions';
import type { ValueBounds } from './intervals';
import type { StationFormatter } from './stationFormatter';
import type { TimeRange } from './time';
import { getValueAt, listEvents, type Timeline, type TimelineEvent } from './timeline';

/**
 * The lowest and highest values in `dayRange`. They are NOAA's events where the day has one on
 * each side, so that they match its table; otherwise the day's first and last values count too.
 */
export function getDayExtremes(timeline: Timeline, dayRange: TimeRange): ValueBounds | null {
  const events = listEvents(timeline, dayRange);
  const edgeValues = [dayRange.startMs, dayRange.endMs].map((timeMs) =>
    getValueAt(timeline, timeMs),
  );
  const hasTrough = events.some(({ kind }) => kind === 'low' || kind === 'maxEbb');
  const hasPeak = events.some(({ kind }) => kind === 'high' || kind === 'maxFlood');

  const eventValues = events.map((event) => event.value);
  const [min] = extent(hasTrough ? eventValues : [...eventValues, ...edgeValues], (value) => value);
  const [, max] = extent(hasPeak ? eventValues : [...eventValues, ...edgeValues], (value) => value);
  return min === undefined || max === undefined ? null : { min, max };
}

/** A day's events as sentences, for screen readers. */
export function describeDay(events: TimelineEvent[], formatter: StationFormatter): string {
  return events
    .map(({ kind, timeMs, value }) => {
      const valueText = kind === 'slack' ? '' : ` ${formatter.formatValue(value)}`;
      return `${EVENT_LABELS[kind]}${valueText} at ${formatter.formatTime(timeMs)}.`;
    })
    .join(' ');
}
