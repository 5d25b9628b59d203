import { generateIcsCalendar } from 'ts-ics';

import { ESTIMATE_NOTICE, formatCondition, formatExtreme } from '../planner/plannerText';
import type { PlannerQuery } from '../planner/query';
import type { PlannerResult } from '../planner/results';
import type { StationVariant } from '../station';
import type { StationFormatter } from '../stationFormatter';
import { getCalendarDate } from '../time';

import {
  createStationLink,
  formatStationReference,
  formatValueReference,
  listFooterLines,
} from './stationReference';

interface CalendarEventSource {
  stationVariant: StationVariant;
  query: PlannerQuery;
  result: PlannerResult;
  formatter: StationFormatter;
  nowMs: number;
}

/** An iCalendar file with one event. Its instants are in UTC, so they hold in every time zone. */
export function createCalendarFile({
  stationVariant,
  query,
  result,
  formatter,
  nowMs,
}: CalendarEventSource): { name: string; content: string } {
  const { station, variant } = stationVariant;
  const { startMs, endMs, extreme, isEstimate } = result;
  const date = getCalendarDate(startMs, formatter.timeZone);
  const condition = formatCondition(query, variant, formatter);
  const descriptionLines = [
    formatStationReference(stationVariant),
    formatValueReference(stationVariant, formatter),
    `${formatExtreme(result, query.comparison, formatter)} ${formatter.formatZone(extreme.timeMs)}`,
    ...(isEstimate ? [ESTIMATE_NOTICE] : []),
    '',
    ...listFooterLines(stationVariant, date),
  ];
  // The station id comes from NOAA and becomes part of a path.
  const stationId = station.id.replace(/\W/g, '');

  const content = generateIcsCalendar({
    version: '2.0',
    prodId: '-//Fairtide//Planner//EN',
    events: [
      {
        // A second export of the same result updates the calendar's event and adds no duplicate.
        uid: `fairtide-${stationId}-${variant}-${query.comparison}-${startMs}-${endMs}`,
        stamp: { date: new Date(nowMs) },
        start: { date: new Date(startMs) },
        end: { date: new Date(endMs) },
        summary: `${condition}${isEstimate ? ' (estimate)' : ''} at ${station.name}`,
        description: descriptionLines.join('\n'),
        location: station.name,
        geo: `${station.lat};${station.lon}`,
        url: createStationLink(stationVariant, date),
      },
    ],
  });
  return { name: `fairtide-${stationId}-${date}.ics`, content };
}
