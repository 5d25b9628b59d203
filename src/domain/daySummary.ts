import { EVENT_LABELS } from './conditions';
import type { ValueBounds } from './intervals';
import type { StationFormatter } from './stationFormatter';
import type { TimeRange } from './time';
import { getValueAt, listEvents, type Timeline, type TimelineEvent } from './timeline';

/** The lowest and highest values in `dayRange`, which lie at an event or at one of its ends. */
export function getDayExtremes(timeline: Timeline, dayRange: TimeRange): ValueBounds | null {
  const values = [
    ...listEvents(timeline, dayRange).map((event) => event.value),
    ...[dayRange.startMs, dayRange.endMs].flatMap((timeMs) => getValueAt(timeline, timeMs) ?? []),
  ];
  return values.length === 0 ? null : { min: Math.min(...values), max: Math.max(...values) };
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
