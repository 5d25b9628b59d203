import type { StationFilters } from './settings';
import type { Station } from './station';

function matchesFilters(station: Station, filters: StationFilters): boolean {
  return (
    (filters.stationType === null || station.type === filters.stationType) &&
    (filters.waterbodyType === null || station.waterbodyType === filters.waterbodyType) &&
    (filters.waterbodyName === null || station.waterbodyName === filters.waterbodyName) &&
    (filters.sectors.length === 0 || filters.sectors.includes(station.uscgSector))
  );
}

export function hasActiveFilters(filters: StationFilters): boolean {
  const { sectors, waterbodyType, waterbodyName, stationType } = filters;
  return sectors.length > 0 || (waterbodyType ?? waterbodyName ?? stationType) !== null;
}

export function filterStations(stations: readonly Station[], filters: StationFilters): Station[] {
  return stations.filter((station) => matchesFilters(station, filters));
}

/** Applies `change`, and clears the waterbody name when the other filters then exclude it. */
export function applyFilterChange(
  stations: readonly Station[],
  filters: StationFilters,
  change: Partial<StationFilters>,
): StationFilters {
  const nextFilters = { ...filters, ...change };
  const isNameExcluded =
    nextFilters.waterbodyName !== null &&
    !stations.some((station) => matchesFilters(station, nextFilters));
  return isNameExcluded ? { ...nextFilters, waterbodyName: null } : nextFilters;
}
