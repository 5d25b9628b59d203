import type { Coordinates } from '../geo';

/** A populated place. */
export interface GazetteerEntry extends Coordinates {
  name: string;
  /** Postal code of the state or territory. */
  state: string;
  /** 0 when unknown. */
  population: number;
  /** True when a station is within 25 nmi. */
  isCoastal: boolean;
}

/** The stored form: one array per field, with coordinates as integers. See docs/search.md. */
export interface GazetteerColumns {
  names: string[];
  states: string[];
  latitudes: number[];
  longitudes: number[];
  populations: number[];
  coastalFlags: number[];
}

/** 0.001° is at most 111 m. */
const UNITS_PER_DEGREE = 1000;

const MINIMUM_POPULATION = 100;
const COASTAL_BONUS = 2;

/** A base-10 logarithm: a coastal town equals an inland city of 100 times its population. */
export function getProminence({
  population,
  isCoastal,
}: Pick<GazetteerEntry, 'population' | 'isCoastal'>): number {
  return Math.log10(Math.max(population, MINIMUM_POPULATION)) + (isCoastal ? COASTAL_BONUS : 0);
}

export function encodeGazetteer(entries: readonly GazetteerEntry[]): GazetteerColumns {
  return {
    names: entries.map((entry) => entry.name),
    states: entries.map((entry) => entry.state),
    latitudes: entries.map((entry) => Math.round(entry.lat * UNITS_PER_DEGREE)),
    longitudes: entries.map((entry) => Math.round(entry.lon * UNITS_PER_DEGREE)),
    populations: entries.map((entry) => entry.population),
    coastalFlags: entries.map((entry) => Number(entry.isCoastal)),
  };
}

export function decodeGazetteer(columns: GazetteerColumns): GazetteerEntry[] {
  return columns.names.map((name, index) => ({
    name,
    state: columns.states[index] ?? '',
    lat: (columns.latitudes[index] ?? 0) / UNITS_PER_DEGREE,
    lon: (columns.longitudes[index] ?? 0) / UNITS_PER_DEGREE,
    population: columns.populations[index] ?? 0,
    isCoastal: columns.coastalFlags[index] === 1,
  }));
}
