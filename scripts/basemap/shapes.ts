import { Path2D } from '@napi-rs/canvas';
import { extent } from 'd3-array';
import type { Position } from 'geojson';

import type { Coordinates } from '@/domain/geo';
import {
  MASK_SIZE_PX,
  MAX_TILE_ZOOM,
  projectToTileGrid,
  type Point,
  type TileAddress,
} from '@/domain/map/tiles';

/** Shapes are in world pixels: the mask pixels of MAX_TILE_ZOOM. */
const WORLD_SIZE_PX = MASK_SIZE_PX * 2 ** MAX_TILE_ZOOM;

interface Box {
  min: Point;
  max: Point;
}

export interface Shape extends Box {
  path: Path2D;
}

export function getTileBox({ z, x, y }: TileAddress): Box {
  const size = WORLD_SIZE_PX / 2 ** z;
  return { min: { x: x * size, y: y * size }, max: { x: (x + 1) * size, y: (y + 1) * size } };
}

export function hasIntersection(first: Box, second: Box, margin = 0): boolean {
  return (
    first.min.x < second.max.x + margin &&
    second.min.x < first.max.x + margin &&
    first.min.y < second.max.y + margin &&
    second.min.y < first.max.y + margin
  );
}

export function projectToWorld(position: Coordinates): Point {
  const { x, y } = projectToTileGrid(position, 0);
  return { x: x * WORLD_SIZE_PX, y: y * WORLD_SIZE_PX };
}

/** Keeps each longitude within 180° of the previous one, so a ring can cross the antimeridian. */
function projectRing(ring: Position[]): Point[] {
  let previousLon = ring[0]?.[0] ?? 0;
  return ring.map(([lon = 0, lat = 0]) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return projectToWorld({ lat, lon: previousLon });
  });
}

function createShape(rings: Point[][], offsetX: number): Shape {
  const path = new Path2D();
  for (const ring of rings) {
    ring.forEach(({ x, y }, index) => path[index === 0 ? 'moveTo' : 'lineTo'](x + offsetX, y));
    path.closePath();
  }
  const [minX = 0, maxX = 0] = extent(rings.flat(), ({ x }) => x + offsetX);
  const [minY = 0, maxY = 0] = extent(rings.flat(), ({ y }) => y);
  return { path, min: { x: minX, y: minY }, max: { x: maxX, y: maxY } };
}

/** One shape, or one on each side of the world for a polygon that crosses the antimeridian. */
export function projectPolygon(polygon: Position[][]): Shape[] {
  const rings = polygon.map(projectRing);
  const shape = createShape(rings, 0);
  if (shape.min.x < 0) return [shape, createShape(rings, WORLD_SIZE_PX)];
  if (shape.max.x > WORLD_SIZE_PX) return [shape, createShape(rings, -WORLD_SIZE_PX)];
  return [shape];
}
