import { z } from 'zod';

import {
  doesCurveCover,
  PREDICTION_WINDOW_DAYS,
  type PredictionEvent,
  type Predictions,
} from './predictions';
import type { StationType, StationVariant } from './station';
import { DAY_MS, HOUR_MS, type TimeRange } from './time';
import { METERS_PER_SECOND_PER_KNOT } from './units';

/** The longest known interval between events, at a diurnal station, is 93 hours. */
const MAX_EVENT_GAP_MS = 5 * DAY_MS;
/** Events further apart than this occur only where the tide is diurnal. */
const DIURNAL_EVENT_GAP_MS = 15 * HOUR_MS;

/** Millimeters, or millimeters per second. NOAA publishes both at this resolution. */
const CURVE_SCALES: Record<StationType, number> = {
  tide: 1000,
  current: 1000 * METERS_PER_SECOND_PER_KNOT,
};

const timeMsSchema = z.int().min(0).max(Date.UTC(2200, 0));

const recordFields = {
  stationId: z.string(),
  variant: z.string(),
  fetchedAt: z.iso.datetime(),
  range: z.object({ startMs: timeMsSchema, endMs: timeMsSchema }),
  curve: z
    .object({
      startMs: timeMsSchema,
      intervalMs: z.int().positive().max(HOUR_MS),
      // One check of the array, because a schema per element is slow on 3,400 samples.
      values: z.custom<number[]>(
        (values) => Array.isArray(values) && values.every(Number.isInteger),
      ),
    })
    .nullable(),
};

const tideEventSchema = z.tuple([timeMsSchema, z.enum(['H', 'L']), z.number()]);

const currentEventSchema = z.tuple([
  timeMsSchema,
  z.enum(['slack', 'flood', 'ebb']),
  z.number().nonnegative(),
  z.number().nullable(),
]);

const recordShapeSchema = z.discriminatedUnion('type', [
  z.object({ ...recordFields, type: z.literal('tide'), events: z.array(tideEventSchema) }),
  z.object({ ...recordFields, type: z.literal('current'), events: z.array(currentEventSchema) }),
]);

/** The stored predictions of one station and variant, complete for all of `range`. */
export type CacheRecord = z.infer<typeof recordShapeSchema>;

function doEventsCover(timesMs: number[], range: TimeRange): boolean {
  const [firstMs] = timesMs;
  const lastMs = timesMs.at(-1);
  if (firstMs === undefined || lastMs === undefined) return false;
  const gapsMs = timesMs.slice(1).map((timeMs, index) => timeMs - (timesMs[index] ?? timeMs));
  if (gapsMs.some((gapMs) => gapMs < 0 || gapMs > MAX_EVENT_GAP_MS)) return false;
  // An event beyond each end proves that none is missing. A diurnal gap can outlast the request's
  // three days of padding by up to a day, so there the outermost event may be inside the range.
  const toleranceMs = gapsMs.some((gapMs) => gapMs > DIURNAL_EVENT_GAP_MS) ? DAY_MS : 0;
  return firstMs <= range.startMs + toleranceMs && lastMs >= range.endMs - toleranceMs;
}

function isComplete({ range, events, curve }: CacheRecord): boolean {
  const eventTimesMs = events.map(([timeMs]) => timeMs);
  return (
    // A window that includes the start of DST is an hour short.
    range.endMs - range.startMs >= PREDICTION_WINDOW_DAYS * DAY_MS - HOUR_MS &&
    doEventsCover(eventTimesMs, range) &&
    (curve === null || doesCurveCover(curve, range))
  );
}

/** Applied before every write and after every read, so an incomplete record is never used. */
export const cacheRecordSchema = recordShapeSchema.refine(isComplete);

function encodeEvent(event: PredictionEvent) {
  const timeMs = Date.parse(event.time);
  return 'heightM' in event
    ? [timeMs, event.kind, event.heightM]
    : [timeMs, event.kind, event.speedKn, event.directionDeg];
}

function decodeEvents(record: CacheRecord): PredictionEvent[] {
  const { stationId, variant } = record;
  if (record.type === 'tide') {
    return record.events.map(([timeMs, kind, heightM]) => {
      return { stationId, datum: variant, time: new Date(timeMs).toISOString(), kind, heightM };
    });
  }
  return record.events.map(([timeMs, kind, speedKn, directionDeg]) => {
    const time = new Date(timeMs).toISOString();
    return { stationId, bin: Number(variant), time, kind, speedKn, directionDeg };
  });
}

interface FetchResult extends StationVariant, Predictions {
  range: TimeRange;
  fetchedAtMs: number;
}

/** Returns null when the events or the curve do not cover all of `range`. */
export function createCacheRecord(result: FetchResult): CacheRecord | null {
  const { station, variant, range, events, curve } = result;
  const scale = CURVE_SCALES[station.type];
  const { data } = cacheRecordSchema.safeParse({
    stationId: station.id,
    variant,
    type: station.type,
    fetchedAt: new Date(result.fetchedAtMs).toISOString(),
    range,
    events: events.map(encodeEvent),
    curve: curve && { ...curve, values: curve.values.map((value) => Math.round(value * scale)) },
  });
  return data ?? null;
}

export function toPredictions(record: CacheRecord): Predictions {
  const { curve } = record;
  const scale = CURVE_SCALES[record.type];
  return {
    events: decodeEvents(record),
    curve: curve && { ...curve, values: curve.values.map((value) => value / scale) },
  };
}
