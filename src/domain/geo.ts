import { bisector } from 'd3-array';

export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_NMI = 3440.065;
const RADIANS_PER_DEGREE = Math.PI / 180;
const NMI_PER_DEGREE = EARTH_RADIUS_NMI * RADIANS_PER_DEGREE;

/** Great-circle distance by the haversine formula. */
export function getDistanceNmi(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_NMI * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial great-circle bearing in degrees true, in [0, 360). */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export interface Neighbor<Item> {
  item: Item;
  distanceNmi: number;
}

const distanceBisector = bisector((neighbor: Neighbor<unknown>) => neighbor.distanceNmi);

const BAND_HEIGHT_NMI = 6;
const BAND_COUNT = Math.ceil((180 * NMI_PER_DEGREE) / BAND_HEIGHT_NMI);

const latitudeBandsByItems = new WeakMap<readonly Coordinates[], Coordinates[][]>();

function getBandIndex({ lat }: Coordinates): number {
  return Math.floor(((lat + 90) * NMI_PER_DEGREE) / BAND_HEIGHT_NMI);
}

/** Groups `items` by latitude in one pass, once for each array. */
function getLatitudeBands<Item extends Coordinates>(items: readonly Item[]): Item[][] {
  const cachedBands = latitudeBandsByItems.get(items);
  if (cachedBands) return cachedBands as Item[][];
  const bands = Array.from({ length: BAND_COUNT }, (): Item[] => []);
  items.forEach((item) => bands[getBandIndex(item)]?.push(item));
  latitudeBandsByItems.set(items, bands);
  return bands;
}

/** Up to `limit` of `items` within `radiusNmi` of `origin`, nearest first. */
export function findNearest<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates,
  { limit, radiusNmi }: { limit: number; radiusNmi: number },
): Neighbor<Item>[] {
  const bands = getLatitudeBands(items);
  const originIndex = getBandIndex(origin);
  const neighbors: Neighbor<Item>[] = [];
  let maxDistanceNmi = radiusNmi;

  function addCandidate(item: Item): void {
    const distanceNmi = getDistanceNmi(origin, item);
    if (distanceNmi > maxDistanceNmi) return;
    neighbors.splice(distanceBisector.right(neighbors, distanceNmi), 0, { item, distanceNmi });
    if (neighbors.length > limit) neighbors.pop();
    // Once the list is full, only an item nearer than its last can enter.
    maxDistanceNmi = neighbors[limit - 1]?.distanceNmi ?? radiusNmi;
  }

  bands[originIndex]?.forEach(addCandidate);
  // The bands that lie between the origin and an item are a lower bound of its distance.
  for (let gap = 0; gap < BAND_COUNT && gap * BAND_HEIGHT_NMI <= maxDistanceNmi; gap += 1) {
    bands[originIndex + gap + 1]?.forEach(addCandidate);
    bands[originIndex - gap - 1]?.forEach(addCandidate);
  }
  return neighbors;
}
