export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_NMI = 3440.065;
const RADIANS_PER_DEGREE = Math.PI / 180;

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

/** Up to `limit` of `items` within `radiusNmi` of `origin`, nearest first. */
export function findNearest<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates,
  { limit, radiusNmi }: { limit: number; radiusNmi: number },
): Neighbor<Item>[] {
  // The latitude difference is a lower bound of the distance and needs no trigonometry.
  const radiusDeg = radiusNmi / EARTH_RADIUS_NMI / RADIANS_PER_DEGREE;
  const minLat = origin.lat - radiusDeg;
  const maxLat = origin.lat + radiusDeg;
  return items
    .filter((item) => item.lat >= minLat && item.lat <= maxLat)
    .map((item) => ({ item, distanceNmi: getDistanceNmi(origin, item) }))
    .filter((neighbor) => neighbor.distanceNmi <= radiusNmi)
    .sort((first, second) => first.distanceNmi - second.distanceNmi)
    .slice(0, limit);
}
