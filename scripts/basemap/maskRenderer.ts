import { createCanvas, Path2D } from '@napi-rs/canvas';
import type { Feature, MultiPolygon } from 'geojson';

import type { Coordinates } from '@/domain/geo';
import { MASK_SIZE_PX, MAX_TILE_ZOOM, type TileAddress } from '@/domain/map/tiles';

import { getTileBox, hasIntersection, projectPolygon, projectToWorld, type Shape } from './shapes';
import type { BasemapSources, CellFeature } from './sources';

// The geo-maps polygons have about 700 m between vertices. A blur rounds their corners, and the
// outline offsets the narrowing that the blur causes. Both lengths are in world pixels.
const COARSE_BLUR_RADIUS = 3.5;
const COARSE_OUTLINE_WIDTH = 2;
/** About 1 km, in world pixels. */
const COARSE_STATION_MARGIN = 16;

/** Returns one byte per pixel, row by row: 1 for land and 0 for water. */
export type MaskRenderer = (address: TileAddress) => Uint8Array;

function projectFeatures(features: Feature<MultiPolygon>[]): Shape[] {
  return features.flatMap(({ geometry }) => geometry.coordinates.flatMap(projectPolygon));
}

function isCoarse({ properties }: CellFeature): boolean {
  return properties.source === 'geo-maps';
}

/** Many geo-maps polygons are fragments that cover real land, so only those at a station are drawn. */
function selectNearStations(shapes: Shape[], stations: readonly Coordinates[]): Shape[] {
  const points = stations.map(projectToWorld);
  return shapes.filter((shape) =>
    points.some((point) =>
      hasIntersection(shape, { min: point, max: point }, COARSE_STATION_MARGIN),
    ),
  );
}

export function createMaskRenderer(
  sources: BasemapSources,
  stations: readonly Coordinates[],
): MaskRenderer {
  const overviewLand = projectFeatures(sources.overviewLand);
  const cellBoxes = sources.shorelineLand.map(({ properties }) => getTileBox(properties));
  const shorelineLand = projectFeatures(sources.shorelineLand);
  const coarseWater = selectNearStations(
    projectFeatures(sources.inlandWater.filter(isCoarse)),
    stations,
  );
  const detailedWater = projectFeatures([
    ...sources.overviewLakes,
    ...sources.inlandWater.filter((feature) => !isCoarse(feature)),
  ]);

  const context = createCanvas(MASK_SIZE_PX, MASK_SIZE_PX).getContext('2d');

  return (address) => {
    context.reset();
    const tileBox = getTileBox(address);
    const scale = 2 ** (address.z - MAX_TILE_ZOOM);
    context.setTransform(scale, 0, 0, scale, -tileBox.min.x * scale, -tileBox.min.y * scale);

    function fillShapes(shapes: Shape[]): void {
      for (const shape of shapes) {
        if (hasIntersection(shape, tileBox)) context.fill(shape.path, 'evenodd');
      }
    }

    function fillCoarseWater(): void {
      const path = new Path2D();
      for (const shape of coarseWater) {
        if (hasIntersection(shape, tileBox, 4 * COARSE_BLUR_RADIUS)) path.addPath(shape.path);
      }
      context.lineWidth = COARSE_OUTLINE_WIDTH;
      context.lineJoin = 'round';
      context.filter = `blur(${COARSE_BLUR_RADIUS * scale}px)`;
      context.fill(path, 'evenodd');
      context.stroke(path);
    }

    fillShapes(overviewLand);
    for (const { min, max } of cellBoxes.filter((box) => hasIntersection(box, tileBox))) {
      context.clearRect(min.x, min.y, max.x - min.x, max.y - min.y);
    }
    fillShapes(shorelineLand);
    context.globalCompositeOperation = 'destination-out';
    fillShapes(detailedWater);
    fillCoarseWater();

    const { data } = context.getImageData(0, 0, MASK_SIZE_PX, MASK_SIZE_PX);
    const mask = new Uint8Array(MASK_SIZE_PX ** 2);
    for (let index = 0; index < mask.length; index += 1) {
      mask[index] = (data[index * 4 + 3] ?? 0) >= 128 ? 1 : 0;
    }
    return mask;
  };
}
