import { toMapLongitude } from './extent';
import type { MapBounds, MapLabel } from './messages';
import { projectToTileGrid, TILE_SIZE_PT } from './tiles';

interface LabelCandidate extends MapLabel {
  population: number;
}

const GRID_CELL_SIZE_PT = 96;

/** By zoom. Any town qualifies beyond the last entry. */
const MIN_POPULATIONS = [Infinity, Infinity, Infinity, 6e5, 2e5, 3e4, 1e4, 2e3, 300, 1];

/**
 * The first of `entries` in each cell of a grid, in their given order. The grid is fixed to the
 * world, so a pan keeps the labels that stay in view.
 */
export function selectLabels(
  entries: readonly LabelCandidate[],
  { west, south, east, north }: MapBounds,
  zoom: number,
): MapLabel[] {
  const minPopulation = MIN_POPULATIONS[Math.round(zoom)] ?? 0;
  const cellsPerTile = TILE_SIZE_PT / GRID_CELL_SIZE_PT;
  const labelsByCell = new Map<string, MapLabel>();

  for (const { name, lat, lon, population } of entries) {
    if (lat < south || lat > north || population < minPopulation) continue;
    const mapLon = toMapLongitude(lon);
    if (mapLon < west || mapLon > east) continue;
    const { x, y } = projectToTileGrid({ lat, lon }, zoom);
    const cellKey = `${Math.floor(x * cellsPerTile)},${Math.floor(y * cellsPerTile)}`;
    if (!labelsByCell.has(cellKey)) labelsByCell.set(cellKey, { name, lat, lon });
  }
  return [...labelsByCell.values()];
}
