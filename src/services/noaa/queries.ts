import type { StationVariant } from '@/domain/station';
import { DAY_MS, HOUR_MS, type TimeRange } from '@/domain/time';

export type Query = Record<string, string>;

// Interpolation needs an event on each side of the range, and diurnal gaps reach 93 hours.
const EVENT_PADDING_MS = 3 * DAY_MS;

// NOAA documents a limit of one month for a current curve and one year for a tide curve.
const MAX_CURVE_DURATION_MS = { tide: 365 * DAY_MS, current: 31 * DAY_MS };

// A current curve at 30 minutes would move the ends of a slack interval by up to 7 minutes.
const CURVE_INTERVALS = { tide: '6', current: '10' };
const EVENT_INTERVALS = { tide: 'hilo', current: 'max_slack' };

/** yyyyMMdd HH:mm in GMT. */
function formatQueryTime(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 16).replace(/-/g, '').replace('T', ' ');
}

/** Whole hours are multiples of every sample interval, so the samples include both ends. */
function expandToWholeHours({ startMs, endMs }: TimeRange): TimeRange {
  return {
    startMs: Math.floor(startMs / HOUR_MS) * HOUR_MS,
    endMs: Math.ceil(endMs / HOUR_MS) * HOUR_MS,
  };
}

function buildQuery(
  { station, variant }: StationVariant,
  { startMs, endMs }: TimeRange,
  interval: string,
): Query {
  return {
    ...(station.type === 'tide'
      ? { product: 'predictions', datum: variant }
      : { product: 'currents_predictions', bin: variant }),
    station: station.id,
    interval,
    begin_date: formatQueryTime(startMs),
    end_date: formatQueryTime(endMs),
    time_zone: 'gmt',
    units: 'metric',
    format: 'json',
    application: 'Fairtide',
  };
}

export function buildEventsQuery(stationVariant: StationVariant, range: TimeRange): Query {
  const paddedRange = expandToWholeHours({
    startMs: range.startMs - EVENT_PADDING_MS,
    endMs: range.endMs + EVENT_PADDING_MS,
  });
  return buildQuery(stationVariant, paddedRange, EVENT_INTERVALS[stationVariant.station.type]);
}

/** Consecutive queries that cover `range`. Each ends at the instant at which the next begins. */
export function buildCurveQueries(stationVariant: StationVariant, range: TimeRange): Query[] {
  const { type } = stationVariant.station;
  const { startMs, endMs } = expandToWholeHours(range);
  const maxDurationMs = MAX_CURVE_DURATION_MS[type];
  return Array.from({ length: Math.ceil((endMs - startMs) / maxDurationMs) }, (_, index) => {
    const chunkStartMs = startMs + index * maxDurationMs;
    const chunk = { startMs: chunkStartMs, endMs: Math.min(chunkStartMs + maxDurationMs, endMs) };
    return buildQuery(stationVariant, chunk, CURVE_INTERVALS[type]);
  });
}
