import { getMoonPhase, getSunTimes, type MoonPhase, type SunTimes } from './astronomy';
import type { StationVariant } from './station';
import type { StationFormatter } from './stationFormatter';
import {
  addCalendarDays,
  addCalendarMonths,
  getDayRange,
  listDates,
  toTimeRange,
  type CalendarDate,
  type DateRange,
} from './time';
import { listEvents, type Timeline, type TimelineEvent } from './timeline';

export const HIGHLIGHT_LABELS = {
  minusTides: 'Minus tide',
  lowestTides: 'Among the lowest',
  strongestCurrents: 'Among the strongest',
};

type HighlightRule = keyof typeof HIGHLIGHT_LABELS;

export interface MonthEvent extends TimelineEvent {
  isHighlighted: boolean;
}

export interface MonthRow {
  date: CalendarDate;
  events: MonthEvent[];
  sunTimes: SunTimes;
  moonPhase: MoonPhase;
}

/** The share of the lows, or of the peak currents, that counts as the most extreme. */
const EXTREME_FRACTION = 0.1;

/** The calendar month that lies `monthOffset` months after the month of `date`. */
export function getMonthRange(date: CalendarDate, monthOffset = 0): DateRange {
  const fromDate = addCalendarMonths(`${date.slice(0, 7)}-01`, monthOffset);
  return { fromDate, toDate: addCalendarDays(addCalendarMonths(fromDate, 1), -1) };
}

/** A minus tide is one below MLLW. On MSL, for example, nearly every low is negative. */
export function getHighlightRule({ station, variant }: StationVariant): HighlightRule {
  if (station.type === 'current') return 'strongestCurrents';
  return variant === 'MLLW' ? 'minusTides' : 'lowestTides';
}

/** Events that tie with the last selected one are selected too. */
function selectMostExtreme(
  events: TimelineEvent[],
  getScore: (event: TimelineEvent) => number,
): TimelineEvent[] {
  const scores = events.map(getScore).sort((first, second) => second - first);
  const minScore = scores[Math.ceil(scores.length * EXTREME_FRACTION) - 1] ?? Infinity;
  return events.filter((event) => getScore(event) >= minScore);
}

function selectHighlightedEvents(
  events: TimelineEvent[],
  rule: HighlightRule,
  formatter: StationFormatter,
): TimelineEvent[] {
  const lows = events.filter(({ kind }) => kind === 'low');
  const peaks = events.filter(({ kind }) => kind === 'maxFlood' || kind === 'maxEbb');
  switch (rule) {
    case 'minusTides':
      // A low that displays as 0.0 is not marked.
      return lows.filter(({ value }) => Number(formatter.formatNumber(value)) < 0);
    case 'lowestTides':
      return selectMostExtreme(lows, ({ value }) => -value);
    case 'strongestCurrents':
      return selectMostExtreme(peaks, ({ value }) => Math.abs(value));
  }
}

/** One row for each date of `dateRange`, in the formatter's time zone. */
export function createMonthRows(
  stationVariant: StationVariant,
  timeline: Timeline,
  dateRange: DateRange,
  formatter: StationFormatter,
): MonthRow[] {
  const { timeZone } = formatter;
  const events = listEvents(timeline, toTimeRange(dateRange, timeZone));
  const rule = getHighlightRule(stationVariant);
  const highlightedEvents = new Set(selectHighlightedEvents(events, rule, formatter));
  return listDates(dateRange).map((date) => ({
    date,
    events: listEvents(timeline, getDayRange(date, timeZone)).map((event) => ({
      ...event,
      isHighlighted: highlightedEvents.has(event),
    })),
    sunTimes: getSunTimes(stationVariant.station, date),
    moonPhase: getMoonPhase(date, timeZone),
  }));
}
