import { findNearest, type Neighbor } from './geo';
import { getDefaultVariant, isWeakAndVariable, type Station } from './station';

const RADIUS_NMI = 50;

/** The nearest current station with predictions for a tide station, and the reverse. */
export function findNearestOfOtherType(
  stations: readonly Station[],
  origin: Station,
): Neighbor<Station> | undefined {
  return findNearest(stations, origin, { limit: Infinity, radiusNmi: RADIUS_NMI }).find(
    ({ item: station }) =>
      station.type !== origin.type &&
      !isWeakAndVariable({ station, variant: getDefaultVariant(station) }),
  );
}
