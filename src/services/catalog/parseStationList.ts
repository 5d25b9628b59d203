import { group } from 'd3-array';
import { z } from 'zod';

import { normalizeStationName } from '@/domain/catalog/stationName';
import {
  findDefaultBin,
  stationRecordSchema,
  type StationRecord,
} from '@/domain/catalog/stationRecord';
import type { Bin } from '@/domain/station';
import { FEET_PER_METER } from '@/domain/units';

import { CatalogError } from './catalogSource';

/** Foreign stations with defective records. See docs/station-catalog.md. */
const EXCLUDED_STATION_IDS = new Set([
  '1841275',
  '6835001',
  'TPT2871',
  'TPT2891',
  'TPT2893',
  'TPT2897',
  'TWC0279',
  'TWC0401',
]);

const PREDICTION_CLASSES = { H: 'harmonic', S: 'subordinate', W: 'weakAndVariable' } as const;
const COORDINATE_DECIMALS = 5;
const MAX_DEPTH = 40_000;

const { id, name, lat, lon } = stationRecordSchema.shape;
const rowSchema = z.object({
  id,
  name: name.transform(normalizeStationName).pipe(name),
  lat,
  lng: lon,
});

const tideListSchema = z.object({
  stations: z.array(rowSchema.extend({ type: z.enum(['R', 'S']) })),
});

/** One row for each station and bin. */
const currentListSchema = z.object({
  units: z.enum(['meters', 'feet']),
  stations: z.array(
    rowSchema.extend({
      type: z.enum(['H', 'S', 'W']),
      currbin: z.int().nonnegative(),
      depth: z.number().min(-MAX_DEPTH).max(MAX_DEPTH).nullish(),
    }),
  ),
});

type CurrentRow = z.infer<typeof currentListSchema>['stations'][number];

function parseBody<List>(schema: z.ZodType<List>, body: unknown): List {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new CatalogError(
    'invalidResponse',
    `Invalid station list at "${issue?.path.join('.')}": ${issue?.message}`,
  );
}

/** The rows of each station that is not excluded, by id. */
function groupRows<Row extends { id: string }>(rows: Row[]): Row[][] {
  const includedRows = rows.filter((row) => !EXCLUDED_STATION_IDS.has(row.id));
  return [...group(includedRows, (row) => row.id).values()];
}

function readSharedFields(row: z.infer<typeof rowSchema>) {
  return {
    id: row.id,
    name: row.name,
    lat: Number(row.lat.toFixed(COORDINATE_DECIMALS)),
    lon: Number(row.lng.toFixed(COORDINATE_DECIMALS)),
  };
}

function createBins(rows: CurrentRow[], feetPerUnit: number): Bin[] {
  const uniqueRows = [...new Map(rows.map((row) => [row.currbin, row])).values()];
  const bins = uniqueRows.map(({ currbin, depth, type }) => ({
    num: currbin,
    depthFt: typeof depth === 'number' ? Number((depth * feetPerUnit).toFixed(1)) : null,
    predictionClass: PREDICTION_CLASSES[type],
  }));
  // NOAA lists the shallowest bin first, which is the only evidence where a depth is missing.
  if (bins.some((bin) => bin.depthFt === null)) return bins;
  return bins.sort((first, second) => Number(first.depthFt) - Number(second.depthFt));
}

/** Parses the `type=tidepredictions` list. Throws a CatalogError when any row is invalid. */
export function parseTideStationList(body: unknown): StationRecord[] {
  return groupRows(parseBody(tideListSchema, body).stations).flatMap(([row]) =>
    row ? { ...readSharedFields(row), type: 'tide', isReference: row.type === 'R', bins: [] } : [],
  );
}

/** Parses the `type=currentpredictions` list. Throws a CatalogError when any row is invalid. */
export function parseCurrentStationList(body: unknown): StationRecord[] {
  const { units, stations } = parseBody(currentListSchema, body);
  return groupRows(stations).flatMap((rows) => {
    const [row] = rows;
    const bins = createBins(rows, units === 'meters' ? FEET_PER_METER : 1);
    const isReference = findDefaultBin(bins)?.predictionClass === 'harmonic';
    return row ? { ...readSharedFields(row), type: 'current', isReference, bins } : [];
  });
}
