import type { Coordinates } from '../geo';
import {
  listTilesInBox,
  MAX_TILE_ZOOM,
  projectToTileGrid,
  TILE_SIZE_PT,
  wrapTileAddress,
  type TileAddress,
} from './tiles';

export interface ThumbnailTile {
  address: TileAddress;
  /** The tile's top left corner relative to the thumbnail's center, in points. */
  left: number;
  top: number;
}

/** The tiles that fill a view of `width` by `height` points around `center`. */
export function listThumbnailTiles(
  center: Coordinates,
  width: number,
  height: number,
): ThumbnailTile[] {
  const { x, y } = projectToTileGrid(center, MAX_TILE_ZOOM);
  const halfWidth = width / 2 / TILE_SIZE_PT;
  const halfHeight = height / 2 / TILE_SIZE_PT;
  return listTilesInBox(
    MAX_TILE_ZOOM,
    { x: x - halfWidth, y: y - halfHeight },
    { x: x + halfWidth, y: y + halfHeight },
  ).map((address) => ({
    address: wrapTileAddress(address),
    // Whole points leave no gap between tiles.
    left: address.x * TILE_SIZE_PT - Math.round(x * TILE_SIZE_PT),
    top: address.y * TILE_SIZE_PT - Math.round(y * TILE_SIZE_PT),
  }));
}
