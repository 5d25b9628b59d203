import type { z } from 'zod';

import {
  doesCurveCover,
  type CurrentEvent,
  type Curve,
  type PredictionEvent,
  type TideEvent,
} from '@/domain/predictions';
import type { StationVariant } from '@/domain/station';
import { HOUR_MS, type TimeRange } from '@/domain/time';
import type { Sample } from '@/domain/timeline';
import { PredictionError } from '@/services/predictionSource';

import type { HttpResponse } from './httpClient';
import {
  currentCurveBodySchema,
  currentEventsBodySchema,
  errorBodySchema,
  tideCurveBodySchema,
  tideEventsBodySchema,
  weakAndVariableBodySchema,
  type CurrentUnits,
} from './schemas';

// NOAA reports Velocity_Major in cm/s when units=metric.
const VELOCITY_PER_KNOT: Record<CurrentUnits, number> = {
  'meters, cm/s': 51.4444,
  'feet, knots': 1,
};

function parseJson({ status, body }: HttpResponse): unknown {
  try {
    return JSON.parse(body);
  } catch {
    throw new PredictionError('service', `The body of the HTTP ${status} response is not JSON.`);
  }
}

function parseBody<Body>(response: HttpResponse, schema: z.ZodType<Body>): Body {
  const { status } = response;
  // NOAA throttles with 403.
  if (status === 403 || status === 429) throw new PredictionError('throttled', `HTTP ${status}.`);
  // NOAA sends the same error body with 200 and with 400.
  if (status !== 200 && status !== 400) throw new PredictionError('service', `HTTP ${status}.`);

  const json = parseJson(response);
  const errorBody = errorBodySchema.safeParse(json);
  if (errorBody.success) throw new PredictionError('noData', errorBody.data.error.message);
  if (status === 400) throw new PredictionError('service', 'HTTP 400 with no error message.');
  if (weakAndVariableBodySchema.safeParse(json).success) {
    throw new PredictionError('weakAndVariable', 'NOAA reports weak and variable currents.');
  }

  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const path = result.error.issues[0]?.path.join('.');
  throw new PredictionError('service', `The response body is invalid at path "${path}".`);
}

function assertBin(rows: { Bin: string }[], expectedBin: string): void {
  const row = rows.find(({ Bin }) => Bin !== expectedBin);
  if (row) throw new PredictionError('service', `Expected bin ${expectedBin}, got ${row.Bin}.`);
}

function assertNotEmpty(rows: unknown[]): void {
  if (rows.length === 0) throw new PredictionError('noData', 'The response has no rows.');
}

function parseTideEvents(response: HttpResponse, { station, variant }: StationVariant) {
  return parseBody(response, tideEventsBodySchema).predictions.map((row): TideEvent => ({
    stationId: station.id,
    datum: variant,
    time: new Date(row.t).toISOString(),
    heightM: row.v,
    kind: row.type,
  }));
}

function parseCurrentEvents(response: HttpResponse, { station, variant }: StationVariant) {
  const { units, cp: rows } = parseBody(response, currentEventsBodySchema).current_predictions;
  assertBin(rows, variant);
  return rows.map((row): CurrentEvent => ({
    stationId: station.id,
    bin: Number(variant),
    time: new Date(row.Time).toISOString(),
    kind: row.Type,
    speedKn: Math.abs(row.Velocity_Major) / VELOCITY_PER_KNOT[units],
    directionDeg: { flood: row.meanFloodDir, ebb: row.meanEbbDir, slack: null }[row.Type],
  }));
}

export function parseEvents(
  response: HttpResponse,
  stationVariant: StationVariant,
): PredictionEvent[] {
  const events: PredictionEvent[] =
    stationVariant.station.type === 'tide'
      ? parseTideEvents(response, stationVariant)
      : parseCurrentEvents(response, stationVariant);
  assertNotEmpty(events);
  // The time offsets of a subordinate station can reorder its events.
  return events.sort((first, second) => Date.parse(first.time) - Date.parse(second.time));
}

function parseSamples(response: HttpResponse, { station, variant }: StationVariant): Sample[] {
  if (station.type === 'tide') {
    const rows = parseBody(response, tideCurveBodySchema).predictions;
    return rows.map((row) => ({ timeMs: row.t, value: row.v }));
  }
  const { units, cp: rows } = parseBody(response, currentCurveBodySchema).current_predictions;
  assertBin(rows, variant);
  return rows.map((row) => ({
    timeMs: row.Time,
    value: row.Velocity_Major / VELOCITY_PER_KNOT[units],
  }));
}

/** Joins the responses to `buildCurveQueries` into one curve, which must cover `range`. */
export function parseCurve(
  responses: HttpResponse[],
  stationVariant: StationVariant,
  range: TimeRange,
): Curve {
  // A later response begins with the last sample of the previous one.
  const samples = responses.flatMap((response, index) =>
    parseSamples(response, stationVariant).slice(index === 0 ? 0 : 1),
  );
  assertNotEmpty(samples);

  const [startMs = 0, secondMs = 0] = samples.slice(0, 2).map((sample) => sample.timeMs);
  const intervalMs = secondMs - startMs;
  const isEvenlySpaced = samples.every(
    (sample, index) => sample.timeMs === startMs + index * intervalMs,
  );
  if (intervalMs <= 0 || intervalMs > HOUR_MS || !isEvenlySpaced) {
    throw new PredictionError('service', 'The curve has missing or unordered samples.');
  }
  const curve = { startMs, intervalMs, values: samples.map((sample) => sample.value) };
  if (!doesCurveCover(curve, range)) {
    throw new PredictionError('service', 'The curve does not cover the requested range.');
  }
  return curve;
}
