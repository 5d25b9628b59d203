import {
  addCalendarDays,
  countDaysBetween,
  createDateRange,
  type CalendarDate,
  type DateRange,
  type TimeRange,
} from './time';

export interface TideEvent {
  stationId: string;
  datum: string;
  /** ISO 8601 in UTC. */
  time: string;
  heightM: number;
  kind: 'H' | 'L';
}

export interface CurrentEvent {
  stationId: string;
  bin: number;
  /** ISO 8601 in UTC. */
  time: string;
  /** A flood or ebb event can be a local minimum, and kinds need not alternate. */
  kind: 'slack' | 'flood' | 'ebb';
  /** Never negative; `kind` gives the sense. */
  speedKn: number;
  /** Degrees true toward which the water flows; null at slack or when NOAA gives none. */
  directionDeg: number | null;
}

export type PredictionEvent = TideEvent | CurrentEvent;

/** Evenly spaced samples: meters above the datum, or knots with flood positive and ebb negative. */
export interface Curve {
  startMs: number;
  intervalMs: number;
  values: number[];
}

export function getCurveEndMs({ startMs, intervalMs, values }: Curve): number {
  return startMs + (values.length - 1) * intervalMs;
}

/** True when the curve has samples at or beyond both ends of `range`. */
export function doesCurveCover(curve: Curve, range: TimeRange): boolean {
  return curve.startMs <= range.startMs && range.endMs <= getCurveEndMs(curve);
}

export interface Predictions {
  /** Ascending by time. Extends past the requested range, for interpolation at its ends. */
  events: PredictionEvent[];
  /** Null when NOAA publishes no curve or it has not been loaded. */
  curve: Curve | null;
}

/** Today through today + 13: the days that a favorite stores and a station screen loads. */
export const PREDICTION_WINDOW_DAYS = 14;

/** The window that contains `date`, among consecutive windows of which one starts `today`. */
export function getPredictionWindow(date: CalendarDate, today: CalendarDate): DateRange {
  const windowIndex = Math.floor(countDaysBetween(today, date) / PREDICTION_WINDOW_DAYS);
  const fromDate = addCalendarDays(today, windowIndex * PREDICTION_WINDOW_DAYS);
  return createDateRange(fromDate, PREDICTION_WINDOW_DAYS);
}
