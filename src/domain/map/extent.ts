import type { MapCamera } from './messages';

export const MIN_MAP_ZOOM = 2;
export const MAX_MAP_ZOOM = 13;

export const UNITED_STATES_CAMERA: MapCamera = { center: { lat: 38, lon: -96 }, zoom: 3 };

/**
 * Maps a longitude into (-360, 0]. The map shows this one span, whose edge is at Greenwich, so the
 * Aleutians and Guam lie west of Alaska with no break at the antimeridian.
 */
export function toMapLongitude(lon: number): number {
  return lon - 360 * Math.ceil(lon / 360);
}
