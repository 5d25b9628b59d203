import type { Station as HarmonicRecord } from '@neaps/tide-database';
import type { createTidePredictor } from '@neaps/tide-predictor';

import type { Station } from '@/domain/station';
import { DAY_MS, type TimeRange } from '@/domain/time';

export interface HarmonicModel {
  /** The station's own record, or the nearest reference station's when the database lacks one. */
  record: HarmonicRecord;
  /** The reference station's series: meters above the requested datum, or knots. */
  predictor: ReturnType<typeof createTidePredictor>;
}

export type CreateModel = (station: Station, datum?: string) => HarmonicModel;

/**
 * The predictor renews its node corrections every 24 hours from `start`. Whole UTC days therefore
 * give the same values whatever the range; the extra day at each end admits time offsets.
 */
export function toPredictionSpan({ startMs, endMs }: TimeRange): { start: Date; end: Date } {
  return {
    start: new Date((Math.floor(startMs / DAY_MS) - 1) * DAY_MS),
    end: new Date((Math.ceil(endMs / DAY_MS) + 1) * DAY_MS),
  };
}

function getMeanValue({ kind, current, datums }: HarmonicRecord, datum = 'MLLW'): number {
  if (kind === 'current') return current?.mean_flow ?? 0;
  // The request parameter NAVD is named NAVD88 in metadata.
  const datumLevelM = datums[datum === 'NAVD' ? 'NAVD88' : datum] ?? datums.MLLW ?? 0;
  return (datums.MSL ?? 0) - datumLevelM;
}

export async function loadModelFactory(): Promise<CreateModel> {
  // Both packages are ES modules only, and this project's scripts run as CommonJS.
  const { nearest, stationsById } = await import('@neaps/tide-database');
  const { createTidePredictor: createPredictor } = await import('@neaps/tide-predictor');

  // The record of a subordinate tide station already holds its reference station's constituents.
  function getReference(record: HarmonicRecord): HarmonicRecord {
    return stationsById.get(record.current?.offsets?.reference ?? record.id) ?? record;
  }

  function isUsable(record: HarmonicRecord): boolean {
    const hasDatums = record.kind === 'current' || 'MLLW' in record.datums;
    const constituents = getReference(record).harmonic_constituents;
    return hasDatums && constituents.some(({ amplitude }) => amplitude > 0);
  }

  function findRecord({ id, type, lat, lon }: Station): HarmonicRecord {
    const ownRecord = stationsById.get(`noaa/${id}`);
    if (ownRecord && isUsable(ownRecord)) return ownRecord;
    const filter = (record: HarmonicRecord) =>
      record.id.startsWith('noaa/') &&
      record.kind === type &&
      record.type === 'reference' &&
      isUsable(record);
    const [nearestRecord] = nearest({ lat, lon, filter, includeAll: true }) ?? [];
    if (!nearestRecord) throw new Error(`No harmonic record exists near station ${id}.`);
    return nearestRecord;
  }

  return (station, datum) => {
    const record = findRecord(station);
    const reference = getReference(record);
    const predictor = createPredictor(reference.harmonic_constituents, {
      nodeCorrections: 'schureman',
      // The default drops one of a pair of shallow extremes, which leaves two lows in a row.
      prominenceThreshold: 0,
      offset: getMeanValue(reference, datum),
    });
    return { record, predictor };
  };
}
