import type { Coordinates } from '../geo';

/** A Web Mercator tile in the XYZ scheme. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A PNG land mask: land is opaque and water is transparent. */
export interface BasemapTile {
  address: TileAddress;
  dataUri: string;
}

export const MAX_TILE_ZOOM = 10;
/** The side of a mask image. */
export const MASK_SIZE_PX = 512;
/** The side of a tile on screen, so a mask has two pixels per point. */
export const TILE_SIZE_PT = 256;

const MAX_MERCATOR_LAT = 85.0511;

/** Web Mercator in units of tiles at `zoom`. A longitude beyond ±180° is not wrapped. */
export function projectToTileGrid({ lat, lon }: Coordinates, zoom: number): Point {
  const latRad = (Math.min(MAX_MERCATOR_LAT, Math.max(-MAX_MERCATOR_LAT, lat)) * Math.PI) / 180;
  return {
    x: (0.5 + lon / 360) * 2 ** zoom,
    y: (0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI)) * 2 ** zoom,
  };
}

/** The same tile with `x` in [0, 2^z). */
export function wrapTileAddress({ z, x, y }: TileAddress): TileAddress {
  const columnCount = 2 ** z;
  return { z, x: ((x % columnCount) + columnCount) % columnCount, y };
}

export function getAncestorAddress({ z, x, y }: TileAddress, ancestorZoom: number): TileAddress {
  const scale = 2 ** (z - ancestorZoom);
  return { z: ancestorZoom, x: Math.floor(x / scale), y: Math.floor(y / scale) };
}

/** A square part of a tile, in fractions of the tile's side. */
export interface TileRegion extends Point {
  size: number;
}

export function getRegionInAncestor({ z, x, y }: TileAddress, ancestorZoom: number): TileRegion {
  const scale = 2 ** (z - ancestorZoom);
  return { x: (x % scale) / scale, y: (y % scale) / scale, size: 1 / scale };
}

/** The unwrapped addresses of the tiles at zoom `z` that intersect a box in tile units. */
export function listTilesInBox(z: number, min: Point, max: Point): TileAddress[] {
  const addresses: TileAddress[] = [];
  for (let y = Math.max(0, Math.floor(min.y)); y < Math.min(2 ** z, max.y); y += 1) {
    for (let x = Math.floor(min.x); x < max.x; x += 1) addresses.push({ z, x, y });
  }
  return addresses;
}

/** A 32-bit integer that is unique among wrapped addresses up to zoom 14. */
export function getTileKey({ z, x, y }: TileAddress): number {
  return z * 2 ** 28 + x * 2 ** 14 + y;
}
