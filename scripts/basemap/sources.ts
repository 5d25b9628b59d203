import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import type { Feature, FeatureCollection, MultiPolygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import type { TileAddress } from '@/domain/map/tiles';

/** The detailed sources are cut into cells, which are the tiles of zoom 8. */
export type CellFeature = Feature<
  MultiPolygon,
  TileAddress & { source?: 'census' | 'gshhg' | 'geo-maps' }
>;

export interface BasemapSources {
  /** A cell without polygons is open water. Where there is no cell, the overview applies. */
  shorelineLand: CellFeature[];
  inlandWater: CellFeature[];
  overviewLand: Feature<MultiPolygon>[];
  overviewLakes: Feature<MultiPolygon>[];
}

function readFeatures<SourceFeature>(filePath: string): SourceFeature[] {
  const bytes = readFileSync(filePath);
  const text = (filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
  return (JSON.parse(text) as { features: SourceFeature[] }).features;
}

function readOverviewLand(): Feature<MultiPolygon>[] {
  const text = readFileSync(require.resolve('world-atlas/land-10m.json'), 'utf8');
  const topology = JSON.parse(text) as Topology<{ land: GeometryCollection }>;
  return (feature(topology, topology.objects.land) as FeatureCollection<MultiPolygon>).features;
}

/** docs/map.md describes the files of `inputDirectory`. */
export function readSources(inputDirectory: string): BasemapSources {
  return {
    shorelineLand: readFeatures(path.join(inputDirectory, 'shoreline_land.geojson.gz')),
    inlandWater: readFeatures(path.join(inputDirectory, 'inland_water.geojson.gz')),
    overviewLand: readOverviewLand(),
    overviewLakes: readFeatures(path.join(inputDirectory, 'overview_lakes.geojson')),
  };
}
