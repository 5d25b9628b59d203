import { findNearest, type Coordinates } from '../geo';
import type { MapCamera } from './messages';

const STATION_ZOOM = 12;
const WATERBODY_ZOOM = 9;
const INLAND_ZOOM = 6;
/** Each radius is about the half width of a phone's view at that zoom. */
const AREA_ZOOMS = [
  { radiusNmi: 5, zoom: 11 },
  { radiusNmi: 10, zoom: 10 },
  { radiusNmi: 20, zoom: 9 },
  { radiusNmi: 40, zoom: 8 },
];

export function createStationCamera({ lat, lon }: Coordinates): MapCamera {
  return { center: { lat, lon }, zoom: STATION_ZOOM };
}

export function createWaterbodyCamera({ lat, lon }: Coordinates): MapCamera {
  return { center: { lat, lon }, zoom: WATERBODY_ZOOM };
}

/** The closest view of a position that includes a station. */
export function createAreaCamera(
  { lat, lon }: Coordinates,
  stations: readonly Coordinates[],
): MapCamera {
  const center = { lat, lon };
  const area = AREA_ZOOMS.find(
    ({ radiusNmi }) => findNearest(stations, center, { limit: 1, radiusNmi }).length > 0,
  );
  return { center, zoom: area?.zoom ?? INLAND_ZOOM };
}
