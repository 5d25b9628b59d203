import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';
import { least } from 'd3-array';

import type { Coordinates } from '@/domain/geo';

import type { Sector } from './sources';

export const OUTSIDE_SECTORS = 'Outside U.S. sectors';

/** The sector that contains a U.S. position, or the nearest one where the polygons leave a gap. */
export function findSectorName(sectors: Sector[], { lat, lon }: Coordinates): string {
  const point = [lon, lat];
  const sector =
    sectors.find(({ geometry }) => booleanPointInPolygon(point, geometry)) ??
    least(sectors, ({ geometry }) => pointToPolygonDistance(point, geometry));
  return sector?.properties.name ?? OUTSIDE_SECTORS;
}
