import { findNearest, type Coordinates } from '../geo';
import type { MapCamera } from './messages';

export const MIN_MAP_ZOOM = 2;
export const MAX_MAP_ZOOM = 13;

const STATION_ZOOM = 12;
const COAST_ZOOM = 10;
const INLAND_ZOOM = 6;
/** About the half width of a phone's view at COAST_ZOOM. */
const COAST_RADIUS_NMI = 12;

export const UNITED_STATES_CAMERA: MapCamera = { center: { lat: 38, lon: -96 }, zoom: 3 };

/**
 * Maps a longitude into (-360, 0]. The map shows this one span, whose edge is at Greenwich, so the
 * Aleutians and Guam lie west of Alaska with no break at the antimeridian.
 */
export function toMapLongitude(lon: number): number {
  return lon - 360 * Math.ceil(lon / 360);
}

export function createStationCamera({ lat, lon }: Coordinates): MapCamera {
  return { center: { lat, lon }, zoom: STATION_ZOOM };
}

/** Shows a wider area when no station would be in view. */
export function createAreaCamera(
  { lat, lon }: Coordinates,
  stations: readonly Coordinates[],
): MapCamera {
  const center = { lat, lon };
  const neighbors = findNearest(stations, center, { limit: 1, radiusNmi: COAST_RADIUS_NMI });
  return { center, zoom: neighbors.length > 0 ? COAST_ZOOM : INLAND_ZOOM };
}
