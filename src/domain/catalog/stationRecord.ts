import { z } from 'zod';

import { STATION_TYPES, WATERBODY_TYPES, type Bin, type Station } from '../station';

/** The fields of a station that NOAA's station lists give. */
export const stationRecordSchema = z.object({
  id: z.string().regex(/^[\w-]{1,20}$/),
  name: z.string().min(1).max(200),
  type: z.enum(STATION_TYPES),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  isReference: z.boolean(),
  bins: z.array(
    z.object({
      num: z.int().nonnegative(),
      depthFt: z.number().nullable(),
      predictionClass: z.enum(['harmonic', 'subordinate', 'weakAndVariable']),
    }),
  ),
});

export type StationRecord = z.infer<typeof stationRecordSchema>;

export const stationSchema: z.ZodType<Station> = stationRecordSchema.extend({
  state: z.string().length(2).nullable(),
  timeZone: z.string().min(1),
  uscgSector: z.string().min(1),
  waterbodyType: z.enum(WATERBODY_TYPES).nullable(),
  waterbodyName: z.string().min(1).nullable(),
  waterbodyAliases: z.array(z.string()),
  datums: z.array(z.string()),
  defaultBin: z.int().nullable(),
});

/** The fields of a station that other sources give. `datums` is empty when they are unknown. */
type DerivedFields = Omit<Station, keyof StationRecord | 'defaultBin'>;

/** The shallowest bin that has predictions, or the shallowest bin when none has. */
export function findDefaultBin(bins: Bin[]): Bin | undefined {
  return bins.find((bin) => bin.predictionClass !== 'weakAndVariable') ?? bins[0];
}

function selectDatums(record: StationRecord, knownDatums: string[]): string[] {
  if (record.type === 'current') return [];
  // NOAA serves subordinate stations on MLLW only.
  return record.isReference && knownDatums.length > 0 ? knownDatums : ['MLLW'];
}

export function createStation(record: StationRecord, derivedFields: DerivedFields): Station {
  return {
    id: record.id,
    name: record.name,
    type: record.type,
    lat: record.lat,
    lon: record.lon,
    state: derivedFields.state,
    timeZone: derivedFields.timeZone,
    uscgSector: derivedFields.uscgSector,
    waterbodyType: derivedFields.waterbodyType,
    waterbodyName: derivedFields.waterbodyName,
    waterbodyAliases: derivedFields.waterbodyAliases,
    isReference: record.isReference,
    datums: selectDatums(record, derivedFields.datums),
    bins: record.bins,
    defaultBin: findDefaultBin(record.bins)?.num ?? null,
  };
}

export function toStationRecord(station: StationRecord): StationRecord {
  const { id, name, type, lat, lon, isReference, bins } = station;
  return { id, name, type, lat, lon, isReference, bins };
}

/** Compares the record fields only, so either argument can be a whole Station. */
export function areRecordsEqual(first: StationRecord, second: StationRecord): boolean {
  return JSON.stringify(toStationRecord(first)) === JSON.stringify(toStationRecord(second));
}

/** Keyed by lowercase id. NOAA's ids are unique without regard to case. */
export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id.toLowerCase(), item]));
}
