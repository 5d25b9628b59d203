import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { z } from 'zod';

import type { StationRecord } from '@/domain/catalog/stationRecord';
import { parseCurrentStationList, parseTideStationList } from '@/services/catalog/parseStationList';

const id = z.string();
const optionalText = z.string().nullable();

const multiPolygonSchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(z.array(z.array(z.tuple([z.number(), z.number()])))),
});

const defectSchema = z.discriminatedUnion('defect', [
  z.object({
    id,
    defect: z.literal('position'),
    corrected: z.object({ lat: z.number(), lon: z.number() }).nullable(),
  }),
  z.object({ id, defect: z.literal('state'), corrected: optionalText }),
  z.object({ id, defect: z.enum(['no-constituents', 'no-mllw', 'self-reference']) }),
]);

const regionSchema = z.object({
  id,
  noaaRegion: optionalText,
  inferredRegion: optionalText,
  xtideName: optionalText,
  xtideState: optionalText,
});

const osmSchema = z.object({
  id,
  waterbodies: z.array(z.object({ name: z.string(), distanceM: z.number() })),
});

const sectorSchema = z.object({
  properties: z.object({ name: z.string() }),
  geometry: multiPolygonSchema,
});

const stateListSchema = z.object({ stations: z.array(z.object({ id, state: z.string() })) });

const binListSchema = z.looseObject({
  stations: z.array(z.looseObject({ id, currbin: z.number(), depth: z.number().nullish() })),
});

export type MultiPolygon = z.infer<typeof multiPolygonSchema>;
export type Sector = z.infer<typeof sectorSchema>;

export interface CatalogSources {
  records: StationRecord[];
  noaaStates: { id: string; state: string }[];
  datums: { id: string; datums: string[] }[];
  timeZones: { id: string; timeZone: string; countryCode: string }[];
  defects: z.infer<typeof defectSchema>[];
  regions: z.infer<typeof regionSchema>[];
  osmWaterbodies: z.infer<typeof osmSchema>[];
  sectors: Sector[];
  land: MultiPolygon[];
}

/** The rows of `newerBody`, which has no depths, with the depths and units of `olderBody`. */
export function joinBinDepths(newerBody: unknown, olderBody: unknown): unknown {
  const olderList = binListSchema.parse(olderBody);
  const depths = new Map(olderList.stations.map((row) => [`${row.id}/${row.currbin}`, row.depth]));
  const stations = binListSchema
    .parse(newerBody)
    .stations.map((row) => ({ ...row, depth: depths.get(`${row.id}/${row.currbin}`) }));
  return { ...olderList, stations };
}

/** Finds each source file by name anywhere under `directories`; the newest dated name wins. */
export function readSources(directories: string[]): CatalogSources {
  const filePaths = directories
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((file) =>
        path.join(directory, file),
      ),
    )
    .sort((first, second) => path.basename(second).localeCompare(path.basename(first)));

  function readJson(prefix: string): unknown {
    const filePath = filePaths.find((candidate) => path.basename(candidate).startsWith(prefix));
    if (!filePath) throw new Error(`No file named ${prefix}* in ${directories.join(', ')}.`);
    const bytes = readFileSync(filePath);
    return JSON.parse((filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString());
  }

  function readRows<Row>(prefix: string, schema: z.ZodType<Row>): Row[] {
    return z.array(schema).parse(readJson(prefix));
  }

  function readFeatures<Feature>(prefix: string, schema: z.ZodType<Feature>): Feature[] {
    return z.object({ features: z.array(schema) }).parse(readJson(prefix)).features;
  }

  const tideList = readJson('tidepredictions');
  const currentList = joinBinDepths(
    readJson('current-station-bins'),
    readJson('currentpredictions'),
  );
  return {
    records: [...parseTideStationList(tideList), ...parseCurrentStationList(currentList)],
    noaaStates: stateListSchema.parse(tideList).stations,
    datums: readRows('tide-station-datums', z.object({ id, datums: z.array(z.string()) })),
    timeZones: readRows(
      'station-time-zones',
      z.object({ id, timeZone: z.string(), countryCode: z.string() }),
    ),
    defects: readRows('station-defects', defectSchema),
    regions: readRows('station-regions', regionSchema),
    osmWaterbodies: readRows('station-osm-waterbodies', osmSchema),
    sectors: readFeatures('uscg_sectors', sectorSchema),
    land: readFeatures('shoreline_land', z.object({ geometry: multiPolygonSchema })).map(
      (feature) => feature.geometry,
    ),
  };
}
