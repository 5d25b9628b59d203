import { getMoonIllumination, getMoonPosition, getPosition } from 'suncalc';

import type { Coordinates } from './geo';

export type SkyPhase = 'day' | 'twilight' | 'night';

export interface Sky {
  phase: SkyPhase;
  /** The sun, or at night the moon. Null at night while the moon is down. */
  luminary: { altitudeDeg: number; illuminatedFraction: number; isWaxing: boolean } | null;
}

const DAY_MIN_ALTITUDE_DEG = 6;
const TWILIGHT_MIN_ALTITUDE_DEG = -6;

export function getSky({ lat, lon }: Coordinates, timeMs: number): Sky {
  const instant = new Date(timeMs);
  const sunAltitudeDeg = getPosition(instant, lat, lon).altitude;
  if (sunAltitudeDeg >= TWILIGHT_MIN_ALTITUDE_DEG) {
    return {
      phase: sunAltitudeDeg >= DAY_MIN_ALTITUDE_DEG ? 'day' : 'twilight',
      luminary: { altitudeDeg: sunAltitudeDeg, illuminatedFraction: 1, isWaxing: true },
    };
  }
  const altitudeDeg = getMoonPosition(instant, lat, lon).altitude;
  const { fraction, waxing } = getMoonIllumination(instant);
  return {
    phase: 'night',
    luminary:
      altitudeDeg > 0 ? { altitudeDeg, illuminatedFraction: fraction, isWaxing: waxing } : null,
  };
}
