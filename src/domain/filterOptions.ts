import type { StationFilters } from './settings';
import { STATION_TYPES, WATERBODY_TYPES, type Station } from './station';
import { filterStations } from './stationFilters';

export interface FilterOption<Value extends string = string> {
  value: Value;
  /** The stations that have `value` and pass the other filters. */
  stationCount: number;
  formerName?: string;
}

/** Older charts and publications use these names. */
const FORMER_SECTOR_NAMES: Record<string, string> = {
  'Maryland-National Capital Region': 'Baltimore',
  'Southeast Alaska': 'Juneau',
  Virginia: 'Hampton Roads',
  'Western Alaska and U.S. Arctic': 'Anchorage',
};

type FilterField = 'uscgSector' | 'waterbodyType' | 'waterbodyName' | 'type';

/** Ignores the waterbody name, because a change to another filter can clear it. */
function countByField(stations: readonly Station[], filters: StationFilters, field: FilterField) {
  const countsByValue = new Map<string, number>();
  for (const station of filterStations(stations, { ...filters, waterbodyName: null })) {
    const value = station[field];
    if (value !== null) countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
  }
  return countsByValue;
}

function createOptions<Value extends string>(
  values: readonly Value[],
  countsByValue: Map<string, number>,
): FilterOption<Value>[] {
  return values.map((value) => ({ value, stationCount: countsByValue.get(value) ?? 0 }));
}

/** Every sector of the catalog, alphabetically. */
export function listSectorOptions(stations: readonly Station[], filters: StationFilters) {
  const sectors = [...new Set(stations.map((station) => station.uscgSector))].sort();
  const countsBySector = countByField(stations, { ...filters, sectors: [] }, 'uscgSector');
  return createOptions(sectors, countsBySector).map((option) => ({
    ...option,
    formerName: FORMER_SECTOR_NAMES[option.value],
  }));
}

export function listWaterbodyTypeOptions(stations: readonly Station[], filters: StationFilters) {
  const otherFilters = { ...filters, waterbodyType: null };
  return createOptions(WATERBODY_TYPES, countByField(stations, otherFilters, 'waterbodyType'));
}

/** Only the names that the other filters leave, alphabetically. */
export function listWaterbodyNameOptions(stations: readonly Station[], filters: StationFilters) {
  const countsByName = countByField(stations, filters, 'waterbodyName');
  return createOptions([...countsByName.keys()].sort(), countsByName);
}

export function listStationTypeOptions(stations: readonly Station[], filters: StationFilters) {
  const otherFilters = { ...filters, stationType: null };
  return createOptions(STATION_TYPES, countByField(stations, otherFilters, 'type'));
}
