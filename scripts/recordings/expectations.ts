// Reads a recorded body with none of the client's code, so that the two can disagree.
import type { PredictionErrorKind } from '@/services/predictionSource';

import type { Recording } from './recordings';

interface TideRow {
  t: string;
  v: string;
  type?: string;
}

interface CurrentRow {
  Time: string;
  Bin: string;
  Type?: string;
  Velocity_Major: number;
  meanFloodDir: number;
  meanEbbDir: number;
}

interface Body {
  error?: unknown;
  predictions?: TideRow[];
  current_predictions?: { units: string; cp: CurrentRow[] };
}

/** `value` is in meters, or in knots: signed in a curve and unsigned in an event. */
export interface Row {
  time: string;
  value: number;
  kind?: string;
  directionDeg?: number | null;
}

type Expectation =
  { errorKind: PredictionErrorKind } | { rows: Row[]; isCurve: boolean; bin?: string };

// A knot is 1,852 m per hour.
const KNOTS_PER_CM_PER_S = 3600 / 185_200;

function toIsoTime(time: string): string {
  return `${time.slice(0, 10)}T${time.slice(11)}:00.000Z`;
}

function readTideRow({ t, v, type }: TideRow): Row {
  return { time: toIsoTime(t), value: parseFloat(v), ...(type && { kind: type }) };
}

function readCurrentRow(row: CurrentRow, units: string): Row {
  const time = toIsoTime(row.Time);
  const velocityKn = row.Velocity_Major * (units.includes('cm/s') ? KNOTS_PER_CM_PER_S : 1);
  if (!row.Type) return { time, value: velocityKn };
  const directionDeg = row.Type === 'flood' ? row.meanFloodDir : row.meanEbbDir;
  return {
    time,
    value: Math.abs(velocityKn),
    kind: row.Type,
    directionDeg: row.Type === 'slack' ? null : directionDeg,
  };
}

export function readExpectation({ status, body }: Recording): Expectation {
  if (status === 403) return { errorKind: 'throttled' };
  if (!body.trim().startsWith('{')) return { errorKind: 'service' };
  const { error, predictions = [], current_predictions: currents }: Body = JSON.parse(body);
  if (error) return { errorKind: 'noData' };
  const rows = currents
    ? currents.cp.map((row) => readCurrentRow(row, currents.units))
    : predictions.map(readTideRow);
  return { rows, isCurve: rows[0]?.kind === undefined, bin: currents?.cp[0]?.Bin };
}
