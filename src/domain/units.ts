import type { Coordinates } from './geo';
import type { Settings } from './settings';

export type ValueUnit = Settings['heightUnit'] | Settings['speedUnit'];

export const FEET_PER_METER = 3.28084;
export const METERS_PER_SECOND_PER_KNOT = 0.514444;
const KILOMETERS_PER_NAUTICAL_MILE = 1.852;

/** Display units per stored unit. Heights are stored in meters and speeds in knots. */
const DISPLAY_FACTORS: Record<ValueUnit, number> = {
  m: 1,
  ft: FEET_PER_METER,
  kn: 1,
  'm/s': METERS_PER_SECOND_PER_KNOT,
};

export function toDisplayUnit(storedValue: number, unit: ValueUnit): number {
  return storedValue * DISPLAY_FACTORS[unit];
}

export function toStoredUnit(displayValue: number, unit: ValueUnit): number {
  return displayValue / DISPLAY_FACTORS[unit];
}

/** Rounds half away from zero and never yields "-0.0". */
export function formatTenths(value: number): string {
  const tenths = Math.round(Math.abs(value) * 10);
  return `${value < 0 && tenths > 0 ? '-' : ''}${(tenths / 10).toFixed(1)}`;
}

export function formatDistance(distanceNmi: number, unit: Settings['distanceUnit']): string {
  const distance = unit === 'km' ? distanceNmi * KILOMETERS_PER_NAUTICAL_MILE : distanceNmi;
  return `${distance < 9.95 ? formatTenths(distance) : Math.round(distance)} ${unit}`;
}

export function formatDepth(depthFt: number, unit: Settings['heightUnit']): string {
  return unit === 'ft'
    ? `${Math.round(depthFt)} ft`
    : `${formatTenths(depthFt / FEET_PER_METER)} m`;
}

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');
const COMPASS_WORDS = 'north northeast east southeast south southwest west northwest'.split(' ');

function selectByDirection(names: string[], directionDeg: number): string {
  return names[Math.round((directionDeg / 360) * names.length) % names.length] ?? '';
}

/** "NNE" */
export function formatCompassPoint(directionDeg: number): string {
  return selectByDirection(COMPASS_POINTS, directionDeg);
}

/** "northeast" */
export function formatCompassWord(directionDeg: number): string {
  return selectByDirection(COMPASS_WORDS, directionDeg);
}

/** "011°T" */
export function formatTrueDirection(directionDeg: number): string {
  return `${String(Math.round(directionDeg) % 360).padStart(3, '0')}°T`;
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  const latText = `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}`;
  const lonText = `${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;
  return `${latText}, ${lonText}`;
}
