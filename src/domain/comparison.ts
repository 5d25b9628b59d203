import { getFavoriteVariant, type Favorite } from './favorites';
import type { Station, StationVariant } from './station';
import { MINUTE_MS, type TimeRange } from './time';

export const CURSOR_STEP_MINUTES = 15;

/** In the user's order, without the favorites whose station has left the catalog. */
export function listComparedStations(
  favorites: Favorite[],
  findStation: (id: string) => Station | undefined,
): StationVariant[] {
  return favorites.flatMap((favorite) => {
    const station = findStation(favorite.stationId);
    return station ? { station, variant: getFavoriteVariant(favorite, station) } : [];
  });
}

/** The stations' zone where they share one and the user reads station time, else the device's. */
export function getAxisTimeZone(
  stationVariants: StationVariant[],
  deviceTimeZone: string,
  useStationTz: boolean,
): string {
  const [timeZone = deviceTimeZone, ...otherTimeZones] = new Set(
    stationVariants.map(({ station }) => station.timeZone),
  );
  return useStationTz && otherTimeZones.length === 0 ? timeZone : deviceTimeZone;
}

/** The next quarter hour in `direction`, within `dayRange`. */
export function stepCursor(timeMs: number, dayRange: TimeRange, direction: 1 | -1): number {
  const stepMs = CURSOR_STEP_MINUTES * MINUTE_MS;
  const round = direction === 1 ? Math.floor : Math.ceil;
  const nextTimeMs = (round(timeMs / stepMs) + direction) * stepMs;
  return Math.min(Math.max(nextTimeMs, dayRange.startMs), dayRange.endMs - MINUTE_MS);
}
