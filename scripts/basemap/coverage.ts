import type { Coordinates } from '@/domain/geo';
import {
  getAncestorAddress,
  getTileKey,
  listTilesInBox,
  MAX_TILE_ZOOM,
  projectToTileGrid,
  wrapTileAddress,
  type TileAddress,
} from '@/domain/map/tiles';

const EQUATOR_LENGTH_KM = 40_075;
const WORLD_ZOOM = 4;
const MAINLAND_ZOOM = 7;
const MAINLAND_NORTHWEST = { lat: 50, lon: -125 };
const MAINLAND_SOUTHEAST = { lat: 24, lon: -66 };
/** Each radius is about half the height of a phone's view at that zoom. */
const STATION_COVERAGE = [
  { z: MAX_TILE_ZOOM - 1, radiusKm: 90 },
  { z: MAX_TILE_ZOOM, radiusKm: 45 },
];

function listTilesAround(center: Coordinates, z: number, radiusKm: number): TileAddress[] {
  const { x, y } = projectToTileGrid(center, z);
  const tileSizeKm = (EQUATOR_LENGTH_KM * Math.cos((center.lat * Math.PI) / 180)) / 2 ** z;
  const radius = radiusKm / tileSizeKm;
  return listTilesInBox(z, { x: x - radius, y: y - radius }, { x: x + radius, y: y + radius });
}

function listLineage(address: TileAddress): TileAddress[] {
  return Array.from({ length: address.z + 1 }, (_, zoom) => getAncestorAddress(address, zoom));
}

/** The tiles to render, each with all of its ancestors, in ascending order of zoom. */
export function listCoveredTiles(
  stations: readonly Coordinates[],
  cells: readonly TileAddress[],
): TileAddress[] {
  const cellKeys = new Set(cells.map(getTileKey));
  const stationTiles = STATION_COVERAGE.flatMap(({ z, radiusKm }) =>
    stations.flatMap((station) => listTilesAround(station, z, radiusKm)),
  )
    .map(wrapTileAddress)
    .filter((address) => listLineage(address).some((tile) => cellKeys.has(getTileKey(tile))));
  const addresses = [
    ...listTilesInBox(WORLD_ZOOM, { x: 0, y: 0 }, { x: 2 ** WORLD_ZOOM, y: 2 ** WORLD_ZOOM }),
    ...listTilesInBox(
      MAINLAND_ZOOM,
      projectToTileGrid(MAINLAND_NORTHWEST, MAINLAND_ZOOM),
      projectToTileGrid(MAINLAND_SOUTHEAST, MAINLAND_ZOOM),
    ),
    ...cells,
    ...stationTiles,
  ].flatMap(listLineage);
  const addressesByKey = new Map(addresses.map((address) => [getTileKey(address), address]));
  return [...addressesByKey.values()].sort(
    (first, second) => getTileKey(first) - getTileKey(second),
  );
}
