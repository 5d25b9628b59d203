import { findNearest, getBearingDeg, getDistanceNmi, type Coordinates, type Neighbor } from './geo';
import type { Settings } from './settings';
import type { Station } from './station';
import { formatCompassPoint, formatDistance } from './units';

export const NEARBY_LIMITS = { limit: 20, radiusNmi: 50 };

/** A shorter distance displays as 0.0 nmi, and its bearing is noise. */
const MIN_BEARING_DISTANCE_NMI = 0.05;
/** Matches an offset or a marker, such as "2.5nm east of Outlet Cape" or "Harbor LB4". */
const RELATIVE_NAME_PATTERN = /\d|\b(north|south|east|west|[NSEW]\.?) of\b/i;

export function findNearbyStations(
  stations: readonly Station[],
  origin: Coordinates,
): Neighbor<Station>[] {
  return findNearest(stations, origin, NEARBY_LIMITS);
}

/** The nearest station at any distance. */
export function findClosestStation(
  stations: readonly Station[],
  origin: Coordinates,
): Station | undefined {
  return findNearest(stations, origin, { limit: 1, radiusNmi: Infinity })[0]?.item;
}

/** "0.4 nmi NE" */
export function formatOffset(
  origin: Coordinates,
  target: Coordinates,
  unit: Settings['distanceUnit'],
): string {
  const distanceNmi = getDistanceNmi(origin, target);
  const distanceText = formatDistance(distanceNmi, unit);
  return distanceNmi < MIN_BEARING_DISTANCE_NMI
    ? distanceText
    : `${distanceText} ${formatCompassPoint(getBearingDeg(origin, target))}`;
}

/** "Friday Harbor, WA" */
export function formatNameWithState({ name, state }: Pick<Station, 'name' | 'state'>): string {
  return state === null ? name : `${name}, ${state}`;
}

/** Names an area after the first of `stations`, nearest first, whose name is not an offset. */
export function getAreaName(stations: readonly Station[]): string | null {
  const candidates = stations.map(({ name, state }) => ({
    name: name.replace(/(,| \().*/, ''),
    state,
  }));
  const area = candidates.find(({ name }) => !RELATIVE_NAME_PATTERN.test(name)) ?? candidates[0];
  return area ? formatNameWithState(area) : null;
}
