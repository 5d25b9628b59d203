import type { StationVariant } from './station';
import { MINUTE_MS, type TimeRange } from './time';

export const CURSOR_STEP_MINUTES = 15;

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
