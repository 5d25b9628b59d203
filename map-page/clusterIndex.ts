import Supercluster from 'supercluster';

import type { Coordinates } from '@/domain/geo';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM, toMapLongitude } from '@/domain/map/extent';
import type { MapBounds, MapStation } from '@/domain/map/messages';
import { TILE_SIZE_PT } from '@/domain/map/tiles';

const CLUSTER_RADIUS_PT = 36;
/** Shifts map longitudes, which span (-360, 0], into the ±180° that supercluster accepts. */
const LONGITUDE_OFFSET = 180;

/** One station, or several that are too close to tell apart at a zoom. */
export interface Cluster extends Coordinates {
  key: string;
  stations: MapStation[];
  /** The zoom that divides the cluster; null when no zoom of the map does. */
  expansionZoom: number | null;
}

type ClusterIndex = (bounds: MapBounds, zoom: number) => Cluster[];

export function createClusterIndex(stations: readonly MapStation[]): ClusterIndex {
  const index = new Supercluster<MapStation>({
    radius: CLUSTER_RADIUS_PT,
    extent: TILE_SIZE_PT,
    minZoom: MIN_MAP_ZOOM,
    maxZoom: MAX_MAP_ZOOM,
  }).load(
    stations.map((station) => ({
      type: 'Feature',
      properties: station,
      geometry: {
        type: 'Point',
        coordinates: [toMapLongitude(station.lon) + LONGITUDE_OFFSET, station.lat],
      },
    })),
  );

  return ({ west, south, east, north }, zoom) =>
    index
      .getClusters([west + LONGITUDE_OFFSET, south, east + LONGITUDE_OFFSET, north], zoom)
      .map(({ properties, geometry }) => {
        const [lon = 0, lat = 0] = geometry.coordinates;
        const position = { lat, lon: lon - LONGITUDE_OFFSET };
        if (!('cluster' in properties)) {
          const key = `station:${properties.id}`;
          return { ...position, key, stations: [properties], expansionZoom: null };
        }
        const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
        return {
          ...position,
          key: `cluster:${properties.cluster_id}`,
          stations: index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties),
          expansionZoom: expansionZoom > MAX_MAP_ZOOM ? null : expansionZoom,
        };
      });
}
