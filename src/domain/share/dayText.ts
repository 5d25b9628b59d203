import { EVENT_LABELS } from '../conditions';
import type { StationVariant } from '../station';
import type { StationFormatter } from '../stationFormatter';
import { getDayRange, type CalendarDate } from '../time';
import { formatDate } from '../timeFormat';
import { listEvents, type Timeline, type TimelineEvent } from '../timeline';
import { formatTrueDirection } from '../units';

import { formatStationReference, formatValueReference, listFooterLines } from './stationReference';

export const NO_EVENT_TEXTS = {
  tide: 'No high or low on this day.',
  current: 'No slack or peak current on this day.',
};

function formatEventLine(event: TimelineEvent, formatter: StationFormatter): string {
  const { kind, timeMs, value, directionDeg } = event;
  const valueText = kind === 'slack' ? '' : ` ${formatter.formatValue(value)}`;
  const directionText = directionDeg === null ? '' : ` toward ${formatTrueDirection(directionDeg)}`;
  return `${formatter.formatZonedTime(timeMs)} · ${EVENT_LABELS[kind]}${valueText}${directionText}`;
}

/** A day's table as plain text that does not depend on a fixed-width font. */
export function formatDayText(
  stationVariant: StationVariant,
  timeline: Timeline,
  date: CalendarDate,
  formatter: StationFormatter,
): string {
  const events = listEvents(timeline, getDayRange(date, formatter.timeZone));
  const eventLines = events.map((event) => formatEventLine(event, formatter));
  return [
    formatStationReference(stationVariant),
    formatDate(date, 'full'),
    formatValueReference(stationVariant, formatter),
    '',
    ...(eventLines.length > 0 ? eventLines : [NO_EVENT_TEXTS[stationVariant.station.type]]),
    '',
    ...listFooterLines(stationVariant, date),
  ].join('\n');
}
